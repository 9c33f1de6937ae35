import { decodeHex, encodeHex, encodeUtf8 } from '../../core/encoding';
import { nodeCryptoProvider } from '../node/cryptoProvider';
import { portableCryptoProvider } from '../portable/cryptoProvider';

const parameters = {
  key: new Uint8Array(32),
  iv: new Uint8Array(12),
  associatedData: new Uint8Array(),
};

// RFC 7748, section 6.1.
const privateKey = decodeHex('77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a');
const peerPublicKey = decodeHex('de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f');

describe.each([
  ['OpenSSL', nodeCryptoProvider],
  ['portable', portableCryptoProvider],
])('%s crypto provider', (_name, crypto) => {
  test('encrypts test case 14 of the GCM specification', () => {
    expect(encodeHex(crypto.encryptAesGcm(parameters, new Uint8Array(16)))).toBe(
      'cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919',
    );
  });

  test.each([0, 1, 100_000])('decrypts %i bytes to a plain Uint8Array', (length) => {
    const plaintext = crypto.getRandomBytes(length);
    const decrypted = crypto.decryptAesGcm(parameters, crypto.encryptAesGcm(parameters, plaintext));
    expect(encodeHex(decrypted)).toBe(encodeHex(plaintext));
    expect(decrypted.constructor).toBe(Uint8Array);
  });

  test('rejects different associated data', () => {
    const ciphertext = crypto.encryptAesGcm(parameters, new Uint8Array(4));
    const associatedData = Uint8Array.of(1);
    expect(() => crypto.decryptAesGcm({ ...parameters, associatedData }, ciphertext)).toThrow();
  });

  test('rejects a truncated tag', () => {
    const tag = crypto.encryptAesGcm(parameters, new Uint8Array());
    expect(() => crypto.decryptAesGcm(parameters, tag.subarray(0, 12))).toThrow();
  });

  test('derives the PBKDF2 key of RFC 7914', async () => {
    const key = await crypto.derivePbkdf2Key(encodeUtf8('passwd'), encodeUtf8('salt'), 1);
    expect(encodeHex(key)).toBe('55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc');
  });

  test('derives the HKDF key of RFC 5869', () => {
    const key = crypto.deriveHkdfKey(
      new Uint8Array(22).fill(11),
      new Uint8Array(),
      new Uint8Array(),
    );
    expect(encodeHex(key)).toBe('8da4e775a563c18f715f802a063c5a31b8a11f5c5ee1879ec3454e5f3c738d2d');
  });

  test('computes the HMAC of RFC 4231', () => {
    const hmac = crypto.computeHmacSha256(
      encodeUtf8('Jefe'),
      encodeUtf8('what do ya want for nothing?'),
    );
    expect(encodeHex(hmac)).toBe(
      '5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843',
    );
  });

  test('hashes data in several parts', () => {
    const hasher = crypto.createSha256Hasher();
    hasher.update(encodeUtf8('a'));
    hasher.update(encodeUtf8('bc'));
    expect(encodeHex(hasher.digest())).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('derives the X25519 public key of RFC 7748', () => {
    expect(encodeHex(crypto.deriveX25519PublicKey(privateKey))).toBe(
      '8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a',
    );
  });

  test('computes the X25519 secret of RFC 7748', () => {
    expect(encodeHex(crypto.computeX25519SharedSecret(privateKey, peerPublicKey))).toBe(
      '4a5d9d5ba4ce2de1728e3bf480350f25e07e21c947d19e3376f09b3c1e161742',
    );
  });

  test('rejects a low-order public key', () => {
    expect(() => crypto.computeX25519SharedSecret(privateKey, new Uint8Array(32))).toThrow();
  });
});
