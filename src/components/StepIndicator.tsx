import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';

export interface StepIndicatorProps {
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
}

export function StepIndicator({ stepNumber, stepCount }: StepIndicatorProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepNumber} of ${stepCount}`}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < stepNumber && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 5, borderRadius: 3, backgroundColor: colors.border },
  reached: { backgroundColor: colors.brand },
}));
