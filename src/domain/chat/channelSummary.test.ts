import {buildChannel, buildMessage} from '../../../dev/fakes/chatRecords';
import {applyLiveMessage, countUnread, mergeSummary} from './channelSummary';

const summary = buildChannel({
  unreadCount: 2,
  lastMessage: buildMessage(5),
  lastMessageVersion: 5,
  version: 5,
});
const channel = mergeSummary(undefined, summary);

describe('countUnread', () => {
  it.each([
    ['a new message', [buildMessage(6)], 3],
    ['a repeated event', [buildMessage(6), buildMessage(6)], 3],
    ['a message that the summary covers', [buildMessage(5)], 2],
    ['an own message', [buildMessage(6, {authorId: 'me'})], 2],
    ['a reply', [buildMessage(6, {parentId: 'message-5'})], 2],
    ['an edit', [buildMessage(4, {version: 6})], 2],
    [
      'a new message and its deletion',
      [buildMessage(6), buildMessage(6, {deleted: true, version: 7})],
      2,
    ],
  ])('after %s', (_name, messages, expectedCount) => {
    expect(countUnread(messages.reduce(applyLiveMessage, channel), 'me')).toBe(expectedCount);
  });

  it('keeps a live message that overtook the summary', () => {
    expect(
      countUnread(mergeSummary(applyLiveMessage(channel, buildMessage(6)), summary), 'me'),
    ).toBe(3);
  });

  it('counts a live message once when a later summary covers it', () => {
    const laterSummary = {...summary, unreadCount: 3, lastMessage: buildMessage(6), version: 6};
    expect(
      countUnread(mergeSummary(applyLiveMessage(channel, buildMessage(6)), laterSummary), 'me'),
    ).toBe(3);
  });

  it('stays 0 when a summary predates the local read mark', () => {
    const readMarks = [{channelId: 'general', userId: 'me', sequence: 5, lastReadAt: ''}];
    expect(countUnread(mergeSummary({...channel, readMarks}, summary), 'me')).toBe(0);
  });
});

it('mergeSummary ignores a summary older than the cached one', () => {
  expect(mergeSummary({...channel, muted: true, version: 6}, summary).muted).toBe(true);
});
