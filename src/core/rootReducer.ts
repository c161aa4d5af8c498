import {combineReducers} from '@reduxjs/toolkit';
import type {Reducer} from '@reduxjs/toolkit';
import {api} from '../services/api';
import {bandsSlice} from './bands/bandsSlice';
import {deviceCalendarSlice} from './calendar/deviceCalendarSlice';
import {chatSlice} from './chat/chatSlice';
import {typingSlice} from './chat/typingSlice';
import {connectionSlice} from './connection/connectionSlice';
import {draftsSlice} from './drafts/draftsSlice';
import {downloadsSlice} from './files/downloadsSlice';
import {uploadsSlice} from './files/uploadsSlice';
import {gigSlice} from './gigMode/gigSlice';
import {notificationsSlice} from './notifications/notificationsSlice';
import {outboxSlice} from './outbox/outboxSlice';
import {persistSlice} from './persistence/persistSlice';
import type {PersistOptions, PersistTarget} from './persistence/persistSlice';
import {preferencesSlice} from './preferences/preferencesSlice';
import {resourcesSlice} from './resources/resourcesSlice';
import {emailLinkSlice} from './session/emailLinkSlice';
import {sessionSlice, signedOut} from './session/sessionSlice';
import {setlistDraftsSlice} from './setlists/setlistDraftsSlice';
import {songViewsSlice} from './songs/songViewsSlice';
import {interruptedPullsSlice} from './sync/interruptedPullsSlice';

function resetOnSignOut<State>(reducer: Reducer<State>): Reducer<State> {
  return (state, action) => reducer(signedOut.match(action) ? undefined : state, action);
}

export function createRootReducer(target: PersistTarget) {
  /** Stores a slice that belongs to the signed-in user. Its name is part of the stored format. */
  const persistUserSlice = <State>(
    slice: {name: string; reducer: Reducer<State>},
    options?: PersistOptions,
  ) => persistSlice(target, slice.name, resetOnSignOut(slice.reducer), options);

  return combineReducers({
    [api.reducerPath]: api.reducer,
    bands: persistUserSlice(bandsSlice, {transientFields: ['syncErrorCodes']}),
    chat: persistUserSlice(chatSlice, {
      depths: {channels: 1, caches: 1},
      transientFields: ['views', 'threadReadMarks'],
    }),
    typing: typingSlice.reducer,
    connection: connectionSlice.reducer,
    deviceCalendar: persistSlice(target, deviceCalendarSlice.name, deviceCalendarSlice.reducer, {
      depths: {links: 1},
    }),
    downloads: resetOnSignOut(downloadsSlice.reducer),
    drafts: persistUserSlice(draftsSlice, {depths: {values: 2}}),
    emailLink: persistUserSlice(emailLinkSlice, {transientFields: ['step', 'passwordPrompt']}),
    gig: persistUserSlice(gigSlice, {depths: {songsById: 1}, transientFields: ['live']}),
    interruptedPulls: resetOnSignOut(interruptedPullsSlice.reducer),
    notifications: persistUserSlice(notificationsSlice, {transientFields: ['pressedTarget']}),
    outbox: persistUserSlice(outboxSlice, {depths: {items: 1}}),
    preferences: persistSlice(target, preferencesSlice.name, preferencesSlice.reducer),
    resources: persistUserSlice(resourcesSlice, {
      depths: {records: 3, cursors: 1},
      bucketedField: 'records',
      checkpointField: 'cursors',
    }),
    session: persistSlice(target, sessionSlice.name, sessionSlice.reducer, {
      transientFields: ['token'],
    }),
    setlistDrafts: persistUserSlice(setlistDraftsSlice, {depths: {drafts: 1}}),
    songViews: persistUserSlice(songViewsSlice),
    uploads: persistUserSlice(uploadsSlice, {transientFields: ['items']}),
  });
}
