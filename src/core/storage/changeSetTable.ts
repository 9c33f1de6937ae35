import type { SqlValue } from '../services/databaseDriver';
import { applyAttachmentChanges, markEntityAttachmentsRemoved } from './attachmentTable';
import type { SqlReader, Transaction } from './Database';
import type { AttachmentChange, ChangeSetRow } from './rowEncryption';

/** The highest sequence number held, by log id and then by device id. */
export type VersionVector = Record<string, Record<string, number>>;

type SelectedRow = Omit<ChangeSetRow, 'attachmentChanges'> & { attachmentChanges: string | null };

const PENDING_ROWS_OF_LOG =
  'change_sets INDEXED BY pending_change_sets WHERE log_id = ? AND is_pending = 1';

export async function selectChangeSets(
  reader: SqlReader,
  clauses: string,
  parameters: readonly SqlValue[],
): Promise<ChangeSetRow[]> {
  const rows = await reader.selectRows<SelectedRow>(
    `SELECT log_id AS logId, device_id AS deviceId, sequence, collection, entity_id AS entityId,
       attachment_changes AS attachmentChanges, body FROM change_sets ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    attachmentChanges: JSON.parse(row.attachmentChanges ?? '[]') as AttachmentChange[],
  }));
}

export async function countPendingChangeSets(reader: SqlReader, logId: string): Promise<number> {
  const [row] = await reader.selectRows<{ count: number }>(
    `SELECT COUNT(*) AS count FROM ${PENDING_ROWS_OF_LOG}`,
    [logId],
  );
  return row?.count ?? 0;
}

/**
 * Returns every pending row of the next entities, at most `maxEntityCount` of them, and marks those
 * rows as applied. An entity's rows are never split, because conflicts are detected between them.
 */
export async function takePendingChangeSets(
  transaction: Transaction,
  logId: string,
  maxEntityCount: number,
): Promise<ChangeSetRow[]> {
  // The unary + makes SQLite look the rows up by entity_id instead of scanning the log.
  const clauses = `WHERE entity_id IN (SELECT entity_id FROM ${PENDING_ROWS_OF_LOG} LIMIT ?)
    AND +log_id = ? AND is_pending = 1`;
  const parameters = [logId, maxEntityCount, logId];
  const rows = await selectChangeSets(transaction, `${clauses} ORDER BY rowid`, parameters);
  await transaction.executeStatement(`UPDATE change_sets SET is_pending = 0 ${clauses}`, [
    parameters,
  ]);
  return rows;
}

export async function readVersionVector(reader: SqlReader): Promise<VersionVector> {
  const rows = await reader.selectRows<{ logId: string; deviceId: string; sequence: number }>(
    `SELECT log_id AS logId, device_id AS deviceId, MAX(sequence) AS sequence
     FROM change_sets GROUP BY log_id, device_id`,
  );
  const versionVector: VersionVector = {};
  for (const { logId, deviceId, sequence } of rows) {
    (versionVector[logId] ??= {})[deviceId] = sequence;
  }
  return versionVector;
}

export async function readLastSequence(
  reader: SqlReader,
  logId: string,
  deviceId: string,
): Promise<number> {
  const [row] = await reader.selectRows<{ sequence: number | null }>(
    'SELECT MAX(sequence) AS sequence FROM change_sets WHERE log_id = ? AND device_id = ?',
    [logId, deviceId],
  );
  return row?.sequence ?? 0;
}

/** Ignores rows that are already stored. A pending row is not yet reflected in its entity. */
export async function insertChangeSets(
  transaction: Transaction,
  rows: readonly ChangeSetRow[],
  { isPending }: { isPending: boolean },
): Promise<void> {
  await transaction.executeStatement(
    `INSERT OR IGNORE INTO change_sets (log_id, device_id, sequence, collection, entity_id,
       attachment_changes, is_pending, body) VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    rows.map((row) => [
      row.logId,
      row.deviceId,
      row.sequence,
      row.collection,
      row.entityId,
      row.attachmentChanges.length > 0 ? JSON.stringify(row.attachmentChanges) : null,
      Number(isPending),
      row.body,
    ]),
  );
  await applyAttachmentChanges(transaction, rows);
}

/** Erases the content of each of `entityIds` that has a tombstone. It needs no key. */
export async function eraseTombstonedEntities(
  transaction: Transaction,
  entityIds: readonly string[],
): Promise<void> {
  const rows = await transaction.selectRows<{ id: string }>(
    `SELECT DISTINCT entity_id AS id FROM change_sets
     WHERE entity_id IN (SELECT value FROM json_each(?)) AND body IS NULL`,
    [JSON.stringify(entityIds)],
  );
  if (rows.length === 0) return;
  const parameterLists = rows.map(({ id }) => [id]);
  await transaction.executeStatement(
    'UPDATE change_sets SET body = NULL WHERE entity_id = ?',
    parameterLists,
  );
  await transaction.executeStatement('DELETE FROM entities WHERE id = ?', parameterLists);
  await markEntityAttachmentsRemoved(
    transaction,
    rows.map(({ id }) => id),
  );
  transaction.eraseOverwrittenData();
}
