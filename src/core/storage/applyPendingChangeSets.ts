import { groupBy } from '../collections';
import { DEFAULT_BATCH_SIZE } from '../processInBatches';
import type { ProgressListener } from '../progress';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { countPendingChangeSets, takePendingChangeSets } from './changeSetTable';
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

async function mergePendingRows(
  transaction: Transaction,
  log: EntityLog,
  pendingRows: readonly ChangeSetRow[],
): Promise<{ updates: EntityUpdate[]; conflicts: Conflict[] }> {
  const rowsByEntityId = groupBy(pendingRows, ({ entityId }) => entityId);
  const entities = await readEntities(transaction, log, [...rowsByEntityId.keys()]);
  const updates: EntityUpdate[] = [];
  const conflicts: Conflict[] = [];
  for (const [id, rows] of rowsByEntityId) {
    const { collection, body } = rows[0] as ChangeSetRow;
    const stored = entities.get(id);
    if (body === null) {
      updates.push({ id, collection, entity: null });
    } else if (stored === null) {
      const entity = await rebuildEntity(transaction, log, id);
      if (entity) updates.push({ id, collection, entity });
    } else {
      const changeSets = decryptChangeSets(log, rows);
      if (changeSets.length === 0) continue;
      const result = mergeChangeSets(stored ?? null, changeSets);
      updates.push({ id, collection, entity: result.entity });
      // A record that is new to this device brings only conflicts that others have already seen.
      if (collection === 'record' && stored) {
        conflicts.push(...listRecordConflicts(id, result, log.clock.getTimeMs()));
      }
    }
  }
  return { updates, conflicts };
}

/** Merges the change sets that sync or a backup delivered into the log's entities. */
export async function applyPendingChangeSets(
  transaction: Transaction,
  log: EntityLog,
  onProgress?: ProgressListener,
): Promise<void> {
  const pendingCount = await countPendingChangeSets(transaction, log.id);
  if (pendingCount === 0) return;
  const updatedCollections = new Set<Collection>();
  const purgedIds = new Set<string>();
  const allConflicts: Conflict[] = [];

  for (let appliedCount = 0; ;) {
    const rows = await takePendingChangeSets(transaction, log.id, DEFAULT_BATCH_SIZE);
    if (rows.length === 0) break;
    if (appliedCount > 0) await yieldToEventLoop();
    const { updates, conflicts } = await mergePendingRows(transaction, log, rows);
    await storeEntityRows(transaction, log, updates);
    for (const { id, collection, entity } of updates) {
      updatedCollections.add(collection);
      if (!entity) purgedIds.add(id);
    }
    allConflicts.push(...conflicts);
    appliedCount += rows.length;
    onProgress?.(appliedCount, pendingCount);
  }

  if (allConflicts.length > 0 || purgedIds.size > 0) {
    await storeConflicts(transaction, log, allConflicts, ({ recordId }) => purgedIds.has(recordId));
  }
  await publishUpdates(transaction, log, updatedCollections, 'sync');
}
