import type {Notification, NotificationSettings} from '../../services/api';
import type {NotificationTarget} from '../../services/device/notificationTypes';
import {bandOpened} from '../bands/bandsSlice';
import {callApi} from '../callApi';
import {selectUserId} from '../session/sessionSlice';
import {runPull, syncBand} from '../sync/syncThunks';
import type {AppThunk, RootState} from '../types';
import {describeNotification, subjectTypes} from './describeNotification';
import {
  notificationHandled,
  notificationsFetched,
  permissionAsked,
  pressedTargetChanged,
  settingsChanged,
} from './notificationsSlice';

function isForCachedBand(
  state: RootState,
  {userId, bandId}: {userId: string; bandId: string},
): boolean {
  return userId === selectUserId(state) && bandId in state.resources.records;
}

function isSubjectOnScreen(
  {connection, chat}: RootState,
  {channelId, parentId}: Notification,
): boolean {
  const views = Object.values(chat.views);
  return (
    connection.isInForeground &&
    views.some(view => view && view.channelId === channelId && view.parentId === parentId)
  );
}

/** Displays notification once, unless it is for another user or a band that this device does not have. */
export const showNotification =
  (notification: Notification): AppThunk<Promise<void>> =>
  async (dispatch, getState, {device}) => {
    const state = getState();
    if (
      !isForCachedBand(state, notification) ||
      state.notifications.handledIds.includes(notification.id)
    ) {
      return;
    }
    dispatch(notificationHandled(notification.id));
    if (!isSubjectOnScreen(state, notification) && (await device.notifications.hasPermission())) {
      await device.notifications.display(describeNotification(state, notification, device.locale));
    }
  };

const fetchNotifications =
  (bandId: string, lastVersion: number): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const afterVersion = getState().notifications.fetchedVersions[bandId] ?? lastVersion;
    const {items} = await dispatch(callApi('listNotifications', {bandId, afterVersion}));
    const syncedVersion = getState().resources.cursors[bandId]?.version ?? 0;
    if (syncedVersion < lastVersion && items.some(({kind}) => subjectTypes[kind] === 'event')) {
      // An event's time and venue come from the cache. The pull updates it and then repeats this fetch.
      dispatch(syncBand(bandId));
      return;
    }
    for (const notification of items) {
      await dispatch(showNotification(notification));
    }
    dispatch(notificationsFetched({bandId, version: Math.max(afterVersion, lastVersion)}));
  };

/** Shows the new notifications of bandId, whose latest has lastVersion. It does nothing before the band's first sync. */
export const pullNotifications =
  (bandId: string, lastVersion: number): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (lastVersion > (getState().notifications.fetchedVersions[bandId] ?? Infinity)) {
      await dispatch(runPull(`${bandId}/notifications`, fetchNotifications(bandId, lastVersion)));
    }
  };

export const requestNotificationPermission =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, {device}) => {
    const hasPermission = await device.notifications.requestPermission();
    dispatch(permissionAsked());
    return hasPermission;
  };

export const loadNotificationSettings = (): AppThunk<Promise<void>> => async dispatch => {
  dispatch(settingsChanged(await dispatch(callApi('getNotificationSettings', undefined))));
};

/** Shows notificationSettings at once, and restores the previous ones when saving fails. */
export const saveNotificationSettings =
  (notificationSettings: NotificationSettings): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const previousSettings = getState().notifications.settings;
    dispatch(settingsChanged(notificationSettings));
    try {
      await dispatch(callApi('setNotificationSettings', {notificationSettings}));
    } catch (error) {
      if (previousSettings) {
        dispatch(settingsChanged(previousSettings));
      }
      throw error;
    }
  };

export const savePushToken = (pushToken: string) =>
  runPull('pushToken', async dispatch => {
    await dispatch(callApi('setPushToken', {setPushTokenRequest: {pushToken}}));
  });

/** Opens the band of a tapped notification. The navigator then opens its subject. */
export const openNotificationTarget =
  (target: NotificationTarget): AppThunk =>
  (dispatch, getState) => {
    if (isForCachedBand(getState(), target)) {
      dispatch(bandOpened(target.bandId));
      dispatch(pressedTargetChanged(target));
    }
  };
