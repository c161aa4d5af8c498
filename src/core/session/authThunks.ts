import {parseServerUrl} from '../../domain/account/serverUrl';
import type {ServerUrlResult} from '../../domain/account/serverUrl';
import {hasErrorCode} from '../../services/api';
import type {LogInRequest, SignUpRequest} from '../../services/api';
import {callApi} from '../callApi';
import type {AppThunk} from '../types';
import {queueRevocation} from './revocationThunks';
import {clearSession, startSession} from './sessionThunks';

export const signUp =
  (signUpRequest: SignUpRequest): AppThunk<Promise<void>> =>
  async dispatch =>
    dispatch(startSession(await dispatch(callApi('signUp', {signUpRequest}))));

export const logIn =
  (logInRequest: LogInRequest): AppThunk<Promise<void>> =>
  async dispatch =>
    dispatch(startSession(await dispatch(callApi('logIn', {logInRequest}))));

/** Works offline: the session is revoked at the next contact with its server. */
export const signOut = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const {token} = getState().session;
  if (token) {
    await dispatch(queueRevocation(token));
  }
  await dispatch(clearSession());
};

export const signOutEverywhere = (): AppThunk<Promise<void>> => async dispatch => {
  await dispatch(callApi('logOutEverywhere', undefined)).catch(error => {
    // Another request can get the resulting 401, and end the session, before the response arrives.
    if (!hasErrorCode(error, 'session_changed')) {
      throw error;
    }
  });
  await dispatch(clearSession());
};

/** Returns the canonical form of a typed address. Blank text means the build's default server. */
export const parseTypedServer =
  (text: string): AppThunk<ServerUrlResult> =>
  (_dispatch, _getState, {defaultServerUrl, allowsInsecureHttp}) =>
    parseServerUrl(text.trim() || defaultServerUrl, allowsInsecureHttp);
