import type { Clock } from '../../src/core/services/clock';
import type { Unsubscribe } from '../../src/core/services/subscription';
import type { KeyValueStore } from './keyValueStore';

interface FakeClockOptions {
  /** The initial wall-clock time. Defaults to `baseClock`'s time plus the stored offset. */
  timeMs?: number;
  /** The clock to follow, such as `systemClock`. Without one, time stands still. */
  baseClock?: Clock;
  store?: KeyValueStore;
}

interface Timer {
  dueMonotonicMs: number;
  callback: () => void;
  cancelBaseTimer?: Unsubscribe;
}

const OFFSET_KEY = 'offsetMs';

export class FakeClock implements Clock {
  private readonly baseClock?: Clock;
  private readonly store: KeyValueStore;
  private readonly timers = new Set<Timer>();
  private monotonicOffsetMs = 0;

  constructor({ timeMs, baseClock, store = new Map<string, string>() }: FakeClockOptions = {}) {
    this.baseClock = baseClock;
    this.store = store;
    if (timeMs !== undefined) this.setTime(timeMs);
  }

  getTimeMs(): number {
    return (this.baseClock?.getTimeMs() ?? 0) + Number(this.store.get(OFFSET_KEY) ?? 0);
  }

  getMonotonicMs(): number {
    return (this.baseClock?.getMonotonicMs() ?? 0) + this.monotonicOffsetMs;
  }

  startTimer(callback: () => void, delayMs: number): Unsubscribe {
    const timer: Timer = { dueMonotonicMs: this.getMonotonicMs() + delayMs, callback };
    this.timers.add(timer);
    this.startBaseTimer(timer);
    return () => this.cancelTimer(timer);
  }

  /** Changes the wall clock in either direction, as a user does in Settings. Fires no timer. */
  setTime(timeMs: number): void {
    this.store.set(OFFSET_KEY, String(timeMs - (this.baseClock?.getTimeMs() ?? 0)));
  }

  /** Moves both clocks forward, and fires each due timer at its own time. */
  advanceTime(durationMs: number): void {
    const endMs = this.getMonotonicMs() + durationMs;
    for (let timer = this.findNextTimer(endMs); timer; timer = this.findNextTimer(endMs)) {
      this.moveClocksTo(timer.dueMonotonicMs);
      this.fireTimer(timer);
    }
    this.moveClocksTo(endMs);
    for (const timer of this.timers) this.startBaseTimer(timer);
  }

  /** Simulates the end of the process. */
  cancelAllTimers(): void {
    for (const timer of this.timers) this.cancelTimer(timer);
  }

  private moveClocksTo(monotonicMs: number): void {
    const durationMs = Math.max(0, Math.round(monotonicMs - this.getMonotonicMs()));
    this.monotonicOffsetMs += durationMs;
    this.setTime(this.getTimeMs() + durationMs);
  }

  private findNextTimer(endMs: number): Timer | undefined {
    return [...this.timers]
      .filter((timer) => timer.dueMonotonicMs <= endMs)
      .sort((a, b) => a.dueMonotonicMs - b.dueMonotonicMs)[0];
  }

  private startBaseTimer(timer: Timer): void {
    timer.cancelBaseTimer?.();
    const delayMs = Math.max(0, timer.dueMonotonicMs - this.getMonotonicMs());
    if (this.baseClock) {
      timer.cancelBaseTimer = this.baseClock.startTimer(() => this.fireTimer(timer), delayMs);
    } else if (delayMs === 0) {
      // A zero delay only yields to the event loop, so it fires even while time stands still.
      const immediate = setImmediate(() => this.fireTimer(timer));
      timer.cancelBaseTimer = () => clearImmediate(immediate);
    }
  }

  private fireTimer(timer: Timer): void {
    this.cancelTimer(timer);
    timer.callback();
  }

  private cancelTimer(timer: Timer): void {
    timer.cancelBaseTimer?.();
    this.timers.delete(timer);
  }
}
