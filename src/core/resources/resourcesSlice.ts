import {createSlice, original} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {isEqual} from 'lodash';
import type {Changes, Deletion} from '../../services/api';
import type {BandTables, Resource, ResourceType} from './types';

interface ResourcesState {
  /** Keyed by band ID. */
  records: Record<string, BandTables>;
  /** Keyed by band ID. A band without a cursor has not finished its first sync. */
  cursors: Record<string, Pick<Changes, 'cursor' | 'version'>>;
}

export interface BandSynced {
  bandId: string;
  /** The pages of one pull, oldest first. There is at least one. */
  pages: Changes[];
  /** Whether the pages hold the whole band, as after a first sync or an expired cursor. */
  isReplacement: boolean;
}

type RecordsSaved = {
  [Type in ResourceType]: {bandId: string; resourceType: Type; records: Resource<Type>[]};
}[ResourceType];

type VersionedRecord = {id: string; version: number};
type Tables = Record<string, Record<string, VersionedRecord> | undefined>;

/** Returns tables with the changes applied. It copies plain objects, which is faster than drafting each record. */
function applyChanges(
  tables: Tables,
  resources: Record<string, VersionedRecord[]>,
  deletions: Deletion[],
): Tables {
  const copiedTables: Record<string, Record<string, VersionedRecord>> = {};
  const getTable = (resourceType: string) =>
    (copiedTables[resourceType] ??= {...tables[resourceType]});
  for (const [resourceType, records] of Object.entries(resources)) {
    for (const record of records) {
      const cached = tables[resourceType]?.[record.id];
      // The response to the app's own write can be newer than a pull that was already under way.
      // The next pull repeats that response, and keeping the cached object saves a render and a write.
      if (record.version >= (cached?.version ?? 0) && !isEqual(record, cached)) {
        getTable(resourceType)[record.id] = record;
      }
    }
  }
  deletions.forEach(({resourceType, id}) => delete getTable(resourceType)[id]);
  return Object.keys(copiedTables).length > 0 ? {...tables, ...copiedTables} : tables;
}

const initialState: ResourcesState = {records: {}, cursors: {}};

export const resourcesSlice = createSlice({
  name: 'resources',
  initialState,
  reducers: {
    /** The user is a member of band, whose other records the first sync brings. */
    bandAdded(state, {payload: band}: PayloadAction<Resource<'bands'>>) {
      state.records[band.id] ??= {bands: {[band.id]: band}};
    },
    /** lostBandName is set when the user did not end the membership on this device. */
    bandDropped(state, {payload}: PayloadAction<{bandId: string; lostBandName?: string}>) {
      delete state.records[payload.bandId];
      delete state.cursors[payload.bandId];
    },
    bandSynced(state, {payload: {bandId, pages, isReplacement}}: PayloadAction<BandSynced>) {
      state.records[bandId] = pages.reduce<Tables>(
        (tables, page) => applyChanges(tables, page.resources, page.deletions),
        isReplacement ? {} : original(state).records[bandId],
      ) as BandTables;
      const {cursor, version} = pages[pages.length - 1];
      if (isReplacement || state.cursors[bandId]?.cursor !== cursor) {
        state.cursors[bandId] = {cursor, version};
      }
    },
    cursorReplaced(
      state,
      {payload}: PayloadAction<{bandId: string; expiredCursor: string; cursor: string}>,
    ) {
      if (state.cursors[payload.bandId]?.cursor === payload.expiredCursor) {
        state.cursors[payload.bandId].cursor = payload.cursor;
      }
    },
    /** Stores the response to a write, unless a pull has already covered it or the band is dropped. */
    recordsSaved(state, {payload: {bandId, resourceType, records}}: PayloadAction<RecordsSaved>) {
      const tables = original(state).records[bandId];
      const coveredVersion = state.cursors[bandId]?.version ?? 0;
      const newRecords = (records as VersionedRecord[]).filter(
        record => record.version > coveredVersion,
      );
      if (tables) {
        state.records[bandId] = applyChanges(
          tables,
          {[resourceType]: newRecords},
          [],
        ) as BandTables;
      }
    },
    recordsDeleted(
      state,
      {payload: {bandId, deletions}}: PayloadAction<{bandId: string; deletions: Deletion[]}>,
    ) {
      const tables = original(state).records[bandId];
      if (tables) {
        state.records[bandId] = applyChanges(tables, {}, deletions) as BandTables;
      }
    },
  },
});

export const {bandAdded, bandDropped, bandSynced, cursorReplaced, recordsSaved, recordsDeleted} =
  resourcesSlice.actions;
