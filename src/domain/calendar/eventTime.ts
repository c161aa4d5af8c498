import {minBy, sortBy} from 'lodash';
import moment from 'moment-timezone';
import type {Event, EventScheduleItem} from '../../services/api/api.generated';
import {HOUR_MS, MINUTE_MS} from '../timeUnits';
import {addDays} from './plainDate';
import type {DateRange} from './plainDate';

/** An event that ends by this hour belongs to the evening before. */
const OVERNIGHT_END_HOUR = 6;
const SCHEDULE_HOURS_AFTER_END = 4;
const SCHEDULE_MAX_HOURS_AFTER_START = 20;

export type EventPeriod = Pick<Event, 'start' | 'end' | 'timeZone'>;

/** A date (YYYY-MM-DD) and time (HH:mm) as the clocks of some zone show them. */
export interface WallClock {
  date: string;
  time: string;
}

/** Minutes west of UTC. Reading the zone's table is many times faster than building a moment. */
function getOffsetMinutes(instantMs: number, timeZone: string): number {
  return moment.tz.zone(timeZone)?.utcOffset(instantMs) ?? 0;
}

export function toWallClock(instant: string | number, timeZone: string): WallClock {
  const instantMs = new Date(instant).getTime();
  const text = new Date(
    instantMs - getOffsetMinutes(instantMs, timeZone) * MINUTE_MS,
  ).toISOString();
  return {date: text.slice(0, 10), time: text.slice(11, 16)};
}

/** A repeated time is its first occurrence, and a skipped time moves forward. */
export function toInstant({date, time}: WallClock, timeZone: string): string {
  return moment.tz(`${date}T${time}`, timeZone).toISOString();
}

/** The dates that period overlaps in its own zone. An end at midnight does not add the next date. */
export function getOverlappedDates({start, end, timeZone}: EventPeriod): DateRange {
  return {
    from: toWallClock(start, timeZone).date,
    to: toWallClock(Date.parse(end) - 1, timeZone).date,
  };
}

/** The dates that period counts as booked: a gig from 22:00 to 02:00 leaves the next date free. */
export function getBookedDates({start, end, timeZone}: EventPeriod): DateRange {
  const from = toWallClock(start, timeZone).date;
  const to = toWallClock(Date.parse(end) - OVERNIGHT_END_HOUR * HOUR_MS - 1, timeZone).date;
  return {from, to: to < from ? from : to};
}

/** Whether the venue's clocks differ from those of deviceTimeZone at the start. */
export function isInOtherZone({start, timeZone}: EventPeriod, deviceTimeZone: string): boolean {
  const startMs = Date.parse(start);
  return getOffsetMinutes(startMs, timeZone) !== getOffsetMinutes(startMs, deviceTimeZone);
}

export function hasStarted({start}: EventPeriod, nowMs: number): boolean {
  return Date.parse(start) <= nowMs;
}

export function hasEnded({end}: EventPeriod, nowMs: number): boolean {
  return Date.parse(end) <= nowMs;
}

/** Includes an event in progress and excludes cancelled ones. */
export function findNextEvent<Item extends EventPeriod & Pick<Event, 'status'>>(
  events: Item[],
  nowMs: number,
): Item | undefined {
  const candidates = events.filter(
    event => event.status !== 'cancelled' && !hasEnded(event, nowMs),
  );
  return minBy(candidates, event => Date.parse(event.start));
}

/**
 * Dates each item of the schedule within the 24 hours that end shortly after the event, and sorts
 * them. A curfew at 01:00 then follows a load-in at 17:00.
 */
export function resolveSchedule(
  event: EventPeriod & Pick<Event, 'schedule'>,
): (EventScheduleItem & {instantMs: number})[] {
  const latestMs = Math.min(
    Date.parse(event.end) + SCHEDULE_HOURS_AFTER_END * HOUR_MS,
    Date.parse(event.start) + SCHEDULE_MAX_HOURS_AFTER_START * HOUR_MS,
  );
  const latest = toWallClock(latestMs, event.timeZone);
  const items = event.schedule.map(item => {
    const date = item.time <= latest.time ? latest.date : addDays(latest.date, -1);
    return {...item, instantMs: Date.parse(toInstant({date, time: item.time}, event.timeZone))};
  });
  return sortBy(items, item => item.instantMs);
}
