import { nodeCryptoProvider as crypto } from '../../adapters/node/cryptoProvider';
import { concatBytes, encodeUtf8 } from '../encoding';
import {
  CHUNK_SIZE,
  createMemorySource,
  decryptChunks,
  encryptChunks,
  getEncryptedSize,
} from './chunkedEncryption';
import { encryptBytes, ENCRYPTION_OVERHEAD, tryDecryptBytes } from './encryption';
import { createKdfParameters, derivePasswordKey } from './keyDerivation';

const cipher = { crypto, key: crypto.getRandomBytes(32) };
const plaintext = encodeUtf8('plaintext');

async function transformBytes(transformChunks, bytes) {
  const chunks = [];
  const sink = (chunk) => void chunks.push(chunk);
  await transformChunks(cipher, 'test', { source: createMemorySource(bytes), sink });
  return concatBytes(chunks);
}

test('each encryption uses a fresh IV', () => {
  const [first, second] = [1, 2].map(() => encryptBytes(cipher, 'row/1', plaintext));
  expect(first.subarray(0, 12)).not.toEqual(second.subarray(0, 12));
});

test('a ciphertext does not decrypt under another row id', () => {
  expect(tryDecryptBytes(cipher, 'row/2', encryptBytes(cipher, 'row/1', plaintext))).toBeNull();
});

test('a zeroed key is refused', () => {
  expect(() => encryptBytes({ crypto, key: new Uint8Array(32) }, 'row/1', plaintext)).toThrow(
    expect.objectContaining({ code: 'vaultLocked' }),
  );
});

test.each([99_999, 2_000_001, NaN])('%d PBKDF2 iterations are refused', async (iterations) => {
  const kdf = { ...createKdfParameters(crypto), iterations };
  await expect(derivePasswordKey(crypto, '123456', kdf)).rejects.toMatchObject({
    code: 'iterationsOutOfRange',
  });
});

test.each([0, 1, CHUNK_SIZE, CHUNK_SIZE + 1])(
  '%d bytes survive chunked encryption',
  async (size) => {
    const bytes = new Uint8Array(size).fill(7);
    const ciphertext = await transformBytes(encryptChunks, bytes);
    expect(ciphertext).toHaveLength(getEncryptedSize(size));
    expect(Buffer.compare(await transformBytes(decryptChunks, ciphertext), bytes)).toBe(0);
  },
);

test.each([0, CHUNK_SIZE + ENCRYPTION_OVERHEAD])(
  'truncation to %d bytes is detected',
  async (size) => {
    const ciphertext = await transformBytes(encryptChunks, new Uint8Array(2 * CHUNK_SIZE));
    await expect(transformBytes(decryptChunks, ciphertext.subarray(0, size))).rejects.toMatchObject(
      {
        code: 'decryptionFailed',
      },
    );
  },
);
