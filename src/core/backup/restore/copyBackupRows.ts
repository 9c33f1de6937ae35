import { getAttachmentPath } from '../../attachments/attachmentStore';
import { createProgressCounter, sumSizes, type ProgressListener } from '../../progress';
import { insertChangeSets } from '../../storage/changeSetTable';
import type { Transaction } from '../../storage/Database';
import { VAULT_LOG_ID } from '../../storage/entity';
import { writeFileWith } from '../../storage/files';
import type { Vault } from '../../vault/vault';
import { BackupError } from '../BackupError';
import type { BodyChunk } from '../body';
import { hashFile } from '../byteSources';
import {
  copyBackupAttachment,
  readBackupChunks,
  readBackupTables,
  type BackupBody,
} from '../openBackup';

async function insertChunk(
  transaction: Transaction,
  vault: Vault,
  { type, rows }: BodyChunk,
): Promise<void> {
  if (type === 'keySlots') {
    await vault.keySlots.mergeRows(transaction, rows, 'device');
  } else if (type === 'changeSets' || type === 'pendingChangeSets') {
    await insertChangeSets(transaction, rows, { isPending: type === 'pendingChangeSets' });
  } else if (type === 'entities') {
    await transaction.executeStatement(
      'INSERT INTO entities (id, log_id, collection, body) VALUES (?, ?, ?, ?)',
      rows.map(({ id, logId, collection, body }) => [id, logId, collection, body]),
    );
  } else if (type === 'localSecrets') {
    await transaction.executeStatement(
      'INSERT INTO local_secrets (log_id, name, body) VALUES (?, ?, ?)',
      rows.map(({ name, body }) => [VAULT_LOG_ID, name, body]),
    );
  }
}

/** Fills the empty `vault` with the backup's rows, as they were stored. */
export async function copyBackupRows(
  backup: BackupBody,
  vault: Vault,
  onProgress: ProgressListener,
): Promise<void> {
  const { database, log } = vault;
  const savedIds = [...backup.header.attachmentIds, ...backup.header.missingAttachmentIds];
  await database.runBulkTransaction(async (transaction) => {
    await readBackupChunks(backup, (chunk) => insertChunk(transaction, vault, chunk), onProgress);
    // The change sets have recreated a row for every file that a record ever held.
    await transaction.executeStatement(
      'UPDATE attachments SET is_removed = 1 WHERE id NOT IN (SELECT value FROM json_each(?))',
      [[JSON.stringify(savedIds)]],
    );
  });
  await log.index.loadEntities(database, log);
}

export async function copyBackupAttachments(
  backup: BackupBody,
  vault: Vault,
  onProgress: ProgressListener,
): Promise<void> {
  const { fileSystem } = vault.services;
  const { attachments } = await readBackupTables(backup);
  const addProgress = createProgressCounter(onProgress, sumSizes(attachments));
  for (const row of attachments) {
    const path = getAttachmentPath(vault, row.id);
    await writeFileWith(fileSystem, path, (sink) =>
      copyBackupAttachment(backup, row, (bytes) => {
        addProgress(bytes.length);
        return sink(bytes);
      }),
    );
    if ((await hashFile(vault.services, path)) !== row.hash) {
      throw new BackupError('verificationFailed', `attachment ${row.id} does not read back`);
    }
  }
}
