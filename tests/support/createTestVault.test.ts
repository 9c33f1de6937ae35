import { listSummaries } from '../../src/core/records/readRecords';
import { createRecord } from '../../src/core/records/recordStore';
import {
  cloneTestVault,
  createTestRecordValues,
  createTestVault,
  reopenTestVault,
} from './createTestVault';

test('a clone has the records of its source and leaves the source unchanged', async () => {
  const source = await createTestVault({ records: [{ title: 'Savings' }] });
  const clone = await cloneTestVault(source.services);
  await createRecord(clone.session, createTestRecordValues());
  expect(listSummaries(clone.session, 'profile')).toHaveLength(2);
  expect(listSummaries(await reopenTestVault(source.services), 'profile')).toHaveLength(1);
});
