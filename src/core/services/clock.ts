import type { Unsubscribe } from './subscription';

export interface Clock {
  /** Wall-clock time in Unix milliseconds. The user can change it. */
  getTimeMs(): number;
  /** Never decreases, but may pause while the device sleeps. */
  getMonotonicMs(): number;
  /** Calls `callback` once after `delayMs`, of any length. Timers pause in the background. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}
