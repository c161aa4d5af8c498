import {createSelector} from '@reduxjs/toolkit';
import {orderBy} from 'lodash';
import {calculateTotals} from '../../domain/kitty';
import type {KittyEntry} from '../../services/api';
import {selectActiveBand} from '../bands/bandSelectors';
import {createOutboxSelector} from '../outbox/outboxSlice';
import type {OutboxItem} from '../outbox/types';
import {createRecordListSelector, selectTable} from '../resources/resourceSelectors';
import {selectUserId} from '../session/sessionSlice';
import type {RootState} from '../types';

/** A stored entry, or a queued one with its outboxItem. */
export type LedgerRow = KittyEntry & {outboxItem?: OutboxItem<'kittyEntry'>};

/** The fallback applies only while the band closes. */
export const selectCurrency = (state: RootState) => selectActiveBand(state)?.currency ?? 'USD';

const selectUnorderedEntries = createRecordListSelector('kittyEntries');

/** The entries that the server has, newest first. */
export const selectKittyEntries = createSelector([selectUnorderedEntries], entries =>
  orderBy(entries, [entry => entry.date, entry => Date.parse(entry.createdAt)], ['desc', 'desc']),
);

const selectWithdrawals = createOutboxSelector('kittyEntryDeletion');

/** The oldest queued withdrawal that the server refused. */
export const selectFailedWithdrawal = (state: RootState) =>
  selectWithdrawals(state).find(item => item.sendState === 'failed');

/** The queued entries, newest first, and then the stored ones, without those that are being withdrawn. */
export const selectLedgerRows = createSelector(
  [
    selectKittyEntries,
    (state: RootState) => selectTable(state, 'kittyEntries'),
    createOutboxSelector('kittyEntry'),
    selectWithdrawals,
    selectUserId,
  ],
  (entries, entriesById, outboxItems, withdrawals, userId): LedgerRow[] => {
    // A pull can bring an entry before the response that removes it from the outbox.
    const queuedRows = outboxItems
      .filter(item => !(item.payload.id in entriesById))
      .map((item): LedgerRow => ({
        ...item.payload,
        bandId: item.bandId,
        status: 'pending',
        createdBy: userId,
        createdAt: item.queuedAt,
        version: 0,
        outboxItem: item,
      }));
    const isBeingWithdrawn = ({id, status}: KittyEntry) =>
      status === 'pending' &&
      withdrawals.some(item => item.payload.id === id && item.sendState === 'pending');
    return [...queuedRows.reverse(), ...entries.filter(entry => !isBeingWithdrawn(entry))];
  },
);

export const selectKittyBalance = createSelector(
  [selectUnorderedEntries],
  entries => calculateTotals(entries).balanceMinor,
);

/** The number of entries that wait for an admin. */
export const selectPendingEntryCount = createSelector(
  [selectUnorderedEntries],
  entries => entries.filter(entry => entry.status === 'pending').length,
);

export const selectEventLedgerRows = createSelector(
  [selectLedgerRows, (_state: RootState, eventId: string | undefined) => eventId],
  (rows, eventId) =>
    rows.filter(
      row => eventId !== undefined && row.eventId === eventId && row.status !== 'rejected',
    ),
);
