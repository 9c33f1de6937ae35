import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { useLocale } from '../../components/componentContext';
import {
  describeDebtRatio,
  describeLiquidity,
  type HealthMetric,
} from '../../components/healthMetrics';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { NetWorth } from '../../core/money/computeNetWorth';
import { createStyles } from '../../theme/createStyles';
import { useOpenFigure } from './routes';

/** Fits the label beside its badge. Narrower cards stack. */
const MIN_CARD_WIDTH = 158;

function HealthCard({ kind, label, text, rating }: HealthMetric): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const openFigure = useOpenFigure();
  return (
    <Touchable
      aria-label={[label, text, rating?.badge.label].filter(Boolean).join(', ')}
      onPress={() => openFigure({ kind })}
      style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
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
  return (
    <View style={styles.cards}>
      <HealthCard {...describeDebtRatio(netWorth, locale)} />
      <HealthCard {...describeLiquidity(netWorth, locale)} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    flexGrow: 1,
    flexShrink: 1,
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
