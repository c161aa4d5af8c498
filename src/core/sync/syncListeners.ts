import {isAnyOf} from '@reduxjs/toolkit';
import {frameReceived, socketClosed, socketOpened} from '../connection/connectionSlice';
import {signedIn} from '../session/sessionSlice';
import type {StartListening} from '../types';
import {syncAllBands, syncBand} from './syncThunks';

export function addSyncListeners(startListening: StartListening): void {
  // The socket opens at start, on reconnect and on returning to the foreground.
  startListening({
    matcher: isAnyOf(socketOpened, signedIn),
    effect: (_action, {dispatch}) => dispatch(syncAllBands()),
  });
  // A refused handshake does not say why. A pull tells a revoked session from an unreachable server.
  startListening({
    actionCreator: socketClosed,
    effect: async ({payload: {wasOpen}}, {dispatch, getState}) => {
      if (!wasOpen && getState().connection.isServerReachable) {
        await dispatch(syncAllBands());
      }
    },
  });
  startListening({
    actionCreator: frameReceived,
    effect: async ({payload: frame}, {dispatch, getState}) => {
      if (frame.type === 'band.changed') {
        const {bandId} = frame.payload;
        await dispatch(bandId in getState().resources.records ? syncBand(bandId) : syncAllBands());
      }
    },
  });
}
