import {createSelector} from '@reduxjs/toolkit';
import {sortBy} from 'lodash';
import type {FileItem} from '../../services/api';
import {selectIsAdmin} from '../bands/bandSelectors';
import {createRecordListSelector} from '../resources/resourceSelectors';
import {selectUserId} from '../session/sessionSlice';
import type {RootState} from '../types';

/** The active band's files, newest first, without unsent attachments and those of direct messages. */
export const selectBandFiles = createSelector([createRecordListSelector('files')], files =>
  sortBy(
    files.filter(file => !file.isPrivate),
    file => -Date.parse(file.createdAt),
  ),
);

export const selectSongFiles = createSelector(
  [selectBandFiles, (_state: RootState, songId: string) => songId],
  (files, songId) => files.filter(file => file.songId === songId),
);

export const selectCanDeleteFile = (state: RootState, file: FileItem) =>
  file.uploaderId === selectUserId(state) || (selectIsAdmin(state) && !file.isPrivate);

/** Uploads run one at a time, because iOS holds the whole request body in memory. */
export const selectNextUpload = ({uploads: {items}}: RootState) =>
  items.some(upload => upload.status === 'uploading')
    ? undefined
    : items.find(upload => upload.status === 'waiting');
