import { createFamilyVault } from '../../../tests/support/createFamilyVault';
import { createJoinedDevice, syncVaults } from '../../../tests/support/createPairedVaults';
import { createTestRecordValues, createTestVault } from '../../../tests/support/createTestVault';
import { listSummaries } from '../records/readRecords';
import {
  createRecord,
  purgeRecords,
  restoreRecords,
  trashRecords,
  writeRecords,
} from '../records/recordStore';
import { countVaultRecords, FREE_LIMITS } from './freeLimits';
import { createProfile, setProfilePin } from './manageProfiles';

/** A vault before purchase that holds exactly the free number of records. */
async function createFullVault() {
  const family = await createFamilyVault();
  family.services.entitlements.setUnlocked(false);
  const valuesList = Array.from({ length: FREE_LIMITS.records - 2 }, () =>
    createTestRecordValues(),
  );
  await writeRecords(family.session, (writer) => writer.createRecords(valuesList));
  return family;
}

test('a closed profile’s records count towards a member’s limit', async () => {
  const { openMember } = await createFullVault();
  await expect(createRecord(await openMember(), createTestRecordValues())).rejects.toMatchObject({
    code: 'freeLimitReached',
  });
});

test('a record in Trash counts', async () => {
  const { session, ownerRecordId } = await createFullVault();
  await trashRecords(session, [ownerRecordId]);
  await expect(createRecord(session, createTestRecordValues())).rejects.toMatchObject({
    code: 'freeLimitReached',
  });
});

test('a record that was purged does not count', async () => {
  const { session, vault, ownerRecordId } = await createFullVault();
  await purgeRecords(session, [ownerRecordId]);
  expect(await countVaultRecords(vault.database)).toBe(FREE_LIMITS.records - 1);
});

test('a record is restored from Trash in a vault that is past the limit', async () => {
  const records = Array.from({ length: FREE_LIMITS.records + 1 }, () => ({}));
  const { services, session, recordIds } = await createTestVault({ records });
  await trashRecords(session, recordIds);
  services.entitlements.setUnlocked(false);
  await restoreRecords(session, recordIds);
  expect(listSummaries(session, 'profile')).toHaveLength(FREE_LIMITS.records + 1);
});

test('the records of a profile that was never open on this device count', async () => {
  const owner = await createTestVault({ records: [{}, {}] });
  await setProfilePin(owner.session, owner.session.profileId, '246802');
  const partner = { name: 'Ravi', color: '#128BA5', relationship: 'partner' };
  const profileId = await createProfile(owner.session, partner);
  const { vault } = await createJoinedDevice(owner, { profileId });
  await syncVaults(owner.vault, vault);
  expect(await countVaultRecords(vault.database)).toBe(2);
});
