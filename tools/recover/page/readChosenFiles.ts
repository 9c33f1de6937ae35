import { portableCryptoProvider } from '../../../src/adapters/portable/cryptoProvider';
import { readBackupArchive, type BackupArchive } from '../../../src/core/backup/archive';
import type { ByteSource } from '../../../src/core/crypto/chunkedEncryption';
import { ValidationError } from '../../../src/core/errors';
import { readUnpackedBackup } from '../readUnpackedBackup';

function createBlobSource(blob: Blob): ByteSource {
  return {
    size: blob.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

/** `files` is one tar file, or the files that were unpacked from one. */
export async function readChosenFiles(files: readonly File[]): Promise<BackupArchive> {
  const [firstFile] = files;
  if (firstFile && files.length === 1) {
    return readBackupArchive(portableCryptoProvider, createBlobSource(firstFile));
  }
  if (files.length > 1 && files.every(({ name }) => name.endsWith('.tar'))) {
    throw new ValidationError(
      'severalBackups',
      `files must hold 1 archive, received ${files.length}`,
    );
  }
  const sources = files.map((file) => ({ name: file.name, source: createBlobSource(file) }));
  return readUnpackedBackup(portableCryptoProvider, sources);
}
