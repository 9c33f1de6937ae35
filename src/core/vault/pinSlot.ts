import { deriveIdentifier, type Cipher } from '../crypto/encryption';
import { createKdfParameters, type KdfParameters } from '../crypto/keyDerivation';
import { assertValidPin, deriveWrapKey, unwrapKey, wrapKey } from '../crypto/keySlots';
import type { Services } from '../services';
import type { CryptoProvider } from '../services/cryptoProvider';
import type { SqlReader, Transaction } from '../storage/Database';
import { readLocalValue, writeLocalValue } from '../storage/localData';
import { readDeviceSecret, readOrCreateDeviceSecret } from './keystoreItems';

/** Holds `masterKey` under the PIN and `deviceSecret`. It never leaves the device. */
export interface PinSlot {
  kdf: KdfParameters;
  /** Tells a slot from another device apart from a wrong PIN, which would count towards a wipe. */
  deviceSecretId: string;
  wrappedKey: string;
}

export interface BoundPinSlot {
  slot: PinSlot;
  deviceSecret: Cipher;
}

export async function createPinSlot(
  services: Services,
  masterKey: Uint8Array,
  pin: string,
): Promise<{ slot: PinSlot; pinWrapKey: Uint8Array }> {
  assertValidPin(pin);
  const { crypto } = services;
  const deviceSecret = { crypto, key: await readOrCreateDeviceSecret(services) };
  const kdf = createKdfParameters(crypto);
  const pinWrapKey = await deriveWrapKey(deviceSecret, 'pin', { pin, kdf });
  const deviceSecretId = deriveIdentifier(deviceSecret, 'deviceSecret');
  deviceSecret.key.fill(0);
  const wrappedKey = wrapKey({ crypto, key: pinWrapKey }, 'pin', masterKey);
  return { slot: { kdf, deviceSecretId, wrappedKey }, pinWrapKey };
}

export function writePinSlot(transaction: Transaction, slot: PinSlot): Promise<void> {
  transaction.eraseOverwrittenData();
  return writeLocalValue(transaction, 'pinSlot', slot);
}

/** Returns null when the keystore does not hold the secret that the slot was made with. */
export async function readBoundPinSlot(
  services: Services,
  reader: SqlReader,
): Promise<BoundPinSlot | null> {
  const key = await readDeviceSecret(services);
  const slot = await readLocalValue<PinSlot>(reader, 'pinSlot');
  if (!key || !slot) return null;
  const deviceSecret = { crypto: services.crypto, key };
  const isBound = deriveIdentifier(deviceSecret, 'deviceSecret') === slot.deviceSecretId;
  return isBound ? { slot, deviceSecret } : null;
}

export function unwrapMasterKey(
  crypto: CryptoProvider,
  slot: PinSlot,
  pinWrapKey: Uint8Array,
): Uint8Array | null {
  return unwrapKey({ crypto, key: pinWrapKey }, 'pin', slot.wrappedKey);
}
