import { createFamilyVault } from '../../../tests/support/createFamilyVault';
import { createTestRecordValues } from '../../../tests/support/createTestVault';
import { createRecord, trashRecords, writeRecords } from '../records/recordStore';
import { countVaultRecords, FREE_LIMITS, storeRecordCounts } from './freeLimits';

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
