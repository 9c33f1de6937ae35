import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

const REVEAL_DURATION_MS = 900;

/** Runs from 0 to 1 on the UI thread after mounting. Reanimated skips to 1 under reduced motion. */
export function useRevealProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: REVEAL_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  return progress;
}
