import type { CryptoProvider } from '../services/cryptoProvider';

export const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export function generateCrockfordText(crypto: CryptoProvider, length: number): string {
  return Array.from(crypto.getRandomBytes(length), (byte) => CROCKFORD_ALPHABET[byte % 32]).join(
    '',
  );
}

/** Ignores case, white space and hyphens, and reads O as 0 and I or L as 1. */
export function normalizeCrockfordText(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u200B-\u200F\u2010-\u2015\u2212-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}
