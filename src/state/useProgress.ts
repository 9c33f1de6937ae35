import { useCallback, useState } from 'react';

import type { ProgressListener } from '../core/progress';

interface Progress {
  /** From 0 to 1; null while nothing runs. */
  fraction: number | null;
  runWithProgress: <Result>(
    operation: (onProgress: ProgressListener) => Promise<Result>,
  ) => Promise<Result>;
}

export function useProgress(): Progress {
  const [fraction, setFraction] = useState<number | null>(null);
  const runWithProgress = useCallback<Progress['runWithProgress']>((operation) => {
    setFraction(0);
    // Whole percents limit the number of renders.
    return operation((completedCount, totalCount) =>
      setFraction(Math.floor((100 * completedCount) / totalCount) / 100),
    ).finally(() => setFraction(null));
  }, []);
  return { fraction, runWithProgress };
}
