import { requireNativeModule, type NativeModule } from 'expo';

import type { ExternalDirectory } from '../../core/services/externalStorage';

declare class SystemModule extends NativeModule<{ onScreenOff(): void; onEscapeKey(): void }> {
  /** iOS only. On Android the manifest excludes every file. */
  excludeFromBackup(directoryUri: string): void;
  /** iOS only. Applies the image's EXIF orientation. */
  recognizeLines(imageUri: string): Promise<string[]>;
  /** Android only. */
  waitForTimeout(delayMs: number): Promise<void>;
  /** Android only. New sockets use the default route again, and open ones keep their network. */
  unbindProcessFromNetwork(): Promise<boolean>;
  /** Android only. Rejects a damaged or password-protected file. */
  validatePdf(absolutePath: string): Promise<void>;
  /** Android only. `sourceUri` is a content URI, and the destination's directory must exist. */
  copyDocument(sourceUri: string, destinationUri: string): Promise<void>;
  /** Calls fsync on a file or a directory. */
  flushToDisk(absolutePath: string): Promise<void>;
  setSensitiveClipboardText(text: string, expiryMs: number): Promise<void>;
  /** Resolves false when the system hides the clipboard because the app has no input focus. */
  clearSensitiveClipboardText(): Promise<boolean>;
  /** `uri` must come from the directory picker in this process. */
  bookmarkDirectory(uri: string): Promise<ExternalDirectory>;
  listFileNames(token: string): Promise<string[]>;
  /** The directory must not contain `name`. */
  exportFile(token: string, name: string, sourceUri: string): Promise<void>;
  /** The destination must not exist, and its directory must. */
  importFile(token: string, name: string, destinationUri: string): Promise<void>;
  deleteFile(token: string, name: string): Promise<void>;
}

/** The local Expo module in modules/kinfolio-system. */
export const systemModule = requireNativeModule<SystemModule>('KinfolioSystem');
