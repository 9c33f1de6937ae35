import { format } from 'date-fns/format';

import { encodeHex } from '../encoding';
import { createProgressCounter, sumSizes, type ProgressListener } from '../progress';
import { assertAvailableBytes, writeFileWith } from '../storage/files';
import type { Vault } from '../vault/vault';
import { getAttachmentEntryName, type BackupArchive } from './archive';
import { BackupError } from './BackupError';
import { findBackupKey, readBackupKeys } from './backupKeys';
import type { BackupHeader } from './header';
import {
  closeBackup,
  copyBackupAttachment,
  readBackupChunks,
  readBackupTables,
} from './openBackup';
import { writeTar, type TarEntry } from './tar';
import { createTarEntry } from './writeBackupFile';

const DEVICE_LABEL_LENGTH = 6;

export function getBackupFileNamePrefix(kitId: string): string {
  return `Kinfolio-${kitId}-`;
}

/** Such as `Kinfolio-4F7A-2027-01-11-094100-3fa9c1.tar`, in local time. */
export function formatBackupFileName({ recoverySlot, createdAt, deviceId }: BackupHeader): string {
  const time = format(createdAt, 'yyyy-MM-dd-HHmmss');
  const deviceLabel = deviceId.slice(0, DEVICE_LABEL_LENGTH);
  return `${getBackupFileNamePrefix(recoverySlot.kitId)}${time}-${deviceLabel}.tar`;
}

/**
 * Writes one of the vault's in-app backups to `path` as a complete archive, authenticating every
 * part on the way. Returns the SHA-256 of the file, in hex.
 */
export async function exportBackup(
  vault: Vault,
  archive: BackupArchive,
  path: string,
  onProgress?: ProgressListener,
): Promise<string> {
  const { crypto, fileSystem } = vault.services;
  const { kitId } = archive.header.recoverySlot;
  const backupKey = findBackupKey(await readBackupKeys(vault), kitId);
  if (!backupKey) {
    throw new BackupError('recoveryCodeRequired', `vault has no key of kit ${kitId}`, { kitId });
  }
  const backup = { ...archive, crypto, keys: { backupKey } };
  const { attachments } = await readBackupChunks(backup, () => undefined)
    .then(() => readBackupTables(backup))
    .finally(() => closeBackup(backup));

  const attachmentEntries = attachments.map((row): TarEntry => ({
    name: getAttachmentEntryName(row.id),
    size: row.size,
    writeContent: (sink) => copyBackupAttachment(backup, row, sink),
  }));
  const fixedEntries = [...archive.files]
    .filter(([name]) => !name.startsWith(getAttachmentEntryName('')))
    .map(([name, source]) => createTarEntry(name, source));
  const entries = [...fixedEntries, ...attachmentEntries];

  await assertAvailableBytes(fileSystem, sumSizes(entries));
  const hasher = crypto.createSha256Hasher();
  const addProgress = createProgressCounter(onProgress, sumSizes(entries));
  await writeFileWith(fileSystem, path, (sink) => {
    const hashAndWriteBytes = (bytes: Uint8Array): void | Promise<void> => {
      hasher.update(bytes);
      addProgress(bytes.length);
      return sink(bytes);
    };
    return writeTar(hashAndWriteBytes, entries, archive.header.createdAt);
  });
  return encodeHex(hasher.digest());
}
