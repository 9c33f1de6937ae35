import type { Services } from '../services';
import type { PickedFile } from '../services/filePicker';
import { readFileBytes, removeQuietly } from '../storage/files';
import { MAX_IMPORT_BYTES } from './limits';

export interface ImportFile extends Pick<PickedFile, 'name' | 'deleteOriginal'> {
  bytes: Uint8Array;
}

/** Reads the chosen file and deletes the picker's plaintext copy. Null means cancellation. */
export async function pickImportFile({
  filePicker,
  fileSystem,
}: Services): Promise<ImportFile | null> {
  const file = await filePicker.pickDocument({ maxBytes: MAX_IMPORT_BYTES });
  if (!file) return null;
  try {
    const { name, deleteOriginal } = file;
    return { name, deleteOriginal, bytes: await readFileBytes(fileSystem, file.path) };
  } finally {
    await removeQuietly(fileSystem, file.path);
  }
}
