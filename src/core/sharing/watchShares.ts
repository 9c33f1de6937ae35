import type { Mutex } from 'async-mutex';

import { MINUTE_MS } from '../durations';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/subscription';
import type { Vault } from '../vault/vault';
import { recordLockedTime } from './clockHistory';
import {
  deleteExpiredCopies,
  readCopyExpiries,
  writeCopyExpiries,
  type CopyExpiry,
} from './lockedExpiry';
import { deleteEndedShares, readIndex } from './receivedShares';

const RETRY_DELAY_MS = MINUTE_MS;

interface DeletionTasks {
  deleteCopies: () => Promise<void>;
  listCopies: () => Promise<readonly CopyExpiry[]>;
}

/** Runs `deleteCopies` now, at each copy's expiry and when the app returns to the foreground. */
function startDeletionSchedule(
  { appLifecycle, clock }: Services,
  { deleteCopies, listCopies }: DeletionTasks,
): { runDeletion: () => void; scheduleNextExpiry: () => void; stop: Unsubscribe } {
  let cancelTimer: Unsubscribe | undefined;
  let isStopped = false;

  function scheduleDeletion(timesMs: number[]): void {
    cancelTimer?.();
    if (isStopped || timesMs.length === 0) return;
    const delayMs = Math.min(...timesMs) - clock.getTimeMs();
    cancelTimer = clock.startTimer(runDeletion, Math.max(0, delayMs));
  }

  // A failure, such as a full disk, shows nothing: `listReceivedShares` omits ended copies.
  function scheduleRetry(): void {
    scheduleDeletion([clock.getTimeMs() + RETRY_DELAY_MS]);
  }

  function scheduleNextExpiry(): void {
    listCopies().then(
      (copies) => scheduleDeletion(copies.map(({ expiresAt }) => expiresAt)),
      scheduleRetry,
    );
  }

  function runDeletion(): void {
    deleteCopies().then(scheduleNextExpiry, scheduleRetry);
  }

  const removeAppStateListener = appLifecycle.addAppStateListener((state) => {
    if (state === 'active') runDeletion();
  });
  runDeletion();

  function stop(): void {
    isStopped = true;
    cancelTimer?.();
    removeAppStateListener();
  }
  return { runDeletion, scheduleNextExpiry, stop };
}

/** Deletes expired and revoked copies, until the returned function is called. */
export function watchShares(vault: Vault): Unsubscribe {
  const schedule = startDeletionSchedule(vault.services, {
    deleteCopies: () => deleteEndedShares(vault),
    // Locking waits for the snapshot, so the locked app finds the latest expiries.
    listCopies: () =>
      vault.database.readSnapshot(async (reader) => {
        const entries = await readIndex(reader, vault);
        await writeCopyExpiries(vault.services.settingsStore, entries);
        return entries;
      }),
  });
  const removeChangeListener = vault.changeFeed.addListener(({ collection }) => {
    if (collection === 'revocation' || collection === 'profile') schedule.runDeletion();
    else if (collection === 'localSecret') schedule.scheduleNextExpiry();
  });
  return () => {
    schedule.stop();
    removeChangeListener();
  };
}

/**
 * Records the time and deletes expired copies, until the returned function is called. Whatever
 * unlocks the vault must hold `unlockMutex`, and call that function before releasing it.
 */
export function watchSharesWhileLocked(services: Services, unlockMutex: Mutex): Unsubscribe {
  let isLocked = true;
  const schedule = startDeletionSchedule(services, {
    async deleteCopies() {
      await recordLockedTime(services);
      await unlockMutex.runExclusive(() => (isLocked ? deleteExpiredCopies(services) : undefined));
    },
    listCopies: () => readCopyExpiries(services.settingsStore),
  });
  return () => {
    isLocked = false;
    schedule.stop();
  };
}
