import type {AppLifecycle} from '../../src/services/device/types';
import {createEmitter} from './createEmitter';

export function createFakeAppLifecycle(): AppLifecycle & {
  setIsInForeground(isInForeground: boolean): void;
} {
  const emitter = createEmitter<boolean>();
  let currentIsInForeground = true;
  return {
    isInForeground: () => currentIsInForeground,
    subscribe: emitter.subscribe,
    openSettings: async () => {},
    setIsInForeground(isInForeground) {
      currentIsInForeground = isInForeground;
      emitter.emit(isInForeground);
    },
  };
}
