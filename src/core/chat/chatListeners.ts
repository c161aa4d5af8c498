import {nanoid} from '@reduxjs/toolkit';
import {frameReceived} from '../connection/connectionSlice';
import {bandSynced} from '../resources/resourcesSlice';
import type {StartListening} from '../types';
import {storeChannel} from './channelThunks';
import {channelSaved, messageReceived, readMarksReceived} from './chatSlice';
import {syncChannel} from './historyThunks';
import {sendReadMarks} from './readThunks';
import {TYPING_TIMEOUT_MS, typingStarted, typingTimedOut} from './typingSlice';

export function addChatListeners(startListening: StartListening): void {
  startListening({
    actionCreator: bandSynced,
    effect: ({payload: {pages}}, {dispatch}) => {
      pages[pages.length - 1].channels.forEach(channel => dispatch(syncChannel(channel.id)));
      dispatch(sendReadMarks());
    },
  });
  startListening({
    actionCreator: channelSaved,
    effect: ({payload: channel}, {dispatch}) => dispatch(syncChannel(channel.id)),
  });
  startListening({
    actionCreator: frameReceived,
    effect: async ({payload: frame}, {dispatch, delay}) => {
      switch (frame.type) {
        case 'message.new':
        case 'message.updated':
          dispatch(messageReceived(frame.payload));
          break;
        case 'message.read':
          dispatch(readMarksReceived([frame.payload]));
          break;
        case 'channel.created':
          dispatch(storeChannel(frame.payload));
          break;
        case 'typing': {
          const {channelId, parentId, userId} = frame.payload;
          const frameId = nanoid();
          dispatch(typingStarted({scopeId: parentId ?? channelId, userId, frameId}));
          await delay(TYPING_TIMEOUT_MS);
          dispatch(typingTimedOut(frameId));
        }
      }
    },
  });
}
