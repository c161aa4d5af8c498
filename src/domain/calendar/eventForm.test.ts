import {buildEvent} from '../../../dev/testing/calendarFixtures';
import {
  countSeriesEvents,
  listDifferentFields,
  listSeriesPeriods,
  createFormValues,
  moveStart,
  setEndTime,
  toEventFields,
  toFormValues,
  toPeriod,
} from './eventForm';

const values = createFormValues('2027-03-20', 'Asia/Tokyo');

it("reads the form's times in the venue's zone", () => {
  expect(toPeriod(values)).toMatchObject({
    start: '2027-03-20T10:00:00.000Z',
    end: '2027-03-20T13:00:00.000Z',
  });
});

it("shows a stored event in the venue's zone", () => {
  expect(toFormValues(buildEvent({timeZone: 'Pacific/Auckland'}), 'en-GB')).toMatchObject({
    startDate: '2027-03-21',
    startTime: '08:00',
  });
});

it('keeps the length when the start moves', () => {
  expect(moveStart(values, '2027-04-02', '22:30')).toMatchObject({
    endDate: '2027-04-03',
    endTime: '01:30',
  });
});

describe('setEndTime', () => {
  it.each([
    ['the next day for a time before the start', values, '01:00', '2027-03-21'],
    ['the same day again for a later time', setEndTime(values, '01:00'), '23:00', '2027-03-20'],
    [
      'the chosen date of a longer event',
      {...values, endDate: '2027-03-22'},
      '01:00',
      '2027-03-22',
    ],
  ])('ends on %s', (_name, initialValues, endTime, expectedDate) => {
    expect(setEndTime(initialValues, endTime).endDate).toBe(expectedDate);
  });
});

describe('countSeriesEvents', () => {
  it.each([
    ['weekly', '2027-04-03', 3],
    ['fortnightly', '2027-04-02', 1],
    ['weekly', '2027-03-19', 0],
  ] as const)('counts %s until %s as %d', (repeat, repeatUntil, expectedCount) => {
    expect(countSeriesEvents({...values, repeat, repeatUntil})).toBe(expectedCount);
  });
});

it('lists only the fields that an edit changed', () => {
  const event = buildEvent();
  const edited = {...toFormValues(event, 'en-GB'), title: ' Spring Fair ', endTime: '23:00'};

  expect(listDifferentFields(event, toEventFields(edited, undefined))).toEqual(['period']);
});

it('keeps the local time of a series across a daylight-saving change', () => {
  const series = {
    ...values,
    timeZone: 'Europe/London',
    repeat: 'fortnightly' as const,
    repeatUntil: '2027-04-03',
  };

  expect(listSeriesPeriods(series).map(period => period.start)).toEqual([
    '2027-03-20T19:00:00.000Z',
    '2027-04-03T18:00:00.000Z',
  ]);
});
