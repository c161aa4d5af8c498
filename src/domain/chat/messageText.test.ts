import {
  completeMention,
  decodeMentions,
  encodeMentions,
  findMentionQuery,
  parseMessageText,
} from './messageText';

const [theo, samLee, samOrtiz] = ['Theo Brandt', 'Sam Lee', 'Sam Ortiz (sax)'].map(
  (displayName, index) => ({
    id: `00000000-0000-4000-8000-00000000000${index}`,
    displayName,
  }),
);

it.each([
  ['@Theo Brandt, hi', `<@${theo.id}>, hi`],
  ['hi @theo', `hi <@${theo.id}>`],
  ['@Sam Lee @Sam Ortiz (sax)', `<@${samLee.id}> <@${samOrtiz.id}>`],
  ['@Sam is ambiguous', '@Sam is ambiguous'],
  ['@Theodore', '@Theodore'],
  ['band@theo.example', 'band@theo.example'],
])('encodeMentions turns %j into %j', (typedText, expectedText) => {
  expect(encodeMentions(typedText, [theo, samLee, samOrtiz])).toBe(expectedText);
});

it('decodeMentions shows the current name', () => {
  expect(decodeMentions(`hi <@${theo.id}>`, () => 'Former member')).toBe('hi @Former member');
});

describe('parseMessageText', () => {
  it('separates mentions and links from text', () => {
    expect(parseMessageText(`<@${theo.id}> see example.com/map.`)).toEqual([
      {type: 'mention', userId: theo.id},
      {type: 'text', text: ' see '},
      {type: 'link', text: 'example.com/map', url: 'https://example.com/map'},
      {type: 'text', text: '.'},
    ]);
  });

  it('leaves a file URL as text', () => {
    expect(parseMessageText('file:///notes.txt')).toEqual([
      {type: 'text', text: 'file:///notes.txt'},
    ]);
  });
});

it.each([
  ['hi @Th', 'Th'],
  ['@', ''],
  ['mail@Th', undefined],
  ['@Theo hi', undefined],
])('findMentionQuery at the end of %j returns %j', (typedText, expectedQuery) => {
  expect(findMentionQuery(typedText, typedText.length)).toBe(expectedQuery);
});

it('completeMention keeps the text after the cursor', () => {
  expect(completeMention('hi @Th there', 6, 'Theo Brandt')).toBe('hi @Theo Brandt there');
});
