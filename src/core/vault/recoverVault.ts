import { writeAuditEvent } from '../audit/auditLog';
import { KEY_LENGTH } from '../crypto/encryption';
import { createDeviceId } from '../crypto/identifiers';
import { createMemberSlot, openRecoverySlot, type RecoveryKeys } from '../crypto/keySlots';
import { VaultError } from '../errors';
import { getOwnerProfile } from '../profiles/profile';
import { startSession, type Session } from '../profiles/session';
import type { Services } from '../services';
import type { Transaction } from '../storage/Database';
import { readRecoverySlot } from '../storage/KeySlotTable';
import { writeLocalValue } from '../storage/localData';
import { resetFailedAttemptCount } from './keystoreItems';
import { createPinSlot, readBoundPinSlot, writePinSlot } from './pinSlot';
import { unlockWithKeys } from './unlockVault';
import { loadVault, lockVault, type Vault, type VaultIdentity } from './vault';

export interface RecoveryPins {
  pin: string;
  /** The owner's new profile PIN; required when that profile has one. */
  ownerPin: string | null;
}

/** The vault has no `pinWrapKey` yet. */
async function unlockWithCode(
  services: Services,
  code: string,
): Promise<{ vault: Vault; ownerKey: Uint8Array }> {
  let keys!: RecoveryKeys;
  const { vault } = await unlockWithKeys<never>(services, async (database) => {
    keys = await openRecoverySlot(services.crypto, await readRecoverySlot(database), code);
    keys.backupKey.fill(0);
    return { masterKey: keys.masterKey, pinWrapKey: new Uint8Array(KEY_LENGTH) };
  });
  return { vault, ownerKey: keys.ownerKey };
}

/** Checks `code` against the locked live vault, and changes nothing. */
export async function checkRecoveryCode(
  services: Services,
  code: string,
): Promise<{ hasOwnerPin: boolean }> {
  const { vault, ownerKey } = await unlockWithCode(services, code);
  ownerKey.fill(0);
  const hasOwnerPin = getOwnerProfile(vault).hasPin;
  await lockVault(vault);
  return { hasOwnerPin };
}

/** Replaces the owner's profile PIN if it has one, because whoever holds the code may not know it. */
export async function replaceOwnerPin(
  transaction: Transaction,
  vault: Vault,
  ownerKey: Uint8Array,
  ownerPin: string | null,
): Promise<void> {
  const { id, hasPin } = getOwnerProfile(vault);
  if (!hasPin) return;
  if (ownerPin === null) throw new VaultError('ownerPinRequired', 'ownerPin must not be null');
  const slot = await createMemberSlot(vault.log, { id, key: ownerKey }, ownerPin);
  await vault.keySlots.writeSlot(transaction, `member/${id}`, slot);
}

// A database without its keystore entry may be a copy whose original still writes under the same
// deviceId, which would give two change sets one sequence number.
async function assignNewDeviceId(vault: Vault): Promise<Vault> {
  const { services, vaultId, database, log, pinWrapKey } = vault;
  const identity: VaultIdentity = { vaultId, deviceId: createDeviceId(services.crypto) };
  await database.runTransaction((transaction) =>
    writeLocalValue(transaction, 'identity', identity),
  );
  return loadVault(services, vault, { masterKey: log.key, pinWrapKey });
}

/** Opens the locked live vault with its recovery code, sets new PINs, and opens the owner. */
export async function recoverVault(
  services: Services,
  code: string,
  { pin, ownerPin }: RecoveryPins,
): Promise<Session> {
  const unlocked = await unlockWithCode(services, code);
  const { ownerKey } = unlocked;
  try {
    const isBound = (await readBoundPinSlot(services, unlocked.vault.database)) !== null;
    const vault = isBound ? unlocked.vault : await assignNewDeviceId(unlocked.vault);
    const { slot, pinWrapKey } = await createPinSlot(services, vault.log.key, pin);
    await vault.database.runTransaction(async (transaction) => {
      await replaceOwnerPin(transaction, vault, ownerKey, ownerPin);
      await writePinSlot(transaction, slot);
      await writeAuditEvent(transaction, vault, 'vaultRecovered');
    });
    vault.pinWrapKey = pinWrapKey;
    await resetFailedAttemptCount(services);
    return await startSession(vault, getOwnerProfile(vault).id, ownerKey);
  } catch (error) {
    ownerKey.fill(0);
    await lockVault(unlocked.vault);
    throw error;
  }
}
