import { storeTestAttachment } from '../../../tests/support/createFamilyVault';
import { createTestVault } from '../../../tests/support/createTestVault';
import { listAuditEvents } from '../audit/auditLog';
import { EXPORTED_FILE_LIFETIME_MS } from '../export/sharePlaintextFile';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { exportAttachment } from './exportAttachment';

async function createAttachment() {
  const { services, session } = await createTestVault();
  const attachment = await storeTestAttachment(session);
  const shareFile = jest.spyOn(services.shareSheet, 'shareFile');
  const hasPlaintext = () => services.fileSystem.exists(shareFile.mock.calls[0]![0]);
  return { services, session, attachment, hasPlaintext };
}

test('an export is recorded in the audit log', async () => {
  const { session, attachment } = await createAttachment();

  await exportAttachment(session, attachment);

  expect(await listAuditEvents(session)).toContainEqual(
    expect.objectContaining({ type: 'attachmentExported', subjectId: attachment.id }),
  );
});

test('the plaintext outlives the share sheet and is then deleted', async () => {
  const { services, session, attachment, hasPlaintext } = await createAttachment();
  await exportAttachment(session, attachment);
  expect(await hasPlaintext()).toBe(true);

  services.clock.advanceTime(EXPORTED_FILE_LIFETIME_MS);
  await yieldToEventLoop();

  expect(await hasPlaintext()).toBe(false);
});

test('a failing share sheet leaves no plaintext', async () => {
  const { services, session, attachment, hasPlaintext } = await createAttachment();
  services.shareSheet.isAvailable = false;

  await expect(exportAttachment(session, attachment)).rejects.toThrow('Sharing is unavailable');

  expect(await hasPlaintext()).toBe(false);
});
