import { createFamilyVault, FILE_BYTES } from '../../../tests/support/createFamilyVault';
import {
  cloneTestVault,
  createTestRecordValues,
  reopenTestVault,
} from '../../../tests/support/createTestVault';
import { failEachWrite } from '../../../tests/support/failEachWrite';
import { getAttachmentDirectory } from '../attachments/attachmentCleanup';
import { decryptToTemporaryFile, getAttachmentPath } from '../attachments/attachmentStore';
import { FREE_LIMITS } from '../profiles/freeLimits';
import { markPaid, undoPayment } from '../schedule/payments';
import { readFileBytes } from '../storage/files';
import { moveRecord } from './moveRecord';
import { findSummary, getRecord, listSummaries } from './readRecords';
import { purgeRecords, trashRecords, writeRecords } from './recordStore';

async function readFirstFile(session, recordId) {
  const [attachment] = (await getRecord(session, recordId)).attachments;
  const { path } = await decryptToTemporaryFile(session.vault, attachment);
  return [...(await readFileBytes(session.vault.services.fileSystem, path))];
}

async function countFiles(vault) {
  return (await vault.services.fileSystem.listDirectory(getAttachmentDirectory(vault))).length;
}

test('values, payments and timestamps carry over', async () => {
  const { services, session, ownerRecordId, memberId } = await createFamilyVault();
  await markPaid(session, ownerRecordId, '2027-03-31');
  const { id, updatedAt, attachments, ...values } = await getRecord(session, ownerRecordId);
  services.clock.advanceTime(60_000);
  const newId = await moveRecord(session, ownerRecordId, memberId);
  expect(await getRecord(session, newId)).toMatchObject({ ...values, profileId: memberId });
});

test('a payment made before the move can still be undone', async () => {
  const { session, ownerRecordId, memberId } = await createFamilyVault();
  await markPaid(session, ownerRecordId, '2027-03-31');
  const newId = await moveRecord(session, ownerRecordId, memberId);
  await undoPayment(session, newId, '2027-03-31');
  expect((await getRecord(session, newId)).dueDate).toBe('2027-03-31');
});

test('the original goes to Trash', async () => {
  const { services, session, ownerRecordId, memberId } = await createFamilyVault();
  await moveRecord(session, ownerRecordId, memberId);
  expect(findSummary(session, ownerRecordId).deletedAt).toBe(services.clock.getTimeMs());
});

test('a file gets a new id and key', async () => {
  const { session, ownerRecordId, memberId } = await createFamilyVault();
  const [original] = (await getRecord(session, ownerRecordId)).attachments;
  const newId = await moveRecord(session, ownerRecordId, memberId);
  const [copy] = (await getRecord(session, newId)).attachments;
  expect(copy.id).not.toBe(original.id);
  expect(copy.key).not.toBe(original.key);
});

test('the member reads the file after the original is deleted for good', async () => {
  const { session, ownerRecordId, memberId, openMember } = await createFamilyVault();
  const newId = await moveRecord(session, ownerRecordId, memberId);
  await purgeRecords(session, [ownerRecordId]);
  expect(await readFirstFile(await openMember(), newId)).toEqual([...FILE_BYTES]);
});

test('a file that has not arrived refuses the move', async () => {
  const { services, session, vault, ownerRecordId, memberId } = await createFamilyVault();
  const [attachment] = (await getRecord(session, ownerRecordId)).attachments;
  await services.fileSystem.remove(getAttachmentPath(vault, attachment.id));
  await expect(moveRecord(session, ownerRecordId, memberId)).rejects.toMatchObject({
    code: 'attachmentNotArrived',
  });
  expect(findSummary(session, ownerRecordId).deletedAt).toBeUndefined();
});

test('a record in Trash is refused and leaves no copied file', async () => {
  const { session, vault, ownerRecordId, memberId } = await createFamilyVault();
  await trashRecords(session, [ownerRecordId]);
  await expect(moveRecord(session, ownerRecordId, memberId)).rejects.toMatchObject({
    code: 'notFound',
  });
  expect(await countFiles(vault)).toBe(2);
});

test('the free limit does not apply', async () => {
  const { services, session, ownerRecordId, memberId } = await createFamilyVault();
  const valuesList = Array.from({ length: FREE_LIMITS.records }, () => createTestRecordValues());
  await writeRecords(session, (writer) => writer.createRecords(valuesList));
  services.entitlements.setUnlocked(false);
  const newId = await moveRecord(session, ownerRecordId, memberId);
  expect(findSummary(session, newId).profileId).toBe(memberId);
});

test.each(['diskFull', 'crash'])('a %s at any write leaves one complete record', async (mode) => {
  const source = await createFamilyVault({ hasPins: false });
  await failEachWrite({
    mode,
    setUp: () => cloneTestVault(source.services),
    runOperation: ({ session }) => moveRecord(session, source.ownerRecordId, source.memberId),
    verify: async ({ services }, error) => {
      const session = await reopenTestVault(services);
      const matches = listSummaries(session, 'family').filter(({ title }) => title === 'Mortgage');
      const expectedProfileId = error ? source.ownerId : source.memberId;
      expect(matches.map(({ profileId }) => profileId)).toEqual([expectedProfileId]);
      expect(await readFirstFile(session, matches[0].id)).toEqual([...FILE_BYTES]);
    },
  });
});
