import { useRef, useState } from 'react';

import type { ProgressListener } from '../../core/progress';
import { yieldToEventLoop } from '../../core/yieldToEventLoop';
import { useProgress } from '../../state/useProgress';

interface Progress {
  label: string;
  fraction: number;
}

/** Starts the next stage of a task, and returns the listener for that stage's progress. */
export type StageStarter = (label: string) => Promise<ProgressListener>;

export interface Task {
  /** Null while nothing runs. */
  progress: Progress | null;
  error: unknown;
  /** Does nothing while another call is running. A failure goes to `error`. */
  runTask: (operation: (startStage: StageStarter) => Promise<void>) => Promise<void>;
  clearError: () => void;
}

/** `useProgress` for a task in labelled stages, which keeps its failure instead of rejecting. */
export function useTask(): Task {
  const { fraction, runWithProgress } = useProgress();
  const [label, setLabel] = useState<string | null>(null);
  const [error, setError] = useState<unknown>(null);
  const isRunningRef = useRef(false);

  const runTask: Task['runTask'] = async (operation) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setLabel(null);
    setError(null);
    await runWithProgress((onProgress) =>
      operation(async (stageLabel) => {
        setLabel(stageLabel);
        onProgress(0, 1);
        await yieldToEventLoop();
        return onProgress;
      }),
    ).catch(setError);
    isRunningRef.current = false;
  };

  const progress = label === null || fraction === null ? null : { label, fraction };
  return { progress, error, runTask, clearError: () => setError(null) };
}
