import {createSelector} from '@reduxjs/toolkit';
import {orderBy} from 'lodash';
import {calculateStreaks} from '../../domain/streaks';
import type {PracticeLog} from '../../services/api';
import {createOutboxSelector} from '../outbox/outboxSlice';
import type {OutboxItem} from '../outbox/types';
import {selectTable} from '../resources/resourceSelectors';
import type {RootState} from '../types';

/** A stored log, or a queued one with its outboxItem. */
export type PracticeRow = Omit<PracticeLog, 'userId' | 'version'> & {
  outboxItem?: OutboxItem<'practiceLog'>;
};

/** The user's stored and queued logs in the active band, newest first. */
export const selectPracticeRows = createSelector(
  [
    (state: RootState) => selectTable(state, 'practiceLogs'),
    createOutboxSelector('practiceLog'),
    createOutboxSelector('practiceLogDeletion'),
  ],
  (logsById, queuedLogs, queuedDeletions): PracticeRow[] => {
    // A pull can bring a log whose item is still in the outbox. Only an edit makes the item newer.
    const queuedRows = queuedLogs
      .filter(({payload}) => payload.isEdited || !(payload.id in logsById))
      .map(item => ({
        ...item.payload,
        bandId: item.bandId,
        createdAt: item.queuedAt,
        outboxItem: item,
      }));
    const replacedIds = [
      ...queuedRows.map(row => row.id),
      ...queuedDeletions.map(item => item.payload.id),
    ];
    const storedRows = Object.values(logsById).filter(log => !replacedIds.includes(log.id));
    const rows: PracticeRow[] = [...queuedRows, ...storedRows];
    return orderBy(rows, [row => row.date, row => Date.parse(row.createdAt)], ['desc', 'desc']);
  },
);

/** Every log counts towards streaks and totals, except one that the server refused. */
export const isCounted = (row: PracticeRow) => row.outboxItem?.sendState !== 'failed';

export const selectCountedLogs = createSelector([selectPracticeRows], rows =>
  rows.filter(isCounted),
);

/** today is the device's date, as YYYY-MM-DD. */
export const selectStreaks = createSelector(
  [selectCountedLogs, (_state: RootState, today: string) => today],
  (logs, today) =>
    calculateStreaks(
      logs.map(log => log.date),
      today,
    ),
);
