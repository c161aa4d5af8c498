import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import type {Event, Notification, NotificationSettings} from '@notifee/react-native';
import {escape} from 'lodash';
import {Platform} from 'react-native';
import type {LocalNotification, Notifications} from './notificationTypes';

/** The press that starts the app arrives twice, as the initial notification and as an event up to a second later. */
const REPEATED_PRESS_INTERVAL_MS = 5000;

const isAuthorized = (settings: NotificationSettings) =>
  settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;

/** Android reads titles and bodies as HTML. */
const toDisplayText = (text: string) =>
  Platform.OS === 'android' ? escape(text).replace(/\n/g, '<br>') : text;

async function buildNotification({
  id,
  title,
  body,
  category,
  target,
}: LocalNotification): Promise<Notification> {
  const channelId = await notifee.createChannel({
    ...category,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const text = toDisplayText(body);
  return {
    id,
    title: toDisplayText(title),
    body: text,
    data: {target: JSON.stringify(target)},
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
      style: {type: AndroidStyle.BIGTEXT, text},
    },
    ios: {sound: 'default', threadId: target.channelId ?? target.bandId},
  };
}

export const notifications: Notifications = {
  hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
  requestPermission: async () => isAuthorized(await notifee.requestPermission()),
  async display(notification) {
    await notifee.displayNotification(await buildNotification(notification));
  },
  async schedule(notification, timestamp) {
    // An inexact alarm fires in Doze mode and needs no permission.
    const alarmManager = {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE};
    await notifee.createTriggerNotification(await buildNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager,
    });
  },
  listDisplayedIds: async () =>
    (await notifee.getDisplayedNotifications()).flatMap(({notification}) => notification.id ?? []),
  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  async cancel(ids) {
    await Promise.all(ids.map(id => notifee.cancelNotification(id)));
  },
  onPress(listener) {
    let lastPress = {target: '', timeMs: 0};
    function reportPress(notification: Notification | undefined) {
      const target = notification?.data?.target;
      const isRepeated =
        target === lastPress.target && Date.now() - lastPress.timeMs < REPEATED_PRESS_INTERVAL_MS;
      if (typeof target === 'string' && !isRepeated) {
        lastPress = {target, timeMs: Date.now()};
        listener(JSON.parse(target));
      }
    }
    async function handleEvent({type, detail}: Event) {
      if (type === EventType.PRESS) {
        reportPress(detail.notification);
      }
    }
    notifee.onBackgroundEvent(handleEvent);
    notifee.getInitialNotification().then(initial => reportPress(initial?.notification));
    return notifee.onForegroundEvent(handleEvent);
  },
};
