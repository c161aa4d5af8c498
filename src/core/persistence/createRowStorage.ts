import {chunk, fromPairs, groupBy, setWith, union, updateWith} from 'lodash';
import type {Storage} from 'redux-persist';
import type {CacheStorage} from '../../services/device/types';

/** Stays below SQLite's limit on bound parameters. */
const BATCH_SIZE = 500;
/** A bucket reaches Android's limit of 2 MB for a value only in a table of more than about 100 MB. */
const BUCKET_COUNT = 128;

export interface RowLayout {
  /**
   * How many levels of each field are split into rows. With {records: 2}, records[a][b] is one row.
   * Any other field is one row.
   */
  depths?: Record<string, number>;
  /**
   * The field whose last level is hashed into BUCKET_COUNT rows, because reading one row for each of
   * thousands of records delays the start.
   */
  bucketedField?: string;
  /**
   * The field that states what the other fields cover, such as sync cursors. Its rows are written last
   * and removed first, so a crash between writes skips nothing. It is discarded when any row is
   * unreadable, which makes the app fetch the data again.
   */
  checkpointField?: string;
}

type Tree = Record<string, unknown>;

interface RowChanges {
  writtenRows: [key: string, value: string][];
  removedKeys: string[];
}

/** The slice key, the field and the names below it. A bucket's path ends in its index. */
type RowPath = (string | number)[];

/** This function is part of the stored format. */
function getBucketIndex(name: string): number {
  let hash = 0;
  for (let index = 0; index < name.length; index++) {
    hash = (hash * 65_599 + name.charCodeAt(index)) % 1_000_003;
  }
  return hash % BUCKET_COUNT;
}

/** An undefined value removes the row. */
function addRowChange(path: RowPath, value: unknown, changes: RowChanges) {
  if (value === undefined) {
    changes.removedKeys.push(JSON.stringify(path));
  } else {
    changes.writtenRows.push([JSON.stringify(path), JSON.stringify(value)]);
  }
}

/** Adds each bucket of table that holds, or held, one of changedNames. */
function addBucketChanges(path: RowPath, table: Tree, changedNames: string[], changes: RowChanges) {
  const entriesByBucket = groupBy(Object.entries(table), ([name]) => getBucketIndex(name));
  for (const bucketIndex of new Set(changedNames.map(getBucketIndex))) {
    const entries = entriesByBucket[bucketIndex];
    addRowChange([...path, bucketIndex], entries && fromPairs(entries), changes);
  }
}

/** Adds the rows that differ between previous and next. Reducers keep unchanged objects, so identity decides. */
function collectChanges(
  path: RowPath,
  {depth, isBucketed}: {depth: number; isBucketed: boolean},
  previous: unknown,
  next: unknown,
  changes: RowChanges,
) {
  if (previous === next) {
    return;
  }
  if (depth === 0) {
    addRowChange(path, next, changes);
    return;
  }
  const previousTree = (previous ?? {}) as Tree;
  const nextTree = (next ?? {}) as Tree;
  const changedNames = union(Object.keys(previousTree), Object.keys(nextTree)).filter(
    name => previousTree[name] !== nextTree[name],
  );
  if (depth === 1 && isBucketed) {
    addBucketChanges(path, nextTree, changedNames, changes);
    return;
  }
  const childLayout = {depth: depth - 1, isBucketed};
  for (const name of changedNames) {
    collectChanges([...path, name], childLayout, previousTree[name], nextTree[name], changes);
  }
}

function insertRow(state: Tree, [, ...path]: RowPath, value: unknown) {
  if (typeof path[path.length - 1] === 'number') {
    updateWith(state, path.slice(0, -1), (table = {}) => Object.assign(table, value), Object);
  } else {
    setWith(state, path, value, Object);
  }
}

/**
 * Returns a redux-persist storage engine for one slice, to be used with serialization off.
 * It stores the slice as rows keyed by their path, and writes only the rows that changed.
 */
export function createRowStorage(
  cache: CacheStorage,
  {depths = {}, bucketedField, checkpointField}: RowLayout,
): Storage {
  let storedState: Tree = {};
  let lastWrite: Promise<void> = Promise.resolve();

  async function removeRows(keys: string[]) {
    for (const batch of chunk(keys, BATCH_SIZE)) {
      await cache.removeMany(batch);
    }
  }

  /** Adds the rows of keys to state, and returns the keys of those that are unreadable. */
  async function readRows(keys: string[], state: Tree): Promise<string[]> {
    try {
      const values = await cache.getMany(keys);
      keys.forEach(key => insertRow(state, JSON.parse(key), JSON.parse(values[key] ?? '')));
      return [];
    } catch {
      return keys.length === 1
        ? keys
        : (await Promise.all(keys.map(key => readRows([key], state)))).flat();
    }
  }

  async function readState(sliceKey: string): Promise<Tree | undefined> {
    const getPrefix = (...path: string[]) => JSON.stringify([sliceKey, ...path]).slice(0, -1);
    const slicePrefix = getPrefix();
    const keys = (await cache.getAllKeys()).filter(key => key.startsWith(slicePrefix));
    const state: Tree = {};
    const unreadableKeys = (
      await Promise.all(chunk(keys, BATCH_SIZE).map(batch => readRows(batch, state)))
    ).flat();
    if (checkpointField && unreadableKeys.length > 0) {
      delete state[checkpointField];
      await removeRows([
        ...keys.filter(key => key.startsWith(getPrefix(checkpointField))),
        ...unreadableKeys,
      ]);
    }
    storedState = state;
    return keys.length > 0 ? state : undefined;
  }

  async function writeState(sliceKey: string, state: Tree) {
    const data: RowChanges = {writtenRows: [], removedKeys: []};
    const checkpoint: RowChanges = {writtenRows: [], removedKeys: []};
    for (const field of union(Object.keys(storedState), Object.keys(state))) {
      const changes = field === checkpointField ? checkpoint : data;
      collectChanges(
        [sliceKey, field],
        {depth: depths[field] ?? 0, isBucketed: field === bucketedField},
        storedState[field],
        state[field],
        changes,
      );
    }
    await removeRows([...checkpoint.removedKeys, ...data.removedKeys]);
    for (const batch of chunk([...data.writtenRows, ...checkpoint.writtenRows], BATCH_SIZE)) {
      await cache.setMany(fromPairs(batch));
    }
    storedState = state;
  }

  function enqueueWrite(sliceKey: string, state: Tree): Promise<void> {
    // redux-persist mutates the object that it passes. After a failed write, the next one includes its rows.
    const snapshot = {...state};
    const write = () => writeState(sliceKey, snapshot);
    lastWrite = lastWrite.then(write, write);
    return lastWrite;
  }

  return {
    getItem: readState,
    setItem: enqueueWrite,
    removeItem: sliceKey => enqueueWrite(sliceKey, {}),
  };
}
