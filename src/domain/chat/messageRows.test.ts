import {buildMessage} from '../../../dev/fakes/chatRecords';
import {buildMessageRows} from './messageRows';
import type {RowContext} from './messageRows';

const context: RowContext = {userId: 'me', readMarks: [], unreadAfterSequence: Infinity};
const own = {authorId: 'me'};

it('starts a group with another author and after five minutes', () => {
  const rows = buildMessageRows(
    [buildMessage(1), buildMessage(2), buildMessage(3, own), buildMessage(400, own)],
    context,
  );
  expect(rows.map(row => row.startsGroup)).toEqual([true, false, true, true]);
});

it('starts a day at local midnight', () => {
  const dates = [
    new Date(2027, 2, 1, 0, 1),
    new Date(2027, 2, 1, 23, 59),
    new Date(2027, 2, 2, 0, 1),
  ];
  const messages = dates.map((date, index) => buildMessage(index, {createdAt: date.toISOString()}));
  expect(buildMessageRows(messages, context).map(row => row.startsDay)).toEqual([
    true,
    false,
    true,
  ]);
});

it('puts the unread divider before the first unread message of another member', () => {
  const rows = buildMessageRows(
    [buildMessage(1), buildMessage(2, own), buildMessage(3), buildMessage(4)],
    {...context, unreadAfterSequence: 1},
  );
  expect(rows.map(row => row.startsUnread)).toEqual([false, false, true, false]);
});

it('counts the other readers of the last own message only', () => {
  const readMarks = Object.entries({me: 2, reader: 2, behind: 1}).map(([userId, sequence]) => ({
    channelId: 'general',
    userId,
    sequence,
    lastReadAt: '',
  }));
  const rows = buildMessageRows([buildMessage(1, own), buildMessage(2, own)], {
    ...context,
    readMarks,
  });
  expect(rows.map(row => row.readerCount)).toEqual([undefined, 1]);
});

it('keeps a deleted message only while it has replies', () => {
  const rows = buildMessageRows(
    [buildMessage(1, {deleted: true}), buildMessage(2, {deleted: true, replyCount: 1})],
    context,
  );
  expect(rows.map(row => row.message.sequence)).toEqual([2]);
});
