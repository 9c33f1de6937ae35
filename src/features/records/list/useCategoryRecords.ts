import { useCallback } from 'react';

import { filterInSteps, type Computation } from '../../../core/computation';
import type { CategoryId } from '../../../core/records/categories';
import type { RecordSummary } from '../../../core/records/record';
import {
  searchRecordsInSteps,
  sortByTitleInSteps,
  type RecordFilter,
} from '../../../core/records/search';
import { useComputation } from '../../../state/useComputation';
import { useSummaries } from '../../../state/vaultHooks';

type Summaries = readonly RecordSummary[];

const NO_SUMMARIES: Summaries = [];

function* listCategoryInSteps(summaries: Summaries, category: CategoryId): Computation<Summaries> {
  const members = yield* filterInSteps(
    summaries,
    (summary) => summary.category === category && !summary.isUnreadable,
  );
  return yield* sortByTitleInSteps(members);
}

/** A category's records by title, and those that match `filter`. A keystroke does not sort again. */
export function useCategoryRecords(
  category: CategoryId,
  filter: RecordFilter,
): { summaries: Summaries; matches: Summaries; isPending: boolean } {
  const allSummaries = useSummaries();
  const { data: summaries = NO_SUMMARIES, isPending: isSorting } = useComputation(
    useCallback(() => listCategoryInSteps(allSummaries, category), [allSummaries, category]),
  );
  const { data: matches = NO_SUMMARIES, isPending: isSearching } = useComputation(
    useCallback(() => searchRecordsInSteps(summaries, filter), [summaries, filter]),
  );
  return { summaries, matches, isPending: isSorting || isSearching };
}
