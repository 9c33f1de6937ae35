import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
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
  return (
    <View accessible aria-live="polite" style={styles.header}>
      <StatusIcon icon={icon} tone={tone} />
      <View style={styles.text}>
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
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: sizes.cardPadding,
  },
  text: { flex: 1, gap: 2 },
}));
