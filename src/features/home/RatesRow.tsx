import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import type { NetWorth } from '../../core/money/computeNetWorth';
import { isRateStale } from '../../core/money/rateStore';
import { formatTimeAgo } from '../../core/schedule/formatDate';
import { useAppNavigation } from '../../state/navigation';
import { useNow } from '../../state/useNow';
import { useConverter } from '../../state/useRates';

/** Reports the oldest rate that the totals use. */
export function RatesRow({ netWorth }: { netWorth: NetWorth }): ReactNode {
  const { currency, foreignCurrencies } = netWorth;
  const navigation = useAppNavigation();
  const converter = useConverter();
  const nowMs = useNow();
  const updateTimes = foreignCurrencies.flatMap(
    (code) => converter?.getRate(code)?.updatedAt ?? [],
  );
  const updatedAt = Math.min(...updateTimes);

  function describeRates(): string {
    if (foreignCurrencies.length === 0) return `Everything is in ${currency}`;
    return updateTimes.length === 0 ? 'No rates yet' : `Updated ${formatTimeAgo(updatedAt, nowMs)}`;
  }

  return (
    <Card>
      <Row
        leading={<IconTile icon={ArrowRightLeft} />}
        title="Exchange rates"
        subtitle={describeRates()}
        trailing={isRateStale(updatedAt, nowMs) && <Badge label="Stale" tone="warning" />}
        hasChevron
        onPress={() => navigation.navigate('Rates')}
      />
    </Card>
  );
}
