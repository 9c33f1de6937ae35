import type { Cipher } from '../crypto/encryption';
import { processInBatches } from '../processInBatches';
import { selectChangeSets } from './changeSetTable';
import type { SqlReader } from './Database';
import type { ChangeSet, Collection, Entity } from './entity';
import { decryptChangeSets, decryptEntity, type EntityRow } from './rowEncryption';
import { compareVersions } from './version';

type ReadableLog = Cipher & { id: string };

/** Entities by id; the value is null for a damaged row. */
export type EntityMap = Map<string, Entity | null>;

const SELECT_ENTITIES = 'SELECT id, log_id AS logId, collection, body FROM entities';

async function decryptRows(log: ReadableLog, rows: readonly EntityRow[]): Promise<EntityMap> {
  const entities: EntityMap = new Map();
  await processInBatches(rows, (batch) => {
    for (const row of batch) entities.set(row.id, decryptEntity(log, row));
  });
  return entities;
}

/** Omits ids that the log does not hold. */
export async function readEntities(
  reader: SqlReader,
  log: ReadableLog,
  ids: readonly string[],
): Promise<EntityMap> {
  const rows = await reader.selectRows<EntityRow>(
    `${SELECT_ENTITIES} WHERE id IN (SELECT value FROM json_each(?)) AND log_id = ?`,
    [JSON.stringify(ids), log.id],
  );
  return decryptRows(log, rows);
}

export async function readCollection(
  reader: SqlReader,
  log: ReadableLog,
  collection: Collection,
): Promise<EntityMap> {
  const rows = await reader.selectRows<EntityRow>(
    `${SELECT_ENTITIES} WHERE collection = ? AND log_id = ?`,
    [collection, log.id],
  );
  return decryptRows(log, rows);
}

/** Returns the entity's readable change sets, oldest first. */
export async function readHistory(
  reader: SqlReader,
  log: ReadableLog,
  entityId: string,
): Promise<ChangeSet[]> {
  // The unary + keeps SQLite from scanning the whole log through the log_id index.
  const rows = await selectChangeSets(reader, 'WHERE entity_id = ? AND +log_id = ?', [
    entityId,
    log.id,
  ]);
  return decryptChangeSets(log, rows).sort(compareVersions);
}
