import { sortByKeyInSteps } from '../collections';
import { filterInSteps, forEachInSteps, type Computation } from '../computation';
import type { RecordSummary } from '../records/record';
import { getDayOfMonth } from './calendarDate';
import { getNextDueDate, getOccurrenceBefore } from './getNextDueDate';
import type { CalendarDate } from './types';

export interface TimelineItem {
  /** Unique among all items, and free of record text. */
  id: string;
  summary: RecordSummary;
  date: CalendarDate;
  /** `deadline` is a due date that neither recurs nor has an amount. */
  kind: 'payment' | 'deadline' | 'renewal' | 'expiry';
  /** The template field that holds the date; absent for the record's due date. */
  fieldKey?: string;
  /** In the record's currency. */
  amount?: string;
  /** True for the first unpaid occurrence of a recurring payment. */
  isPayable: boolean;
}

/** The first unpaid occurrence, however late, then the unpaid ones from `today` to `endDate`. */
function listDueDates(
  { dueDate, recurrence, anchorDay, paidDueDates }: RecordSummary,
  today: CalendarDate,
  endDate: CalendarDate,
): CalendarDate[] {
  if (!dueDate) return [];
  const dates = [dueDate];
  if (!recurrence) return dates;
  const schedule = { dueDate, recurrence, anchorDay: anchorDay ?? getDayOfMonth(dueDate) };
  schedule.dueDate = getOccurrenceBefore(schedule, today);
  while (schedule.dueDate < endDate) {
    const date = (schedule.dueDate = getNextDueDate(schedule));
    if (date >= today && date <= endDate && !paidDueDates?.includes(date)) dates.push(date);
  }
  return dates;
}

/** `projectionEndDate` limits only the repeats of a recurring payment. */
export function listRecordTimeline(
  summary: RecordSummary,
  today: CalendarDate,
  projectionEndDate: CalendarDate,
): TimelineItem[] {
  const { id, dueDate, recurrence, paymentAmount, timelineDates = [] } = summary;
  const items: TimelineItem[] = listDueDates(summary, today, projectionEndDate).map((date) => ({
    id: `${id}/due/${date}`,
    summary,
    date,
    kind: recurrence || paymentAmount ? 'payment' : 'deadline',
    amount: paymentAmount,
    isPayable: recurrence !== undefined && date === dueDate,
  }));
  for (const { kind, date, fieldKey } of timelineDates) {
    // A premium that is due on the renewal date is one event, not two.
    const premium =
      kind === 'renewal' && items.find((item) => item.date === date && !item.fieldKey);
    if (premium) premium.kind = 'renewal';
    else items.push({ id: `${id}/${fieldKey}`, summary, date, kind, fieldKey, isPayable: false });
  }
  return items;
}

/** Every overdue and upcoming item, earliest first. */
export function* listTimelineInSteps(
  summaries: readonly RecordSummary[],
  today: CalendarDate,
  projectionEndDate: CalendarDate,
): Computation<TimelineItem[]> {
  const items: TimelineItem[] = [];
  yield* forEachInSteps(summaries, (summary) => {
    if (!hasTimelineDate(summary)) return;
    items.push(...listRecordTimeline(summary, today, projectionEndDate));
  });
  return yield* sortByKeyInSteps(items, ({ date }) => date);
}

/** The overdue items and those up to `endDate`, earliest first. */
export function* listTimelineUntilInSteps(
  summaries: readonly RecordSummary[],
  today: CalendarDate,
  endDate: CalendarDate,
): Computation<TimelineItem[]> {
  const nearSummaries = yield* filterInSteps(summaries, (summary) =>
    hasTimelineDateUntil(summary, endDate),
  );
  const items = yield* listTimelineInSteps(nearSummaries, today, endDate);
  return yield* filterInSteps(items, ({ date }) => date <= endDate);
}

export function hasTimelineDateUntil(
  { dueDate, timelineDates }: RecordSummary,
  endDate: CalendarDate,
): boolean {
  if (dueDate !== undefined && dueDate <= endDate) return true;
  return timelineDates !== undefined && timelineDates.some(({ date }) => date <= endDate);
}

export function hasTimelineDate({ dueDate, timelineDates }: RecordSummary): boolean {
  return dueDate !== undefined || timelineDates !== undefined;
}
