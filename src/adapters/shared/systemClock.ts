import type { Clock } from '../../core/services/clock';

// `setTimeout` fires immediately when its delay overflows a signed 32-bit integer (24.8 days).
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),

  startTimer(callback, delayMs) {
    let timeout: ReturnType<typeof setTimeout>;
    function scheduleTimeout(remainingMs: number): void {
      timeout =
        remainingMs > MAX_TIMEOUT_MS
          ? setTimeout(() => scheduleTimeout(remainingMs - MAX_TIMEOUT_MS), MAX_TIMEOUT_MS)
          : setTimeout(callback, remainingMs);
    }
    scheduleTimeout(delayMs);
    return () => clearTimeout(timeout);
  },
};
