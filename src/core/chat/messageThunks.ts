import type {Message, ReactionKind, TypingFrame} from '../../services/api';
import {callApi} from '../callApi';
import {selectUserId} from '../session/sessionSlice';
import type {AppThunk} from '../types';
import {messageReceived} from './chatSlice';

const getMessageArgs = ({bandId, channelId, id}: Message) => ({bandId, channelId, messageId: id});

const storeResult =
  (request: AppThunk<Promise<Message>>): AppThunk<Promise<void>> =>
  async dispatch => {
    dispatch(messageReceived(await dispatch(request)));
  };

export const editMessage = (message: Message, text: string) =>
  storeResult(callApi('editMessage', {...getMessageArgs(message), editMessageRequest: {text}}));

export const deleteMessage = (message: Message) =>
  storeResult(callApi('deleteMessage', getMessageArgs(message)));

export const toggleReaction =
  (message: Message, kind: ReactionKind): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const userIds = message.reactions.find(reaction => reaction.kind === kind)?.userIds;
    const operation = userIds?.includes(selectUserId(getState()))
      ? 'removeReaction'
      : 'addReaction';
    return dispatch(storeResult(callApi(operation, {...getMessageArgs(message), kind})));
  };

export const sendTyping =
  (payload: TypingFrame): AppThunk =>
  (_dispatch, _getState, {socket}) =>
    socket.send({type: 'typing', payload});
