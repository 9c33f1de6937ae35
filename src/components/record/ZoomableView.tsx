import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS_MS } from '../../theme/metrics';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const ANIMATION_CONFIG = { duration: DURATIONS_MS.entrance };

function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Fills its parent. A pinch or a double tap zooms, and a drag pans within the edges. */
export function ZoomableView({ children }: { children: ReactNode }): ReactNode {
  const size = useSharedValue({ width: 0, height: 0 });
  const offset = useSharedValue({ x: 0, y: 0 });
  const scale = useSharedValue(1);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    offset.set({
      x: clampOffset(offset.get().x + changeX, size.get().width, scale.get()),
      y: clampOffset(offset.get().y + changeY, size.get().height, scale.get()),
    });
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, ANIMATION_CONFIG));
    });

  const transform = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offset.get().x, size.get().width, scale.get()) },
      { translateY: clampOffset(offset.get().y, size.get().height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        style={styles.fill}
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[styles.fill, transform]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
