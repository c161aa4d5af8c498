import {createAction, createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {ServerFrame} from '../../services/socket/SocketClient';
import type {RootState} from '../types';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    hasNetwork: true,
    isInForeground: true,
    isSocketOpen: false,
    isServerReachable: true,
    hasStorageError: false,
  },
  reducers: {
    networkChanged(state, {payload}: PayloadAction<boolean>) {
      state.hasNetwork = payload;
    },
    foregroundChanged(state, {payload}: PayloadAction<boolean>) {
      state.isInForeground = payload;
    },
    socketOpened(state) {
      state.isSocketOpen = true;
      state.isServerReachable = true;
    },
    socketClosed(state, _action: PayloadAction<{wasOpen: boolean}>) {
      state.isSocketOpen = false;
    },
    reachabilityChanged(state, {payload}: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
    storageErrorChanged(state, {payload}: PayloadAction<boolean>) {
      state.hasStorageError = payload;
    },
  },
});

export const {
  networkChanged,
  foregroundChanged,
  socketOpened,
  socketClosed,
  reachabilityChanged,
  storageErrorChanged,
} = connectionSlice.actions;

/** Every server frame except ack and error. */
export const frameReceived = createAction<ServerFrame>('connection/frameReceived');

export const selectIsOffline = ({connection}: RootState) =>
  !connection.hasNetwork || !(connection.isSocketOpen || connection.isServerReachable);
