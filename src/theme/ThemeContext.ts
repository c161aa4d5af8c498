import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {memoize} from 'lodash';
import {getTheme} from './themes';
import type {Theme} from './themes';

export const ThemeContext = createContext(getTheme('', 'light'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles of the current theme. They are built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
