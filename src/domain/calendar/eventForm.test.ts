import {buildEvent} from '../../../dev/fakes/calendarRecords';
import {
  countSeriesEvents,
  createFormValues,
  moveStart,
  setEndTime,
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
