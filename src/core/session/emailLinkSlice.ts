import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {EmailLinkResult} from '../../services/api';
import {signedIn} from './sessionSlice';

/** Where the handling of an opened email link stands. */
export type LinkStep =
  | {name: 'confirmServer'; token: string; serverUrl: string}
  | {name: 'verifying'}
  | {name: 'confirmAccount'; result: EmailLinkResult}
  | {name: 'confirmed'}
  /** retryToken is present when the link may still be unused. */
  | {name: 'failed'; errorCode: string; retryToken?: string};

/** Why the user is asked for a new password. */
export type PasswordPrompt = 'forgotten' | 'cleared';

interface EmailLinkState {
  step: LinkStep | null;
  /** The address whose latest link was requested to reset its password. It outlives a restart. */
  resetEmail: string | null;
  passwordPrompt: PasswordPrompt | null;
}

const initialState: EmailLinkState = {step: null, resetEmail: null, passwordPrompt: null};

export const emailLinkSlice = createSlice({
  name: 'emailLink',
  initialState,
  reducers: {
    linkRequested(state, {payload}: PayloadAction<{email: string; isPasswordReset: boolean}>) {
      state.step = null;
      state.resetEmail = payload.isPasswordReset ? payload.email.trim().toLowerCase() : null;
    },
    linkStepChanged(state, {payload}: PayloadAction<LinkStep | null>) {
      state.step = payload;
    },
    linkAccepted(state, {payload}: PayloadAction<{email: string; isPasswordCleared: boolean}>) {
      if (state.resetEmail === payload.email) {
        state.passwordPrompt = 'forgotten';
      } else if (payload.isPasswordCleared) {
        state.passwordPrompt = 'cleared';
      }
      state.resetEmail = null;
    },
    passwordPromptClosed(state) {
      state.passwordPrompt = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(signedIn, state => {
      state.step = null;
    }),
});

export const {linkRequested, linkStepChanged, linkAccepted, passwordPromptClosed} =
  emailLinkSlice.actions;
