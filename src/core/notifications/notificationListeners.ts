import {isAnyOf} from '@reduxjs/toolkit';
import {bandOpened} from '../bands/bandsSlice';
import {foregroundChanged, frameReceived, socketOpened} from '../connection/connectionSlice';
import {bandDropped, bandSynced, recordsDeleted, recordsSaved} from '../resources/resourcesSlice';
import {selectIsSignedIn, signedOut} from '../session/sessionSlice';
import {runPull} from '../sync/syncThunks';
import type {RootState, StartListening} from '../types';
import {permissionAsked, reminderLeadChanged} from './notificationsSlice';
import {
  loadNotificationSettings,
  pullNotifications,
  requestNotificationPermission,
} from './notificationThunks';
import {scheduleReminders} from './reminderThunks';

const isReminderTrigger = isAnyOf(bandDropped, signedOut, reminderLeadChanged, permissionAsked);
const isCacheWrite = isAnyOf(bandSynced, recordsSaved, recordsDeleted);

function hasCalendarChanged({resources: {records}}: RootState, previousState: RootState): boolean {
  return Object.keys(records).some(bandId =>
    (['events', 'rsvps', 'unavailabilities'] as const).some(
      type => records[bandId][type] !== previousState.resources.records[bandId]?.[type],
    ),
  );
}

export function addNotificationListeners(startListening: StartListening): void {
  startListening({
    actionCreator: bandSynced,
    effect: ({payload: {bandId, pages}}, {dispatch}) =>
      dispatch(pullNotifications(bandId, pages[pages.length - 1].lastNotificationVersion)),
  });
  startListening({
    actionCreator: frameReceived,
    effect: async ({payload: frame}, {dispatch}) => {
      if (frame.type === 'notification.new') {
        await dispatch(pullNotifications(frame.payload.bandId, frame.payload.version));
      }
    },
  });
  startListening({
    predicate: (action, state, previousState) =>
      isReminderTrigger(action) ||
      (foregroundChanged.match(action) && selectIsSignedIn(state)) ||
      (isCacheWrite(action) && hasCalendarChanged(state, previousState)),
    effect: (_action, {dispatch}) => dispatch(scheduleReminders()),
  });
  startListening({
    matcher: isAnyOf(bandDropped, signedOut),
    effect: async (_action, {getState, extra: {device}}) => {
      const displayedIds = await device.notifications.listDisplayedIds();
      await device.notifications.cancel(
        displayedIds.filter(id => !(id.split('/')[0] in getState().resources.records)),
      );
    },
  });
  // The question makes sense to the user once they are in a band.
  startListening({
    actionCreator: bandOpened,
    effect: async (_action, {dispatch, getState}) => {
      if (!getState().notifications.hasAskedPermission) {
        await dispatch(requestNotificationPermission());
      }
    },
  });
  // The settings screen then has them without waiting.
  startListening({
    actionCreator: socketOpened,
    effect: async (_action, {dispatch, getState}) => {
      if (!getState().notifications.settings) {
        await dispatch(runPull('notificationSettings', loadNotificationSettings()));
      }
    },
  });
  startListening({
    actionCreator: socketOpened,
    effect: (_action, {extra: {device}}) => device.pushService?.register(),
  });
}
