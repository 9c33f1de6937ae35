import { storeTestAttachment } from '../../../tests/support/createFamilyVault';
import {
  createTestRecordValues,
  createTestVault,
  reopenTestVault,
} from '../../../tests/support/createTestVault';
import { hasAttachmentFile } from '../attachments/attachmentStore';
import type { Session } from '../profiles/session';
import { diffDraft } from './draftChanges';
import { deleteDraft, listDrafts, writeDraft, type Draft } from './draftStore';

async function storeDraftWithFile(session: Session, id: string) {
  const attachment = await storeTestAttachment(session);
  const base = createTestRecordValues();
  const changes = diffDraft(base, { ...base, attachments: [attachment] })!;
  const draft: Draft = {
    id,
    recordId: null,
    category: 'bankAccount',
    changes,
    originalChoices: {},
  };
  await writeDraft(session, id, draft);
  return { draft, attachmentId: attachment.id };
}

test('a draft and its file survive a restart', async () => {
  const { services, session } = await createTestVault();
  const { draft, attachmentId } = await storeDraftWithFile(session, 'first');

  const reopened = await reopenTestVault(services);

  expect(await listDrafts(reopened)).toEqual([draft]);
  expect(await hasAttachmentFile(reopened.vault, attachmentId)).toBe(true);
});

test('storing a draft again replaces it', async () => {
  const { session } = await createTestVault();
  await storeDraftWithFile(session, 'first');
  const { draft } = await storeDraftWithFile(session, 'first');

  expect(await listDrafts(session)).toEqual([draft]);
});

test('deleting a draft deletes its file and no other draft’s', async () => {
  const { session, vault } = await createTestVault();
  const first = await storeDraftWithFile(session, 'first');
  const second = await storeDraftWithFile(session, 'second');

  await deleteDraft(session, 'first');

  expect(await listDrafts(session)).toEqual([second.draft]);
  expect(await hasAttachmentFile(vault, first.attachmentId)).toBe(false);
  expect(await hasAttachmentFile(vault, second.attachmentId)).toBe(true);
});
