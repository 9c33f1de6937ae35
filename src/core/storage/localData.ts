import { encryptJson, tryDecryptJson } from '../crypto/encryption';
import type { SqlReader, Transaction } from './Database';
import type { EntityLog } from './entityLog';

// Values that stay on this device: they have no history and do not sync.

/** A local value is plaintext JSON, readable while the vault is locked. */
export async function readLocalValue<Value>(
  reader: SqlReader,
  name: string,
): Promise<Value | null> {
  const [row] = await reader.selectRows<{ body: string }>(
    'SELECT body FROM local_values WHERE name = ?',
    [name],
  );
  return row ? (JSON.parse(row.body) as Value) : null;
}

export function writeLocalValue(
  transaction: Transaction,
  name: string,
  value: unknown,
): Promise<void> {
  return transaction.executeStatement('INSERT OR REPLACE INTO local_values VALUES (?, ?)', [
    [name, JSON.stringify(value)],
  ]);
}

/** A local secret is JSON under the log's key, with a plaintext name. A damaged one is absent. */
export async function readLocalSecret<Value>(
  reader: SqlReader,
  log: EntityLog,
  name: string,
): Promise<Value | null> {
  const [row] = await reader.selectRows<{ body: Uint8Array }>(
    'SELECT body FROM local_secrets WHERE log_id = ? AND name = ?',
    [log.id, name],
  );
  return row ? tryDecryptJson<Value>(log, `local/${name}`, row.body) : null;
}

/** Needs no key and announces no change, so it also works while the vault is locked. */
export async function eraseLocalSecret(
  transaction: Transaction,
  logId: string,
  name: string,
): Promise<void> {
  await transaction.executeStatement('DELETE FROM local_secrets WHERE log_id = ? AND name = ?', [
    [logId, name],
  ]);
  transaction.eraseOverwrittenData();
}

/** Null erases the secret. */
export async function writeLocalSecret(
  transaction: Transaction,
  log: EntityLog,
  name: string,
  value: unknown,
): Promise<void> {
  if (value === null) {
    await eraseLocalSecret(transaction, log.id, name);
  } else {
    await transaction.executeStatement('INSERT OR REPLACE INTO local_secrets VALUES (?, ?, ?)', [
      [log.id, name, encryptJson(log, `local/${name}`, value)],
    ]);
  }
  transaction.runAfterCommit(() =>
    log.changeFeed.emitChange({ source: 'device', collection: 'localSecret' }),
  );
}
