import { Type, type Static } from '@sinclair/typebox';

import { concatBytes, decodeBase64, encodeBase64, encodeUtf8 } from '../encoding';
import { ValidationError, VaultError } from '../errors';
import type { CryptoProvider } from '../services/cryptoProvider';
import {
  assertKeyPresent,
  encryptBytes,
  KEY_LENGTH,
  tryDecryptBytes,
  type Cipher,
} from './encryption';
import {
  createKdfParameters,
  derivePasswordKey,
  KdfParametersSchema,
  type KdfParameters,
} from './keyDerivation';
import { parseRecoveryCode } from './recoveryCode';

export const PIN_LENGTH = 6;

export function assertValidPin(pin: string): void {
  if (pin.length !== PIN_LENGTH || /\D/.test(pin)) {
    throw new ValidationError(
      'invalidPin',
      `pin must be ${PIN_LENGTH} digits, received length ${pin.length}`,
    );
  }
}

export function wrapKey(cipher: Cipher, context: string, key: Uint8Array): string {
  assertKeyPresent(key);
  return encodeBase64(encryptBytes(cipher, `key/${context}`, key));
}

export function unwrapKey(cipher: Cipher, context: string, wrappedKey: string): Uint8Array | null {
  return tryDecryptBytes(cipher, `key/${context}`, decodeBase64(wrappedKey));
}

/** Combines a stored key with a PIN, so that neither alone yields the result. */
export async function deriveWrapKey(
  { crypto, key }: Cipher,
  purpose: 'pin' | 'member',
  pinInput: { pin: string; kdf: KdfParameters } | null,
): Promise<Uint8Array> {
  if (pinInput) assertValidPin(pinInput.pin);
  const pinKey = pinInput
    ? await derivePasswordKey(crypto, pinInput.pin, pinInput.kdf)
    : new Uint8Array(KEY_LENGTH);
  assertKeyPresent(key);
  const derivedKey = crypto.deriveHkdfKey(key, pinKey, encodeUtf8(`kinfolio/1/${purpose}`));
  pinKey.fill(0);
  return derivedKey;
}

export interface MemberSlot {
  /** Null for a profile without a PIN. */
  kdf: KdfParameters | null;
  wrappedKey: string;
}

export async function createMemberSlot(
  master: Cipher,
  profile: { id: string; key: Uint8Array },
  pin: string | null,
): Promise<MemberSlot> {
  const pinInput = pin === null ? null : { pin, kdf: createKdfParameters(master.crypto) };
  const key = await deriveWrapKey(master, 'member', pinInput);
  const wrappedKey = wrapKey({ crypto: master.crypto, key }, `member/${profile.id}`, profile.key);
  key.fill(0);
  return { kdf: pinInput?.kdf ?? null, wrappedKey };
}

/** Returns the profile key, or null when `pin` is wrong. */
export async function openMemberSlot(
  master: Cipher,
  profileId: string,
  { kdf, wrappedKey }: MemberSlot,
  pin: string,
): Promise<Uint8Array | null> {
  const key = await deriveWrapKey(master, 'member', kdf && { pin, kdf });
  const profileKey = unwrapKey({ crypto: master.crypto, key }, `member/${profileId}`, wrappedKey);
  key.fill(0);
  return profileKey;
}

export interface OwnerSlot {
  wrappedKey: string;
}

export function createOwnerSlot(owner: Cipher, profileId: string, key: Uint8Array): OwnerSlot {
  return { wrappedKey: wrapKey(owner, `owner/${profileId}`, key) };
}

export function openOwnerSlot(owner: Cipher, profileId: string, slot: OwnerSlot): Uint8Array {
  const profileKey = unwrapKey(owner, `owner/${profileId}`, slot.wrappedKey);
  if (!profileKey) throw new VaultError('decryptionFailed', `owner slot ${profileId} is damaged`);
  return profileKey;
}

/** The part of the recovery slot that a backup header carries in plaintext. */
export const RecoverySlotSchema = Type.Object({
  kitId: Type.String({ pattern: '^[0-9A-Z]{4}$' }),
  kdf: KdfParametersSchema,
  wrappedKeys: Type.String({ pattern: '^[A-Za-z0-9+/]{165}[AQgw]==$' }),
});

export type RecoverySlot = Static<typeof RecoverySlotSchema>;

export interface StoredRecoverySlot extends RecoverySlot {
  /**
   * `backupKey` under `masterKey`. It must stay out of backup headers: a replaced code still yields
   * `masterKey` from an old backup, and would then open the new ones.
   */
  wrappedBackupKey: string;
}

export interface RecoveryKeys {
  masterKey: Uint8Array;
  ownerKey: Uint8Array;
  backupKey: Uint8Array;
}

export async function createRecoverySlot(
  crypto: CryptoProvider,
  { code, kitId }: { code: string; kitId: string },
  { masterKey, ownerKey }: Omit<RecoveryKeys, 'backupKey'>,
): Promise<StoredRecoverySlot> {
  const kdf = createKdfParameters(crypto);
  const key = await derivePasswordKey(crypto, code, kdf);
  assertKeyPresent(ownerKey);
  const backupKey = crypto.getRandomBytes(KEY_LENGTH);
  const keys = concatBytes([masterKey, ownerKey, backupKey]);
  const slot = {
    kitId,
    kdf,
    wrappedKeys: wrapKey({ crypto, key }, `recovery/${kitId}`, keys),
    wrappedBackupKey: wrapKey({ crypto, key: masterKey }, `backup/${kitId}`, backupKey),
  };
  for (const buffer of [key, backupKey, keys]) buffer.fill(0);
  return slot;
}

/** Accepts the code as typed. Throws `wrongRecoveryCode` with the slot's `kitId`. */
export async function openRecoverySlot(
  crypto: CryptoProvider,
  { kitId, kdf, wrappedKeys }: RecoverySlot,
  codeText: string,
): Promise<RecoveryKeys> {
  const key = await derivePasswordKey(crypto, parseRecoveryCode(codeText), kdf);
  const keys = unwrapKey({ crypto, key }, `recovery/${kitId}`, wrappedKeys);
  key.fill(0);
  if (!keys)
    throw new VaultError('wrongRecoveryCode', `code does not open kit ${kitId}`, { kitId });
  return {
    masterKey: keys.subarray(0, KEY_LENGTH),
    ownerKey: keys.subarray(KEY_LENGTH, 2 * KEY_LENGTH),
    backupKey: keys.subarray(2 * KEY_LENGTH),
  };
}

export function unwrapBackupKey(master: Cipher, slot: StoredRecoverySlot): Uint8Array {
  const backupKey = unwrapKey(master, `backup/${slot.kitId}`, slot.wrappedBackupKey);
  if (!backupKey) throw new VaultError('decryptionFailed', `backupKey ${slot.kitId} is damaged`);
  return backupKey;
}
