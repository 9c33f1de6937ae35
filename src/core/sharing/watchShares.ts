import type { Unsubscribe } from '../services/subscription';
import type { Vault } from '../vault/vault';
import { deleteEndedShares, readNextExpiry } from './receivedShares';

const RETRY_DELAY_MS = 60_000;

/**
 * Deletes ended copies now, at each expiry, when a revocation arrives and when the app returns to
 * the foreground, until the returned function is called.
 */
export function watchShares(vault: Vault): Unsubscribe {
  const { appLifecycle, clock } = vault.services;
  let cancelTimer: Unsubscribe | undefined;
  let isStopped = false;

  function scheduleDeletion(timeMs: number | null): void {
    cancelTimer?.();
    if (isStopped || timeMs === null) return;
    cancelTimer = clock.startTimer(runDeletion, Math.max(0, timeMs - clock.getTimeMs()));
  }

  // A failure, such as a full disk, shows nothing: `listReceivedShares` omits ended copies.
  function scheduleRetry(): void {
    scheduleDeletion(clock.getTimeMs() + RETRY_DELAY_MS);
  }

  function scheduleNextExpiry(): void {
    readNextExpiry(vault).then(scheduleDeletion, scheduleRetry);
  }

  function runDeletion(): void {
    deleteEndedShares(vault).then(scheduleNextExpiry, scheduleRetry);
  }

  const removeChangeListener = vault.changeFeed.addListener(({ collection }) => {
    if (collection === 'revocation' || collection === 'profile') runDeletion();
    else if (collection === 'localSecret') scheduleNextExpiry();
  });
  const removeAppStateListener = appLifecycle.addAppStateListener((state) => {
    if (state === 'active') runDeletion();
  });
  runDeletion();

  return () => {
    isStopped = true;
    cancelTimer?.();
    removeChangeListener();
    removeAppStateListener();
  };
}
