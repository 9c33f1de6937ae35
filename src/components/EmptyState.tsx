import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { useLayout } from '../theme/useLayout';
import { Button } from './Button';
import { Card } from './Card';
import { StatusIcon } from './IconTile';
import { Logo } from './Logo';
import { Text } from './Text';
import type { Action } from './Touchable';

interface EmptyStateProps {
  /** Without it the logo shows. */
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
  /** `tonal` where the screen already has a filled button. */
  actionVariant?: 'filled' | 'tonal';
}

export function EmptyState({
  icon,
  tone = 'brand',
  title,
  message,
  action,
  actionVariant,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const { isTextCramped } = useLayout();
  return (
    <Card isPadded style={[styles.card, isTextCramped && styles.crampedCard]}>
      <View style={styles.picture}>
        {icon ? <StatusIcon icon={icon} tone={tone} size={56} /> : <Logo />}
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textBody" isCentered style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} variant={actionVariant} style={styles.button} />}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { alignItems: 'center', padding: 20, paddingTop: 28 },
  crampedCard: { paddingHorizontal: spacing.md },
  picture: { marginBottom: spacing.xs },
  message: { maxWidth: 360, marginBottom: spacing.xs },
  button: { width: '100%', maxWidth: 360, marginTop: spacing.xs },
}));
