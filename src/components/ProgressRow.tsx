import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { TaskProgressBar } from './ProgressBar';
import { Text } from './Text';

/** A row of a `Card` for work that is running. */
export function ProgressRow({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text variant="callout" color="textBody" style={styles.label}>
          {label}
        </Text>
        <Text variant="callout" color="textMuted" isTabular>
          {Math.round(fraction * 100)}%
        </Text>
      </View>
      <TaskProgressBar fraction={fraction} accessibilityLabel={label} />
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: { gap: spacing.sm, padding: sizes.cardPadding },
  labels: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
}));
