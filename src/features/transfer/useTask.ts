import { useRef, useState } from 'react';

import { yieldToEventLoop } from '../../core/yieldToEventLoop';
import type { ProgressListener } from '../../core/progress';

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

export function useTask(): Task {
  const [progress, setProgress] = useState<Progress | null>(null);
  const [error, setError] = useState<unknown>(null);
  const isRunningRef = useRef(false);

  const startStage: StageStarter = async (label) => {
    setProgress({ label, fraction: 0 });
    await yieldToEventLoop();
    return (completedCount, totalCount) =>
      setProgress({ label, fraction: completedCount / totalCount });
  };

  const runTask: Task['runTask'] = async (operation) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setError(null);
    await operation(startStage).catch(setError);
    setProgress(null);
    isRunningRef.current = false;
  };

  return { progress, error, runTask, clearError: () => setError(null) };
}
