import type {Reducer} from '@reduxjs/toolkit';
import {persistReducer} from 'redux-persist';
import type {PersistConfig} from 'redux-persist';
import type {CacheStorage} from '../../services/device/types';
import {createRowStorage} from './createRowStorage';
import type {RowLayout} from './createRowStorage';

/** The version of the stored format. Raising it requires a redux-persist migration. */
const STORAGE_FORMAT_VERSION = 1;

export interface PersistOptions extends RowLayout {
  transientFields?: string[];
}

export interface PersistTarget {
  cache: CacheStorage;
  onWriteError(error: Error): void;
}

export function persistSlice<State>(
  {cache, onWriteError}: PersistTarget,
  key: string,
  reducer: Reducer<State>,
  {transientFields, ...layout}: PersistOptions = {},
): Reducer<State> {
  const config: PersistConfig<State> & {deserialize: boolean} = {
    key,
    keyPrefix: '',
    version: STORAGE_FORMAT_VERSION,
    storage: createRowStorage(cache, layout),
    serialize: false,
    deserialize: false,
    blacklist: transientFields,
    // A timeout would treat a slow read as an empty store.
    timeout: 0,
    writeFailHandler: onWriteError,
  };
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}
