import Big from 'big.js';

import { addDays, addMonths, getDaysBetween } from '../schedule/calendarDate';
import type { CalendarDate } from '../schedule/types';
import type { Converter } from './converter';
import { sumAmounts } from './DecimalSum';
import type { Snapshot, SnapshotTotals } from './snapshots';

export const TREND_MONTH_COUNT = 12;
/** Gives weekly points over a year, and daily points up to 52 days. */
const MAX_INTERVAL_COUNT = 52;

export interface TrendPoint {
  date: CalendarDate;
  amount: Big;
}

/** Uses the snapshot's own rates, and today's only for a currency that it has no rate for. */
function convertTotals(totals: SnapshotTotals, { currency, convert }: Converter): Big {
  const targetPrice = currency === totals.currency ? '1' : totals.prices[currency];
  const amounts = Object.entries(totals.subtotals).map(([sourceCurrency, subtotal]) => {
    const price = totals.prices[sourceCurrency];
    if (price === undefined) return convert(subtotal, sourceCurrency);
    const amount = Big(subtotal).times(price);
    if (targetPrice === '1') return amount;
    if (targetPrice !== undefined) return amount.div(targetPrice);
    return convert(amount, totals.currency) ?? convert(subtotal, sourceCurrency);
  });
  return sumAmounts(amounts.filter((amount) => amount !== null));
}

/**
 * The summed net worth of the profiles at evenly spaced dates, from the first snapshot or a year
 * ago up to `current`. Each list is newest first; a day without a snapshot repeats the one before.
 */
export function computeTrend(
  snapshotLists: readonly (readonly Snapshot[])[],
  converter: Converter,
  current: TrendPoint,
): TrendPoint[] {
  const firstDates = snapshotLists.flatMap((snapshots) => snapshots.at(-1)?.date ?? []);
  const [firstDate = current.date] = firstDates.sort();
  const earliestDate = addMonths(current.date, -TREND_MONTH_COUNT);
  const startDate = firstDate > earliestDate ? firstDate : earliestDate;
  const dayCount = getDaysBetween(startDate, current.date);
  const intervalCount = Math.min(dayCount, MAX_INTERVAL_COUNT);

  const pastPoints = Array.from({ length: intervalCount }, (_, index) => {
    const date = addDays(startDate, Math.round((index * dayCount) / intervalCount));
    const amounts = snapshotLists.flatMap((snapshots) => {
      const snapshot = snapshots.find((candidate) => candidate.date <= date);
      return snapshot ? convertTotals(snapshot.totals, converter) : [];
    });
    return { date, amount: sumAmounts(amounts) };
  });
  return [...pastPoints, current];
}
