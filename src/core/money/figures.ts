import type { CategoryId } from '../records/categories';
import type { RecordSummary } from '../records/record';
import { hasValue } from './subtotals';

/** A total of record values. */
export type ValueFigure =
  | { kind: 'netWorth' | 'owned' | 'owed' | 'liquid' }
  /** Without `category`, all investments. */
  | { kind: 'investments'; category?: CategoryId }
  | { kind: 'country'; country: string | null };

/** The one definition of which records a figure counts, for its total and for its list. */
export function isInFigure(summary: RecordSummary, figure: ValueFigure): boolean {
  if (!hasValue(summary)) return false;
  switch (figure.kind) {
    case 'netWorth':
      return true;
    case 'owned':
      return !summary.isLiability;
    case 'owed':
      return summary.isLiability === true;
    case 'liquid':
      return !summary.isLiability && summary.isLiquid === true;
    case 'investments':
      return (
        !summary.isLiability &&
        summary.isInvestment === true &&
        (figure.category ?? summary.category) === summary.category
      );
    case 'country':
      return (summary.country ?? null) === figure.country;
  }
}
