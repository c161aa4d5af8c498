import isEqual from 'lodash/isEqual';
import {v4 as createUuid} from 'uuid';
import {
  createSnapshot,
  findItemIndex,
  getAdjacentPosition,
  remapPosition,
} from '../../domain/gigMode';
import type {Direction} from '../../domain/gigMode';
import type {GigPosition} from '../../services/api';
import {selectActiveBandId} from '../resources/resourceSelectors';
import {selectSetlistContent, selectSongsById} from '../setlists/setlistSelectors';
import type {AppThunk} from '../types';
import {
  selectGigUpdate,
  selectOpenGig,
  selectOtherLeader,
  selectResumableGig,
} from './gigSelectors';
import {gigClosed, gigMoved, gigOpened, gigRoleChanged, gigSnapshotReplaced} from './gigSlice';

/** Renews the lease of a leader, and asks for the state otherwise, which also repairs a lost frame. */
export const syncGig =
  ({isTakeover = false} = {}): AppThunk =>
  (_dispatch, getState, {socket}) => {
    const session = selectOpenGig(getState());
    if (!session) {
      return;
    }
    const {bandId, setlistId, role, leaseId, position} = session;
    socket.send(
      role === 'leader' && leaseId
        ? {type: 'gig.lead', payload: {bandId, setlistId, leaseId, position, isTakeover}}
        : {type: 'gig.join', payload: {bandId, setlistId}},
    );
  };

/**
 * Opens setlistId unless it is missing or empty. A show that the app's end interrupted continues with its
 * snapshot and role. One that the user closed continues at its item, in a new snapshot, unless that was the last.
 */
export const openGig =
  (setlistId: string): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const nowMs = Date.now();
    const resumable = selectResumableGig(state, nowMs);
    const previous = resumable?.setlistId === setlistId ? resumable : null;
    const currentContent = selectSetlistContent(state, setlistId);
    if (previous?.isOpen) {
      dispatch(gigOpened({session: previous, songsById: state.gig.songsById}));
    } else if (currentContent?.items.length) {
      const {songsById, ...content} = createSnapshot(currentContent, selectSongsById(state));
      const position =
        previous && getAdjacentPosition(previous.content.items, previous.position, 1)
          ? remapPosition(previous.content.items, content.items, previous.position)
          : {itemId: content.items[0].id};
      const bandId = selectActiveBandId(state);
      dispatch(
        gigOpened({
          session: {
            bandId,
            setlistId,
            content,
            position,
            role: 'follower',
            isOpen: true,
            lastActiveMs: nowMs,
          },
          songsById,
        }),
      );
    } else {
      dispatch(gigClosed());
    }
  };

export const stopLeading =
  (): AppThunk =>
  (dispatch, getState, {socket}) => {
    const session = selectOpenGig(getState());
    if (session?.leaseId) {
      const {bandId, setlistId, leaseId} = session;
      socket.send({type: 'gig.release', payload: {bandId, setlistId, leaseId}});
      dispatch(gigRoleChanged({role: 'follower'}));
    }
  };

export const closeGig = (): AppThunk => dispatch => {
  dispatch(stopLeading());
  dispatch(gigClosed());
};

export const startLeading = (): AppThunk => dispatch => {
  dispatch(gigRoleChanged({role: 'leader', leaseId: createUuid()}));
  dispatch(syncGig({isTakeover: true}));
};

/** Moves a follower to the leader's position. A song that only the leader's snapshot has shows as a request. */
export const moveToLeader = (): AppThunk => (dispatch, getState) => {
  const session = selectOpenGig(getState());
  const leader = selectOtherLeader(getState());
  if (session?.role !== 'follower' || !leader) {
    return;
  }
  let {position} = leader;
  if (findItemIndex(session.content.items, position) === -1) {
    const currentItems = selectSetlistContent(getState(), session.setlistId)?.items ?? [];
    const requestedSongId =
      position.requestedSongId ?? currentItems[findItemIndex(currentItems, position)]?.songId;
    position = requestedSongId
      ? {itemId: session.position.itemId, requestedSongId}
      : session.position;
  }
  if (!isEqual(position, session.position)) {
    dispatch(gigMoved({position, isManual: false, nowMs: Date.now()}));
  }
};

export const startFollowing = (): AppThunk => dispatch => {
  dispatch(gigRoleChanged({role: 'follower'}));
  dispatch(moveToLeader());
};

export const moveGig =
  (position: GigPosition): AppThunk =>
  (dispatch, getState) => {
    dispatch(gigMoved({position, isManual: true, nowMs: Date.now()}));
    if (selectOpenGig(getState())?.role === 'leader') {
      dispatch(syncGig());
    }
  };

export const stepGig =
  (direction: Direction): AppThunk =>
  (dispatch, getState) => {
    const session = selectOpenGig(getState());
    const position =
      session && getAdjacentPosition(session.content.items, session.position, direction);
    if (position) {
      dispatch(moveGig(position));
    }
  };

/** Replaces the snapshot with the edited setlist, and stays on the same item where it still exists. */
export const applyGigUpdate = (): AppThunk => (dispatch, getState) => {
  const session = selectOpenGig(getState());
  const snapshot = selectGigUpdate(getState());
  if (session && snapshot) {
    const position = remapPosition(session.content.items, snapshot.items, session.position);
    dispatch(gigSnapshotReplaced({snapshot, position}));
    dispatch(moveToLeader());
    dispatch(syncGig());
  }
};
