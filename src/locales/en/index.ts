import account from './account.json';
import band from './band.json';
import calendar from './calendar.json';
import chat from './chat.json';
import common from './common.json';
import files from './files.json';
import songs from './songs.json';

/** Each file holds its feature's keys, and may add error codes to "errors". */
export const englishFiles = [account, band, calendar, chat, common, songs] as const;
export const englishFiles = [band, calendar, chat, common, files, songs] as const;
