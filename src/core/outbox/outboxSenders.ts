import {callApi} from '../callApi';
import {recordsSaved} from '../resources/resourcesSlice';
import type {AppThunk} from '../types';
import type {OutboxKind, OutboxPayloads} from './types';

/** Sends payload and stores the result in the cache, or rejects with an ApiError. It may run more than once. */
export type OutboxSender<Kind extends OutboxKind> = (
  bandId: string,
  payload: OutboxPayloads[Kind],
) => AppThunk<Promise<void>>;

export const outboxSenders: {[Kind in OutboxKind]: OutboxSender<Kind>} = {
  kittyEntry: (bandId, createKittyEntryRequest) => async dispatch => {
    const entry = await dispatch(callApi('createKittyEntry', {bandId, createKittyEntryRequest}));
    dispatch(recordsSaved({bandId, resourceType: 'kittyEntries', records: [entry]}));
  },
  practiceLog: (bandId, createPracticeLogRequest) => async dispatch => {
    const log = await dispatch(callApi('createPracticeLog', {bandId, createPracticeLogRequest}));
    dispatch(recordsSaved({bandId, resourceType: 'practiceLogs', records: [log]}));
  },
};
