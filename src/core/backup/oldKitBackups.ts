import { assertOwner, type Session } from '../profiles/session';
import { getCurrentKitId } from '../vault/emergencyKit';
import type { Vault } from '../vault/vault';
import { readBackupKeys } from './backupKeys';
import { readBackupState } from './backupState';
import { deleteBackups } from './deleteBackups';
import { getBackupFileNamePrefix } from './exportBackup';
import { listLocalBackups, type LocalBackup } from './localBackups';
import { callLocation } from './outsideCopy';
import { runDueBackups } from './runBackups';

export interface OldKitBackups {
  localBackups: LocalBackup[];
  /** In the backup location; empty when there is none or it cannot be reached. */
  outsideFileNames: string[];
}

/** The backups of this vault that a replaced recovery code still opens. */
export async function listOldKitBackups(vault: Vault): Promise<OldKitBackups> {
  const { services, vaultId, database } = vault;
  const isOldKit = (kitId: string): boolean => kitId !== getCurrentKitId(vault);
  const localBackups = (await listLocalBackups(services, vaultId)).filter(
    ({ header }) => header && isOldKit(header.recoverySlot.kitId),
  );
  const { location } = await readBackupState(database);
  if (!location) return { localBackups, outsideFileNames: [] };

  const oldKitIds = Object.keys(await readBackupKeys(vault)).filter(isOldKit);
  const prefixes = oldKitIds.map(getBackupFileNamePrefix);
  const names = await services.externalStorage.listFileNames(location.directory).catch(() => []);
  const outsideFileNames = names.filter(
    (name) => name.endsWith('.tar') && prefixes.some((prefix) => name.startsWith(prefix)),
  );
  return { localBackups, outsideFileNames };
}

/** Deletes nothing unless a backup under the current kit, and its outside copy, are verified. */
export async function deleteOldKitBackups(session: Session): Promise<void> {
  assertOwner(session);
  const { vault } = session;
  await runDueBackups(vault, { includesOutsideCopy: true });
  const { localBackups, outsideFileNames } = await listOldKitBackups(vault);
  const { location } = await readBackupState(vault.database);
  if (location) {
    for (const name of outsideFileNames) {
      await callLocation(() => vault.services.externalStorage.deleteFile(location.directory, name));
    }
  }
  await deleteBackups(session, localBackups);
}
