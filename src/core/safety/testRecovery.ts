import { writeAuditEvent } from '../audit/auditLog';
import { BackupError } from '../backup/BackupError';
import { runBackupExclusive } from '../backup/localBackups';
import {
  closeBackup,
  decryptBackupAttachment,
  hasBackupAttachment,
  openBackupWithCode,
  type OpenedBackup,
} from '../backup/openBackup';
import { mapBackupContents } from '../backup/readBackupContents';
import { assertOwner, type Session } from '../profiles/session';
import { createProgressCounter, scaleProgress, sumSizes, type ProgressListener } from '../progress';
import { decodeRecord } from '../records/recordRegisters';
import type { TemporaryFile } from '../services/fileSystem';
import { writeVaultSettings } from '../vault/vaultSettings';
import { runWithTestedBackup, type BackupOrigin, type TestedBackup } from './testedBackup';

export interface RecoveryTestResult {
  origin: BackupOrigin;
  kitId: string;
  backupCreatedAt: number;
  profileCount: number;
  /** Outside Trash, as is `attachmentCount`. */
  recordCount: number;
  attachmentCount: number;
  unreadableRecordCount: number;
  /** Files that sync had not delivered, or that are damaged in the vault itself. */
  missingAttachmentCount: number;
}

async function decryptBackupContents(
  backup: OpenedBackup,
  onProgress: ProgressListener,
): Promise<Omit<RecoveryTestResult, 'origin'>> {
  const contents = await mapBackupContents(
    backup,
    (id, profileId, entity) => {
      const { attachments, deletedAt } = decodeRecord(id, profileId, entity);
      return { profileId, attachments, deletedAt };
    },
    scaleProgress(onProgress, 0, 50),
  );
  const records = contents.records.filter(({ deletedAt }) => deletedAt === null);
  const attachments = records.flatMap((record) => record.attachments);
  const listedIds = new Set(backup.header.attachmentIds);
  const heldAttachments = attachments.filter(({ id }) => listedIds.has(id));
  if (heldAttachments.some(({ id }) => !hasBackupAttachment(backup, id))) {
    throw new BackupError('backupTruncated', 'an attachment is listed but absent');
  }
  const totalSize = sumSizes(heldAttachments);
  const addProgress = createProgressCounter(scaleProgress(onProgress, 50, 100), totalSize);
  for (const attachment of heldAttachments) {
    await decryptBackupAttachment(backup, attachment, (bytes) => addProgress(bytes.length));
  }
  return {
    kitId: backup.header.recoverySlot.kitId,
    backupCreatedAt: backup.header.createdAt,
    profileCount: contents.profiles.length,
    recordCount: records.length,
    attachmentCount: heldAttachments.length,
    unreadableRecordCount: contents.unreadableCount,
    missingAttachmentCount: attachments.length - heldAttachments.length,
  };
}

/**
 * Opens a backup with nothing but `code`, and decrypts every record and attachment in memory. On
 * success it stores the `recoveryTest` setting (except in read-only mode) and an audit event.
 */
export async function testRecovery(
  session: Session,
  { code, chosenFile }: { code: string; chosenFile?: TemporaryFile },
  onProgress?: ProgressListener,
): Promise<RecoveryTestResult> {
  assertOwner(session);
  const { vault } = session;
  const { services } = vault;

  async function testBackup({ archive, origin }: TestedBackup): Promise<RecoveryTestResult> {
    const backup = await openBackupWithCode(services.crypto, archive, code);
    try {
      return {
        ...(await decryptBackupContents(backup, scaleProgress(onProgress, 30, 100))),
        origin,
      };
    } finally {
      closeBackup(backup);
    }
  }

  const options = { chosenFile, onProgress: scaleProgress(onProgress, 0, 30) };
  const result = await runBackupExclusive(services, () =>
    runWithTestedBackup(vault, options, testBackup),
  );
  const recoveryTest = { kitId: result.kitId, testedAt: services.clock.getTimeMs() };
  await vault.database.runTransaction(async (transaction) => {
    if (!vault.isReadOnly) await writeVaultSettings(transaction, vault, { recoveryTest });
    await writeAuditEvent(transaction, vault, 'recoveryTested', result.kitId);
  });
  return result;
}
