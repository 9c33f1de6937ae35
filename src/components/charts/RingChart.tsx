import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../Text';

const SIZE = 116;
const STROKE_WIDTH = 16;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_GAP = 3;
const MAX_LARGE_LABEL_LENGTH = 7;

interface RingChartProps {
  /** Clockwise from the top. The percentages sum to 100. */
  segments: readonly { color: string; percent: number }[];
  centerLabel: string;
}

/** Hidden from assistive technology: the caller supplies the text equivalent. */
export function RingChart({ segments, centerLabel }: RingChartProps): ReactNode {
  const arcs = segments.map(({ color, percent }, index) => {
    const startPercent = segments.slice(0, index).reduce((sum, item) => sum + item.percent, 0);
    const gap = percent === 100 ? 0 : SEGMENT_GAP;
    const length = Math.max((percent / 100) * CIRCUMFERENCE - gap, percent > 0 ? 1 : 0);
    const startAngle = (startPercent / 100 + gap / 2 / CIRCUMFERENCE) * 360 - 90;
    return (
      <Circle
        key={index}
        r={RADIUS}
        fill="none"
        stroke={color}
        strokeWidth={STROKE_WIDTH}
        strokeDasharray={`${length} ${CIRCUMFERENCE}`}
        transform={`translate(${SIZE / 2} ${SIZE / 2}) rotate(${startAngle})`}
      />
    );
  });
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        {arcs}
      </Svg>
      <View style={styles.center}>
        <Text
          variant={centerLabel.length > MAX_LARGE_LABEL_LENGTH ? 'secondaryStrong' : 'button'}
          allowFontScaling={false}
          isCentered
          numberOfLines={2}
        >
          {centerLabel}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { position: 'absolute', inset: STROKE_WIDTH + 2, justifyContent: 'center' },
});
