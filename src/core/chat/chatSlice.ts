import {createSlice, original} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {isEqual} from 'lodash';
import {applyLiveMessage, mergeReadMarks, mergeSummary} from '../../domain/chat/channelSummary';
import type {CachedChannel} from '../../domain/chat/channelSummary';
import {
  extendRange,
  getEdgeSequence,
  mergeMessages,
  trimRange,
} from '../../domain/chat/messageRange';
import type {MessageRange, PageDirection} from '../../domain/chat/messageRange';
import type {
  Channel,
  Message,
  MessageChanges,
  MessagePage,
  ReadFrame,
  ReadMark,
} from '../../services/api';
import {bandDropped, bandSynced} from '../resources/resourcesSlice';

type Table<Value> = Record<string, Value>;

/**
 * "caches" holds the latest messages of each channel, by channel ID, and is bounded and stored.
 * "views" holds what an open screen shows, by a key of that screen, and grows as the user scrolls.
 */
export interface RangeAddress {
  table: 'caches' | 'views';
  key: string;
}

interface ChatState {
  channels: Table<CachedChannel>;
  caches: Table<MessageRange>;
  /** A view is null from the opening of its screen until its first page arrives. */
  views: Table<MessageRange | null>;
  /** By parent message ID. */
  threadReadMarks: Table<ReadMark[]>;
  /** The read marks that the server has yet to get, by parent message ID or channel ID. */
  unsentReads: Table<ReadFrame>;
}

const initialState: ChatState = {
  channels: {},
  caches: {},
  views: {},
  threadReadMarks: {},
  unsentReads: {},
};

export function listRangeAddresses(state: ChatState, channelId: string): RangeAddress[] {
  const viewKeys = Object.keys(state.views).filter(
    key => state.views[key]?.channelId === channelId,
  );
  return [
    {table: 'caches', key: channelId},
    ...viewKeys.map(key => ({table: 'views' as const, key})),
  ];
}

/** Ignores a range whose channel is gone or whose screen has closed since it was requested. */
function storeRange(state: ChatState, {table, key}: RangeAddress, range: MessageRange) {
  if (range.channelId in state.channels && (table === 'caches' || key in state.views)) {
    state[table][key] = table === 'caches' ? trimRange(range) : range;
  }
}

/** Passes update the plain range, since reading thousands of messages through a draft is slow. */
function updateRange(
  state: ChatState,
  address: RangeAddress,
  update: (range: MessageRange) => MessageRange,
) {
  const range = original(state)[address.table][address.key];
  if (range) {
    storeRange(state, address, update(range));
  }
}

function storeSummary(state: ChatState, cached: CachedChannel | undefined, summary: Channel) {
  const merged = mergeSummary(cached, summary);
  if (!isEqual(merged, cached)) {
    state.channels[summary.id] = merged;
  }
}

function storeReadMark(state: ChatState, mark: ReadMark) {
  if (mark.parentId) {
    state.threadReadMarks[mark.parentId] = mergeReadMarks(
      ...(state.threadReadMarks[mark.parentId] ?? []),
      mark,
    );
  } else if (mark.channelId in state.channels) {
    const channel = state.channels[mark.channelId];
    channel.readMarks = mergeReadMarks(...channel.readMarks, mark);
  }
}

function removeChannel(state: ChatState, channelId: string) {
  listRangeAddresses(state, channelId).forEach(({table, key}) => delete state[table][key]);
  delete state.channels[channelId];
}

function listBandChannels(state: ChatState, bandId: string): CachedChannel[] {
  return Object.values(original(state).channels).filter(channel => channel.bandId === bandId);
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    channelSaved(state, {payload}: PayloadAction<Channel>) {
      storeSummary(state, original(state).channels[payload.id], payload);
    },
    channelDeleted(state, {payload: channelId}: PayloadAction<string>) {
      removeChannel(state, channelId);
    },
    /** A live event, or the response to the app's own write. */
    messageReceived(state, {payload: message}: PayloadAction<Message>) {
      const channel = original(state).channels[message.channelId];
      if (channel) {
        state.channels[channel.id] = applyLiveMessage(channel, message);
        for (const address of listRangeAddresses(original(state), channel.id)) {
          updateRange(state, address, range => mergeMessages(range, [message]));
        }
      }
    },
    viewOpened(state, {payload}: PayloadAction<{key: string; range?: MessageRange}>) {
      state.views[payload.key] = payload.range ?? null;
    },
    viewClosed(state, {payload: key}: PayloadAction<string>) {
      delete state.views[key];
    },
    rangeLoaded(state, {payload}: PayloadAction<{address: RangeAddress; range: MessageRange}>) {
      storeRange(state, payload.address, payload.range);
    },
    pageLoaded(
      state,
      {
        payload,
      }: PayloadAction<{
        address: RangeAddress;
        direction: PageDirection;
        edgeSequence: number;
        page: MessagePage;
      }>,
    ) {
      const {address, direction, edgeSequence, page} = payload;
      updateRange(state, address, range =>
        getEdgeSequence(range, direction) === edgeSequence
          ? extendRange(range, direction, page)
          : range,
      );
    },
    changesLoaded(
      state,
      {
        payload,
      }: PayloadAction<{address: RangeAddress; afterVersion: number; changes: MessageChanges}>,
    ) {
      const {address, afterVersion, changes} = payload;
      updateRange(state, address, range => ({
        ...mergeMessages(range, changes.items),
        // A page that arrived during the request may have moved the range back.
        version: range.version >= afterVersion ? changes.version : range.version,
      }));
    },
    readMarksReceived(state, {payload: marks}: PayloadAction<ReadMark[]>) {
      marks.forEach(mark => storeReadMark(state, mark));
    },
    messageRead(state, {payload: {mark, read}}: PayloadAction<{mark: ReadMark; read: ReadFrame}>) {
      storeReadMark(state, mark);
      state.unsentReads[mark.parentId ?? mark.channelId] = read;
    },
    readSent(
      state,
      {payload: {scopeId, messageId}}: PayloadAction<{scopeId: string; messageId: string}>,
    ) {
      if (state.unsentReads[scopeId]?.messageId === messageId) {
        delete state.unsentReads[scopeId];
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(bandSynced, (state, {payload: {bandId, pages, isReplacement}}) => {
        const {channels: summaries, version} = pages[pages.length - 1];
        for (const cached of listBandChannels(state, bandId)) {
          if (
            !summaries.some(({id}) => id === cached.id) &&
            (isReplacement || cached.version <= version)
          ) {
            removeChannel(state, cached.id);
          } else if (isReplacement) {
            for (const address of listRangeAddresses(original(state), cached.id)) {
              updateRange(state, address, range => ({...range, isExpired: true}));
            }
          }
        }
        for (const summary of summaries) {
          storeSummary(
            state,
            isReplacement ? undefined : original(state).channels[summary.id],
            summary,
          );
        }
      })
      .addCase(bandDropped, (state, {payload: {bandId}}) => {
        listBandChannels(state, bandId).forEach(channel => removeChannel(state, channel.id));
      }),
});

export const {
  channelSaved,
  channelDeleted,
  messageReceived,
  viewOpened,
  viewClosed,
  rangeLoaded,
  pageLoaded,
  changesLoaded,
  readMarksReceived,
  messageRead,
  readSent,
} = chatSlice.actions;
