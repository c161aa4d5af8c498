import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../types';
import type {Resource, ResourceTable, ResourceType} from './types';

const emptyTable = {};

/** Empty when no band is open. */
export const selectActiveBandId = (state: RootState) => state.bands.activeBandId;

/** Returns the records of resourceType by ID, in the active band unless bandId is given. */
export function selectTable<Type extends ResourceType>(
  state: RootState,
  resourceType: Type,
  bandId = selectActiveBandId(state),
): ResourceTable<Type> {
  return (state.resources.records[bandId]?.[resourceType] ?? emptyTable) as ResourceTable<Type>;
}

export function selectRecord<Type extends ResourceType>(
  state: RootState,
  resourceType: Type,
  id: string | undefined,
): Resource<Type> | undefined {
  return id ? selectTable(state, resourceType)[id] : undefined;
}

/** Returns a memoized selector of the active band's records of resourceType, in no defined order. */
export function createRecordListSelector<Type extends ResourceType>(
  resourceType: Type,
): (state: RootState) => Resource<Type>[] {
  return createSelector([(state: RootState) => selectTable(state, resourceType)], table =>
    Object.values(table),
  );
}

export const selectIsActiveBandSynced = (state: RootState) =>
  selectActiveBandId(state) in state.resources.cursors;

export const selectIsAwaitingFirstSync = (state: RootState) =>
  selectActiveBandId(state) !== '' && !selectIsActiveBandSynced(state);

/** The version of the active band that the cached records cover. */
export const selectSyncedVersion = (state: RootState) =>
  state.resources.cursors[selectActiveBandId(state)]?.version ?? 0;
