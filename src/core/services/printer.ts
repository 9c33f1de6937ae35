import type { TemporaryFile } from './fileSystem';

export interface Printer {
  /** Opens the system print sheet and writes no file. Resolves false on a known cancellation. */
  printHtml(html: string): Promise<boolean>;
  renderPdf(html: string, fileName: string): Promise<TemporaryFile>;
}
