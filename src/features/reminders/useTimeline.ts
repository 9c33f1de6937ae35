import { useMemo } from 'react';

import { addDays } from '../../core/schedule/calendarDate';
import { listTimeline, type TimelineItem } from '../../core/schedule/timeline';
import type { CalendarDate } from '../../core/schedule/types';
import { useAppSelector } from '../../state/hooks';
import { useToday } from '../../state/useNow';
import { useSummaries } from '../../state/vaultHooks';

export const UPCOMING_DAY_COUNT = 30;

/** The timeline of the chosen scope, with payments repeated for `projectionDayCount` days. */
export function useTimeline(projectionDayCount: number): {
  items: TimelineItem[];
  today: CalendarDate;
} {
  const summaries = useSummaries(useAppSelector((state) => state.session.scope));
  const today = useToday();
  const items = useMemo(
    () => listTimeline(summaries, today, addDays(today, projectionDayCount)),
    [summaries, today, projectionDayCount],
  );
  return { items, today };
}
