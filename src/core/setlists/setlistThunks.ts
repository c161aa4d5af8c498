import {getSetlistContent, isSameContent} from '../../domain/setlists';
import type {SetlistContent} from '../../domain/setlists';
import {ApiError} from '../../services/api';
import {callApi} from '../callApi';
import {selectActiveBandId, selectRecord, selectTable} from '../resources/resourceSelectors';
import {recordsDeleted, recordsSaved} from '../resources/resourcesSlice';
import {syncBand} from '../sync/syncThunks';
import type {AppThunk} from '../types';
import {
  setlistDraftChanged,
  setlistDraftDiscarded,
  setlistDraftRefused,
  setlistDraftStored,
} from './setlistDraftsSlice';
import type {SetlistDraft} from './setlistDraftsSlice';
import {selectSetlistContent, selectSetlistDraft} from './setlistSelectors';

export const createSetlist =
  (id: string, content: SetlistContent): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const bandId = selectActiveBandId(getState());
    const createSetlistRequest = {id, ...getSetlistContent(content)};
    const setlist = await dispatch(callApi('createSetlist', {bandId, createSetlistRequest}));
    dispatch(recordsSaved({bandId, resourceType: 'setlists', records: [setlist]}));
    // After a lost response the server returns the first attempt, without the name that was typed since.
    const name = content.name.trim();
    if (setlist.name !== name) {
      dispatch(
        setlistDraftChanged({
          bandId,
          setlistId: id,
          content: getSetlistContent({...setlist, name}),
          baseVersion: setlist.version,
        }),
      );
    }
  };

export const deleteSetlist =
  (setlistId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const bandId = selectActiveBandId(getState());
    const deletion = await dispatch(callApi('deleteSetlist', {bandId, setlistId}));
    dispatch(setlistDraftDiscarded(setlistId));
    dispatch(recordsDeleted({bandId, deletions: [deletion]}));
  };

/** Applies an edit at once. It is kept as a draft until the server confirms it. */
export const editSetlist =
  (setlistId: string, getChanges: (content: SetlistContent) => Partial<SetlistContent>): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const draft = selectSetlistDraft(state, setlistId);
    const shownContent = selectSetlistContent(state, setlistId);
    const baseVersion = draft?.baseVersion ?? selectRecord(state, 'setlists', setlistId)?.version;
    if (!shownContent || baseVersion === undefined) {
      return;
    }
    const content = getSetlistContent({...shownContent, ...getChanges(shownContent)});
    if (!isSameContent(content, shownContent)) {
      const bandId = selectActiveBandId(state);
      dispatch(setlistDraftChanged({bandId, setlistId, content, baseVersion}));
    }
  };

/** Resolves a conflict by saving the draft over storedVersion, which the user has seen. */
export const overwriteSetlist =
  (setlistId: string, storedVersion: number): AppThunk =>
  (dispatch, getState) => {
    const draft = selectSetlistDraft(getState(), setlistId);
    if (draft) {
      dispatch(setlistDraftChanged({...draft, baseVersion: storedVersion, errorCode: undefined}));
    }
  };

const handleRefusal =
  (
    {bandId, setlistId, content, baseVersion}: SetlistDraft,
    errorCode: string,
  ): AppThunk<Promise<'retry' | void>> =>
  async (dispatch, getState) => {
    await dispatch(syncBand(bandId));
    const stored = selectTable(getState(), 'setlists', bandId)[setlistId];
    if (errorCode === 'version_conflict' && stored?.version === baseVersion) {
      // The pull failed, so the other version cannot be offered yet.
      return 'retry';
    }
    if (stored && isSameContent(stored, content)) {
      // An earlier attempt was stored and its response was lost.
      dispatch(setlistDraftStored({setlistId, content, version: stored.version}));
    } else {
      dispatch(setlistDraftRefused({setlistId, errorCode}));
    }
  };

/** Sends the draft of setlistId, one request at a time, so that each carries the version of the last. */
export const saveSetlistDraft =
  (setlistId: string): AppThunk<Promise<void>> =>
  (dispatch, getState, {tasks}) =>
    tasks.run(`setlist/${setlistId}`, async () => {
      const draft = selectSetlistDraft(getState(), setlistId);
      if (!draft || !getState().connection.hasNetwork) {
        return;
      }
      const {bandId, content, baseVersion} = draft;
      try {
        const updateSetlistRequest = {...content, version: baseVersion};
        const setlist = await dispatch(
          callApi('updateSetlist', {bandId, setlistId, updateSetlistRequest}),
        );
        dispatch(recordsSaved({bandId, resourceType: 'setlists', records: [setlist]}));
        dispatch(setlistDraftStored({setlistId, content, version: setlist.version}));
      } catch (error) {
        if (!(error instanceof ApiError)) {
          throw error;
        }
        return error.isRetryable ? 'retry' : dispatch(handleRefusal(draft, error.code));
      }
    });
