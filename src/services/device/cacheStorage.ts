import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {CacheStorage} from './types';

export const cacheStorage: CacheStorage = createAsyncStorage('gigbag');
