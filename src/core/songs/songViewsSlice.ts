import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {SongSortOrder} from '../../domain/songSearch';
import {selectActiveBandId} from '../resources/resourceSelectors';
import {bandDropped} from '../resources/resourcesSlice';
import type {RootState} from '../types';

/** How the user reads one song. It stays on the device and never changes the stored song. */
export interface SongView {
  /** The distance from the band's key, from -11 to 11. */
  semitoneCount: number;
  capoFret: number;
}

interface SongViewOptions {
  areChordsHidden: boolean;
  fontSize: number;
  sortOrder: SongSortOrder;
}

export const DEFAULT_SONG_VIEW: SongView = {semitoneCount: 0, capoFret: 0};

interface SongViewsState extends SongViewOptions {
  /** By band ID and then by song ID. */
  views: Record<string, Record<string, SongView | undefined> | undefined>;
}

const initialState: SongViewsState = {
  areChordsHidden: false,
  fontSize: 16,
  sortOrder: 'title',
  views: {},
};

export const songViewsSlice = createSlice({
  name: 'songViews',
  initialState,
  reducers: {
    songViewChanged(
      state,
      {payload}: PayloadAction<{bandId: string; songId: string; changes: Partial<SongView>}>,
    ) {
      const views = (state.views[payload.bandId] ??= {});
      views[payload.songId] = {...DEFAULT_SONG_VIEW, ...views[payload.songId], ...payload.changes};
    },
    songViewOptionsChanged(state, {payload}: PayloadAction<Partial<SongViewOptions>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(bandDropped, (state, {payload}) => {
      delete state.views[payload.bandId];
    }),
});

export const {songViewChanged, songViewOptionsChanged} = songViewsSlice.actions;

export const selectSongView = (state: RootState, songId: string): SongView =>
  state.songViews.views[selectActiveBandId(state)]?.[songId] ?? DEFAULT_SONG_VIEW;
