import { DAY_MS } from '../durations';
import type { CalendarDate } from './types';

// Calendar arithmetic runs in UTC, where every day has 24 hours.

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8, 10));
}

export function splitCalendarDate(date: CalendarDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: getDayOfMonth(date),
  };
}

export function createCalendarDate({ year, month, day }: DateParts): CalendarDate {
  return `${year}-${month < 10 ? '0' : ''}${month}-${day < 10 ? '0' : ''}${day}`;
}

export function getDaysInMonth(year: number, month: number): number {
  return (Date.UTC(year, month, 1) - Date.UTC(year, month - 1, 1)) / DAY_MS;
}

/** True for an existing date from the year 1000 to 9999, written as YYYY-MM-DD. */
export function isCalendarDate(text: string): boolean {
  if (!/^[1-9]\d{3}-\d{2}-\d{2}$/.test(text)) return false;
  const { year, month, day } = splitCalendarDate(text);
  return month >= 1 && month <= 12 && day >= 1 && day <= getDaysInMonth(year, month);
}

/** The date at `timeMs` in the device's time zone. */
export function toCalendarDate(timeMs: number): CalendarDate {
  const time = new Date(timeMs);
  return createCalendarDate({
    year: time.getFullYear(),
    month: time.getMonth() + 1,
    day: time.getDate(),
  });
}

/** The instant at which `date` reaches `hour` o'clock in the device's time zone. */
export function toLocalTimeMs(date: CalendarDate, hour = 0): number {
  const { year, month, day } = splitCalendarDate(date);
  return new Date(year, month - 1, day, hour).getTime();
}

export function toUtcTimeMs(date: CalendarDate): number {
  const { year, month, day } = splitCalendarDate(date);
  return Date.UTC(year, month - 1, day);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(toUtcTimeMs(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Lands on `anchorDay` (by default the day of `date`), or on the last day of a shorter month. */
export function addMonths(
  date: CalendarDate,
  monthCount: number,
  anchorDay?: number | null,
): CalendarDate {
  const start = splitCalendarDate(date);
  const monthIndex = start.year * 12 + start.month - 1 + monthCount;
  const year = Math.floor(monthIndex / 12);
  const month = (monthIndex % 12) + 1;
  const day = Math.min(anchorDay ?? start.day, getDaysInMonth(year, month));
  return createCalendarDate({ year, month, day });
}

/** Negative when `endDate` is before `startDate`. */
export function getDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (toUtcTimeMs(endDate) - toUtcTimeMs(startDate)) / DAY_MS;
}

/** The last day of a month given as YYYY-MM, which is when a card expires. */
export function getMonthEndDate(monthYear: string): CalendarDate {
  return addMonths(`${monthYear}-01`, 0, 31);
}
