import { createPairedVaults, syncVaults } from '../../../tests/support/createPairedVaults';
import type { TestRecord } from '../../../tests/support/createTestVault';
import { getRecord } from '../records/readRecords';
import { patchRecord, trashRecords } from '../records/recordStore';
import {
  dismissConflicts,
  listConflicts,
  readConflict,
  takeDiscardedValue,
} from './conflictReview';

/** The second device's edit is the newer one. */
async function syncConcurrentEdits(olderEdit: TestRecord, newerEdit: TestRecord) {
  const { first, second, recordIds } = await createPairedVaults({ records: [{ value: '1' }] });
  first.services.clock.advanceTime(1_000);
  second.services.clock.advanceTime(2_000);
  await patchRecord(first.session, recordIds[0], olderEdit);
  await patchRecord(second.session, recordIds[0], newerEdit);
  await syncVaults(first.vault, second.vault);
  return { first, second, recordId: recordIds[0] };
}

test('keeps the newer of two edits to a field, and lists the other on both devices', async () => {
  const { first, second } = await syncConcurrentEdits({ value: '100' }, { value: '200' });
  for (const { session } of [first, second]) {
    expect(await listConflicts(session)).toMatchObject([
      {
        label: 'Balance',
        keptText: '$200.00',
        discardedText: '$100.00',
        keptDeviceId: second.vault.deviceId,
      },
    ]);
  }
});

test('lists nothing for edits to different fields', async () => {
  const { first } = await syncConcurrentEdits({ value: '100' }, { title: 'Savings' });
  expect(await listConflicts(first.session)).toEqual([]);
});

test('marks a conflict in a secret field as secret', async () => {
  const { first } = await syncConcurrentEdits(
    { fields: { accountNumber: '1111' } },
    { fields: { accountNumber: '2222' } },
  );
  expect(await listConflicts(first.session)).toMatchObject([{ isSecret: true }]);
});

test('takes the other value on every device, and clears every list', async () => {
  const { first, second, recordId } = await syncConcurrentEdits({ value: '100' }, { value: '200' });

  await takeDiscardedValue(first.session, (await listConflicts(first.session))[0]);
  await syncVaults(first.vault, second.vault);

  for (const { session } of [first, second]) {
    expect((await getRecord(session, recordId)).value).toBe('100');
    expect(await listConflicts(session)).toEqual([]);
  }
});

test('shows and takes a losing amount in the currency that it was entered in', async () => {
  const { first, recordId } = await syncConcurrentEdits(
    { value: '100' },
    { value: '200', currency: 'EUR' },
  );
  const conflict = await readConflict(first.session, { recordId, registerName: 'value' });
  expect(conflict).toMatchObject({ keptText: '€200.00', discardedText: '$100.00' });

  await takeDiscardedValue(first.session, conflict!);

  expect(await getRecord(first.session, recordId)).toMatchObject({ value: '100', currency: 'USD' });
});

test('keeps the merged value when a conflict is dismissed', async () => {
  const { first, recordId } = await syncConcurrentEdits({ value: '100' }, { value: '200' });

  await dismissConflicts(first.session, await listConflicts(first.session));

  expect(await listConflicts(first.session)).toEqual([]);
  expect((await getRecord(first.session, recordId)).value).toBe('200');
});

test('drops a conflict once its field is edited again', async () => {
  const { first, recordId } = await syncConcurrentEdits({ value: '100' }, { value: '200' });
  await patchRecord(first.session, recordId, { value: '300' });
  expect(await listConflicts(first.session)).toEqual([]);
});

test('puts a record that was deleted and edited in Trash with the edit, and offers it back', async () => {
  const { first, second, recordIds } = await createPairedVaults({ records: [{}] });
  await trashRecords(first.session, recordIds);
  await patchRecord(second.session, recordIds[0], { title: 'Edited' });
  await syncVaults(first.vault, second.vault);
  const [conflict] = await listConflicts(second.session);
  expect(conflict).toMatchObject({ isDeletion: true, recordTitle: 'Edited' });

  await takeDiscardedValue(second.session, conflict);

  expect(await getRecord(second.session, recordIds[0])).toMatchObject({
    title: 'Edited',
    deletedAt: null,
  });
});
