import {createAlreadyStoredError} from '../../services/api';
import type {Announcement, CreateAnnouncementRequest} from '../../services/api';
import {callApi} from '../callApi';
import {selectActiveBandId} from '../resources/resourceSelectors';
import {recordsDeleted, recordsSaved} from '../resources/resourcesSlice';
import type {AppThunk} from '../types';

export const postAnnouncement =
  (createAnnouncementRequest: CreateAnnouncementRequest): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const bandId = selectActiveBandId(getState());
    const announcement = await dispatch(
      callApi('createAnnouncement', {bandId, createAnnouncementRequest}),
    );
    dispatch(recordsSaved({bandId, resourceType: 'announcements', records: [announcement]}));
    if (announcement.text.trim() !== createAnnouncementRequest.text.trim()) {
      throw createAlreadyStoredError(announcement.id);
    }
  };

export const setAnnouncementPinned =
  ({bandId, id: announcementId}: Announcement, pinned: boolean): AppThunk<Promise<void>> =>
  async dispatch => {
    const announcement = await dispatch(
      callApi('updateAnnouncement', {bandId, announcementId, updateAnnouncementRequest: {pinned}}),
    );
    dispatch(recordsSaved({bandId, resourceType: 'announcements', records: [announcement]}));
  };

export const deleteAnnouncement =
  ({bandId, id: announcementId}: Announcement): AppThunk<Promise<void>> =>
  async dispatch => {
    const deletion = await dispatch(callApi('deleteAnnouncement', {bandId, announcementId}));
    dispatch(recordsDeleted({bandId, deletions: [deletion]}));
  };
