import { addRecord, createBackupBytes } from '../../../../../tests/support/backups';
import { createTestVault } from '../../../../../tests/support/createTestVault';

/** A vault with the records "Old" and "New", and a backup from before "New". */
export async function createEditedVault() {
  const context = await createTestVault({ records: [{ title: 'Old' }] });
  const bytes = await createBackupBytes(context.vault);
  context.services.clock.advanceTime(1000);
  await addRecord(context.session, 'New');
  return { ...context, bytes };
}
