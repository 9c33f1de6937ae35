import { scaleProgress, type ProgressListener } from '../progress';
import type { ExternalDirectory } from '../services/externalStorage';
import type { Vault } from '../vault/vault';
import { BackupError } from './BackupError';
import { announceBackupChange, storeFailure } from './backupFailures';
import { readBackupState, updateBackupState } from './backupState';
import { runBackupExclusive } from './localBackups';
import { copyToLocation, ensureCurrentBackup } from './runBackups';

/** Writes and verifies a first copy in `directory`. If that fails, the current location stays. */
export function setBackupLocation(
  vault: Vault,
  directory: ExternalDirectory,
  onProgress?: ProgressListener,
): Promise<void> {
  return runBackupExclusive(vault.services, async () => {
    const backup = await ensureCurrentBackup(vault, scaleProgress(onProgress, 0, 50));
    const { location: previous } = await readBackupState(vault.database);
    const location =
      previous?.directory.token === directory.token
        ? previous
        : { directory, isOffDevice: false, copies: [] };
    await copyToLocation(vault, location, backup, scaleProgress(onProgress, 50, 100));
    await storeFailure(vault, 'location', null);
  });
}

/** Stops copying. The files that are already there stay. */
export function clearBackupLocation(vault: Vault): Promise<void> {
  return runBackupExclusive(vault.services, async () => {
    await updateBackupState(vault.database, { location: null });
    await storeFailure(vault, 'location', null);
  });
}

export function setLocationOffDevice(vault: Vault, isOffDevice: boolean): Promise<void> {
  return runBackupExclusive(vault.services, async () => {
    const { location } = await readBackupState(vault.database);
    if (!location) throw new BackupError('locationUnavailable', 'no location is set');
    await updateBackupState(vault.database, { location: { ...location, isOffDevice } });
    announceBackupChange(vault);
  });
}
