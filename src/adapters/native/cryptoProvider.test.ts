import { decodeHex, encodeHex, encodeUtf8 } from '../../core/encoding';
import { cryptoProvider } from './cryptoProvider';

// node:crypto with react-native-quick-crypto's differences, which the library's own mock hides.
jest.mock('react-native-quick-crypto', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  return {
    ...nodeCrypto,
    hkdfSync: (...args) => Buffer.from(nodeCrypto.hkdfSync(...args)),
    bufferToString: (buffer, ...args) => Buffer.from(buffer).toString(...args),
    // Accepts a tag of any length.
    createDecipheriv: (algorithm, key, iv) => nodeCrypto.createDecipheriv(algorithm, key, iv),
  };
});

const parameters = {
  key: new Uint8Array(32),
  iv: new Uint8Array(12),
  associatedData: Uint8Array.of(1),
};

test('rejects a valid tag that was truncated to 12 bytes', () => {
  const tag = cryptoProvider.encryptAesGcm(parameters, new Uint8Array());
  expect(() => cryptoProvider.decryptAesGcm(parameters, tag.subarray(0, 12))).toThrow(
    'at least 16',
  );
});

test('returns HKDF output as a plain Uint8Array (RFC 5869, test case 3)', () => {
  const empty = new Uint8Array();
  const key = cryptoProvider.deriveHkdfKey(new Uint8Array(22).fill(0x0b), empty, empty);
  expect(key).toStrictEqual(
    decodeHex('8da4e775a563c18f715f802a063c5a31b8a11f5c5ee1879ec3454e5f3c738d2d'),
  );
});

test('derives an X25519 public key through DER (RFC 7748, section 6.1)', () => {
  const privateKey = decodeHex('77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a');
  expect(encodeHex(cryptoProvider.deriveX25519PublicKey(privateKey))).toBe(
    '8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a',
  );
});

test('decodes only the bytes of a view into a larger buffer', () => {
  expect(cryptoProvider.decodePlaintext(encodeUtf8('[₹5]').subarray(1, 5))).toBe('₹5');
});
