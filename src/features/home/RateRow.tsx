import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { useLocale } from '../../components/componentContext';
import { Row } from '../../components/Row';
import type { Converter, ManualRate } from '../../core/money/converter';
import { getCurrencyName } from '../../core/money/currencies';
import { isRateStale } from '../../core/money/rateStore';
import { formatTimeAgo } from '../../core/schedule/formatDate';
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
  const rateText = rate ? formatRate(currency, rate.price, converter.currency, locale) : currency;

  function renderBadge(): ReactNode {
    if (!isInUse) return null;
    if (!rate) return <Badge label="No rate" tone="warning" />;
    return isRateStale(rate.updatedAt, nowMs) && <Badge label="Stale" tone="warning" />;
  }

  return (
    <Row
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
