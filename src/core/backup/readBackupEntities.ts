import type { Cipher } from '../crypto/encryption';
import { openOwnerSlot, type OwnerSlot } from '../crypto/keySlots';
import { mergeChangeSets, VAULT_LOG_ID, type Collection, type Entity } from '../storage/entity';
import { decryptChangeSets, decryptEntity, type ChangeSetRow } from '../storage/rowEncryption';
import type { ProgressListener } from '../progress';
import { readBackupChunks, readBackupTables, type OpenedBackup } from './openBackup';

export interface BackupEntity {
  id: string;
  logId: string;
  collection: Collection;
  /** Null when neither the row nor any of its change sets decrypts. */
  entity: Entity | null;
}

type EntityKey = Omit<BackupEntity, 'entity'>;

/** Every profile but the owner has an owner slot. */
async function openLogCiphers(backup: OpenedBackup): Promise<Map<string, Cipher>> {
  const { crypto, keys } = backup;
  const ciphers = new Map<string, Cipher>();
  ciphers.set(VAULT_LOG_ID, { crypto, key: keys.masterKey.slice() });
  for (const { id, body } of (await readBackupTables(backup)).keySlots) {
    const [slotType, profileId = ''] = id.split('/');
    if (slotType !== 'owner') continue;
    const slot = JSON.parse(body) as OwnerSlot;
    const key = openOwnerSlot({ crypto, key: keys.ownerKey }, profileId, slot);
    ciphers.set(profileId, { crypto, key });
  }
  return ciphers;
}

function appendRow(rowsByEntityId: Map<string, ChangeSetRow[]>, row: ChangeSetRow): void {
  const rows = rowsByEntityId.get(row.entityId) ?? [];
  // The copy lets the chunk that the body points into be collected.
  rows.push({ ...row, body: row.body && row.body.slice() });
  rowsByEntityId.set(row.entityId, rows);
}

async function readHistories(
  backup: OpenedBackup,
  entityKeys: ReadonlyMap<string, EntityKey>,
): Promise<Map<string, ChangeSetRow[]>> {
  const histories = new Map<string, ChangeSetRow[]>();
  if (entityKeys.size === 0) return histories;
  await readBackupChunks(backup, ({ type, rows }) => {
    if (type !== 'changeSets' && type !== 'pendingChangeSets') return;
    for (const row of rows) if (entityKeys.has(row.entityId)) appendRow(histories, row);
  });
  return histories;
}

/**
 * Passes the current state of each entity in `collections` to `visitEntity`: pending change sets
 * are merged in, tombstoned entities are left out, and a damaged or absent row is rebuilt from its
 * history. It authenticates the whole body.
 */
export async function readBackupEntities(
  backup: OpenedBackup,
  collections: readonly Collection[],
  visitEntity: (entity: BackupEntity) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  const ciphers = await openLogCiphers(backup);
  const ownerCipher = { crypto: backup.crypto, key: backup.keys.ownerKey };
  const getCipher = (logId: string): Cipher => ciphers.get(logId) ?? ownerCipher;
  const unvisitedKeys = new Map<string, EntityKey>();
  const tombstonedIds = new Set<string>();
  const pendingRows = new Map<string, ChangeSetRow[]>();

  function indexChangeSet(row: ChangeSetRow, isPending: boolean): void {
    const { entityId: id, logId, collection } = row;
    if (!collections.includes(collection)) return;
    if (row.body === null) tombstonedIds.add(id);
    else if (!unvisitedKeys.has(id)) unvisitedKeys.set(id, { id, logId, collection });
    if (isPending) appendRow(pendingRows, row);
  }

  function visitMergedEntity(key: EntityKey, base: Entity | null, rows: ChangeSetRow[] = []): void {
    const changeSets = decryptChangeSets(getCipher(key.logId), rows);
    const entity = changeSets.length > 0 ? mergeChangeSets(base, changeSets).entity : base;
    visitEntity({ id: key.id, logId: key.logId, collection: key.collection, entity });
  }

  try {
    // Change sets precede entities in the body.
    await readBackupChunks(
      backup,
      ({ type, rows }) => {
        if (type === 'changeSets' || type === 'pendingChangeSets') {
          for (const row of rows) indexChangeSet(row, type === 'pendingChangeSets');
        }
        if (type !== 'entities') return;
        for (const row of rows) {
          if (!collections.includes(row.collection) || tombstonedIds.has(row.id)) continue;
          const entity = decryptEntity(getCipher(row.logId), row);
          if (!entity) continue;
          unvisitedKeys.delete(row.id);
          visitMergedEntity(row, entity, pendingRows.get(row.id));
        }
      },
      onProgress,
    );
    for (const id of tombstonedIds) unvisitedKeys.delete(id);
    const histories = await readHistories(backup, unvisitedKeys);
    for (const key of unvisitedKeys.values()) visitMergedEntity(key, null, histories.get(key.id));
  } finally {
    for (const { key } of ciphers.values()) key.fill(0);
  }
}
