import type { ReactNode } from 'react';

import { AsyncContent } from '../../components/AsyncContent';
import { PendingContent } from '../../components/PendingContent';
import { Columns, useHasColumns } from '../../components/screens/Columns';
import type { RecordSummary } from '../../core/records/record';
import { FeatureSlot } from '../../state/feature';
import { AllocationSection } from './AllocationSection';
import { CountrySection } from './CountrySection';
import { DamagedRecordsBanner } from './DamagedRecordsBanner';
import { ExcludedBanner } from './ExcludedBanner';
import { HealthCards } from './HealthCards';
import { NetWorthCard } from './NetWorthCard';
import { RatesRow } from './RatesRow';
import { useNetWorth } from './useNetWorth';

export function RevealedOverview({
  summaries,
}: {
  summaries: readonly RecordSummary[];
}): ReactNode {
  // The timeline heads the second column, as it does before the reveal.
  const hasColumns = useHasColumns();
  const query = useNetWorth(summaries);
  return (
    <AsyncContent query={query} errorTitle="Net worth couldn’t be worked out">
      {(netWorth) => (
        <PendingContent isPending={query.isPending}>
          <Columns
            start={
              <>
                <NetWorthCard netWorth={netWorth} />
                <ExcludedBanner netWorth={netWorth} />
                <DamagedRecordsBanner summaries={summaries} />
                <HealthCards netWorth={netWorth} />
                <FeatureSlot name="HomeNotices" />
                {hasColumns && <AllocationSection netWorth={netWorth} />}
              </>
            }
            end={
              <>
                <FeatureSlot name="HomeTimeline" areAmountsVisible />
                {!hasColumns && <AllocationSection netWorth={netWorth} />}
                <CountrySection netWorth={netWorth} />
                <RatesRow netWorth={netWorth} />
              </>
            }
          />
        </PendingContent>
      )}
    </AsyncContent>
  );
}
