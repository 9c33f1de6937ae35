import { joinDevice } from '../../../dev/sample/pairDevices';
import { createFamilyVault } from '../../../tests/support/createFamilyVault';
import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestRecordValues } from '../../../tests/support/createTestVault';
import { writeRecords } from '../records/recordStore';
import { openProfile } from './openProfile';

/** Joins a vault whose two profiles each hold `recordCount` more records, and opens one of them. */
async function listOpeningFractions(profile: 'ownerId' | 'memberId', recordCount: number) {
  const family = await createFamilyVault({ hasPins: false });
  const { session, services } = family;
  services.entitlements.setUnlocked(true);
  const values = Array.from({ length: recordCount }, () => createTestRecordValues({}));
  for (const profileId of [family.ownerId, family.memberId]) {
    await writeRecords(session, (writer) => writer.createRecords(values, { profileId }));
  }
  const vault = await joinDevice(session, createTestServices({ network: services.network }));
  const fractions: number[] = [];
  await openProfile(vault, family[profile], '', (completedCount, totalCount) =>
    fractions.push(completedCount / totalCount),
  );
  return fractions;
}

test('the owner’s first opening reports the merges of all profiles as one task', async () => {
  expect(await listOpeningFractions('ownerId', 199)).toEqual([0.25, 0.5, 0.75, 1]);
});

test('a member’s first opening reports the merge of that profile alone', async () => {
  expect(await listOpeningFractions('memberId', 199)).toEqual([0.5, 1]);
});

test('a merge of one batch reports nothing', async () => {
  expect(await listOpeningFractions('ownerId', 1)).toEqual([]);
});
