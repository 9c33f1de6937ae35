import { generateCrockfordText, normalizeCrockfordText } from '../crypto/crockford';
import type { CryptoProvider } from '../services/cryptoProvider';
import { ShareError } from './ShareError';

export const PASSCODE_LENGTH = 12;

export function generatePasscode(crypto: CryptoProvider): string {
  return generateCrockfordText(crypto, PASSCODE_LENGTH);
}

/** Three groups of four characters. */
export function formatPasscode(passcode: string): string {
  return passcode.replace(/.{4}(?=.)/g, '$& ');
}

export function parsePasscode(text: string): string {
  const passcode = normalizeCrockfordText(text);
  const { length } = passcode;
  if (length === PASSCODE_LENGTH) return passcode;
  const message = `passcode.length must be ${PASSCODE_LENGTH}, received ${length}`;
  throw new ShareError('wrongPasscodeLength', message, { length });
}
