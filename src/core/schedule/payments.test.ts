import { createTestVault } from '../../../tests/support/createTestVault';
import { getRecord } from '../records/readRecords';
import { patchRecord } from '../records/recordStore';
import { changeTimelineDate, markPaid, undoPayment } from './payments';

async function createBill(overrides = {}) {
  const bill = {
    category: 'bill',
    dueDate: '2027-01-31',
    recurrence: 'monthly',
    paymentAmount: '40',
    ...overrides,
  };
  const { session, recordIds } = await createTestVault({ records: [bill] });
  return { session, recordId: recordIds[0], readBill: () => getRecord(session, recordIds[0]) };
}

test('paying twice from 31 January gives 28 February, then 31 March', async () => {
  const { session, recordId, readBill } = await createBill();
  await markPaid(session, recordId, '2027-01-31');
  expect((await readBill()).dueDate).toBe('2027-02-28');
  await markPaid(session, recordId, '2027-02-28');
  expect((await readBill()).dueDate).toBe('2027-03-31');
});

test('a payment logs the amount and the day it was marked', async () => {
  const { session, recordId, readBill } = await createBill();
  await markPaid(session, recordId, '2027-01-31');
  expect((await readBill()).payments).toEqual([
    { dueDate: '2027-01-31', paidOn: '2027-03-15', amount: '40', currency: 'USD', isPaid: true },
  ]);
});

test('marking the same occurrence twice logs one payment', async () => {
  const { session, recordId, readBill } = await createBill();
  await Promise.all([1, 2].map(() => markPaid(session, recordId, '2027-01-31')));
  expect(await readBill()).toMatchObject({ dueDate: '2027-02-28', payments: [{ isPaid: true }] });
});

test('undo makes the occurrence due again', async () => {
  const { session, recordId, readBill } = await createBill();
  await markPaid(session, recordId, '2027-01-31');
  await undoPayment(session, recordId, '2027-01-31');
  expect(await readBill()).toMatchObject({ dueDate: '2027-01-31', payments: [{ isPaid: false }] });
});

test('a late write of an earlier due date skips the paid occurrences', async () => {
  const { session, recordId, readBill } = await createBill();
  await markPaid(session, recordId, '2027-01-31');
  await markPaid(session, recordId, '2027-02-28');
  await patchRecord(session, recordId, { dueDate: '2027-02-28' });
  expect((await readBill()).dueDate).toBe('2027-03-31');
});

test('a record without recurrence cannot be marked paid', async () => {
  const { session, recordId } = await createBill({ recurrence: 'none' });
  await expect(markPaid(session, recordId, '2027-01-31')).rejects.toMatchObject({
    code: 'notRecurring',
  });
});

test('a due date can be cleared', async () => {
  const { session, recordId, readBill } = await createBill({ recurrence: 'none' });
  await changeTimelineDate(session, { recordId }, null);
  expect(await readBill()).toMatchObject({ dueDate: null, anchorDay: null });
});

test('the expiry of a card is changed to a month', async () => {
  const { session, recordId, readBill } = await createBill({ category: 'creditCard' });
  await changeTimelineDate(session, { recordId, fieldKey: 'expiryDate' }, '2030-08-31');
  expect((await readBill()).fields).toEqual({ expiryDate: '2030-08' });
});
