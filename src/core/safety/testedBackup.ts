import type { BackupArchive } from '../backup/archive';
import { readBackupState } from '../backup/backupState';
import { getBackupFileNamePrefix } from '../backup/exportBackup';
import { readArchiveFile, readLocalBackup } from '../backup/localBackups';
import { callLocation } from '../backup/outsideCopy';
import { ensureCurrentBackup } from '../backup/runBackups';
import { createId } from '../crypto/identifiers';
import { ValidationError } from '../errors';
import type { ProgressListener } from '../progress';
import type { ExternalDirectory } from '../services/externalStorage';
import type { TemporaryFile } from '../services/fileSystem';
import { removeQuietly } from '../storage/files';
import { getCurrentKitId } from '../vault/emergencyKit';
import type { Vault } from '../vault/vault';

export type BackupOrigin =
  | { kind: 'chosenFile'; fileName: string }
  | { kind: 'location'; fileName: string; locationName: string }
  | { kind: 'inApp' };

export interface TestedBackup {
  archive: BackupArchive;
  origin: BackupOrigin;
}

/** Refuses a backup that the current kit cannot open, since it proves nothing about that kit. */
export async function readCurrentKitArchive(vault: Vault, path: string): Promise<BackupArchive> {
  const archive = await readArchiveFile(vault.services, path);
  const { vaultId, recoverySlot } = archive.header;
  if (vaultId !== vault.vaultId) {
    throw new ValidationError('backupOfOtherVault', `backup belongs to vault ${vaultId}`);
  }
  const { kitId } = recoverySlot;
  if (kitId !== getCurrentKitId(vault)) {
    throw new ValidationError('backupOfOtherKit', `backup belongs to kit ${kitId}`, { kitId });
  }
  return archive;
}

/** Goes by name, as the printed kit instructs, so a copy that another device wrote also counts. */
async function findNewestFileName(vault: Vault, directory: ExternalDirectory): Promise<string> {
  const prefix = getBackupFileNamePrefix(getCurrentKitId(vault));
  const names = await callLocation(() => vault.services.externalStorage.listFileNames(directory));
  // Sorting whole names would put `NAME-2.tar` before the older `NAME.tar`.
  const newestStem = names
    .filter((name) => name.startsWith(prefix) && name.endsWith('.tar'))
    .map((name) => name.replace(/\.tar$/, ''))
    .sort()
    .at(-1);
  if (newestStem) return `${newestStem}.tar`;
  throw new ValidationError('outsideCopyMissing', `directory holds no file with prefix ${prefix}`);
}

/**
 * Passes `operation` the backup that a family would use: `chosenFile`, or else the newest copy in
 * the backup location, or else a current in-app backup. Call it inside `runBackupExclusive`.
 */
export async function runWithTestedBackup<Result>(
  vault: Vault,
  { chosenFile, onProgress }: { chosenFile?: TemporaryFile; onProgress: ProgressListener },
  operation: (backup: TestedBackup) => Promise<Result>,
): Promise<Result> {
  const { services } = vault;
  if (chosenFile) {
    const archive = await readCurrentKitArchive(vault, chosenFile.path);
    return operation({ archive, origin: { kind: 'chosenFile', fileName: chosenFile.name } });
  }
  const { location } = await readBackupState(vault.database);
  if (!location) {
    const archive = await readLocalBackup(services, await ensureCurrentBackup(vault, onProgress));
    return operation({ archive, origin: { kind: 'inApp' } });
  }

  const { directory } = location;
  const fileName = await findNewestFileName(vault, directory);
  const path = `cache/${createId(services.crypto)}.tar`;
  try {
    await callLocation(() => services.externalStorage.importFile(directory, fileName, path));
    const archive = await readCurrentKitArchive(vault, path);
    const origin = { kind: 'location', fileName, locationName: directory.name } as const;
    return await operation({ archive, origin });
  } finally {
    await removeQuietly(services.fileSystem, path);
  }
}
