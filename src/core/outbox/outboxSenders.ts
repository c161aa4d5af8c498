import {callApi} from '../callApi';
import {messageReceived} from '../chat/chatSlice';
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
  practiceLog: (bandId, createPracticeLogRequest) => async dispatch => {
    const log = await dispatch(callApi('createPracticeLog', {bandId, createPracticeLogRequest}));
    dispatch(recordsSaved({bandId, resourceType: 'practiceLogs', records: [log]}));
  },
};
