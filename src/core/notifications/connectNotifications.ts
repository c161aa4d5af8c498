import type {Device, Unsubscribe} from '../../services/device/types';
import type {AppDispatch} from '../types';
import {openNotificationTarget, savePushToken, showNotification} from './notificationThunks';

/** Passes taps and pushes to the store. It subscribes at once, and holds each event until ready. */
export function connectNotifications(
  {notifications, pushService}: Device,
  dispatch: AppDispatch,
  ready: Promise<void>,
): Unsubscribe {
  const unsubscribers = [
    notifications.onPress(target => ready.then(() => dispatch(openNotificationTarget(target)))),
    pushService?.onToken(pushToken => ready.then(() => dispatch(savePushToken(pushToken)))),
    pushService?.onMessage(notification =>
      ready.then(() => dispatch(showNotification(notification))),
    ),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe?.());
}
