import { countries } from 'countries-list';

import { normalizeText } from '../text/normalizeText';

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  /** Other names, such as "UK" and "Holland". */
  aliases: readonly string[];
  currency: string | null;
}

/** Sorted by name. */
export const COUNTRIES: readonly Country[] = Object.entries(countries)
  .map(([code, { name, alias = [], currency }]) => ({
    country: { code, name, aliases: alias, currency: currency[0] ?? null },
    sortKey: normalizeText(name),
  }))
  .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
  .map(({ country }) => country);

const COUNTRIES_BY_CODE = new Map(COUNTRIES.map((country) => [country.code, country]));

export function isCountryCode(code: string): boolean {
  return COUNTRIES_BY_CODE.has(code);
}

export function getCountryName(code: string): string {
  return COUNTRIES_BY_CODE.get(code)?.name ?? code;
}

export function getDefaultCurrency(countryCode: string): string | null {
  return COUNTRIES_BY_CODE.get(countryCode)?.currency ?? null;
}
