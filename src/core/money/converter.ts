import Big from 'big.js';

import type { RateTable } from '../services/rateSource';
import { divideDecimals, multiplyDecimals } from './longDecimals';

/** Quotients carry far more digits than results keep, so an exact result such as 0.005 stays exact. */
const PRICE_DECIMAL_PLACES = 64;
const RESULT_DECIMAL_PLACES = 20;

/**
 * "`amount` of `currency` equals `referenceAmount` of `referenceCurrency`", as typed. It names both
 * currencies, so it holds for any preferred currency and any base of the fetched table.
 */
export interface ManualRate {
  currency: string;
  amount: string;
  referenceCurrency: string;
  referenceAmount: string;
  updatedAt: number;
}

export interface Rates {
  table: RateTable | null;
  manualRates: readonly ManualRate[];
}

interface Rate {
  /** The value of one unit, in the target currency. */
  price: Big;
  /** The time of the oldest rate that `price` derives from; Infinity for the target itself. */
  updatedAt: number;
}

/** Both functions return null for a currency without a rate. */
export interface Converter {
  /** The target currency. */
  currency: string;
  getRate: (sourceCurrency: string) => Rate | null;
  convert: (amount: string | Big, sourceCurrency: string) => Big | null;
}

/** A price as a fraction, so that a chain of rates needs one division. */
interface Quote {
  numerator: Big;
  denominator: Big;
  updatedAt: number;
}

function scaleQuote(quote: Quote, multiplier: string, divisor: string, updatedAt: number): Quote {
  return {
    numerator: quote.numerator.times(multiplier),
    denominator: quote.denominator.times(divisor),
    updatedAt: Math.min(quote.updatedAt, updatedAt),
  };
}

/** Drops each rate that newer ones already imply, so that no two chains of rates disagree. */
function removeSupersededRates(manualRates: readonly ManualRate[]): ManualRate[] {
  const linkedCurrencies = new Map<string, Set<string>>();
  const getLinkedCurrencies = (currency: string): Set<string> =>
    linkedCurrencies.get(currency) ?? new Set([currency]);
  const currentRates: ManualRate[] = [];
  for (const rate of [...manualRates].sort((left, right) => right.updatedAt - left.updatedAt)) {
    if (getLinkedCurrencies(rate.currency).has(rate.referenceCurrency)) continue;
    const union = new Set([
      ...getLinkedCurrencies(rate.currency),
      ...getLinkedCurrencies(rate.referenceCurrency),
    ]);
    for (const currency of union) linkedCurrencies.set(currency, union);
    currentRates.push(rate);
  }
  return currentRates;
}

function resolveQuotes({ table, manualRates }: Rates, targetCurrency: string): Map<string, Quote> {
  const quotes = new Map<string, Quote>();
  const currentRates = removeSupersededRates(manualRates);

  /** Also prices every currency that manual rates link to `currency`. An existing quote takes precedence. */
  function addQuote(currency: string, quote: Quote): void {
    if (quotes.has(currency)) return;
    quotes.set(currency, quote);
    for (const rate of currentRates) {
      const { amount, referenceAmount, updatedAt } = rate;
      if (rate.referenceCurrency === currency) {
        addQuote(rate.currency, scaleQuote(quote, referenceAmount, amount, updatedAt));
      } else if (rate.currency === currency) {
        addQuote(rate.referenceCurrency, scaleQuote(quote, amount, referenceAmount, updatedAt));
      }
    }
  }

  const one = Big(1);
  addQuote(targetCurrency, { numerator: one, denominator: one, updatedAt: Infinity });
  if (!table) return quotes;

  // A currency with a manual rate comes last: its fetched rate is used only if nothing else links it.
  const manualCurrencies = new Set(manualRates.map(({ currency }) => currency));
  const allRates = Object.entries({ ...table.rates, [table.base]: '1' });
  const fetchedRates = [
    ...allRates.filter(([currency]) => !manualCurrencies.has(currency)),
    ...allRates.filter(([currency]) => manualCurrencies.has(currency)),
  ];
  const [anchorCurrency = '', anchorRate = ''] =
    fetchedRates.find(([currency]) => quotes.has(currency)) ?? [];
  const anchorQuote = quotes.get(anchorCurrency);
  if (!anchorQuote) return quotes;
  for (const [currency, rate] of fetchedRates) {
    addQuote(currency, scaleQuote(anchorQuote, anchorRate, rate, table.fetchedAt));
  }
  return quotes;
}

/** Converts into `currency` through the table's base. Manual rates take precedence. */
export function createConverter(rates: Rates, currency: string): Converter {
  const quotes = resolveQuotes(rates, currency);
  const ratesByCurrency = new Map<string, Rate>();

  function getRate(sourceCurrency: string): Rate | null {
    const quote = quotes.get(sourceCurrency);
    if (!quote) return null;
    const rate = ratesByCurrency.get(sourceCurrency) ?? {
      price: divideDecimals(quote.numerator, quote.denominator, PRICE_DECIMAL_PLACES),
      updatedAt: quote.updatedAt,
    };
    ratesByCurrency.set(sourceCurrency, rate);
    return rate;
  }

  function convert(amount: string | Big, sourceCurrency: string): Big | null {
    const rate = getRate(sourceCurrency);
    return rate && multiplyDecimals(Big(amount), rate.price).round(RESULT_DECIMAL_PLACES);
  }

  return { currency, getRate, convert };
}
