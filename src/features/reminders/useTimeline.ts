import { useCallback } from 'react';

import { addDays } from '../../core/schedule/calendarDate';
import type { listTimelineInSteps, TimelineItem } from '../../core/schedule/timeline';
import type { CalendarDate } from '../../core/schedule/types';
import { useAppSelector } from '../../state/hooks';
import { useComputation } from '../../state/useComputation';
import { useToday } from '../../state/useNow';
import { useSummaries } from '../../state/vaultHooks';

export const UPCOMING_DAY_COUNT = 30;

const NO_ITEMS: TimelineItem[] = [];

/** The timeline of the chosen scope, from `listItems` with an end date `dayCount` days ahead. */
export function useTimeline(
  listItems: typeof listTimelineInSteps,
  dayCount: number,
): {
  items: TimelineItem[];
  today: CalendarDate;
  /** `items` is then an earlier result, or empty. */
  isPending: boolean;
} {
  const summaries = useSummaries(useAppSelector((state) => state.session.scope));
  const today = useToday();
  const compute = useCallback(
    () => listItems(summaries, today, addDays(today, dayCount)),
    [listItems, summaries, today, dayCount],
  );
  const { data: items = NO_ITEMS, isPending } = useComputation(compute);
  return { items, today, isPending };
}
