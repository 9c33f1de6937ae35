import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { useLocale } from '../../components/componentContext';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { NetWorth } from '../../core/money/computeNetWorth';
import { createStyles } from '../../theme/createStyles';
import { useLayout } from '../../theme/useLayout';
import { describeDebtRatio, describeLiquidity, type HealthMetric } from './healthMetrics';
import { useOpenFigure } from './routes';

function HealthCard({ kind, label, text, rating }: HealthMetric): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const openFigure = useOpenFigure();
  return (
    <Touchable
      aria-label={[label, text, rating?.badge.label].filter(Boolean).join(', ')}
      onPress={() => openFigure({ kind })}
      style={[styles.card, !isLargeText && styles.column]}
    >
      <View style={styles.header}>
        <Text variant="secondary" color="textMuted">
          {label}
        </Text>
        {rating && <Badge {...rating.badge} />}
      </View>
      {rating ? (
        <View style={styles.figure}>
          <Text variant="heading">{text}</Text>
          <View aria-hidden>
            <ProgressBar fraction={rating.barFraction} accessibilityLabel={label} />
          </View>
        </View>
      ) : (
        <Text variant="callout" color="textBody">
          {text}
        </Text>
      )}
    </Touchable>
  );
}

export function HealthCards({ netWorth }: { netWorth: NetWorth }): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const { isLargeText } = useLayout();
  return (
    <View style={[styles.cards, !isLargeText && styles.row]}>
      <HealthCard {...describeDebtRatio(netWorth, locale)} />
      <HealthCard {...describeLiquidity(netWorth, locale)} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  cards: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  card: {
    gap: spacing.xs,
    padding: sizes.cardPadding,
    paddingTop: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: 20,
  },
  figure: { gap: spacing.sm, marginTop: 'auto' },
}));
