import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {bandDropped, bandSynced} from '../resources/resourcesSlice';

interface BandsState {
  activeBandId: string;
  hasLoadedBandList: boolean;
  /** The band whose membership ended elsewhere, until the user dismisses the explanation. */
  lostBandName: string | null;
  /** The error code of the last failed pull, by band ID or BAND_LIST_KEY. */
  syncErrorCodes: Record<string, string>;
}

export const BAND_LIST_KEY = 'bandList';

const initialState: BandsState = {
  activeBandId: '',
  hasLoadedBandList: false,
  lostBandName: null,
  syncErrorCodes: {},
};

export const bandsSlice = createSlice({
  name: 'bands',
  initialState,
  reducers: {
    bandOpened(state, {payload: bandId}: PayloadAction<string>) {
      state.activeBandId = bandId;
      state.lostBandName = null;
    },
    bandListLoaded(state) {
      state.hasLoadedBandList = true;
      delete state.syncErrorCodes[BAND_LIST_KEY];
    },
    syncFailed(state, {payload}: PayloadAction<{key: string; errorCode: string}>) {
      state.syncErrorCodes[payload.key] = payload.errorCode;
    },
    lostBandDismissed(state) {
      state.lostBandName = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(bandSynced, (state, {payload}) => {
        delete state.syncErrorCodes[payload.bandId];
      })
      .addCase(bandDropped, (state, {payload}) => {
        if (state.activeBandId === payload.bandId) {
          state.activeBandId = '';
          state.lostBandName = payload.lostBandName ?? null;
        } else if (!payload.lostBandName) {
          // The pull that follows leaving a band can report the loss before the response to leaving arrives.
          state.lostBandName = null;
        }
      }),
});

export const {bandOpened, bandListLoaded, syncFailed, lostBandDismissed} = bandsSlice.actions;
