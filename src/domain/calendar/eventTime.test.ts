import fc from 'fast-check';
import moment from 'moment-timezone';
import {buildEvent} from '../../../dev/testing/calendarFixtures';
import {
  findNextEvent,
  getBookedDates,
  getOverlappedDates,
  isInOtherZone,
  resolveSchedule,
  toInstant,
  toWallClock,
} from './eventTime';
import {searchTimeZones} from './timeZones';

const overnightGig = buildEvent({start: '2027-03-20T22:00:00Z', end: '2027-03-21T02:00:00Z'});

describe('toWallClock', () => {
  it('agrees with moment-timezone for any instant and zone', () => {
    const instants = fc.integer({min: Date.parse('1980-01-01'), max: Date.parse('2099-01-01')});
    fc.assert(
      fc.property(
        instants,
        fc.constantFrom(...searchTimeZones('', 'UTC')),
        (instantMs, timeZone) => {
          const {date, time} = toWallClock(instantMs, timeZone);
          expect(`${date} ${time}`).toBe(moment.tz(instantMs, timeZone).format('YYYY-MM-DD HH:mm'));
        },
      ),
      {seed: 4},
    );
  });
});

describe('toInstant', () => {
  it.each([
    ['a skipped time forward', '2027-03-14', '02:30', '2027-03-14T10:30:00.000Z'],
    ['a repeated time to its first occurrence', '2027-11-07', '01:30', '2027-11-07T08:30:00.000Z'],
  ])('resolves %s', (_name, date, time, expected) => {
    expect(toInstant({date, time}, 'America/Los_Angeles')).toBe(expected);
  });
});

describe('getOverlappedDates', () => {
  it.each([
    ['both dates of an overnight gig', overnightGig, '2027-03-20', '2027-03-21'],
    [
      'one date for an end at midnight',
      buildEvent({end: '2027-03-21T00:00:00Z'}),
      '2027-03-20',
      '2027-03-20',
    ],
    [
      "the venue's date in another zone",
      buildEvent({timeZone: 'Pacific/Auckland'}),
      '2027-03-21',
      '2027-03-21',
    ],
  ])('returns %s', (_name, event, from, to) => {
    expect(getOverlappedDates(event)).toEqual({from, to});
  });
});

describe('getBookedDates', () => {
  it('leaves out the morning after an overnight gig', () => {
    expect(getBookedDates(overnightGig)).toEqual({from: '2027-03-20', to: '2027-03-20'});
  });

  it('includes each date of a festival', () => {
    expect(getBookedDates(buildEvent({end: '2027-03-22T12:00:00Z'})).to).toBe('2027-03-22');
  });
});

describe('isInOtherZone', () => {
  it.each([
    ['America/Los_Angeles', true],
    ['Pacific/Auckland', true],
    ['Europe/Dublin', false],
  ])('compares a London gig with a device in %s', (deviceTimeZone, expected) => {
    expect(isInOtherZone(buildEvent(), deviceTimeZone)).toBe(expected);
  });
});

describe('findNextEvent', () => {
  const later = buildEvent({
    id: 'later',
    start: '2027-04-01T19:00:00Z',
    end: '2027-04-01T22:00:00Z',
  });

  it('includes an event in progress', () => {
    expect(findNextEvent([later, overnightGig], Date.parse('2027-03-21T01:00:00Z'))).toBe(
      overnightGig,
    );
  });

  it('excludes an event that has ended', () => {
    expect(findNextEvent([later, overnightGig], Date.parse(overnightGig.end))).toBe(later);
  });

  it('excludes a cancelled event', () => {
    expect(findNextEvent([buildEvent({status: 'cancelled'}), later], 0)).toBe(later);
  });
});

describe('resolveSchedule', () => {
  it.each([
    ['an overnight gig', overnightGig, ['09:00', '23:00', '02:30']],
    [
      'a gig after midnight',
      buildEvent({start: '2027-03-21T00:30:00Z', end: '2027-03-21T03:00:00Z'}),
      ['22:00', '00:30', '03:00'],
    ],
    [
      'a morning gig',
      buildEvent({start: '2027-03-20T07:00:00Z', end: '2027-03-20T09:00:00Z'}),
      ['05:30', '07:00', '10:00'],
    ],
  ])('orders the items of %s', (_name, event, expectedTimes) => {
    const schedule = [...expectedTimes].reverse().map(time => ({label: time, time}));

    expect(resolveSchedule({...event, schedule}).map(item => item.time)).toEqual(expectedTimes);
  });
});
