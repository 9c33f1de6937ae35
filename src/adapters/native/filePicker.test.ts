import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { filePicker } from './filePicker';
import {
  fakeDisk,
  listDiskFiles,
  readDiskFile,
  setUpFakeDisk,
  writeDiskFile,
} from './testing/fakeExpoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./testing/fakeExpoFileSystem'));
jest.mock('./systemModule', () => jest.requireActual('./testing/fakeSystemModule'));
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

test.each(['../../data/vault', '..', `${'😀'.repeat(200)}.pdfx`])(
  'stores a document with an unsafe name (%#) in its own directory',
  async (name) => {
    selectDocument(writeDiskFile('tmp/Will.pdf', 'contents'), { name });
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

// Only Android returns a content URI.
if (Platform.OS === 'android') {
  describe('a document provider', () => {
    test('copies the whole document and keeps the original', async () => {
      selectProviderDocument();
      const file = await filePicker.pickDocument();
      expect([`Caches/${file.path}`, 'provider/1234'].map(readDiskFile)).toEqual([
        'contents',
        'contents',
      ]);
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
  });
}

function selectPhoto(relativePath: string, fileName: string | null) {
  const uri = writeDiskFile(relativePath, 'pixels');
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, fileName }],
  });
}

test('keeps the extension of a HEIC photo that the library copied to a .jpeg file', async () => {
  selectPhoto('Caches/ImagePicker/5678.jpeg', 'IMG_0001.heic');
  expect((await filePicker.pickPhoto()).name).toBe('IMG_0001.heic');
});

test("names a photo that has no fileName after its URI's extension", async () => {
  selectPhoto('Caches/ImagePicker/5678.png', null);
  expect((await filePicker.pickPhoto()).name).toBe('Photo.png');
});
