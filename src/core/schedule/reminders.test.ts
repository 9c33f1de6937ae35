import fc from 'fast-check';

import { runToCompletion } from '../computation';
import { addDays } from './calendarDate';
import { getNextDueDate } from './getNextDueDate';
import { listRemindersInSteps } from './reminders';

const TODAY = '2027-03-15';

function listReminders(summaries) {
  return runToCompletion(listRemindersInSteps(summaries, TODAY, false));
}

const schedule = fc.record({
  dueDate: fc.integer({ min: -900, max: 400 }).map((dayCount) => addDays(TODAY, dayCount)),
  recurrence: fc.constantFrom('weekly', 'monthly', 'quarterly', 'semiannual', 'yearly'),
  reminderOffsetsDays: fc.subarray([30, 7, 1, 0]),
});

/** Steps through every occurrence, with none of the shortcuts of `listRemindersInSteps`. */
function listExpectedDates({ dueDate, recurrence, reminderOffsetsDays }) {
  const anchorDay = Number(dueDate.slice(8));
  const dates = [];
  while (dueDate < '2029-01-01') {
    dates.push(...reminderOffsetsDays.map((offsetDays) => addDays(dueDate, -offsetDays)));
    dueDate = getNextDueDate({ dueDate, recurrence, anchorDay });
  }
  return dates;
}

test('lists the nearest reminders of any number of schedules, however overdue', () => {
  const selectNearest = (dates) =>
    dates.filter((date) => date > TODAY && date < '2028-12-01').slice(0, 300);
  fc.assert(
    fc.property(fc.array(schedule, { maxLength: 300, size: 'max' }), (schedules) => {
      const summaries = schedules.map((values, index) => ({ id: String(index), ...values }));
      const dates = listReminders(summaries).map(({ date }) => date);
      expect(selectNearest(dates)).toEqual(
        selectNearest(schedules.flatMap(listExpectedDates).sort()),
      );
    }),
    { seed: 5, numRuns: 25 },
  );
});

test('lists the reminders of an expiry many years ahead', () => {
  const timelineDates = [{ kind: 'expiry', date: '2036-07-01', fieldKey: 'expiryDate' }];
  const summary = { id: 'a', timelineDates, reminderOffsetsDays: [30] };
  expect(listReminders([summary])).toMatchObject([{ date: '2036-06-01' }]);
});
