import type { CryptoProvider } from '../services/cryptoProvider';

export function computeSha256(crypto: CryptoProvider, data: Uint8Array): Uint8Array {
  const hasher = crypto.createSha256Hasher();
  hasher.update(data);
  return hasher.digest();
}
