import { writeAuditEvent } from '../audit/auditLog';
import { assertKeyPresent } from '../crypto/encryption';
import { encodeBase64 } from '../encoding';
import type { Services } from '../services';
import { callKeystore } from './keystoreItems';
import { createPinSlot, writePinSlot } from './pinSlot';
import type { Vault } from './vault';

/**
 * Replaces the PIN slot in one transaction. The caller has verified the current PIN. The stored
 * biometric key stops working, so enable biometric unlock again afterwards.
 */
export async function changeVaultPin(vault: Vault, newPin: string): Promise<void> {
  const { slot, pinWrapKey } = await createPinSlot(vault.services, vault.log.key, newPin);
  await vault.database.runTransaction(async (transaction) => {
    await writePinSlot(transaction, slot);
    await writeAuditEvent(transaction, vault, 'pinChanged');
  });
  vault.pinWrapKey.fill(0);
  vault.pinWrapKey = pinWrapKey;
}

export async function storeBiometricKey(
  { services, pinWrapKey }: Vault,
  prompt: string,
): Promise<void> {
  assertKeyPresent(pinWrapKey);
  await callKeystore(() => services.keystore.setBiometricKey(encodeBase64(pinWrapKey), prompt));
}

export function deleteBiometricKey({ keystore }: Services): Promise<void> {
  return callKeystore(() => keystore.deleteBiometricKey());
}
