import type { ReactNode } from 'react';

import { useNow } from './useNow';

interface CurrentTimeProps {
  intervalMs: number;
  children: (nowMs: number) => ReactNode;
}

/** `useNow` for one part of a screen, so that each tick renders only that part. */
export function CurrentTime({ intervalMs, children }: CurrentTimeProps): ReactNode {
  return children(useNow(intervalMs));
}
