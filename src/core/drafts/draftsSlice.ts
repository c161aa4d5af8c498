import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {bandDropped} from '../resources/resourcesSlice';

/** Unsaved input, by band ID and then by a key that its editor chooses. */
const initialState: {values: Record<string, Record<string, unknown> | undefined>} = {values: {}};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved(state, {payload}: PayloadAction<{bandId: string; key: string; value: unknown}>) {
      (state.values[payload.bandId] ??= {})[payload.key] = payload.value;
    },
    draftCleared(state, {payload}: PayloadAction<{bandId: string; key: string}>) {
      delete state.values[payload.bandId]?.[payload.key];
    },
  },
  extraReducers: builder =>
    builder.addCase(bandDropped, (state, {payload}) => {
      delete state.values[payload.bandId];
    }),
});

export const {draftSaved, draftCleared} = draftsSlice.actions;
