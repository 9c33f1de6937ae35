import { groupBy } from '../collections';
import { processInBatches } from '../processInBatches';
import type { ProgressListener } from '../progress';
import { selectChangeSets } from './changeSetTable';
import { storeConflicts, type Conflict } from './conflicts';
import type { Transaction } from './Database';
import { mergeChangeSets, type Collection, type MergeResult } from './entity';
import type { EntityLog, EntityUpdate } from './entityLog';
import { readEntities } from './readEntities';
import { decryptChangeSets, type ChangeSetRow } from './rowEncryption';
import { publishUpdates, rebuildEntity, storeEntityRows } from './writeEntities';

function listRecordConflicts(
  recordId: string,
  { entity, conflicts, isConcurrent }: MergeResult,
  detectedAt: number,
): Conflict[] {
  const fieldConflicts = conflicts.filter(({ field }) => field !== 'deletedAt');
  const [deletedAt] = entity.registers.deletedAt ?? [];
  const isDeletedOnBoth = conflicts.some(
    ({ field, discardedValue }) => field === 'deletedAt' && discardedValue !== null,
  );
  if (isConcurrent && deletedAt && !isDeletedOnBoth) {
    fieldConflicts.push({ field: 'deletedAt', discardedValue: null });
  }
  return fieldConflicts.map((conflict) => {
    const mergedVersion = entity.registers[conflict.field]?.[1] ?? entity.version;
    return { ...conflict, recordId, detectedAt, mergedVersion };
  });
}

/** Merges the change sets that sync or a backup delivered into the log's entities. */
export async function applyPendingChangeSets(
  transaction: Transaction,
  log: EntityLog,
  onProgress?: ProgressListener,
): Promise<void> {
  const pendingRows = await selectChangeSets(
    transaction,
    'INDEXED BY pending_change_sets WHERE log_id = ? AND is_pending = 1',
    [log.id],
  );
  if (pendingRows.length === 0) return;
  const updatedCollections = new Set<Collection>();
  const purgedIds = new Set<string>();
  const conflicts: Conflict[] = [];

  async function applyBatch(batch: [string, ChangeSetRow[]][]): Promise<void> {
    const entities = await readEntities(
      transaction,
      log,
      batch.map(([id]) => id),
    );
    const batchUpdates: EntityUpdate[] = [];
    for (const [id, rows] of batch) {
      const { collection, body } = rows[0] as ChangeSetRow;
      const stored = entities.get(id);
      if (body === null) {
        batchUpdates.push({ id, collection, entity: null });
      } else if (stored === null) {
        const entity = await rebuildEntity(transaction, log, id);
        if (entity) batchUpdates.push({ id, collection, entity });
      } else {
        const changeSets = decryptChangeSets(log, rows);
        if (changeSets.length === 0) continue;
        const result = mergeChangeSets(stored ?? null, changeSets);
        batchUpdates.push({ id, collection, entity: result.entity });
        // A record that is new to this device brings only conflicts that others have already seen.
        if (collection === 'record' && stored) {
          conflicts.push(...listRecordConflicts(id, result, log.clock.getTimeMs()));
        }
      }
    }
    await storeEntityRows(transaction, log, batchUpdates);
    for (const { id, collection, entity } of batchUpdates) {
      updatedCollections.add(collection);
      if (!entity) purgedIds.add(id);
    }
  }

  const rowsByEntityId = groupBy(pendingRows, ({ entityId }) => entityId);
  await processInBatches([...rowsByEntityId], applyBatch, onProgress);
  await transaction.executeStatement(
    `UPDATE change_sets INDEXED BY pending_change_sets SET is_pending = 0
     WHERE log_id = ? AND is_pending = 1`,
    [[log.id]],
  );
  if (conflicts.length > 0 || purgedIds.size > 0) {
    await storeConflicts(transaction, log, conflicts, ({ recordId }) => purgedIds.has(recordId));
  }
  await publishUpdates(transaction, log, updatedCollections, 'sync');
}
