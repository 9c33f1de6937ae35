import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { splitRecoveryCode } from '../core/crypto/recoveryCode';
import { createStyles } from '../theme/createStyles';
import { useLayout } from '../theme/useLayout';
import { Text } from './Text';

export function RecoveryCodeGrid({ code }: { code: string }): ReactNode {
  return (
    <RecoveryGroupLayout>
      {splitRecoveryCode(code).map((group, groupIndex) => (
        <RecoveryGroupCell
          key={groupIndex}
          groupIndex={groupIndex}
          accessible
          // The spaces make a screen reader spell the group.
          aria-label={`Group ${groupIndex + 1}: ${[...group].join(' ')}`}
        >
          <Text variant="code">{group}</Text>
        </RecoveryGroupCell>
      ))}
    </RecoveryGroupLayout>
  );
}

export function RecoveryGroupLayout({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.grid}>{children}</View>;
}

interface RecoveryGroupCellProps extends ViewProps {
  groupIndex: number;
}

export function RecoveryGroupCell({
  groupIndex,
  style,
  children,
  ...viewProps
}: RecoveryGroupCellProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  return (
    <View {...viewProps} style={[styles.cell, isLargeText && styles.fullWidth, style]}>
      <Text aria-hidden variant="label" color="textMuted" isTabular>
        {groupIndex + 1}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 50,
    paddingHorizontal: sizes.cardPadding,
    borderRadius: radii.banner,
    backgroundColor: colors.surface,
  },
  fullWidth: { flexBasis: '100%' },
}));
