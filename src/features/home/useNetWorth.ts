import { useCallback } from 'react';

import { computeNetWorthInSteps, type NetWorth } from '../../core/money/computeNetWorth';
import type { RecordSummary } from '../../core/records/record';
import { useAppSelector } from '../../state/hooks';
import { useComputation, type Computed } from '../../state/useComputation';
import type { Query } from '../../state/useQuery';
import { useRates } from '../../state/useRates';
import { useSummaries, useVaultSettings } from '../../state/vaultHooks';

/** The records of the open profile, or of the whole family when the owner chose that. */
export function useScopedSummaries(): readonly RecordSummary[] {
  return useSummaries(useAppSelector((state) => state.session.scope));
}

export function useNetWorth(
  summaries: readonly RecordSummary[],
): Query<NetWorth> & Computed<NetWorth> {
  const ratesQuery = useRates();
  const rates = ratesQuery.data;
  const { preferredCurrency } = useVaultSettings();
  const compute = useCallback(
    function* () {
      return rates && (yield* computeNetWorthInSteps(summaries, rates, preferredCurrency));
    },
    [summaries, rates, preferredCurrency],
  );
  return { ...ratesQuery, ...useComputation(compute) };
}
