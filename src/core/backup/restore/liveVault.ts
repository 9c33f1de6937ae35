import { KEY_LENGTH } from '../../crypto/encryption';
import type { StoredRecoverySlot } from '../../crypto/keySlots';
import { hasErrorCode } from '../../errors';
import type { Services } from '../../services';
import type { SqlReader } from '../../storage/Database';
import { readRecoverySlot } from '../../storage/KeySlotTable';
import { readLocalValue } from '../../storage/localData';
import { unlockWithKeys } from '../../vault/unlockVault';
import { lockVault, openVaultDatabase, type Vault, type VaultIdentity } from '../../vault/vault';
import { findVaultDirectory } from '../../vault/vaultDirectories';
import { readBackupState } from '../backupState';
import { countStoredRecords, readChangesSince } from '../changeMarker';

export interface ReadableLiveVault {
  state: 'readable';
  vaultId: string;
  recoverySlot: StoredRecoverySlot;
  storedRecordCount: number;
  /** The changes that its newest in-app backup lacks. */
  unsavedChangeCount: number;
}

/** What can be learned without a key about the vault that a restore would replace. */
export type LiveVault = { state: 'absent' | 'unreadable' } | ReadableLiveVault;

async function readLiveVault(reader: SqlReader): Promise<LiveVault> {
  const [check] = await reader.selectRows<{ quick_check: string }>('PRAGMA quick_check(1)');
  const identity = await readLocalValue<VaultIdentity>(reader, 'identity');
  if (check?.quick_check !== 'ok' || !identity) return { state: 'unreadable' };
  const { latestBackup } = await readBackupState(reader);
  return {
    state: 'readable',
    vaultId: identity.vaultId,
    recoverySlot: await readRecoverySlot(reader),
    storedRecordCount: await countStoredRecords(reader),
    unsavedChangeCount: (await readChangesSince(reader, latestBackup?.marker ?? null)).changeCount,
  };
}

/** A damaged database is `unreadable`, not an error: that is when a restore is needed most. */
export async function inspectLiveVault(
  services: Services,
  unlockedVault: Vault | null,
): Promise<LiveVault> {
  const directory = await findVaultDirectory(services.fileSystem);
  if (!directory) return { state: 'absent' };
  try {
    if (unlockedVault) return await readLiveVault(unlockedVault.database);
    const database = await openVaultDatabase(services, directory);
    return await readLiveVault(database).finally(() => database.close());
  } catch (error) {
    const isIntact = ['newerFormat', 'vaultLocked', 'diskFull'].some((code) =>
      hasErrorCode(error, code),
    );
    if (isIntact) throw error;
    return { state: 'unreadable' };
  }
}

/** Runs `operation` on `unlockedVault` or, without one, on the locked vault of `masterKey`. */
export async function runOnLiveVault<Result>(
  services: Services,
  { unlockedVault, masterKey }: { unlockedVault: Vault | null; masterKey: Uint8Array },
  operation: (vault: Vault) => Promise<Result>,
): Promise<Result> {
  if (unlockedVault) return operation(unlockedVault);
  const { vault } = await unlockWithKeys<never>(services, async () => ({
    masterKey: masterKey.slice(),
    pinWrapKey: new Uint8Array(KEY_LENGTH),
  }));
  return operation(vault).finally(() => lockVault(vault));
}
