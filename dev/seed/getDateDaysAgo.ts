import moment from 'moment';

/** Returns the local date dayCount days before today, as YYYY-MM-DD. */
export function getDateDaysAgo(dayCount: number): string {
  return moment().subtract(dayCount, 'days').format('YYYY-MM-DD');
}
