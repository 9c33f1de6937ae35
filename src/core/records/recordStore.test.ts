import { listTitles } from '../../../tests/support/backups';
import {
  createTestRecordValues,
  createTestVault,
  reopenTestVault,
} from '../../../tests/support/createTestVault';
import { executeSql } from '../../../tests/support/executeSql';
import { getProfileLog } from '../profiles/session';
import { readHistory } from '../storage/readEntities';
import { lockVault } from '../vault/vault';
import { getRecord } from './readRecords';
import {
  createRecord,
  patchRecord,
  purgeRecords,
  repairRecord,
  restoreRecords,
  trashRecords,
  updateRecord,
  writeRecords,
} from './recordStore';

test('a saved record reads back whole after a restart', async () => {
  const { services, session } = await createTestVault();
  const values = createTestRecordValues({
    fields: { institution: 'Spree Bank', password: ' pw ' },
    customFields: [
      { id: 'z', label: 'First', value: '1', isSecret: true },
      { id: 'a', label: 'Second', value: '', isSecret: false },
    ],
    tags: ['__proto__', 'joint.account'],
    value: '-12.5',
    dueDate: '2027-04-30',
    recurrence: 'monthly',
  });
  const recordId = await createRecord(session, values);
  expect(await getRecord(await reopenTestVault(services), recordId)).toMatchObject(values);
});

test('saving writes only the fields that the editor changed', async () => {
  const { session, recordIds } = await createTestVault({ records: [{}] });
  const base = await getRecord(session, recordIds[0]);
  await patchRecord(session, base.id, { fields: { notes: 'Arrived meanwhile' } });
  await updateRecord(session, base.id, { base, edited: { ...base, title: 'Renamed' } });
  expect(await getRecord(session, base.id)).toMatchObject({
    title: 'Renamed',
    fields: { notes: 'Arrived meanwhile' },
  });
});

test('a save without changes appends no change set', async () => {
  const { vault, session, recordIds } = await createTestVault({ records: [{ title: 'Same' }] });
  await patchRecord(session, recordIds[0], { title: 'Same' });
  expect(await readHistory(vault.database, getProfileLog(session), recordIds[0])).toHaveLength(1);
});

test('an invalid record fails the whole transaction', async () => {
  const { session } = await createTestVault();
  const write = writeRecords(session, async (writer) => {
    await writer.createRecords([createTestRecordValues()]);
    await writer.createRecords([createTestRecordValues({ value: '12abc' })]);
  });
  await expect(write).rejects.toMatchObject({ name: 'ValidationError' });
  expect(listTitles(session)).toEqual([]);
});

test('a record leaves the list in Trash and returns when restored', async () => {
  const { session, recordIds } = await createTestVault({ records: [{ title: 'Savings' }] });
  await trashRecords(session, recordIds);
  expect(listTitles(session)).toEqual([]);
  await restoreRecords(session, recordIds);
  expect(listTitles(session)).toEqual(['Savings']);
});

test('deleting for good empties the change sets and keeps their sequence numbers', async () => {
  const { vault, session, recordIds } = await createTestVault({ records: [{}] });
  await purgeRecords(session, recordIds);
  const rows = await vault.database.selectRows(
    'SELECT sequence, body FROM change_sets WHERE entity_id = ? ORDER BY sequence',
    recordIds,
  );
  expect(rows.map(({ sequence, body }) => [sequence, body])).toEqual([
    [1, null],
    [2, null],
  ]);
});

test('unlocking decrypts the summary pages and not the records', async () => {
  const { services, session } = await createTestVault();
  const valuesList = Array.from({ length: 1000 }, () => createTestRecordValues());
  await writeRecords(session, (writer) => writer.createRecords(valuesList));
  const countBefore = services.counters.decryptions;
  expect(listTitles(await reopenTestVault(services))).toHaveLength(1000);
  expect(services.counters.decryptions - countBefore).toBeLessThan(140);
});

test.each([
  ['damaged', "UPDATE summary_pages SET body = x'00'"],
  ['missing', 'DELETE FROM summary_pages'],
])('%s summary pages are rebuilt from the rows', async (_description, sql) => {
  const { services, vault } = await createTestVault({ records: [{ title: 'A' }, { title: 'B' }] });
  await executeSql(vault, sql);
  expect(listTitles(await reopenTestVault(services))).toEqual(['A', 'B']);
});

test('a row copied over another is unreadable', async () => {
  const { vault, session, recordIds } = await createTestVault({ records: [{}, {}] });
  const [source, target] = recordIds;
  await executeSql(
    vault,
    `UPDATE entities SET body = (SELECT body FROM entities WHERE id = '${source}') WHERE id = '${target}'`,
  );
  await expect(getRecord(session, target)).rejects.toMatchObject({ code: 'unreadableRow' });
});

test('a damaged row is repaired from its history', async () => {
  const { vault, session, recordIds } = await createTestVault({ records: [{ value: '1' }] });
  await patchRecord(session, recordIds[0], { value: '2' });
  const expectedRecord = await getRecord(session, recordIds[0]);
  await executeSql(vault, "UPDATE entities SET body = x'00' WHERE collection = 'record'");
  await repairRecord(session, recordIds[0]);
  expect(await getRecord(session, recordIds[0])).toEqual(expectedRecord);
});

test('a save that is queued when the vault locks is stored', async () => {
  const { services, vault, session } = await createTestVault();
  await Promise.all([
    createRecord(session, createTestRecordValues({ title: 'Late' })),
    lockVault(vault),
  ]);
  expect(listTitles(await reopenTestVault(services))).toEqual(['Late']);
});
