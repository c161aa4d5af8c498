import {Appearance as NativeAppearance} from 'react-native';
import type {Appearance} from './types';

export const appearance: Appearance = {
  setColorScheme: scheme =>
    NativeAppearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};
