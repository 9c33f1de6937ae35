import { RATE_TABLE_SECRET } from '../../money/rateStore';
import { CLOSED_SHARES_SECRET } from '../../sharing/closedShares';
import type { Transaction } from '../../storage/Database';
import {
  getFieldValues,
  type Collection,
  type Entity,
  type FieldValues,
} from '../../storage/entity';
import type { KeySlotRow } from '../../storage/KeySlotTable';
import { readLocalSecret, writeLocalSecret } from '../../storage/localData';
import { readCollection } from '../../storage/readEntities';
import { writeEntities } from '../../storage/writeEntities';
import type { Vault } from '../../vault/vault';
import { readBackupState, type BackupLocation } from '../backupState';
import { decryptBackupSecret, readBackupTables, type OpenedBackup } from '../openBackup';
import { readBackupEntities } from '../readBackupEntities';

const RETAINED_COLLECTIONS = ['device', 'revocation', 'settings'] as const;
const RETAINED_SECRETS = [RATE_TABLE_SECRET, CLOSED_SHARES_SECRET];

/** What a restore over the same vault must not undo, such as a replaced code or a removed device. */
export interface RetainedState {
  keySlots: KeySlotRow[];
  entities: { id: string; collection: Collection; values: FieldValues }[];
  localSecrets: { name: string; value: unknown }[];
  location: BackupLocation | null;
}

function selectRetainedValues(collection: Collection, entity: Entity): FieldValues | null {
  const values = getFieldValues(entity);
  if (collection === 'device') return values.removedAt ? values : null;
  if (collection !== 'settings') return values;
  const { confirmedKit = null, recoveryTest = null } = values;
  return { confirmedKit, recoveryTest };
}

function addEntity(
  state: RetainedState,
  { id, collection, entity }: { id: string; collection: Collection; entity: Entity | null },
): void {
  const values = entity && selectRetainedValues(collection, entity);
  if (values) state.entities.push({ id, collection, values });
}

export async function readRetainedStateFromVault(vault: Vault): Promise<RetainedState> {
  const { database, log } = vault;
  const { location } = await readBackupState(database);
  const keySlots = vault.keySlots.listRows();
  const state: RetainedState = { keySlots, entities: [], localSecrets: [], location };
  for (const collection of RETAINED_COLLECTIONS) {
    for (const [id, entity] of await readCollection(database, log, collection)) {
      addEntity(state, { id, collection, entity });
    }
  }
  // The restored vault has a new deviceId and no sync key, so this entry could never sync again.
  const ownDevice = log.index.getCollection<FieldValues>('device').get(vault.deviceId);
  if (ownDevice) {
    const values = { ...ownDevice, removedAt: vault.services.clock.getTimeMs() };
    state.entities.push({ id: vault.deviceId, collection: 'device', values });
  }
  for (const name of RETAINED_SECRETS) {
    const value = await readLocalSecret(database, log, name);
    if (value !== null) state.localSecrets.push({ name, value });
  }
  return state;
}

export async function readRetainedStateFromBackup(backup: OpenedBackup): Promise<RetainedState> {
  const tables = await readBackupTables(backup);
  const { keySlots } = tables;
  const state: RetainedState = { keySlots, entities: [], localSecrets: [], location: null };
  const value = decryptBackupSecret(backup, tables, CLOSED_SHARES_SECRET);
  if (value !== null) state.localSecrets.push({ name: CLOSED_SHARES_SECRET, value });
  await readBackupEntities(backup, RETAINED_COLLECTIONS, (entity) => addEntity(state, entity));
  return state;
}

/** Shares that ended on this device stay so under another vault. */
export async function addClosedShares(
  state: RetainedState | null,
  { database, log }: Vault,
): Promise<RetainedState | null> {
  const value = await readLocalSecret(database, log, CLOSED_SHARES_SECRET);
  if (value === null) return state;
  const base = state ?? { keySlots: [], entities: [], localSecrets: [], location: null };
  return { ...base, localSecrets: [...base.localSecrets, { name: CLOSED_SHARES_SECRET, value }] };
}

/** Of two versions of a key slot the later stays, and the kit's settings follow the recovery slot. */
export async function applyRetainedState(
  transaction: Transaction,
  vault: Vault,
  { keySlots, entities, localSecrets }: RetainedState,
): Promise<void> {
  const retainedVersion = keySlots.find(({ id }) => id === 'recovery')?.version ?? '';
  const isRetainedKitCurrent = retainedVersion >= vault.keySlots.getRow('recovery').version;
  await vault.keySlots.mergeRows(transaction, keySlots, 'device');
  for (const { id, collection, values } of entities) {
    if (collection === 'settings' && !isRetainedKitCurrent) continue;
    await writeEntities(transaction, vault.log, collection, [{ id, values }]);
  }
  for (const { name, value } of localSecrets) {
    await writeLocalSecret(transaction, vault.log, name, value);
  }
}
