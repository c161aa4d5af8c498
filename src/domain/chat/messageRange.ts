import {sortedIndexBy} from 'lodash';
import type {Message, MessagePage} from '../../services/api';

export const MAX_CACHED_MESSAGES = 200;
/** Keeps one stored range far below Android's limit of about 2 MB per value. */
const MAX_CACHED_TEXT_LENGTH = 200_000;

export interface RangeScope {
  bandId: string;
  channelId: string;
  /** Limits the range to one thread. Without it, the range holds messages and replies alike. */
  parentId?: string;
}

/**
 * A stretch of history with no gap as of version. Live events may add to it, but only a fetch
 * advances version, so a lost event is recovered by the next fetch.
 */
export interface MessageRange extends RangeScope {
  parent?: Message;
  /** In ascending sequence. */
  messages: Message[];
  hasOlder: boolean;
  hasNewer: boolean;
  version: number;
  /** Set when the server's versions restarted. The range is shown until its replacement arrives. */
  isExpired?: boolean;
}

export function createRange(
  {bandId, channelId, parentId}: RangeScope,
  page: MessagePage,
): MessageRange {
  return {
    bandId,
    channelId,
    parentId,
    parent: page.parent,
    messages: [...page.items].reverse(),
    hasOlder: page.nextCursor !== undefined,
    hasNewer: page.hasNewer,
    version: page.version,
  };
}

/** Returns range with the messages that belong in it, or range itself when none is new or newer. */
export function mergeMessages(range: MessageRange, incomingMessages: Message[]): MessageRange {
  const messages = [...range.messages];
  let {parent} = range;
  let hasChanged = false;
  for (const message of incomingMessages) {
    if (message.id === parent?.id && message.version > parent.version) {
      parent = message;
      hasChanged = true;
    }
    if (
      message.channelId !== range.channelId ||
      (range.parentId && message.parentId !== range.parentId)
    ) {
      continue;
    }
    const index = sortedIndexBy(messages, message, 'sequence');
    const isCached = messages[index]?.id === message.id;
    const isOutside =
      (index === 0 && range.hasOlder) || (index === messages.length && range.hasNewer);
    if (isCached ? message.version > messages[index].version : !isOutside) {
      messages.splice(index, isCached ? 1 : 0, message);
      hasChanged = true;
    }
  }
  return hasChanged ? {...range, messages, parent} : range;
}

export type PageDirection = 'older' | 'newer';

/** Returns the sequence from which range continues in direction. */
export function getEdgeSequence(
  {messages}: MessageRange,
  direction: PageDirection,
): number | undefined {
  return messages[direction === 'older' ? 0 : messages.length - 1]?.sequence;
}

/** Adds a page that was fetched from getEdgeSequence(range, direction). */
export function extendRange(
  range: MessageRange,
  direction: PageDirection,
  page: MessagePage,
): MessageRange {
  const added = createRange(range, page);
  // The page may predate changes that the range has passed, and these must be fetched again.
  const version = Math.min(range.version, page.version);
  return direction === 'older'
    ? {
        ...range,
        version,
        messages: [...added.messages, ...range.messages],
        hasOlder: added.hasOlder,
      }
    : {
        ...range,
        version,
        messages: [...range.messages, ...added.messages],
        hasNewer: added.hasNewer,
      };
}

/** Drops the oldest messages beyond what is stored on the device. */
export function trimRange(range: MessageRange): MessageRange {
  const {messages} = range;
  let startIndex = Math.max(0, messages.length - MAX_CACHED_MESSAGES);
  let textLength = 0;
  for (let index = messages.length - 1; index >= startIndex; index--) {
    textLength += messages[index].text.length;
    if (textLength > MAX_CACHED_TEXT_LENGTH) {
      startIndex = index + 1;
    }
  }
  return startIndex === 0
    ? range
    : {...range, messages: messages.slice(startIndex), hasOlder: true};
}

/** Returns the thread of parentId when range holds that message. Its replies are newer, so range holds them too. */
export function extractThread(range: MessageRange, parentId: string): MessageRange | undefined {
  const parent = range.messages.find(message => message.id === parentId);
  const messages = range.messages.filter(message => message.parentId === parentId);
  return parent && {...range, parentId, parent, messages, hasOlder: false};
}
