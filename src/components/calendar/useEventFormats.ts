import moment from 'moment';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {getBookedDates, isInOtherZone, toWallClock} from '../../domain/calendar/eventTime';
import type {EventPeriod} from '../../domain/calendar/eventTime';
import type {DateRange} from '../../domain/calendar/plainDate';
import {getZoneCity} from '../../domain/calendar/timeZones';
import {useDateFormats, useDevice} from '../../hooks';

/** Times are the venue's, and name its zone when its clocks differ from the device's. */
export interface EventFormats {
  /** Formats an HH:mm time in the device's 12 or 24 hour style. */
  formatClockTime(time: string): string;
  /** "Sat 13 Mar, 18:00" */
  formatStart(period: EventPeriod): string;
  /** "18:00–22:30", with the end date when the event lasts beyond the night. */
  formatTimes(period: EventPeriod): string;
  /** "Sat 13 Mar, 18:00–22:30" */
  formatPeriod(period: EventPeriod): string;
  /** "19–21 Mar" */
  formatDateRange(range: DateRange): string;
}

export function useEventFormats(): EventFormats {
  const {t} = useTranslation();
  const {formatTime, formatDate, formatDateWithWeekday} = useDateFormats();
  const {locale} = useDevice();

  return useMemo(() => {
    // A no-break space keeps "pm" on the line of its time.
    const formatClockTime = (time: string) =>
      formatTime(moment.utc(time, 'HH:mm')).replace(' ', '\u00a0');
    const appendZone = (time: string, period: EventPeriod) =>
      isInOtherZone(period, locale.getTimeZone())
        ? t('calendar.zoneTime', {time, city: getZoneCity(period.timeZone)})
        : time;
    const formatTimes = (period: EventPeriod) => {
      const {from, to} = getBookedDates(period);
      const start = toWallClock(period.start, period.timeZone);
      const end = toWallClock(period.end, period.timeZone);
      const separator = from === to ? '–' : ` – ${formatDateWithWeekday(end.date)}, `;
      return appendZone(
        formatClockTime(start.time) + separator + formatClockTime(end.time),
        period,
      );
    };
    return {
      formatClockTime,
      formatTimes,
      formatStart(period) {
        const {date, time} = toWallClock(period.start, period.timeZone);
        return appendZone(`${formatDateWithWeekday(date)}, ${formatClockTime(time)}`, period);
      },
      formatPeriod: period =>
        `${formatDateWithWeekday(getBookedDates(period).from)}, ${formatTimes(period)}`,
      formatDateRange({from, to}) {
        if (from === to) {
          return formatDateWithWeekday(from);
        }
        return moment(from).isSame(to, 'month')
          ? `${moment(from).date()}–${formatDate(to)}`
          : `${formatDate(from)} – ${formatDate(to)}`;
      },
    };
  }, [formatDate, formatDateWithWeekday, formatTime, locale, t]);
}
