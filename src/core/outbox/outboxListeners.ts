import {isAnyOf} from '@reduxjs/toolkit';
import {networkChanged, socketOpened} from '../connection/connectionSlice';
import {signedIn, tokenRestored} from '../session/sessionSlice';
import type {StartListening} from '../types';
import {itemQueued, itemRetried} from './outboxSlice';
import {drainOutbox} from './outboxThunks';

export function addOutboxListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(
      itemQueued,
      itemRetried,
      networkChanged,
      socketOpened,
      signedIn,
      tokenRestored,
    ),
    effect: (_action, {dispatch}) => dispatch(drainOutbox()),
  });
}
