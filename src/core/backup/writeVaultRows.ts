import { RATE_TABLE_SECRET } from '../money/rateStore';
import { createProgressCounter, type ProgressListener } from '../progress';
import { CLOSED_SHARES_SECRET } from '../sharing/closedShares';
import type { AttachmentRow } from '../storage/attachmentTable';
import { selectChangeSets } from '../storage/changeSetTable';
import type { SqlReader } from '../storage/Database';
import { VAULT_LOG_ID } from '../storage/entity';
import type { KeySlotRow } from '../storage/KeySlotTable';
import type { EntityRow } from '../storage/rowEncryption';
import { processInBatches } from '../processInBatches';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { BACKUP_KEYS_SECRET } from './backupKeys';
import type { ChunkWriter, LocalSecretRow } from './body';

const MAX_BATCH_ROWS = 250;
const MAX_BATCH_BYTES = 1024 * 1024;

/** Every other local secret, such as a draft, the device key or a received share, stays here. */
const BACKED_UP_SECRETS = [RATE_TABLE_SECRET, BACKUP_KEYS_SECRET, CLOSED_SHARES_SECRET];

type RowIdRange = [firstRowId: number, lastRowId: number];

/** Visits consecutive rowid ranges that are limited in rows and in bytes. */
async function visitRowIdRanges(
  reader: SqlReader,
  table: 'change_sets' | 'entities',
  visitRange: (range: RowIdRange) => Promise<void>,
): Promise<void> {
  for (let firstRowId = 0; ;) {
    const [batch] = await reader.selectRows<{ lastRowId: number | null }>(
      `SELECT MAX(row_id) AS lastRowId FROM (
         SELECT row_id, SUM(size) OVER (ORDER BY row_id) - size AS start FROM (
           SELECT rowid AS row_id, IFNULL(LENGTH(body), 0) AS size FROM ${table}
           WHERE rowid >= ? ORDER BY rowid LIMIT ?)) WHERE start < ?`,
      [firstRowId, MAX_BATCH_ROWS, MAX_BATCH_BYTES],
    );
    if (!batch?.lastRowId) return;
    if (firstRowId > 0) await yieldToEventLoop();
    await visitRange([firstRowId, batch.lastRowId]);
    firstRowId = batch.lastRowId + 1;
  }
}

/** Writes the rows as they are stored, so it needs no profile's key. */
export async function writeVaultRows(
  reader: SqlReader,
  attachments: readonly AttachmentRow[],
  writeChunk: ChunkWriter,
  onProgress?: ProgressListener,
): Promise<void> {
  const keySlots = await reader.selectRows<KeySlotRow>('SELECT id, version, body FROM key_slots');
  await writeChunk({ type: 'keySlots', rows: keySlots });
  const localSecrets = await reader.selectRows<LocalSecretRow>(
    `SELECT name, body FROM local_secrets
     WHERE log_id = ? AND name IN (SELECT value FROM json_each(?))`,
    [VAULT_LOG_ID, JSON.stringify(BACKED_UP_SECRETS)],
  );
  await writeChunk({ type: 'localSecrets', rows: localSecrets });
  await processInBatches(attachments, (rows) => writeChunk({ type: 'attachments', rows }));

  const [totals] = await reader.selectRows<{ rowCount: number }>(
    'SELECT (SELECT COUNT(*) FROM change_sets) + (SELECT COUNT(*) FROM entities) AS rowCount',
  );
  const addProgress = createProgressCounter(onProgress, totals?.rowCount ?? 0);
  await visitRowIdRanges(reader, 'change_sets', async (range) => {
    for (const type of ['changeSets', 'pendingChangeSets'] as const) {
      const rows = await selectChangeSets(
        reader,
        'WHERE rowid BETWEEN ? AND ? AND is_pending = ? ORDER BY rowid',
        [...range, Number(type === 'pendingChangeSets')],
      );
      if (rows.length > 0) await writeChunk({ type, rows });
      addProgress(rows.length);
    }
  });
  await visitRowIdRanges(reader, 'entities', async (range) => {
    const rows = await reader.selectRows<EntityRow>(
      'SELECT id, log_id AS logId, collection, body FROM entities WHERE rowid BETWEEN ? AND ?',
      range,
    );
    await writeChunk({ type: 'entities', rows });
    addProgress(rows.length);
  });
}
