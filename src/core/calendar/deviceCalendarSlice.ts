import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {without, union} from 'lodash';
import {bandDropped} from '../resources/resourcesSlice';
import {signedOut} from '../session/sessionSlice';

/** Ties an event to the device calendar entry that the app made for it. */
export interface EntryLink {
  bandId: string;
  entryId: string;
  /** The version of the event that the entry shows. */
  version: number;
}

interface DeviceCalendarState {
  enabledBandIds: string[];
  /** By event ID. Links outlive a sign-out until their entries are removed. */
  links: Record<string, EntryLink>;
  problem: 'permissionDenied' | 'writeFailed' | null;
}

const initialState: DeviceCalendarState = {enabledBandIds: [], links: {}, problem: null};

export const deviceCalendarSlice = createSlice({
  name: 'deviceCalendar',
  initialState,
  reducers: {
    calendarSyncToggled(state, {payload}: PayloadAction<{bandId: string; isEnabled: boolean}>) {
      state.enabledBandIds = payload.isEnabled
        ? union(state.enabledBandIds, [payload.bandId])
        : without(state.enabledBandIds, payload.bandId);
    },
    calendarPermissionDenied(state) {
      state.enabledBandIds = [];
      state.problem = 'permissionDenied';
    },
    calendarSyncFinished(state, {payload}: PayloadAction<{hasFailed: boolean}>) {
      state.problem = payload.hasFailed ? 'writeFailed' : null;
    },
    calendarProblemDismissed(state) {
      state.problem = null;
    },
    entryLinked(state, {payload}: PayloadAction<{eventId: string; link: EntryLink}>) {
      state.links[payload.eventId] = payload.link;
    },
    entryUnlinked(state, {payload: eventId}: PayloadAction<string>) {
      delete state.links[eventId];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(bandDropped, (state, {payload}) => {
        state.enabledBandIds = without(state.enabledBandIds, payload.bandId);
      })
      .addCase(signedOut, state => ({...initialState, links: state.links})),
});

export const {
  calendarSyncToggled,
  calendarPermissionDenied,
  calendarSyncFinished,
  calendarProblemDismissed,
  entryLinked,
  entryUnlinked,
} = deviceCalendarSlice.actions;
