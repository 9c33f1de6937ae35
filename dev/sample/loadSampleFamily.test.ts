import { listProfiles } from '../../src/core/profiles/profile';
import type { Session } from '../../src/core/profiles/session';
import type { VaultRecord } from '../../src/core/records/record';
import { getFieldDefinition } from '../../src/core/records/templates';
import { createTestServices } from '../../tests/support/createTestServices';
import { readAllRecords } from '../../tests/support/readAllRecords';
import { loadSampleFamily } from './loadSampleFamily';
import { openOwnerSession } from './openOwnerSession';

let session: Session;
let records: VaultRecord[];

beforeAll(async () => {
  const services = createTestServices();
  await loadSampleFamily(services, { includesRelatives: true });
  session = await openOwnerSession(services);
  records = await readAllRecords(session, 'family');
});

test('creates the family in order', () => {
  const names = listProfiles(session.vault).map(({ name }) => name);
  expect(names).toEqual(['Maya', 'Ravi', 'Anya', 'Grandpa']);
});

test('uses only fields that the templates define', () => {
  const unknownKeys = records.flatMap(({ category, fields }) =>
    Object.keys(fields).filter((key) => !getFieldDefinition(category, key)),
  );
  expect(unknownKeys).toEqual([]);
});

test('leaves one bill overdue', () => {
  const overdueRecords = records.filter(({ dueDate }) => dueDate && dueDate < '2027-03-15');
  expect(overdueRecords.map(({ title }) => title)).toEqual(['Water']);
});

test('replays a year of payments and balances', () => {
  const mortgage = records.find(({ title }) => title === 'Mortgage');
  expect(mortgage).toMatchObject({ value: '262140', dueDate: '2027-04-04' });
  expect(mortgage?.payments).toHaveLength(12);
});
