import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { Card } from './Card';
import { InlineAction } from './InlineAction';
import { Text } from './Text';
import type { Action } from './Touchable';

interface SectionProps {
  /** A small grey title. */
  label?: string;
  /** A large title. */
  heading?: string;
  action?: Action;
  /** An explanation under the card. */
  footer?: string;
  isPadded?: boolean;
  children: ReactNode;
}

/** A `Card` with a title above it and a note below it. */
export function Section({ footer, isPadded, children, ...headerProps }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <SectionHeader {...headerProps} />
      <Card isPadded={isPadded}>{children}</Card>
      {footer ? (
        <Text variant="secondary" color="textMuted" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

export function SectionHeader({
  label,
  heading,
  action,
}: Pick<SectionProps, 'label' | 'heading' | 'action'>): ReactNode {
  const styles = useStyles();
  if (!label && !heading) return null;
  return (
    <View style={[styles.header, heading ? styles.headingInset : styles.labelInset]}>
      <Text
        role="heading"
        variant={heading ? 'heading' : 'secondaryStrong'}
        color={heading ? 'text' : 'textMuted'}
        style={styles.title}
      >
        {heading ?? label}
      </Text>
      {action && <InlineAction {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  headingInset: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  labelInset: { paddingHorizontal: sizes.cardPadding },
  title: { flexGrow: 1, maxWidth: '100%', paddingVertical: 6 },
  footer: { paddingHorizontal: sizes.cardPadding, paddingTop: 6, paddingBottom: spacing.xs },
}));
