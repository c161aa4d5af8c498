import {execFileSync} from 'child_process';
import streakCases from '../../../fixtures/streaks.json';
import {calculateStreaks} from '.';

/** Runs calculateStreaks in a child process, because a Jest worker cannot change its time zone. */
function calculateStreaksInZone(timeZone: string, practiceDates: string[], today: string): unknown {
  const script = `const {calculateStreaks} = require(process.argv[1]);
    console.log(JSON.stringify(calculateStreaks(...JSON.parse(process.argv[2]))));`;
  const args = [
    '--require',
    'tsx/cjs',
    '--eval',
    script,
    __dirname,
    JSON.stringify([practiceDates, today]),
  ];
  const env = {...process.env, TZ: timeZone};
  return JSON.parse(execFileSync(process.execPath, args, {env, encoding: 'utf8'}));
}

describe('calculateStreaks', () => {
  it.each(streakCases)('handles the fixture in $timeZone: $note', fixture => {
    expect(calculateStreaksInZone(fixture.timeZone, fixture.practiceDates, fixture.today)).toEqual({
      currentStreakDays: fixture.expectedCurrentStreakDays,
      bestStreakDays: fixture.expectedBestStreakDays,
    });
  });

  it('excludes a date after today from currentStreakDays', () => {
    const practiceDates = ['2026-05-13', '2026-05-14', '2026-05-15'];

    expect(calculateStreaks(practiceDates, '2026-05-14').currentStreakDays).toBe(2);
  });
});
