export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
  /** Keeps `text` out of clipboard previews, history and other devices. */
  setSensitiveText(text: string, expiryMs: number): Promise<void>;
  /** Empties the clipboard only if it still holds the last `setSensitiveText` value. */
  clearSensitiveText(): Promise<void>;
}
