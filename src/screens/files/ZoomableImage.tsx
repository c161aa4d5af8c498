import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits offset so that content of this length, enlarged by scale, still covers its frame. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError(): void;
}

/** Fills its parent. A pinch or a double tap zooms, and a drag pans. */
export function ZoomableImage({uri, label, onError}: ZoomableImageProps) {
  const frame = useSharedValue({width: 0, height: 0});
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: event => {
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    onUpdate: event => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, frame.get().width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, frame.get().height, scale.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: clampOffset(offsetX.get(), frame.get().width, scale.get())},
      {translateY: clampOffset(offsetY.get(), frame.get().height, scale.get())},
      {scale: scale.get()},
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.fill}
        onLayout={event => frame.set(event.nativeEvent.layout)}>
        <Animated.Image
          accessible
          aria-label={label}
          source={{uri}}
          resizeMode="contain"
          onError={onError}
          style={[styles.fill, transformStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({fill: {width: '100%', height: '100%'}});
