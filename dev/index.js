import 'react-native-get-random-values';
import {DevSettings, Platform} from 'react-native';
import {registerApp} from '../src/registerApp';
import {nativeDevice} from '../src/services/device/nativeDevice';
import {createFakePushService} from './fakes/fakePushService';

// The Android emulator reaches its host at 10.0.2.2. On a phone, enter the computer's address at sign-in.
const host = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';
const pushService = createFakePushService();

const {store} = registerApp({
  device: {...nativeDevice, pushService},
  defaultServerUrl: `http://${host}:8080`,
  allowsInsecureHttp: true,
});

DevSettings.addMenuItem('Push a test announcement', () => {
  const {bands, session} = store.getState();
  pushService.emitTestAnnouncement(bands.activeBandId, session.user?.id);
});
