import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {AuthResult, User} from '../../services/api';
import type {RootState} from '../types';

interface SessionState {
  serverUrl: string;
  /** The owner of the cache and the outbox. It stays after a 401, so that the same user resumes. */
  user: User | null;
  /** Stored in the keychain only. */
  token: string | null;
}

const initialState: SessionState = {serverUrl: '', user: null, token: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    serverUrlChanged(state, {payload}: PayloadAction<string>) {
      state.serverUrl = payload;
    },
    signedIn(state, {payload}: PayloadAction<AuthResult>) {
      state.user = payload.user;
      state.token = payload.token;
    },
    tokenRestored(state, {payload}: PayloadAction<string>) {
      state.token = payload;
    },
    userUpdated(state, {payload}: PayloadAction<User>) {
      state.user = payload;
    },
    sessionExpired(state) {
      state.token = null;
    },
    signedOut: state => ({...initialState, serverUrl: state.serverUrl}),
  },
});

export const {serverUrlChanged, signedIn, tokenRestored, userUpdated, sessionExpired, signedOut} =
  sessionSlice.actions;

export const selectUser = (state: RootState) => state.session.user;
/** Empty when nobody is signed in. */
export const selectUserId = (state: RootState) => state.session.user?.id ?? '';
export const selectIsSignedIn = (state: RootState) => state.session.token !== null;
