import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { useLayout } from '../../theme/useLayout';
import { Logo } from '../Logo';
import { Text } from '../Text';
import { ReadOnlyNoticeProvider } from './ReadOnlyNotice';

interface SplitViewProps {
  list: ReactNode;
  /** Shown only when `useLayout().isWide`; otherwise the caller pushes the detail screen. */
  detail: ReactNode;
  /** Shown while `detail` is null. */
  placeholder: string;
}

export function SplitView({ list, detail, placeholder }: SplitViewProps): ReactNode {
  const styles = useStyles();
  const { isWide } = useLayout();
  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.listPane : styles.fill}>{list}</View>
      {isWide && (
        <View style={styles.fill}>
          {/* The list pane already shows the notice. */}
          <ReadOnlyNoticeProvider isReadOnly={false}>
            {detail || (
              <View style={styles.placeholder}>
                <Logo />
                <Text color="textMuted" isCentered>
                  {placeholder}
                </Text>
              </View>
            )}
          </ReadOnlyNoticeProvider>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  fill: { flex: 1 },
  listPane: { width: '48%', maxWidth: 420, borderEndWidth: 1, borderColor: colors.border },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
}));
