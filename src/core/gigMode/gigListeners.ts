import {frameReceived} from '../connection/connectionSlice';
import type {StartListening} from '../types';
import {gigStateReceived} from './gigSlice';
import {moveToLeader} from './gigThunks';

export function addGigListeners(startListening: StartListening): void {
  startListening({
    actionCreator: frameReceived,
    effect: ({payload: frame}, {dispatch}) => {
      if (frame.type === 'gig.state') {
        dispatch(gigStateReceived(frame.payload));
        dispatch(moveToLeader());
      }
    },
  });
}
