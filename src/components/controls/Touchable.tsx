import {useMemo, useState} from 'react';
import {Animated, Pressable} from 'react-native';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_DURATION_MS = 100;

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable area with the app's press feedback. Its role is button unless set. */
export function Touchable({style, disabled, onPressIn, onPressOut, ...props}: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const animateTo = (toValue: number) =>
    Animated.timing(progress, {
      toValue,
      duration: PRESS_DURATION_MS,
      useNativeDriver: true,
    }).start();
  // New interpolations on each render would make the native driver rebuild its nodes.
  const feedbackStyle = useMemo(() => {
    const interpolate = (...outputRange: number[]) =>
      progress.interpolate({inputRange: [0, 1], outputRange});
    return {
      opacity: disabled ? interpolate(0.5, 0.5) : interpolate(1, 0.8),
      transform: [{scale: interpolate(1, isMotionReduced ? 1 : 0.97)}],
    };
  }, [disabled, isMotionReduced, progress]);

  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={event => {
        animateTo(1);
        onPressIn?.(event);
      }}
      onPressOut={event => {
        animateTo(0);
        onPressOut?.(event);
      }}
      style={[style, feedbackStyle]}
    />
  );
}
