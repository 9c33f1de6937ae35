import { ValidationError } from '../errors';
import type { CryptoProvider } from '../services/cryptoProvider';
import { CROCKFORD_ALPHABET, generateCrockfordText, normalizeCrockfordText } from './crockford';

export const RECOVERY_GROUP_COUNT = 8;
export const RECOVERY_GROUP_LENGTH = 5;
const DATA_LENGTH = RECOVERY_GROUP_LENGTH - 1;
const CODE_LENGTH = RECOVERY_GROUP_COUNT * RECOVERY_GROUP_LENGTH;

/** x^5 + x^2 + 1, which generates GF(32). */
const FIELD_POLYNOMIAL = 0b100101;

/**
 * Evaluates the group number and the data characters as a polynomial over GF(32), which detects
 * any one wrong character, any two swapped characters, and a group at the wrong index.
 */
function computeCheckCharacter(data: string, groupIndex: number): string {
  const symbols = [groupIndex + 1, ...Array.from(data, (char) => CROCKFORD_ALPHABET.indexOf(char))];
  const check = symbols.reduce((remainder, symbol) => {
    const product = (remainder ^ symbol) << 1;
    return product >= 32 ? product ^ FIELD_POLYNOMIAL : product;
  }, 0);
  return CROCKFORD_ALPHABET.charAt(check);
}

/** Returns 40 characters without separators: 160 random bits and 8 check characters. */
export function generateRecoveryCode(crypto: CryptoProvider): string {
  return Array.from({ length: RECOVERY_GROUP_COUNT }, (_, groupIndex) => {
    const data = generateCrockfordText(crypto, DATA_LENGTH);
    return data + computeCheckCharacter(data, groupIndex);
  }).join('');
}

/** Splits typed or pasted text into normalised groups; the last may be incomplete. */
export function splitRecoveryCode(text: string): string[] {
  return normalizeCrockfordText(text).match(/.{1,5}/g) ?? [];
}

export function isValidRecoveryGroup(text: string, groupIndex: number): boolean {
  const group = normalizeCrockfordText(text);
  const data = group.slice(0, DATA_LENGTH);
  return (
    [...group].every((char) => CROCKFORD_ALPHABET.includes(char)) &&
    group.length === RECOVERY_GROUP_LENGTH &&
    group === data + computeCheckCharacter(data, groupIndex)
  );
}

/** Returns the 40-character form that keys are derived from. */
export function parseRecoveryCode(text: string): string {
  const code = normalizeCrockfordText(text);
  if (code.length !== CODE_LENGTH) {
    throw new ValidationError(
      'recoveryCodeLength',
      `code.length must be ${CODE_LENGTH}, received ${code.length}`,
      { expectedLength: CODE_LENGTH, length: code.length },
    );
  }
  const invalidIndex = splitRecoveryCode(code).findIndex(
    (group, groupIndex) => !isValidRecoveryGroup(group, groupIndex),
  );
  if (invalidIndex !== -1) {
    const groupNumber = invalidIndex + 1;
    throw new ValidationError('recoveryCodeTypo', `group ${groupNumber} fails its check`, {
      groupNumber,
    });
  }
  return code;
}
