import { getCurrentKitId } from '../vault/emergencyKit';
import type { Vault } from '../vault/vault';
import { readFailures } from './backupFailures';
import { readBackupState, type BackupFailures } from './backupState';
import { countStoredRecords, readChangesSince } from './changeMarker';
import { listLocalBackups } from './localBackups';

/** What is known from checks that really ran. It holds no secret. */
export interface BackupStatus {
  /** Of every profile, those in Trash included. */
  storedRecordCount: number;
  /** The in-app backups of this vault, without those kept from a restore. */
  backupCount: number;
  lastBackup: { createdAt: number; size: number; isCurrentKit: boolean } | null;
  /** `isOffDevice` is the user's confirmation that the directory is off this phone. */
  location: { name: string; isOffDevice: boolean } | null;
  /** The newest file in `location` that was read back. */
  outsideCopy: { createdAt: number; isCurrentKit: boolean } | null;
  /** The changes that `outsideCopy` lacks; without one, the number of records. */
  uncopiedChangeCount: number;
  /** When "Save a copy" last opened the share sheet, which does not report what became of it. */
  lastSharedAt: number | null;
  failures: BackupFailures;
}

/** The vault's change feed announces `backup` whenever backup work changes the result. */
export async function readBackupStatus(vault: Vault): Promise<BackupStatus> {
  const { database, services, vaultId } = vault;
  const { location, lastSharedAt } = await readBackupState(database);
  const backups = (await listLocalBackups(services, vaultId)).filter(({ kind }) => kind !== 'kept');
  const { header, size = 0 } = backups.find((backup) => backup.header) ?? {};
  const [copy] = location?.copies ?? [];
  const kitId = getCurrentKitId(vault);
  const storedRecordCount = await countStoredRecords(database);
  return {
    storedRecordCount,
    backupCount: backups.length,
    lastBackup: header
      ? { createdAt: header.createdAt, size, isCurrentKit: header.recoverySlot.kitId === kitId }
      : null,
    location: location && { name: location.directory.name, isOffDevice: location.isOffDevice },
    outsideCopy: copy ? { createdAt: copy.createdAt, isCurrentKit: copy.kitId === kitId } : null,
    uncopiedChangeCount: copy
      ? (await readChangesSince(database, copy.marker)).changeCount
      : storedRecordCount,
    lastSharedAt,
    failures: await readFailures(vault),
  };
}
