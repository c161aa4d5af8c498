import {StyleSheet} from 'react-native';
import {Text} from '../../components';
import type {TextProps} from '../../components';

/** The key or the tempo, readable from a step away. */
export function StageFigure({isCompact, ...props}: TextProps & {isCompact: boolean}) {
  return (
    <Text
      variant="headline"
      maxFontSizeMultiplier={1}
      style={!isCompact && styles.large}
      {...props}
    />
  );
}

const styles = StyleSheet.create({large: {fontSize: 32, lineHeight: 40}});
