import type {CreatePracticeLogRequest, PracticeLog, PracticeLogFields} from '../../services/api';
import {callApi} from '../callApi';
import {enqueueItem} from '../outbox/outboxThunks';
import {selectActiveBandId} from '../resources/resourceSelectors';
import {recordsDeleted, recordsSaved} from '../resources/resourcesSlice';
import type {AppThunk} from '../types';

export const addPracticeLog =
  (payload: CreatePracticeLogRequest): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(enqueueItem({kind: 'practiceLog', bandId: selectActiveBandId(getState()), payload}));

export const updatePracticeLog =
  (
    {bandId, id: logId}: PracticeLog,
    practiceLogFields: PracticeLogFields,
  ): AppThunk<Promise<void>> =>
  async dispatch => {
    const log = await dispatch(callApi('updatePracticeLog', {bandId, logId, practiceLogFields}));
    dispatch(recordsSaved({bandId, resourceType: 'practiceLogs', records: [log]}));
  };

export const deletePracticeLog =
  ({bandId, id: logId}: PracticeLog): AppThunk<Promise<void>> =>
  async dispatch => {
    const deletion = await dispatch(callApi('deletePracticeLog', {bandId, logId}));
    dispatch(recordsDeleted({bandId, deletions: [deletion]}));
  };
