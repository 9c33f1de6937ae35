import { Mutex } from 'async-mutex';

import { VaultError } from '../errors';
import { endSession, type Session } from '../profiles/session';
import type { Services } from '../services';
import { ChangeFeed } from '../storage/ChangeFeed';
import { Database } from '../storage/Database';
import { VAULT_LOG_ID } from '../storage/entity';
import { EntityCache } from '../storage/EntityCache';
import type { EntityLog } from '../storage/entityLog';
import { KeySlotTable } from '../storage/KeySlotTable';
import { readLocalValue } from '../storage/localData';

export interface VaultIdentity {
  vaultId: string;
  deviceId: string;
}

export interface VaultKeys {
  masterKey: Uint8Array;
  /** Opens the PIN slot. Biometric unlock stores it in the keystore. */
  pinWrapKey: Uint8Array;
}

/** An unlocked vault. Keep it out of Redux, navigation parameters and logs: it holds keys. */
export interface Vault extends Readonly<VaultIdentity> {
  readonly services: Services;
  readonly directory: string;
  readonly database: Database;
  /** True on a rooted or jailbroken device. */
  readonly isReadOnly: boolean;
  /** The vault-level log; its key is `masterKey`. */
  readonly log: EntityLog<EntityCache>;
  readonly keySlots: KeySlotTable;
  readonly changeFeed: ChangeFeed;
  readonly profilePinMutex: Mutex;
  pinWrapKey: Uint8Array;
  session: Session | null;
}

export function openVaultDatabase(services: Services, directory: string): Promise<Database> {
  return Database.open(services.databaseDriver, `${directory}/vault.db`);
}

/** The vault takes ownership of `database` and of the key buffers. */
export async function loadVault(
  services: Services,
  { directory, database }: Pick<Vault, 'directory' | 'database'>,
  { masterKey, pinWrapKey }: VaultKeys,
): Promise<Vault> {
  const identity = await readLocalValue<VaultIdentity>(database, 'identity');
  if (!identity) throw new VaultError('notFound', 'local value "identity" does not exist');
  const isReadOnly = services.device.isCompromised();
  const changeFeed = new ChangeFeed();
  const log = {
    id: VAULT_LOG_ID,
    crypto: services.crypto,
    key: masterKey,
    index: new EntityCache(),
    deviceId: identity.deviceId,
    clock: services.clock,
    changeFeed,
    isReadOnly,
  };
  const keySlots = new KeySlotTable(log);
  await keySlots.loadRows(database);
  await log.index.loadEntities(database, log);
  return {
    ...identity,
    services,
    directory,
    database,
    isReadOnly,
    log,
    keySlots,
    changeFeed,
    profilePinMutex: new Mutex(),
    pinWrapKey,
    session: null,
  };
}

/** Work that is still running fails with `vaultLocked` when it next uses a key. */
export function zeroVaultKeys(vault: Vault): void {
  endSession(vault);
  zeroKeys({ masterKey: vault.log.key, pinWrapKey: vault.pinWrapKey });
}

/** Lets queued writes finish, then zeroes every key. */
export function lockVault(vault: Vault): Promise<void> {
  return vault.database.close().finally(() => zeroVaultKeys(vault));
}

export function zeroKeys({ masterKey, pinWrapKey }: VaultKeys): void {
  masterKey.fill(0);
  pinWrapKey.fill(0);
}
