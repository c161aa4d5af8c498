import {isAnyOf} from '@reduxjs/toolkit';
import {networkChanged, socketOpened} from '../connection/connectionSlice';
import type {StartListening} from '../types';
import {setlistDraftChanged} from './setlistDraftsSlice';
import {saveSetlistDraft} from './setlistThunks';

export function addSetlistListeners(startListening: StartListening): void {
  startListening({
    actionCreator: setlistDraftChanged,
    effect: ({payload}, {dispatch}) => dispatch(saveSetlistDraft(payload.setlistId)),
  });
  startListening({
    matcher: isAnyOf(networkChanged, socketOpened),
    effect: (_action, {dispatch, getState}) => {
      Object.keys(getState().setlistDrafts.drafts).forEach(id => dispatch(saveSetlistDraft(id)));
    },
  });
}
