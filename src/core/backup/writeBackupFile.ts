import { createMemorySource, type ByteSource } from '../crypto/chunkedEncryption';
import { computeSha256 } from '../crypto/computeSha256';
import { unwrapBackupKey, type StoredRecoverySlot } from '../crypto/keySlots';
import { encodeUtf8 } from '../encoding';
import { scaleProgress, type ProgressListener } from '../progress';
import { listSavedAttachments } from '../storage/attachmentTable';
import type { SqlReader } from '../storage/Database';
import { removeQuietly, writeFileWith } from '../storage/files';
import type { Vault } from '../vault/vault';
import { BODY_NAME, HEADER_NAME, README_NAME, RECOVERY_PAGE_NAME } from './archive';
import { fillAttachmentPool } from './attachmentPool';
import { BackupError } from './BackupError';
import { writeBody } from './body';
import { copySource, openFileSource } from './byteSources';
import { readDatabaseMarker, type ChangeMarker } from './changeMarker';
import { FORMAT_NAME, FORMAT_VERSION, type BackupHeader } from './header';
import { readArchiveFile } from './localBackups';
import { readBackupChunks } from './openBackup';
import { readConsistently } from './readConsistently';
import { formatReadme } from './readme';
import { RECOVERY_PAGE_HTML } from './recoveryPage.generated';
import { writeTar, type TarEntry } from './tar';
import { writeVaultRows } from './writeVaultRows';

interface Snapshot {
  header: BackupHeader;
  headerBytes: Uint8Array;
  slot: StoredRecoverySlot;
  marker: ChangeMarker;
}

export function createTarEntry(name: string, source: ByteSource): TarEntry {
  return { name, size: source.size, writeContent: (sink) => copySource(source, sink) };
}

async function writeBodyFile(
  vault: Vault,
  reader: SqlReader,
  bodyPath: string,
  onProgress: ProgressListener,
): Promise<Snapshot> {
  const { crypto, clock, fileSystem } = vault.services;
  const attachments = await listSavedAttachments(reader);
  const { pooledIds, absentIds } = await fillAttachmentPool(vault, attachments, {
    verifiesPool: false,
  });
  const slot = vault.keySlots.getSlot('recovery');
  const header: BackupHeader = {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    vaultId: vault.vaultId,
    deviceId: vault.deviceId,
    createdAt: clock.getTimeMs(),
    recoverySlot: { kitId: slot.kitId, kdf: slot.kdf, wrappedKeys: slot.wrappedKeys },
    attachmentIds: [...pooledIds],
    missingAttachmentIds: attachments.map(({ id }) => id).filter((id) => !pooledIds.has(id)),
  };
  const headerBytes = encodeUtf8(`${JSON.stringify(header, null, 2)}\n`);
  const headerHash = computeSha256(crypto, headerBytes);
  const backupKey = unwrapBackupKey(vault.log, slot);
  await writeFileWith(fileSystem, bodyPath, (sink) =>
    writeBody({ crypto, key: backupKey }, { headerHash, sink }, (writeChunk) =>
      writeVaultRows(reader, attachments, writeChunk, onProgress),
    ),
  ).finally(() => backupKey.fill(0));
  const marker = { ...(await readDatabaseMarker(reader)), awaitedAttachmentIds: absentIds };
  return { header, headerBytes, slot, marker };
}

async function verifyBackupFile(
  { services, log }: Vault,
  path: string,
  slot: StoredRecoverySlot,
  onProgress: ProgressListener,
): Promise<void> {
  const backupKey = unwrapBackupKey(log, slot);
  try {
    const archive = await readArchiveFile(services, path);
    const backup = { ...archive, crypto: services.crypto, keys: { backupKey } };
    await readBackupChunks(backup, () => undefined, onProgress);
  } catch (cause) {
    if (!(cause instanceof BackupError)) throw cause;
    throw new BackupError('verificationFailed', 'the new backup does not read back', {}, { cause });
  } finally {
    backupKey.fill(0);
  }
}

/** Writes an archive without attachment entries to `path`, and reads it back. */
export async function writeBackupFile(
  vault: Vault,
  path: string,
  onProgress?: ProgressListener,
): Promise<Pick<Snapshot, 'header' | 'marker'>> {
  const { fileSystem } = vault.services;
  // A tar entry starts with its size, so the body goes to a file of its own first.
  const bodyPath = `${path}.body`;
  try {
    const { header, headerBytes, slot, marker } = await readConsistently(vault.database, (reader) =>
      writeBodyFile(vault, reader, bodyPath, scaleProgress(onProgress, 0, 60)),
    );
    const entries = [
      createTarEntry(README_NAME, createMemorySource(encodeUtf8(formatReadme(header)))),
      createTarEntry(RECOVERY_PAGE_NAME, createMemorySource(encodeUtf8(RECOVERY_PAGE_HTML))),
      createTarEntry(HEADER_NAME, createMemorySource(headerBytes)),
      createTarEntry(BODY_NAME, await openFileSource(fileSystem, bodyPath)),
    ];
    await writeFileWith(fileSystem, path, (sink) => writeTar(sink, entries, header.createdAt));
    await verifyBackupFile(vault, path, slot, scaleProgress(onProgress, 70, 100));
    return { header, marker };
  } finally {
    await removeQuietly(fileSystem, bodyPath);
  }
}
