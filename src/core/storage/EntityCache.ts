import type { SqlReader, Transaction } from './Database';
import { getFieldValues, mergeChangeSets, type Collection, type FieldValues } from './entity';
import type { EntityIndex, EntityLog, EntityUpdate } from './entityLog';
import { readCollection, readHistory } from './readEntities';

const CACHED_COLLECTIONS = ['profile', 'settings', 'device', 'rate'] as const;

type CachedCollection = (typeof CACHED_COLLECTIONS)[number];

/** The vault log's small collections, decrypted at unlock so that they read synchronously. */
export class EntityCache implements EntityIndex {
  private readonly collections = new Map<Collection, Map<string, FieldValues>>(
    CACHED_COLLECTIONS.map((collection) => [collection, new Map()]),
  );

  async loadEntities(reader: SqlReader, log: EntityLog): Promise<void> {
    for (const collection of CACHED_COLLECTIONS) {
      for (const [id, stored] of await readCollection(reader, log, collection)) {
        const entity = stored ?? mergeChangeSets(null, await readHistory(reader, log, id)).entity;
        this.applyUpdate({ id, collection, entity });
      }
    }
  }

  /** Field values by entity id. The map is replaced, never changed, so it can key a memo. */
  getCollection<Values>(collection: CachedCollection): ReadonlyMap<string, Values> {
    return this.collections.get(collection) as ReadonlyMap<string, Values>;
  }

  stageUpdates(transaction: Transaction, updates: readonly EntityUpdate[]): void {
    transaction.runAfterCommit(() => updates.forEach((update) => this.applyUpdate(update)));
  }

  private applyUpdate({ id, collection, entity }: EntityUpdate): void {
    const current = this.collections.get(collection);
    if (!current) return;
    const entities = new Map(current);
    if (entity) entities.set(id, getFieldValues(entity));
    else entities.delete(id);
    this.collections.set(collection, entities);
  }
}
