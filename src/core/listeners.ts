import {addAccountListeners} from './account/accountListeners';
import {addDeviceCalendarListeners} from './calendar/deviceCalendarSync';
import {addChatListeners} from './chat/chatListeners';
import {addConnectionListeners} from './connection/connectionListeners';
import {addFileListeners} from './files/fileListeners';
import {addGigListeners} from './gigMode/gigListeners';
import {addNotificationListeners} from './notifications/notificationListeners';
import {addOutboxListeners} from './outbox/outboxListeners';
import {addSetlistListeners} from './setlists/setlistListeners';
import {addSyncListeners} from './sync/syncListeners';
import type {StartListening} from './types';

/** Registers every reaction to an action that is more than a state change. */
export function addListeners(startListening: StartListening): void {
  addAccountListeners(startListening);
  addChatListeners(startListening);
  addConnectionListeners(startListening);
  addDeviceCalendarListeners(startListening);
  addFileListeners(startListening);
  addGigListeners(startListening);
  addNotificationListeners(startListening);
  addOutboxListeners(startListening);
  addSetlistListeners(startListening);
  addSyncListeners(startListening);
}
