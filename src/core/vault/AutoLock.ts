import { MINUTE_MS } from '../durations';
import type { Services } from '../services';
import type { AppState } from '../services/appLifecycle';
import type { Unsubscribe } from '../services/subscription';

const MAX_EXEMPTION_MS = 2 * MINUTE_MS;
/** Android delivers a picker's result just before the app becomes active again. */
const RETURN_GRACE_MS = 2_000;
/** A desktop window can stay active indefinitely, so the foreground has a timeout too. */
const MIN_IDLE_TIMEOUT_MS = 5 * MINUTE_MS;
/** Network time corrections are smaller than this. */
const CLOCK_TOLERANCE_MS = 2_000;

interface Instant {
  timeMs: number;
  monotonicMs: number;
}

interface LockTarget {
  getDelayMs: () => number;
  lock: () => void;
}

/** Decides when an unlocked vault, or a screen that holds a recovery code, locks. */
export class AutoLock {
  private readonly exemptions = new Set<Instant>();
  private backgroundPeriod: { start: Instant; allowedMs: number } | null = null;
  private lastActivity: Instant;
  private subscriptions: Unsubscribe[] = [];
  private cancelTimer: Unsubscribe | null = null;
  private targets: LockTarget[] = [];

  constructor(private readonly services: Pick<Services, 'clock' | 'appLifecycle'>) {
    this.lastActivity = this.getInstant();
  }

  /** Calls `lock` when a lock is due. Of several targets, only the most recent one applies. */
  startWatching(getDelayMs: () => number, lock: () => void): Unsubscribe {
    const { appLifecycle } = this.services;
    const target = { getDelayMs, lock };
    this.targets.push(target);
    this.lastActivity = this.getInstant();
    if (this.targets.length === 1) {
      this.backgroundPeriod = null;
      this.subscriptions = [
        appLifecycle.addAppStateListener((state) => this.handleAppState(state)),
        appLifecycle.addScreenOffListener(() => this.target?.lock()),
      ];
      this.handleAppState(appLifecycle.getAppState());
    } else {
      this.lockOrSchedule();
    }
    return () => this.removeTarget(target);
  }

  /** Removes every target. */
  stopWatching(): void {
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    this.cancelTimer?.();
    this.targets = [];
  }

  /** Restarts the idle timeout, unless it expired while the device was suspended. */
  recordActivity(): void {
    if (this.backgroundPeriod) return;
    if (this.getElapsedMs(this.lastActivity) >= this.getIdleTimeoutMs()) this.target?.lock();
    this.lastActivity = this.getInstant();
  }

  /** Runs a call that opens system UI, which Android reports as the app entering the background. */
  async runExempt<Result>(openSystemUi: () => Promise<Result>): Promise<Result> {
    const exemption = this.getInstant();
    this.exemptions.add(exemption);
    try {
      return await openSystemUi();
    } finally {
      this.exemptions.delete(exemption);
      const period = this.backgroundPeriod;
      if (period && this.target && this.exemptions.size === 0) {
        const remainingMs = Math.max(this.target.getDelayMs(), RETURN_GRACE_MS);
        period.allowedMs = Math.min(
          period.allowedMs,
          this.getElapsedMs(period.start) + remainingMs,
        );
        this.lockOrSchedule();
      }
    }
  }

  private get target(): LockTarget | undefined {
    return this.targets.at(-1);
  }

  private removeTarget(removedTarget: LockTarget): void {
    this.targets = this.targets.filter((target) => target !== removedTarget);
    if (this.targets.length === 0) this.stopWatching();
    else this.lockOrSchedule();
  }

  private handleAppState(state: AppState): void {
    if (state === 'background' && !this.backgroundPeriod) {
      const exemptMs = [...this.exemptions].map(
        (start) => MAX_EXEMPTION_MS - this.getElapsedMs(start),
      );
      const allowedMs = Math.max(this.target?.getDelayMs() ?? 0, ...exemptMs);
      this.backgroundPeriod = { start: this.getInstant(), allowedMs };
    } else if (state === 'active' && this.backgroundPeriod) {
      // Timers pause in the background, so the elapsed time is checked before content is drawn.
      this.lockOrSchedule();
      this.backgroundPeriod = null;
      this.lastActivity = this.getInstant();
    }
    this.lockOrSchedule();
  }

  private lockOrSchedule(): void {
    this.cancelTimer?.();
    if (!this.target) return;
    const { start, allowedMs } = this.backgroundPeriod ?? {
      start: this.lastActivity,
      allowedMs: this.getIdleTimeoutMs(),
    };
    const remainingMs = allowedMs - this.getElapsedMs(start);
    if (remainingMs <= 0) return this.target.lock();
    this.cancelTimer = this.services.clock.startTimer(() => this.lockOrSchedule(), remainingMs);
  }

  private getIdleTimeoutMs(): number {
    return Math.max(this.target?.getDelayMs() ?? 0, MIN_IDLE_TIMEOUT_MS);
  }

  private getInstant(): Instant {
    const { clock } = this.services;
    return { timeMs: clock.getTimeMs(), monotonicMs: clock.getMonotonicMs() };
  }

  /** The monotonic clock stops in sleep and the wall clock can be set, so the larger one counts. */
  private getElapsedMs(start: Instant): number {
    const now = this.getInstant();
    const wallElapsedMs = now.timeMs - start.timeMs;
    const monotonicElapsedMs = now.monotonicMs - start.monotonicMs;
    const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS;
    return wasClockSetBack ? Infinity : Math.max(wallElapsedMs, monotonicElapsedMs);
  }
}
