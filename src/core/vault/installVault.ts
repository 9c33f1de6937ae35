import { assertKeyPresent } from '../crypto/encryption';
import { createDeviceId } from '../crypto/identifiers';
import { VaultError } from '../errors';
import type { Services } from '../services';
import { removeQuietly } from '../storage/files';
import { writeLocalValue } from '../storage/localData';
import { resetFailedAttemptCount } from './keystoreItems';
import { createPinSlot, readBoundPinSlot, writePinSlot, type PinSlot } from './pinSlot';
import { runVaultExclusive } from './runVaultExclusive';
import {
  loadVault,
  lockVault,
  openVaultDatabase,
  zeroKeys,
  type Vault,
  type VaultIdentity,
  type VaultKeys,
} from './vault';
import {
  activateStagedDirectory,
  findVaultDirectory,
  removeInactiveDirectories,
  STAGING_DIRECTORY,
} from './vaultDirectories';
import { cancelPendingWipe, clearWipeNotice } from './wipeVault';

export interface InstallOptions {
  vaultId: string;
  /** Copied; the caller still owns the buffer. */
  masterKey: Uint8Array;
  /** A new vault PIN, or null to keep the PIN slot of `replacedVault`, which is the same vault. */
  pin: string | null;
  /**
   * What to do about a vault that is already on the device: replace this unlocked one (it is locked
   * just before the switch), replace one that is `locked`, or by default refuse.
   */
  replacedVault?: Vault | 'locked';
  /** Fills the new, empty vault. If it rejects, the device is left as it was. */
  populateVault: (stagedVault: Vault) => Promise<void>;
}

async function copyPinSlot(
  vault: InstallOptions['replacedVault'],
): Promise<{ slot: PinSlot; pinWrapKey: Uint8Array }> {
  if (typeof vault !== 'object') throw new RangeError('pin must be set without replacedVault');
  const bound = await readBoundPinSlot(vault.services, vault.database);
  if (!bound) throw new VaultError('keystoreUnavailable', 'deviceSecret is missing');
  bound.deviceSecret.key.fill(0);
  assertKeyPresent(vault.pinWrapKey);
  return { slot: bound.slot, pinWrapKey: vault.pinWrapKey.slice() };
}

async function stageAndActivateVault(
  services: Services,
  { vaultId, replacedVault, populateVault }: InstallOptions,
  slot: PinSlot,
  keys: VaultKeys,
): Promise<Vault> {
  const { fileSystem, crypto } = services;
  await fileSystem.remove(STAGING_DIRECTORY);
  await fileSystem.createDirectory(STAGING_DIRECTORY);
  let directory: string;
  try {
    const database = await openVaultDatabase(services, STAGING_DIRECTORY);
    try {
      const identity: VaultIdentity = { vaultId, deviceId: createDeviceId(crypto) };
      await database.runTransaction(async (transaction) => {
        await writeLocalValue(transaction, 'identity', identity);
        await writePinSlot(transaction, slot);
      });
      await populateVault(
        await loadVault(services, { directory: STAGING_DIRECTORY, database }, keys),
      );
    } finally {
      await database.close();
    }
    await cancelPendingWipe(fileSystem);
    if (typeof replacedVault === 'object') await lockVault(replacedVault);
    directory = await activateStagedDirectory(fileSystem);
  } catch (error) {
    await removeQuietly(fileSystem, STAGING_DIRECTORY);
    throw error;
  }

  await resetFailedAttemptCount(services);
  await clearWipeNotice(fileSystem);
  await removeInactiveDirectories(fileSystem);
  const database = await openVaultDatabase(services, directory);
  return loadVault(services, { directory, database }, keys);
}

/**
 * Builds a vault beside the current one, under a new `deviceId`, and switches to it with one
 * rename. Creating, restoring and joining a vault all end here.
 */
export function installVault(services: Services, options: InstallOptions): Promise<Vault> {
  const { masterKey, pin, replacedVault } = options;
  return runVaultExclusive(services, async () => {
    if (!replacedVault && (await findVaultDirectory(services.fileSystem))) {
      throw new VaultError('vaultExists', 'a vault already exists on this device');
    }
    const { slot, pinWrapKey } =
      pin === null
        ? await copyPinSlot(replacedVault)
        : await createPinSlot(services, masterKey, pin);
    const keys = { masterKey: masterKey.slice(), pinWrapKey };
    try {
      return await stageAndActivateVault(services, options, slot, keys);
    } catch (error) {
      zeroKeys(keys);
      throw error;
    }
  });
}
