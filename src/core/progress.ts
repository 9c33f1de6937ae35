export type ProgressListener = (completedCount: number, totalCount: number) => void;

/** Maps one stage of an operation onto the range from `startPercent` to `endPercent`. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  startPercent: number,
  endPercent: number,
): ProgressListener {
  return (completedCount, totalCount) => {
    const fraction = totalCount > 0 ? Math.min(completedCount / totalCount, 1) : 1;
    onProgress?.(startPercent + (endPercent - startPercent) * fraction, 100);
  };
}

/** Returns a function that adds to the completed count. */
export function createProgressCounter(
  onProgress: ProgressListener | undefined,
  totalCount: number,
): (count: number) => void {
  let completedCount = 0;
  return (count) => onProgress?.((completedCount += count), totalCount);
}

export function sumSizes(items: readonly { size: number }[]): number {
  return items.reduce((sum, { size }) => sum + size, 0);
}
