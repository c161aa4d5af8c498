import type {RootState, StartListening} from '../types';
import {foregroundChanged} from './connectionSlice';

/** The socket stays closed in the background, where the system suspends it without notice. */
function selectSocketToken({session, connection}: RootState): string | null {
  return connection.hasNetwork && connection.isInForeground ? session.token : null;
}

export function addConnectionListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectSocketToken(state) !== selectSocketToken(previousState),
    effect: (_action, {getState, extra: {socket}}) => {
      const token = selectSocketToken(getState());
      if (token) {
        socket.start(getState().session.serverUrl, token);
      } else {
        socket.stop();
      }
    },
  });
  // The system may end a background app at any moment.
  startListening({
    actionCreator: foregroundChanged,
    effect: (_action, {extra}) => extra.flushStorage(),
  });
}
