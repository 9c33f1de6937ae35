import { createFamilyVault, storeTestAttachment } from '../../../tests/support/createFamilyVault';
import { createTestVault, reopenTestVault } from '../../../tests/support/createTestVault';
import { failEachWrite } from '../../../tests/support/failEachWrite';
import { readAllRecords } from '../../../tests/support/readAllRecords';
import { hasAttachmentFile } from '../attachments/attachmentStore';
import type { Session } from '../profiles/session';
import { diffDraft } from './draftChanges';
import { mergeIntoRecord } from './draftDuplicates';
import { deleteOrphanedAttachments, listDrafts, writeDraft } from './draftStore';
import { getRecord } from './readRecords';
import { getRecordValues } from './recordRegisters';
import { purgeRecords } from './recordStore';
import { convertToNewRecord, saveDraft, type RecordEdit } from './saveDraft';

/** A vault with one record, and a stored draft that adds a file. */
async function createVaultWithDraft() {
  const { services, session, recordIds } = await createTestVault({ records: [{}] });
  const existingId = recordIds[0]!;
  const base = getRecordValues(await getRecord(session, existingId));
  const attachment = await storeTestAttachment(session);
  const edited = { ...base, attachments: [attachment] };
  const changes = diffDraft(base, edited)!;
  const draft = { id: 'draft', recordId: null, category: base.category, changes };
  await writeDraft(session, draft.id, { ...draft, originalChoices: {} });
  const edit: RecordEdit = { draftId: draft.id, recordId: null, base, edited };
  return { services, session, existingId, edit, attachmentId: attachment.id };
}

const SAVES: Record<string, (session: Session, edit: RecordEdit, id: string) => Promise<unknown>> =
  {
    'a new record': (session, edit) => saveDraft(session, edit),
    'an edit': (session, edit, recordId) => saveDraft(session, { ...edit, recordId }),
    'a merge': (session, edit, targetId) => mergeIntoRecord(session, targetId, edit),
  };

test.each(Object.entries(SAVES))(
  'a crash while saving %s leaves the file with either the draft or the record',
  async (_description, save) => {
    await failEachWrite({
      mode: 'crash',
      setUp: createVaultWithDraft,
      runOperation: ({ session, edit, existingId }) => save(session, edit, existingId),
      async verify({ services, attachmentId }) {
        const session = await reopenTestVault(services);
        await deleteOrphanedAttachments(session);
        const records = await readAllRecords(session, 'profile');
        const savedCount = records.filter(({ attachments }) => attachments.length > 0).length;

        expect(savedCount + (await listDrafts(session)).length).toBe(1);
        expect(await hasAttachmentFile(session.vault, attachmentId)).toBe(true);
      },
    });
  },
);

test.each(Object.entries(SAVES))('saving %s deletes the draft', async (_description, save) => {
  const { session, edit, existingId } = await createVaultWithDraft();

  await save(session, edit, existingId);

  expect(await listDrafts(session)).toEqual([]);
});

test('a refused save keeps the draft', async () => {
  const { session, edit } = await createVaultWithDraft();

  const saving = saveDraft(session, { ...edit, edited: { ...edit.edited, title: '' } });

  await expect(saving).rejects.toMatchObject({ code: 'titleRequired' });
  expect(await listDrafts(session)).toHaveLength(1);
});

describe('convertToNewRecord', () => {
  /** The owner renames Ravi's record and adds a file, while the record is deleted for good. */
  async function editDeletedRecord() {
    const { session, memberId, memberRecordId } = await createFamilyVault();
    const base = getRecordValues(await getRecord(session, memberRecordId));
    const addedFile = await storeTestAttachment(session);
    const edited = { ...base, title: 'Renamed', attachments: [...base.attachments, addedFile] };
    await purgeRecords(session, [memberRecordId]);
    const edit = { draftId: 'draft', recordId: memberRecordId, profileId: memberId, base, edited };
    return { session, edit, addedFile };
  }

  async function saveAsNewRecord(session: Session, edit: RecordEdit) {
    return getRecord(session, await saveDraft(session, convertToNewRecord(session, edit)));
  }

  test('keeps the added file and drops the erased one', async () => {
    const { session, edit, addedFile } = await editDeletedRecord();
    expect(edit.base.attachments).toHaveLength(1);

    expect((await saveAsNewRecord(session, edit)).attachments).toEqual([addedFile]);
  });

  test('saves in the profile of the deleted record', async () => {
    const { session, edit } = await editDeletedRecord();

    expect((await saveAsNewRecord(session, edit)).profileId).toBe(edit.profileId);
  });

  test('saves in the open profile when the record’s profile is deleted too', async () => {
    const { session, edit } = await editDeletedRecord();

    const record = await saveAsNewRecord(session, { ...edit, profileId: 'deletedProfile' });

    expect(record.profileId).toBe(session.profileId);
  });
});
