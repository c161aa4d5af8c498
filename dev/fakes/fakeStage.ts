import {useEffect} from 'react';
import type {
  KeepAwake,
  KeyEvents,
  KeyListenerViewProps,
  NavigationKey,
} from '../../src/services/device/types';
import {createEmitter} from './createEmitter';

export function createFakeKeepAwake(): KeepAwake & {isActive(): boolean} {
  let holderCount = 0;
  return {
    acquire() {
      holderCount += 1;
      return () => {
        holderCount -= 1;
      };
    },
    isActive: () => holderCount > 0,
  };
}

export function createFakeKeyEvents(): KeyEvents & {pressKey(key: NavigationKey): void} {
  const emitter = createEmitter<NavigationKey>();
  function KeyListenerView({onKeyPress, children}: KeyListenerViewProps) {
    useEffect(() => emitter.subscribe(onKeyPress), [onKeyPress]);
    return children;
  }
  return {KeyListenerView, pressKey: emitter.emit};
}
