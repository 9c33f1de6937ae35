/** @jest-environment ./tests/support/jest/TimeZoneEnvironment.js */
import { getMonthEndDate, toLocalTimeMs } from './calendarDate';
import {
  formatDateParts,
  formatDateTime,
  formatLongDate,
  formatMonthYear,
  formatRelativeDate,
  formatShortDate,
  formatTimeAgo,
} from './formatDate';

test.each(['America/Los_Angeles', 'Asia/Kolkata'])(
  'shows a due date as the same day in %s',
  (timeZone) => {
    setTimeZone(timeZone);
    expect(formatLongDate('2027-03-01', 'en-GB')).toBe('1 March 2027');
  },
);

test.each([
  ['America/Los_Angeles', '28 Feb 2027, 18:00'],
  ['Australia/Sydney', '1 Mar 2027, 13:00'],
])('shows an instant in the local time of %s', (timeZone, expected) => {
  setTimeZone(timeZone);
  expect(formatDateTime(Date.UTC(2027, 2, 1, 2), 'en-GB')).toBe(expected);
});

test('counts whole days across a daylight saving change', () => {
  setTimeZone('Europe/London');
  expect(formatRelativeDate('2027-03-30', '2027-03-23')).toBe('in 7 days');
});

test('joins the date and the time', () => {
  expect(formatDateTime(toLocalTimeMs('2027-03-01', 14), 'en-GB')).toBe('1 Mar 2027, 14:00');
});

test.each([
  ['2027-12-31', 'Mar 1'],
  ['2026-12-31', 'Mar 1, 2027'],
])('shows the year only when it is not that of %s', (today, expected) => {
  expect(formatShortDate('2027-03-01', 'en-US', today)).toBe(expected);
});

test('splits a date into month and day', () => {
  expect(formatDateParts('2027-03-01', 'en-US')).toEqual({ month: 'Mar', day: '1' });
});

test('names a month and year', () => {
  expect(formatMonthYear('2027-03', 'en-US')).toBe('March 2027');
});

test('finds the last day of a leap February', () => {
  expect(getMonthEndDate('2028-02')).toBe('2028-02-29');
});

test.each([
  ['2027-03-01', 'today'],
  ['2027-03-02', 'tomorrow'],
  ['2027-03-04', 'in 3 days'],
  ['2027-02-28', '1 day late'],
  ['2027-02-27', '2 days late'],
  ['2027-09-01', 'in 6 months'],
  ['2030-04-01', 'in 3 years'],
])('describes %s from 1 March as "%s"', (date, expected) => {
  expect(formatRelativeDate(date, '2027-03-01')).toBe(expected);
});

test.each([
  [-5, 'just now'],
  [1, '1 minute ago'],
  [150, '2 hours ago'],
  [1500, 'yesterday'],
  [4320, '3 days ago'],
])('describes %d minutes ago as "%s"', (minuteCount, expected) => {
  const nowMs = toLocalTimeMs('2027-03-01', 12);
  expect(formatTimeAgo(nowMs - minuteCount * 60_000, nowMs)).toBe(expected);
});
