import type {Message, ReadMark} from '../../services/api';

const GROUP_GAP_MS = 5 * 60_000;

/** A stored message, or one that waits in the outbox, which has sendState and sequence 0. */
export interface DisplayedMessage extends Message {
  sendState?: 'pending' | 'failed';
  /** The server's reason for refusing a failed message. */
  errorCode?: string;
}

/** Every field but message is a primitive, so a shallow comparison tells whether a row must render again. */
export interface MessageRow {
  message: DisplayedMessage;
  isOwn: boolean;
  startsDay: boolean;
  startsUnread: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
  /** Set on the user's last stored message only: how many others have read it. */
  readerCount?: number;
}

export interface RowContext {
  userId: string;
  readMarks: ReadMark[];
  /** The messages of others after this sequence are shown as new. */
  unreadAfterSequence: number;
  /** The parent message of a thread, whose day needs no divider. */
  parent?: Message;
}

function isSameLocalDay(left: Date, right: Date): boolean {
  return (
    left.getDate() === right.getDate() &&
    left.getMonth() === right.getMonth() &&
    left.getFullYear() === right.getFullYear()
  );
}

/** Messages are immutable, and parsing thousands of dates again for each new message is slow on a phone. */
const creationDates = new WeakMap<Message, Date>();

function getCreationDate(message: Message): Date {
  const date = creationDates.get(message) ?? new Date(message.createdAt);
  creationDates.set(message, date);
  return date;
}

/** Returns one row per message, in the same order. A deleted message keeps a row only for its replies. */
export function buildMessageRows(messages: DisplayedMessage[], context: RowContext): MessageRow[] {
  const rows: MessageRow[] = [];
  let hasUnreadRow = false;
  let lastOwnRow: MessageRow | undefined;
  for (const message of messages) {
    if (message.deleted && message.replyCount === 0) {
      continue;
    }
    const previousRow = rows[rows.length - 1] as MessageRow | undefined;
    const date = getCreationDate(message);
    const previousMessage = previousRow?.message ?? context.parent;
    const previousDate = previousMessage ? getCreationDate(previousMessage) : new Date(0);
    const isOwn = message.authorId === context.userId;
    const startsDay = !isSameLocalDay(previousDate, date) && date > previousDate;
    const startsUnread: boolean =
      !hasUnreadRow && !isOwn && message.sequence > context.unreadAfterSequence;
    const startsGroup =
      startsDay ||
      startsUnread ||
      previousRow?.message.authorId !== message.authorId ||
      previousRow.message.sendState !== message.sendState ||
      date.getTime() - previousDate.getTime() > GROUP_GAP_MS;
    if (previousRow) {
      previousRow.endsGroup = startsGroup;
    }
    const row: MessageRow = {message, isOwn, startsDay, startsUnread, startsGroup, endsGroup: true};
    rows.push(row);
    hasUnreadRow ||= startsUnread;
    lastOwnRow = isOwn && !message.sendState ? row : lastOwnRow;
  }
  if (lastOwnRow) {
    const {sequence} = lastOwnRow.message;
    lastOwnRow.readerCount = context.readMarks.filter(
      mark => mark.userId !== context.userId && mark.sequence >= sequence,
    ).length;
  }
  return rows;
}
