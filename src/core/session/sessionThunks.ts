import type {AuthResult} from '../../services/api';
import type {AppThunk} from '../types';
import {selectUser, signedIn, signedOut, tokenRestored} from './sessionSlice';

const TOKEN_KEY = 'gigbag.session';

/** Stores the session. The data of any other user is cleared first. */
export const startSession =
  (result: AuthResult): AppThunk<Promise<void>> =>
  async (dispatch, getState, {device, flushStorage}) => {
    const previousUser = selectUser(getState());
    if (previousUser && previousUser.id !== result.user.id) {
      await dispatch(clearSession());
    }
    await device.secureStorage.setSecret(TOKEN_KEY, result.token);
    dispatch(signedIn(result));
    await flushStorage();
  };

/** Loads the token. A token without a stored user is left over from an earlier install, and is ignored. */
export const restoreSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {device}) => {
    // An unreadable keychain leads to the sign-in screen, which keeps the cache and the outbox.
    const token = await device.secureStorage.getSecret(TOKEN_KEY).catch(() => null);
    if (token && selectUser(getState())) {
      dispatch(tokenRestored(token));
    }
  };

/** Removes the token and all of the user's data from the device. */
export const clearSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {device, flushStorage}) => {
    dispatch(signedOut());
    await Promise.all([device.secureStorage.removeSecret(TOKEN_KEY), flushStorage()]);
  };
