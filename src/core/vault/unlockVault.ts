import { deleteUnreferencedAttachmentFiles } from '../attachments/attachmentCleanup';
import { assertValidPin, deriveWrapKey } from '../crypto/keySlots';
import { decodeBase64 } from '../encoding';
import { VaultError } from '../errors';
import type { Services } from '../services';
import type { Database } from '../storage/Database';
import {
  callKeystore,
  MAX_PIN_ATTEMPTS,
  readFailedAttemptCount,
  resetFailedAttemptCount,
  writeFailedAttemptCount,
} from './keystoreItems';
import { readBoundPinSlot, unwrapMasterKey, type BoundPinSlot } from './pinSlot';
import { runVaultExclusive } from './runVaultExclusive';
import {
  loadVault,
  lockVault,
  openVaultDatabase,
  zeroKeys,
  type Vault,
  type VaultKeys,
} from './vault';
import { findVaultDirectory } from './vaultDirectories';
import { wipeVault } from './wipeVault';

export type PinFailure = { status: 'wrongPin'; failedAttemptCount: number } | { status: 'wiped' };

type UnlockSuccess = { status: 'unlocked'; vault: Vault };

/** Opens the live vault's database for `getKeys`, and closes it again unless that yields keys. */
export async function unlockWithKeys<Failure extends { status: string }>(
  services: Services,
  getKeys: (database: Database) => Promise<VaultKeys | Failure>,
): Promise<UnlockSuccess | Failure> {
  const directory = await findVaultDirectory(services.fileSystem);
  if (!directory) throw new VaultError('notFound', 'no vault exists on this device');
  const database = await openVaultDatabase(services, directory);
  let keys: VaultKeys | null = null;
  try {
    const result = await getKeys(database);
    if ('status' in result) {
      await database.close();
      return result;
    }
    keys = result;
    const vault = await loadVault(services, { directory, database }, keys);
    await deleteUnreferencedAttachmentFiles(vault);
    return { status: 'unlocked', vault };
  } catch (error) {
    if (keys) zeroKeys(keys);
    await database.close();
    throw error;
  }
}

async function requirePinSlot(services: Services, database: Database): Promise<BoundPinSlot> {
  const pinSlot = await readBoundPinSlot(services, database);
  if (pinSlot) return pinSlot;
  throw new VaultError('keystoreUnavailable', 'deviceSecret does not match the PIN slot');
}

/** A stored count of `MAX_PIN_ATTEMPTS` wipes at launch, so add no work between its two writes. */
async function runCountedAttempt(
  services: Services,
  { slot, deviceSecret }: BoundPinSlot,
  pin: string,
): Promise<VaultKeys | PinFailure> {
  const previousCount = await readFailedAttemptCount(services);
  if (previousCount >= MAX_PIN_ATTEMPTS) return { status: 'wiped' };
  const failedAttemptCount = previousCount + 1;
  let pinWrapKey: Uint8Array;
  try {
    // Persist the count before deriving the key, so terminating the process cannot skip it.
    // The write can reject after it took effect, because the keystore reads it back.
    await writeFailedAttemptCount(services, failedAttemptCount);
    pinWrapKey = await deriveWrapKey(deviceSecret, 'pin', { pin, kdf: slot.kdf });
  } catch (error) {
    // The slot was not tried, so restoring the count reveals nothing about `pin`.
    await writeFailedAttemptCount(services, previousCount).catch(() => undefined);
    throw error;
  }
  const masterKey = unwrapMasterKey(services.crypto, slot, pinWrapKey);
  if (masterKey) {
    await resetFailedAttemptCount(services);
    return { masterKey, pinWrapKey };
  }
  pinWrapKey.fill(0);
  return failedAttemptCount === MAX_PIN_ATTEMPTS
    ? { status: 'wiped' }
    : { status: 'wrongPin', failedAttemptCount };
}

function checkPin(
  services: Services,
  database: Database,
  pin: string,
): Promise<VaultKeys | PinFailure> {
  return runVaultExclusive(services, async () => {
    assertValidPin(pin);
    const pinSlot = await requirePinSlot(services, database);
    return runCountedAttempt(services, pinSlot, pin).finally(() =>
      pinSlot.deviceSecret.key.fill(0),
    );
  });
}

export async function unlockWithPin(
  services: Services,
  pin: string,
): Promise<UnlockSuccess | PinFailure> {
  const result = await unlockWithKeys(services, (database) => checkPin(services, database, pin));
  if (result.status === 'wiped') await wipeVault(services, 'wipe');
  return result;
}

/** Checks the PIN inside an unlocked vault. It shares the counter, so it can lock and wipe. */
export async function verifyVaultPin(
  vault: Vault,
  pin: string,
): Promise<{ status: 'correct' } | PinFailure> {
  const result = await checkPin(vault.services, vault.database, pin);
  if (!('status' in result)) {
    zeroKeys(result);
    return { status: 'correct' };
  }
  if (result.status === 'wiped') {
    await lockVault(vault);
    await wipeVault(vault.services, 'wipe');
  }
  return result;
}

/** `invalidated` means that the enrolment or the PIN changed. No outcome counts as an attempt. */
export function unlockWithBiometrics(
  services: Services,
  prompt: string,
): Promise<UnlockSuccess | { status: 'refused' | 'invalidated' }> {
  return unlockWithKeys<{ status: 'refused' | 'invalidated' }>(services, async (database) => {
    const { slot, deviceSecret } = await requirePinSlot(services, database);
    deviceSecret.key.fill(0);
    const result = await callKeystore(() => services.keystore.getBiometricKey(prompt));
    if (result.status === 'refused') return result;
    if (result.status === 'missing') return { status: 'invalidated' };
    const pinWrapKey = decodeBase64(result.value);
    const masterKey = unwrapMasterKey(services.crypto, slot, pinWrapKey);
    if (!masterKey) return { status: 'invalidated' };
    await resetFailedAttemptCount(services);
    return { masterKey, pinWrapKey };
  });
}
