import type { ShareSheet } from '../../src/core/services/shareSheet';
import { getFileName } from '../fakes/fileContents';
import type { BrowserFileSystem } from './BrowserFileSystem';

export function downloadBlob(fileName: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createShareSheet(fileSystem: BrowserFileSystem): ShareSheet {
  return {
    shareFile: async (path, mimeType) =>
      downloadBlob(getFileName(path), fileSystem.readBlob(path, mimeType)),
  };
}
