import { recordAuditEvent } from '../audit/auditLog';
import { assertPermission, type Session } from '../profiles/session';
import type { Attachment } from '../records/record';
import { removeQuietly } from '../storage/files';
import { decryptToTemporaryFile } from './attachmentStore';

/** On Android the receiving app may read the file after the share sheet has closed. */
export const EXPORTED_FILE_LIFETIME_MS = 2 * 60_000;

/** Offers a plaintext copy through the share sheet. Locking deletes the copy early. */
export async function exportAttachment(session: Session, attachment: Attachment): Promise<void> {
  assertPermission(session, 'canExport');
  const { vault } = session;
  const { clock, fileSystem, shareSheet } = vault.services;
  const { path, mimeType } = await decryptToTemporaryFile(vault, attachment);
  try {
    // The event comes first, because the vault may lock while the share sheet is open.
    await recordAuditEvent(vault, 'attachmentExported', attachment.id);
    await shareSheet.shareFile(path, mimeType);
  } catch (error) {
    await removeQuietly(fileSystem, path);
    throw error;
  }
  clock.startTimer(() => void removeQuietly(fileSystem, path), EXPORTED_FILE_LIFETIME_MS);
}
