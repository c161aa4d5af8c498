import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type {Direction} from '../../domain/gigMode';

const ACTIVATION_DISTANCE = 20;
const SWIPE_DISTANCE = 50;
/** A flick counts for as far as it would travel in this time. */
const PROJECTION_SEC = 0.1;
const FOLLOW_RATIO = 0.4;
const RETURN_DURATION_MS = 180;

interface SwipeViewProps {
  /** A swipe to the left is direction 1. */
  onSwipe(direction: Direction): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Follows a horizontal swipe unless motion is reduced, and leaves vertical ones to the scroll view inside it. */
export function SwipeView({onSwipe, style, children}: SwipeViewProps) {
  const translateX = useSharedValue(0);
  const followRatio = useReducedMotion() ? 0 : FOLLOW_RATIO;
  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({translationX}) => translateX.set(translationX * followRatio),
    onDeactivate: ({translationX, velocityX, canceled}) => {
      const distance = translationX + velocityX * PROJECTION_SEC;
      translateX.set(withTiming(0, {duration: RETURN_DURATION_MS}));
      if (!canceled && Math.abs(distance) > SWIPE_DISTANCE) {
        onSwipe(distance < 0 ? 1 : -1);
      }
    },
  });
  const animatedStyle = useAnimatedStyle(() => ({transform: [{translateX: translateX.get()}]}));
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
