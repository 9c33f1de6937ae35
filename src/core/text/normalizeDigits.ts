import { removeInvisibleCharacters } from './normalizeText';

/** The code point of zero in each script that a phone's number pad can produce. */
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66, 0x0e50,
  0x0ed0, 0x0f20, 0x1040, 0x17e0, 0xff10,
];

function convertCharacter(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  if (zero !== undefined) return String(codePoint - zero);
  if ('٫．'.includes(character)) return '.';
  if ('٬，'.includes(character)) return ',';
  if ('‐‑‒–—−－'.includes(character)) return '-';
  return character;
}

/** Converts the digits, separators and dashes of any script to ASCII, and drops invisible marks. */
export function normalizeDigits(text: string): string {
  return removeInvisibleCharacters(text).replace(/[\u0660-\uffff]/g, convertCharacter);
}
