import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../theme';

interface GradientProps {
  /** Runs from transparent at the top to the background colour, instead of the theme's 135° gradient. */
  isFade?: boolean;
}

/** Fills its parent, which clips it with overflow: hidden. */
export function Gradient({isFade = false}: GradientProps) {
  const {colors} = useTheme();
  const gradientId = `gradient${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2={isFade ? '0' : '1'} y2="1">
            <Stop
              offset="0"
              stopColor={isFade ? colors.background : colors.gradientStart}
              stopOpacity={isFade ? 0 : 1}
            />
            <Stop offset="1" stopColor={isFade ? colors.background : colors.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none'},
});
