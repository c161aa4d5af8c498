import {searchTimeZones} from './timeZones';

describe('searchTimeZones', () => {
  it.each([
    ['los angeles ', 'America/Los_Angeles'],
    ['São Paulo', 'America/Sao_Paulo'],
  ])('finds "%s"', (query, expected) => {
    expect(searchTimeZones(query, 'UTC')).toEqual([expected]);
  });

  it('lists nearbyZone first, and then its region', () => {
    expect(searchTimeZones('', 'Europe/London').slice(0, 2)).toEqual([
      'Europe/London',
      'Europe/Amsterdam',
    ]);
  });
});
