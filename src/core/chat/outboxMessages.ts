import {createSelector} from '@reduxjs/toolkit';
import {v4 as createUuid} from 'uuid';
import type {RangeScope} from '../../domain/chat/messageRange';
import type {DisplayedMessage} from '../../domain/chat/messageRows';
import type {SendMessageRequest} from '../../services/api';
import {createOutboxSelector} from '../outbox/outboxSlice';
import {enqueueItem} from '../outbox/outboxThunks';
import type {OutboxItem} from '../outbox/types';
import {selectUserId} from '../session/sessionSlice';

export type MessageContent = Pick<SendMessageRequest, 'text' | 'attachmentIds' | 'card'>;

export const queueMessage = ({bandId, channelId, parentId}: RangeScope, content: MessageContent) =>
  enqueueItem({
    kind: 'message',
    bandId,
    payload: {id: createUuid(), channelId, parentId, ...content},
  });

export const selectQueuedMessages = createOutboxSelector('message');

/** The active band's refused messages, oldest first. They outlive their channel. */
export const selectFailedMessages = createSelector(
  [selectQueuedMessages, selectUserId],
  (items, userId) =>
    items.filter(item => item.sendState === 'failed').map(item => toDisplayedMessage(item, userId)),
);

/** Keeps one object per item, so that its row does not render again when the list changes. */
const messagesByItem = new WeakMap<OutboxItem<'message'>, DisplayedMessage>();

export function toDisplayedMessage(
  item: OutboxItem<'message'>,
  authorId: string,
): DisplayedMessage {
  const message = messagesByItem.get(item) ?? {
    ...item.payload,
    bandId: item.bandId,
    authorId,
    attachmentIds: item.payload.attachmentIds ?? [],
    mentionedUserIds: [],
    reactions: [],
    replyCount: 0,
    replyAuthorIds: [],
    createdAt: item.queuedAt,
    deleted: false,
    sequence: 0,
    version: 0,
    sendState: item.sendState,
    errorCode: item.errorCode,
  };
  messagesByItem.set(item, message);
  return message;
}
