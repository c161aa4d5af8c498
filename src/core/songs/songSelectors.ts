import {createSelector} from '@reduxjs/toolkit';
import {listSongKeys, sortSongs} from '../../domain/songSearch';
import {createRecordListSelector, selectTable} from '../resources/resourceSelectors';
import type {RootState} from '../types';

const selectUnorderedSongs = createRecordListSelector('songs');

/** The active band's songs by title. */
export const selectSongs = createSelector([selectUnorderedSongs], songs =>
  sortSongs(songs, 'title'),
);

/** The active band's songs in the order that the user chose for the list. */
export const selectSortedSongs = createSelector(
  [selectUnorderedSongs, (state: RootState) => state.songViews.sortOrder],
  sortSongs,
);

export const selectSongKeys = createSelector([selectUnorderedSongs], listSongKeys);

/** Returns the names of the setlists that hold songId, in alphabetical order. */
export const selectSetlistNamesOfSong = (state: RootState, songId: string): string[] =>
  Object.values(selectTable(state, 'setlists'))
    .filter(setlist => setlist.items.some(item => item.songId === songId))
    .map(setlist => setlist.name)
    .sort((left, right) => left.localeCompare(right));
