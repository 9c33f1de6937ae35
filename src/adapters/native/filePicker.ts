import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import { createFileTooLargeError } from '../../core/errors';
import type { FilePicker, PickedFile, PickOptions } from '../../core/services/filePicker';
import { getFileUri } from './sandboxPaths';
import { createTemporaryFile, deleteLibraryCopy, isContentUri } from './temporaryFiles';

interface PickerAsset {
  uri: string;
  name: string;
  mimeType?: string;
  size?: number;
}

function rejectOversizedFile(uri: string, size: number, maxBytes: number): void {
  if (size <= maxBytes) return;
  deleteLibraryCopy(uri);
  throw createFileTooLargeError(size, maxBytes);
}

function deleteDocument(uri: string): boolean {
  try {
    const document = new File(uri);
    document.delete();
    return !document.exists;
  } catch {
    // The provider does not support deletion, or granted read access only.
    return false;
  }
}

async function importAsset(
  asset: PickerAsset,
  { maxBytes = Infinity }: PickOptions = {},
): Promise<PickedFile> {
  rejectOversizedFile(asset.uri, asset.size ?? 0, maxBytes);
  const mimeType = asset.mimeType ?? 'application/octet-stream';
  const file = await createTemporaryFile(asset.uri, asset.name, mimeType);
  // A provider can omit or understate the size.
  rejectOversizedFile(getFileUri(file.path), file.size, maxBytes);
  return file;
}

export const filePicker: FilePicker = {
  async pickDocument(options) {
    // iOS returns a copy regardless; Android returns the original's content URI.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = await importAsset(asset, options);
    if (!isContentUri(asset.uri)) return file;
    return { ...file, deleteOriginal: async () => deleteDocument(asset.uri) };
  },

  async pickPhoto(options) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      // On iOS, converts HEIC to JPEG, which every paired device and browser can display.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    // Android's copy of a HEIC photo has a .jpeg URI, so only fileName has the true extension.
    const name = asset.fileName ?? `Photo${Paths.extname(asset.uri)}`;
    return importAsset({ ...asset, name, size: asset.fileSize }, options);
  },
};
