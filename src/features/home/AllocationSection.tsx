import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { RingChart } from '../../components/charts/RingChart';
import { getSegmentColor } from '../../components/charts/segmentColors';
import { useLocale } from '../../components/componentContext';
import { SectionHeader } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { NetWorth } from '../../core/money/computeNetWorth';
import { sumAmounts } from '../../core/money/DecimalSum';
import { formatMoney } from '../../core/money/formatMoney';
import { getTemplate } from '../../core/records/templates';
import { createStyles } from '../../theme/createStyles';
import { useOpenFigure } from './routes';
import { useFormatTotal } from './useFormatTotal';

/** With less room, the legend moves under the ring. */
const MIN_LEGEND_WIDTH = 150;

export function AllocationSection({ netWorth }: { netWorth: NetWorth }): ReactNode {
  const { allocation, currency } = netWorth;
  const styles = useStyles();
  const locale = useLocale();
  const { fontScale } = useWindowDimensions();
  const openFigure = useOpenFigure();
  const formatTotal = useFormatTotal(currency);
  if (allocation.length === 0) return null;

  const total = sumAmounts(allocation.map(({ amount }) => amount));
  const segments = allocation.map((share, index) => ({
    ...share,
    name: getTemplate(share.category).pluralName,
    color: getSegmentColor(index),
  }));
  return (
    <View>
      <SectionHeader heading="Investments" />
      <Card isPadded style={styles.card}>
        <Touchable
          aria-label={`All investments, ${formatTotal(total)}`}
          onPress={() => openFigure({ kind: 'investments' })}
          style={styles.ring}
        >
          <RingChart
            segments={segments}
            centerLabel={formatMoney(total, currency, locale, { form: 'compact' })}
          />
        </Touchable>
        <View style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}>
          {segments.map(({ category, name, color, percent, amount }) => (
            <Touchable
              key={category}
              aria-label={`${name}, ${percent}%, ${formatTotal(amount)}`}
              onPress={() => openFigure({ kind: 'investments', category })}
              style={styles.legendRow}
            >
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Text variant="callout" style={styles.fill}>
                {name}
              </Text>
              <Text variant="calloutStrong" isTabular>
                {percent}%
              </Text>
            </Touchable>
          ))}
        </View>
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: 0,
    columnGap: spacing.xl,
    paddingVertical: spacing.xs,
  },
  legend: { flexGrow: 1, flexShrink: 1 },
  ring: { paddingVertical: spacing.md },
  fill: { flex: 1 },
  legendRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  swatch: { width: 10, height: 10, borderRadius: 5 },
}));
