import {useEffect} from 'react';
import {View} from 'react-native';
import {getAssetByID} from 'react-native-web/dist/modules/AssetRegistry';
import type {
  Assets,
  KeepAwake,
  KeyEvents,
  KeyListenerViewProps,
  NavigationKey,
} from '../../src/services/device/types';

const NAVIGATION_KEYS: NavigationKey[] = [
  'ArrowUp',
  'ArrowDown',
  'ArrowLeft',
  'ArrowRight',
  'PageUp',
  'PageDown',
];

export const browserAssets: Assets = {
  async readFont(asset) {
    const {httpServerLocation, name, type} = getAssetByID(asset);
    return new Uint8Array(
      await (await fetch(`${httpServerLocation}/${name}.${type}`)).arrayBuffer(),
    );
  },
};

export const browserKeepAwake: KeepAwake = {
  acquire() {
    // A browser refuses the lock to a hidden page.
    const lock = navigator.wakeLock.request().catch(() => null);
    return () => lock.then(sentinel => sentinel?.release());
  },
};

function KeyListenerView({onKeyPress, ...viewProps}: KeyListenerViewProps) {
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent) {
      const key = NAVIGATION_KEYS.find(candidate => candidate === event.key);
      // On a phone, an open sheet takes the focus from this view.
      if (key && !event.repeat && !document.querySelector('[aria-modal="true"]')) {
        event.preventDefault();
        onKeyPress(key);
      }
    }
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, [onKeyPress]);
  return <View {...viewProps} />;
}

export const browserKeyEvents: KeyEvents = {KeyListenerView};
