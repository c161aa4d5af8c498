import {last} from 'lodash';
import {hasErrorCode} from '../../services/api';
import type {Changes} from '../../services/api';
import {callApi} from '../callApi';
import type {AppThunk} from '../types';
import {pullInterrupted, pullResumed} from './interruptedPullsSlice';

/** About 130 kB when compressed, which arrives within the request timeout at 40 kbit/s. */
const RESUMED_PAGE_BYTES = 512 * 1024;

/**
 * Returns every page of changes after firstCursor. When the network fails, the next call with that
 * cursor continues after the last page that arrived, and asks for small pages.
 */
export const fetchPages =
  (bandId: string, firstCursor: string | undefined): AppThunk<Promise<Changes[]>> =>
  async (dispatch, getState) => {
    const interrupted = getState().interruptedPulls[bandId];
    const isResumed = interrupted !== undefined && interrupted.firstCursor === firstCursor;
    const pages = isResumed ? [...interrupted.pages] : [];
    const pageBytes = isResumed ? RESUMED_PAGE_BYTES : undefined;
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
