import { VaultError } from '../errors';
import { processInBatches } from '../processInBatches';
import type { ProgressListener } from '../progress';
import type { VaultChange } from './ChangeFeed';
import { eraseTombstonedEntities, insertChangeSets, readLastSequence } from './changeSetTable';
import type { Transaction } from './Database';
import {
  areValuesEqual,
  mergeChangeSets,
  type ChangeSet,
  type Collection,
  type Entity,
  type FieldValues,
} from './entity';
import type { EntityLog, EntityUpdate } from './entityLog';
import { readEntities, readHistory } from './readEntities';
import {
  encryptChangeSet,
  encryptEntity,
  type AttachmentChange,
  type ChangeSetRow,
} from './rowEncryption';
import { createVersion } from './version';

export interface EntityWrite {
  id: string;
  /** Only the fields to set. A field that already holds its value is skipped. */
  values: FieldValues;
  attachmentChanges?: AttachmentChange[];
}

export function assertWritable({ isReadOnly }: { isReadOnly: boolean }): void {
  if (isReadOnly) throw new VaultError('readOnly', 'writes are refused on a compromised device');
}

/** Replays the entity's readable change sets; returns null when there are none. */
export async function rebuildEntity(
  transaction: Transaction,
  log: EntityLog,
  id: string,
): Promise<Entity | null> {
  const history = await readHistory(transaction, log, id);
  return history.length > 0 ? mergeChangeSets(null, history).entity : null;
}

/** Follow the last call with `publishUpdates`. */
export async function storeEntityRows(
  transaction: Transaction,
  log: EntityLog,
  updates: readonly EntityUpdate[],
): Promise<void> {
  await transaction.executeStatement(
    `INSERT INTO entities (id, log_id, collection, body) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET body = excluded.body`,
    updates.flatMap(({ id, collection, entity }) =>
      entity
        ? [[id, log.id, collection, encryptEntity(log, { id, logId: log.id, collection }, entity)]]
        : [],
    ),
  );
  log.index.stageUpdates(transaction, updates);
}

/** Stores the log's index, and announces the change after the commit. */
export async function publishUpdates(
  transaction: Transaction,
  log: EntityLog,
  collections: Iterable<Collection>,
  source: VaultChange['source'],
): Promise<void> {
  await log.index.writeStagedUpdates?.(transaction);
  for (const collection of collections) {
    transaction.runAfterCommit(() => log.changeFeed.emitChange({ source, collection }));
  }
}

function createChangeSet(
  log: EntityLog,
  entity: Entity | null,
  values: FieldValues,
): ChangeSet | null {
  const changes: ChangeSet['changes'] = {};
  for (const field in values) {
    const value = values[field] ?? null;
    const register = entity?.registers[field];
    const oldValue = register?.[0] ?? null;
    if (!areValuesEqual(oldValue, value)) changes[field] = [oldValue, value, register?.[1] ?? null];
  }
  if (Object.keys(changes).length === 0) return null;
  const changedAt = log.clock.getTimeMs();
  const baseVersion = entity?.version ?? null;
  const version = createVersion(changedAt, log.deviceId, baseVersion);
  return { version, baseVersion, changedAt, changes };
}

/** The one write path: appends a change set for each entity and rewrites its row. */
export function writeEntities(
  transaction: Transaction,
  log: EntityLog,
  collection: Collection,
  writes: readonly EntityWrite[],
): Promise<void> {
  return writeMappedEntities(transaction, log, collection, writes, (write) => write);
}

/** Like `writeEntities`, but calls `createWrite` by batch, so that an import never holds them all. */
export async function writeMappedEntities<Item>(
  transaction: Transaction,
  log: EntityLog,
  collection: Collection,
  items: readonly Item[],
  createWrite: (item: Item) => EntityWrite,
  onProgress?: ProgressListener,
): Promise<void> {
  // Read-only mode still permits backups and exports, which must stay auditable.
  if (collection !== 'audit') assertWritable(log);
  const { id: logId, deviceId } = log;
  const initialSequence = await readLastSequence(transaction, logId, deviceId);
  let sequence = initialSequence;

  async function writeBatch(batch: EntityWrite[]): Promise<void> {
    const entities = await readEntities(
      transaction,
      log,
      batch.map(({ id }) => id),
    );
    const rows: ChangeSetRow[] = [];
    const batchUpdates: EntityUpdate[] = [];
    for (const { id, values, attachmentChanges = [] } of batch) {
      const stored = entities.get(id);
      const current =
        stored === null ? await rebuildEntity(transaction, log, id) : (stored ?? null);
      const changeSet = createChangeSet(log, current, values);
      if (!changeSet) continue;
      const key = { logId, deviceId, sequence: ++sequence, collection, entityId: id };
      rows.push({ attachmentChanges, body: encryptChangeSet(log, key, changeSet), ...key });
      const { entity } = mergeChangeSets(current, [changeSet]);
      entities.set(id, entity);
      batchUpdates.push({ id, collection, entity });
    }
    await insertChangeSets(transaction, rows, { isPending: false });
    await storeEntityRows(transaction, log, batchUpdates);
  }

  await processInBatches(items, (batch) => writeBatch(batch.map(createWrite)), onProgress);
  if (sequence > initialSequence) await publishUpdates(transaction, log, [collection], 'edit');
}

/** Permanently deletes entities: appends a tombstone for each and empties its change sets. */
export async function purgeEntities(
  transaction: Transaction,
  log: EntityLog,
  collection: Collection,
  ids: readonly string[],
): Promise<void> {
  assertWritable(log);
  const lastSequence = await readLastSequence(transaction, log.id, log.deviceId);
  const tombstones = ids.map((entityId, index) => ({
    logId: log.id,
    deviceId: log.deviceId,
    sequence: lastSequence + index + 1,
    collection,
    entityId,
    attachmentChanges: [],
    body: null,
  }));
  await insertChangeSets(transaction, tombstones, { isPending: false });
  await eraseTombstonedEntities(transaction, ids);
  const updates = ids.map((id) => ({ id, collection, entity: null }));
  log.index.stageUpdates(transaction, updates);
  if (ids.length > 0) await publishUpdates(transaction, log, [collection], 'edit');
}
