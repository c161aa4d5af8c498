import {createSelector} from '@reduxjs/toolkit';
import {createSnapshot, isSameSnapshot} from '../../domain/gigMode';
import {buildOutline} from '../../domain/setlists';
import {selectSetlistContent, selectSongsById} from '../setlists/setlistSelectors';
import type {RootState} from '../types';
import type {GigSession} from './gigSlice';

/** After this long without a song change, a setlist starts from its first item again. */
const RESUME_WINDOW_MS = 8 * 60 * 60 * 1000;

export const selectOpenGig = ({gig}: RootState) => (gig.session?.isOpen ? gig.session : null);

export function selectResumableGig({gig, bands}: RootState, nowMs: number): GigSession | null {
  const {session} = gig;
  const isResumable =
    session?.bandId === bands.activeBandId && nowMs - session.lastActiveMs < RESUME_WINDOW_MS;
  return isResumable ? session : null;
}

/** The leader, unless that is this device. */
export function selectOtherLeader({gig}: RootState) {
  const leader = gig.live?.leader;
  return leader && leader.leaseId !== gig.session?.leaseId ? leader : undefined;
}

const selectGigContent = (state: RootState) => state.gig.session?.content;
const selectGigSongs = (state: RootState) => state.gig.songsById;

export const selectGigOutline = createSelector(
  [selectGigContent, selectGigSongs],
  (content, songsById) => buildOutline(content?.items ?? [], songsById),
);

/** The setlist as it is now, when that differs from the snapshot being played and still has items. */
export const selectGigUpdate = createSelector(
  [
    selectGigContent,
    selectGigSongs,
    (state: RootState) => selectSetlistContent(state, state.gig.session?.setlistId ?? ''),
    selectSongsById,
  ],
  (playedContent, playedSongs, currentContent, currentSongs) => {
    if (!playedContent || !currentContent?.items.length) {
      return null;
    }
    const update = createSnapshot(currentContent, currentSongs);
    return isSameSnapshot({...playedContent, songsById: playedSongs}, update) ? null : update;
  },
);
