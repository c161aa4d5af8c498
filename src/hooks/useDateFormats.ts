import moment from 'moment';
import type {MomentInput} from 'moment';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {countDaysBetween} from '../domain/calendar/plainDate';
import {useDevice} from './useDevice';

/** Each function takes an instant, a moment in any zone, or a YYYY-MM-DD date. */
export interface DateFormats {
  /** The moment pattern of a time in the device's 12 or 24 hour style. */
  timePattern: string;
  /** "18:00" */
  formatTime(value: MomentInput): string;
  /** "6 Mar", with the year unless it is the current one. */
  formatDate(value: MomentInput): string;
  /** "Sat 6 Mar", with the year unless it is the current one. */
  formatDateWithWeekday(value: MomentInput): string;
  /** "Today", "Yesterday", "Tomorrow" or formatDate. */
  formatDay(value: MomentInput): string;
  /** "Just now", "5 min ago", "2 h ago" or formatDay. */
  formatAge(value: MomentInput): string;
}

/** Returns the calendar days from the device's date to the date of value: -1 for yesterday. */
export function countDaysFromToday(value: MomentInput): number {
  return countDaysBetween(moment().format('YYYY-MM-DD'), moment(value).format('YYYY-MM-DD'));
}

export function useDateFormats(): DateFormats {
  const {t} = useTranslation();
  const {locale} = useDevice();

  return useMemo(() => {
    const timePattern = locale.uses24HourClock() ? 'H:mm' : 'h:mm a';
    const formatDate = (value: MomentInput) =>
      moment(value).format(moment(value).year() === moment().year() ? 'D MMM' : 'D MMM YYYY');
    const formatDay = (value: MomentInput) => {
      const dayOffset = countDaysFromToday(value);
      return (
        [t('common.yesterday'), t('common.today'), t('common.tomorrow')][dayOffset + 1] ??
        formatDate(value)
      );
    };
    return {
      timePattern,
      formatTime: value => moment(value).format(timePattern),
      formatDate,
      formatDateWithWeekday: value => `${moment(value).format('ddd')} ${formatDate(value)}`,
      formatDay,
      formatAge(value) {
        const minuteCount = moment().diff(value, 'minutes');
        if (minuteCount < 1) {
          return t('common.justNow');
        }
        if (minuteCount < 60) {
          return t('common.minutesAgo', {count: minuteCount});
        }
        return minuteCount < 24 * 60
          ? t('common.hoursAgo', {count: Math.floor(minuteCount / 60)})
          : formatDay(value);
      },
    };
  }, [locale, t]);
}
