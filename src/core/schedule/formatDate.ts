import { MINUTE_MS } from '../durations';
import { formatCount } from '../text/formatCount';
import { memoizeByKey } from '../text/memoizeByKey';
import { getDayOfMonth, getDaysBetween, toCalendarDate, toUtcTimeMs } from './calendarDate';
import { getDateOrder } from './parseDate';
import type { CalendarDate, Recurrence } from './types';

const MAX_DAYS_SHOWN_AS_DAYS = 60;
const AVERAGE_DAYS_PER_MONTH = 30.4375;

export const RECURRENCE_LABELS: Record<Recurrence, string> = {
  none: 'Does not repeat',
  weekly: 'Weekly',
  monthly: 'Monthly',
  quarterly: 'Quarterly',
  semiannual: 'Every 6 months',
  yearly: 'Yearly',
};

// Every formatter uses UTC: a cached local formatter would keep its zone after the device's changes.
function createFormatterLookup(
  options: Intl.DateTimeFormatOptions,
): (locale: string) => Intl.DateTimeFormat {
  return memoizeByKey(
    (locale) =>
      new Intl.DateTimeFormat(locale, { ...options, calendar: 'gregory', timeZone: 'UTC' }),
  );
}

const getLongFormatter = createFormatterLookup({ day: 'numeric', month: 'long', year: 'numeric' });
const getShortFormatter = createFormatterLookup({
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const getMonthDayFormatter = createFormatterLookup({ day: 'numeric', month: 'short' });
const getMonthFormatter = createFormatterLookup({ month: 'short' });
const getMonthYearFormatter = createFormatterLookup({ month: 'long', year: 'numeric' });
const getTimeFormatter = createFormatterLookup({ hour: 'numeric', minute: '2-digit' });

/** "1 March 2027". */
export function formatLongDate(date: CalendarDate, locale: string): string {
  return getLongFormatter(locale).format(toUtcTimeMs(date));
}

/** "1 Mar 2027", or "1 Mar" when `today` is given and falls in the same year. */
export function formatShortDate(date: CalendarDate, locale: string, today?: CalendarDate): string {
  const isCurrentYear = today?.slice(0, 4) === date.slice(0, 4);
  return (isCurrentYear ? getMonthDayFormatter : getShortFormatter)(locale).format(
    toUtcTimeMs(date),
  );
}

/** "01/03/2027" in the locale's order, which `parseDate` reads back. */
export function formatNumericDate(date: CalendarDate, locale: string): string {
  const [year, month, day] = date.split('-');
  const order = getDateOrder(locale);
  if (order === 'ymd') return date;
  return order === 'dmy' ? `${day}/${month}/${year}` : `${month}/${day}/${year}`;
}

/** `{ month: "Mar", day: "1" }`, for a calendar tile. */
export function formatDateParts(
  date: CalendarDate,
  locale: string,
): { month: string; day: string } {
  return {
    month: getMonthFormatter(locale).format(toUtcTimeMs(date)),
    day: String(getDayOfMonth(date)),
  };
}

/** "March 2027", from YYYY-MM or a calendar date. */
export function formatMonthYear(monthYear: string, locale: string): string {
  return getMonthYearFormatter(locale).format(toUtcTimeMs(`${monthYear.slice(0, 7)}-01`));
}

/** "9:41 AM", in the device's time zone. */
export function formatTime(timeMs: number, locale: string): string {
  const offsetMs = new Date(timeMs).getTimezoneOffset() * MINUTE_MS;
  return getTimeFormatter(locale).format(timeMs - offsetMs);
}

/** "1 Mar 2027, 9:41", in the device's time zone. */
export function formatDateTime(timeMs: number, locale: string): string {
  return `${formatShortDate(toCalendarDate(timeMs), locale)}, ${formatTime(timeMs, locale)}`;
}

function formatDaySpan(dayCount: number): string {
  if (dayCount <= MAX_DAYS_SHOWN_AS_DAYS) return formatCount(dayCount, 'day');
  const monthCount = Math.round(dayCount / AVERAGE_DAYS_PER_MONTH);
  if (monthCount < 24) return formatCount(monthCount, 'month');
  return formatCount(Math.floor(monthCount / 12), 'year');
}

/** "today", "tomorrow", "in 3 days", "2 days late", or "2 days ago" with `pastSuffix` "ago". */
export function formatRelativeDate(
  date: CalendarDate,
  today: CalendarDate,
  pastSuffix: 'late' | 'ago' = 'late',
): string {
  const dayCount = getDaysBetween(today, date);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  return dayCount > 0
    ? `in ${formatDaySpan(dayCount)}`
    : `${formatDaySpan(-dayCount)} ${pastSuffix}`;
}

/** "just now", "5 minutes ago", "2 hours ago", "yesterday", "3 days ago". */
export function formatTimeAgo(timeMs: number, nowMs: number): string {
  const minuteCount = Math.floor((nowMs - timeMs) / MINUTE_MS);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${formatCount(minuteCount, 'minute')} ago`;
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = getDaysBetween(toCalendarDate(timeMs), toCalendarDate(nowMs));
  if (hourCount < 24 || dayCount === 0) return `${formatCount(hourCount, 'hour')} ago`;
  return dayCount === 1 ? 'yesterday' : `${formatDaySpan(dayCount)} ago`;
}
