import {isEqual} from 'lodash';
import type {Song, SongFields} from '../../services/api';
import {callApi} from '../callApi';
import {selectActiveBandId} from '../resources/resourceSelectors';
import {recordsDeleted, recordsSaved} from '../resources/resourcesSlice';
import type {AppThunk} from '../types';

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
