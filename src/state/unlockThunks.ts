import { openProfile } from '../core/profiles/openProfile';
import { listProfiles } from '../core/profiles/profile';
import type { ProgressListener } from '../core/progress';
import { getCurrentKitId, readPendingKit } from '../core/vault/emergencyKit';
import { lockVault, type Vault } from '../core/vault/vault';
import { findVaultDirectory } from '../core/vault/vaultDirectories';
import type { AppStatus } from './sessionSlice';
import { lockApp, showVault, startAutoLock } from './sessionThunks';
import type { AppThunk } from './store';

/** The profile picker is skipped while there is one profile without a PIN. */
async function openOnlyProfile(vault: Vault, onProgress?: ProgressListener): Promise<void> {
  const [profile, ...otherProfiles] = listProfiles(vault);
  if (profile && !profile.hasPin && otherProfiles.length === 0) {
    await openProfile(vault, profile.id, '', onProgress);
  }
}

export async function readUnlockedStatus(vault: Vault): Promise<AppStatus> {
  const { session } = vault;
  if (!session) return { state: 'selectingProfile' };
  const isKitSetupPending = (await readPendingKit(session))?.kitId === getCurrentKitId(vault);
  return { state: 'open', profileId: session.profileId, isKitSetupPending };
}

/**
 * Runs a screen's request to open a vault or a profile, one at a time. It is skipped when that
 * screen has closed by its turn, and `hasScreenClosed` reports the same afterwards.
 */
export function runOpeningExclusive<Result>(
  open: (hasScreenClosed: () => boolean) => Promise<Result>,
): AppThunk<Promise<Result | null>> {
  return (_dispatch, getState, { openingMutex }) => {
    const { navigatorKey } = getState().session;
    const hasScreenClosed = (): boolean => getState().session.navigatorKey !== navigatorKey;
    return openingMutex.runExclusive(() => (hasScreenClosed() ? null : open(hasScreenClosed)));
  };
}

/**
 * Shows the vault that `unlock` opens, creates, restores or joins, and resolves whether it did.
 * Auto-lock already applies while `unlock` runs: if it falls due, the vault is locked unseen.
 */
export function unlockApp(
  unlock: () => Promise<Vault | null>,
  onProfileProgress?: ProgressListener,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, runtime) => {
    const { fileSystem } = runtime.services;

    async function unlockAndShow(hasScreenClosed: () => boolean): Promise<boolean> {
      let isLockDue = false;
      let vault: Vault | null = null;
      const previousDirectory = await findVaultDirectory(fileSystem);
      // A restore can start inside an unlocked vault, which auto-lock already watches.
      const stopAutoLock = runtime.stopWatchingVault
        ? null
        : dispatch(startAutoLock(() => (isLockDue = true)));
      try {
        vault = await unlock();
        if (!vault) return false;
        if (!vault.session) await openOnlyProfile(vault, onProfileProgress);
        const status = await readUnlockedStatus(vault);
        if (!isLockDue && !hasScreenClosed()) {
          dispatch(showVault(vault, status));
          return true;
        }
        await lockVault(vault);
        await dispatch(lockApp({ promptsBiometrics: true }));
        return false;
      } catch (error) {
        if (vault) await lockVault(vault).catch(() => undefined);
        const wasInstalled = (await findVaultDirectory(fileSystem)) !== previousDirectory;
        if (wasInstalled || isLockDue) await dispatch(lockApp());
        throw error;
      } finally {
        stopAutoLock?.();
      }
    }

    return (await dispatch(runOpeningExclusive(unlockAndShow))) ?? false;
  };
}
