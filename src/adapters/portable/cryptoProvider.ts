import { gcm } from '@noble/ciphers/aes.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';
import * as webCrypto from '@noble/hashes/webcrypto.js';

import { decodeUtf8 } from '../../core/encoding';
import type { CryptoProvider } from '../../core/services/cryptoProvider';

const KEY_LENGTH = 32;

// `crypto.getRandomValues` rejects a longer array.
const MAX_RANDOM_LENGTH = 65_536;

/** For browsers. WebCrypto is asynchronous, so it serves only PBKDF2 and randomness. */
export const portableCryptoProvider: CryptoProvider = {
  decodePlaintext: decodeUtf8,
  getRandomBytes(length) {
    const bytes = new Uint8Array(length);
    for (let offset = 0; offset < length; offset += MAX_RANDOM_LENGTH) {
      bytes.set(randomBytes(Math.min(MAX_RANDOM_LENGTH, length - offset)), offset);
    }
    return bytes;
  },
  encryptAesGcm: ({ key, iv, associatedData }, plaintext) =>
    gcm(key, iv, associatedData).encrypt(plaintext),
  decryptAesGcm: ({ key, iv, associatedData }, ciphertext) =>
    gcm(key, iv, associatedData).decrypt(ciphertext),
  derivePbkdf2Key: (password, salt, iterations) =>
    webCrypto.pbkdf2(webCrypto.sha256, password, salt, { c: iterations, dkLen: KEY_LENGTH }),
  deriveHkdfKey: (keyMaterial, salt, info) => hkdf(sha256, keyMaterial, salt, info, KEY_LENGTH),
  computeHmacSha256: (key, data) => hmac(sha256, key, data),
  createSha256Hasher: () => sha256.create(),
  deriveX25519PublicKey: (privateKey) => x25519.getPublicKey(privateKey),
  computeX25519SharedSecret: (privateKey, publicKey) =>
    x25519.getSharedSecret(privateKey, publicKey),
};
