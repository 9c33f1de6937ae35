import { requireNativeModule, type NativeModule } from 'expo';

import type { ExternalDirectory } from '../../core/services/externalStorage';

declare class SystemModule extends NativeModule<{ onScreenOff(): void; onEscapeKey(): void }> {
  /** iOS only. On Android the manifest excludes every file. */
  excludeFromBackup(directoryUri: string): void;
  /** Android only. */
  waitForTimeout(delayMs: number): Promise<void>;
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
