import {remove} from 'lodash';
import type {
  BackgroundSync,
  LocalNotification,
  Notifications,
  NotificationTarget,
} from '../../src/services/device/notificationTypes';
import {createEmitter} from './createEmitter';

export interface FakeNotifications extends Notifications {
  isPermitted: boolean;
  displayed: LocalNotification[];
  scheduled: (LocalNotification & {timeMs: number})[];
  press(target: NotificationTarget): void;
}

export function createFakeNotifications(): FakeNotifications {
  const presses = createEmitter<NotificationTarget>();
  const fake: FakeNotifications = {
    isPermitted: true,
    displayed: [],
    scheduled: [],
    press: presses.emit,
    onPress: presses.subscribe,
    hasPermission: async () => fake.isPermitted,
    requestPermission: async () => fake.isPermitted,
    async display(notification) {
      fake.displayed.push(notification);
    },
    async schedule(notification, timeMs) {
      fake.scheduled.push({...notification, timeMs});
    },
    listDisplayedIds: async () => fake.displayed.map(({id}) => id),
    listScheduledIds: async () => fake.scheduled.map(({id}) => id),
    async cancel(ids) {
      remove(fake.displayed, ({id}) => ids.includes(id));
      remove(fake.scheduled, ({id}) => ids.includes(id));
    },
  };
  return fake;
}

export function createFakeBackgroundSync(): BackgroundSync & {runTask(): Promise<void>} {
  let registeredTask = async () => {};
  return {
    register(task) {
      registeredTask = task;
    },
    runTask: () => registeredTask(),
  };
}
