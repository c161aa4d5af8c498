import type {FakeDevice} from '../fakes/createFakeDevice';

/** Gives the device a network while the app is in the background, where it opens no socket. */
export function connectWithoutSocket(device: FakeDevice): void {
  device.appLifecycle.setIsInForeground(false);
  device.network.setHasNetwork(true);
}
