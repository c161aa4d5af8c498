import {createRange, extractThread, getEdgeSequence} from '../../domain/chat/messageRange';
import type {MessageRange, PageDirection, RangeScope} from '../../domain/chat/messageRange';
import type {ListMessagesApiArg, MessagePage} from '../../services/api';
import {callApi} from '../callApi';
import {runPull} from '../sync/syncThunks';
import type {AppThunk, RootState} from '../types';
import {selectChannel} from './chatSelectors';
import {
  changesLoaded,
  listRangeAddresses,
  pageLoaded,
  rangeLoaded,
  readMarksReceived,
  viewOpened,
} from './chatSlice';
import type {RangeAddress} from './chatSlice';

type PagePosition = Pick<ListMessagesApiArg, 'cursor' | 'afterSequence' | 'aroundId' | 'limit'>;

const selectRange = (state: RootState, {table, key}: RangeAddress): MessageRange | undefined =>
  state.chat[table][key] ?? undefined;

const fetchPage =
  (
    {bandId, channelId, parentId}: RangeScope,
    position: PagePosition = {},
  ): AppThunk<Promise<MessagePage>> =>
  async dispatch => {
    const page = await dispatch(
      callApi('listMessages', {bandId, channelId, parentId, includeReplies: true, ...position}),
    );
    if (page.readMarks) {
      dispatch(readMarksReceived(page.readMarks));
    }
    return page;
  };

const loadRange =
  (address: RangeAddress, scope: RangeScope, aroundId?: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const range = createRange(scope, await dispatch(fetchPage(scope, {aroundId})));
    dispatch(rangeLoaded({address, range}));
    // A live event that arrived during the request found no range to join.
    if ((selectChannel(getState(), scope.channelId)?.lastMessageVersion ?? 0) > range.version) {
      await dispatch(fetchChanges(address, range));
    }
  };

/** Returns whether the range is now current. */
const fetchChanges =
  (
    address: RangeAddress,
    {bandId, channelId, version: afterVersion}: MessageRange,
  ): AppThunk<Promise<boolean>> =>
  async dispatch => {
    const changes = await dispatch(
      callApi('listMessageChanges', {bandId, channelId, afterVersion}),
    );
    dispatch(changesLoaded({address, afterVersion, changes}));
    return !changes.hasMore;
  };

/** Brings one range up to its channel's lastMessageVersion. A range more than one page behind is replaced. */
const refreshRange =
  (address: RangeAddress, channelId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const channel = selectChannel(getState(), channelId);
    const range = selectRange(getState(), address);
    if (!channel || (!range && address.table === 'views')) {
      return;
    }
    const scope = range ?? {bandId: channel.bandId, channelId};
    if (channel.lastMessageVersion === 0 && !range) {
      dispatch(
        rangeLoaded({
          address,
          range: createRange(scope, {items: [], hasNewer: false, version: channel.version}),
        }),
      );
    } else if (!range || range.isExpired) {
      await dispatch(loadRange(address, scope));
    } else if (
      range.version < channel.lastMessageVersion &&
      !(await dispatch(fetchChanges(address, range)))
    ) {
      await dispatch(loadRange(address, scope));
    }
  };

/** Refreshes the cache and the open views of channelId. It never rejects. */
export const syncChannel = (channelId: string) =>
  runPull(`channel/${channelId}`, async (dispatch, getState) => {
    const addresses = listRangeAddresses(getState().chat, channelId);
    await Promise.all(addresses.map(address => dispatch(refreshRange(address, channelId))));
  });

function findCachedRange(state: RootState, {channelId, parentId}: RangeScope, messageId?: string) {
  const cache = state.chat.caches[channelId] as MessageRange | undefined;
  const views = parentId ? Object.values(state.chat.views) : [];
  const sources = [cache, ...views].filter(
    (range): range is MessageRange =>
      range?.channelId === channelId && !range.parentId && !range.hasNewer,
  );
  return sources
    .map(range => (parentId ? extractThread(range, parentId) : range))
    .find(range => range && (!messageId || range.messages.some(({id}) => id === messageId)));
}

/** Fills the view key with the latest messages, or with those around messageId, from the cache where it can. */
export const openView =
  (key: string, scope: RangeScope, messageId?: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const range = findCachedRange(getState(), scope, messageId);
    dispatch(viewOpened({key, range}));
    if (!range) {
      await dispatch(loadRange({table: 'views', key}, scope, messageId));
      return;
    }
    if (!getState().connection.hasNetwork) {
      return;
    }
    dispatch(syncChannel(scope.channelId));
    if (scope.parentId) {
      // Only a page of the thread carries its read marks.
      dispatch(
        runPull(`thread/${scope.parentId}`, async () => {
          await dispatch(fetchPage(scope, {limit: 2}));
        }),
      );
    }
  };

export const loadPage =
  (key: string, direction: PageDirection): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const address: RangeAddress = {table: 'views', key};
    const range = selectRange(getState(), address);
    const edgeSequence = range && getEdgeSequence(range, direction);
    if (!range || edgeSequence === undefined) {
      return;
    }
    const position =
      direction === 'older' ? {cursor: String(edgeSequence)} : {afterSequence: edgeSequence};
    const page = await dispatch(fetchPage(range, position));
    dispatch(pageLoaded({address, direction, edgeSequence, page}));
    dispatch(syncChannel(range.channelId));
  };
