import Big from 'big.js';

import { groupBy } from '../collections';
import { filterInSteps, type Computation } from '../computation';
import type { CategoryId } from '../records/categories';
import type { RecordSummary } from '../records/record';
import { createConverter, type Converter, type Rates } from './converter';
import { sumAmounts } from './DecimalSum';
import { isInFigure, type ValueFigure } from './figures';
import {
  getSignedAmount,
  hasRecurringPayment,
  hasValue,
  PAYMENTS_PER_YEAR,
  subtotalRecordsInSteps,
  sumByCurrency,
  type Subtotal,
} from './subtotals';

interface AllocationShare {
  category: CategoryId;
  amount: Big;
  /** A whole number. The shares sum to 100. */
  percent: number;
}

interface CountryTotal {
  country: string | null;
  amount: Big;
}

/** Amounts are in `currency`, unrounded. */
export interface NetWorth {
  currency: string;
  total: Big;
  owned: Big;
  owed: Big;
  liquid: Big;
  monthlyBills: Big;
  /** `owed / owned`; null unless `owned` is positive. */
  debtRatio: Big | null;
  /** `liquid / monthlyBills`; null unless `monthlyBills` is positive. */
  liquidityMonths: Big | null;
  /** The investment categories with a positive total, largest first. */
  allocation: AllocationShare[];
  /** Largest first. They sum to `total`. */
  countries: CountryTotal[];
  /** The other currencies in use, sorted, with or without a rate. */
  foreignCurrencies: string[];
  missingCurrencies: string[];
  /** The records in `missingCurrencies`, which no figure counts. */
  excludedRecords: RecordSummary[];
}

function sortByAmount<Item extends { amount: Big }>(items: Item[]): Item[] {
  return items.sort((left, right) => right.amount.cmp(left.amount));
}

/** Rounds by the largest remainder method. */
function addPercents(totals: Omit<AllocationShare, 'percent'>[]): AllocationShare[] {
  const sum = sumAmounts(totals.map(({ amount }) => amount));
  const shares = totals.map((total) => {
    const exactPercent = (total.amount.toNumber() * 100) / sum.toNumber();
    return { total, percent: Math.floor(exactPercent), remainder: exactPercent % 1 };
  });
  const shortfall = shares.reduce((rest, { percent }) => rest - percent, 100);
  const byRemainder = [...shares].sort((left, right) => right.remainder - left.remainder);
  for (const share of byRemainder.slice(0, shortfall)) share.percent += 1;
  return shares.map(({ total, percent }) => ({ ...total, percent }));
}

function getYearlyAmount({ sample, amount }: Subtotal): Big {
  return amount.times(sample.recurrence ? PAYMENTS_PER_YEAR[sample.recurrence] : 0);
}

function convertSums(sums: Map<string, Big>, { convert }: Converter): Big {
  return sumAmounts([...sums].flatMap(([currency, amount]) => convert(amount, currency) ?? []));
}

export function* computeNetWorthInSteps(
  summaries: readonly RecordSummary[],
  rates: Rates,
  currency: string,
): Computation<NetWorth> {
  const converter = createConverter(rates, currency);
  const subtotals = yield* subtotalRecordsInSteps(summaries);
  const usedCurrencies = [...subtotals.values, ...subtotals.payments].map((item) => item.currency);
  const foreignCurrencies = [...new Set(usedCurrencies)].filter((code) => code !== currency).sort();
  const missingCurrencies = foreignCurrencies.filter((code) => !converter.getRate(code));
  const values = subtotals.values.filter((item) => !missingCurrencies.includes(item.currency));

  const sumValues = (included: readonly Subtotal[]): Big =>
    convertSums(sumByCurrency(included, getSignedAmount), converter);
  const selectValues = (figure: ValueFigure): Subtotal[] =>
    values.filter(({ sample }) => isInFigure(sample, figure));

  const owned = sumValues(selectValues({ kind: 'owned' }));
  const owed = Big(0).minus(sumValues(selectValues({ kind: 'owed' })));
  const liquid = sumValues(selectValues({ kind: 'liquid' }));
  const yearlyBills = convertSums(sumByCurrency(subtotals.payments, getYearlyAmount), converter);
  const investments = selectValues({ kind: 'investments' });
  const categoryTotals = [...groupBy(investments, ({ sample }) => sample.category)]
    .map(([category, included]) => ({ category, amount: sumValues(included) }))
    .filter(({ amount }) => amount.gt(0));
  const countries = [...groupBy(values, ({ sample }) => sample.country ?? null)].map(
    ([country, included]) => ({ country, amount: sumValues(included) }),
  );
  const isExcluded = (summary: RecordSummary): boolean =>
    missingCurrencies.includes(summary.currency ?? '') &&
    (hasValue(summary) || hasRecurringPayment(summary));

  return {
    currency,
    total: owned.minus(owed),
    owned,
    owed,
    liquid,
    monthlyBills: yearlyBills.div(12),
    debtRatio: owned.gt(0) ? owed.div(owned) : null,
    liquidityMonths: yearlyBills.gt(0) ? liquid.times(12).div(yearlyBills) : null,
    allocation: addPercents(sortByAmount(categoryTotals)),
    countries: sortByAmount(countries),
    foreignCurrencies,
    missingCurrencies,
    excludedRecords:
      missingCurrencies.length > 0 ? yield* filterInSteps(summaries, isExcluded) : [],
  };
}
