import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';

export type Download =
  | {status: 'downloading'; progress: number}
  | {status: 'stored'; uri: string}
  | {status: 'failed'; errorCode: string};

/** Keyed by file or photo ID. It is not persisted: the device's download directory is the record. */
export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState: {} as Record<string, Download | undefined>,
  reducers: {
    downloadUpdated(state, {payload}: PayloadAction<{id: string; download: Download}>) {
      state[payload.id] = payload.download;
    },
    downloadsRemoved(state, {payload: ids}: PayloadAction<string[]>) {
      ids.forEach(id => delete state[id]);
    },
  },
});

export const {downloadUpdated, downloadsRemoved} = downloadsSlice.actions;
