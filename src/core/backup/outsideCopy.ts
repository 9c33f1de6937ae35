import { createId } from '../crypto/identifiers';
import { hasErrorCode } from '../errors';
import { createProgressCounter, scaleProgress, type ProgressListener } from '../progress';
import { toCalendarDate } from '../schedule/calendarDate';
import { removeQuietly } from '../storage/files';
import type { Vault } from '../vault/vault';
import { BackupError } from './BackupError';
import type { BackupLocation, OutsideCopy } from './backupState';
import { hashSource, openFileSource } from './byteSources';
import type { WrittenBackup } from './createLocalBackup';
import { exportBackup, formatBackupFileName } from './exportBackup';
import { readLocalBackup } from './localBackups';

export const MAX_OUTSIDE_COPY_COUNT = 3;

export async function callLocation<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    if (hasErrorCode(cause, 'diskFull')) throw cause;
    throw new BackupError('locationUnavailable', 'an externalStorage call failed', {}, { cause });
  }
}

/** Writing over an existing name would destroy a good copy before the new one is verified. */
function findUnusedName(name: string, usedNames: readonly string[]): string {
  let candidate = name;
  for (let suffix = 2; usedNames.includes(candidate); suffix++) {
    candidate = name.replace(/\.tar$/, `-${suffix}.tar`);
  }
  return candidate;
}

/** Exports `backup` to the directory under a new name, and reads it back. */
export async function writeOutsideCopy(
  vault: Vault,
  { directory }: BackupLocation,
  backup: WrittenBackup,
  onProgress?: ProgressListener,
): Promise<OutsideCopy> {
  const { crypto, fileSystem, externalStorage } = vault.services;
  const archive = await readLocalBackup(vault.services, backup);
  const usedNames = await callLocation(() => externalStorage.listFileNames(directory));
  const name = findUnusedName(formatBackupFileName(archive.header), usedNames);
  const temporaryDirectory = `cache/${createId(crypto)}`;
  const path = `${temporaryDirectory}/${name}`;

  try {
    const expectedHash = await exportBackup(vault, archive, path, scaleProgress(onProgress, 0, 50));
    await callLocation(() => externalStorage.exportFile(directory, path));
    await fileSystem.remove(path);
    await callLocation(() => externalStorage.importFile(directory, name, path));
    const source = await openFileSource(fileSystem, path);
    const addProgress = createProgressCounter(scaleProgress(onProgress, 70, 100), source.size);
    if ((await hashSource(crypto, source, (bytes) => addProgress(bytes.length))) !== expectedHash) {
      throw new BackupError('verificationFailed', 'the outside copy does not match its hash');
    }
  } catch (error) {
    await externalStorage.deleteFile(directory, name).catch(() => undefined);
    throw error;
  } finally {
    await removeQuietly(fileSystem, temporaryDirectory);
  }
  const { createdAt, recoverySlot } = archive.header;
  return { name, createdAt, kitId: recoverySlot.kitId, marker: backup.marker };
}

/**
 * Deletes the same day's earlier copies and all but the newest few, and returns those that remain.
 * It considers only `copies`, which this device wrote, so nobody else's file is ever deleted.
 */
export async function pruneOutsideCopies(
  { services }: Vault,
  { directory, copies }: BackupLocation,
): Promise<OutsideCopy[]> {
  const retainedDates = new Set<string>();
  const remainingCopies: OutsideCopy[] = [];
  for (const copy of copies) {
    const date = toCalendarDate(copy.createdAt);
    if (!retainedDates.has(date) && retainedDates.size < MAX_OUTSIDE_COPY_COUNT) {
      retainedDates.add(date);
      remainingCopies.push(copy);
    } else {
      // A file that could not be deleted stays listed, so that the next copy tries again.
      await services.externalStorage
        .deleteFile(directory, copy.name)
        .catch(() => remainingCopies.push(copy));
    }
  }
  return remainingCopies;
}
