import { findCurrency } from '../import/spreadsheet/cellValues';
import { getMinorUnits } from '../money/currencies';
import { parseAmount } from '../money/parseAmount';
import type { FieldType } from '../records/templates/types';
import {
  compactIdentifier,
  parseBic,
  parseBsb,
  parseIfsc,
  parseRoutingNumber,
  parseSortCode,
} from '../records/validation/bankNumbers';
import { parseEmail, parsePhone, parseUrl } from '../records/validation/contactDetails';
import { findMonthByName } from '../schedule/monthNames';
import { parseDate } from '../schedule/parseDate';
import { normalizeText } from '../text/normalizeText';
import { createReading, tryParse, type Reading } from './findings';
import { convertToDigits, convertToLetters, countDigits, DIGIT_LIKE as D } from './lookAlikes';

export interface ValueMatch {
  reading: Reading;
  /** The number of characters consumed. */
  length: number;
  currency?: string;
}

/** Reads a value at the start of `text`. `defaultCurrency` settles a shared symbol such as "$". */
type ValueReader = (text: string, defaultCurrency?: string) => ValueMatch | null;

const MONTH = '[A-Za-zÀ-ÿ]{3,10}';
const DAY = `(?=.?\\d)${D}{1,2}(?:st|nd|rd|th)?`;
const YEAR = `(?:${D}{4}|${D}{2})`;
const DATE_PATTERN = new RegExp(
  `^(?:${D}{4}[-/.]${D}{1,2}[-/.]${D}{1,2}|${D}{1,2} ?[-/.] ?${D}{1,2} ?[-/.] ?${YEAR}|` +
    `${DAY}\\.?[ -]?(${MONTH})\\.?(?: ?/ ?${MONTH})?,?[ -]?${YEAR}|(${MONTH})\\.? ?${DAY}[,. ] ?${YEAR})(?!\\w)`,
);
const SIGN = '[A-Z]{0,2}[$£€¥₹₩₦₱₪₺]|Rs\\.?|[A-Z]{3}(?![A-Za-z])';
const NUMERAL = "\\d{1,3}(?: \\d{3})+,\\d{2}|\\d(?:[\\d.,']*\\d)?";
const AMOUNT_PATTERN = new RegExp(
  `^(?:(${SIGN}) ?)?(${NUMERAL})(?:/-)?(?: ?(${SIGN})(?! ?\\d))?(?![\\w/%-]|[.,]\\w)`,
);
const IDENTIFIER_PATTERN =
  /^(?:[A-Z]{1,4} )?(?=[A-Za-z/-]*\d)[A-Za-z\d]+(?:[/-][A-Za-z\d]+)*(?: \d{1,6}(?![\w/.,-]))*(?![\w*•]|[.,]\d)/;
const MIN_IDENTIFIER_DIGIT_COUNT = 3;
const CURRENCY_MINOR_UNITS_LIKE_A_GROUP = 3;

function createReader(pattern: RegExp, parseText: (text: string) => string): ValueReader {
  return (text) => {
    const valueText = pattern.exec(text)?.[0];
    if (valueText === undefined) return null;
    const reading = createReading([tryParse(() => parseText(valueText))], valueText);
    return { reading, length: valueText.length };
  };
}

function createDigitsReader(source: string, parseDigits: (text: string) => string): ValueReader {
  return createReader(new RegExp(`^(?=.{0,2}\\d)(?:${source})(?![\\w/-])`), (text) =>
    parseDigits(convertToDigits(text)),
  );
}

const readDate: ValueReader = (text) => {
  const match = DATE_PATTERN.exec(text);
  if (!match || countDigits(match[0]) < 3) return null;
  const monthName = match[1] ?? match[2];
  if (monthName && findMonthByName(normalizeText(monthName)) === null) return null;
  // Passports print the month in two languages, as in "12 MAR/MARS 31".
  const dateText = monthName
    ? match[0].replace(/ ?\/ ?[^\d ]+/, '')
    : convertToDigits(match[0].replaceAll(' ', ''));
  const dates = (['dmy', 'mdy'] as const).map((order) =>
    tryParse(() => parseDate(dateText, order)),
  );
  return { reading: createReading(dates, match[0]), length: match[0].length };
};

const readAmount: ValueReader = (text, defaultCurrency) => {
  const match = AMOUNT_PATTERN.exec(text);
  if (!match) return null;
  const [{ length }, prefix, numeral = '', suffix] = match;
  const currency = findCurrency(prefix ?? suffix ?? '', defaultCurrency);
  const hasMoneyShape = currency !== undefined || (!prefix && /[.,]\d{2,3}$/.test(numeral));
  if (!hasMoneyShape || DATE_PATTERN.test(text)) return null;
  // On a printed page, a lone separator before 3 digits groups them, except in dinars and rials.
  const hasGroupingPoint =
    numeral.includes('.') &&
    getMinorUnits(currency ?? defaultCurrency ?? '') !== CURRENCY_MINOR_UNITS_LIKE_A_GROUP;
  const value = tryParse(() => parseAmount(numeral, hasGroupingPoint ? 'de-DE' : 'en-US'));
  if (value === null) return { reading: { status: 'invalid', text: numeral }, length, currency };
  const isCredit = /^ ?(CR|credit|in credit)\b/i.test(text.slice(length));
  // Recognition often loses a decimal point, and these currencies would group a fourth digit.
  const mayLackDecimalMark = /^\d{4,}$/.test(numeral) && /[$£€]/.test(match[0]);
  return {
    reading: { status: isCredit || mayLackDecimalMark ? 'unverified' : 'accepted', value },
    length,
    currency,
  };
};

const readIdentifier: ValueReader = (text) => {
  const value = IDENTIFIER_PATTERN.exec(text)?.[0];
  if (!value || countDigits(value) < MIN_IDENTIFIER_DIGIT_COUNT) return null;
  const isMasked = /xxx/i.test(value);
  if (isMasked || DATE_PATTERN.exec(value)?.[0] === value) return null;
  // No checksum can decide a look-alike among the digits of an identifier.
  const hasLookAlike = /\d[OoIl]|[Ool]\d|^\d+[SB]\d+$/.test(value);
  return {
    reading: { status: hasLookAlike ? 'unverified' : 'accepted', value },
    length: value.length,
  };
};

function repairIfsc(text: string): string {
  const branchCode = convertToDigits(text.slice(4));
  const isNumeric = /^\d+$/.test(branchCode);
  return convertToLetters(text.slice(0, 4)) + (isNumeric ? branchCode : `0${text.slice(5)}`);
}

function repairBic(text: string): string {
  const bic = compactIdentifier(text);
  return convertToLetters(bic.slice(0, 6)) + bic.slice(6);
}

export const VALUE_READERS = {
  text: createReader(/^[A-ZÀ-Þ][A-Za-zÀ-ÿ.,'’&-]*( [A-Za-zÀ-ÿ.,'’&-]+(?![\w]))*(?!\w)/, (text) =>
    text.replace(/[ ,-]+$/, ''),
  ),
  identifier: readIdentifier,
  digits: createReader(/^\d{3,10}\b/, (text) => text),
  date: readDate,
  amount: readAmount,
  decimal: createReader(/^\d{1,2}([.,]\d{1,3})?(?= ?%)/, (text) =>
    parseAmount(text.replace(',', '.'), 'en-US'),
  ),
  phone: createReader(/^[+(]?\d[\d ().-]{5,18}\d/, parsePhone),
  email: createReader(/^[\w.+-]+@[\w-]+(\.[\w-]+)+/, parseEmail),
  url: createReader(/^(https?:\/\/|www\.)[\w-]+(\.[\w-]+)+(\/[\w/-]*)?/i, parseUrl),
  sortCode: createDigitsReader(`${D}{2}(?: ?[-.]? ?${D}{2}){2}`, parseSortCode),
  bsb: createDigitsReader(`${D}{3} ?-? ?${D}{3}`, parseBsb),
  routingNumber: createDigitsReader(
    `${D}{8,10}|${D}{3}[ -]${D}{3}[ -]${D}{3}|${D}{4}[ -]${D}{4}[ -]${D}`,
    parseRoutingNumber,
  ),
  ifsc: createReader(/^[A-Zl0158]{4}[0Oo][A-Zlo\d]{5,7}\b/, (text) => parseIfsc(repairIfsc(text))),
  bic: createReader(/^[A-Z][A-Z0158]{3} ?[A-Z0158]{2} ?[A-Z\d]{2}( ?XXX|[A-Z\d]{3})?\b/, (text) =>
    parseBic(repairBic(text)),
  ),
} satisfies Partial<Record<FieldType, ValueReader>>;

export type ValueType = keyof typeof VALUE_READERS;
