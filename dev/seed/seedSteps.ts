import {seedAnnouncements} from './seedAnnouncements';
import {seedCalendar} from './seedCalendar';
import {seedChat} from './seedChat';
import {seedFiles} from './seedFiles';
import {seedKitty} from './seedKitty';
import {seedOtherBands} from './seedOtherBands';
import {seedPolls} from './seedPolls';
import {seedPractice} from './seedPractice';
import {seedSetlists} from './seedSetlists';
import {seedSongs} from './seedSongs';
import type {SeedStep} from './types';

/** In dependency order: songs, setlists, events, then what refers to them. */
export const seedSteps: SeedStep[] = [
  seedSongs,
  seedFiles,
  seedSetlists,
  seedCalendar,
  seedKitty,
  seedPractice,
  seedPolls,
  seedAnnouncements,
  seedOtherBands,
  seedChat,
];
