import type { Services } from './services';
import { yieldToEventLoop } from './yieldToEventLoop';

/** Pure work that can pause at each `yield`. Functions that return one end in `InSteps`. */
export type Computation<Result> = Generator<void, Result, void>;

/** Items per step. A list of this length never pauses. */
export const STEP_SIZE = 500;

/** Leaves most of a 16 ms frame to rendering and to other computations. */
const SLICE_DURATION_MS = 5;

type SchedulingServices = Pick<Services, 'clock'>;

/** Calls `processBatch` on consecutive slices of `items`, one per step. */
export function* forEachBatchInSteps<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[], batchIndex: number) => void,
): Computation<void> {
  for (let offset = 0; offset < items.length; offset += STEP_SIZE) {
    if (offset > 0) yield;
    processBatch(items.slice(offset, offset + STEP_SIZE), offset / STEP_SIZE);
  }
}

export function forEachInSteps<Item>(
  items: readonly Item[],
  processItem: (item: Item) => void,
): Computation<void> {
  return forEachBatchInSteps(items, (batch) => batch.forEach(processItem));
}

export function* filterInSteps<Item>(
  items: readonly Item[],
  isIncluded: (item: Item) => boolean,
): Computation<Item[]> {
  const included: Item[] = [];
  yield* forEachBatchInSteps(items, (batch) => included.push(...batch.filter(isIncluded)));
  return included;
}

/** Blocks until the end, so it suits short lists and code without a UI. */
export function runToCompletion<Result>(computation: Computation<Result>): Result {
  let step = computation.next();
  while (!step.done) step = computation.next();
  return step.value;
}

/** Runs a computation in slices that fit a frame. The constructor runs the first one. */
export class SlicedRun<Result> {
  private step: IteratorResult<void, Result>;

  constructor(
    private readonly computation: Computation<Result>,
    private readonly services: SchedulingServices,
  ) {
    this.step = this.runSlice();
  }

  get isDone(): boolean {
    return this.step.done === true;
  }

  /** Undefined until `isDone`. */
  get result(): Result | undefined {
    return this.step.done ? this.step.value : undefined;
  }

  /** Runs the remaining slices. It stops early once `isPaused` holds, and can be called again. */
  async resume(isPaused: () => boolean = () => false): Promise<void> {
    while (!this.isDone) {
      await yieldToEventLoop();
      if (isPaused()) return;
      if (!this.isDone) this.step = this.runSlice();
    }
  }

  private runSlice(): IteratorResult<void, Result> {
    const { clock } = this.services;
    const deadlineMs = clock.getMonotonicMs() + SLICE_DURATION_MS;
    let step = this.computation.next();
    while (!step.done && clock.getMonotonicMs() < deadlineMs) step = this.computation.next();
    return step;
  }
}

export async function runInSlices<Result>(
  computation: Computation<Result>,
  services: SchedulingServices,
): Promise<Result> {
  const run = new SlicedRun(computation, services);
  await run.resume();
  return run.result as Result;
}
