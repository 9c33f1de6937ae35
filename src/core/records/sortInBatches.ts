import { yieldToEventLoop } from '../yieldToEventLoop';
import type { RecordSummary } from './record';
import { getSortKey, sortByTitle } from './search';

/** This many records sort within a frame without a JIT. */
export const SORT_BATCH_SIZE = 1000;

/** The index of the first item of `sorted` whose key is greater than `key`. */
function findUpperBound(sorted: readonly RecordSummary[], key: string): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (getSortKey(sorted[middle] as RecordSummary) <= key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Copies by slice, which runs natively, so the interpreted work grows only with `batch`. */
function insertBatch(sorted: readonly RecordSummary[], batch: RecordSummary[]): RecordSummary[] {
  const slices: RecordSummary[][] = [];
  let startIndex = 0;
  for (const summary of sortByTitle(batch)) {
    const endIndex = findUpperBound(sorted, getSortKey(summary));
    slices.push(sorted.slice(startIndex, endIndex), [summary]);
    startIndex = endIndex;
  }
  return ([] as RecordSummary[]).concat(...slices, sorted.slice(startIndex));
}

/**
 * Sorts as `sortByTitle` does, yielding before each batch. The summaries that `previousResult`
 * holds keep their order, so a save costs one insertion. Resolves null once `isCancelled` holds.
 */
export async function sortInBatches(
  summaries: readonly RecordSummary[],
  previousResult: readonly RecordSummary[],
  isCancelled: () => boolean,
): Promise<RecordSummary[] | null> {
  const unsorted = new Set(summaries);
  let sorted = previousResult.filter((summary) => unsorted.delete(summary));
  const added = [...unsorted];
  for (let offset = 0; offset < added.length; offset += SORT_BATCH_SIZE) {
    await yieldToEventLoop();
    if (isCancelled()) return null;
    sorted = insertBatch(sorted, added.slice(offset, offset + SORT_BATCH_SIZE));
  }
  return sorted;
}
