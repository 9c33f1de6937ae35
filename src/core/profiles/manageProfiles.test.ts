import {
  createFamilyVault,
  MEMBER_PIN,
  MEMBER_VALUES,
  openTestProfile,
  OWNER_PIN,
} from '../../../tests/support/createFamilyVault';
import { createJoinedDevice, syncVaults } from '../../../tests/support/createPairedVaults';
import { createTestVault } from '../../../tests/support/createTestVault';
import { hasAttachmentFile } from '../attachments/attachmentStore';
import { listAuditEvents } from '../audit/auditLog';
import { getRecord, listSummaries } from '../records/readRecords';
import { trashRecords } from '../records/recordStore';
import {
  countProfileContents,
  createProfile,
  deleteProfile,
  setProfilePin,
  updateProfile,
} from './manageProfiles';
import { getProfile, listProfiles } from './profile';
import { endSession } from './session';

const CHILD_VALUES = { ...MEMBER_VALUES, name: 'Anya', relationship: 'child' };

function listNames(vault) {
  return listProfiles(vault).map(({ name }) => name);
}

describe('names', () => {
  test.each([
    ['  ', 'profileNameMissing'],
    ['a'.repeat(61), 'profileNameTooLong'],
    [' MAYA ', 'profileNameTaken'],
  ])('%j is refused with %s', async (name, code) => {
    const { session } = await createTestVault({ ownerName: 'Maya' });
    await expect(createProfile(session, { ...CHILD_VALUES, name })).rejects.toMatchObject({ code });
  });

  test('a profile may change the case of its own name', async () => {
    const { session, vault, memberId } = await createFamilyVault();
    await updateProfile(session, memberId, { name: ' RAVI ' });
    expect(getProfile(vault, memberId).name).toBe('RAVI');
  });
});

describe('the owner’s PIN', () => {
  const expectedError = { code: 'ownerPinRequired' };

  test('is required before a member gets a PIN', async () => {
    const { session, memberId } = await createFamilyVault({ hasPins: false });
    await expect(setProfilePin(session, memberId, MEMBER_PIN)).rejects.toMatchObject(expectedError);
  });

  test('is required before a member loses a permission', async () => {
    const { session, memberId } = await createFamilyVault({ hasPins: false });
    const update = updateProfile(session, memberId, { canShare: false });
    await expect(update).rejects.toMatchObject(expectedError);
  });

  test('cannot be removed while a member has a PIN', async () => {
    const { session, ownerId } = await createFamilyVault();
    await expect(setProfilePin(session, ownerId, null)).rejects.toMatchObject(expectedError);
  });

  test('can be removed once nothing depends on it', async () => {
    const { session, vault, ownerId, memberId } = await createFamilyVault();
    await setProfilePin(session, memberId, null);
    await setProfilePin(session, ownerId, null);
    expect(getProfile(vault, ownerId).hasPin).toBe(false);
  });
});

test('a user of the household profile cannot put a PIN on it', async () => {
  const { session, vault } = await createFamilyVault();
  const id = await createProfile(session, { ...CHILD_VALUES, relationship: 'household' });
  const household = await openTestProfile(vault, id);
  await expect(setProfilePin(household, id, MEMBER_PIN)).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

test('a PIN change whose session ends during key derivation leaves the old PIN working', async () => {
  const { session, vault, ownerId, openOwner } = await createFamilyVault();
  const change = setProfilePin(session, ownerId, '918273');
  endSession(vault);
  await expect(change).rejects.toMatchObject({ code: 'vaultLocked' });
  expect(listSummaries(await openOwner(), 'profile')).toHaveLength(1);
});

describe('the audit log', () => {
  test('holds a change of permissions', async () => {
    const { session, memberId } = await createFamilyVault();
    await updateProfile(session, memberId, { canExport: false });
    expect(await listAuditEvents(session)).toContainEqual(
      expect.objectContaining({ type: 'profilePermissionsChanged', subjectId: memberId }),
    );
  });

  test('distinguishes a removed PIN from a changed one', async () => {
    const { session, memberId } = await createFamilyVault();
    await setProfilePin(session, memberId, null);
    expect(await listAuditEvents(session)).toContainEqual(
      expect.objectContaining({ type: 'profilePinRemoved', subjectId: memberId }),
    );
  });
});

test('a third profile needs the purchase', async () => {
  const { services, session } = await createFamilyVault();
  services.entitlements.setUnlocked(false);
  await expect(createProfile(session, CHILD_VALUES)).rejects.toMatchObject({
    code: 'freeLimitReached',
    details: { resource: 'profiles', limit: 2 },
  });
});

describe('deletion', () => {
  test('the count covers that profile only, Trash included', async () => {
    const { session, memberId, memberRecordId } = await createFamilyVault();
    await trashRecords(session, [memberRecordId]);
    expect(await countProfileContents(session, memberId)).toEqual({
      recordCount: 0,
      trashedCount: 1,
      fileCount: 1,
    });
  });

  test('erases the records and files of that profile only', async () => {
    const { session, vault, memberId, memberRecordId } = await createFamilyVault();
    const [attachment] = (await getRecord(session, memberRecordId)).attachments;
    await deleteProfile(session, memberId);
    expect(listSummaries(session, 'family').map(({ title }) => title)).toEqual(['Mortgage']);
    expect(await hasAttachmentFile(vault, attachment.id)).toBe(false);
    expect(vault.keySlots.hasSlot(`owner/${memberId}`)).toBe(false);
  });

  test('reaches a paired device', async () => {
    const family = await createFamilyVault();
    const peer = await createJoinedDevice(family, { profilePin: OWNER_PIN });
    await deleteProfile(family.session, family.memberId);
    await syncVaults(peer.vault, family.vault);
    expect(listNames(peer.vault)).toEqual(['Maya']);
    expect(listSummaries(peer.session, 'family')).toHaveLength(1);
  });

  test('is refused for the owner', async () => {
    const { session, ownerId } = await createFamilyVault();
    await expect(deleteProfile(session, ownerId)).rejects.toThrow(RangeError);
  });
});
