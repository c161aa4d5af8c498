import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {isEqual} from 'lodash';
import {
  formatChordProFiles,
  readSongFile,
  rejectFile,
  splitIntoBatches,
} from '../../domain/songImport';
import type {SongFile} from '../../domain/songImport';
import {MAX_SONG_FILE_BYTES} from '../../domain/songLimits';
import {fieldLimits} from '../../services/api';
import type {CreateSongRequest, Song, SongFields} from '../../services/api';
import type {PickedFile} from '../../services/device/types';
import {callApi} from '../callApi';
import {selectActiveBandId} from '../resources/resourceSelectors';
import {recordsDeleted, recordsSaved} from '../resources/resourcesSlice';
import type {AppThunk} from '../types';

/** Far below the server's 4 MB, so that a batch uploads within the request timeout on a weak signal. */
const MAX_BATCH_BYTES = 256 * 1024;

const storeSongs = (bandId: string, records: Song[]) =>
  recordsSaved({bandId, resourceType: 'songs', records});

/** Rejects with version_conflict when the stored song is no longer at baseVersion. */
export const updateSong =
  (songId: string, baseVersion: number, fields: SongFields): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const bandId = selectActiveBandId(getState());
    const updateSongRequest = {...fields, version: baseVersion};
    const song = await dispatch(callApi('updateSong', {bandId, songId, updateSongRequest}));
    dispatch(storeSongs(bandId, [song]));
  };

export const createSong =
  (songId: string, fields: SongFields): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const bandId = selectActiveBandId(getState());
    const song = await dispatch(
      callApi('createSong', {bandId, createSongRequest: {...fields, id: songId}}),
    );
    dispatch(storeSongs(bandId, [song]));
    // After a lost response the server returns the first attempt, which lacks what was typed since.
    const isStale = Object.entries(fields).some(
      ([name, value]) => !isEqual(song[name as keyof Song], value),
    );
    if (isStale) {
      // Version 0 is never stored, so another member's edit in between becomes a conflict.
      await dispatch(
        updateSong(songId, song.updatedBy === song.createdBy ? song.version : 0, fields),
      );
    }
  };

export const fetchSong =
  (songId: string): AppThunk<Promise<Song>> =>
  async (dispatch, getState) => {
    const bandId = selectActiveBandId(getState());
    const song = await dispatch(callApi('getSong', {bandId, songId}));
    dispatch(storeSongs(bandId, [song]));
    return song;
  };

export const deleteSong =
  (songId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const bandId = selectActiveBandId(getState());
    const deletion = await dispatch(callApi('deleteSong', {bandId, songId}));
    dispatch(recordsDeleted({bandId, deletions: [deletion]}));
  };

/** Never rejects: a file that cannot be read becomes a problem of that file. */
export const loadSongFile =
  (file: PickedFile): AppThunk<Promise<SongFile>> =>
  async (_dispatch, _getState, {device}) => {
    const fileName = file.name;
    if ((file.sizeBytes ?? 0) > MAX_SONG_FILE_BYTES) {
      return {fileName, ...rejectFile('file_too_large')};
    }
    try {
      return {fileName, ...readSongFile(fileName, await device.filePicker.readBytes(file))};
    } catch {
      return {fileName, ...rejectFile('file_unreadable')};
    }
  };

export interface SongImport {
  importId: string;
  songs: CreateSongRequest[];
}

/**
 * Uploads songImport in batches, and resolves with the number of its songs that are stored.
 * After a rejection, the same songImport can be sent again.
 */
export const importSongs =
  (
    {importId, songs}: SongImport,
    onProgress: (sentCount: number) => void,
  ): AppThunk<Promise<number>> =>
  async (dispatch, getState) => {
    const bandId = selectActiveBandId(getState());
    const batches = splitIntoBatches(songs, {
      maxItemCount: fieldLimits.ImportSongsRequest.songs.maxItems,
      maxByteCount: MAX_BATCH_BYTES,
      serializeItem: song => JSON.stringify(song),
    });
    let sentCount = 0;
    let storedCount = 0;
    for (const batch of batches) {
      const {items} = await dispatch(
        callApi('importSongs', {bandId, importSongsRequest: {importId, songs: batch}}),
      );
      dispatch(storeSongs(bandId, items));
      sentCount += batch.length;
      storedCount += items.length;
      onProgress(sentCount);
    }
    return storedCount;
  };

/** Opens the share sheet with songs as ChordPro, once for each file that they need. */
export const exportSongs =
  (songs: Song[], baseName: string): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, {device}) => {
    const texts = formatChordProFiles(songs);
    for (const [index, text] of texts.entries()) {
      const name = texts.length > 1 ? `${baseName} ${index + 1}.cho` : `${baseName}.cho`;
      await device.sharing.shareBytes({name, mime: 'text/plain', bytes: utf8fromStringLoose(text)});
    }
  };
