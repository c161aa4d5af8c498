import {createSelector} from '@reduxjs/toolkit';
import {orderBy} from 'lodash';
import type {Announcement} from '../../services/api';
import {createRecordListSelector} from '../resources/resourceSelectors';
import type {RootState} from '../types';

/** Pinned announcements first, and newest first within each group. */
export const selectAnnouncements = createSelector(
  [createRecordListSelector('announcements')],
  announcements =>
    orderBy(
      announcements,
      [item => item.pinned, item => Date.parse(item.createdAt)],
      ['desc', 'desc'],
    ),
);

/** The newest pinned announcement or, when none is pinned, the newest one. */
export const selectHomeAnnouncement = (state: RootState): Announcement | undefined =>
  selectAnnouncements(state)[0];

export const selectPinnedAnnouncementCount = (state: RootState) =>
  selectAnnouncements(state).filter(announcement => announcement.pinned).length;
