import { runToCompletion } from '../computation';
import { createConverter } from '../money/converter';
import { sumAmountsDueInSteps } from './sumAmountsDue';
import { listTimelineInSteps } from './timeline';

const TODAY = '2027-01-11';

function listItems(...summaries) {
  const completeSummaries = summaries.map((summary, index) => ({ id: `r${index}`, ...summary }));
  return runToCompletion(listTimelineInSteps(completeSummaries, TODAY, '2027-03-31'));
}

const listDates = (summary) => listItems(summary).map(({ date }) => date);

test('a monthly payment repeats on its anchor day', () => {
  expect(listDates({ dueDate: '2027-01-31', recurrence: 'monthly', anchorDay: 31 })).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
  ]);
});

test('a long overdue payment shows once, then from today on', () => {
  expect(listDates({ dueDate: '2025-01-20', recurrence: 'quarterly' })).toEqual([
    '2025-01-20',
    '2027-01-20',
  ]);
});

test('only the first unpaid occurrence can be marked paid', () => {
  const items = listItems({ dueDate: '2027-02-15', recurrence: 'monthly' });
  expect(items.map(({ isPayable }) => isPayable)).toEqual([true, false]);
});

test('a due date without recurrence cannot be marked paid', () => {
  expect(listItems({ dueDate: '2027-02-15', paymentAmount: '5' })).toMatchObject([
    { isPayable: false },
  ]);
});

test('an occurrence that is already paid is skipped', () => {
  const summary = { dueDate: '2027-01-15', recurrence: 'monthly', paidDueDates: ['2027-02-15'] };
  expect(listDates(summary)).toEqual(['2027-01-15', '2027-03-15']);
});

test('expiries of different records interleave with payments by date', () => {
  const expiry = {
    timelineDates: [{ kind: 'expiry', date: '2027-01-01', fieldKey: 'expiryDate' }],
  };
  expect(listItems({ dueDate: '2027-01-20' }, expiry).map(({ kind }) => kind)).toEqual([
    'expiry',
    'deadline',
  ]);
});

test('a premium due on the renewal date is one item', () => {
  const timelineDates = [{ kind: 'renewal', date: '2027-01-22', fieldKey: 'renewalDate' }];
  const items = listItems({
    dueDate: '2027-01-22',
    recurrence: 'yearly',
    paymentAmount: '9',
    timelineDates,
  });
  expect(items).toMatchObject([{ kind: 'renewal', amount: '9', isPayable: true }]);
});

test('the amount due converts currencies and flags one without a rate', () => {
  const table = { base: 'EUR', rates: { USD: '1.10' }, fetchedAt: 0 };
  const items = listItems(
    ...['USD', 'EUR', 'ISK'].map((currency) => ({
      dueDate: TODAY,
      paymentAmount: '100',
      currency,
    })),
  );
  const { total, isComplete } = runToCompletion(
    sumAmountsDueInSteps(items, createConverter({ table, manualRates: [] }, 'USD')),
  );
  expect([total.toString(), isComplete]).toEqual(['210', false]);
});
