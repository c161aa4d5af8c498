import {listDifferentFields} from '../../domain/calendar/eventForm';
import {hasErrorCode} from '../../services/api';
import type {
  CreateEventRequest,
  Event,
  EventStatus,
  RsvpAnswer,
  SeriesScope,
  UpdateEventRequest,
} from '../../services/api';
import {callApi} from '../callApi';
import {selectActiveBandId, selectTable} from '../resources/resourceSelectors';
import {recordsDeleted, recordsSaved} from '../resources/resourcesSlice';
import {syncBand} from '../sync/syncThunks';
import type {AppThunk} from '../types';

/** Caches event, and pulls the rest of its series. */
const storeEvent =
  (event: Event): AppThunk =>
  dispatch => {
    dispatch(recordsSaved({bandId: event.bandId, resourceType: 'events', records: [event]}));
    if (event.seriesId) {
      dispatch(syncBand(event.bandId));
    }
  };

export const createEvent =
  (createEventRequest: CreateEventRequest): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const bandId = selectActiveBandId(getState());
    const event = await dispatch(callApi('createEvent', {bandId, createEventRequest}));
    dispatch(storeEvent(event));
    // After a lost response the server returns the first attempt, without what was typed since.
    if (listDifferentFields(event, createEventRequest).length > 0) {
      await dispatch(
        updateEvent(event, {...createEventRequest, version: event.version}, 'following'),
      );
    }
  };

/** Rejects with version_conflict after pulling the newer version, unless that already equals the request. */
export const updateEvent =
  (
    {bandId, id: eventId}: Event,
    updateEventRequest: UpdateEventRequest,
    scope: SeriesScope,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    try {
      const event = await dispatch(
        callApi('updateEvent', {bandId, eventId, scope, updateEventRequest}),
      );
      dispatch(storeEvent(event));
    } catch (error) {
      if (!hasErrorCode(error, 'version_conflict')) {
        throw error;
      }
      await dispatch(syncBand(bandId));
      // An earlier attempt may have been stored and lost its response.
      const stored = selectTable(getState(), 'events', bandId)[eventId];
      if (!stored || listDifferentFields(stored, updateEventRequest).length > 0) {
        throw error;
      }
    }
  };

/** Changes this event only, also in a series. */
export const setEventStatus = (event: Event, status: EventStatus) =>
  updateEvent(event, {...event, status}, 'single');

export const deleteEvent =
  ({bandId, id: eventId}: Event, scope: SeriesScope): AppThunk<Promise<void>> =>
  async dispatch => {
    const deletion = await dispatch(callApi('deleteEvent', {bandId, eventId, scope}));
    dispatch(recordsDeleted({bandId, deletions: [deletion]}));
    dispatch(syncBand(bandId));
  };

export const setAnswer =
  ({bandId, id: eventId}: Event, answer: RsvpAnswer): AppThunk<Promise<void>> =>
  async dispatch => {
    const rsvp = await dispatch(callApi('setRsvp', {bandId, eventId, setRsvpRequest: {answer}}));
    dispatch(recordsSaved({bandId, resourceType: 'rsvps', records: [rsvp]}));
  };

export const setAttended =
  ({bandId, id: eventId}: Event, userId: string, attended: boolean): AppThunk<Promise<void>> =>
  async dispatch => {
    const rsvp = await dispatch(
      callApi('setAttendance', {bandId, eventId, userId, setAttendanceRequest: {attended}}),
    );
    dispatch(recordsSaved({bandId, resourceType: 'rsvps', records: [rsvp]}));
  };

export const setAttendanceClosed =
  ({bandId, id: eventId}: Event, closed: boolean): AppThunk<Promise<void>> =>
  async dispatch =>
    dispatch(
      storeEvent(
        await dispatch(
          callApi('setAttendanceClosed', {bandId, eventId, setAttendanceClosedRequest: {closed}}),
        ),
      ),
    );
