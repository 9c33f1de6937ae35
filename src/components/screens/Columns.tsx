import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { useLayout } from '../../theme/useLayout';

/** The `maxWidth` of a `TabScreen` that holds `Columns`. */
export const MAX_COLUMNS_WIDTH = 1080;

export function useHasColumns(): boolean {
  const { isWide, isLargeText } = useLayout();
  return isWide && !isLargeText;
}

/** Side by side on a wide screen; otherwise `start` above `end`. */
export function Columns({ start, end }: { start: ReactNode; end: ReactNode }): ReactNode {
  const styles = useStyles();
  const isSideBySide = useHasColumns();
  const columnStyle = [styles.stack, isSideBySide && styles.column];
  return (
    <View style={isSideBySide ? styles.row : styles.stack}>
      <View style={columnStyle}>{start}</View>
      <View style={columnStyle}>{end}</View>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  stack: { gap: sizes.cardGap },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  column: { flex: 1 },
}));
