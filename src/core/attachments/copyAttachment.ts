import type { Session } from '../profiles/session';
import type { Attachment } from '../records/record';
import { removeQuietly } from '../storage/files';
import { decryptToTemporaryFile, storeAttachment } from './attachmentStore';

/** A file belongs to one record, so another record needs a copy with its own id and key. */
export async function copyAttachment(
  session: Session,
  attachment: Attachment,
): Promise<Attachment> {
  const file = await decryptToTemporaryFile(session.vault, attachment);
  try {
    return await storeAttachment(session, file);
  } finally {
    await removeQuietly(session.vault.services.fileSystem, file.path);
  }
}
