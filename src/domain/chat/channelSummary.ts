import {maxBy, uniqBy} from 'lodash';
import type {Channel, Message, ReadMark} from '../../services/api';

/** The server's summary, with what the socket has delivered since. */
export interface CachedChannel extends Channel {
  /** The sequence of the last message that unreadCount covers. */
  countedSequence: number;
  /** The messages that arrived after unreadCount was taken. */
  uncountedMessages: Pick<Message, 'sequence' | 'authorId'>[];
}

/** Returns the furthest mark of each user. */
export function mergeReadMarks(...marks: ReadMark[]): ReadMark[] {
  return uniqBy(
    marks.sort(
      (left, right) => right.sequence - left.sequence || left.userId.localeCompare(right.userId),
    ),
    'userId',
  );
}

export function getReadSequence(marks: ReadMark[], userId: string): number {
  return marks.find(mark => mark.userId === userId)?.sequence ?? 0;
}

/** Applies summary without losing live events that overtook it. */
export function mergeSummary(cached: CachedChannel | undefined, summary: Channel): CachedChannel {
  if (cached && cached.version > summary.version) {
    return cached;
  }
  const liveMessage =
    (cached?.lastMessage?.version ?? 0) > summary.version ? cached?.lastMessage : undefined;
  return {
    ...summary,
    lastMessage: maxBy([liveMessage, summary.lastMessage], 'sequence'),
    lastMessageVersion: Math.max(summary.lastMessageVersion, cached?.lastMessageVersion ?? 0),
    readMarks: mergeReadMarks(...(cached?.readMarks ?? []), ...summary.readMarks),
    countedSequence: summary.lastMessage?.sequence ?? 0,
    uncountedMessages:
      cached?.uncountedMessages.filter(({sequence}) => sequence > summary.version) ?? [],
  };
}

export function applyLiveMessage(channel: CachedChannel, message: Message): CachedChannel {
  const updated = {
    ...channel,
    lastMessageVersion: Math.max(channel.lastMessageVersion, message.version),
  };
  if (message.parentId || message.version <= channel.version) {
    return updated;
  }
  const {sequence, authorId} = message;
  const {lastMessage} = channel;
  if (
    message.id === lastMessage?.id
      ? message.version > lastMessage.version
      : sequence > (lastMessage?.sequence ?? 0)
  ) {
    updated.lastMessage = message;
  }
  if (sequence > channel.version) {
    const others = channel.uncountedMessages.filter(other => other.sequence !== sequence);
    updated.uncountedMessages = message.deleted ? others : [...others, {sequence, authorId}];
  }
  return updated;
}

export function countUnread(channel: CachedChannel, userId: string): number {
  const readSequence = getReadSequence(channel.readMarks, userId);
  const uncounted = channel.uncountedMessages.filter(
    ({sequence, authorId}) => sequence > readSequence && authorId !== userId,
  );
  return (readSequence >= channel.countedSequence ? 0 : channel.unreadCount) + uncounted.length;
}
