import {useWindowDimensions} from 'react-native';
import {MAX_FONT_SCALE} from './Text';

/** Returns the factor by which text is enlarged, for the width of a column that holds text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
