import {StyleSheet} from 'react-native';
import {Text} from '../../components';
import type {TextProps} from '../../components';

/** The key or the tempo, readable from a step away. */
export function StageFigure(props: TextProps) {
  return <Text variant="display" maxFontSizeMultiplier={1} style={styles.figure} {...props} />;
}

const styles = StyleSheet.create({figure: {fontSize: 32, lineHeight: 42}});
