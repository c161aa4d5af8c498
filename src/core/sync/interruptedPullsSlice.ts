import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {Changes} from '../../services/api';
import {bandDropped, bandSynced} from '../resources/resourcesSlice';

interface InterruptedPull {
  bandId: string;
  /** The cursor that the pull started from. It is undefined when the pull fetches the whole band. */
  firstCursor: string | undefined;
  /** The pages that arrived before the failure, oldest first. */
  pages: Changes[];
}

/** Keyed by band ID. It is not persisted. */
const initialState: Record<string, InterruptedPull | undefined> = {};

export const interruptedPullsSlice = createSlice({
  name: 'interruptedPulls',
  initialState,
  reducers: {
    pullInterrupted(state, {payload: pull}: PayloadAction<InterruptedPull>) {
      state[pull.bandId] = pull;
    },
    pullResumed(state, {payload: bandId}: PayloadAction<string>) {
      delete state[bandId];
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(bandSynced, bandDropped), (state, {payload: {bandId}}) => {
      delete state[bandId];
    }),
});

export const {pullInterrupted, pullResumed} = interruptedPullsSlice.actions;
