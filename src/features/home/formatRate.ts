import Big from 'big.js';

import { formatDecimal } from '../../core/money/formatMoney';

const SIGNIFICANT_DIGIT_COUNT = 6;

/** "1 EUR = 1.1 USD". It starts with the dearer currency, as people quote rates. */
export function formatRate(
  currency: string,
  price: Big,
  priceCurrency: string,
  locale: string,
): string {
  const [unit, amount, quote] = price.gte(1)
    ? [currency, price, priceCurrency]
    : [priceCurrency, Big(1).div(price), currency];
  return `1 ${unit} = ${formatDecimal(amount.prec(SIGNIFICANT_DIGIT_COUNT), locale)} ${quote}`;
}
