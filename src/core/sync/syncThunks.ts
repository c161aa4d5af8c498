import {ApiError, hasErrorCode} from '../../services/api';
import type {Changes} from '../../services/api';
import {BAND_LIST_KEY, bandListLoaded, syncFailed} from '../bands/bandsSlice';
import {callApi, dropBand} from '../callApi';
import {bandAdded, bandSynced, cursorReplaced} from '../resources/resourcesSlice';
import {selectIsSignedIn} from '../session/sessionSlice';
import type {AppThunk, RootState} from '../types';
import {fetchPages} from './fetchPages';

const selectBandIds = (state: RootState) => Object.keys(state.resources.records);

/** Runs pull, one at a time per key. It never rejects: a failure is recorded, and retried when it may pass. */
export const runPull =
  (key: string, pull: AppThunk<Promise<void>>): AppThunk<Promise<void>> =>
  (dispatch, getState, {tasks}) =>
    tasks.run(`pull/${key}`, async () => {
      if (!selectIsSignedIn(getState())) {
        return;
      }
      if (!getState().connection.hasNetwork) {
        dispatch(syncFailed({key, errorCode: 'unreachable'}));
        return;
      }
      try {
        await dispatch(pull);
      } catch (error) {
        if (!(error instanceof ApiError)) {
          throw error;
        }
        if (selectIsSignedIn(getState())) {
          dispatch(syncFailed({key, errorCode: error.code}));
        }
        return error.isRetryable && getState().connection.isInForeground ? 'retry' : undefined;
      }
    });

/**
 * Keeps expiredCursor until every slice has stored its replacement. Slices are stored separately,
 * and one that a crash left with the old data would never learn of it from a valid cursor.
 */
const replaceExpiredCache =
  (bandId: string, expiredCursor: string, pages: Changes[]): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {flushStorage}) => {
    const expiredPages = pages.map(page => ({...page, cursor: expiredCursor}));
    dispatch(bandSynced({bandId, pages: expiredPages, isReplacement: true}));
    await flushStorage();
    dispatch(cursorReplaced({bandId, expiredCursor, cursor: pages[pages.length - 1].cursor}));
  };

/** Applies all pages at once, so that after an expired cursor the old cache stays until it is replaced. */
const pullChanges =
  (bandId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const isCached = () => bandId in getState().resources.records;
    const selectCursor = () => getState().resources.cursors[bandId]?.cursor as string | undefined;
    if (!isCached()) {
      return;
    }
    const cursor = selectCursor();
    let isReplacement = cursor === undefined;
    const pages = await dispatch(fetchPages(bandId, cursor)).catch(error => {
      if (!hasErrorCode(error, 'cursor_expired')) {
        throw error;
      }
      isReplacement = true;
      return dispatch(fetchPages(bandId, undefined));
    });
    // The band may have been dropped, or dropped and joined again, during the pull.
    if (!isCached() || selectCursor() !== cursor) {
      return;
    }
    if (isReplacement && cursor !== undefined) {
      await dispatch(replaceExpiredCache(bandId, cursor, pages));
    } else {
      dispatch(bandSynced({bandId, pages, isReplacement}));
    }
  };

const pullBandList = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  // Only what was true when the request started is compared: the response may predate a join or a leave.
  const knownBandIds = selectBandIds(getState());
  const {items: bands} = await dispatch(callApi('listBands', undefined));
  knownBandIds
    .filter(id => !bands.some(band => band.id === id))
    .forEach(id => dispatch(dropBand(id)));
  bands.filter(band => !knownBandIds.includes(band.id)).forEach(band => dispatch(bandAdded(band)));
  dispatch(bandListLoaded());
  await Promise.all(selectBandIds(getState()).map(bandId => dispatch(syncBand(bandId))));
};

export const syncBand = (bandId: string) => runPull(bandId, pullChanges(bandId));

export const syncAllBands = () => runPull(BAND_LIST_KEY, pullBandList());
