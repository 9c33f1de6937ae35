import { useContext, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { DURATIONS_MS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { ActivityContext, useKeepAwake } from './componentContext';

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  accessibilityLabel: string;
  color?: ColorName;
}

/** A meter of a stored value. Running work uses `TaskProgressBar`. */
export function ProgressBar({
  fraction,
  accessibilityLabel,
  color = 'brand',
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Number.isNaN(fraction) ? 0 : clamp(fraction, 0, 1) * 100;
  const fillWidth = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: DURATIONS_MS.stateChange }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillWidth]} />
    </View>
  );
}

/** The bar of work that is running. It defers the screen timeout and the idle lock, which abort it. */
export function TaskProgressBar(props: ProgressBarProps): ReactNode {
  useKeepAwake();
  const recordActivity = useContext(ActivityContext);
  useEffect(() => recordActivity(), [recordActivity, props.fraction]);
  return <ProgressBar {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  track: { alignSelf: 'stretch', borderRadius: 3, backgroundColor: colors.surfaceVariant },
  fill: { height: 6, borderRadius: 3 },
}));
