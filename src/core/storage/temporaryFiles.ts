import { createId } from '../crypto/identifiers';
import type { CryptoProvider } from '../services/cryptoProvider';

// 60 UTF-16 code units are at most 180 bytes of UTF-8, inside the usual limit of 255.
const MAX_FILE_NAME_LENGTH = 60;

/** Makes user-chosen text safe as one path segment on every platform, keeping its extension. */
export function sanitizeFileName(name: string): string {
  const safeName = name.replace(/[\p{Cc}/\\:*?"<>|]/gu, '_').replace(/^[. ]+|[. ]+$/g, '');
  if (safeName.length <= MAX_FILE_NAME_LENGTH) return safeName || 'file';
  const extension = /\.\w{1,8}$/.exec(safeName)?.[0] ?? '';
  const stem = safeName.slice(0, MAX_FILE_NAME_LENGTH - extension.length);
  return stem.replace(/[\uD800-\uDBFF]$/, '') + extension;
}

/** A unique path that ends in `fileName`. Launching and locking the app delete these files. */
export function createTemporaryPath(crypto: CryptoProvider, fileName: string): string {
  return `cache/${createId(crypto)}/${sanitizeFileName(fileName)}`;
}
