import fc from 'fast-check';
import {range as listIntegers} from 'lodash';
import {buildMessage} from '../../../dev/fakes/chatRecords';
import {
  extendRange,
  extractThread,
  MAX_CACHED_MESSAGES,
  mergeMessages,
  trimRange,
} from './messageRange';
import type {MessageRange} from './messageRange';

function buildRange(sequences: number[], overrides: Partial<MessageRange> = {}): MessageRange {
  const messages = sequences.map(sequence => buildMessage(sequence));
  return {
    bandId: 'band',
    channelId: 'general',
    messages,
    hasOlder: false,
    hasNewer: false,
    version: 10,
    ...overrides,
  };
}

const listSequences = (range: MessageRange) => range.messages.map(message => message.sequence);

describe('mergeMessages', () => {
  it('gives the same messages for any order and repetition of events', () => {
    const edited = buildMessage(2, {text: 'Edited', version: 4});
    const events = [buildMessage(1), buildMessage(2), buildMessage(3), edited];
    fc.assert(
      fc.property(fc.shuffledSubarray([...events, ...events], {minLength: 8}), shuffled => {
        const merged = shuffled.reduce(
          (range, message) => mergeMessages(range, [message]),
          buildRange([]),
        );
        expect(merged.messages).toEqual([events[0], edited, events[2]]);
      }),
      {seed: 1},
    );
  });

  it('does not advance the version', () => {
    expect(mergeMessages(buildRange([5]), [buildMessage(20)]).version).toBe(10);
  });

  it('ignores messages that would leave a gap', () => {
    const range = buildRange([5, 6], {hasOlder: true, hasNewer: true});
    expect(mergeMessages(range, [buildMessage(2), buildMessage(9)])).toBe(range);
  });

  it('takes only the parent and its replies into a thread', () => {
    const thread = buildRange([], {parentId: 'message-1', parent: buildMessage(1)});
    const merged = mergeMessages(thread, [
      buildMessage(2),
      buildMessage(3, {parentId: 'message-1'}),
      buildMessage(1, {replyCount: 1, version: 3}),
    ]);
    expect([listSequences(merged), merged.parent?.replyCount]).toEqual([[3], 1]);
  });
});

it('extendRange moves the version back to that of an older page', () => {
  const page = {items: [buildMessage(4), buildMessage(3)], hasNewer: false, version: 7};
  const extended = extendRange(buildRange([5], {hasOlder: true}), 'older', page);
  expect([listSequences(extended), extended.hasOlder, extended.version]).toEqual([
    [3, 4, 5],
    false,
    7,
  ]);
});

describe('trimRange', () => {
  it('keeps the newest MAX_CACHED_MESSAGES', () => {
    const trimmed = trimRange(buildRange(listIntegers(MAX_CACHED_MESSAGES + 5)));
    expect([trimmed.messages[0].sequence, trimmed.hasOlder]).toEqual([5, true]);
  });

  it('keeps the longest messages below the 2 MB limit of a stored value', () => {
    const messages = listIntegers(MAX_CACHED_MESSAGES).map(sequence =>
      buildMessage(sequence, {text: '\u0001'.repeat(4000)}),
    );
    expect(JSON.stringify(trimRange(buildRange([], {messages}))).length).toBeLessThan(1_500_000);
  });
});

it('extractThread returns undefined when the parent is older than the range', () => {
  const range = buildRange([], {
    messages: [buildMessage(5, {parentId: 'message-1'})],
    hasOlder: true,
  });
  expect(extractThread(range, 'message-1')).toBeUndefined();
});
