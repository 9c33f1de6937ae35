import fc from 'fast-check';

import { catchValidationError } from '../../../tests/support/catchValidationError';
import { getNextDueDate, skipPaidOccurrences } from './getNextDueDate';

test.each([
  ['2027-01-31', 'monthly', 31, '2027-02-28'],
  ['2027-02-28', 'monthly', 31, '2027-03-31'],
  ['2028-01-31', 'monthly', null, '2028-02-29'],
  ['2027-02-28', 'monthly', 28, '2027-03-28'],
  ['2027-11-30', 'quarterly', 30, '2028-02-29'],
  ['2027-08-31', 'semiannual', 31, '2028-02-29'],
  ['2028-02-29', 'yearly', 29, '2029-02-28'],
  ['2031-02-28', 'yearly', 29, '2032-02-29'],
  ['2027-12-28', 'weekly', 28, '2028-01-04'],
])('advances %s %s with anchor day %s to %s', (dueDate, recurrence, anchorDay, expected) => {
  expect(getNextDueDate({ dueDate, recurrence, anchorDay })).toBe(expected);
});

test.each([
  ['2027-01-31', 'none', 'notRecurring'],
  ['2027-02-30', 'monthly', 'invalidDate'],
])('rejects %s with recurrence %s', (dueDate, recurrence, expectedCode) => {
  expect(catchValidationError(() => getNextDueDate({ dueDate, recurrence })).code).toBe(
    expectedCode,
  );
});

test('keeps the anchor day through any number of payments', () => {
  const steps = fc.constantFrom(
    ['monthly', 1],
    ['quarterly', 3],
    ['semiannual', 6],
    ['yearly', 12],
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 31 }),
      steps,
      fc.nat(120),
      (anchorDay, [recurrence, monthCount], paymentCount) => {
        let dueDate = `2027-01-${String(anchorDay).padStart(2, '0')}`;
        for (let index = 0; index < paymentCount; index++) {
          dueDate = getNextDueDate({ dueDate, recurrence, anchorDay });
        }
        const expected = new Date(Date.UTC(2027, paymentCount * monthCount + 1, 0));
        expected.setUTCDate(Math.min(anchorDay, expected.getUTCDate()));
        expect(dueDate).toBe(expected.toISOString().slice(0, 10));
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

describe('skipPaidOccurrences', () => {
  const schedule = { dueDate: '2027-01-31', recurrence: 'monthly', anchorDay: null };

  test('returns 31 March after January and February are paid', () => {
    expect(skipPaidOccurrences(schedule, new Set(['2027-01-31', '2027-02-28']))).toBe('2027-03-31');
  });

  test('stops at an unpaid occurrence before a paid one', () => {
    expect(skipPaidOccurrences(schedule, new Set(['2027-01-31', '2027-03-31']))).toBe('2027-02-28');
  });

  test('keeps a due date that does not recur', () => {
    expect(skipPaidOccurrences({ ...schedule, recurrence: 'none' }, new Set(['2027-01-31']))).toBe(
      '2027-01-31',
    );
  });
});
