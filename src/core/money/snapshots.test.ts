import { MEMBER_VALUES } from '../../../tests/support/createFamilyVault';
import {
  createTestRecordValues,
  createTestVault,
  reopenTestVault,
} from '../../../tests/support/createTestVault';
import { DAY_MS } from '../durations';
import { createProfile } from '../profiles/manageProfiles';
import { getProfileLog, type Session } from '../profiles/session';
import { patchRecord, writeRecords } from '../records/recordStore';
import { refreshRates } from './rateStore';
import { readSnapshots, writeSnapshots } from './snapshots';

function readStoredSnapshots(session: Session, profileId?: string) {
  return readSnapshots(session.vault.database, getProfileLog(session, profileId), '2030-01-01');
}

async function createVaultWithSnapshot() {
  const testVault = await createTestVault({ records: [{ value: '100' }] });
  await writeSnapshots(testVault.session);
  return testVault;
}

test('holds the net subtotal and the rate of each currency in use', async () => {
  const { session, vault } = await createTestVault({
    records: [
      { value: '1000', currency: 'EUR' },
      { value: '250.5', currency: 'EUR', category: 'loan' },
      { value: '9', currency: 'ISK' },
    ],
  });
  await refreshRates(vault, null);
  await writeSnapshots(session);
  expect(await readStoredSnapshots(session)).toEqual([
    {
      date: '2027-03-15',
      totals: { subtotals: { EUR: '749.5', ISK: '9' }, currency: 'USD', prices: { EUR: '1.1' } },
    },
  ]);
});

test('a change replaces the same day’s snapshot', async () => {
  const { session, recordIds } = await createVaultWithSnapshot();
  await patchRecord(session, recordIds[0]!, { value: '200' });
  await writeSnapshots(session);
  expect(await readStoredSnapshots(session)).toMatchObject([
    { totals: { subtotals: { USD: '200' } } },
  ]);
});

test('a change on a later day adds a snapshot', async () => {
  const { services, session, recordIds } = await createVaultWithSnapshot();
  services.clock.advanceTime(DAY_MS);
  await patchRecord(session, recordIds[0]!, { value: '200' });
  await writeSnapshots(session);
  expect(await readStoredSnapshots(session)).toMatchObject([
    { date: '2027-03-16' },
    { date: '2027-03-15' },
  ]);
});

test('totals are not stored when a record changes before their transaction', async () => {
  const { session, recordIds } = await createTestVault({ records: [{ value: '100' }] });
  const { database } = session.vault;
  const runTransaction = database.runTransaction.bind(database);
  jest.spyOn(database, 'runTransaction').mockImplementationOnce(async (work) => {
    await patchRecord(session, recordIds[0]!, { value: '200' });
    return runTransaction(work);
  });

  await writeSnapshots(session);

  expect(await readStoredSnapshots(session)).toEqual([]);
});

test('an unchanged day writes nothing', async () => {
  const { services, session } = await createVaultWithSnapshot();
  services.clock.advanceTime(DAY_MS);
  await writeSnapshots(session);
  expect(await readStoredSnapshots(session)).toHaveLength(1);
});

test('a profile without values gets no snapshot', async () => {
  const { session } = await createTestVault();
  await writeSnapshots(session);
  expect(await readStoredSnapshots(session)).toEqual([]);
});

test('the owner’s session covers the other profiles', async () => {
  const { session } = await createTestVault();
  const profileId = await createProfile(session, MEMBER_VALUES);
  await writeRecords(session, (writer) =>
    writer.createRecords([createTestRecordValues({ value: '7' })], { profileId }),
  );
  await writeSnapshots(session);
  expect(await readStoredSnapshots(session, profileId)).toMatchObject([
    { totals: { subtotals: { USD: '7' } } },
  ]);
});

test('read-only mode writes nothing', async () => {
  const { services } = await createTestVault({ records: [{ value: '100' }] });
  services.device.isRooted = true;
  const session = await reopenTestVault(services);
  await writeSnapshots(session);
  expect(await readStoredSnapshots(session)).toEqual([]);
});
