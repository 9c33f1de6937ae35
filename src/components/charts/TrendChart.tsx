import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { NET_WORTH_COLORS } from '../../theme/colors';
import { createCurvePath, plotValues } from './trendGeometry';
import { useMeasuredWidth } from './useMeasuredWidth';
import { useRevealProgress } from './useRevealProgress';

export const TREND_CHART_HEIGHT = 76;
const MARKER_SIZE = 10;
/** A drag starts after this much horizontal travel, and yields to a vertical scroll. */
const DRAG_THRESHOLD = 8;

interface TrendChartProps {
  /** Evenly spaced in time, oldest first; at least one. */
  values: readonly number[];
  /** The text equivalent. */
  accessibilityLabel: string;
  /** Called with the index under the finger during a drag, and with null at its end. */
  onSelect: (index: number | null) => void;
}

/** A line for the navy card. It draws from the left when it mounts. */
export function TrendChart({ values, accessibilityLabel, onSelect }: TrendChartProps): ReactNode {
  const gradientId = useId();
  const [width, measureWidth] = useMeasuredWidth();
  const progress = useRevealProgress();
  const selectedIndex = useSharedValue<number | null>(null);
  const points = plotValues(values, { width, height: TREND_CHART_HEIGHT, inset: MARKER_SIZE });
  const hasHistory = values.length > 1;
  const lastIndex = points.length - 1;
  const lineWidth = width - MARKER_SIZE;
  const linePath = createCurvePath(points);

  function selectIndex(index: number | null): void {
    'worklet';
    if (index === selectedIndex.get()) return;
    selectedIndex.set(index);
    scheduleOnRN(onSelect, index);
  }

  const drag = Gesture.Pan()
    .withTestId('trendDrag')
    .enabled(hasHistory)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) =>
      selectIndex(Math.round(Math.min(Math.max(x / lineWidth, 0), 1) * lastIndex)),
    )
    .onFinalize(() => selectIndex(null));

  const clipStyle = useAnimatedStyle(() => ({ width: width * progress.get() }));
  const markerStyle = useAnimatedStyle(() => {
    const { x = 0, y = 0 } = points[selectedIndex.get() ?? lastIndex] ?? {};
    const opacity = Math.max(0, progress.get() * 20 - 19);
    return { opacity, transform: [{ translateX: x }, { translateY: y }] };
  });
  const cursorStyle = useAnimatedStyle(() => {
    const point = points[selectedIndex.get() ?? -1];
    return { opacity: point ? 0.5 : 0, transform: [{ translateX: point?.x ?? 0 }] };
  });

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        onLayout={measureWidth}
        style={styles.chart}
      >
        <Animated.View style={[styles.clip, clipStyle]}>
          <View style={{ width }}>
            <Svg width={width} height={TREND_CHART_HEIGHT}>
              <Defs>
                <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                  <Stop offset="0" stopColor={NET_WORTH_COLORS.text} stopOpacity={0.26} />
                  <Stop offset="1" stopColor={NET_WORTH_COLORS.text} stopOpacity={0} />
                </LinearGradient>
              </Defs>
              {hasHistory && (
                <Path d={`${linePath}V${TREND_CHART_HEIGHT}H0Z`} fill={`url(#${gradientId})`} />
              )}
              <Path
                d={linePath}
                fill="none"
                stroke={NET_WORTH_COLORS.text}
                strokeWidth={2}
                strokeLinecap="round"
                strokeDasharray={hasHistory ? undefined : '1 7'}
              />
            </Svg>
          </View>
        </Animated.View>
        <Animated.View style={[styles.cursor, cursorStyle]} />
        <Animated.View style={[styles.marker, markerStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { height: TREND_CHART_HEIGHT },
  clip: { height: TREND_CHART_HEIGHT, overflow: 'hidden' },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -0.5,
    width: 1,
    backgroundColor: NET_WORTH_COLORS.label,
  },
  marker: {
    position: 'absolute',
    top: -MARKER_SIZE / 2,
    left: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    backgroundColor: NET_WORTH_COLORS.marker,
  },
});
