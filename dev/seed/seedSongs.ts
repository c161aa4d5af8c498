import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {partition} from 'lodash';
import {parseSongFile, toSongFields} from '../../src/domain/songImport';
import type {SeedStep} from './types';

const SONG_FILE_NAME = 'demoSongs.cho';

/** Nia imports the songbook, and Theo then adds the new songs one by one. */
export const seedSongs: SeedStep = async ({bandId, users: {nia, theo}}) => {
  const songs = parseSongFile(
    SONG_FILE_NAME,
    fs.readFileSync(path.join(__dirname, SONG_FILE_NAME)),
  );
  const [newSongs, importedSongs] = partition(
    songs.map(song => ({...toSongFields(song), id: randomUUID()})),
    song => song.tags?.includes('New'),
  );
  await nia.call('importSongs', {
    bandId,
    importSongsRequest: {importId: randomUUID(), songs: importedSongs},
  });
  for (const createSongRequest of newSongs) {
    await theo.call('createSong', {bandId, createSongRequest});
  }
};
