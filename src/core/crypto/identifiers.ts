import { v4 as createUuid } from 'uuid';

import { encodeHex } from '../encoding';
import type { CryptoProvider } from '../services/cryptoProvider';

/** Regular expression sources, without anchors, for validating ids from a file or a peer. */
export const UUID_PATTERN = '[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}';
export const DEVICE_ID_PATTERN = '[0-9a-f]{16}';

export function createId(crypto: CryptoProvider): string {
  return createUuid({ random: crypto.getRandomBytes(16) });
}

/** 16 hex digits. It is shorter than a UUID because every stored field version contains one. */
export function createDeviceId(crypto: CryptoProvider): string {
  return encodeHex(crypto.getRandomBytes(8));
}
