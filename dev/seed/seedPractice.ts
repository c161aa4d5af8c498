import {randomUUID} from 'node:crypto';
import {range} from 'lodash';
import {getDateDaysAgo} from './getDateDaysAgo';
import type {DemoUserName, SeedStep} from './types';

const MINUTES = [45, 25, 30, 60, 20, 40, 75, 15, 35, 90, 25];
const NOTES = [
  'High harmony in the chorus',
  'Breathing and scales',
  'Second verse from memory',
  'New bridge',
  '',
  'With the click, a little slower',
  '',
];

/** Half-open ranges [start, end) of consecutive practice days, counted in days before today. */
const dayRangesByUser: Partial<Record<DemoUserName, [number, number][]>> = {
  nia: [
    [0, 12],
    [14, 17],
    [19, 21],
    [24, 28],
    [31, 32],
    [36, 57],
    [60, 63],
    [67, 69],
    [73, 77],
    [82, 84],
    [88, 91],
    [96, 97],
    [101, 104],
    [109, 111],
  ],
  marta: [
    [1, 4],
    [8, 10],
  ],
};

export const seedPractice: SeedStep = async ({bandId, users}) => {
  const {items: songs} = await users.nia.call('listSongs', {bandId});
  for (const [name, dayRanges] of Object.entries(dayRangesByUser)) {
    for (const daysAgo of dayRanges.flatMap(([start, end]) => range(start, end))) {
      const isWarmUp = daysAgo % NOTES.length === 1;
      await users[name as DemoUserName].call('createPracticeLog', {
        bandId,
        createPracticeLogRequest: {
          id: randomUUID(),
          date: getDateDaysAgo(daysAgo),
          minutes: MINUTES[daysAgo % MINUTES.length],
          note: NOTES[daysAgo % NOTES.length],
          songId: isWarmUp ? undefined : songs[daysAgo % songs.length].id,
        },
      });
    }
  }
};
