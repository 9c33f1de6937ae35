import { ValidationError } from '../errors';
import { memoizeByKey } from '../text/memoizeByKey';
import { normalizeDigits } from '../text/normalizeDigits';
import { normalizeText } from '../text/normalizeText';
import { createCalendarDate, isCalendarDate } from './calendarDate';
import { findMonthByName } from './monthNames';
import type { CalendarDate } from './types';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

const MAX_TEXT_LENGTH = 100;
// A two-digit year between these bounds could be a birth year or the end of a mortgage.
const LAST_SHORT_YEAR_IN_2000S = 39;
const FIRST_SHORT_YEAR_IN_1900S = 70;

const TIME_PATTERN =
  /(t|,? (at )?)\d{1,2}:\d{2}(:\d{2}(\.\d+)?)? ?([ap]m)? ?(z|utc|gmt)?([+-]\d{2}:?\d{2})?$/;
const WEEKDAY_PATTERN = /^(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b/;
const FILLER_PATTERN = /(\d)(?:st|nd|rd|th|er)\b|\b(?:of|de)\b/g;
const COMPACT_MONTH_YEAR_PATTERN = /^((?:19|20)\d{2}|\d{2})(\d{2}|\d{4})$/;

export const getDateOrder = memoizeByKey((locale): DateOrder => {
  const formatter = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'numeric',
    year: 'numeric',
    calendar: 'gregory',
    timeZone: 'UTC',
  });
  const sample = normalizeDigits(formatter.format(Date.UTC(2033, 10, 22)));
  if (sample.indexOf('22') < sample.indexOf('11')) return 'dmy';
  return sample.indexOf('33') < sample.indexOf('11') ? 'ymd' : 'mdy';
});

/** Splits `text` into numbers and words, without any weekday, time or ordinal suffix. */
function splitTokens(text: string): string[] {
  if (text.trim().length > MAX_TEXT_LENGTH) return [];
  const dateText = normalizeText(normalizeDigits(text))
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(FILLER_PATTERN, '$1');
  return dateText.match(/\d+|[^\d ./,'年月日-]+/g) ?? [];
}

function splitCompactDate(digits: string, order: DateOrder | null): string[] {
  if (/^(19|20)\d{2}(0[1-9]|1[0-2])/.test(digits) || order === 'ymd') {
    return [digits.slice(0, 4), digits.slice(4, 6), digits.slice(6)];
  }
  return [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4)];
}

function isNumeric(token: string): boolean {
  return /^\d+$/.test(token);
}

function readMonth(token: string): number {
  return isNumeric(token) ? Number(token) : (findMonthByName(token) ?? NaN);
}

function readYear(token: string): number {
  if (!/^\d{2}$/.test(token)) return /^\d{4}$/.test(token) ? Number(token) : NaN;
  const shortYear = Number(token);
  if (shortYear <= LAST_SHORT_YEAR_IN_2000S) return 2000 + shortYear;
  if (shortYear >= FIRST_SHORT_YEAR_IN_1900S) return 1900 + shortYear;
  throw new ValidationError('ambiguousYear', 'The two-digit year does not determine a century');
}

function resolveOrder(
  first: string,
  second: string,
  third: string,
  order: DateOrder | null,
): DateOrder {
  if (!isNumeric(first)) return 'mdy';
  if (first.length === 4) return 'ymd';
  if (!isNumeric(second)) return 'dmy';
  if (order === 'ymd' && third.length <= 2) return 'ymd';
  if (Number(first) > 12 || Number(first) === Number(second)) return 'dmy';
  if (Number(second) > 12) return 'mdy';
  if (order === 'dmy' || order === 'mdy') return order;
  throw new ValidationError('ambiguousDate', 'order is required to distinguish day from month');
}

/**
 * Reads a date as people type it or spreadsheets save it, ignoring any time of day. `order`
 * applies only where the text is ambiguous; without it such text throws `ambiguousDate`.
 */
export function parseDate(text: string, order: DateOrder | null = null): CalendarDate {
  if (isCalendarDate(text)) return text;
  const rawTokens = splitTokens(text);
  const isCompact = /^\d{8}$/.test(rawTokens.join(' '));
  const tokens = isCompact ? splitCompactDate(rawTokens.join(''), order) : rawTokens;
  if (tokens.length !== 3) {
    throw new ValidationError('invalidDate', 'text must hold a day, a month and a year');
  }

  const [first = '', second = '', third = ''] = tokens;
  const { year, month, day } = {
    dmy: { day: first, month: second, year: third },
    mdy: { month: first, day: second, year: third },
    ymd: { year: first, month: second, day: third },
  }[resolveOrder(first, second, third, order)];
  const date = createCalendarDate({
    year: readYear(year),
    month: readMonth(month),
    day: Number(day),
  });
  if (isCalendarDate(date)) return date;
  throw new ValidationError(
    date.includes('NaN') ? 'invalidDate' : 'nonexistentDate',
    'text is not an existing date',
  );
}

/** Reads "03/27", "0327", "3/2027", "2027-03" or "March 2027" as YYYY-MM. */
export function parseMonthYear(text: string): string {
  const rawTokens = splitTokens(text);
  const tokens = COMPACT_MONTH_YEAR_PATTERN.exec(rawTokens.join(' '))?.slice(1) ?? rawTokens;
  const [first = '', second = ''] = tokens;
  const [month, year] = /^\d{4}$/.test(first) ? [second, first] : [first, second];
  // Month-and-year fields hold expiry dates, so a two-digit year is in this century.
  const monthStart = createCalendarDate({
    year: readYear(year.length === 2 ? `20${year}` : year),
    month: readMonth(month),
    day: 1,
  });
  if (tokens.length !== 2 || !isCalendarDate(monthStart)) {
    throw new ValidationError('invalidMonthYear', 'text must hold a month and a year');
  }
  return monthStart.slice(0, 7);
}
