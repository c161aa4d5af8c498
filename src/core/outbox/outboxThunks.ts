import {ApiError, getErrorCode} from '../../services/api';
import {selectIsSignedIn} from '../session/sessionSlice';
import type {AppThunk, RootState} from '../types';
import {outboxSenders} from './outboxSenders';
import {itemFailed, itemQueued, itemRemoved, selectOutboxItems} from './outboxSlice';
import type {NewOutboxItem, OutboxItem, OutboxKind} from './types';

/** Queues a write in place of any item with the same ID, and resolves when it is stored on the device. */
export const enqueueItem =
  (item: NewOutboxItem): AppThunk<Promise<void>> =>
  (dispatch, _getState, {flushStorage}) => {
    dispatch(itemQueued({...item, queuedAt: new Date().toISOString()}));
    return flushStorage();
  };

function selectNextItem(state: RootState): OutboxItem | undefined {
  const canSend = selectIsSignedIn(state) && state.connection.hasNetwork;
  return canSend ? selectOutboxItems(state).find(item => item.sendState === 'pending') : undefined;
}

function sendItem<Kind extends OutboxKind>(item: OutboxItem<Kind>): AppThunk<Promise<void>> {
  return outboxSenders[item.kind](item.bandId, item.payload);
}

/** Removes item, or fails it with errorCode, unless the user replaced it during its request. */
const settleItem =
  ({payload}: OutboxItem, errorCode?: string): AppThunk =>
  (dispatch, getState) => {
    const {id} = payload;
    if (getState().outbox.items[id]?.payload === payload) {
      // resource_deleted means that an earlier attempt stored the item, and it was deleted since.
      dispatch(
        errorCode && errorCode !== 'resource_deleted'
          ? itemFailed({id, errorCode})
          : itemRemoved(id),
      );
    }
  };

/** Sends the pending items in order. A refusal fails only its item; any other error holds the queue. */
export const drainOutbox =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, {tasks}) =>
    tasks.run('outbox', async () => {
      for (let item = selectNextItem(getState()); item; item = selectNextItem(getState())) {
        try {
          await dispatch(sendItem(item));
          dispatch(settleItem(item));
        } catch (error) {
          if (error instanceof ApiError && error.isRetryable) {
            return 'retry';
          }
          dispatch(settleItem(item, getErrorCode(error)));
        }
      }
    });
