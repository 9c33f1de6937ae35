import { catchValidationError } from '../../../tests/support/catchValidationError';
import { getDateOrder, parseDate, parseMonthYear } from './parseDate';

test.each([
  '2027-01-31',
  ' 2027/1/31 ',
  '20270131',
  '31012027',
  '2027-01-31T23:30:00-08:00',
  '2027-01-31 00:00:00',
  '31/01/2027',
  '1/31/2027',
  '1/31/27 12:00 AM',
  '31.1.27',
  '31-Jan-27',
  '31JAN2027',
  'Jan 31, 2027',
  'Sunday, 31st of January 2027',
  '31. Januar 2027',
  '31 de enero de 2027',
  '2027年1月31日',
  '٣١/٠١/٢٠٢٧',
])('reads "%s" without a known order', (text) => {
  expect(parseDate(text, null)).toBe('2027-01-31');
});

test.each([
  ['03/04/2027', 'dmy', '2027-04-03'],
  ['03/04/2027', 'mdy', '2027-03-04'],
  ['27/03/04', 'ymd', '2027-03-04'],
  ['13/04/2027', 'mdy', '2027-04-13'],
  ['04/04/2027', null, '2027-04-04'],
  ['5 Aug 85', null, '1985-08-05'],
  ['20112011', 'dmy', '2011-11-20'],
])('reads %s in order %s as %s', (text, order, expected) => {
  expect(parseDate(text, order)).toBe(expected);
});

test.each([
  ['03/04/2027', 'ambiguousDate'],
  ['31/12/55', 'ambiguousYear'],
  ['29/02/2027', 'nonexistentDate'],
  ['2027-13-01', 'nonexistentDate'],
  ['31/01', 'invalidDate'],
  ['46418', 'invalidDate'],
  ['31 Foo 2027', 'invalidDate'],
  ['31/01/202', 'invalidDate'],
  ['', 'invalidDate'],
])('rejects "%s" as %s', (text, expectedCode) => {
  expect(catchValidationError(() => parseDate(text, null)).code).toBe(expectedCode);
});

test.each([
  ['en-US', 'mdy'],
  ['en-GB', 'dmy'],
  ['en-IN', 'dmy'],
  ['ja-JP', 'ymd'],
  ['ar-EG', 'dmy'],
  ['th-TH', 'dmy'],
])('the order of %s is %s', (locale, expected) => {
  expect(getDateOrder(locale)).toBe(expected);
});

test.each(['08/29', '0829', '8 / 2029', '082029', '202908', '2029-08', 'Aug-29', 'August 2029'])(
  'reads the month "%s"',
  (text) => {
    expect(parseMonthYear(text)).toBe('2029-08');
  },
);

test.each(['13/29', '2029', '08', '01/08/2029'])('rejects the month "%s"', (text) => {
  expect(catchValidationError(() => parseMonthYear(text)).code).toBe('invalidMonthYear');
});
