import { createPdfFile } from '../../../dev/sample/sampleFiles';
import { storeFileContents } from '../../../dev/sample/storeFileContents';
import { storeTestAttachment } from '../../../tests/support/createFamilyVault';
import { createTestVault, type TestRecord } from '../../../tests/support/createTestVault';
import { decryptToTemporaryFile, getAttachmentPath } from '../attachments/attachmentStore';
import { readFileBytes } from '../storage/files';
import { findIntroducedDuplicate, mergeIntoRecord } from './draftDuplicates';
import { getRecord } from './readRecords';
import { getRecordValues } from './recordRegisters';
import { patchRecord, purgeRecords } from './recordStore';

const TARGET = { title: 'Savings', fields: { accountNumber: '12345678' } };

async function createEdit(stored: TestRecord, changes: TestRecord) {
  const { session, services, recordIds } = await createTestVault({ records: [TARGET, stored] });
  const [targetId, recordId] = recordIds as [string, string];
  const base = getRecordValues(await getRecord(session, recordId));
  const edit = { draftId: 'draft', recordId, base, edited: { ...base, ...changes } };
  return { session, services, targetId, edit };
}

describe('findIntroducedDuplicate', () => {
  test.each([
    ['a new title', { title: 'Other' }, { title: 'SAVINGS' }, 'sameTitle'],
    [
      'a new number',
      { title: 'Savings' },
      { fields: { accountNumber: '1234-5678' } },
      'sameNumber',
    ],
    [
      'a new category',
      { title: 'Savings', category: 'loan' },
      { category: 'bankAccount' },
      'sameTitle',
    ],
    ['a title that already matched', { title: 'Savings' }, { value: '5' }, undefined],
    ['a number that already matched', { ...TARGET, title: 'Other' }, { title: 'Third' }, undefined],
  ] as const)('for %s', async (_description, stored, changes, expectedReason) => {
    const { session, edit } = await createEdit(stored, changes);
    expect(findIntroducedDuplicate(session, edit)?.reason).toBe(expectedReason);
  });
});

describe('mergeIntoRecord', () => {
  test('moves the edited record to Trash as it was', async () => {
    const { session, targetId, edit } = await createEdit({ title: 'Other' }, { title: 'Savings' });

    await mergeIntoRecord(session, targetId, edit);

    expect(await getRecord(session, edit.recordId)).toMatchObject({
      title: 'Other',
      deletedAt: expect.any(Number),
    });
  });

  test('carries a change that arrived while the editor was open', async () => {
    const { session, targetId, edit } = await createEdit({ title: 'Other' }, { value: '5' });
    await patchRecord(session, edit.recordId, { fields: { notes: 'Synced' } });

    await mergeIntoRecord(session, targetId, edit);

    expect(await getRecord(session, targetId)).toMatchObject({
      value: '5',
      fields: { notes: 'Synced' },
    });
  });

  test('names a file that sync has not delivered as the cause of a refusal', async () => {
    const { session, services, targetId, edit } = await createEdit({ title: 'Other' }, {});
    const attachment = await storeTestAttachment(session);
    await patchRecord(session, edit.recordId, { attachments: [attachment] });
    await services.fileSystem.remove(getAttachmentPath(session.vault, attachment.id));

    await expect(mergeIntoRecord(session, targetId, edit)).rejects.toMatchObject({
      code: 'attachmentNotArrived',
    });
  });

  test('keeps a merged file after the edited record is deleted for good', async () => {
    const { session, services, targetId, edit } = await createEdit({ title: 'Other' }, {});
    const pdf = createPdfFile('Statement', []);
    const saved = await storeFileContents(session, pdf);
    await patchRecord(session, edit.recordId, { attachments: [saved] });

    await mergeIntoRecord(session, targetId, edit);
    await purgeRecords(session, [edit.recordId]);

    const [merged] = (await getRecord(session, targetId)).attachments;
    const { path } = await decryptToTemporaryFile(session.vault, merged!);
    expect([...(await readFileBytes(services.fileSystem, path))]).toEqual([...pdf.bytes]);
  });
});
