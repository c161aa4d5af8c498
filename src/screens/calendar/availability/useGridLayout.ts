import {useWindowDimensions} from 'react-native';
import {useFontScale} from '../../../components';
import {sizes} from '../../../theme';

const DATE_COLUMN_WIDTH = 54;
const TOTAL_COLUMN_WIDTH = 32;
const MIN_MEMBER_COLUMN_WIDTH = 34;
const CARD_PADDING = 16;

export interface GridLayout {
  dateWidth: number;
  totalWidth: number;
}

/** Returns the widths of the outer columns, or undefined when memberCount columns do not fit between them. */
export function useGridLayout(memberCount: number): GridLayout | undefined {
  const fontScale = useFontScale();
  const rowWidth = useWindowDimensions().width - 2 * (sizes.screenMargin + CARD_PADDING);
  const dateWidth = DATE_COLUMN_WIDTH * fontScale;
  const totalWidth = TOTAL_COLUMN_WIDTH * fontScale;
  const requiredWidth = dateWidth + memberCount * MIN_MEMBER_COLUMN_WIDTH + totalWidth;
  return requiredWidth <= rowWidth ? {dateWidth, totalWidth} : undefined;
}
