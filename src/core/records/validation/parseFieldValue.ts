import { ValidationError } from '../../errors';
import { isPlainDecimal, parseAmount } from '../../money/parseAmount';
import { isCalendarDate } from '../../schedule/calendarDate';
import { getDateOrder, parseDate, parseMonthYear } from '../../schedule/parseDate';
import { normalizeText } from '../../text/normalizeText';
import type { FieldDefinition, FieldType } from '../templates/types';
import {
  parseBic,
  parseBsb,
  parseCardNumber,
  parseDigits,
  parseIban,
  parseIfsc,
  parseRoutingNumber,
  parseSortCode,
} from './bankNumbers';
import { parseEmail, parsePhone, parseUrl } from './contactDetails';
import { assertFieldLength } from './limits';

const CHECKSUMMED_TYPES: readonly FieldType[] = ['iban', 'cardNumber', 'routingNumber'];

const LOCALE_INDEPENDENT_PARSERS: Partial<Record<FieldType, (text: string) => string>> = {
  digits: parseDigits,
  phone: parsePhone,
  email: parseEmail,
  url: parseUrl,
  monthYear: parseMonthYear,
  iban: parseIban,
  bic: parseBic,
  ifsc: parseIfsc,
  sortCode: parseSortCode,
  bsb: parseBsb,
  routingNumber: parseRoutingNumber,
  cardNumber: parseCardNumber,
};

function isStoredVerbatim({ isSecret, type }: FieldDefinition): boolean {
  return isSecret === true && !CHECKSUMMED_TYPES.includes(type);
}

/** Converts typed, pasted or imported text to the stored form. An empty result means no value. */
export function parseFieldValue(definition: FieldDefinition, text: string, locale: string): string {
  assertFieldLength(text);
  if (isStoredVerbatim(definition)) return text;
  const trimmedText = text.trim();
  if (trimmedText === '') return '';

  switch (definition.type) {
    case 'amount':
      return parseAmount(trimmedText, locale);
    case 'decimal':
      return parseAmount(trimmedText.replace(/%$/, ''), locale);
    case 'date':
      return parseDate(trimmedText, getDateOrder(locale));
    case 'choice': {
      // Imported text that matches no option is kept rather than lost.
      const normalizedText = normalizeText(trimmedText);
      return (
        definition.choices?.find((choice) => normalizeText(choice) === normalizedText) ??
        trimmedText
      );
    }
    default:
      return LOCALE_INDEPENDENT_PARSERS[definition.type]?.(trimmedText) ?? trimmedText;
  }
}

export function assertStoredAmount(value: string): void {
  if (!isPlainDecimal(value)) {
    throw new ValidationError('invalidAmount', 'value must be a plain decimal string');
  }
}

export function assertStoredDate(value: string): void {
  if (!isCalendarDate(value)) {
    throw new ValidationError('invalidDate', 'value must be an existing date as YYYY-MM-DD');
  }
}

/** Throws unless `value` has the form that `parseFieldValue` returns. */
export function assertStoredFieldValue(definition: FieldDefinition, value: string): void {
  const { type } = definition;
  if (value === '' || isStoredVerbatim(definition)) return;
  if (type === 'amount' || type === 'decimal') return assertStoredAmount(value);
  if (type === 'date') return assertStoredDate(value);
  const parseValue = LOCALE_INDEPENDENT_PARSERS[type];
  if (parseValue && parseValue(value) !== value) {
    throw new ValidationError('invalidField', `value is not in the stored form of type ${type}`);
  }
}
