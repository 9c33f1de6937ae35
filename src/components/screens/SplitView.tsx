import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { useLayout } from '../../theme/useLayout';
import { Logo } from '../Logo';
import { Text } from '../Text';
import { ReadOnlyNoticeProvider } from './ReadOnlyNotice';
import { SharedEdge } from './SharedEdge';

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
      <View style={isWide ? styles.listPane : styles.fill}>
        <SharedEdge edge={isWide ? 'right' : null}>{list}</SharedEdge>
      </View>
      {isWide && (
        <View style={styles.fill}>
          {/* The list pane already shows the notice. */}
          <ReadOnlyNoticeProvider isReadOnly={false}>
            <SharedEdge edge="left">
              {detail || (
                <View style={styles.placeholder}>
                  <Logo />
                  <Text color="textMuted" isCentered>
                    {placeholder}
                  </Text>
                </View>
              )}
            </SharedEdge>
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
