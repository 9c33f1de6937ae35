import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { writeTemporaryFile } from '../../../../dev/fakes/fileContents';
import { createPdfFile } from '../../../../dev/sample/sampleFiles';
import { pressButton } from '../../../../tests/support/appActions';
import { createTestRecordValues, createTestVault } from '../../../../tests/support/createTestVault';
import { launchAndUnlockApp } from '../../../../tests/support/renderApp';
import { getAttachmentPath, storeAttachment } from '../../../core/attachments/attachmentStore';
import { createRecord } from '../../../core/records/recordStore';
import { readFileBytes, writeFileBytes } from '../../../core/storage/files';
import { LOGIN, openLogin } from '../testing/recordActions';

const PDF = { ...createPdfFile('Terms', ['Keep this safe']), name: 'Terms.pdf' };

async function openAttachment({
  isDelivered = true,
  isDamaged = false,
  mimeType = PDF.mimeType,
} = {}) {
  const { services, session, vault } = await createTestVault();
  const attachment = await storeAttachment(
    session,
    await writeTemporaryFile(services.fileSystem, { ...PDF, mimeType }),
  );
  await createRecord(session, createTestRecordValues({ ...LOGIN, attachments: [attachment] }));
  const ciphertextPath = getAttachmentPath(vault, attachment.id);
  if (!isDelivered) await services.fileSystem.remove(ciphertextPath);
  if (isDamaged) {
    await writeFileBytes(
      services.fileSystem,
      ciphertextPath,
      new Uint8Array(attachment.ciphertextSize),
    );
  }
  await launchAndUnlockApp(services);
  await openLogin();
  await pressButton(/Terms\.pdf/);
  return { services, ciphertextPath };
}

test('a PDF is shown from a temporary file that closing deletes', async () => {
  const { services } = await openAttachment();
  const { path } = (await screen.findByTestId('pdf-view')).props;
  expect([...(await readFileBytes(services.fileSystem, path))]).toEqual([...PDF.bytes]);

  await pressButton('Back');

  await waitFor(async () => expect(await services.fileSystem.exists(path)).toBe(false));
});

test('a PDF that the viewer rejects says so', async () => {
  await openAttachment();
  const view = await screen.findByTestId('pdf-view');

  await act(async () => fireEvent(view, 'error'));

  expect(screen.getByText('Kinfolio can’t show this file')).toBeOnTheScreen();
});

test('a file that sync has not delivered says so and cannot be saved', async () => {
  await openAttachment({ isDelivered: false });

  expect(await screen.findByText('Not on this device yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save a copy' })).toBeNull();
});

test('a damaged file points to the backups', async () => {
  await openAttachment({ isDamaged: true });

  expect(await screen.findByText('This file is damaged')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open backups' })).toBeOnTheScreen();
});

test.each(['application/pdf', 'application/zip'])(
  'Save a copy offers a file of type %s after a confirmation',
  async (mimeType) => {
    const { services } = await openAttachment({ mimeType });

    await pressButton('Save a copy');
    await pressButton('Choose where to save');

    await waitFor(() =>
      expect(services.shareSheet.sharedFiles).toMatchObject([{ name: 'Terms.pdf' }]),
    );
  },
);

test('removing a file erases it and returns to the record', async () => {
  const { services, ciphertextPath } = await openAttachment();

  await pressButton('Remove file');
  await pressButton('Remove for good');

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Terms\.pdf/ })).toBeNull();
  expect(await services.fileSystem.exists(ciphertextPath)).toBe(false);
});
