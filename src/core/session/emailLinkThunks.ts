import {isEqual} from 'lodash';
import {parseServerUrl} from '../../domain/account/serverUrl';
import type {SignInLink} from '../../domain/account/signInLink';
import {ApiError, getErrorCode} from '../../services/api';
import type {EmailLinkResult} from '../../services/api';
import {callApi} from '../callApi';
import type {AppThunk} from '../types';
import {signOut} from './authThunks';
import {linkAccepted, linkRequested, linkStepChanged} from './emailLinkSlice';
import {queueRevocation} from './revocationThunks';
import {selectIsSignedIn, selectUser, serverUrlChanged} from './sessionSlice';
import {startSession} from './sessionThunks';

export const requestEmailLink =
  (email: string, isPasswordReset: boolean): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(callApi('requestEmailLink', {emailLinkRequest: {email}}));
    dispatch(linkRequested({email, isPasswordReset}));
  };

/** Anyone can write a link, so its server is contacted only if it is the current one or the user agrees. */
export const openEmailLink =
  ({token, server}: SignInLink): AppThunk<Promise<void>> =>
  async (dispatch, getState, {allowsInsecureHttp}) => {
    const currentServerUrl = getState().session.serverUrl;
    const parsed = parseServerUrl(server ?? currentServerUrl, allowsInsecureHttp);
    if (!token || 'errorCode' in parsed) {
      dispatch(linkStepChanged({name: 'failed', errorCode: 'link_invalid'}));
    } else if (!isEqual(parsed, parseServerUrl(currentServerUrl, allowsInsecureHttp))) {
      dispatch(linkStepChanged({name: 'confirmServer', token, serverUrl: parsed.serverUrl}));
    } else {
      await dispatch(verifyEmailLink(token));
    }
  };

export const verifyEmailLink =
  (token: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    dispatch(linkStepChanged({name: 'verifying'}));
    try {
      const result = await dispatch(callApi('verifyEmailLink', {verifyEmailLinkRequest: {token}}));
      const currentUser = selectUser(getState());
      if (currentUser && currentUser.id !== result.user.id) {
        dispatch(linkStepChanged({name: 'confirmAccount', result}));
      } else {
        await dispatch(acceptLink(result));
      }
    } catch (error) {
      const errorCode = getErrorCode(error);
      const isRetryable = error instanceof ApiError && error.isRetryable && error.status !== 401;
      dispatch(
        linkStepChanged({name: 'failed', errorCode, retryToken: isRetryable ? token : undefined}),
      );
    }
  };

/** Ends the current session, and continues with the server or account that the link names. */
export const confirmLinkStep = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const {step} = getState().emailLink;
  if (step?.name === 'confirmServer') {
    if (selectUser(getState())) {
      await dispatch(signOut());
    }
    dispatch(serverUrlChanged(step.serverUrl));
    await dispatch(verifyEmailLink(step.token));
  } else if (step?.name === 'confirmAccount') {
    await dispatch(signOut());
    await dispatch(acceptLink(step.result));
  }
};

export const dismissLinkStep = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const {step} = getState().emailLink;
  dispatch(linkStepChanged(null));
  if (step?.name === 'confirmAccount') {
    await dispatch(queueRevocation(step.result.token));
  }
};

const acceptLink =
  ({token, user, isPasswordCleared}: EmailLinkResult): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const wasSignedIn = selectIsSignedIn(getState());
    dispatch(linkAccepted({email: user.email, isPasswordCleared}));
    await dispatch(startSession({token, user}));
    if (wasSignedIn && !getState().emailLink.passwordPrompt) {
      dispatch(linkStepChanged({name: 'confirmed'}));
    }
  };
