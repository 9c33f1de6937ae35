import { screen, waitFor } from '@testing-library/react-native';

import { writeTemporaryFile } from '../../../../dev/fakes/fileContents';
import { createPdfFile } from '../../../../dev/sample/sampleFiles';
import { pressButton } from '../../../../tests/support/appActions';
import type { TestServices } from '../../../../tests/support/createTestServices';
import { createTestVault } from '../../../../tests/support/createTestVault';
import {
  fillField,
  openNewRecord,
  readStoredRecords,
  saveRecord,
} from '../../../../tests/support/editorActions';
import { launchAndUnlockApp, renderApp } from '../../../../tests/support/renderApp';
import { getAttachmentDirectory } from '../../../core/attachments/attachmentCleanup';
import { MAX_ATTACHMENT_BYTES } from '../../../core/attachments/attachmentStore';

const STATEMENT = createPdfFile('Statement', []);

let services: TestServices;
let attachmentDirectory: string;

beforeEach(async () => {
  const testVault = await createTestVault();
  services = testVault.services;
  attachmentDirectory = getAttachmentDirectory(testVault.vault);
  await launchAndUnlockApp(services);
  await openNewRecord('Bank account');
  await fillField('Title', 'Everyday');
});

async function chooseFile(file = STATEMENT) {
  services.filePicker.queueFile(file);
  await pressButton('Attach');
  await pressButton('Choose a file');
}

function waitUntilEmpty(directory: string) {
  return waitFor(async () =>
    expect(await services.fileSystem.listDirectory(directory)).toEqual([]),
  );
}

describe('the plaintext copy', () => {
  test('is deleted once the file is attached', async () => {
    await chooseFile();
    await saveRecord();

    expect(await services.fileSystem.listDirectory('cache')).toEqual([]);
    expect(await readStoredRecords(services)).toMatchObject([
      { attachments: [{ name: STATEMENT.name }] },
    ]);
  });

  test('is deleted when encryption fails', async () => {
    const copy = await writeTemporaryFile(services.fileSystem, STATEMENT);
    jest.spyOn(services.filePicker, 'pickDocument').mockResolvedValueOnce(copy);
    services.faults.failWrite(1, 'diskFull');

    await chooseFile();

    expect(await screen.findByRole('alert')).toHaveTextContent(/Not attached.*out of storage/);
    expect(await services.fileSystem.listDirectory('cache')).toEqual([]);
  });

  test('is deleted at the next launch when the app was ended first', async () => {
    const copy = await writeTemporaryFile(services.fileSystem, STATEMENT);
    jest.spyOn(services.filePicker, 'pickDocument').mockResolvedValueOnce(copy);
    services.faults.failWrite(1, 'crash');
    await chooseFile();
    await screen.findByRole('alert');
    expect(await services.fileSystem.exists(copy.path)).toBe(true);

    await renderApp(services);

    expect(await services.fileSystem.exists(copy.path)).toBe(false);
  });

  test('of a camera photo is deleted', async () => {
    await pressButton('Attach');
    await pressButton('Take a photo');
    await pressButton('Take photo');
    await saveRecord();

    expect(await services.fileSystem.listDirectory('cache')).toEqual([]);
    expect((await readStoredRecords(services))[0]!.attachments).toHaveLength(1);
  });
});

test('a file past the limit is refused, naming the limit', async () => {
  await chooseFile({ ...STATEMENT, bytes: new Uint8Array(MAX_ATTACHMENT_BYTES + 1) });
  expect(await screen.findByRole('alert')).toHaveTextContent(/up to 100 MB/);
});

test('discarding the record deletes its encrypted file', async () => {
  await chooseFile();
  await screen.findByRole('button', { name: `Remove ${STATEMENT.name}` });
  expect(await services.fileSystem.listDirectory(attachmentDirectory)).toHaveLength(1);

  await pressButton('Close');
  await pressButton('Discard');

  await waitUntilEmpty(attachmentDirectory);
});

test('a saved file is removed after confirmation', async () => {
  await chooseFile();
  await saveRecord();

  await pressButton('Edit');
  await pressButton(`Remove ${STATEMENT.name}`);
  await pressButton('Remove file');
  await saveRecord();

  expect(await services.fileSystem.listDirectory(attachmentDirectory)).toEqual([]);
});

describe('the original', () => {
  test('is said to remain where the system cannot delete it', async () => {
    await chooseFile();
    expect(await screen.findByText(/original remains/)).toBeOnTheScreen();
  });

  test('is deleted only after the record is saved', async () => {
    services.filePicker.originalDeletion = 'allowed';
    await chooseFile();
    await pressButton('Delete after saving');
    expect(services.filePicker.deletedOriginalNames).toEqual([]);

    await saveRecord();

    expect(services.filePicker.deletedOriginalNames).toEqual([STATEMENT.name]);
  });

  test('is kept when the user says so', async () => {
    services.filePicker.originalDeletion = 'allowed';
    await chooseFile();

    await pressButton('Keep original');
    await saveRecord();

    expect(services.filePicker.deletedOriginalNames).toEqual([]);
  });

  test('is said to remain when deletion is refused', async () => {
    services.filePicker.originalDeletion = 'refused';
    await chooseFile();

    await pressButton('Delete after saving');
    await saveRecord();

    expect(await screen.findByText(/couldn’t be deleted/)).toBeOnTheScreen();
  });
});
