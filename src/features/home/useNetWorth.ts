import { useMemo } from 'react';

import { computeNetWorth, type NetWorth } from '../../core/money/computeNetWorth';
import type { RecordSummary } from '../../core/records/record';
import { useAppSelector } from '../../state/hooks';
import type { Query } from '../../state/useQuery';
import { useRates } from '../../state/useRates';
import { useSummaries, useVaultSettings } from '../../state/vaultHooks';

/** The records of the open profile, or of the whole family when the owner chose that. */
export function useScopedSummaries(): readonly RecordSummary[] {
  return useSummaries(useAppSelector((state) => state.session.scope));
}

export function useNetWorth(summaries: readonly RecordSummary[]): Query<NetWorth> {
  const ratesQuery = useRates();
  const rates = ratesQuery.data;
  const { preferredCurrency } = useVaultSettings();
  const data = useMemo(
    () => rates && computeNetWorth(summaries, rates, preferredCurrency),
    [summaries, rates, preferredCurrency],
  );
  return { ...ratesQuery, data };
}
