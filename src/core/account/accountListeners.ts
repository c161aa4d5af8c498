import {isAnyOf} from '@reduxjs/toolkit';
import {foregroundChanged, networkChanged, socketOpened} from '../connection/connectionSlice';
import {appearanceChanged} from '../preferences/preferencesSlice';
import {sendRevocations} from '../session/revocationThunks';
import type {StartListening} from '../types';
import {syncAccount} from './accountThunks';

export function addAccountListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(socketOpened, appearanceChanged),
    effect: (_action, {dispatch}) => dispatch(syncAccount()),
  });
  // Both are also dispatched at start.
  startListening({
    matcher: isAnyOf(networkChanged, foregroundChanged),
    effect: async (_action, {dispatch, getState}) => {
      if (getState().connection.hasNetwork) {
        await dispatch(sendRevocations());
      }
    },
  });
}
