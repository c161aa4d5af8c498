import {hasErrorCode} from '../../services/api';
import type {Deletion} from '../../services/api';
import {callApi} from '../callApi';
import {messageReceived} from '../chat/chatSlice';
import {recordsDeleted, recordsSaved} from '../resources/resourcesSlice';
import type {AppThunk} from '../types';
import type {OutboxKind, OutboxPayloads} from './types';

/** Sends payload and stores the result in the cache, or rejects with an ApiError. It may run more than once. */
export type OutboxSender<Kind extends OutboxKind> = (
  bandId: string,
  payload: OutboxPayloads[Kind],
) => AppThunk<Promise<void>>;

/** Succeeds also when no attempt stored the record that request deletes. */
const sendDeletion =
  (bandId: string, request: AppThunk<Promise<Deletion>>): AppThunk<Promise<void>> =>
  async dispatch => {
    try {
      dispatch(recordsDeleted({bandId, deletions: [await dispatch(request)]}));
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
    }
  };

export const outboxSenders: {[Kind in OutboxKind]: OutboxSender<Kind>} = {
  kittyEntry: (bandId, createKittyEntryRequest) => async dispatch => {
    const entry = await dispatch(callApi('createKittyEntry', {bandId, createKittyEntryRequest}));
    dispatch(recordsSaved({bandId, resourceType: 'kittyEntries', records: [entry]}));
  },
  kittyEntryDeletion: (bandId, {id: entryId}) =>
    sendDeletion(bandId, callApi('deleteKittyEntry', {bandId, entryId})),
  message:
    (bandId, payload) =>
    async (dispatch, getState, {socket}) => {
      // The socket is closed in the background.
      const message = getState().connection.isInForeground
        ? await socket.request({type: 'message.send', payload: {bandId, ...payload}})
        : await dispatch(
            callApi('sendMessage', {
              bandId,
              channelId: payload.channelId,
              sendMessageRequest: payload,
            }),
          );
      dispatch(messageReceived(message));
    },
  practiceLog:
    (bandId, {id, isEdited, ...fields}) =>
    async dispatch => {
      const created = await dispatch(
        callApi('createPracticeLog', {bandId, createPracticeLogRequest: {id, ...fields}}),
      );
      const log = isEdited
        ? await dispatch(
            callApi('updatePracticeLog', {bandId, logId: id, practiceLogFields: fields}),
          )
        : created;
      dispatch(recordsSaved({bandId, resourceType: 'practiceLogs', records: [log]}));
    },
  practiceLogDeletion: (bandId, {id: logId}) =>
    sendDeletion(bandId, callApi('deletePracticeLog', {bandId, logId})),
};
