import {StyleSheet, View} from 'react-native';
import type {ViewProps} from 'react-native';

interface RowProps extends ViewProps {
  gap?: number;
  isWrapping?: boolean;
}

/** Lays out children side by side, centred vertically. */
export function Row({gap = 8, isWrapping = false, style, ...props}: RowProps) {
  return <View {...props} style={[styles.row, isWrapping && styles.wrapping, {gap}, style]} />;
}

/** fill takes exactly the free space, grow at least its content's size, and shrink gives way to siblings. */
export const flexStyles = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  grow: {flexGrow: 1},
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap'},
});
