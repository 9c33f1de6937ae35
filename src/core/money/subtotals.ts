import type Big from 'big.js';

import { forEachInSteps, type Computation } from '../computation';
import { CATEGORY_IDS, type CategoryId } from '../records/categories';
import type { RecordSummary } from '../records/record';
import { getTemplate } from '../records/templates';
import type { Recurrence } from '../schedule/types';
import { DecimalSum } from './DecimalSum';

export const PAYMENTS_PER_YEAR: Record<Exclude<Recurrence, 'none'>, number> = {
  weekly: 52,
  monthly: 12,
  quarterly: 4,
  semiannual: 2,
  yearly: 1,
};

const VALUE_CATEGORIES = new Set<CategoryId>(
  CATEGORY_IDS.filter((category) => getTemplate(category).valueLabel),
);

/** The sum of records that agree in every property of `sample` that a figure depends on. */
export interface Subtotal {
  sample: RecordSummary;
  currency: string;
  amount: Big;
}

type Groups = Map<string, { sample: RecordSummary; currency: string; sum: DecimalSum }>;

/** A merge can leave a value on a record whose category has none, such as a bill. */
export function hasValue(summary: RecordSummary): boolean {
  return summary.value !== undefined && VALUE_CATEGORIES.has(summary.category);
}

export function hasRecurringPayment(summary: RecordSummary): boolean {
  return summary.paymentAmount !== undefined && summary.recurrence !== undefined;
}

function addToGroup(groups: Groups, key: string, sample: RecordSummary, amount: string): void {
  let group = groups.get(key);
  if (!group) {
    group = { sample, currency: sample.currency ?? '', sum: new DecimalSum() };
    groups.set(key, group);
  }
  group.sum.addAmount(amount);
}

function listSubtotals(groups: Groups): Subtotal[] {
  return [...groups.values()].map(({ sum, ...group }) => ({ ...group, amount: sum.getTotal() }));
}

/** The one pass over the records. Everything after it scales with the number of groups. */
export function* subtotalRecordsInSteps(
  summaries: readonly RecordSummary[],
): Computation<{ values: Subtotal[]; payments: Subtotal[] }> {
  const values: Groups = new Map();
  const payments: Groups = new Map();
  yield* forEachInSteps(summaries, (summary) => {
    const { currency, value, paymentAmount, recurrence } = summary;
    if (!currency) return;
    if (value !== undefined && hasValue(summary)) {
      const assetKind = summary.isInvestment ? summary.category : 'asset';
      const kind = summary.isLiability ? 'liability' : assetKind;
      const key = `${currency}/${summary.country ?? ''}/${kind}${summary.isLiquid ? '/liquid' : ''}`;
      addToGroup(values, key, summary, value);
    }
    if (paymentAmount !== undefined && recurrence) {
      addToGroup(payments, currency + recurrence, summary, paymentAmount);
    }
  });
  return { values: listSubtotals(values), payments: listSubtotals(payments) };
}

/** Adds up `getAmount` of the subtotals in each currency. */
export function sumByCurrency(
  subtotals: readonly Subtotal[],
  getAmount: (subtotal: Subtotal) => Big,
): Map<string, Big> {
  const sums = new Map<string, Big>();
  for (const subtotal of subtotals) {
    const amount = getAmount(subtotal);
    sums.set(subtotal.currency, sums.get(subtotal.currency)?.plus(amount) ?? amount);
  }
  return sums;
}

export function getSignedAmount({ sample, amount }: Subtotal): Big {
  return sample.isLiability ? amount.neg() : amount;
}
