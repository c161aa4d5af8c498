import band from './band.json';
import common from './common.json';

/** Each file holds its feature's keys, and may add error codes to "errors". */
export const englishFiles = [band, common] as const;
