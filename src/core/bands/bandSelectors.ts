import {createSelector} from '@reduxjs/toolkit';
import {sortBy} from 'lodash';
import type {Band} from '../../services/api';
import {selectIsOffline} from '../connection/connectionSlice';
import {
  createRecordListSelector,
  selectActiveBandId,
  selectRecord,
} from '../resources/resourceSelectors';
import {selectUserId} from '../session/sessionSlice';
import type {RootState} from '../types';

export interface BandSummary {
  band: Band;
  memberCount: number;
  isAdmin: boolean;
}

export const selectActiveBand = (state: RootState) =>
  selectRecord(state, 'bands', selectActiveBandId(state));

/** Why the active band cannot sync, or undefined. */
export const selectSyncErrorCode = (state: RootState): string | undefined =>
  selectIsOffline(state) ? 'unreachable' : state.bands.syncErrorCodes[selectActiveBandId(state)];

export const selectIsAdmin = (state: RootState) =>
  selectRecord(state, 'members', selectUserId(state))?.role === 'admin';

/** Whether the user is an admin or the creator of record, and so may delete it. */
export const selectCanManage = (state: RootState, record: {createdBy: string}) =>
  selectIsAdmin(state) || record.createdBy === selectUserId(state);

/** The active band's current members, in the order in which they joined. */
export const selectActiveMembers = createSelector([createRecordListSelector('members')], members =>
  sortBy(
    members.filter(member => member.status === 'active'),
    member => Date.parse(member.joinedAt),
  ),
);

export const selectIsLastAdmin = (state: RootState) =>
  selectIsAdmin(state) &&
  selectActiveMembers(state).filter(member => member.role === 'admin').length === 1;

export const selectBandSummaries = createSelector(
  [(state: RootState) => state.resources.records, selectUserId],
  (records, userId): BandSummary[] => {
    const summaries = Object.values(records).flatMap(({bands = {}, members = {}}) =>
      Object.values(bands).map(band => ({
        band,
        memberCount: Object.values(members).filter(member => member.status === 'active').length,
        isAdmin: members[userId]?.role === 'admin',
      })),
    );
    return summaries.sort((left, right) => left.band.name.localeCompare(right.band.name));
  },
);
