import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {PickedFile} from '../../services/device/types';
import {bandDropped} from '../resources/resourcesSlice';

/** Where an upload belongs. Without any field, it is a plain band file. */
export interface UploadTarget {
  channelId?: string;
  /** The thread whose composer attaches the file. */
  parentId?: string;
  songId?: string;
}

export interface Upload {
  /** Also the ID of the stored file, so a retry stores it once. */
  id: string;
  bandId: string;
  target: UploadTarget;
  file: PickedFile;
  status: 'waiting' | 'uploading' | 'failed';
  /** From 0 to 1. */
  progress: number;
  errorCode?: string;
}

/** A finished upload to a channel, which no message refers to yet. */
type DraftAttachment = Pick<Upload, 'id' | 'bandId' | 'target'>;

const initialState = {items: [] as Upload[], draftAttachments: [] as DraftAttachment[]};

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadsAdded(state, {payload}: PayloadAction<Upload[]>) {
      state.items.push(...payload);
    },
    uploadUpdated(state, {payload}: PayloadAction<Pick<Upload, 'id'> & Partial<Upload>>) {
      const upload = state.items.find(item => item.id === payload.id);
      if (upload) {
        Object.assign(upload, payload);
      }
    },
    uploadFinished(state, {payload: {id, bandId, target}}: PayloadAction<Upload>) {
      state.items = state.items.filter(item => item.id !== id);
      if (target.channelId) {
        state.draftAttachments.push({id, bandId, target});
      }
    },
    /** Removing an upload that is under way cancels it. */
    uploadsRemoved(state, {payload: ids}: PayloadAction<string[]>) {
      state.items = state.items.filter(item => !ids.includes(item.id));
      state.draftAttachments = state.draftAttachments.filter(item => !ids.includes(item.id));
    },
  },
  extraReducers: builder =>
    builder.addCase(bandDropped, (state, {payload: {bandId}}) => {
      state.items = state.items.filter(item => item.bandId !== bandId);
      state.draftAttachments = state.draftAttachments.filter(item => item.bandId !== bandId);
    }),
});

export const {uploadsAdded, uploadUpdated, uploadFinished, uploadsRemoved} = uploadsSlice.actions;
