import { MINUTE_MS } from '../durations';
import type { Services } from '../services';
import type { SettingsStore } from '../services/settingsStore';

const LOCKED_HISTORY_ITEM = 'lockedClockHistory';
/** Smaller clock movements are not recorded, which limits writes and ignores network corrections. */
const CLOCK_RESOLUTION_MS = MINUTE_MS;

export interface ClockRollback {
  fromMs: number;
  toMs: number;
}

export interface ClockHistory {
  lastSeenTimeMs: number;
  clockRollbacks: ClockRollback[];
}

export const EMPTY_CLOCK_HISTORY: ClockHistory = { lastSeenTimeMs: 0, clockRollbacks: [] };

/** Returns `history` itself when `nowMs` adds nothing to it. */
export function observeClock<History extends ClockHistory>(
  history: History,
  nowMs: number,
): History {
  const { lastSeenTimeMs, clockRollbacks } = history;
  if (Math.abs(nowMs - lastSeenTimeMs) < CLOCK_RESOLUTION_MS) return history;
  const rollbacks = nowMs < lastSeenTimeMs ? [{ fromMs: lastSeenTimeMs, toMs: nowMs }] : [];
  return { ...history, lastSeenTimeMs: nowMs, clockRollbacks: [...clockRollbacks, ...rollbacks] };
}

/** What the app saw while it had no key, and so stored in plaintext. */
export async function readLockedClockHistory(store: SettingsStore): Promise<ClockHistory> {
  const text = await store.getItem(LOCKED_HISTORY_ITEM);
  return text ? (JSON.parse(text) as ClockHistory) : EMPTY_CLOCK_HISTORY;
}

export async function recordLockedTime({ clock, settingsStore }: Services): Promise<void> {
  const nowMs = clock.getTimeMs();
  const history = observeClock(await readLockedClockHistory(settingsStore), nowMs);
  // A step below the resolution can still pass an expiry.
  const lastSeenTimeMs = Math.max(history.lastSeenTimeMs, nowMs);
  await settingsStore.setItem(LOCKED_HISTORY_ITEM, JSON.stringify({ ...history, lastSeenTimeMs }));
}
