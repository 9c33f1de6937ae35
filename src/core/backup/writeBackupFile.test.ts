import { addRecord, openBackupBytes } from '../../../tests/support/backups';
import { createTestVault } from '../../../tests/support/createTestVault';
import { readFileBytes } from '../storage/files';
import { readChangesSince } from './changeMarker';
import { readBackupContents } from './readBackupContents';
import { writeBackupFile } from './writeBackupFile';

const BACKUP_PATH = 'cache/backup.tar';

/** Calls `listener` whenever a backup is about to write its rows. */
function addBodyListener({ fileSystem }, listener) {
  const openWriter = fileSystem.openWriter.bind(fileSystem);
  jest.spyOn(fileSystem, 'openWriter').mockImplementation(async (path) => {
    if (path.endsWith('.body')) await listener();
    return openWriter(path);
  });
}

async function readBackupTitles({ services, recoveryCode }) {
  const bytes = await readFileBytes(services.fileSystem, BACKUP_PATH);
  const backup = await openBackupBytes(services.crypto, bytes, recoveryCode);
  return (await readBackupContents(backup)).records.map(({ title }) => title);
}

test('a save completes while a backup reads rows, and the backup includes it', async () => {
  const context = await createTestVault();
  const listener = jest.fn().mockImplementationOnce(() => addRecord(context.session, 'New'));
  addBodyListener(context.services, listener);

  const { marker } = await writeBackupFile(context.vault, BACKUP_PATH);

  expect(await readBackupTitles(context)).toEqual(['New']);
  expect((await readChangesSince(context.vault.database, marker)).changeCount).toBe(0);
});

test('under continuous saves, the marker counts exactly the records that the backup lacks', async () => {
  const context = await createTestVault();
  const saves = [];
  addBodyListener(context.services, () => void saves.push(addRecord(context.session, 'New')));

  const { marker } = await writeBackupFile(context.vault, BACKUP_PATH);
  await Promise.all(saves);

  const { changeCount } = await readChangesSince(context.vault.database, marker);
  expect(await readBackupTitles(context)).toHaveLength(saves.length - changeCount);
});
