import { recordAuditEvent, type AuditEventType } from '../audit/auditLog';
import { MINUTE_MS } from '../durations';
import { assertSessionActive, type Session } from '../profiles/session';
import type { TemporaryFile } from '../services/fileSystem';
import { removeQuietly } from '../storage/files';

/** On Android the receiving app may read the file after the share sheet has closed. */
export const EXPORTED_FILE_LIFETIME_MS = 2 * MINUTE_MS;

/** Audits the export, offers the file and then deletes it. Locking deletes it early. */
export async function sharePlaintextFile(
  session: Session,
  { path, mimeType }: Pick<TemporaryFile, 'path' | 'mimeType'>,
  eventType: AuditEventType,
  subjectId?: string,
): Promise<void> {
  const { vault } = session;
  const { clock, fileSystem, shareSheet } = vault.services;
  try {
    // The profile may have closed while the file was being written.
    assertSessionActive(session);
    // The event comes first, because the vault may lock while the share sheet is open.
    await recordAuditEvent(vault, eventType, subjectId);
    await shareSheet.shareFile(path, mimeType);
  } catch (error) {
    await removeQuietly(fileSystem, path);
    throw error;
  }
  clock.startTimer(() => void removeQuietly(fileSystem, path), EXPORTED_FILE_LIFETIME_MS);
}
