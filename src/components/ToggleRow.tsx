import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { FIXED_COLORS } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { DURATIONS_MS } from '../theme/metrics';
import { useHaptics } from './componentContext';
import { Row, type RowProps } from './Row';

const THUMB_OFFSET = 20;

interface ToggleRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'leading' | 'isDisabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The whole row is the switch, so the label is part of the touch target. */
export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps): ReactNode {
  const styles = useStyles();
  const haptics = useHaptics();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: DURATIONS_MS.stateChange }) },
    ],
  }));

  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        haptics.playFeedback('selection');
        return onChange(!isOn);
      }}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { width: 50, padding: 2, borderRadius: radii.pill, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.success },
  thumb: { width: 26, height: 26, borderRadius: 13, backgroundColor: FIXED_COLORS.onAccent },
}));
