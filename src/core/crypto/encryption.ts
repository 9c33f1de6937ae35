import { concatBytes, encodeHex, encodeJson, encodeUtf8 } from '../encoding';
import { VaultError } from '../errors';
import type { CryptoProvider } from '../services/cryptoProvider';

export const KEY_LENGTH = 32;
const IV_LENGTH = 12;
const TAG_LENGTH = 16;
export const ENCRYPTION_OVERHEAD = IV_LENGTH + TAG_LENGTH;

export interface Cipher {
  crypto: CryptoProvider;
  key: Uint8Array;
}

/** `context` names the purpose and row, so that a ciphertext decrypts nowhere else. */
function createAssociatedData(context: string): Uint8Array {
  return encodeUtf8(`kinfolio/1/${context}`);
}

/** Locking zeroes key buffers, and an operation that is still running must not use or store one. */
export function assertKeyPresent(key: Uint8Array): void {
  if (key.every((byte) => byte === 0)) throw new VaultError('vaultLocked', 'key has been zeroed');
}

/** Returns the IV, the AES-256-GCM ciphertext and the tag. */
export function encryptBytes(cipher: Cipher, context: string, plaintext: Uint8Array): Uint8Array {
  const { crypto, key } = cipher;
  assertKeyPresent(key);
  const iv = crypto.getRandomBytes(IV_LENGTH);
  const associatedData = createAssociatedData(context);
  return concatBytes([iv, crypto.encryptAesGcm({ key, iv, associatedData }, plaintext)]);
}

/** Returns null when `ciphertext` was not produced with this key and context. */
export function tryDecryptBytes(
  { crypto, key }: Cipher,
  context: string,
  ciphertext: Uint8Array,
): Uint8Array | null {
  assertKeyPresent(key);
  try {
    const iv = ciphertext.subarray(0, IV_LENGTH);
    const associatedData = createAssociatedData(context);
    return crypto.decryptAesGcm({ key, iv, associatedData }, ciphertext.subarray(IV_LENGTH));
  } catch {
    return null;
  }
}

export function decryptBytes(cipher: Cipher, context: string, ciphertext: Uint8Array): Uint8Array {
  const plaintext = tryDecryptBytes(cipher, context, ciphertext);
  if (!plaintext) throw new VaultError('decryptionFailed', `${context} failed authentication`);
  return plaintext;
}

export function encryptJson(cipher: Cipher, context: string, value: unknown): Uint8Array {
  return encryptBytes(cipher, context, encodeJson(value));
}

export function tryDecryptJson<Value>(
  cipher: Cipher,
  context: string,
  ciphertext: Uint8Array,
): Value | null {
  const plaintext = tryDecryptBytes(cipher, context, ciphertext);
  return plaintext && (JSON.parse(cipher.crypto.decodePlaintext(plaintext)) as Value);
}

/** A 128-bit hex identifier that is stable for `name` and reveals nothing without the key. */
export function deriveIdentifier({ crypto, key }: Cipher, name: string): string {
  assertKeyPresent(key);
  const digest = crypto.computeHmacSha256(key, createAssociatedData(`identifier/${name}`));
  return encodeHex(digest.subarray(0, 16));
}
