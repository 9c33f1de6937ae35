import { v4 as createUuid } from 'uuid';

import { encodeHex } from '../encoding';
import type { CryptoProvider } from '../services/cryptoProvider';

export function createId(crypto: CryptoProvider): string {
  return createUuid({ random: crypto.getRandomBytes(16) });
}

/** 16 hex digits. It is shorter than a UUID because every stored field version contains one. */
export function createDeviceId(crypto: CryptoProvider): string {
  return encodeHex(crypto.getRandomBytes(8));
}
