import { assertOwner, type Session } from '../profiles/session';
import { announceBackupChange } from './backupFailures';
import { prunePool, runBackupExclusive, type LocalBackup } from './localBackups';

/** Deletes in-app backups, with the attachment files that only they list. */
export async function deleteBackups(
  session: Session,
  backups: readonly LocalBackup[],
): Promise<void> {
  assertOwner(session);
  const { services } = session.vault;
  await runBackupExclusive(services, async () => {
    for (const { path } of backups) await services.fileSystem.remove(path);
    for (const vaultId of new Set(backups.map((backup) => backup.vaultId))) {
      await prunePool(services, vaultId);
    }
  }).finally(() => announceBackupChange(session.vault));
}
