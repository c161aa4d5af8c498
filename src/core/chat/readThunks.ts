import {countUnread, getReadSequence} from '../../domain/chat/channelSummary';
import {ApiError} from '../../services/api';
import type {Message} from '../../services/api';
import {callApi} from '../callApi';
import {selectUserId} from '../session/sessionSlice';
import {runPull, syncBand} from '../sync/syncThunks';
import type {AppThunk} from '../types';
import {selectChannel, selectReadMarks} from './chatSelectors';
import {messageRead, readSent} from './chatSlice';

/** Sends the marks set on this device, also those set while offline. It never rejects. */
export const sendReadMarks = () =>
  runPull('readMarks', async (dispatch, getState) => {
    if (!getState().connection.hasNetwork) {
      return;
    }
    for (const [scopeId, {bandId, channelId, messageId}] of Object.entries(
      getState().chat.unsentReads,
    )) {
      await dispatch(
        callApi('advanceReadMark', {bandId, channelId, advanceReadMarkRequest: {messageId}}),
      ).catch(error => {
        // A refused mark, such as one in a deleted channel, is dropped so that it holds up no other.
        if (!(error instanceof ApiError) || error.isRetryable) {
          throw error;
        }
      });
      dispatch(readSent({scopeId, messageId}));
      const channel = selectChannel(getState(), scopeId);
      // A count that was taken before the mark arrived includes messages that are now read.
      if (channel && countUnread(channel, selectUserId(getState())) > 0) {
        dispatch(syncBand(bandId));
      }
    }
  });

/** Advances the user's mark in the channel, or in the thread when message is a reply. */
export const markRead =
  (message: Message): AppThunk =>
  (dispatch, getState) => {
    const {id: messageId, bandId, channelId, parentId, sequence} = message;
    const userId = selectUserId(getState());
    if (sequence > getReadSequence(selectReadMarks(getState(), message), userId)) {
      const mark = {channelId, parentId, userId, sequence, lastReadAt: new Date().toISOString()};
      dispatch(messageRead({mark, read: {bandId, channelId, messageId}}));
      dispatch(sendReadMarks());
    }
  };
