/** A date without a time zone, as YYYY-MM-DD. */
export type CalendarDate = string;

export const RECURRENCES = [
  'none',
  'weekly',
  'monthly',
  'quarterly',
  'semiannual',
  'yearly',
] as const;

export type Recurrence = (typeof RECURRENCES)[number];
