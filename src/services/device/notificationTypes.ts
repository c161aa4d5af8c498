import type {Notification} from '../api';
import type {Unsubscribe} from './types';

/** What a tap on a notification opens. */
export type NotificationTarget = Pick<
  Notification,
  'bandId' | 'userId' | 'subjectId' | 'channelId' | 'parentId'
> & {
  subjectType: 'announcement' | 'event' | 'message';
};

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The Android notification channel, which the user configures in the system settings. */
  category: {id: string; name: string};
  target: NotificationTarget;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Resolves with false, without asking, once the user has refused. */
  requestPermission(): Promise<boolean>;
  display(notification: LocalNotification): Promise<void>;
  schedule(notification: LocalNotification, timeMs: number): Promise<void>;
  listDisplayedIds(): Promise<string[]>;
  listScheduledIds(): Promise<string[]>;
  /** Removes displayed and scheduled notifications. */
  cancel(ids: string[]): Promise<void>;
  /** Also reports the tap that started the app. */
  onPress(listener: (target: NotificationTarget) => void): Unsubscribe;
}

export interface PushService {
  /** Asks the provider for a token, which onToken then reports. */
  register(): Promise<void>;
  onToken(listener: (pushToken: string) => void): Unsubscribe;
  onMessage(listener: (notification: Notification) => void): Unsubscribe;
}

export interface BackgroundSync {
  /** Makes the system run task periodically while the app is closed. */
  register(task: () => Promise<void>): void;
}
