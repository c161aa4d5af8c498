import {createSelector, createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {maxBy, omitBy, sortBy} from 'lodash';
import {selectActiveBandId} from '../resources/resourceSelectors';
import {bandDropped} from '../resources/resourcesSlice';
import type {RootState} from '../types';
import type {NewOutboxItem, OutboxItem, OutboxKind} from './types';

const initialState: {items: Record<string, OutboxItem>} = {items: {}};

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemQueued(state, {payload: item}: PayloadAction<NewOutboxItem & {queuedAt: string}>) {
      const lastSequence = maxBy(Object.values(state.items), 'sequence')?.sequence ?? 0;
      state.items[item.payload.id] = {...item, sequence: lastSequence + 1, sendState: 'pending'};
    },
    itemFailed(state, {payload: {id, errorCode}}: PayloadAction<{id: string; errorCode: string}>) {
      if (id in state.items) {
        Object.assign(state.items[id], {sendState: 'failed', errorCode});
      }
    },
    itemRetried(state, {payload: id}: PayloadAction<string>) {
      if (id in state.items) {
        Object.assign(state.items[id], {sendState: 'pending', errorCode: undefined});
      }
    },
    itemRemoved(state, {payload: id}: PayloadAction<string>) {
      delete state.items[id];
    },
  },
  extraReducers: builder =>
    builder.addCase(bandDropped, (state, {payload}) => {
      state.items = omitBy(state.items, item => item.bandId === payload.bandId);
    }),
});

export const {itemQueued, itemFailed, itemRetried, itemRemoved} = outboxSlice.actions;

/** All items of all bands, oldest first. */
export const selectOutboxItems = createSelector([(state: RootState) => state.outbox.items], items =>
  sortBy(Object.values(items), 'sequence'),
);

/** Returns a memoized selector of the active band's items of kind, oldest first. */
export function createOutboxSelector<Kind extends OutboxKind>(
  kind: Kind,
): (state: RootState) => OutboxItem<Kind>[] {
  return createSelector(
    [selectOutboxItems, selectActiveBandId],
    (items, bandId) =>
      items.filter(item => item.kind === kind && item.bandId === bandId) as OutboxItem<Kind>[],
  );
}
