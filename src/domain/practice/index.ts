import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import uniq from 'lodash/uniq';
import moment from 'moment';
import type {PracticeLogFields} from '../../services/api/api.generated';

const DAYS_PER_WEEK = 7;
/** The minutes in a day from which heat map levels 1, 2 and 3 start. */
const LEVEL_START_MINUTES = [1, 30, 60];

export interface PracticeDay {
  date: string;
  minutes: number;
  /** 0 without practice, up to 3. */
  level: number;
  isFuture: boolean;
}

export interface SongSuggestion {
  songId: string;
  lastPracticeDate?: string;
}

/** Returns weekCount weeks, Monday to Sunday, of which the last contains today. */
export function buildPracticeWeeks(
  logs: PracticeLogFields[],
  today: string,
  weekCount: number,
): PracticeDay[][] {
  const minutesByDate = new Map<string, number>();
  for (const {date, minutes} of logs) {
    minutesByDate.set(date, (minutesByDate.get(date) ?? 0) + minutes);
  }
  // Parsing and formatting both in UTC is calendar arithmetic that no clock change can shift.
  const firstDay = moment
    .utc(today)
    .startOf('isoWeek')
    .subtract(weekCount - 1, 'weeks');
  return times(weekCount, weekIndex =>
    times(DAYS_PER_WEEK, dayIndex => {
      const date = firstDay
        .clone()
        .add(weekIndex * DAYS_PER_WEEK + dayIndex, 'days')
        .format('YYYY-MM-DD');
      const minutes = minutesByDate.get(date) ?? 0;
      const level = LEVEL_START_MINUTES.filter(startMinutes => minutes >= startMinutes).length;
      return {date, minutes, level, isFuture: date > today};
    }),
  );
}

/** Orders songIds by their last log, never practised first. Ties keep the order of songIds. */
export function rankSongsToPractice(
  songIds: string[],
  logs: PracticeLogFields[],
): SongSuggestion[] {
  const lastDateBySongId = new Map<string | undefined, string>();
  for (const {songId, date} of logs) {
    if (date > (lastDateBySongId.get(songId) ?? '')) {
      lastDateBySongId.set(songId, date);
    }
  }
  const suggestions = uniq(songIds).map(songId => ({
    songId,
    lastPracticeDate: lastDateBySongId.get(songId),
  }));
  return sortBy(suggestions, suggestion => suggestion.lastPracticeDate ?? '');
}
