interface Sha256Hasher {
  update(data: Uint8Array): void;
  digest(): Uint8Array;
}

interface AesGcmParameters {
  key: Uint8Array;
  iv: Uint8Array;
  associatedData: Uint8Array;
}

/** Cryptographic primitives. Every result is a plain `Uint8Array` that the caller owns. */
export interface CryptoProvider {
  getRandomBytes(length: number): Uint8Array;
  /** Returns the ciphertext followed by the 16-byte tag. */
  encryptAesGcm(parameters: AesGcmParameters, plaintext: Uint8Array): Uint8Array;
  /** Throws unless `ciphertext` ends in a valid 16-byte tag. */
  decryptAesGcm(parameters: AesGcmParameters, ciphertext: Uint8Array): Uint8Array;
  /** Decodes decrypted UTF-8 in native code: the phone's `TextDecoder` is 20 times slower. */
  decodePlaintext(plaintext: Uint8Array): string;
  /** PBKDF2-SHA256 with a 32-byte result. */
  derivePbkdf2Key(password: Uint8Array, salt: Uint8Array, iterations: number): Promise<Uint8Array>;
  /** HKDF-SHA256 with a 32-byte result. */
  deriveHkdfKey(keyMaterial: Uint8Array, salt: Uint8Array, info: Uint8Array): Uint8Array;
  computeHmacSha256(key: Uint8Array, data: Uint8Array): Uint8Array;
  createSha256Hasher(): Sha256Hasher;
  /** Keys are raw 32-byte values. */
  deriveX25519PublicKey(privateKey: Uint8Array): Uint8Array;
  /** Throws when `publicKey` is a low-order point. */
  computeX25519SharedSecret(privateKey: Uint8Array, publicKey: Uint8Array): Uint8Array;
}
