import { useMemo, type ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import type { RecordSummary } from '../../core/records/record';
import { formatCount } from '../../core/text/formatCount';
import { useAppNavigation } from '../../state/navigation';

/** A record that fails to decrypt has no known value, so the totals may be short of it. */
export function DamagedRecordsBanner({
  summaries,
}: {
  summaries: readonly RecordSummary[];
}): ReactNode {
  const navigation = useAppNavigation();
  const damaged = useMemo(() => summaries.filter(({ isUnreadable }) => isUnreadable), [summaries]);
  const recordId = damaged[0]?.id;
  if (!recordId) return null;
  return (
    <Banner
      tone="danger"
      message={`${formatCount(damaged.length, 'damaged record is', 'damaged records are')} left out.`}
      action={{ label: 'Open', onPress: () => navigation.navigate('RecordDetail', { recordId }) }}
    />
  );
}
