import {isEqual, times} from 'lodash';
import type {
  Event,
  EventFee,
  EventFields,
  EventScheduleItem,
  EventStatus,
  EventType,
} from '../../services/api/api.generated';
import {formatAmountInput} from '../money';
import {toInstant, toWallClock} from './eventTime';
import type {EventPeriod} from './eventTime';
import {addDays, countDaysBetween} from './plainDate';

export const MAX_EVENT_DAYS = 31;
export const MAX_SERIES_LENGTH = 104;
export const EVENT_DATE_LIMITS = {minimumDate: '1970-01-01', maximumDate: '2099-12-31'};

export const intervalWeeksByRepeat = {weekly: 1, fortnightly: 2};

/** Start and end as the venue's clocks show them. */
export interface PeriodValues {
  startDate: string;
  startTime: string;
  endDate: string;
  endTime: string;
  timeZone: string;
}

export interface EventFormValues extends PeriodValues {
  type: EventType;
  status: EventStatus;
  title: string;
  venue: string;
  setlistId: string;
  notes: string;
  schedule: EventScheduleItem[];
  contact: string;
  feeText: string;
  repeat: 'none' | keyof typeof intervalWeeksByRepeat;
  repeatUntil: string;
  /** The version that the edit started from. 0 for a new event. */
  version: number;
}

export function createFormValues(date: string, timeZone: string): EventFormValues {
  return {
    type: 'gig',
    status: 'confirmed',
    title: '',
    startDate: date,
    startTime: '19:00',
    endDate: date,
    endTime: '22:00',
    timeZone,
    venue: '',
    setlistId: '',
    notes: '',
    schedule: [],
    contact: '',
    feeText: '',
    repeat: 'none',
    repeatUntil: '',
    version: 0,
  };
}

export function toFormValues(event: Event, locale: string): EventFormValues {
  const start = toWallClock(event.start, event.timeZone);
  const end = toWallClock(event.end, event.timeZone);
  return {
    ...createFormValues(start.date, event.timeZone),
    type: event.type,
    status: event.status,
    title: event.title,
    startTime: start.time,
    endDate: end.date,
    endTime: end.time,
    venue: event.venue ?? '',
    setlistId: event.setlistId ?? '',
    notes: event.notes,
    schedule: event.schedule,
    contact: event.contact ?? '',
    feeText: event.fee ? formatAmountInput(event.fee.amountMinor, event.fee.currency, locale) : '',
    version: event.version,
  };
}

export function toPeriod({
  startDate,
  startTime,
  endDate,
  endTime,
  timeZone,
}: PeriodValues): EventPeriod {
  return {
    start: toInstant({date: startDate, time: startTime}, timeZone),
    end: toInstant({date: endDate, time: endTime}, timeZone),
    timeZone,
  };
}

export function toEventFields(values: EventFormValues, fee: EventFee | undefined): EventFields {
  const {type, status, title, venue, notes, schedule, contact} = values;
  const setlistId = values.setlistId || undefined;
  return {
    ...toPeriod(values),
    type,
    status,
    title,
    venue,
    setlistId,
    notes,
    schedule,
    contact,
    fee,
  };
}

/** Moves the start to date and time, and the end by as much on the venue's clocks. */
export function moveStart<Values extends PeriodValues>(
  values: Values,
  date: string,
  time: string,
): Values {
  const toMs = (wallDate: string, wallTime: string) => Date.parse(`${wallDate}T${wallTime}:00Z`);
  const shiftMs = toMs(date, time) - toMs(values.startDate, values.startTime);
  const end = toWallClock(toMs(values.endDate, values.endTime) + shiftMs, 'UTC');
  return {...values, startDate: date, startTime: time, endDate: end.date, endTime: end.time};
}

/** Sets the end time. In an event of at most one night, a time before the start is on the next day. */
export function setEndTime<Values extends PeriodValues>(values: Values, endTime: string): Values {
  const getNextDate = (time: string) => addDays(values.startDate, time < values.startTime ? 1 : 0);
  const isWithinOneNight = values.endDate === getNextDate(values.endTime);
  return {...values, endTime, endDate: isWithinOneNight ? getNextDate(endTime) : values.endDate};
}

/** Returns how many events values create, or 0 when repeatUntil is before startDate. */
export function countSeriesEvents({repeat, repeatUntil, startDate}: EventFormValues): number {
  if (repeat === 'none') {
    return 1;
  }
  const weekCount = countDaysBetween(startDate, repeatUntil) / 7;
  return Math.max(0, Math.floor(weekCount / intervalWeeksByRepeat[repeat]) + 1);
}

/** The periods of the events that values create, up to MAX_SERIES_LENGTH. */
export function listSeriesPeriods(values: EventFormValues): EventPeriod[] {
  const intervalDays = values.repeat === 'none' ? 0 : intervalWeeksByRepeat[values.repeat] * 7;
  return times(Math.min(countSeriesEvents(values), MAX_SERIES_LENGTH), index =>
    toPeriod(moveStart(values, addDays(values.startDate, index * intervalDays), values.startTime)),
  );
}

function getComparableFields(fields: EventFields) {
  return {
    title: fields.title.trim(),
    type: fields.type,
    status: fields.status,
    period: [Date.parse(fields.start), Date.parse(fields.end), fields.timeZone],
    venue: fields.venue?.trim() ?? '',
    setlistId: fields.setlistId,
    schedule: fields.schedule?.map(item => [item.label.trim(), item.time]),
    contact: fields.contact?.trim() ?? '',
    fee: fields.fee,
    notes: fields.notes?.trim() ?? '',
  };
}

export type ComparedField = keyof ReturnType<typeof getComparableFields>;

/** Ignores the white space that the server trims. */
export function listDifferentFields(left: EventFields, right: EventFields): ComparedField[] {
  const [leftFields, rightFields] = [left, right].map(getComparableFields);
  return (Object.keys(leftFields) as ComparedField[]).filter(
    field => !isEqual(leftFields[field], rightFields[field]),
  );
}
