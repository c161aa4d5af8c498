import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {RootState} from '../types';
import {messageReceived} from './chatSlice';

/** A client repeats its typing frame at this interval, well within TYPING_TIMEOUT_MS. */
export const TYPING_INTERVAL_MS = 3000;
export const TYPING_TIMEOUT_MS = 5000;

interface Typist {
  /** A parent message ID or a channel ID. */
  scopeId: string;
  userId: string;
  /** Identifies the frame, so that only the timeout of the latest one ends the typing. */
  frameId: string;
}

const initialState: Typist[] = [];

export const typingSlice = createSlice({
  name: 'typing',
  initialState,
  reducers: {
    typingStarted(state, {payload}: PayloadAction<Typist>) {
      const index = state.findIndex(
        ({scopeId, userId}) => scopeId === payload.scopeId && userId === payload.userId,
      );
      state[index < 0 ? state.length : index] = payload;
    },
    typingTimedOut: (state, {payload: frameId}: PayloadAction<string>) =>
      state.filter(typist => typist.frameId !== frameId),
  },
  extraReducers: builder =>
    builder.addCase(messageReceived, (state, {payload: message}) => {
      const isNew = message.version === message.sequence;
      const messageScopeId = message.parentId ?? message.channelId;
      return state.filter(
        ({scopeId, userId}) =>
          !(isNew && scopeId === messageScopeId && userId === message.authorId),
      );
    }),
});

export const {typingStarted, typingTimedOut} = typingSlice.actions;

/** Returns a new array on each call, so compare its results with shallowEqual. */
export const selectTypingUserIds = (state: RootState, scopeId: string) =>
  state.typing.filter(typist => typist.scopeId === scopeId).map(typist => typist.userId);
