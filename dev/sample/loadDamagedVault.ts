import { getAttachmentPath } from '../../src/core/attachments/attachmentStore';
import type { Attachment } from '../../src/core/records/record';
import { createRecord } from '../../src/core/records/recordStore';
import { createRecordValues } from '../../src/core/records/templates';
import type { Services } from '../../src/core/services';
import { writeFileBytes } from '../../src/core/storage/files';
import { lockVault } from '../../src/core/vault/vault';
import { createConfirmedVault } from './createConfirmedVault';
import { createPdfFile } from './sampleFiles';
import { storeFileContents } from './storeFileContents';

/**
 * A locked vault with a damaged row, a damaged row whose history is damaged too, and a record with
 * one undelivered file and one damaged file.
 */
export async function loadDamagedVault(services: Services): Promise<{ recoveryCode: string }> {
  const { session, recoveryCode } = await createConfirmedVault(services);
  const { vault } = session;
  const { fileSystem } = services;
  const storePdf = (title: string): Promise<Attachment> =>
    storeFileContents(session, createPdfFile(title, []));
  const createAccount = (title: string, attachments: Attachment[] = []): Promise<string> =>
    createRecord(session, { ...createRecordValues('bankAccount'), title, attachments });

  const undeliveredFile = await storePdf('December statement');
  const damagedFile = await storePdf('Account terms');
  await createAccount('Everyday account', [undeliveredFile, damagedFile]);
  await fileSystem.remove(getAttachmentPath(vault, undeliveredFile.id));
  const zeroBytes = new Uint8Array(damagedFile.ciphertextSize);
  await writeFileBytes(fileSystem, getAttachmentPath(vault, damagedFile.id), zeroBytes);

  const repairableId = await createAccount('Savings');
  const unrepairableId = await createAccount('Old checking');
  await vault.database.runTransaction(async (transaction) => {
    await transaction.executeStatement('UPDATE entities SET body = zeroblob(64) WHERE id = ?', [
      [repairableId],
      [unrepairableId],
    ]);
    await transaction.executeStatement(
      'UPDATE change_sets SET body = zeroblob(64) WHERE entity_id = ?',
      [[unrepairableId]],
    );
    await transaction.executeScript('DELETE FROM summary_pages');
  });
  await lockVault(vault);
  return { recoveryCode };
}
