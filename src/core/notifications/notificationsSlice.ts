import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {NotificationSettings} from '../../services/api';
import type {NotificationTarget} from '../../services/device/notificationTypes';
import {bandDropped, bandSynced} from '../resources/resourcesSlice';

const MAX_HANDLED_IDS = 200;

interface NotificationsState {
  /** By band ID, the band version up to which notifications have been fetched. */
  fetchedVersions: Record<string, number>;
  /** The latest notifications that were handled. One can arrive both by push and by pull. */
  handledIds: string[];
  hasAskedPermission: boolean;
  /** null until first fetched. */
  settings: NotificationSettings | null;
  /** How long before an event this device reminds. 0 turns reminders off. */
  reminderLeadMinutes: number;
  /** A tap that the navigator has yet to open. */
  pressedTarget: NotificationTarget | null;
}

const initialState: NotificationsState = {
  fetchedVersions: {},
  handledIds: [],
  hasAskedPermission: false,
  settings: null,
  reminderLeadMinutes: 180,
  pressedTarget: null,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationsFetched(state, {payload}: PayloadAction<{bandId: string; version: number}>) {
      state.fetchedVersions[payload.bandId] = payload.version;
    },
    notificationHandled(state, {payload: id}: PayloadAction<string>) {
      state.handledIds = [...state.handledIds, id].slice(-MAX_HANDLED_IDS);
    },
    permissionAsked(state) {
      state.hasAskedPermission = true;
    },
    settingsChanged(state, {payload}: PayloadAction<NotificationSettings>) {
      state.settings = payload;
    },
    reminderLeadChanged(state, {payload}: PayloadAction<number>) {
      state.reminderLeadMinutes = payload;
    },
    pressedTargetChanged(state, {payload}: PayloadAction<NotificationTarget | null>) {
      state.pressedTarget = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(bandSynced, (state, {payload: {bandId, pages, isReplacement}}) => {
        // A first sync raises nothing from before it.
        if (isReplacement || !(bandId in state.fetchedVersions)) {
          state.fetchedVersions[bandId] = pages[pages.length - 1].version;
        }
      })
      .addCase(bandDropped, (state, {payload}) => {
        delete state.fetchedVersions[payload.bandId];
      }),
});

export const {
  notificationsFetched,
  notificationHandled,
  permissionAsked,
  settingsChanged,
  reminderLeadChanged,
  pressedTargetChanged,
} = notificationsSlice.actions;
