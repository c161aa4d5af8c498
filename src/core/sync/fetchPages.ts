import {last} from 'lodash';
import {hasErrorCode} from '../../services/api';
import type {Changes} from '../../services/api';
import {callApi} from '../callApi';
import type {AppThunk} from '../types';
import {pullInterrupted, pullResumed} from './interruptedPullsSlice';

/** Holds a band with 2,000 songs. Compressed to about 2 MB, it meets the request timeout at 550 kbit/s. */
const LARGE_PAGE_BYTES = 8 * 1024 * 1024;

/**
 * Returns every page of changes after firstCursor. When the network fails, the next call with that
 * cursor continues after the last page that arrived, with the server's small default pages.
 */
export const fetchPages =
  (bandId: string, firstCursor: string | undefined): AppThunk<Promise<Changes[]>> =>
  async (dispatch, getState) => {
    const interrupted = getState().interruptedPulls[bandId];
    const isResumed = interrupted !== undefined && interrupted.firstCursor === firstCursor;
    const pages = isResumed ? [...interrupted.pages] : [];
    const pageBytes = isResumed ? undefined : LARGE_PAGE_BYTES;
    if (isResumed) {
      dispatch(pullResumed(bandId));
    }
    try {
      do {
        const cursor = last(pages)?.cursor ?? firstCursor;
        pages.push(await dispatch(callApi('listChanges', {bandId, cursor, pageBytes})));
      } while (last(pages)?.hasMore);
      return pages;
    } catch (error) {
      if (hasErrorCode(error, 'timeout') || hasErrorCode(error, 'unreachable')) {
        dispatch(pullInterrupted({bandId, firstCursor, pages}));
      }
      throw error;
    }
  };
