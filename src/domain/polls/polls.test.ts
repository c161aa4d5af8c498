import {isPollOpen, listNonVoterIds, tallyVotes} from '.';

const options = ['a', 'b', 'c'].map(id => ({id, text: id}));
const votes = [
  {userId: 'first', optionIds: ['a', 'b']},
  {userId: 'second', optionIds: ['a']},
];

describe('isPollOpen', () => {
  const closesAt = '2026-03-06T18:00:00Z';

  it.each([
    ['open', -1, true],
    ['open', 0, false],
    ['closed', -1, false],
  ] as const)('for status %s at closesAt + %i ms returns %s', (status, offsetMs, expected) => {
    expect(isPollOpen({status, closesAt}, Date.parse(closesAt) + offsetMs)).toBe(expected);
  });
});

describe('tallyVotes', () => {
  it('gives each option its share of the voters', () => {
    expect(tallyVotes({options, votes}).map(result => result.percent)).toEqual([100, 50, 0]);
  });

  it('marks every tied option as leading', () => {
    expect(tallyVotes({options, votes: [votes[0]]}).map(result => result.isLeading)).toEqual([
      true,
      true,
      false,
    ]);
  });

  it('marks no option as leading without votes', () => {
    expect(tallyVotes({options}).filter(result => result.isLeading)).toEqual([]);
  });
});

describe('listNonVoterIds', () => {
  it('returns the members without a vote', () => {
    expect(listNonVoterIds({votes, voterCount: 2}, ['first', 'third'])).toEqual(['third']);
  });

  it('returns undefined while votes are withheld', () => {
    expect(listNonVoterIds({voterCount: 2}, ['first', 'third'])).toBeUndefined();
  });
});
