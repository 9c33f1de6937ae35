import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { nodeCryptoProvider } from '../../src/adapters/node/cryptoProvider';
import { openFileReader } from '../../src/adapters/node/fileSystem';
import { readBackupArchive, type BackupArchive } from '../../src/core/backup/archive';
import type { ByteSource } from '../../src/core/crypto/chunkedEncryption';
import { ValidationError } from '../../src/core/errors';
import { readUnpackedBackup, type NamedSource } from './readUnpackedBackup';

/** Opens the file for each read, so that thousands of attachments need one file descriptor. */
function createPathSource(filePath: string): ByteSource {
  return {
    size: statSync(filePath).size,
    async readBytes(offset, length) {
      const reader = openFileReader(filePath);
      return reader.readBytes(offset, length).finally(() => reader.close());
    },
  };
}

function listSources(directory: string): NamedSource[] {
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) return [];
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => ({ name, source: createPathSource(path.join(directory, name)) }));
}

/** `backupPath` is a backup's tar file, or the directory that it was unpacked into. */
export async function readBackupPath(backupPath: string): Promise<BackupArchive> {
  const stats = statSync(backupPath, { throwIfNoEntry: false });
  if (!stats)
    throw new ValidationError('backupNotFound', `backupPath ${backupPath} does not exist`);
  if (!stats.isDirectory())
    return readBackupArchive(nodeCryptoProvider, createPathSource(backupPath));
  const files = [backupPath, path.join(backupPath, 'attachments')].flatMap(listSources);
  return readUnpackedBackup(nodeCryptoProvider, files);
}
