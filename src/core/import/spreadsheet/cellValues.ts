import Big from 'big.js';

import { ValidationError } from '../../errors';
import { COUNTRIES, isCountryCode } from '../../money/countries';
import { CURRENCIES, isCurrencyCode } from '../../money/currencies';
import { parseAmount } from '../../money/parseAmount';
import { addDays } from '../../schedule/calendarDate';
import { parseDate, type DateOrder } from '../../schedule/parseDate';
import { RECURRENCES, type CalendarDate, type Recurrence } from '../../schedule/types';
import { normalizeText } from '../../text/normalizeText';
import { foldName } from '../names';

export type DecimalMark = '.' | ',';

/** The first currency applies unless the default currency is one of the others. */
const CURRENCIES_BY_SYMBOL = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD SGD HKD MXN ARS CLP COP TWD',
    '¥': 'JPY CNY',
    '£': 'GBP EGP',
    kr: 'SEK NOK DKK ISK',
    rs: 'INR PKR LKR NPR',
    '€': 'EUR',
    euro: 'EUR',
    euros: 'EUR',
    '₹': 'INR',
    '₩': 'KRW',
    '₦': 'NGN',
    '₱': 'PHP',
    '₪': 'ILS',
    '₺': 'TRY',
    '₽': 'RUB',
    '₫': 'VND',
    '₴': 'UAH',
    '฿': 'THB',
    '৳': 'BDT',
    us$: 'USD',
    a$: 'AUD',
    au$: 'AUD',
    c$: 'CAD',
    ca$: 'CAD',
    nz$: 'NZD',
    s$: 'SGD',
    hk$: 'HKD',
    mx$: 'MXN',
    nt$: 'TWD',
    r$: 'BRL',
    'cn¥': 'CNY',
    'jp¥': 'JPY',
    円: 'JPY',
    元: 'CNY',
    fr: 'CHF',
    sfr: 'CHF',
    zl: 'PLN',
    kc: 'CZK',
    ft: 'HUF',
    lei: 'RON',
    rp: 'IDR',
    rm: 'MYR',
    r: 'ZAR',
  }).map(([symbol, codes]) => [symbol, codes.split(' ')]),
);

const CURRENCIES_BY_NAME = new Map(CURRENCIES.map(({ code, name }) => [foldName(name), code]));

const COUNTRIES_BY_NAME = new Map([
  ...COUNTRIES.flatMap(({ code, name, aliases }) =>
    [name, ...aliases].map((text) => [foldName(text), code] as const),
  ),
  ...Object.entries({ england: 'GB', deutschland: 'DE' }),
]);

const RECURRENCE_PATTERNS: Record<Recurrence, RegExp> = {
  none: /^(none|no|never|once|oneoff|onetime|doesnotrepeat|einmalig)$/,
  weekly: /^((every|per)?week(ly)?|wochentlich)$/,
  monthly: /^((every|per)?month(ly)?|mo|monatlich|mensuel|mensual)$/,
  quarterly: /^((every|per)?quarter(ly)?|(every)?3months|vierteljahrlich)$/,
  semiannual: /^(semiannual(ly)?|halfyearly|twiceayear|(every)?6months|halbjahrlich)$/,
  yearly: /^((every|per)?year(ly)?|annual(ly)?|jahrlich|annuel|anual)$/,
};

/** What people and spreadsheets write in a number or date column for "no value". */
const PLACEHOLDER_PATTERN = /^([$€£₹]? *[-–—]+|n\/?a|none|null)?$/i;
const SCIENTIFIC_NOTATION_PATTERN = /^-?\d([.,]\d+)?e[+-]\d{1,2}$/i;

/** In a cell, "Cr" can also mean a credit balance, so only the whole words scale an amount. */
const INDIAN_SCALE_PATTERN = /^(.{0,100}\d) ?((?:lakh|lac|crore)s?)$/i;
const NON_SCALE_PATTERN = /dr ?\/ ?cr|cr ?\/ ?dr|401 ?\(?k/i;
const SCALES = [
  { pattern: /^(thousands?|000s?|k|tsd)$/i, scale: 1e3 },
  { pattern: /^(lakhs?|lacs?)$/i, scale: 1e5 },
  { pattern: /^(millions?|mio|mn)$/i, scale: 1e6 },
  { pattern: /^(crores?|cr)$/i, scale: 1e7 },
];

/** From 1927 to 2119, with an optional time of day. */
const DAY_NUMBER_PATTERN = /^([1-7]\d{4})([.,]\d+)?$/;
const DAY_NUMBER_EPOCH = '1899-12-30';

export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(text.trim());
}

export function isScientificNotation(text: string): boolean {
  return SCIENTIFIC_NOTATION_PATTERN.test(text.trim());
}

/** The multiplier that a word such as "lakhs" stands for. */
export function findScale(word: string): number | undefined {
  return SCALES.find(({ pattern }) => pattern.test(word))?.scale;
}

/** The multiplier in a heading such as "Value (Rs. lakhs)" or "Balance ($000)", or else 1. */
export function getHeaderScale(header: string): number {
  const words = header.replace(NON_SCALE_PATTERN, '').split(/[^a-z\d]+/i);
  return words.map(findScale).find(Boolean) ?? 1;
}

/** `columnScale` multiplies an amount that names no scale of its own. */
export function parseCellAmount(text: string, decimalMark: DecimalMark, columnScale = 1): string {
  const [, numeral = text, scaleWord] = INDIAN_SCALE_PATTERN.exec(text.trim()) ?? [];
  const scale = scaleWord ? (findScale(scaleWord) ?? 1) : columnScale;
  const amount = parseUnscaledAmount(numeral, decimalMark);
  return scale === 1 ? amount : new Big(amount).times(scale).toFixed();
}

function parseUnscaledAmount(text: string, decimalMark: DecimalMark): string {
  if (isScientificNotation(text)) return new Big(text.trim().replace(',', '.')).toFixed();
  return parseAmount(text, decimalMark === '.' ? 'en-US' : 'de-DE');
}

/** Also reads the day number that a spreadsheet saves for a date cell formatted as a number. */
export function parseCellDate(text: string, order: DateOrder | null): CalendarDate {
  const dayNumber = DAY_NUMBER_PATTERN.exec(text.trim())?.[1];
  return dayNumber ? addDays(DAY_NUMBER_EPOCH, Number(dayNumber)) : parseDate(text, order);
}

/** Reads a code, symbol or name. `defaultCurrency` settles a symbol that currencies share. */
export function findCurrency(text: string, defaultCurrency?: string): string | undefined {
  const symbol = normalizeText(text).replace(/\.$/, '');
  if (isCurrencyCode(symbol.toUpperCase())) return symbol.toUpperCase();
  const codes = CURRENCIES_BY_SYMBOL.get(symbol);
  if (codes) return codes.find((candidate) => candidate === defaultCurrency) ?? codes[0];
  const name = foldName(text);
  return CURRENCIES_BY_NAME.get(name) ?? CURRENCIES_BY_NAME.get(name.replace(/s$/, ''));
}

/** Finds the currency written beside the digits of an amount, or in a heading. */
export function findEmbeddedCurrency(text: string, defaultCurrency: string): string | undefined {
  const words = text.split(/[\d\s.,'’()[\]+/_−-]+/).filter(Boolean);
  return words.map((word) => findCurrency(word, defaultCurrency)).findLast(Boolean);
}

export function parseCurrency(text: string): string {
  const currency = findCurrency(text);
  if (!currency) throw new ValidationError('invalidCurrency', 'text is not a currency');
  return currency;
}

export function parseCountry(text: string): string {
  const code = text.trim().toUpperCase();
  const country = isCountryCode(code) ? code : COUNTRIES_BY_NAME.get(foldName(text));
  if (!country) throw new ValidationError('invalidCountry', 'text is not a country');
  return country;
}

export function findRecurrence(text: string): Recurrence | undefined {
  const name = foldName(text);
  return RECURRENCES.find((recurrence) => RECURRENCE_PATTERNS[recurrence].test(name));
}

export function parseRecurrence(text: string): Recurrence {
  const recurrence = findRecurrence(text);
  if (!recurrence) throw new ValidationError('invalidRecurrence', 'text is not a recurrence');
  return recurrence;
}
