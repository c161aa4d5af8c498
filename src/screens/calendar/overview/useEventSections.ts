import moment from 'moment';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {ListSection} from '../../../components';
import {selectEvents} from '../../../core/calendar/calendarSelectors';
import {getBookedDates, hasEnded} from '../../../domain/calendar/eventTime';
import {useAppSelector} from '../../../hooks';
import type {Event} from '../../../services/api';
import {groupByMonth} from '../groupByMonth';

/** Below the month come all events of the selected date, and later ones up to this count. */
const MONTH_ROW_COUNT = 5;

export type CalendarView = 'month' | 'upcoming' | 'past';

export function useEventSections(
  view: CalendarView,
  selectedDate: string,
  nowMs: number,
): ListSection<Event>[] {
  const {t} = useTranslation();
  const events = useAppSelector(selectEvents);
  const bookings = useMemo(
    () => events.map(event => ({event, ...getBookedDates(event)})),
    [events],
  );

  return useMemo(() => {
    const groupBookings = (items: typeof bookings) =>
      groupByMonth(items, booking => booking.from).map(section => ({
        ...section,
        items: section.items.map(booking => booking.event),
      }));
    if (view === 'upcoming') {
      return groupBookings(bookings.filter(({event}) => !hasEnded(event, nowMs)));
    }
    if (view === 'past') {
      return groupBookings(bookings.filter(({event}) => hasEnded(event, nowMs)).reverse());
    }
    const listed = bookings
      .filter(({to}) => to >= selectedDate)
      .filter(({from}, index) => index < MONTH_ROW_COUNT || from <= selectedDate);
    return groupBookings(listed).map((section, index) =>
      index === 0 && listed[0].from.slice(0, 7) <= selectedDate.slice(0, 7)
        ? {
            ...section,
            title: t('calendar.overview.from', {date: moment(selectedDate).format('dddd D MMMM')}),
          }
        : section,
    );
  }, [bookings, nowMs, selectedDate, t, view]);
}
