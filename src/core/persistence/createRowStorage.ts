import {chunk, fromPairs, setWith, union} from 'lodash';
import type {Storage} from 'redux-persist';
import type {CacheStorage} from '../../services/device/types';

/** Stays below SQLite's limit on bound parameters. */
const BATCH_SIZE = 500;

export interface RowLayout {
  /**
   * How many levels of each field are split into rows. With {records: 2}, records[a][b] is one row.
   * Any other field is one row.
   */
  depths?: Record<string, number>;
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

/** Adds the rows that differ between previous and next. Reducers keep unchanged objects, so identity decides. */
function collectChanges(
  path: string[],
  depth: number,
  previous: unknown,
  next: unknown,
  changes: RowChanges,
) {
  if (previous === next) {
    return;
  }
  if (depth > 0) {
    const previousTree = (previous ?? {}) as Tree;
    const nextTree = (next ?? {}) as Tree;
    for (const name of union(Object.keys(previousTree), Object.keys(nextTree))) {
      if (previousTree[name] !== nextTree[name]) {
        collectChanges([...path, name], depth - 1, previousTree[name], nextTree[name], changes);
      }
    }
  } else if (next === undefined) {
    changes.removedKeys.push(JSON.stringify(path));
  } else {
    changes.writtenRows.push([JSON.stringify(path), JSON.stringify(next)]);
  }
}

/**
 * Returns a redux-persist storage engine for one slice, to be used with serialization off.
 * It stores the slice as rows keyed by their path, and writes only the rows that changed.
 */
export function createRowStorage(
  cache: CacheStorage,
  {depths = {}, checkpointField}: RowLayout,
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
      keys.forEach(key =>
        setWith(state, JSON.parse(key).slice(1), JSON.parse(values[key] ?? ''), Object),
      );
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
        depths[field] ?? 0,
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
