import {buildEvent, buildUnavailability} from '../../../dev/testing/calendarFixtures';
import {findClashes, listDayAvailability} from '.';

describe('findClashes', () => {
  it.each([
    ['the first date of a range', {}, '2027-03-20', '2027-03-25', 1],
    ['the last date of a range', {}, '2027-03-15', '2027-03-20', 1],
    ['the date after an evening gig', {}, '2027-03-21', '2027-03-21', 0],
    [
      'the morning of an overnight gig',
      {end: '2027-03-21T01:00:00Z'},
      '2027-03-21',
      '2027-03-21',
      1,
    ],
    [
      'the local date of an Auckland gig',
      {timeZone: 'Pacific/Auckland'},
      '2027-03-21',
      '2027-03-21',
      1,
    ],
    [
      'the UTC date of an Auckland gig',
      {timeZone: 'Pacific/Auckland'},
      '2027-03-20',
      '2027-03-20',
      0,
    ],
  ])('compares with %s', (_name, overrides, from, to, expectedCount) => {
    expect(findClashes(buildEvent(overrides), [buildUnavailability(from, to)])).toHaveLength(
      expectedCount,
    );
  });
});

describe('listDayAvailability', () => {
  const listFreeDates = (overrides: Partial<Parameters<typeof listDayAvailability>[0]>) =>
    listDayAvailability({
      dates: {from: '2027-03-18', to: '2027-03-26'},
      filter: 'weekends',
      userIds: ['user-1', 'user-2'],
      unavailabilities: [],
      events: [],
      ...overrides,
    })
      .filter(day => day.isFree)
      .map(day => day.date);

  it('lists only the weekdays of the filter', () => {
    expect(listFreeDates({})).toEqual(['2027-03-19', '2027-03-20', '2027-03-26']);
  });

  it('excludes dates that a member blocked', () => {
    expect(
      listFreeDates({
        unavailabilities: [buildUnavailability('2027-03-01', '2027-03-20', 'user-2')],
      }),
    ).toEqual(['2027-03-26']);
  });

  it("ignores a former member's blocked dates", () => {
    expect(
      listFreeDates({
        unavailabilities: [buildUnavailability('2027-03-01', '2027-03-31', 'former')],
      }),
    ).toHaveLength(3);
  });

  it('excludes dates with an event', () => {
    expect(listFreeDates({events: [buildEvent({status: 'tentative'})]})).not.toContain(
      '2027-03-20',
    );
  });

  it('ignores cancelled events', () => {
    expect(listFreeDates({events: [buildEvent({status: 'cancelled'})]})).toContain('2027-03-20');
  });
});
