import { TEST_PIN } from '../../../dev/testPin';
import {
  createFamilyVault,
  MEMBER_PIN,
  openTestProfile,
  OWNER_PIN,
  WRONG_PIN,
} from '../../../tests/support/createFamilyVault';
import { createJoinedDevice, syncVaults } from '../../../tests/support/createPairedVaults';
import { reopenTestVault } from '../../../tests/support/createTestVault';
import { listSummaries } from '../records/readRecords';
import { readFailedAttemptCount } from '../vault/keystoreItems';
import { recoverVault } from '../vault/recoverVault';
import { changeVaultPin } from '../vault/unlockMethods';
import { lockVault } from '../vault/vault';
import { setProfilePin } from './manageProfiles';
import { openProfile, readProfileAttemptCount, verifyProfilePin } from './openProfile';

const NEW_PIN = '918273';

async function enterWrongPins(vault, profileId, count) {
  const results = [];
  for (let index = 0; index < count; index++) {
    results.push(await openProfile(vault, profileId, WRONG_PIN));
  }
  return results;
}

test('the fifth wrong PIN blocks the profile, even for the right PIN', async () => {
  const { vault, memberId } = await createFamilyVault();
  const results = await enterWrongPins(vault, memberId, 5);
  expect(results.slice(3)).toEqual([
    { status: 'wrongPin', failedAttemptCount: 4 },
    { status: 'blocked' },
  ]);
  expect(await openProfile(vault, memberId, MEMBER_PIN)).toEqual({ status: 'blocked' });
});

test('blocking wipes nothing and does not count against the vault PIN', async () => {
  const { services, vault, memberId } = await createFamilyVault();
  await enterWrongPins(vault, memberId, 6);
  expect(await readFailedAttemptCount(services)).toBe(0);
  const owner = await reopenTestVault(services, { profilePin: OWNER_PIN });
  expect(listSummaries(owner, 'family')).toHaveLength(2);
});

test('a block survives a restart and a new vault PIN', async () => {
  const { services, vault, memberId } = await createFamilyVault();
  await enterWrongPins(vault, memberId, 5);
  await changeVaultPin(vault, NEW_PIN);
  const owner = await reopenTestVault(services, { pin: NEW_PIN, profilePin: OWNER_PIN });
  expect(await openProfile(owner.vault, memberId, MEMBER_PIN)).toEqual({ status: 'blocked' });
});

test('the right PIN clears the count', async () => {
  const { vault, memberId, openMember } = await createFamilyVault();
  await enterWrongPins(vault, memberId, 4);
  await openMember();
  expect(await readProfileAttemptCount(vault, memberId)).toBe(0);
});

test('an attempt whose key derivation fails is not counted', async () => {
  const { services, vault, memberId } = await createFamilyVault();
  jest.spyOn(services.crypto, 'derivePbkdf2Key').mockRejectedValueOnce(new Error('out of memory'));
  await expect(openProfile(vault, memberId, MEMBER_PIN)).rejects.toThrow('out of memory');
  expect(await readProfileAttemptCount(vault, memberId)).toBe(0);
});

test('overlapping attempts each count', async () => {
  const { vault, memberId } = await createFamilyVault();
  await Promise.all([1, 2, 3].map(() => openProfile(vault, memberId, WRONG_PIN)));
  expect(await readProfileAttemptCount(vault, memberId)).toBe(3);
});

test('verifying a PIN shares the counter', async () => {
  const { vault, memberId } = await createFamilyVault();
  await enterWrongPins(vault, memberId, 4);
  expect(await verifyProfilePin(vault, memberId, WRONG_PIN)).toEqual({ status: 'blocked' });
});

test('the vault PIN does not open a profile', async () => {
  const { vault, ownerId } = await createFamilyVault();
  expect(await openProfile(vault, ownerId, TEST_PIN)).toMatchObject({ status: 'wrongPin' });
});

test('the owner unblocks a member by resetting the PIN', async () => {
  const { session, vault, memberId } = await createFamilyVault();
  await enterWrongPins(vault, memberId, 5);
  await setProfilePin(session, memberId, NEW_PIN);
  expect(await openProfile(vault, memberId, NEW_PIN)).toMatchObject({ status: 'opened' });
});

test('a reset on a paired device unblocks the member after sync', async () => {
  const family = await createFamilyVault();
  const peer = await createJoinedDevice(family, { profilePin: OWNER_PIN });
  await enterWrongPins(peer.vault, family.memberId, 5);
  await setProfilePin(family.session, family.memberId, NEW_PIN);
  await syncVaults(family.vault, peer.vault);
  const result = await openProfile(peer.vault, family.memberId, NEW_PIN);
  expect(result).toMatchObject({ status: 'opened' });
});

test('the recovery code unblocks the owner and leaves the PINs of members', async () => {
  const { services, vault, ownerId, memberId, recoveryCode } = await createFamilyVault();
  await enterWrongPins(vault, ownerId, 5);
  await lockVault(vault);
  await recoverVault(services, recoveryCode, { pin: TEST_PIN, ownerPin: NEW_PIN });
  const owner = await reopenTestVault(services, { profilePin: NEW_PIN });
  expect((await openTestProfile(owner.vault, memberId, MEMBER_PIN)).profileId).toBe(memberId);
});
