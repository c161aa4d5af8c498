import {buildSearchExcerpt} from './searchExcerpt';

it('starts near the first match', () => {
  expect(buildSearchExcerpt(`${'a'.repeat(100)}Door (back)`, 'door')).toEqual([
    {text: `…${'a'.repeat(40)}`, isMatch: false},
    {text: 'Door', isMatch: true},
    {text: ' (back)', isMatch: false},
  ]);
});

it('starts at a whole word', () => {
  const [firstPart] = buildSearchExcerpt(`${'a'.repeat(100)} use the back door`, 'door');

  expect(firstPart.text).toBe('…use the back ');
});
