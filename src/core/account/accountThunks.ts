import {isEqual, pick} from 'lodash';
import {ApiError, hasErrorCode} from '../../services/api';
import type {SetPasswordRequest, Successor} from '../../services/api';
import {callApi} from '../callApi';
import {appearanceChanged} from '../preferences/preferencesSlice';
import type {Appearance} from '../preferences/preferencesSlice';
import {passwordPromptClosed} from '../session/emailLinkSlice';
import {selectIsSignedIn, selectUser, userUpdated} from '../session/sessionSlice';
import {clearSession} from '../session/sessionThunks';
import type {AppThunk} from '../types';

const pickAppearance = (source: Appearance): Appearance => pick(source, ['themeId', 'darkMode']);

export const setDisplayName =
  (displayName: string): AppThunk<Promise<void>> =>
  async dispatch => {
    dispatch(userUpdated(await dispatch(callApi('updateMe', {updateMeRequest: {displayName}}))));
  };

export const setPassword =
  (setPasswordRequest: SetPasswordRequest): AppThunk<Promise<void>> =>
  async dispatch => {
    dispatch(userUpdated(await dispatch(callApi('setPassword', {setPasswordRequest}))));
  };

/** Sets a password on the authority of the email link that this session verified. */
export const resetPassword =
  (password: string): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(setPassword({password})).catch(error => {
      throw hasErrorCode(error, 'wrong_password')
        ? new ApiError(error.status, {
            code: 'link_expired',
            message: 'the link no longer authorizes a password reset',
          })
        : error;
    });
    dispatch(passwordPromptClosed());
  };

export const deleteAccount =
  (successors: Successor[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    try {
      await dispatch(
        callApi('deleteAccount', {deleteAccountRequest: {confirmation: 'DELETE', successors}}),
      );
    } catch (error) {
      // The closing socket can report account_deleted, and clear the session, before the response arrives.
      if (selectUser(getState())) {
        throw error;
      }
    }
    await dispatch(clearSession());
  };

/**
 * The stored user has the appearance that the server last reported. A device appearance that differs
 * from it is an unsent change and is saved. Otherwise the account's appearance is adopted.
 */
const exchangeAccount = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const storedUser = selectUser(getState());
  if (!storedUser || !selectIsSignedIn(getState())) {
    return;
  }
  const appearance = pickAppearance(getState().preferences);
  if (!isEqual(appearance, pickAppearance(storedUser))) {
    dispatch(userUpdated(await dispatch(callApi('updateMe', {updateMeRequest: appearance}))));
    return;
  }
  const user = await dispatch(callApi('getMe', undefined));
  const isStale =
    selectUser(getState()) !== storedUser ||
    !isEqual(pickAppearance(getState().preferences), appearance);
  if (isStale || isEqual(user, storedUser)) {
    return;
  }
  dispatch(userUpdated(user));
  if (!isEqual(pickAppearance(user), appearance)) {
    dispatch(appearanceChanged(pickAppearance(user)));
  }
};

/** A failed request is repeated when the socket next opens. */
export const syncAccount =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, {tasks}) =>
    tasks.run('account', () =>
      dispatch(exchangeAccount()).catch(error => {
        if (!(error instanceof ApiError)) {
          throw error;
        }
      }),
    );
