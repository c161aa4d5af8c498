import {get} from 'lodash';
import {api, createNoResponseError, hasErrorCode} from '../services/api';
import type {Operation, OperationArgs, OperationResult} from '../services/api';
import {reachabilityChanged} from './connection/connectionSlice';
import {bandDropped} from './resources/resourcesSlice';
import {sessionExpired} from './session/sessionSlice';
import {clearSession} from './session/sessionThunks';
import type {AppThunk} from './types';

type Initiate = (
  args: unknown,
  options: {track: boolean},
) => AppThunk<Promise<{data?: unknown; error?: unknown}>>;

/** Applies what error says about the session, the connection or the membership of bandId. */
const applyOutcome =
  (error: unknown, bandId: string | undefined): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const isReachable = !hasErrorCode(error, 'unreachable') && !hasErrorCode(error, 'timeout');
    if (isReachable !== getState().connection.isServerReachable) {
      dispatch(reachabilityChanged(isReachable));
    }
    if (hasErrorCode(error, 'unauthenticated')) {
      dispatch(sessionExpired());
    } else if (hasErrorCode(error, 'account_deleted')) {
      await dispatch(clearSession());
    } else if (hasErrorCode(error, 'membership_required') && bandId) {
      dispatch(dropBand(bandId));
    }
  };

/** Removes the data of bandId after its membership ended, and keeps its name for the explanation. */
export const dropBand =
  (bandId: string): AppThunk =>
  (dispatch, getState) => {
    const lostBandName = getState().resources.records[bandId]?.bands?.[bandId]?.name;
    if (lostBandName) {
      dispatch(bandDropped({bandId, lostBandName}));
    }
  };

/**
 * Calls an operation of the contract, and rejects with an ApiError. A response that arrives
 * after the session or the server changed is rejected too, so that it never reaches another user's
 * cache, and a token is never sent to another server.
 */
export function callApi<Name extends Operation>(
  operation: Name,
  args: OperationArgs<Name>,
): AppThunk<Promise<OperationResult<Name>>> {
  return async (dispatch, getState) => {
    const {serverUrl, token} = getState().session;
    const initiate = api.endpoints[operation].initiate as unknown as Initiate;
    const {data, error} = await dispatch(initiate(args, {track: false}));
    const {session} = getState();
    if (session.token !== token || session.serverUrl !== serverUrl) {
      throw createNoResponseError('session_changed', `session changed during ${operation}`);
    }
    if (error) {
      await dispatch(applyOutcome(error, get(args, 'bandId')));
      throw error;
    }
    dispatch(applyOutcome(undefined, undefined));
    return data as OperationResult<Name>;
  };
}
