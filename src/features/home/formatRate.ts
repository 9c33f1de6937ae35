import Big from 'big.js';

import { formatDecimal } from '../../core/money/formatMoney';

const SIGNIFICANT_DIGIT_COUNT = 6;
const MIN_FRACTION_DIGITS = 2;

/** "1 EUR = 1.10 USD". It starts with the currency of higher unit value, as people quote rates. */
export function formatRate(
  currency: string,
  price: Big,
  priceCurrency: string,
  locale: string,
): string {
  const [unit, amount, quote] = price.gte(1)
    ? [currency, price, priceCurrency]
    : [priceCurrency, Big(1).div(price), currency];
  const rounded = amount.prec(SIGNIFICANT_DIGIT_COUNT);
  const isPadded = rounded.eq(rounded.round(MIN_FRACTION_DIGITS));
  const digits = formatDecimal(rounded, locale, isPadded ? MIN_FRACTION_DIGITS : undefined);
  return `1 ${unit} = ${digits} ${quote}`;
}
