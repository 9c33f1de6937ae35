import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { useLocale } from '../../components/componentContext';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { Converter, ManualRate } from '../../core/money/converter';
import { getCurrencyName } from '../../core/money/currencies';
import { isRateStale } from '../../core/money/rateStore';
import { formatTimeAgo } from '../../core/schedule/formatDate';
import { createStyles } from '../../theme/createStyles';
import { formatRate } from './formatRate';

interface RateRowProps {
  currency: string;
  converter: Converter;
  manualRate: ManualRate | undefined;
  /** A missing or stale rate is flagged only for a currency that records use. */
  isInUse: boolean;
  nowMs: number;
  onPress?: () => void;
}

function CurrencyTile({ currency }: { currency: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Text variant="captionStrong" color="brand" allowFontScaling={false}>
        {currency}
      </Text>
    </View>
  );
}

export function RateRow({
  currency,
  converter,
  manualRate,
  isInUse,
  nowMs,
  onPress,
}: RateRowProps): ReactNode {
  const locale = useLocale();
  const rate = converter.getRate(currency);
  const rateText = rate ? formatRate(currency, rate.price, converter.currency, locale) : 'Not set';

  function renderBadge(): ReactNode {
    if (!isInUse) return null;
    if (!rate) return <Badge label="No rate" tone="warning" />;
    return isRateStale(rate.updatedAt, nowMs) && <Badge label="Stale" tone="warning" />;
  }

  return (
    <Row
      leading={<CurrencyTile currency={currency} />}
      title={getCurrencyName(currency)}
      subtitle={
        manualRate
          ? `${rateText} · Set by hand ${formatTimeAgo(manualRate.updatedAt, nowMs)}`
          : rateText
      }
      trailing={renderBadge()}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.brandTint,
  },
}));
