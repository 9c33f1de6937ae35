import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { useLayout } from '../theme/useLayout';
import { StatusIcon } from './IconTile';
import { Text } from './Text';

interface StatusHeaderProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message?: string;
}

/** The first row of a `Card` that summarises a state. */
export function StatusHeader({ icon, tone, title, message }: StatusHeaderProps): ReactNode {
  const styles = useStyles();
  const { isTextCramped } = useLayout();
  return (
    <View accessible aria-live="polite" style={[styles.header, !isTextCramped && styles.columns]}>
      <StatusIcon icon={icon} tone={tone} />
      <View style={[styles.text, !isTextCramped && styles.textColumn]}>
        <Text variant="button">{title}</Text>
        {message ? (
          <Text variant="secondary" color="textMuted">
            {message}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: { gap: spacing.md, padding: sizes.cardPadding },
  columns: { flexDirection: 'row', alignItems: 'center' },
  text: { gap: 2 },
  textColumn: { flex: 1 },
}));
