import { scaleProgress, type ProgressListener } from '../progress';
import { toCalendarDate } from '../schedule/calendarDate';
import { listSavedAttachments } from '../storage/attachmentTable';
import { removeQuietly } from '../storage/files';
import type { Vault } from '../vault/vault';
import { fillAttachmentPool } from './attachmentPool';
import { storeCurrentBackupKey } from './backupKeys';
import { updateBackupState } from './backupState';
import type { ChangeMarker } from './changeMarker';
import type { BackupHeader } from './header';
import {
  getBackupDirectory,
  getLocalBackupPath,
  listLocalBackups,
  prunePool,
  type BackupKind,
  type LocalBackup,
} from './localBackups';
import { isPruningSuspended } from './suspendPruning';
import { writeBackupFile } from './writeBackupFile';

export const MAX_LOCAL_BACKUP_COUNT = 7;

export interface WrittenBackup extends Pick<LocalBackup, 'path' | 'vaultId'> {
  marker: ChangeMarker;
}

function isAutomaticBackupOfDay({ kind, header }: LocalBackup, timeMs: number): boolean {
  if (kind !== 'automatic' || !header) return false;
  return toCalendarDate(header.createdAt) === toCalendarDate(timeMs);
}

/** `olderBackups` are newest first, and do not include the one that was just written. */
function selectObsoleteBackups(
  olderBackups: readonly LocalBackup[],
  kind: BackupKind,
  { createdAt, recoverySlot }: BackupHeader,
): LocalBackup[] {
  if (kind === 'kept') return [];
  const isRewritten = (backup: LocalBackup): boolean =>
    kind === 'automatic' &&
    isAutomaticBackupOfDay(backup, createdAt) &&
    backup.header?.recoverySlot.kitId === recoverySlot.kitId;
  const retained = olderBackups.filter((backup) => backup.kind !== 'kept' && !isRewritten(backup));
  return [...olderBackups.filter(isRewritten), ...retained.slice(MAX_LOCAL_BACKUP_COUNT - 1)];
}

/**
 * Writes an in-app backup under a new name, verifies it, and only then prunes. An automatic backup
 * replaces the same day's automatic one. Call it inside `runBackupExclusive`.
 */
export async function createLocalBackup(
  vault: Vault,
  kind: BackupKind,
  {
    verifiesPool = true,
    onProgress,
  }: { verifiesPool?: boolean; onProgress?: ProgressListener } = {},
): Promise<WrittenBackup> {
  const { services, vaultId, database } = vault;
  const { fileSystem } = services;
  const olderBackups = await listLocalBackups(services, vaultId);
  const sequence = (olderBackups[0]?.sequence ?? 0) + 1;
  const path = getLocalBackupPath({ vaultId, sequence, kind });
  const partialPath = `${getBackupDirectory(vaultId)}/next.partial`;

  try {
    await storeCurrentBackupKey(vault);
    // Copying the files first keeps the snapshot short, so that a save rarely invalidates it.
    await fillAttachmentPool(vault, await listSavedAttachments(database), {
      verifiesPool,
      onProgress: scaleProgress(onProgress, 0, 50),
    });
    const onWriteProgress = scaleProgress(onProgress, 50, 100);
    const { header, marker } = await writeBackupFile(vault, partialPath, onWriteProgress);
    // This rejects once the vault is locked, so nothing is published after "Erase everything". The
    // state may name a file that the move then fails to create, which counts as no backup.
    await updateBackupState(database, { latestBackup: { path, marker } });
    await fileSystem.move(partialPath, path);

    for (const backup of selectObsoleteBackups(olderBackups, kind, header)) {
      if (!isPruningSuspended(services)) await removeQuietly(fileSystem, backup.path);
    }
    return { path, vaultId, marker };
  } finally {
    await removeQuietly(fileSystem, partialPath);
    // The next backup prunes again, so a failure here must not mask the outcome.
    await prunePool(services, vaultId).catch(() => undefined);
  }
}
