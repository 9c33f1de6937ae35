import Big from 'big.js';

import { tryParseJson } from '../encoding';
import { ValidationError } from '../errors';

const CURRENCY_CODE_PATTERN = /^[A-Z]{3}$/;
const DECIMAL_PATTERN = /^\d{1,30}(\.\d{1,30})?([eE][+-]?\d{1,3})?$/;
const MIN_RATE = 1e-15;
const MAX_RATE = 1e15;
const SIGNIFICANT_DIGIT_COUNT = 15;

// A separate constructor, with enough decimal places for MIN_RATE / MAX_RATE.
const RateDecimal = Big();
RateDecimal.DP = 50;

interface Quote {
  base: unknown;
  quote: unknown;
  rate: unknown;
}

function createError(message: string): ValidationError {
  return new ValidationError('rateResponseInvalid', message);
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function listQuotes(body: unknown): Quote[] {
  if (Array.isArray(body) && body.every(isObject)) {
    return body.map(({ base, quote, rate }) => ({ base, quote, rate }));
  }
  if (isObject(body) && isObject(body.rates)) {
    return Object.entries(body.rates).map(([quote, rate]) => ({ base: body.base, quote, rate }));
  }
  throw createError('The body must be {base, rates} or an array of {base, quote, rate}');
}

function parseCode(value: unknown): string {
  if (typeof value !== 'string') throw createError('base and quote must be strings');
  return value.toUpperCase();
}

function parseRate(value: unknown, currency: string): number {
  const rate = typeof value === 'string' && DECIMAL_PATTERN.test(value) ? Number(value) : value;
  if (typeof rate !== 'number' || rate < MIN_RATE || rate > MAX_RATE) {
    throw createError(`The rate for ${currency} must be a number from ${MIN_RATE} to ${MAX_RATE}`);
  }
  return rate;
}

/** Returns units per unit of the response's own base, which is included with a rate of 1. */
function collectRates(quotes: Quote[]): Map<string, number> {
  const responseBase = parseCode(quotes[0]?.base);
  if (!CURRENCY_CODE_PATTERN.test(responseBase)) throw createError('base must be a 3-letter code');
  const rates = new Map([[responseBase, 1]]);
  for (const { base, quote, rate } of quotes) {
    if (parseCode(base) !== responseBase) throw createError(`Every base must be ${responseBase}`);
    const currency = parseCode(quote);
    // Providers also list tokens such as USDT, which are not currencies.
    if (!CURRENCY_CODE_PATTERN.test(currency)) continue;
    const value = parseRate(rate, currency);
    if ((rates.get(currency) ?? value) !== value) {
      throw createError(`${currency} has two different rates`);
    }
    rates.set(currency, value);
  }
  return rates;
}

/**
 * Returns the units of each other currency per unit of `base`, as decimal strings. A table in
 * another base, from a provider that ignores the requested one, is converted to `base`.
 */
export function parseRateResponse(text: string, base: string): Record<string, string> {
  const quotes = listQuotes(tryParseJson(text));
  if (quotes.length === 0) throw createError('The table is empty');
  const rates = collectRates(quotes);
  const baseRate = rates.get(base);
  if (baseRate === undefined) throw createError(`The table has no rate for base ${base}`);
  rates.delete(base);
  if (rates.size === 0) throw createError(`The table has no currency other than base ${base}`);

  return Object.fromEntries(
    [...rates].map(([currency, rate]) => [
      currency,
      new RateDecimal(rate).div(baseRate).prec(SIGNIFICANT_DIGIT_COUNT).toFixed(),
    ]),
  );
}
