import {buildPracticeWeeks, rankSongsToPractice} from '.';

describe('buildPracticeWeeks', () => {
  it('starts on a Monday and ends with the week of a Sunday', () => {
    const days = buildPracticeWeeks([], '2026-03-29', 2).flat();

    expect([days[0].date, days[13].date]).toEqual(['2026-03-16', '2026-03-29']);
  });

  it('sums the logs of one date before choosing its level', () => {
    const logs = [
      {date: '2026-03-23', minutes: 20},
      {date: '2026-03-23', minutes: 40},
    ];

    expect(buildPracticeWeeks(logs, '2026-03-23', 1)[0][0]).toMatchObject({minutes: 60, level: 3});
  });

  it('marks the days after today as future', () => {
    const [week] = buildPracticeWeeks([], '2026-03-27', 1);

    expect(week.filter(day => day.isFuture).map(day => day.date)).toEqual([
      '2026-03-28',
      '2026-03-29',
    ]);
  });
});

describe('rankSongsToPractice', () => {
  it('orders unpractised songs first, then by oldest last log', () => {
    const logs = [
      {songId: 'recent', date: '2026-03-20', minutes: 5},
      {songId: 'recent', date: '2026-01-01', minutes: 5},
      {songId: 'old', date: '2026-02-01', minutes: 5},
    ];

    expect(rankSongsToPractice(['recent', 'old', 'never'], logs)).toEqual([
      {songId: 'never'},
      {songId: 'old', lastPracticeDate: '2026-02-01'},
      {songId: 'recent', lastPracticeDate: '2026-03-20'},
    ]);
  });

  it('lists a repeated song once', () => {
    expect(rankSongsToPractice(['a', 'a'], [])).toHaveLength(1);
  });
});
