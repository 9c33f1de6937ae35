import { getEncryptedSize, type ByteSink } from '../crypto/chunkedEncryption';
import { KEY_LENGTH } from '../crypto/encryption';
import { createId } from '../crypto/identifiers';
import { encodeBase64, encodeHex } from '../encoding';
import { createFileTooLargeError, VaultError } from '../errors';
import { assertPermission, type Session } from '../profiles/session';
import type { Attachment } from '../records/record';
import type { TemporaryFile } from '../services/fileSystem';
import { insertUnsavedAttachment } from '../storage/attachmentTable';
import { readFileWith, removeQuietly, writeFileWith } from '../storage/files';
import { createTemporaryPath } from '../storage/temporaryFiles';
import type { Vault } from '../vault/vault';
import type { ProgressListener } from '../progress';
import { getAttachmentDirectory } from './attachmentCleanup';
import { decryptAttachment, encryptAttachment } from './attachmentEncryption';

export const MAX_ATTACHMENT_BYTES = 100 * 1024 * 1024;

/** A file appears at this path only when complete; write it under another name first. */
export function getAttachmentPath(vault: Pick<Vault, 'directory'>, attachmentId: string): string {
  return `${getAttachmentDirectory(vault)}/${attachmentId}`;
}

/** False until sync has delivered the file. */
export function hasAttachmentFile(vault: Vault, attachmentId: string): Promise<boolean> {
  return vault.services.fileSystem.exists(getAttachmentPath(vault, attachmentId));
}

/**
 * Encrypts `file` into the vault and reads it back. The result joins a record when that record is
 * saved with it. The caller deletes `file`.
 */
export async function storeAttachment(
  session: Session,
  file: Omit<TemporaryFile, 'size'>,
  onProgress?: ProgressListener,
): Promise<Attachment> {
  assertPermission(session, 'canEdit');
  const { vault, profileId } = session;
  const { crypto, fileSystem } = vault.services;
  const id = createId(crypto);
  const key = encodeBase64(crypto.getRandomBytes(KEY_LENGTH));
  const path = getAttachmentPath(vault, id);
  const partialPath = `${path}.partial`;
  const hasher = crypto.createSha256Hasher();

  const size = await readFileWith(fileSystem, file.path, async (source) => {
    if (source.size > MAX_ATTACHMENT_BYTES) {
      throw createFileTooLargeError(source.size, MAX_ATTACHMENT_BYTES);
    }
    await writeFileWith(fileSystem, partialPath, (writeBytes) => {
      const sink: ByteSink = (chunk) => {
        hasher.update(chunk);
        return writeBytes(chunk);
      };
      return encryptAttachment(crypto, { id, key }, { source, sink, onProgress });
    });
    return source.size;
  });

  const ciphertextSize = getEncryptedSize(size);
  const ciphertextHash = encodeHex(hasher.digest());
  try {
    await readFileWith(fileSystem, partialPath, (source) =>
      decryptAttachment(crypto, { id, key }, { source, sink: () => undefined }),
    );
    const row = { id, logId: profileId, size: ciphertextSize, hash: ciphertextHash };
    await vault.database.runTransaction((transaction) => insertUnsavedAttachment(transaction, row));
    await fileSystem.move(partialPath, path);
  } catch (error) {
    await removeQuietly(fileSystem, partialPath);
    throw error;
  }
  return {
    id,
    name: file.name,
    mimeType: file.mimeType,
    size,
    key,
    ciphertextSize,
    ciphertextHash,
  };
}

/** Decrypts the file at `sourcePath` to a temporary file, which the caller deletes. */
export async function decryptToTemporaryFile(
  vault: Vault,
  attachment: Attachment,
  sourcePath = getAttachmentPath(vault, attachment.id),
): Promise<TemporaryFile> {
  const { crypto, fileSystem } = vault.services;
  if (!(await fileSystem.exists(sourcePath))) {
    throw new VaultError('notFound', `attachment ${attachment.id} has no file on this device`);
  }
  const { name, mimeType, size } = attachment;
  const path = createTemporaryPath(crypto, name);
  await readFileWith(fileSystem, sourcePath, (source) =>
    writeFileWith(fileSystem, path, (sink) =>
      decryptAttachment(crypto, attachment, { source, sink }),
    ),
  );
  return { path, name, mimeType, size };
}
