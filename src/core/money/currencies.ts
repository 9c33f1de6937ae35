import { data as publishedCurrencies } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  /** The number of fraction digits. */
  minorUnits: number;
  /** The countries that use it, by ISO's names, so that a picker finds the yen under "Japan". */
  countryNames: readonly string[];
}

const DEFAULT_MINOR_UNITS = 2;

// currency-codes holds ISO 4217 as of June 2024. These two lists apply the later amendments.
const ADDED_CURRENCIES: Currency[] = [
  { code: 'XAD', name: 'Arab Accounting Dinar', minorUnits: 2, countryNames: [] },
  {
    code: 'XCG',
    name: 'Caribbean Guilder',
    minorUnits: 2,
    countryNames: ['Curaçao', 'Sint Maarten'],
  },
];
const WITHDRAWN_CODES = ['ANG', 'BGN', 'CUC'];

/** "Testing" and "no currency". */
const RESERVED_CODES = ['XTS', 'XXX'];
/** ISO gives troy ounces no minor unit, and rounding them to whole ounces would misstate them. */
const METAL_CODES = ['XAG', 'XAU', 'XPD', 'XPT'];
const METAL_MINOR_UNITS = 3;

const KNOWN_CURRENCIES: Currency[] = publishedCurrencies
  .filter(({ code }) => !RESERVED_CODES.includes(code))
  .map<Currency>(({ code, currency, digits, countries }) => ({
    code,
    name: currency.trim(),
    minorUnits: METAL_CODES.includes(code) ? METAL_MINOR_UNITS : digits,
    countryNames: countries,
  }))
  .concat(ADDED_CURRENCIES)
  .sort((left, right) => (left.code < right.code ? -1 : 1));

const CURRENCIES_BY_CODE = new Map(KNOWN_CURRENCIES.map((currency) => [currency.code, currency]));

/** The active currencies, sorted by code. */
export const CURRENCIES: readonly Currency[] = KNOWN_CURRENCIES.filter(
  ({ code }) => !WITHDRAWN_CODES.includes(code),
);

/** Also true for a recently withdrawn currency, which older records can still hold. */
export function isCurrencyCode(code: string): boolean {
  return CURRENCIES_BY_CODE.has(code);
}

export function getCurrencyName(code: string): string {
  return CURRENCIES_BY_CODE.get(code)?.name ?? code;
}

export function getMinorUnits(code: string): number {
  return CURRENCIES_BY_CODE.get(code)?.minorUnits ?? DEFAULT_MINOR_UNITS;
}
