import { useCallback } from 'react';

import { useLocale } from '../../components/componentContext';
import { filterInSteps } from '../../core/computation';
import { formatMoney } from '../../core/money/formatMoney';
import { addDays } from '../../core/schedule/calendarDate';
import { sumAmountsDueInSteps } from '../../core/schedule/sumAmountsDue';
import type { TimelineItem } from '../../core/schedule/timeline';
import type { CalendarDate } from '../../core/schedule/types';
import { useComputation } from '../../state/useComputation';
import { useConverter } from '../../state/useRates';
import { UPCOMING_DAY_COUNT } from './useTimeline';

const NOTHING_DUE_CAPTION = 'Payments, renewals and expiries';

/** Null while the amount is being added up. */
export function useAmountDueCaption(
  items: readonly TimelineItem[],
  today: CalendarDate,
): string | null {
  const converter = useConverter();
  const locale = useLocale();
  const describeAmountDue = useCallback(
    function* () {
      if (!converter) return NOTHING_DUE_CAPTION;
      const endDate = addDays(today, UPCOMING_DAY_COUNT);
      const upcoming = yield* filterInSteps(items, ({ date }) => date >= today && date <= endDate);
      const { total, isComplete } = yield* sumAmountsDueInSteps(upcoming, converter);
      if (total.eq(0)) return NOTHING_DUE_CAPTION;
      const amount = formatMoney(total, converter.currency, locale);
      const caption = `${amount} due in the next ${UPCOMING_DAY_COUNT} days`;
      return isComplete ? caption : `${caption}, plus amounts without an exchange rate`;
    },
    [items, today, converter, locale],
  );
  const { data = null, isPending } = useComputation(describeAmountDue);
  return isPending ? null : data;
}
