import { unwrapBackupKey } from '../crypto/keySlots';
import { decodeBase64, encodeBase64 } from '../encoding';
import { readLocalSecret, writeLocalSecret } from '../storage/localData';
import type { Vault } from '../vault/vault';

/** A vault-log local secret. It lets the PIN, or the current code, open an earlier kit's backups. */
export const BACKUP_KEYS_SECRET = 'backupKeys';

/** Base64 backup keys by kit id. */
export type BackupKeys = Record<string, string>;

/** The current kit's key and those of earlier kits. */
export async function readBackupKeys(vault: Vault): Promise<BackupKeys> {
  const stored = await readLocalSecret<BackupKeys>(vault.database, vault.log, BACKUP_KEYS_SECRET);
  const slot = vault.keySlots.getSlot('recovery');
  return { ...stored, [slot.kitId]: encodeBase64(unwrapBackupKey(vault.log, slot)) };
}

export function findBackupKey(backupKeys: BackupKeys, kitId: string): Uint8Array | null {
  const key = backupKeys[kitId];
  return key === undefined ? null : decodeBase64(key);
}

/** Call before each backup: replacing the kit erases the slot that holds the current key. */
export function storeCurrentBackupKey(vault: Vault): Promise<void> {
  const { database, log, keySlots } = vault;
  return database.runTransaction(async (transaction) => {
    const stored = await readLocalSecret<BackupKeys>(transaction, log, BACKUP_KEYS_SECRET);
    const slot = keySlots.getSlot('recovery');
    const key = encodeBase64(unwrapBackupKey(log, slot));
    if (stored?.[slot.kitId] === key) return;
    await writeLocalSecret(transaction, log, BACKUP_KEYS_SECRET, { ...stored, [slot.kitId]: key });
  });
}
