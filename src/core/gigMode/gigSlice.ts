import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {GigSnapshot} from '../../domain/gigMode';
import type {SetlistContent, SongsById} from '../../domain/setlists';
import type {GigLeader, GigPosition, GigStateEvent} from '../../services/api';
import {bandDropped} from '../resources/resourcesSlice';

/** A follower moves with the leader whenever there is one. */
export type GigRole = 'leader' | 'follower' | 'independent';

export interface GigSession {
  bandId: string;
  setlistId: string;
  content: SetlistContent;
  position: GigPosition;
  role: GigRole;
  /** Set from when this device asks to lead until the user stops leading. */
  leaseId?: string;
  /** Stays true when the app ends during the show. */
  isOpen: boolean;
  lastActiveMs: number;
}

export interface GigDisplay {
  lyricSize: number;
  areChordsHidden: boolean;
}

interface GigState {
  session: GigSession | null;
  /** The songs of session.content. They are a field of their own so that each is stored as one row. */
  songsById: SongsById;
  /** The newest gig.state of the session. It is null unless gig mode is on screen. */
  live: Pick<GigStateEvent, 'version' | 'leader'> | null;
  display: GigDisplay;
}

const initialState: GigState = {
  session: null,
  songsById: {},
  live: null,
  display: {lyricSize: 32, areChordsHidden: false},
};

function updateRole(session: GigSession, leader: GigLeader): void {
  const isOwnLease = leader.leaseId === session.leaseId;
  if (isOwnLease && session.role !== 'leader') {
    // The previous leader's last state arrived between the takeover and its confirmation.
    session.role = 'leader';
    session.position = leader.position;
  } else if (!isOwnLease && session.role === 'leader') {
    session.role = 'follower';
  }
}

export const gigSlice = createSlice({
  name: 'gig',
  initialState,
  reducers: {
    gigOpened(state, {payload}: PayloadAction<{session: GigSession; songsById: SongsById}>) {
      state.session = payload.session;
      state.songsById = payload.songsById;
      state.live = {version: 0};
    },
    gigClosed(state) {
      if (state.session) {
        Object.assign(state.session, {isOpen: false, role: 'follower', leaseId: undefined});
      }
      state.songsById = {};
      state.live = null;
    },
    /** isManual is false for a move that follows the leader. */
    gigMoved(
      {session, live},
      {payload}: PayloadAction<{position: GigPosition; isManual: boolean; nowMs: number}>,
    ) {
      if (!session) {
        return;
      }
      session.position = payload.position;
      session.lastActiveMs = payload.nowMs;
      if (payload.isManual && session.role === 'follower' && live?.leader) {
        session.role = 'independent';
      }
    },
    gigSnapshotReplaced(
      state,
      {payload}: PayloadAction<{snapshot: GigSnapshot; position: GigPosition}>,
    ) {
      const {songsById, ...content} = payload.snapshot;
      if (state.session) {
        Object.assign(state.session, {content, position: payload.position});
        state.songsById = songsById;
      }
    },
    gigRoleChanged({session}, {payload}: PayloadAction<Pick<GigSession, 'role' | 'leaseId'>>) {
      if (session) {
        session.role = payload.role;
        session.leaseId = payload.leaseId;
      }
    },
    gigStateReceived(state, {payload: {setlistId, version, leader}}: PayloadAction<GigStateEvent>) {
      const {session, live} = state;
      if (!live || session?.setlistId !== setlistId || version < live.version) {
        return;
      }
      state.live = {version, leader};
      if (leader) {
        updateRole(session, leader);
      }
    },
    gigDisplayChanged(state, {payload}: PayloadAction<Partial<GigDisplay>>) {
      Object.assign(state.display, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(bandDropped, (state, {payload}) =>
      state.session?.bandId === payload.bandId ? {...initialState, display: state.display} : state,
    ),
});

export const {
  gigOpened,
  gigClosed,
  gigMoved,
  gigSnapshotReplaced,
  gigRoleChanged,
  gigStateReceived,
  gigDisplayChanged,
} = gigSlice.actions;
