import {xor} from 'lodash';
import {splitFee} from '../../domain/kitty';
import {createAlreadyStoredError} from '../../services/api';
import type {
  CreateKittyEntryRequest,
  KittyEntry,
  SplitKittyFeeRequest,
  UpdateKittyEntryRequest,
} from '../../services/api';
import {callApi} from '../callApi';
import {enqueueItem} from '../outbox/outboxThunks';
import {selectActiveBandId} from '../resources/resourceSelectors';
import {recordsDeleted, recordsSaved} from '../resources/resourcesSlice';
import type {AppThunk} from '../types';

export const addKittyEntry =
  (payload: CreateKittyEntryRequest): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(enqueueItem({kind: 'kittyEntry', bandId: selectActiveBandId(getState()), payload}));

export const setKittyEntryStatus =
  (
    {bandId, id: entryId}: KittyEntry,
    status: UpdateKittyEntryRequest['status'],
  ): AppThunk<Promise<void>> =>
  async dispatch => {
    const entry = await dispatch(
      callApi('updateKittyEntry', {bandId, entryId, updateKittyEntryRequest: {status}}),
    );
    dispatch(recordsSaved({bandId, resourceType: 'kittyEntries', records: [entry]}));
  };

/** A queued entry is replaced by a queued deletion, because an earlier attempt may have stored it. */
export const withdrawKittyEntry =
  ({bandId, id: entryId, description}: KittyEntry): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (entryId in getState().outbox.items) {
      await dispatch(
        enqueueItem({kind: 'kittyEntryDeletion', bandId, payload: {id: entryId, description}}),
      );
      return;
    }
    const deletion = await dispatch(callApi('deleteKittyEntry', {bandId, entryId}));
    dispatch(recordsDeleted({bandId, deletions: [deletion]}));
  };

export const splitKittyFee =
  (splitKittyFeeRequest: SplitKittyFeeRequest): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const bandId = selectActiveBandId(getState());
    const {items} = await dispatch(callApi('splitKittyFee', {bandId, splitKittyFeeRequest}));
    dispatch(recordsSaved({bandId, resourceType: 'kittyEntries', records: items}));
    const {id, feeMinor, payeeIds} = splitKittyFeeRequest;
    const shares = items.filter(entry => entry.payeeId);
    const storedPayeeIds = shares.map(share => share.payeeId);
    if (
      xor(storedPayeeIds, payeeIds).length > 0 ||
      shares[0].amountMinor !== splitFee(feeMinor, payeeIds.length).shareMinor
    ) {
      throw createAlreadyStoredError(id);
    }
  };
