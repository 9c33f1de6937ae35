import { ValidationError } from '../errors';
import { addDays, addMonths, isCalendarDate } from './calendarDate';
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

/** Returns the first occurrence from `schedule.dueDate` on that is not in `paidDueDates`. */
export function skipPaidOccurrences(
  schedule: Schedule,
  paidDueDates: ReadonlySet<CalendarDate>,
): CalendarDate {
  const { recurrence } = schedule;
  let { dueDate } = schedule;
  if (recurrence === 'none') return dueDate;
  const anchorDay = schedule.anchorDay ?? Number(dueDate.slice(8));
  while (paidDueDates.has(dueDate)) {
    dueDate = getNextDueDate({ dueDate, recurrence, anchorDay });
  }
  return dueDate;
}
