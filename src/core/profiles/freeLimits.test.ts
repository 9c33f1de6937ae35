import { createFamilyVault } from '../../../tests/support/createFamilyVault';
import { createJoinedDevice, syncVaults } from '../../../tests/support/createPairedVaults';
import { createTestRecordValues, createTestVault } from '../../../tests/support/createTestVault';
import { createRecord, purgeRecords, trashRecords, writeRecords } from '../records/recordStore';
import { countVaultRecords, FREE_LIMITS, storeRecordCounts } from './freeLimits';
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
  const { session, openMember } = await createFullVault();
  await storeRecordCounts(session);
  await expect(createRecord(await openMember(), createTestRecordValues())).rejects.toMatchObject({
    code: 'freeLimitReached',
  });
});

test('a closed profile’s Trash does not count', async () => {
  const { session, vault, openMember, ownerRecordId } = await createFullVault();
  await trashRecords(session, [ownerRecordId]);
  await storeRecordCounts(session);
  expect(await countVaultRecords(vault.database, await openMember())).toBe(24);
});

test('a record that was purged does not count', async () => {
  const { session, vault, ownerRecordId } = await createFullVault();
  await purgeRecords(session, [ownerRecordId]);
  expect(await countVaultRecords(vault.database, session)).toBe(FREE_LIMITS.records - 1);
});

test('a member’s stored count keeps the owner’s', async () => {
  const { session, vault, openMember, ownerRecordId } = await createFullVault();
  await trashRecords(session, [ownerRecordId]);
  await storeRecordCounts(session);
  const member = await openMember();
  await storeRecordCounts(member);
  expect(await countVaultRecords(vault.database, member)).toBe(24);
});

test('a closed profile without a stored count counts by its rows', async () => {
  const { vault, openMember } = await createFullVault();
  expect(await countVaultRecords(vault.database, await openMember())).toBe(25);
});

test('the records of a profile that was never open on this device count', async () => {
  const owner = await createTestVault({ records: [{}, {}] });
  await setProfilePin(owner.session, owner.session.profileId, '246802');
  const partner = { name: 'Ravi', color: '#128BA5', relationship: 'partner' };
  const profileId = await createProfile(owner.session, partner);
  const { vault } = await createJoinedDevice(owner, { profileId });
  await syncVaults(owner.vault, vault);
  expect(await countVaultRecords(vault.database, vault.session)).toBe(2);
});
