import {createSelector} from '@reduxjs/toolkit';
import {size, sortBy} from 'lodash';
import type {Band, Member} from '../../services/api';
import {selectUserId} from '../session/sessionSlice';
import type {RootState} from '../types';

export interface BandWithoutOtherAdmin {
  band: Band;
  /** The other active members, longest-standing first. Without any, the band goes with the account. */
  candidates: Member[];
}

export const selectBandsWithoutOtherAdmin = createSelector(
  [(state: RootState) => state.resources.records, selectUserId],
  (records, userId): BandWithoutOtherAdmin[] =>
    Object.values(records).flatMap(({bands = {}, members = {}}) => {
      const others = Object.values(members).filter(
        member => member.status === 'active' && member.userId !== userId,
      );
      if (members[userId]?.role !== 'admin' || others.some(member => member.role === 'admin')) {
        return [];
      }
      const candidates = sortBy(others, member => Date.parse(member.joinedAt));
      return Object.values(bands).map(band => ({band, candidates}));
    }),
);

/** Counts the writes that the server has yet to store, in all bands. Signing out discards them. */
export const selectUnsentCount = ({outbox, setlistDrafts}: RootState) =>
  size(outbox.items) + size(setlistDrafts.drafts);
