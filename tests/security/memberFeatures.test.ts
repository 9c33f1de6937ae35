import { deleteProfile, updateProfile } from '../../src/core/profiles/manageProfiles';
import { getProfileLog } from '../../src/core/profiles/session';
import { listDrafts, writeDraft } from '../../src/core/records/draftStore';
import { patchRecord } from '../../src/core/records/recordStore';
import { scheduleReminders } from '../../src/core/schedule/scheduleReminders';
import { listReceivedShares } from '../../src/core/sharing/receivedShares';
import { listSentShares, revokeShare } from '../../src/core/sharing/sentShares';
import { createTestShare, importTestShare } from '../../src/core/sharing/testing/shareTestSupport';
import { readLocalSecret } from '../../src/core/storage/localData';
import { listConflicts } from '../../src/core/sync/conflictReview';
import { createFamilyVault, MEMBER_PIN, OWNER_PIN } from '../support/createFamilyVault';
import { createJoinedDevice, syncVaults } from '../support/createPairedVaults';

describe('a member', () => {
  test('cannot share the owner’s record', async () => {
    const { openMember, ownerRecordId } = await createFamilyVault();
    await expect(createTestShare(await openMember(), [ownerRecordId])).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test('does not see the owner’s sent share', async () => {
    const { session, openMember, ownerRecordId } = await createFamilyVault();
    await createTestShare(session, [ownerRecordId]);
    expect(await listSentShares(await openMember())).toEqual([]);
  });

  test('cannot revoke the owner’s share', async () => {
    const { session, openMember, ownerRecordId } = await createFamilyVault();
    const { id } = await createTestShare(session, [ownerRecordId]);
    await expect(revokeShare(await openMember(), id)).rejects.toMatchObject({ code: 'notFound' });
  });

  test('does not see a share that the owner received', async () => {
    const { session, openMember, ownerRecordId } = await createFamilyVault();
    await importTestShare(session, await createTestShare(session, [ownerRecordId]));
    expect(await listReceivedShares(await openMember())).toEqual([]);
  });

  test('does not see the owner’s draft of the member’s record', async () => {
    const { session, openMember, memberRecordId: recordId } = await createFamilyVault();
    await writeDraft(session, 'draft', { id: 'draft', recordId, category: 'loan', changes: {} });
    expect(await listDrafts(await openMember())).toEqual([]);
  });

  test('does not see a sync conflict in the owner’s record', async () => {
    const family = await createFamilyVault();
    const peer = await createJoinedDevice(family, { profilePin: OWNER_PIN });
    await patchRecord(family.session, family.ownerRecordId, { title: 'Home loan' });
    await patchRecord(peer.session, family.ownerRecordId, { title: 'House loan' });
    await syncVaults(peer.vault, family.vault);
    expect(await listConflicts(family.session)).toHaveLength(1);
    expect(await listConflicts(await family.openMember())).toEqual([]);
  });
});

describe('a member’s open profile on a paired device', () => {
  async function createMemberDevice() {
    const family = await createFamilyVault();
    const options = { profileId: family.memberId, profilePin: MEMBER_PIN };
    return { family, peer: await createJoinedDevice(family, options) };
  }

  test('loses a permission as soon as sync delivers the change', async () => {
    const { family, peer } = await createMemberDevice();
    await updateProfile(family.session, family.memberId, { canEdit: false });
    await syncVaults(peer.vault, family.vault);
    const edit = patchRecord(peer.session, family.memberRecordId, { title: 'Changed' });
    await expect(edit).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  test('has its key zeroed when sync delivers its deletion', async () => {
    const { family, peer } = await createMemberDevice();
    const { key } = getProfileLog(peer.session);
    await deleteProfile(family.session, family.memberId);
    await syncVaults(peer.vault, family.vault);
    expect(key.some(Boolean)).toBe(false);
  });
});

test('turning record names off removes the titles that masterKey protects', async () => {
  const { session, vault, ownerId } = await createFamilyVault();
  const readReminders = async () =>
    JSON.stringify(await readLocalSecret(vault.database, vault.log, 'reminders'));
  await updateProfile(session, ownerId, { showsRecordNamesInNotifications: true });
  await scheduleReminders(session);
  expect(await readReminders()).toContain('Mortgage');
  await updateProfile(session, ownerId, { showsRecordNamesInNotifications: false });
  await scheduleReminders(session);
  expect(await readReminders()).not.toContain('Mortgage');
});
