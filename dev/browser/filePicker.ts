import { createFileTooLargeError } from '../../src/core/errors';
import type { FilePicker, PickedFile, PickOptions } from '../../src/core/services/filePicker';
import type { BrowserFileSystem } from './BrowserFileSystem';

/** Opens the browser's file dialog, and resolves null on cancellation. */
export function promptForFile(acceptedTypes: string): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = acceptedTypes;
  input.hidden = true;
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  }).finally(() => input.remove());
}

export function createFilePicker(
  fileSystem: BrowserFileSystem,
  isOriginalDeletable: () => boolean,
): FilePicker {
  async function pickFile(
    acceptedTypes: string,
    { maxBytes = Infinity }: PickOptions = {},
  ): Promise<PickedFile | null> {
    const file = await promptForFile(acceptedTypes);
    if (!file) return null;
    if (file.size > maxBytes) {
      throw createFileTooLargeError(file.size, maxBytes);
    }
    return fileSystem.createTemporaryFile(file.name, file);
  }

  return {
    async pickDocument(options) {
      const file = await pickFile('', options);
      if (!file || !isOriginalDeletable()) return file;
      return { ...file, deleteOriginal: () => Promise.resolve(true) };
    },
    pickPhoto: (options) => pickFile('image/*', options),
  };
}
