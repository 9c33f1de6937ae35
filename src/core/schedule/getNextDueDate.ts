import { ValidationError } from '../errors';
import {
  addDays,
  addMonths,
  getDayOfMonth,
  getDaysBetween,
  isCalendarDate,
  splitCalendarDate,
} from './calendarDate';
import type { CalendarDate, Recurrence } from './types';

export interface Schedule {
  dueDate: CalendarDate;
  recurrence: Recurrence;
  /** The intended day of the month; by default the day of `dueDate`. */
  anchorDay?: number | null;
}

const MONTHS_PER_STEP = { monthly: 1, quarterly: 3, semiannual: 6, yearly: 12 };

export function getNextDueDate({ dueDate, recurrence, anchorDay }: Schedule): CalendarDate {
  if (!isCalendarDate(dueDate)) {
    throw new ValidationError('invalidDate', 'dueDate must be an existing date as YYYY-MM-DD');
  }
  if (recurrence === 'none') {
    throw new ValidationError('notRecurring', 'recurrence "none" has no next due date');
  }
  if (recurrence === 'weekly') return addDays(dueDate, 7);
  return addMonths(dueDate, MONTHS_PER_STEP[recurrence], anchorDay);
}

/** Advances `dueDate` by whole steps in constant time, to at most two steps before `date`. */
export function getOccurrenceBefore(
  { dueDate, recurrence, anchorDay }: Schedule,
  date: CalendarDate,
): CalendarDate {
  if (recurrence === 'none' || dueDate >= date) return dueDate;
  if (recurrence === 'weekly') {
    const dayCount = getDaysBetween(dueDate, date) - 1;
    return addDays(dueDate, dayCount - (dayCount % 7));
  }
  const [start, end] = [splitCalendarDate(dueDate), splitCalendarDate(date)];
  const monthCount = (end.year - start.year) * 12 + end.month - start.month - 1;
  if (monthCount <= 0) return dueDate;
  return addMonths(dueDate, monthCount - (monthCount % MONTHS_PER_STEP[recurrence]), anchorDay);
}

/** Returns the first occurrence from `schedule.dueDate` on that is not in `paidDueDates`. */
export function skipPaidOccurrences(
  schedule: Schedule,
  paidDueDates: ReadonlySet<CalendarDate>,
): CalendarDate {
  const { recurrence } = schedule;
  let { dueDate } = schedule;
  if (recurrence === 'none') return dueDate;
  const anchorDay = schedule.anchorDay ?? getDayOfMonth(dueDate);
  while (paidDueDates.has(dueDate)) {
    dueDate = getNextDueDate({ dueDate, recurrence, anchorDay });
  }
  return dueDate;
}
