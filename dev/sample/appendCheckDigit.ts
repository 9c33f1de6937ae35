import { tryParse } from '../../src/core/errors';

/** Appends the one digit that makes `parseNumber` accept the number. */
export function appendCheckDigit(digits: string, parseNumber: (text: string) => string): string {
  const candidates = Array.from({ length: 10 }, (_, digit) => `${digits}${digit}`);
  return candidates.find((candidate) => tryParse(() => parseNumber(candidate)) !== null)!;
}
