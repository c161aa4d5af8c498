import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, getBottomBarStyle, sizes} from '../../theme';

/** The footer of a detail screen. Its children are stacked and as wide as the bar. */
export function ActionBar({children}: {children: ReactNode}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.bar, {paddingBottom: Math.max(insets.bottom, 12)}]}>{children}</View>;
}

const useStyles = createStyles(theme => ({
  bar: {...getBottomBarStyle(theme), gap: 8, paddingTop: 12, paddingHorizontal: sizes.screenMargin},
}));
