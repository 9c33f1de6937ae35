import {
  BODY_NAME,
  getAttachmentEntryName,
  HEADER_NAME,
  readBackupFiles,
  type BackupArchive,
} from '../../src/core/backup/archive';
import type { ByteSource } from '../../src/core/crypto/chunkedEncryption';
import { ValidationError } from '../../src/core/errors';
import type { CryptoProvider } from '../../src/core/services/cryptoProvider';

export interface NamedSource {
  /** Without its directory. */
  name: string;
  source: ByteSource;
}

/** Matches files by name alone, since unpackers and file pickers differ in the paths they give. */
export async function readUnpackedBackup(
  crypto: CryptoProvider,
  files: readonly NamedSource[],
): Promise<BackupArchive> {
  const headerCount = files.filter(({ name }) => name === HEADER_NAME).length;
  if (headerCount > 1) {
    throw new ValidationError(
      'severalBackups',
      `files must hold 1 ${HEADER_NAME}, received ${headerCount}`,
    );
  }
  if (headerCount === 0 && files.some(({ name }) => /^Kinfolio-.*\.tar$/i.test(name))) {
    throw new ValidationError('packedBackups', `files hold tar archives and no ${HEADER_NAME}`);
  }
  const getEntryName = (name: string): string =>
    name === HEADER_NAME || name === BODY_NAME ? name : getAttachmentEntryName(name);
  return readBackupFiles(
    crypto,
    new Map(files.map(({ name, source }) => [getEntryName(name), source])),
  );
}
