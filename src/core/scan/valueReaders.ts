import { tryParse } from '../errors';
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
import { DATE_PATTERN } from './datePattern';
import { createReading, type Reading } from './findings';
import { convertToDigits, convertToLetters, countDigits, DIGIT_LIKE as D } from './lookAlikes';
import { readIdentifier } from './readIdentifier';
import { readProperName } from './readProperName';

export interface ValueMatch {
  reading: Reading;
  /** The number of characters consumed. */
  length: number;
  currency?: string;
}

/** Reads a value at the start of `text`. `defaultCurrency` disambiguates a shared symbol such as "$". */
type ValueReader = (text: string, defaultCurrency?: string) => ValueMatch | null;

const SIGN = '[A-Z]{0,2}[$£€¥₹₩₦₱₪₺]|Rs\\.?|[A-Z]{3}(?![A-Za-z])';
const NUMERAL = "\\d{1,3}(?: \\d{3})+,\\d{2}|\\d(?:[\\d.,']*\\d)?";
const AMOUNT_PATTERN = new RegExp(
  `^(?:(${SIGN}) ?)?(${NUMERAL})(?:/-)?(?: ?(${SIGN})(?! ?\\d))?(?![\\w/%-]|[.,]\\w)`,
);
/** After a numeral, these show that it is not the whole amount, or is not money. */
const SCALE_OR_UNIT_PATTERN =
  /^ ?(thousand|lakhs?|lacs?|crores?|million|billion|mio|mn|k|m|kwh|m3|units|therms|gallons|[gm]b)\b/i;
const SPLIT_NUMERAL_PATTERN = /^[.,]? [.,]? ?\d/;
/** These can reverse an amount's meaning, and a record's amounts have no sign. */
const SIGN_WORD_PATTERN = /^ ?(CR|DR|OD|(in )?(credit|debit)|overdrawn)\b/i;
const OPENING_HOURS_PATTERN = / \d{1,2}(\/7|:\d\d| ?(hours|hrs|days|[ap]\.?m)\b).*/i;
const DIGIT_GROUP_LENGTH = 3;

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
  const remainder = text.slice(length);
  const isSplit =
    !/[.,]\d{2}$/.test(numeral) &&
    SPLIT_NUMERAL_PATTERN.test(remainder) &&
    !DATE_PATTERN.test(remainder.trimStart());
  if (isSplit || SCALE_OR_UNIT_PATTERN.test(suffix ?? remainder)) return null;
  // On a printed page, a lone separator before 3 digits groups them, except in dinars and rials.
  const hasGroupingPoint =
    numeral.includes('.') &&
    getMinorUnits(currency ?? defaultCurrency ?? '') !== DIGIT_GROUP_LENGTH;
  const value = tryParse(() => parseAmount(numeral, hasGroupingPoint ? 'de-DE' : 'en-US'));
  if (value === null) return { reading: { status: 'invalid', text: numeral }, length, currency };
  const mayBeNegative = SIGN_WORD_PATTERN.test(remainder);
  // Recognition often loses a decimal point, and these currencies would group a fourth digit.
  const mayLackDecimalMark = /^\d{4,}$/.test(numeral) && /[$£€]/.test(match[0]);
  return {
    reading: { status: mayBeNegative || mayLackDecimalMark ? 'unverified' : 'accepted', value },
    length,
    currency,
  };
};

const readPhoneNumber = createReader(/^[+(]?\d[\d ().-]{5,18}\d/, parsePhone);

const readPhone: ValueReader = (text) => {
  const phoneText = text.replace(OPENING_HOURS_PATTERN, '');
  const match = readPhoneNumber(phoneText);
  const isCutShort = match && /^(\w|[ .-]\w*\d)/.test(phoneText.slice(match.length));
  return isCutShort ? null : match;
};

/** A branch code may hold letters and has no checksum, so an S or a B there has two readings. */
const readIfsc: ValueReader = (text) => {
  const code = /^[A-Zl0158]{4}[0Oo][A-Zlo\d]{5,7}\b/.exec(text)?.[0];
  if (code === undefined) return null;
  const branchText = code.slice(5);
  const branchDigits = convertToDigits(branchText);
  const isNumeric = /^\d+$/.test(branchDigits);
  const branchCodes = [
    ...(isNumeric ? [branchDigits] : []),
    ...(!isNumeric || /[SB]/.test(branchText) ? [branchText] : []),
  ];
  const values = branchCodes.map((branchCode) =>
    tryParse(() => parseIfsc(`${convertToLetters(code.slice(0, 4))}0${branchCode}`)),
  );
  return { reading: createReading(values, code), length: code.length };
};

function repairBic(text: string): string {
  const bic = compactIdentifier(text);
  return convertToLetters(bic.slice(0, 6)) + bic.slice(6);
}

export const VALUE_READERS = {
  text: readProperName,
  identifier: readIdentifier,
  digits: createReader(/^\d{3,10}\b/, (text) => text),
  date: readDate,
  amount: readAmount,
  decimal: createReader(/^\d{1,2}([.,]\d{1,3})?(?= ?%)/, (text) =>
    parseAmount(text.replace(',', '.'), 'en-US'),
  ),
  phone: readPhone,
  email: createReader(/^[\w.+-]+@[\w-]+(\.[\w-]+)+/, parseEmail),
  url: createReader(/^(https?:\/\/|www\.)[\w-]+(\.[\w-]+)+(\/[\w/-]*)?/i, parseUrl),
  sortCode: createDigitsReader(`${D}{2}(?: ?[-.]? ?${D}{2}){2}`, parseSortCode),
  bsb: createDigitsReader(`${D}{3} ?-? ?${D}{3}`, parseBsb),
  routingNumber: createDigitsReader(
    `${D}{8,10}|${D}{3}[ -]${D}{3}[ -]${D}{3}|${D}{4}[ -]${D}{4}[ -]${D}`,
    parseRoutingNumber,
  ),
  ifsc: readIfsc,
  bic: createReader(/^[A-Z][A-Z0158]{3} ?[A-Z0158]{2} ?[A-Z\d]{2}( ?XXX|[A-Z\d]{3})?\b/, (text) =>
    parseBic(repairBic(text)),
  ),
} satisfies Partial<Record<FieldType, ValueReader>>;

export type ValueType = keyof typeof VALUE_READERS;
