import { randomBytes } from 'node:crypto';

import {
  addRecord,
  addRecordWithFile,
  createBackupBytes,
  listTitles,
  openBackupBytes,
  restoreWithCode,
} from '../../../tests/support/backups';
import { MEMBER_VALUES } from '../../../tests/support/createFamilyVault';
import { createJoinedDevice, syncVaults } from '../../../tests/support/createPairedVaults';
import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestVault } from '../../../tests/support/createTestVault';
import { executeSql } from '../../../tests/support/executeSql';
import { readAllRecords } from '../../../tests/support/readAllRecords';
import { readRates, refreshRates, setManualRate } from '../money/rateStore';
import { createProfile, deleteProfile, setProfilePin } from '../profiles/manageProfiles';
import { openProfile } from '../profiles/openProfile';
import { patchRecord, purgeRecords, trashRecords } from '../records/recordStore';
import { decryptBackupAttachment } from './openBackup';
import { readBackupContents } from './readBackupContents';

async function readContents(vault, recoveryCode) {
  const bytes = await createBackupBytes(vault);
  return readBackupContents(await openBackupBytes(vault.services.crypto, bytes, recoveryCode));
}

test('yields the records that the vault holds', async () => {
  const { session, vault, recoveryCode } = await createTestVault({
    records: [{ title: 'Épargne 貯金', value: '1000', tags: ['joint'] }],
  });

  const { records } = await readContents(vault, recoveryCode);

  expect(records).toEqual(await readAllRecords(session, 'family'));
});

test('yields the settings and both kinds of rates', async () => {
  const { session, vault, recoveryCode } = await createTestVault({ preferredCurrency: 'EUR' });
  await refreshRates(vault, null);
  const rate = { currency: 'ISK', amount: '140', referenceCurrency: 'EUR', referenceAmount: '1' };
  await setManualRate(session, rate);

  const { settings, rates } = await readContents(vault, recoveryCode);

  expect(settings.preferredCurrency).toBe('EUR');
  expect(rates).toEqual(await readRates(vault));
});

test('yields the records of a profile that has a PIN', async () => {
  const { session, vault, recoveryCode } = await createTestVault();
  await setProfilePin(session, session.profileId, '111111');
  const partnerId = await createProfile(session, MEMBER_VALUES, '222222');
  await addRecord((await openProfile(vault, partnerId, '222222')).session, 'Pension');

  const { profiles, records } = await readContents(vault, recoveryCode);

  expect(profiles.map(({ name }) => name)).toEqual(['Maya', 'Ravi']);
  expect(records).toMatchObject([{ title: 'Pension', profileId: partnerId }]);
});

test('marks a record in Trash and leaves out one that was deleted for good', async () => {
  const { session, vault, recoveryCode, recordIds } = await createTestVault({
    records: [{ title: 'Trashed' }, { title: 'Purged' }],
  });
  await trashRecords(session, recordIds);
  await purgeRecords(session, [recordIds[1]]);

  const { records } = await readContents(vault, recoveryCode);

  expect(records).toMatchObject([{ title: 'Trashed', deletedAt: expect.any(Number) }]);
});

test('leaves out a deleted profile', async () => {
  const { session, vault, recoveryCode } = await createTestVault();
  await deleteProfile(session, await createProfile(session, MEMBER_VALUES));

  expect((await readContents(vault, recoveryCode)).profiles).toMatchObject([{ name: 'Maya' }]);
});

test('rebuilds a damaged row from its history', async () => {
  const { session, vault, recoveryCode, recordIds } = await createTestVault({ records: [{}] });
  await patchRecord(session, recordIds[0], { title: 'Renamed' });
  await executeSql(vault, "UPDATE entities SET body = zeroblob(64) WHERE collection = 'record'");

  expect(await readContents(vault, recoveryCode)).toMatchObject({
    records: [{ title: 'Renamed' }],
    unreadableCount: 0,
  });
});

test('counts a record whose row and history are both damaged', async () => {
  const { vault, recoveryCode } = await createTestVault({ records: [{}] });
  for (const table of ['entities', 'change_sets']) {
    await executeSql(vault, `UPDATE ${table} SET body = zeroblob(64) WHERE collection = 'record'`);
  }

  expect(await readContents(vault, recoveryCode)).toMatchObject({
    records: [],
    unreadableCount: 1,
  });
});

test('streams an attachment of several chunks', async () => {
  const { services, session, vault, recoveryCode } = await createTestVault();
  const expectedBytes = randomBytes(2_500_000);
  await addRecordWithFile(session, expectedBytes);
  const bytes = await createBackupBytes(vault);
  const backup = await openBackupBytes(services.crypto, bytes, recoveryCode);
  const { records } = await readBackupContents(backup);

  const chunks = [];
  await decryptBackupAttachment(backup, records[0].attachments[0], (chunk) => chunks.push(chunk));

  expect(chunks).toHaveLength(3);
  expect(Buffer.concat(chunks).equals(expectedBytes)).toBe(true);
});

describe('with change sets of a locked profile that are not applied yet', () => {
  let partnerDevice;
  let recoveryCode;
  beforeAll(async () => {
    const owner = await createTestVault({ records: [{ title: 'Before' }] });
    ({ recoveryCode } = owner);
    await setProfilePin(owner.session, owner.session.profileId, '111111');
    const profileId = await createProfile(owner.session, MEMBER_VALUES);
    partnerDevice = await createJoinedDevice(owner, { profileId });
    await patchRecord(owner.session, owner.recordIds[0], { title: 'Edited' });
    await addRecord(owner.session, 'Added');
    await syncVaults(owner.vault, partnerDevice.vault);
  });

  test('the reader applies them', async () => {
    const { records } = await readContents(partnerDevice.vault, recoveryCode);

    expect(records.map(({ title }) => title).sort()).toEqual(['Added', 'Edited']);
  });

  test('a restore applies them', async () => {
    const bytes = await createBackupBytes(partnerDevice.vault);

    const session = await restoreWithCode(createTestServices(), bytes, recoveryCode);

    expect(listTitles(session)).toEqual(['Added', 'Edited']);
  });
});
