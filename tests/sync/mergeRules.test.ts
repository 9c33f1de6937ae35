import { DAY_MS } from '../../src/core/durations';
import { getRecord } from '../../src/core/records/readRecords';
import { patchRecord, updateRecord } from '../../src/core/records/recordStore';
import { markPaid } from '../../src/core/schedule/payments';
import { listConflicts } from '../../src/core/sync/conflictReview';
import { hasClockWarning } from '../../src/core/sync/syncResults';
import { createPairedVaults, syncVaults } from '../support/createPairedVaults';

test('saves only the title when notes arrive while it is being edited', async () => {
  const { first, second, recordIds } = await createPairedVaults({ records: [{}] });
  const base = await getRecord(first.session, recordIds[0]);
  await patchRecord(second.session, base.id, { fields: { notes: 'From Ravi' } });
  await syncVaults(first.vault, second.vault);

  await updateRecord(first.session, base.id, { base, edited: { ...base, title: 'Savings' } });

  expect(await getRecord(first.session, base.id)).toMatchObject({
    title: 'Savings',
    fields: { notes: 'From Ravi' },
  });
});

test('lets a later edit win over a clock that is a year ahead, with a warning', async () => {
  const { first, second, recordIds } = await createPairedVaults({ records: [{}] });
  first.services.clock.advanceTime(365 * DAY_MS);
  await patchRecord(first.session, recordIds[0], { value: '100' });
  await syncVaults(second.vault, first.vault);
  await patchRecord(second.session, recordIds[0], { value: '200' });

  const result = await syncVaults(second.vault, first.vault);

  expect(hasClockWarning(result)).toBe(true);
  for (const { session } of [first, second])
    expect((await getRecord(session, recordIds[0])).value).toBe('200');
});

test('schedules from the due date that won, not from the day of the one that lost', async () => {
  const bill = { category: 'bill', dueDate: '2027-01-15', recurrence: 'monthly' } as const;
  const { first, second, recordIds } = await createPairedVaults({ records: [bill] });
  await patchRecord(first.session, recordIds[0], { dueDate: '2027-01-20', anchorDay: 20 });
  second.services.clock.advanceTime(1_000);
  await patchRecord(second.session, recordIds[0], { dueDate: '2027-02-15' });
  await syncVaults(first.vault, second.vault);

  await markPaid(first.session, recordIds[0], '2027-02-15');

  expect((await getRecord(first.session, recordIds[0])).dueDate).toBe('2027-03-15');
});

test('logs one payment, and no conflict, when both devices mark January paid', async () => {
  const bill = { category: 'bill', dueDate: '2027-01-31', recurrence: 'monthly' } as const;
  const { first, second, recordIds } = await createPairedVaults({ records: [bill] });
  second.services.clock.advanceTime(DAY_MS);
  for (const { session } of [first, second]) await markPaid(session, recordIds[0], '2027-01-31');

  await syncVaults(first.vault, second.vault);

  for (const { session } of [first, second]) {
    expect(await getRecord(session, recordIds[0])).toMatchObject({
      dueDate: '2027-02-28',
      payments: [{ dueDate: '2027-01-31' }],
    });
    expect(await listConflicts(session)).toEqual([]);
  }
});
