import type { FieldType } from '../records/templates/types';
import { findCardNumbers } from './findCardDetails';
import { findIbans } from './findIbans';
import type { Finding } from './findings';
import { VALUE_READERS, type ValueType } from './valueReaders';

type LineReading = Pick<Finding, 'reading' | 'currency'>;

/** A label of a few words before a colon, as in "Make and model: ". */
const LABEL_PATTERN = /^[^:\d]{1,30}: (?=\S)/;

function hasShapeReader(type: FieldType): type is ValueType {
  return type in VALUE_READERS && type !== 'text';
}

function readValueByShape(
  line: string,
  type: FieldType,
  defaultCurrency?: string,
): LineReading | null {
  if (type === 'iban') return findIbans([line])[0] ?? null;
  if (type === 'cardNumber') return findCardNumbers([line])[0] ?? null;
  if (!hasShapeReader(type)) return null;
  for (const { index } of line.matchAll(/\S+/g)) {
    const match = VALUE_READERS[type](line.slice(index), defaultCurrency);
    if (match) return match;
  }
  return null;
}

/** Finds a value of `type` in a line that the user chose. Without one, returns the line's text. */
export function readLineAsField(
  line: string,
  type: FieldType,
  defaultCurrency?: string,
): LineReading | string {
  if (type === 'multiline') return line;
  const text = line.replace(LABEL_PATTERN, '');
  // An identifier has no fixed shape, so taking part of the line could truncate it.
  if (type === 'identifier' || type === 'digits')
    return text.replace(/^([A-Za-z][a-z.]+ )+(?=\S*\d)/, '');
  return readValueByShape(text, type, defaultCurrency) ?? text;
}
