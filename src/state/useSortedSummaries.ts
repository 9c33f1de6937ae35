import { useCallback } from 'react';

import type { RecordSummary } from '../core/records/record';
import { sortByTitleInSteps } from '../core/records/search';
import { useComputation } from './useComputation';

type Summaries = readonly RecordSummary[];

/**
 * Sorts `summaries`, which must be memoised, by title. For a long list, the result is null until the
 * first sort ends, and the previous one during a later sort.
 */
export function useSortedSummaries(summaries: Summaries): Summaries | null {
  const compute = useCallback(() => sortByTitleInSteps(summaries), [summaries]);
  const { data = null } = useComputation(compute);
  return data;
}
