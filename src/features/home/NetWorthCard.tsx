import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText } from '../../components/AmountText';
import { RollingNumber } from '../../components/charts/RollingNumber';
import { TREND_CHART_HEIGHT, TrendChart } from '../../components/charts/TrendChart';
import { useHaptics, useLocale } from '../../components/componentContext';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { NetWorth } from '../../core/money/computeNetWorth';
import type { TrendPoint } from '../../core/money/computeTrend';
import { formatLongDate } from '../../core/schedule/formatDate';
import { useAppDispatch } from '../../state/hooks';
import { setNetWorthRevealed } from '../../state/sessionSlice';
import { NET_WORTH_COLORS } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { NetWorthSurface, SURFACE_PADDING, surfaceTextStyles } from './NetWorthSurface';
import { useOpenFigure } from './routes';
import { TrendCaption } from './TrendCaption';
import { useFormatTotal } from './useFormatTotal';
import { useTrend } from './useTrend';

const SIDES = [
  { kind: 'owned', label: 'You own' },
  { kind: 'owed', label: 'You owe' },
] as const;

export function NetWorthCard({ netWorth }: { netWorth: NetWorth }): ReactNode {
  const { currency, total } = netWorth;
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const haptics = useHaptics();
  const openFigure = useOpenFigure();
  const formatTotal = useFormatTotal(currency);
  const { data: points = [], error: trendError } = useTrend(netWorth);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedPoint = selectedIndex === null ? undefined : points[selectedIndex];
  const [start, end] = [points[0], points.at(-1)];

  function selectPoint(index: number | null): void {
    if (index !== null) haptics.playFeedback('selection');
    setSelectedIndex(index);
  }

  function describePoint({ amount, date }: TrendPoint): string {
    return `${formatTotal(amount)} on ${formatLongDate(date, locale)}`;
  }

  function renderCaption(): ReactNode {
    if (selectedPoint) return formatLongDate(selectedPoint.date, locale);
    if (start && end) return <TrendCaption start={start} end={end} currency={currency} />;
    return trendError ? 'The trend couldn’t be read' : 'Loading the trend…';
  }

  return (
    <NetWorthSurface>
      <Touchable
        aria-label={`Net worth, ${formatTotal(total)}`}
        onPress={() => openFigure({ kind: 'netWorth' })}
      >
        <Text variant="secondary" style={[surfaceTextStyles.label, styles.title]}>
          Net worth · {currency}
        </Text>
        <RollingNumber
          text={formatTotal(selectedPoint?.amount ?? total)}
          color={NET_WORTH_COLORS.text}
        />
      </Touchable>
      <Touchable
        aria-label="Hide amounts"
        onPress={() => dispatch(setNetWorthRevealed(false))}
        style={styles.hideButton}
      >
        <EyeOff size={20} color={NET_WORTH_COLORS.text} />
      </Touchable>
      <Text variant="secondary" style={surfaceTextStyles.label}>
        {renderCaption()}
      </Text>
      <View style={styles.chart}>
        {start && end && (
          <TrendChart
            values={points.map(({ amount }) => amount.toNumber())}
            accessibilityLabel={`Net worth trend, from ${describePoint(start)} to ${describePoint(end)}`}
            onSelect={selectPoint}
          />
        )}
      </View>
      <View style={styles.sides}>
        {SIDES.map(({ kind, label }) => (
          <Touchable
            key={kind}
            aria-label={`${label}, ${formatTotal(netWorth[kind])}`}
            onPress={() => openFigure({ kind })}
            style={styles.side}
          >
            <Text variant="secondary" style={surfaceTextStyles.label}>
              {label}
            </Text>
            <AmountText style={surfaceTextStyles.text}>{formatTotal(netWorth[kind])}</AmountText>
          </Touchable>
        ))}
      </View>
    </NetWorthSurface>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  title: { paddingEnd: spacing.xxl, paddingBottom: 2 },
  chart: { height: TREND_CHART_HEIGHT, marginVertical: spacing.xs },
  sides: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginBottom: spacing.md - SURFACE_PADDING,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: NET_WORTH_COLORS.overlay,
  },
  // Half the card each, and a line each when an amount needs more.
  side: {
    minWidth: '50%',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingEnd: spacing.sm,
  },
  hideButton: {
    position: 'absolute',
    top: spacing.xs,
    end: spacing.xs,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
