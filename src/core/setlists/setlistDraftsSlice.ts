import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import omitBy from 'lodash/omitBy';
import {isSameContent} from '../../domain/setlists';
import type {SetlistContent} from '../../domain/setlists';
import {bandDropped} from '../resources/resourcesSlice';

/** Edits of a setlist that the server has not confirmed. */
export interface SetlistDraft {
  bandId: string;
  setlistId: string;
  content: SetlistContent;
  /** The version that content was edited from. */
  baseVersion: number;
  /** The code of the refusal that stopped saving, such as version_conflict. */
  errorCode?: string;
}

const initialState: {drafts: Record<string, SetlistDraft | undefined>} = {drafts: {}};

export const setlistDraftsSlice = createSlice({
  name: 'setlistDrafts',
  initialState,
  reducers: {
    /** Replaces the draft, and starts saving it. */
    setlistDraftChanged(state, {payload}: PayloadAction<SetlistDraft>) {
      state.drafts[payload.setlistId] = payload;
    },
    /** The server holds content as version. Edits made during the request stay, on top of that version. */
    setlistDraftStored(
      state,
      {payload}: PayloadAction<{setlistId: string; content: SetlistContent; version: number}>,
    ) {
      const draft = state.drafts[payload.setlistId];
      if (draft && !isSameContent(draft.content, payload.content)) {
        draft.baseVersion = payload.version;
      } else {
        delete state.drafts[payload.setlistId];
      }
    },
    setlistDraftRefused(state, {payload}: PayloadAction<{setlistId: string; errorCode: string}>) {
      const draft = state.drafts[payload.setlistId];
      if (draft) {
        draft.errorCode = payload.errorCode;
      }
    },
    setlistDraftDiscarded(state, {payload: setlistId}: PayloadAction<string>) {
      delete state.drafts[setlistId];
    },
  },
  extraReducers: builder =>
    builder.addCase(bandDropped, (state, {payload}) => {
      state.drafts = omitBy(state.drafts, draft => draft?.bandId === payload.bandId);
    }),
});

export const {setlistDraftChanged, setlistDraftStored, setlistDraftRefused, setlistDraftDiscarded} =
  setlistDraftsSlice.actions;
