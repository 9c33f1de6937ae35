import type { Computation } from './computation';
import type { ProgressListener } from './progress';
import { yieldToEventLoop } from './yieldToEventLoop';

/** This many records decrypt, convert or store in about a frame without a JIT. */
export const DEFAULT_BATCH_SIZE = 100;

/** Calls `processBatch` on consecutive slices of `items`, yielding between them. */
export async function processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => void | Promise<void>,
  onProgress?: ProgressListener,
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += batchSize) {
    if (offset > 0) await yieldToEventLoop();
    await processBatch(items.slice(offset, offset + batchSize));
    onProgress?.(Math.min(offset + batchSize, items.length), items.length);
  }
}

/** Like `Array.prototype.map`, yielding between batches. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  await processInBatches(
    items,
    (batch) => {
      for (const item of batch) results.push(mapItem(item));
    },
    onProgress,
  );
  return results;
}

/** Yields after every step, so it suits steps of about a frame. `runInSlices` suits shorter ones. */
export async function runWithYields<Result>(computation: Computation<Result>): Promise<Result> {
  let step = computation.next();
  while (!step.done) {
    await yieldToEventLoop();
    step = computation.next();
  }
  return step.value;
}
