export interface ShareSheet {
  /**
   * Offers the file at `path` (under `cache/`) with its own name. It resolves identically when the
   * user cancels, and on Android the receiving app may read the file after it resolves.
   */
  shareFile(path: string, mimeType: string): Promise<void>;
}
