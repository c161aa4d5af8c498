import {useWindowDimensions} from 'react-native';
import {MAX_FONT_SCALE} from './Text';

const LARGE_FONT_SCALE = 1.3;

/** Returns the factor by which text is enlarged, for the width of a column that holds text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Returns true when text is so large that a layout must give it the room of icons and padding. */
export function useIsTextLarge(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
