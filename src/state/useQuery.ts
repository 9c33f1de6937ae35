import { useCallback, useEffect, useState } from 'react';

export interface Query<Data> {
  data: Data | undefined;
  error: unknown;
  /** True until the first result; a reload keeps showing the previous one. */
  isLoading: boolean;
  refetch: () => void;
}

/**
 * Runs `load`, which must be a stable function, again whenever it or `revision` changes. The result
 * lives in component state, so decrypted details never reach Redux.
 */
export function useQuery<Data>(load: () => Promise<Data>, revision = 0): Query<Data> {
  const [result, setResult] = useState<{ source: unknown; data?: Data; error?: unknown }>();
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const runLoad = async (): Promise<Data> => load();
    runLoad().then(
      (data) => isCurrent && setResult({ source: load, data }),
      (error: unknown) => isCurrent && setResult({ source: load, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, revision, attemptCount]);

  const refetch = useCallback(() => setAttemptCount((count) => count + 1), []);
  const current = result?.source === load ? result : undefined;
  return { data: current?.data, error: current?.error, isLoading: !current, refetch };
}
