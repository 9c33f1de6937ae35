import type { ByteSource } from '../crypto/chunkedEncryption';
import { computeSha256 } from '../crypto/computeSha256';
import { encodeHex } from '../encoding';
import type { CryptoProvider } from '../services/cryptoProvider';
import { BackupError } from './BackupError';
import { HEADER_HASH_LENGTH } from './body';
import { readExactBytes } from './byteSources';
import { parseHeader, type BackupHeader } from './header';
import { indexTar, readFirstEntryName } from './tar';

export const README_NAME = 'README.txt';
export const RECOVERY_PAGE_NAME = 'recover.html';
export const HEADER_NAME = 'header.json';
export const BODY_NAME = 'vault.bin';

const FIXED_NAMES = [README_NAME, RECOVERY_PAGE_NAME, HEADER_NAME, BODY_NAME];
const MAX_HEADER_SIZE = 32 * 1024 * 1024;

export function getAttachmentEntryName(attachmentId: string): string {
  return `attachments/${attachmentId}`;
}

/** Contents by entry name, such as `header.json` or `attachments/<id>`. */
export type BackupFiles = ReadonlyMap<string, ByteSource>;

/** A backup whose header has been read. It needs no key. */
export interface BackupArchive {
  header: BackupHeader;
  headerHash: Uint8Array;
  body: ByteSource;
  files: BackupFiles;
}

/** Reads a backup from its unpacked files. Files that are not part of it are ignored. */
export async function readBackupFiles(
  crypto: CryptoProvider,
  files: BackupFiles,
): Promise<BackupArchive> {
  const headerFile = files.get(HEADER_NAME);
  if (!headerFile) throw new BackupError('notABackup', `${HEADER_NAME} is missing`);
  if (headerFile.size > MAX_HEADER_SIZE) {
    const message = `header size must be at most ${MAX_HEADER_SIZE}, received ${headerFile.size}`;
    throw new BackupError('backupDamaged', message);
  }
  const headerBytes = await readExactBytes(headerFile, 0, headerFile.size);
  const header = parseHeader(headerBytes);
  const body = files.get(BODY_NAME);
  if (!body) throw new BackupError('backupTruncated', `${BODY_NAME} is missing`);

  // Without this check, a damaged recovery slot would be reported as a wrong code.
  const headerHash = computeSha256(crypto, headerBytes);
  if (encodeHex(await readExactBytes(body, 0, HEADER_HASH_LENGTH)) !== encodeHex(headerHash)) {
    throw new BackupError('backupDamaged', `${BODY_NAME} belongs to a different ${HEADER_NAME}`);
  }
  return { header, headerHash, body, files };
}

/** Reads a backup from its tar file. */
export async function readBackupArchive(
  crypto: CryptoProvider,
  source: ByteSource,
): Promise<BackupArchive> {
  if (!FIXED_NAMES.includes(await readFirstEntryName(source))) {
    throw new BackupError('notABackup', 'source does not start with a backup entry');
  }
  const archive = await readBackupFiles(crypto, await indexTar(source));
  const attachmentNames = archive.header.attachmentIds.map(getAttachmentEntryName);
  const allowedNames = new Set([...FIXED_NAMES, ...attachmentNames]);
  if ([...archive.files.keys()].some((name) => !allowedNames.has(name))) {
    throw new BackupError('backupDamaged', 'archive holds an entry that the header does not list');
  }
  return archive;
}
