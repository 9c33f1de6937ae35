import { sharePlaintextFile } from '../export/sharePlaintextFile';
import { assertPermission, type Session } from '../profiles/session';
import type { Attachment } from '../records/record';
import { decryptToTemporaryFile } from './attachmentStore';

/** Offers a plaintext copy through the share sheet. */
export async function exportAttachment(session: Session, attachment: Attachment): Promise<void> {
  assertPermission(session, 'canExport');
  const file = await decryptToTemporaryFile(session.vault, attachment);
  await sharePlaintextFile(session, file, 'attachmentExported', attachment.id);
}
