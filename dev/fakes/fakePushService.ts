import {v4 as createUuid} from 'uuid';
import type {Notification} from '../../src/services/api';
import type {PushService} from '../../src/services/device/notificationTypes';
import {createEmitter} from './createEmitter';

export interface FakePushService extends PushService {
  /** The token that each call of register reported. */
  registrations: string[];
  emitMessage(notification: Notification): void;
  emitTestAnnouncement(bandId: string, userId: string): void;
}

export function createFakePushService(): FakePushService {
  const tokens = createEmitter<string>();
  const messages = createEmitter<Notification>();
  const pushToken = `fake-${createUuid()}`;
  const registrations: string[] = [];
  return {
    registrations,
    async register() {
      registrations.push(pushToken);
      tokens.emit(pushToken);
    },
    onToken: tokens.subscribe,
    onMessage: messages.subscribe,
    emitMessage: messages.emit,
    emitTestAnnouncement: (bandId, userId) =>
      messages.emit({
        id: createUuid(),
        bandId,
        userId,
        kind: 'announcement',
        actorId: userId,
        subjectId: createUuid(),
        text: 'This is a test announcement.',
      }),
  };
}
