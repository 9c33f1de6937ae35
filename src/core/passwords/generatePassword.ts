import { ValidationError } from '../errors';
import {
  getAlphabets,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  type PasswordOptions,
} from './passwordOptions';

type GetRandomBytes = (byteCount: number) => Uint8Array;

const BYTE_VALUE_COUNT = 256;

function sampleCharacters(pool: string, length: number, getRandomBytes: GetRandomBytes): string[] {
  // Bytes past the last whole multiple of pool.length would favour the start of the pool.
  const byteLimit = BYTE_VALUE_COUNT - (BYTE_VALUE_COUNT % pool.length);
  const characters: string[] = [];
  while (characters.length < length) {
    for (const byte of getRandomBytes(length - characters.length)) {
      if (byte < byteLimit) characters.push(pool.charAt(byte % pool.length));
    }
  }
  return characters;
}

/**
 * Samples uniformly from the passwords that hold every chosen set. A candidate that lacks a set is
 * discarded, because inserting the missing character would bias the result.
 */
export function generatePassword(options: PasswordOptions, getRandomBytes: GetRandomBytes): string {
  const { length } = options;
  if (!Number.isInteger(length) || length < MIN_PASSWORD_LENGTH || length > MAX_PASSWORD_LENGTH) {
    throw new ValidationError(
      'passwordLengthInvalid',
      `length must be an integer from ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH}, received ${length}`,
      { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH },
    );
  }
  const alphabets = getAlphabets(options);
  if (alphabets.length === 0) {
    throw new ValidationError('characterSetRequired', 'characterSets must not be empty');
  }

  const pool = alphabets.join('');
  for (;;) {
    const characters = sampleCharacters(pool, length, getRandomBytes);
    const hasEverySet = alphabets.every((alphabet) =>
      characters.some((character) => alphabet.includes(character)),
    );
    if (hasEverySet) return characters.join('');
  }
}
