import { VaultError } from '../errors';
import type { Session } from '../profiles/session';
import type { Attachment } from '../records/record';
import { removeQuietly } from '../storage/files';
import { decryptToTemporaryFile, hasAttachmentFile, storeAttachment } from './attachmentStore';

/** A file belongs to one record, so another record needs a copy with its own id and key. */
export async function copyAttachment(
  session: Session,
  attachment: Attachment,
): Promise<Attachment> {
  if (!(await hasAttachmentFile(session.vault, attachment.id))) {
    const message = `attachment ${attachment.id} has no file on this device`;
    throw new VaultError('attachmentNotArrived', message);
  }
  const file = await decryptToTemporaryFile(session.vault, attachment);
  try {
    return await storeAttachment(session, file);
  } finally {
    await removeQuietly(session.vault.services.fileSystem, file.path);
  }
}
