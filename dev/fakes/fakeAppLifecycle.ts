import type {AppLifecycle} from '../../src/services/device/types';
import {createEmitter} from './createEmitter';

export function createFakeAppLifecycle(): AppLifecycle & {
  setIsInForeground(isInForeground: boolean): void;
} {
  const emitter = createEmitter<boolean>();
  let currentStatus = true;
  return {
    isInForeground: () => currentStatus,
    subscribe: emitter.subscribe,
    openSettings: async () => {},
    setIsInForeground(isInForeground) {
      currentStatus = isInForeground;
      emitter.emit(isInForeground);
    },
  };
}
