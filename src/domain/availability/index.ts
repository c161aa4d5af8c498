import type {Event, Unavailability} from '../../services/api/api.generated';
import {getBookedDates, getOverlappedDates} from '../calendar/eventTime';
import type {EventPeriod} from '../calendar/eventTime';
import {doRangesOverlap, getWeekday, listDates} from '../calendar/plainDate';
import type {DateRange} from '../calendar/plainDate';

const weekdaysByFilter = {
  weekends: [5, 6],
  weeknights: [1, 2, 3, 4],
  any: [0, 1, 2, 3, 4, 5, 6],
};

export type DayFilter = keyof typeof weekdaysByFilter;

export interface DayAvailability {
  date: string;
  blockedUserIds: string[];
  /** The band's own events on date, without cancelled ones. */
  events: Event[];
  isFree: boolean;
}

/** Returns the ranges that include a date which period overlaps in its own zone. */
export function findClashes(
  period: EventPeriod,
  unavailabilities: Unavailability[],
): Unavailability[] {
  const dates = getOverlappedDates(period);
  return unavailabilities.filter(unavailability => doRangesOverlap(unavailability, dates));
}

/** Returns, for each of the dates that pass filter, who of userIds is away and what the band has booked. */
export function listDayAvailability(query: {
  dates: DateRange;
  filter: DayFilter;
  userIds: string[];
  unavailabilities: Unavailability[];
  events: Event[];
}): DayAvailability[] {
  const unavailabilities = query.unavailabilities.filter(item =>
    doRangesOverlap(item, query.dates),
  );
  const bookings = query.events
    .filter(event => event.status !== 'cancelled')
    .map(event => ({event, ...getBookedDates(event)}))
    .filter(booking => doRangesOverlap(booking, query.dates));

  return listDates(query.dates)
    .filter(date => weekdaysByFilter[query.filter].includes(getWeekday(date)))
    .map(date => {
      const includesDate = ({from, to}: DateRange) => from <= date && date <= to;
      const awayUserIds = unavailabilities.filter(includesDate).map(item => item.userId);
      const blockedUserIds = query.userIds.filter(userId => awayUserIds.includes(userId));
      const events = bookings.filter(includesDate).map(booking => booking.event);
      return {date, blockedUserIds, events, isFree: blockedUserIds.length + events.length === 0};
    });
}
