import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { filePicker } from './filePicker';
import {
  fakeDisk,
  listDiskFiles,
  readDiskFile,
  setUpFakeDisk,
  writeDiskFile,
} from './testing/fakeExpoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./testing/fakeExpoFileSystem'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));
setUpFakeDisk();

function selectDocument(uri: string, fields = {}) {
  const asset = { uri, name: 'Will.pdf', mimeType: 'application/pdf', size: 8, ...fields };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

function selectProviderDocument(fields = {}) {
  writeDiskFile('provider/1234', 'contents');
  selectDocument('content://provider/1234', fields);
}

test('resolves null on cancellation', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await filePicker.pickDocument()).toBeNull();
});

test("moves the library's copy under cache/, and offers no deletion of the original", async () => {
  selectDocument(writeDiskFile('tmp/Will.pdf', 'contents'));
  const file = await filePicker.pickDocument();
  expect(file).toEqual({
    path: expect.any(String),
    name: 'Will.pdf',
    mimeType: 'application/pdf',
    size: 8,
  });
  expect(listDiskFiles()).toEqual([`Caches/${file.path}`]);
});

test("copies a provider's document and keeps the original", async () => {
  selectProviderDocument();
  const file = await filePicker.pickDocument();
  expect(readDiskFile(`Caches/${file.path}`)).toBe(readDiskFile('provider/1234'));
});

test('deletes the original on request', async () => {
  selectProviderDocument();
  const file = await filePicker.pickDocument();
  expect(await file.deleteOriginal()).toBe(true);
  expect(listDiskFiles()).not.toContain('provider/1234');
});

test('reports an original that the provider does not delete', async () => {
  selectProviderDocument();
  fakeDisk.isProviderReadOnly = true;
  const file = await filePicker.pickDocument();
  expect(await file.deleteOriginal()).toBe(false);
});

test.each(['../../data/vault', '..', `${'😀'.repeat(200)}.pdfx`])(
  'stores a document with an unsafe name (%#) in its own directory',
  async (name) => {
    selectProviderDocument({ name });
    const file = await filePicker.pickDocument();
    expect(file).toMatchObject({ name, path: expect.stringMatching(/^cache\/[\w-]+\/[^/]+$/) });
  },
);

test("refuses an oversized file and deletes the library's copy", async () => {
  selectDocument(writeDiskFile('tmp/Will.pdf', 'contents'));
  await expect(filePicker.pickDocument({ maxBytes: 7 })).rejects.toMatchObject({
    code: 'fileTooLarge',
    details: { maxBytes: 7 },
  });
  expect(listDiskFiles()).toEqual([]);
});

test('refuses an oversized file whose provider reports no size', async () => {
  selectProviderDocument({ size: undefined });
  await expect(filePicker.pickDocument({ maxBytes: 7 })).rejects.toMatchObject({
    code: 'fileTooLarge',
  });
  expect(listDiskFiles()).toEqual(['provider/1234']);
});

test('leaves no partial copy on a full disk', async () => {
  selectProviderDocument();
  fakeDisk.writeError = new Error('ENOSPC');
  await expect(filePicker.pickDocument()).rejects.toMatchObject({ code: 'diskFull' });
  expect(listDiskFiles()).toEqual(['provider/1234']);
});

test('names a converted photo with its new extension', async () => {
  const uri = writeDiskFile('Caches/ImagePicker/5678.jpg', 'jpeg');
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, fileName: 'IMG_0001.HEIC', mimeType: 'image/jpeg' }],
  });
  expect(await filePicker.pickPhoto()).toMatchObject({ name: 'IMG_0001.jpg', size: 4 });
});
