import {DAY_MS} from '../timeUnits';

/** Returns the days from 1970-01-01 to date (YYYY-MM-DD). No time zone affects the result. */
function convertToDayNumber(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export interface Streaks {
  currentStreakDays: number;
  bestStreakDays: number;
}

/**
 * Counts runs of consecutive dates. All dates are YYYY-MM-DD, and practiceDates may be unsorted
 * and repeat. The current run ends today or yesterday.
 */
export function calculateStreaks(practiceDates: string[], today: string): Streaks {
  const todayNumber = convertToDayNumber(today);
  const dayNumbers = [...new Set(practiceDates)].sort().map(convertToDayNumber);
  const streaks = {currentStreakDays: 0, bestStreakDays: 0};
  let runDays = 0;
  dayNumbers.forEach((dayNumber, index) => {
    runDays = dayNumbers[index - 1] === dayNumber - 1 ? runDays + 1 : 1;
    streaks.bestStreakDays = Math.max(streaks.bestStreakDays, runDays);
    if (dayNumber === todayNumber || dayNumber === todayNumber - 1) {
      streaks.currentStreakDays = runDays;
    }
  });
  return streaks;
}
