import type Big from 'big.js';

import { forEachInSteps, type Computation } from '../computation';
import type { Converter } from '../money/converter';
import { DecimalSum, sumAmounts } from '../money/DecimalSum';
import type { TimelineItem } from './timeline';

/** `isComplete` is false when an amount was left out because its currency has no rate. */
export function* sumAmountsDueInSteps(
  items: readonly TimelineItem[],
  converter: Converter,
): Computation<{ total: Big; isComplete: boolean }> {
  const sums = new Map<string, DecimalSum>();
  yield* forEachInSteps(items, ({ amount, summary }) => {
    const { currency } = summary;
    if (!amount || !currency) return;
    const sum = sums.get(currency) ?? new DecimalSum();
    sum.addAmount(amount);
    sums.set(currency, sum);
  });
  const converted = [...sums].map(([currency, sum]) => converter.convert(sum.getTotal(), currency));
  return {
    total: sumAmounts(converted.filter((amount) => amount !== null)),
    isComplete: !converted.includes(null),
  };
}
