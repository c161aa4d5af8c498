import {searchTimeZones} from './timeZones';

describe('searchTimeZones', () => {
  it.each([
    ['los angeles ', 'America/Los_Angeles'],
    ['São Paulo', 'America/Sao_Paulo'],
  ])('finds "%s"', (query, expected) => {
    expect(searchTimeZones(query, 'UTC')).toEqual([expected]);
  });

  it('lists the region of nearbyZone first', () => {
    expect(searchTimeZones('', 'Europe/London')[0]).toBe('Europe/Amsterdam');
  });
});
