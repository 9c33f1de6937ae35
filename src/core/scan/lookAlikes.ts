const DIGITS_BY_LETTER: Record<string, string> = { O: '0', I: '1', S: '5', B: '8' };
const LETTERS_BY_DIGIT: Record<string, string> = { 0: 'O', 1: 'I', 5: 'S', 8: 'B' };

/** A regular expression class: a digit, or a letter that text recognition confuses with one. */
export const DIGIT_LIKE = '[\\dOoIlSsB]';

/** Upper-cases a code. A lower-case L in a code printed in capitals is a misread I or 1. */
export function toUpperCaseCode(text: string): string {
  const isLowerCase = !/[A-Z]/.test(text) && /[a-km-z]/.test(text.replace(/[os]/g, ''));
  return (isLowerCase ? text : text.replaceAll('l', 'I')).toUpperCase();
}

export function convertToDigits(text: string): string {
  return toUpperCaseCode(text).replace(/[OISB]/g, (letter) => DIGITS_BY_LETTER[letter] ?? letter);
}

export function convertToLetters(text: string): string {
  return toUpperCaseCode(text).replace(/[0158]/g, (digit) => LETTERS_BY_DIGIT[digit] ?? digit);
}

export function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}
