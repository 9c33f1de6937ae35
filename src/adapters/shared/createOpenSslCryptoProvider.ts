import { concatBytes, decodeHex } from '../../core/encoding';
import type { CryptoProvider } from '../../core/services/cryptoProvider';

const KEY_LENGTH = 32;
const AUTH_TAG_LENGTH = 16;

// DER is the only X25519 key format that both Node 20 and react-native-quick-crypto accept.
const X25519_PKCS8_PREFIX = decodeHex('302e020100300506032b656e04220420');
const X25519_SPKI_PREFIX = decodeHex('302a300506032b656e032100');

interface Cipher {
  setAAD(associatedData: Uint8Array): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): unknown;
}

interface Hash {
  update(data: Uint8Array): unknown;
  digest(): Uint8Array;
}

interface KeyObject {
  export(options: { format: 'der'; type: 'spki' }): Uint8Array;
}

interface DerKey<Type> {
  key: Uint8Array;
  format: 'der';
  type: Type;
}

/** The subset of `node:crypto` that react-native-quick-crypto also implements. */
export interface OpenSslModule {
  randomBytes(length: number): Uint8Array;
  createCipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    iv: Uint8Array,
  ): Cipher & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    iv: Uint8Array,
  ): Cipher & { setAuthTag(authTag: Uint8Array): unknown };
  pbkdf2(
    password: Uint8Array,
    salt: Uint8Array,
    iterations: number,
    keyLength: number,
    digest: 'sha256',
    callback: (error: Error | null, key?: Uint8Array) => void,
  ): void;
  hkdfSync(
    digest: 'sha256',
    keyMaterial: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    keyLength: number,
  ): ArrayBuffer | Uint8Array;
  createHmac(algorithm: 'sha256', key: Uint8Array): Hash;
  createHash(algorithm: 'sha256'): Hash;
  createPrivateKey(input: DerKey<'pkcs8'>): object;
  createPublicKey(input: DerKey<'spki'> | object): KeyObject;
  diffieHellman(keys: { privateKey: object; publicKey: object }): Uint8Array | void;
}

/** Drops `Buffer`'s aliasing `slice`, and copies only when `buffer` shares its memory. */
function toPlainBytes(buffer: Uint8Array): Uint8Array {
  return buffer.byteLength === buffer.buffer.byteLength
    ? new Uint8Array(buffer.buffer)
    : new Uint8Array(buffer);
}

export function createOpenSslCryptoProvider(
  openSsl: OpenSslModule,
  decodePlaintext: CryptoProvider['decodePlaintext'],
): CryptoProvider {
  function importPrivateKey(privateKey: Uint8Array): object {
    const key = concatBytes([X25519_PKCS8_PREFIX, privateKey]);
    return openSsl.createPrivateKey({ key, format: 'der', type: 'pkcs8' });
  }

  function importPublicKey(publicKey: Uint8Array): object {
    // OpenSSL ignores bytes after the DER structure.
    if (publicKey.length !== KEY_LENGTH) {
      throw new RangeError(`publicKey.length must be ${KEY_LENGTH}, received ${publicKey.length}`);
    }
    const key = concatBytes([X25519_SPKI_PREFIX, publicKey]);
    return openSsl.createPublicKey({ key, format: 'der', type: 'spki' });
  }

  return {
    decodePlaintext,

    getRandomBytes: (length) => toPlainBytes(openSsl.randomBytes(length)),

    encryptAesGcm({ key, iv, associatedData }, plaintext) {
      const cipher = openSsl.createCipheriv('aes-256-gcm', key, iv);
      cipher.setAAD(associatedData);
      const result = new Uint8Array(plaintext.length + AUTH_TAG_LENGTH);
      result.set(cipher.update(plaintext));
      // GCM is a stream mode, so `final` produces no output.
      cipher.final();
      result.set(cipher.getAuthTag(), plaintext.length);
      return result;
    },

    decryptAesGcm({ key, iv, associatedData }, ciphertext) {
      // react-native-quick-crypto accepts a truncated tag regardless of `authTagLength`.
      const tagOffset = ciphertext.length - AUTH_TAG_LENGTH;
      if (tagOffset < 0) {
        throw new RangeError(
          `ciphertext.length must be at least ${AUTH_TAG_LENGTH}, received ${ciphertext.length}`,
        );
      }
      const decipher = openSsl.createDecipheriv('aes-256-gcm', key, iv);
      decipher.setAAD(associatedData);
      decipher.setAuthTag(ciphertext.subarray(tagOffset));
      const plaintext = decipher.update(ciphertext.subarray(0, tagOffset));
      decipher.final();
      return toPlainBytes(plaintext);
    },

    derivePbkdf2Key: (password, salt, iterations) =>
      new Promise((resolve, reject) => {
        openSsl.pbkdf2(password, salt, iterations, KEY_LENGTH, 'sha256', (error, key) => {
          if (key) resolve(toPlainBytes(key));
          else reject(error ?? new Error('pbkdf2 returned no key'));
        });
      }),

    deriveHkdfKey: (keyMaterial, salt, info) =>
      new Uint8Array(openSsl.hkdfSync('sha256', keyMaterial, salt, info, KEY_LENGTH)),

    computeHmacSha256(key, data) {
      const hmac = openSsl.createHmac('sha256', key);
      hmac.update(data);
      return toPlainBytes(hmac.digest());
    },

    createSha256Hasher() {
      const hash = openSsl.createHash('sha256');
      return {
        update: (data) => void hash.update(data),
        digest: () => toPlainBytes(hash.digest()),
      };
    },

    deriveX25519PublicKey(privateKey) {
      const publicKey = openSsl.createPublicKey(importPrivateKey(privateKey));
      const spki = publicKey.export({ format: 'der', type: 'spki' });
      return toPlainBytes(spki.subarray(X25519_SPKI_PREFIX.length));
    },

    computeX25519SharedSecret(privateKey, publicKey) {
      const secret = openSsl.diffieHellman({
        privateKey: importPrivateKey(privateKey),
        publicKey: importPublicKey(publicKey),
      });
      if (!secret) throw new Error('diffieHellman returned no secret');
      return toPlainBytes(secret);
    },
  };
}
