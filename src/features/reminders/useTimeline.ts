import { useMemo } from 'react';

import { addDays } from '../../core/schedule/calendarDate';
import type { listTimeline, TimelineItem } from '../../core/schedule/timeline';
import type { CalendarDate } from '../../core/schedule/types';
import { useAppSelector } from '../../state/hooks';
import { useToday } from '../../state/useNow';
import { useSummaries } from '../../state/vaultHooks';

export const UPCOMING_DAY_COUNT = 30;

/** The timeline of the chosen scope, from `listItems` with an end date `dayCount` days ahead. */
export function useTimeline(
  listItems: typeof listTimeline,
  dayCount: number,
): {
  items: TimelineItem[];
  today: CalendarDate;
} {
  const summaries = useSummaries(useAppSelector((state) => state.session.scope));
  const today = useToday();
  const items = useMemo(
    () => listItems(summaries, today, addDays(today, dayCount)),
    [listItems, summaries, today, dayCount],
  );
  return { items, today };
}
