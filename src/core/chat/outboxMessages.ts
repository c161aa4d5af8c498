import {v4 as createUuid} from 'uuid';
import type {RangeScope} from '../../domain/chat/messageRange';
import type {DisplayedMessage} from '../../domain/chat/messageRows';
import type {SendMessageRequest} from '../../services/api';
import {createOutboxSelector, itemRemoved, selectOutboxItems} from '../outbox/outboxSlice';
import {enqueueItem} from '../outbox/outboxThunks';
import type {OutboxItem} from '../outbox/types';
import type {AppThunk} from '../types';
import {selectChannel} from './chatSelectors';

export type MessageContent = Pick<SendMessageRequest, 'text' | 'attachmentIds' | 'card'>;

export const queueMessage = ({bandId, channelId, parentId}: RangeScope, content: MessageContent) =>
  enqueueItem({
    kind: 'message',
    bandId,
    payload: {id: createUuid(), channelId, parentId, ...content},
  });

export const selectQueuedMessages = createOutboxSelector('message');

/** Removes the queued messages of bandId whose channel is deleted: no screen could retry or delete them. */
export const removeOrphanedMessages =
  (bandId: string): AppThunk =>
  (dispatch, getState) => {
    for (const item of selectOutboxItems(getState())) {
      if (
        item.kind === 'message' &&
        item.bandId === bandId &&
        !selectChannel(getState(), item.payload.channelId)
      ) {
        dispatch(itemRemoved(item.payload.id));
      }
    }
  };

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
  };
  messagesByItem.set(item, message);
  return message;
}
