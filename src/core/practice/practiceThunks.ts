import type {CreatePracticeLogRequest, PracticeLog, PracticeLogFields} from '../../services/api';
import {callApi} from '../callApi';
import {enqueueItem} from '../outbox/outboxThunks';
import {selectActiveBandId} from '../resources/resourceSelectors';
import {recordsDeleted, recordsSaved} from '../resources/resourcesSlice';
import type {AppThunk} from '../types';

type LogKey = Pick<PracticeLog, 'bandId' | 'id'>;

export const addPracticeLog =
  (payload: CreatePracticeLogRequest): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(enqueueItem({kind: 'practiceLog', bandId: selectActiveBandId(getState()), payload}));

/** A queued log is edited in the outbox, and so needs no connection. */
export const updatePracticeLog =
  ({bandId, id}: LogKey, fields: PracticeLogFields): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (id in getState().outbox.items) {
      await dispatch(
        enqueueItem({kind: 'practiceLog', bandId, payload: {...fields, id, isEdited: true}}),
      );
      return;
    }
    const log = await dispatch(
      callApi('updatePracticeLog', {bandId, logId: id, practiceLogFields: fields}),
    );
    dispatch(recordsSaved({bandId, resourceType: 'practiceLogs', records: [log]}));
  };

/** A queued log is deleted in the outbox, and so needs no connection. */
export const deletePracticeLog =
  ({bandId, id}: LogKey): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (id in getState().outbox.items) {
      await dispatch(enqueueItem({kind: 'practiceLogDeletion', bandId, payload: {id}}));
      return;
    }
    const deletion = await dispatch(callApi('deletePracticeLog', {bandId, logId: id}));
    dispatch(recordsDeleted({bandId, deletions: [deletion]}));
  };
