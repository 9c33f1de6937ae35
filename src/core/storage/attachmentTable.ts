import type { SqlReader, Transaction } from './Database';
import type { ChangeSetRow } from './rowEncryption';

export interface AttachmentRow {
  id: string;
  logId: string;
  /** Of the ciphertext, as is `hash`. */
  size: number;
  hash: string;
}

/** The files of saved records. Sync may not have delivered each of them yet. */
export function listSavedAttachments(reader: SqlReader): Promise<AttachmentRow[]> {
  return reader.selectRows(
    `SELECT id, log_id AS logId, size, hash FROM attachments
     WHERE entity_id IS NOT NULL AND is_removed = 0 ORDER BY id`,
  );
}

/** Registers a file that belongs to an unsaved draft. */
export function insertUnsavedAttachment(
  transaction: Transaction,
  { id, logId, size, hash }: AttachmentRow,
): Promise<void> {
  return transaction.executeStatement(
    'INSERT INTO attachments (id, log_id, size, hash) VALUES (?, ?, ?, ?)',
    [[id, logId, size, hash]],
  );
}

/** Removal is final, whatever order the changes arrive in. */
export function applyAttachmentChanges(
  transaction: Transaction,
  changeSets: readonly ChangeSetRow[],
): Promise<void> {
  return transaction.executeStatement(
    `INSERT INTO attachments (id, log_id, entity_id, size, hash, is_removed)
     VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT (id) DO UPDATE SET log_id = excluded.log_id,
       entity_id = excluded.entity_id, is_removed = MAX(is_removed, excluded.is_removed)`,
    changeSets.flatMap(({ logId, entityId, attachmentChanges }) =>
      attachmentChanges.map(({ id, size, hash, isRemoved }) => [
        id,
        logId,
        entityId,
        size,
        hash,
        Number(isRemoved),
      ]),
    ),
  );
}

export function markEntityAttachmentsRemoved(
  transaction: Transaction,
  entityIds: readonly string[],
): Promise<void> {
  return transaction.executeStatement(
    'UPDATE attachments SET is_removed = 1 WHERE entity_id IN (SELECT value FROM json_each(?))',
    [[JSON.stringify(entityIds)]],
  );
}
