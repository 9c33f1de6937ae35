import { writeAuditEvent } from '../audit/auditLog';
import { createProgressCounter, scaleProgress, sumSizes, type ProgressListener } from '../progress';
import { decodeRecord } from '../records/recordRegisters';
import type { Vault } from '../vault/vault';
import { writeVaultSettings } from '../vault/vaultSettings';
import { BackupError } from './BackupError';
import { readLocalBackup, runBackupExclusive } from './localBackups';
import {
  closeBackup,
  decryptBackupAttachment,
  hasBackupAttachment,
  openBackupWithCode,
  type OpenedBackup,
} from './openBackup';
import { mapBackupContents } from './readBackupContents';
import { ensureCurrentBackup } from './runBackups';

export interface RecoveryTestResult {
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
): Promise<RecoveryTestResult> {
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
 * Opens the newest backup with nothing but `code`, and decrypts every record and attachment in
 * memory. It first takes a backup if one is due. On success it stores the `recoveryTest` setting
 * (except in read-only mode) and an audit event.
 */
export async function testRecovery(
  vault: Vault,
  code: string,
  onProgress?: ProgressListener,
): Promise<RecoveryTestResult> {
  const { services } = vault;
  const result = await runBackupExclusive(services, async () => {
    const latest = await ensureCurrentBackup(vault, scaleProgress(onProgress, 0, 30));
    const archive = await readLocalBackup(services, latest);
    const backup = await openBackupWithCode(services.crypto, archive, code);
    const onReadProgress = scaleProgress(onProgress, 30, 100);
    return decryptBackupContents(backup, onReadProgress).finally(() => closeBackup(backup));
  });
  const recoveryTest = { kitId: result.kitId, testedAt: services.clock.getTimeMs() };
  await vault.database.runTransaction(async (transaction) => {
    if (!vault.isReadOnly) await writeVaultSettings(transaction, vault, { recoveryTest });
    await writeAuditEvent(transaction, vault, 'recoveryTested', result.kitId);
  });
  return result;
}
