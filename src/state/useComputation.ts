import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { SlicedRun, type Computation } from '../core/computation';
import { useServices } from './hooks';

export interface Computed<Result> {
  /** Undefined until the first computation ends. */
  data: Result | undefined;
  /** True while a computation runs. `data` is then an earlier result, and must not look current. */
  isPending: boolean;
}

/**
 * Runs `compute`, which must be a stable function, again whenever it changes. Short work ends within
 * the render. Longer work continues between frames, and only while the screen is focused.
 */
export function useComputation<Result>(compute: () => Computation<Result>): Computed<Result> {
  const services = useServices();
  const run = useMemo(() => new SlicedRun(compute(), services), [compute, services]);
  const [finishedRun, setFinishedRun] = useState(run.isDone ? run : null);
  if (run.isDone && run !== finishedRun) setFinishedRun(run);

  useFocusEffect(
    useCallback(() => {
      if (run.isDone) return;
      let isPaused = false;
      run
        .resume(() => isPaused)
        .then(
          () => !isPaused && setFinishedRun(run),
          // An updater runs during the render, so the error boundary receives the error.
          (error: unknown) =>
            setFinishedRun(() => {
              throw error;
            }),
        );
      return () => {
        isPaused = true;
      };
    }, [run]),
  );

  return { data: finishedRun?.result, isPending: finishedRun !== run };
}
