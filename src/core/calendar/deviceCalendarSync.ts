import {isAnyOf} from '@reduxjs/toolkit';
import {isEmpty, keyBy, once} from 'lodash';
import moment from 'moment';
import type {Event} from '../../services/api';
import type {DeviceCalendar} from '../../services/device/calendarTypes';
import {foregroundChanged} from '../connection/connectionSlice';
import {selectActiveBandId, selectTable} from '../resources/resourceSelectors';
import {bandDropped, bandSynced, recordsDeleted, recordsSaved} from '../resources/resourcesSlice';
import {signedOut} from '../session/sessionSlice';
import type {AppThunk, RootState, StartListening} from '../types';
import {getMarkedEventId, toCalendarEntry} from './calendarEntry';
import {
  calendarPermissionDenied,
  calendarSyncFinished,
  calendarSyncToggled,
  entryLinked,
  entryUnlinked,
} from './deviceCalendarSlice';

// New entries cover this period, which is shorter than the four years that iOS can list at once.
const PAST_DAYS = 30;
const FUTURE_YEARS = 3;

export const selectIsCalendarSyncEnabled = (state: RootState) =>
  state.deviceCalendar.enabledBandIds.includes(selectActiveBandId(state));

export const selectCalendarSyncProblem = (state: RootState) => state.deviceCalendar.problem;

/** Turning sync on asks for the permission. Turning it off removes the band's entries. */
export const setCalendarSyncEnabled =
  (isEnabled: boolean): AppThunk<Promise<void>> =>
  async (dispatch, getState, {device}) => {
    const bandId = selectActiveBandId(getState());
    const isAllowed = !isEnabled || (await device.calendar.requestPermission());
    dispatch(isAllowed ? calendarSyncToggled({bandId, isEnabled}) : calendarPermissionDenied());
  };

function planSync(state: RootState, period: {start: string; end: string}) {
  const {enabledBandIds, links} = state.deviceCalendar;
  const [startMs, endMs] = [Date.parse(period.start), Date.parse(period.end)];
  const eventsToSave = enabledBandIds
    .flatMap(bandId => Object.values(selectTable(state, 'events', bandId)))
    .filter(event =>
      event.id in links
        ? links[event.id].version !== event.version
        : Date.parse(event.end) > startMs && Date.parse(event.start) < endMs,
    );
  const eventIdsToRemove = Object.keys(links).filter(eventId => {
    const {bandId} = links[eventId];
    // Before a band's first complete pull, a missing event is not yet a deleted one.
    const isDeleted =
      bandId in state.resources.cursors && !(eventId in selectTable(state, 'events', bandId));
    return isDeleted || !enabledBandIds.includes(bandId);
  });
  return {eventsToSave, eventIdsToRemove};
}

async function isEntryOfEvent(calendar: DeviceCalendar, entryId: string, eventId: string) {
  const entry = await calendar.findEntry(entryId);
  return entry !== undefined && getMarkedEventId(entry) === eventId;
}

/** Applies each change on its own, so that one failure leaves the others done and itself for the next run. */
const applyChanges =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {device: {calendar}}) => {
    const period = {
      start: moment().subtract(PAST_DAYS, 'days').toISOString(),
      end: moment().add(FUTURE_YEARS, 'years').toISOString(),
    };
    const {eventsToSave, eventIdsToRemove} = planSync(getState(), period);
    const loadEntriesByEventId = once(async () =>
      keyBy(
        await calendar.listEntries(period.start, period.end),
        entry => getMarkedEventId(entry) ?? '',
      ),
    );

    async function findEntryId(eventId: string): Promise<string | undefined> {
      const linkedId = getState().deviceCalendar.links[eventId]?.entryId;
      const isLinkValid = linkedId && (await isEntryOfEvent(calendar, linkedId, eventId));
      return isLinkValid ? linkedId : (await loadEntriesByEventId())[eventId]?.id;
    }

    async function saveEntry(event: Event) {
      const entryId = await calendar.saveEntry(toCalendarEntry(event), await findEntryId(event.id));
      dispatch(
        entryLinked({
          eventId: event.id,
          link: {bandId: event.bandId, entryId, version: event.version},
        }),
      );
    }

    async function removeEntry(eventId: string) {
      const entryId = await findEntryId(eventId);
      if (entryId) {
        await calendar.removeEntry(entryId);
      }
      dispatch(entryUnlinked(eventId));
    }

    let hasFailed = false;
    const recordFailure = () => (hasFailed = true);
    for (const eventId of eventIdsToRemove) {
      await removeEntry(eventId).catch(recordFailure);
    }
    for (const event of eventsToSave) {
      await saveEntry(event).catch(recordFailure);
    }
    dispatch(calendarSyncFinished({hasFailed}));
  };

/** Makes the device calendar match the cached events of every band whose sync is on. */
export const syncDeviceCalendar =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, {device, tasks}) =>
    tasks.run('deviceCalendar', async () => {
      const {enabledBandIds, links, problem} = getState().deviceCalendar;
      if (isEmpty(enabledBandIds) && isEmpty(links) && !problem) {
        return;
      }
      if (await device.calendar.hasPermission()) {
        await dispatch(applyChanges());
      } else if (!isEmpty(enabledBandIds)) {
        dispatch(calendarPermissionDenied());
      }
    });

export function addDeviceCalendarListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(
      bandSynced,
      recordsSaved,
      recordsDeleted,
      bandDropped,
      signedOut,
      foregroundChanged,
      calendarSyncToggled,
    ),
    effect: (_action, {dispatch}) => dispatch(syncDeviceCalendar()),
  });
}
