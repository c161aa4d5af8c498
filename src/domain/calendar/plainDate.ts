import {range} from 'lodash';
import {DAY_MS} from '../timeUnits';

/** An inclusive range of YYYY-MM-DD dates. */
export interface DateRange {
  from: string;
  to: string;
}

// Date.parse reads YYYY-MM-DD as UTC and toISOString writes UTC, so the device's zone plays no part.
export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

export function listDates({from, to}: DateRange): string[] {
  return range(0, countDaysBetween(from, to) + 1, 1).map(offset => addDays(from, offset));
}

export function doRangesOverlap(left: DateRange, right: DateRange): boolean {
  return left.from <= right.to && right.from <= left.to;
}
