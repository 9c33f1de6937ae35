import { Type, type Static } from '@sinclair/typebox';
import { Value } from '@sinclair/typebox/value';

import { tryParseJson } from '../encoding';
import { ValidationError } from '../errors';

// docs/csv-format.md specifies this format.

export const CSV_FORMAT_VERSION = '1';

/** The headings of the columns that are not template fields. */
export const CSV_HEADERS = {
  title: 'Name',
  category: 'Category',
  profile: 'Profile',
  currency: 'Currency',
  value: 'Value',
  paymentAmount: 'Payment',
  dueDate: 'Due date',
  recurrence: 'Repeats',
  country: 'Country',
  tags: 'Tags',
  customFields: 'Custom fields',
  totpSecret: 'Two-factor key',
  isLiability: 'Is debt',
  isLiquid: 'Is cash',
  isInvestment: 'Is investment',
  anchorDay: 'Due day',
  reminderOffsetsDays: 'Reminder days',
  version: 'Kinfolio format',
} as const;

export type CsvColumn = keyof typeof CSV_HEADERS;

const TAGS_SCHEMA = Type.Array(Type.String());
const CUSTOM_FIELDS_SCHEMA = Type.Array(
  Type.Object({ label: Type.String(), value: Type.String(), isSecret: Type.Boolean() }),
);

export type CsvCustomFields = Static<typeof CUSTOM_FIELDS_SCHEMA>;

/** What a spreadsheet would evaluate, trim, or turn into a number that loses digits. */
const UNSAFE_START_PATTERN = /^(?:['=+\-@＝＋－＠\s]|0\d+$|\d{12,}$)/;
/** A spreadsheet that splits at semicolons or tabs starts a new cell in the middle of ours. */
const INNER_FORMULA_PATTERN = /([;\t\r\n])(?='*[=+\-@])/g;
const ESCAPED_INNER_FORMULA_PATTERN = /([;\t\r\n])'(?='*[=+\-@])/g;

/** Makes `text` inert in a spreadsheet. `unescapeCell` is its exact inverse. */
export function escapeCell(text: string): string {
  const escapedText = text.replace(INNER_FORMULA_PATTERN, "$1'");
  return UNSAFE_START_PATTERN.test(text) ? `'${escapedText}` : escapedText;
}

export function unescapeCell(text: string): string {
  if (!text.includes("'")) return text;
  return text.replace(/^'/, '').replace(ESCAPED_INNER_FORMULA_PATTERN, '$1');
}

/** A comma-separated list, or JSON when such a list would not read back exactly. */
export function encodeTags(tags: readonly string[]): string {
  const isPlainList = tags.every((tag) => tag !== '' && !/,|^[\s[]|\s$/.test(tag));
  return isPlainList ? tags.join(', ') : JSON.stringify(tags);
}

export function decodeTags(text: string): string[] {
  const json = text.startsWith('[') ? tryParseJson(text) : undefined;
  if (Value.Check(TAGS_SCHEMA, json)) return json;
  return text.split(',').flatMap((tag) => tag.trim() || []);
}

export function encodeCustomFields(fields: CsvCustomFields): string {
  if (fields.length === 0) return '';
  return JSON.stringify(fields.map(({ label, value, isSecret }) => ({ label, value, isSecret })));
}

export function decodeCustomFields(text: string): CsvCustomFields {
  const json = tryParseJson(text);
  if (Value.Check(CUSTOM_FIELDS_SCHEMA, json)) return json;
  throw new ValidationError('invalidField', 'text is not a JSON array of custom fields');
}
