import type { Converter } from '../../core/money/converter';
import { isInFigure } from '../../core/money/figures';
import { hasRecurringPayment, PAYMENTS_PER_YEAR } from '../../core/money/subtotals';
import type { RecordSummary } from '../../core/records/record';
import { memoizeByKey } from '../../core/text/memoizeByKey';
import type { BreakdownSection } from './createBreakdown';

const EXCLUDED_SECTION_LABEL = 'Left out: no exchange rate';

export interface BreakdownItem {
  key: string;
  sectionLabel: string;
  summary: RecordSummary;
  /** True where the record counts with its recurring payment, not its value. */
  isBill: boolean;
}

function estimateAmount(
  { value, paymentAmount, recurrence }: RecordSummary,
  isBill: boolean,
): number {
  return isBill && recurrence
    ? Number(paymentAmount) * PAYMENTS_PER_YEAR[recurrence]
    : Number(value);
}

/** The records without a rate, then each section's, largest first. Floats only decide the order. */
export function listBreakdownItems(
  summaries: readonly RecordSummary[],
  sections: readonly BreakdownSection[],
  converter: Converter,
): BreakdownItem[] {
  const getPrice = memoizeByKey(
    (currency) => converter.getRate(currency)?.price.toNumber() ?? null,
  );
  const excludedItems: BreakdownItem[] = [];
  const countedItems = sections.flatMap(({ label, source }) => {
    const isBill = source === 'bills';
    const items: (BreakdownItem & { sortValue: number })[] = [];
    for (const summary of summaries) {
      const isIncluded = isBill
        ? hasRecurringPayment(summary)
        : source.every((figure) => isInFigure(summary, figure));
      if (!isIncluded || !summary.currency) continue;
      const key = label + summary.id;
      const price = getPrice(summary.currency);
      if (price === null) {
        excludedItems.push({ key, sectionLabel: EXCLUDED_SECTION_LABEL, summary, isBill });
      } else {
        const sortValue = estimateAmount(summary, isBill) * price;
        items.push({ key, sectionLabel: label, summary, isBill, sortValue });
      }
    }
    return items.sort((left, right) => right.sortValue - left.sortValue);
  });
  return [...excludedItems, ...countedItems];
}
