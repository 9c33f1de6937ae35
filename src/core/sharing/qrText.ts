import { base32nopad } from '@scure/base';

import { MAX_QR_PACKAGE_BYTES } from './limits';
import { ShareError } from './ShareError';

const PREFIX = 'KINFOLIO-SHARE:';
const MAX_TEXT_LENGTH = PREFIX.length + Math.ceil((MAX_QR_PACKAGE_BYTES * 8) / 5);

/**
 * Scanners return a string, which corrupts raw bytes. Base32 fits the QR alphanumeric mode, where
 * it adds 10% to the size; base64 needs the byte mode and adds 33%.
 */
export function formatShareQrText(packageBytes: Uint8Array): string {
  return PREFIX + base32nopad.encode(packageBytes);
}

export function parseShareQrText(text: string): Uint8Array {
  if (!text.startsWith(PREFIX)) {
    throw new ShareError('notAShareQrCode', `text must start with ${PREFIX}`);
  }
  if (text.length > MAX_TEXT_LENGTH) {
    const message = `text.length must be at most ${MAX_TEXT_LENGTH}, received ${text.length}`;
    throw new ShareError('shareDamaged', message);
  }
  try {
    return base32nopad.decode(text.slice(PREFIX.length));
  } catch {
    throw new ShareError('shareDamaged', 'text after the prefix is not base32');
  }
}
