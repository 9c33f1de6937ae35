import type { MemberSlot, OwnerSlot, StoredRecoverySlot } from '../crypto/keySlots';
import { VaultError } from '../errors';
import type { VaultChange } from './ChangeFeed';
import type { SqlReader, Transaction } from './Database';
import type { EntityLog } from './entityLog';
import { createVersion, type Version } from './version';

export interface KeySlotRow {
  id: string;
  version: Version;
  /** The slot as JSON. */
  body: string;
}

type KeySlotId = 'recovery' | `member/${string}` | `owner/${string}`;

type KeySlot<Id extends KeySlotId> = Id extends 'recovery'
  ? StoredRecoverySlot
  : Id extends `member/${string}`
    ? MemberSlot
    : OwnerSlot;

/** The key slots that sync. Each syncs whole, and a superseded one is erased. */
export class KeySlotTable {
  private readonly rows = new Map<string, KeySlotRow>();

  constructor(private readonly log: Pick<EntityLog, 'clock' | 'deviceId' | 'changeFeed'>) {}

  async loadRows(reader: SqlReader): Promise<void> {
    const rows = await reader.selectRows<KeySlotRow>('SELECT id, version, body FROM key_slots');
    for (const row of rows) this.rows.set(row.id, row);
  }

  listRows(): KeySlotRow[] {
    return [...this.rows.values()];
  }

  hasSlot(id: KeySlotId): boolean {
    return this.rows.has(id);
  }

  getSlot<Id extends KeySlotId>(id: Id): KeySlot<Id> {
    return JSON.parse(this.getRow(id).body) as KeySlot<Id>;
  }

  getRow(id: KeySlotId): KeySlotRow {
    const row = this.rows.get(id);
    if (!row) throw new VaultError('notFound', `key slot ${id} does not exist`);
    return row;
  }

  writeSlot<Id extends KeySlotId>(
    transaction: Transaction,
    id: Id,
    slot: KeySlot<Id>,
  ): Promise<void> {
    const { clock, deviceId } = this.log;
    const version = createVersion(clock.getTimeMs(), deviceId, this.rows.get(id)?.version ?? null);
    return this.mergeRows(transaction, [{ id, version, body: JSON.stringify(slot) }], 'edit');
  }

  /** Stores each row that is newer than the one held. */
  async mergeRows(
    transaction: Transaction,
    rows: readonly KeySlotRow[],
    source: VaultChange['source'],
  ): Promise<void> {
    const newerRows = rows.filter(
      ({ id, version }) => version > (this.rows.get(id)?.version ?? ''),
    );
    if (newerRows.length === 0) return;
    await transaction.executeStatement(
      'INSERT OR REPLACE INTO key_slots VALUES (?, ?, ?)',
      newerRows.map(({ id, version, body }) => [id, version, body]),
    );
    transaction.eraseOverwrittenData();
    transaction.runAfterCommit(() => {
      for (const row of newerRows) this.rows.set(row.id, row);
      this.log.changeFeed.emitChange({ source, collection: 'keySlot' });
    });
  }

  async deleteProfileSlots(transaction: Transaction, profileId: string): Promise<void> {
    const ids = [`member/${profileId}`, `owner/${profileId}`];
    await transaction.executeStatement('DELETE FROM key_slots WHERE id IN (?, ?)', [ids]);
    transaction.runAfterCommit(() => ids.forEach((id) => this.rows.delete(id)));
  }
}

/** Reads the recovery slot of a vault that is still locked. */
export async function readRecoverySlot(reader: SqlReader): Promise<StoredRecoverySlot> {
  const [row] = await reader.selectRows<KeySlotRow>(
    "SELECT * FROM key_slots WHERE id = 'recovery'",
  );
  if (!row) throw new VaultError('notFound', 'key slot recovery does not exist');
  return JSON.parse(row.body) as StoredRecoverySlot;
}
