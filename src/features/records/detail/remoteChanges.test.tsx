import { act, screen } from '@testing-library/react-native';

import { writeTemporaryFile } from '../../../../dev/fakes/fileContents';
import { createPdfFile } from '../../../../dev/sample/sampleFiles';
import { openTab, pressButton } from '../../../../tests/support/appActions';
import { createPairedVaults, syncVaults } from '../../../../tests/support/createPairedVaults';
import { readStoredRecords } from '../../../../tests/support/editorActions';
import { launchAndUnlockApp } from '../../../../tests/support/renderApp';
import { getAttachmentPath, storeAttachment } from '../../../core/attachments/attachmentStore';
import {
  patchRecord,
  purgeRecords,
  restoreRecords,
  trashRecords,
} from '../../../core/records/recordStore';
import { SyncEngine } from '../../../core/sync/SyncEngine';
import type { Vault } from '../../../core/vault/vault';
import { LOGIN, openLogin } from '../testing/recordActions';

async function syncWithApp(peerVault: Vault) {
  await act(async () => {
    const engine = new SyncEngine(peerVault, () => undefined);
    await engine.syncNow();
    await engine.stop();
  });
}

test.each([
  ['moved to Trash', trashRecords, /This record is in Trash/],
  ['deleted for good', purgeRecords, 'This record is gone'],
])(
  'an open record that another device %s says so',
  async (_description, deleteRecords, expectedText) => {
    const { first, second, recordIds } = await createPairedVaults({ records: [LOGIN] });
    await launchAndUnlockApp(first.services);
    await openLogin();

    await deleteRecords(second.session, recordIds);
    await syncWithApp(second.vault);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  },
);

test('Empty Trash keeps a record that another device restored during the confirmation', async () => {
  const { first, second, recordIds } = await createPairedVaults({ records: [LOGIN, {}] });
  await trashRecords(second.session, recordIds);
  await syncVaults(second.vault, first.vault);
  await launchAndUnlockApp(first.services);
  await openTab('Records');
  await pressButton(/^Trash/);
  await pressButton('Empty Trash');

  await restoreRecords(second.session, [recordIds[0]!]);
  await syncWithApp(second.vault);
  await pressButton('Delete for good');
  await screen.findByText('Trash is empty');

  expect(await readStoredRecords(first.services)).toMatchObject([{ title: LOGIN.title }]);
});

test('an attachment becomes available when sync delivers its file', async () => {
  const { first, second, recordIds } = await createPairedVaults({ records: [LOGIN] });
  const file = await writeTemporaryFile(second.services.fileSystem, createPdfFile('Terms', []));
  const attachment = await storeAttachment(second.session, file);
  await patchRecord(second.session, recordIds[0]!, { attachments: [attachment] });
  await syncVaults(second.vault, first.vault);
  await first.services.fileSystem.remove(getAttachmentPath(first.vault, attachment.id));
  await launchAndUnlockApp(first.services);
  await openLogin();
  await screen.findByText(/not on this device yet$/);

  await syncWithApp(second.vault);

  expect(await screen.findByText(/encrypted$/)).toBeOnTheScreen();
});
