import { compressBytes, decompressBytes } from './compression';
import { MAX_MANIFEST_BYTES } from './limits';

test('decompression stops at its limit', async () => {
  const compressed = await compressBytes(new Uint8Array(MAX_MANIFEST_BYTES + 1));
  await expect(decompressBytes(compressed, MAX_MANIFEST_BYTES)).rejects.toThrow(RangeError);
});
