import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {Row} from '../../../components';
import {createStyles, radii} from '../../../theme';

const CYCLE_MS = 1200;
/** The opacity of each dot at the start and after each third of a cycle. */
const OPACITY_KEYFRAMES = [
  [1, 0.3, 0.6, 1],
  [0.6, 1, 0.3, 0.6],
  [0.3, 0.6, 1, 0.3],
];

/** Three dots that light up in turn. With reduced motion they stay still. */
export function TypingDots() {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 3,
        duration: CYCLE_MS,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, phase]);

  return (
    <Row gap={4} style={styles.bubble}>
      {OPACITY_KEYFRAMES.map((outputRange, index) => (
        <Animated.View
          key={index}
          style={[
            styles.dot,
            {opacity: phase.interpolate({inputRange: [0, 1, 2, 3], outputRange})},
          ]}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({colors}) => ({
  bubble: {
    height: 32,
    paddingHorizontal: 14,
    borderRadius: 16,
    borderTopLeftRadius: 6,
    backgroundColor: colors.surface,
  },
  dot: {width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.textMuted},
}));
