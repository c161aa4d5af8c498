import {useWindowDimensions} from 'react-native';
import {sizes} from '../../theme';

const CARD_PADDING = 16;

/** Returns the width inside a card that spans the screen. */
export function useCardContentWidth(): number {
  return useWindowDimensions().width - 2 * (sizes.screenMargin + CARD_PADDING);
}
