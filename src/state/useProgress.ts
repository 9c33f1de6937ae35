import { useCallback, useState } from 'react';

import type { ProgressListener } from '../core/progress';

interface Progress {
  /** From 0 to 1; null while nothing runs. */
  fraction: number | null;
  runWithProgress: <Result>(
    operation: (onProgress: ProgressListener) => Promise<Result>,
  ) => Promise<Result>;
}

/** Whole percents limit the number of renders. */
function toRoundedFraction(completedCount: number, totalCount: number): number {
  return totalCount === 0 ? 0 : Math.floor((100 * completedCount) / totalCount) / 100;
}

export function useProgress(): Progress {
  const [fraction, setFraction] = useState<number | null>(null);
  const runWithProgress = useCallback<Progress['runWithProgress']>(async (operation) => {
    let isRunning = true;
    setFraction(0);
    try {
      return await operation((completedCount, totalCount) => {
        if (isRunning) setFraction(toRoundedFraction(completedCount, totalCount));
      });
    } finally {
      isRunning = false;
      setFraction(null);
    }
  }, []);
  return { fraction, runWithProgress };
}
