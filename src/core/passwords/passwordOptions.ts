export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 64;

const CHARACTERS_BY_SET = {
  uppercase: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  lowercase: 'abcdefghijklmnopqrstuvwxyz',
  digits: '0123456789',
  // Without quotes, slashes and angle brackets, which many sign-up forms reject.
  symbols: '!#$%&()*+,-.:;=?@[]^_{}~',
};
const AMBIGUOUS_CHARACTER_PATTERN = /[0O1Il]/g;

export type CharacterSetId = keyof typeof CHARACTERS_BY_SET;

export interface PasswordOptions {
  length: number;
  characterSets: readonly CharacterSetId[];
  /** Leaves out 0, O, 1, I and l, for a password that will be read from paper. */
  excludesAmbiguous?: boolean;
}

export const DEFAULT_PASSWORD_OPTIONS: PasswordOptions = {
  length: 20,
  characterSets: ['uppercase', 'lowercase', 'digits', 'symbols'],
};

/** The characters of each chosen set. */
export function getAlphabets({ characterSets, excludesAmbiguous }: PasswordOptions): string[] {
  return [...new Set(characterSets)].map((setId) =>
    excludesAmbiguous
      ? CHARACTERS_BY_SET[setId].replace(AMBIGUOUS_CHARACTER_PATTERN, '')
      : CHARACTERS_BY_SET[setId],
  );
}
