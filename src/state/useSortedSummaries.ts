import { useEffect, useMemo, useRef, useState } from 'react';

import type { RecordSummary } from '../core/records/record';
import { sortByTitle } from '../core/records/search';
import { SORT_BATCH_SIZE, sortInBatches } from '../core/records/sortInBatches';

type Summaries = readonly RecordSummary[];

/**
 * Sorts `summaries`, which must be memoised, by title. A long list sorts between frames: the result
 * is null until its first sort ends, and the previous one during a later sort.
 */
export function useSortedSummaries(summaries: Summaries): Summaries | null {
  const isShort = summaries.length <= SORT_BATCH_SIZE;
  const shortResult = useMemo(
    () => (isShort ? sortByTitle(summaries) : null),
    [isShort, summaries],
  );
  const [longResult, setLongResult] = useState<Summaries | null>(null);
  const previousResultRef = useRef<Summaries>([]);

  useEffect(() => {
    if (isShort) return;
    let isCancelled = false;
    void sortInBatches(summaries, previousResultRef.current, () => isCancelled).then((sorted) => {
      if (sorted === null || isCancelled) return;
      previousResultRef.current = sorted;
      setLongResult(sorted);
    });
    return () => {
      isCancelled = true;
    };
  }, [isShort, summaries]);

  return shortResult ?? longResult;
}
