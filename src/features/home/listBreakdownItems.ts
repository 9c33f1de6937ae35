import { sortByKeyInSteps } from '../../core/collections';
import { forEachInSteps, type Computation } from '../../core/computation';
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

function estimateAmount({ summary, isBill }: BreakdownItem): number {
  const { value, paymentAmount, recurrence } = summary;
  return isBill && recurrence
    ? Number(paymentAmount) * PAYMENTS_PER_YEAR[recurrence]
    : Number(value);
}

function isInSection(summary: RecordSummary, { source }: BreakdownSection): boolean {
  if (source === 'bills') return hasRecurringPayment(summary);
  return source.every((figure) => isInFigure(summary, figure));
}

/** The records without a rate, then each section's, largest first. Floats only decide the order. */
export function* listBreakdownItemsInSteps(
  summaries: readonly RecordSummary[],
  sections: readonly BreakdownSection[],
  converter: Converter,
): Computation<BreakdownItem[]> {
  const getPrice = memoizeByKey((currency) => converter.getRate(currency)?.price.toNumber() ?? 0);
  const getSortKey = (item: BreakdownItem): number =>
    -estimateAmount(item) * getPrice(item.summary.currency ?? '');
  const excludedItems: BreakdownItem[] = [];
  const itemLists: BreakdownItem[][] = [];
  for (const section of sections) {
    const { label, source } = section;
    const items: BreakdownItem[] = [];
    yield* forEachInSteps(summaries, (summary) => {
      if (!summary.currency || !isInSection(summary, section)) return;
      const hasRate = converter.getRate(summary.currency) !== null;
      (hasRate ? items : excludedItems).push({
        key: label + summary.id,
        sectionLabel: hasRate ? label : EXCLUDED_SECTION_LABEL,
        summary,
        isBill: source === 'bills',
      });
    });
    itemLists.push(yield* sortByKeyInSteps(items, getSortKey));
  }
  return excludedItems.concat(...itemLists);
}
