import {AppState, Linking} from 'react-native';
import type {AppLifecycle} from './types';

export const appLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
  openSettings: () => Linking.openSettings(),
};
