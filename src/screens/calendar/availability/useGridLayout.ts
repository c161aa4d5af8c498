import {useFontScale} from '../../../components';
import {useCardContentWidth} from '../useCardContentWidth';

const DATE_COLUMN_WIDTH = 56;
const TOTAL_COLUMN_WIDTH = 30;
const MIN_MEMBER_COLUMN_WIDTH = 34;

export interface GridLayout {
  dateWidth: number;
  totalWidth: number;
}

/** Returns the widths of the outer columns, or undefined when memberCount columns do not fit between them. */
export function useGridLayout(memberCount: number): GridLayout | undefined {
  const fontScale = useFontScale();
  const rowWidth = useCardContentWidth();
  const dateWidth = DATE_COLUMN_WIDTH * fontScale;
  const totalWidth = TOTAL_COLUMN_WIDTH * fontScale;
  const requiredWidth = dateWidth + memberCount * MIN_MEMBER_COLUMN_WIDTH + totalWidth;
  return requiredWidth <= rowWidth ? {dateWidth, totalWidth} : undefined;
}
