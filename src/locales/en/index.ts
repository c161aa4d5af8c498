import band from './band.json';
import calendar from './calendar.json';
import common from './common.json';

/** Each file holds its feature's keys, and may add error codes to "errors". */
export const englishFiles = [band, calendar, common] as const;
