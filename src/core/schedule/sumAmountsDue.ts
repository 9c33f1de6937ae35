import Big from 'big.js';

import type { Converter } from '../money/converter';
import { sumAmounts } from '../money/DecimalSum';
import type { TimelineItem } from './timeline';

/** `isComplete` is false when an amount was left out because its currency has no rate. */
export function sumAmountsDue(
  items: readonly TimelineItem[],
  converter: Converter,
): { total: Big; isComplete: boolean } {
  const subtotals = new Map<string, Big>();
  for (const { amount, summary } of items) {
    const { currency } = summary;
    if (amount && currency)
      subtotals.set(currency, (subtotals.get(currency) ?? Big(0)).plus(amount));
  }
  const converted = [...subtotals].map(([currency, subtotal]) =>
    converter.convert(subtotal, currency),
  );
  return {
    total: sumAmounts(converted.filter((amount) => amount !== null)),
    isComplete: !converted.includes(null),
  };
}
