import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyles } from '../theme/createStyles';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;

/** A card of placeholder rows, shown while content loads. */
export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" aria-busy style={pulse}>
      <Card>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, { width: index % 2 === 0 ? '62%' : '48%' }]} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </View>
        ))}
      </Card>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: sizes.row + 2,
    paddingHorizontal: sizes.cardPadding,
  },
  tile: { width: 36, height: 36, borderRadius: radii.tile, backgroundColor: colors.surfaceVariant },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radii.badge, backgroundColor: colors.surfaceVariant },
  shortLine: { width: '32%', height: 9 },
}));
