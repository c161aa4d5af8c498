import account from './account.json';
import announcements from './announcements.json';
import band from './band.json';
import calendar from './calendar.json';
import chat from './chat.json';
import common from './common.json';
import currencies from './currencies.json';
import files from './files.json';
import kitty from './kitty.json';
import notifications from './notifications.json';
import overview from './overview.json';
import polls from './polls.json';
import practice from './practice.json';
import profile from './profile.json';
import setlists from './setlists.json';
import songs from './songs.json';

/** Each file holds its feature's keys, and may add error codes to "errors". */
export const englishFiles = [
  account,
  announcements,
  band,
  calendar,
  chat,
  common,
  currencies,
  files,
  kitty,
  notifications,
  overview,
  polls,
  practice,
  profile,
  setlists,
  songs,
] as const;
