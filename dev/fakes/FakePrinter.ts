import { encodeUtf8 } from '../../src/core/encoding';
import type { FileSystem, TemporaryFile } from '../../src/core/services/fileSystem';
import type { Printer } from '../../src/core/services/printer';
import { writeFileBytes } from '../../src/core/storage/files';

export class FakePrinter implements Printer {
  outcome: 'printed' | 'cancelled' | 'failed' = 'printed';
  readonly printedHtml: string[] = [];
  readonly renderedHtml: string[] = [];

  constructor(private readonly fileSystem: FileSystem) {}

  async printHtml(html: string): Promise<boolean> {
    if (this.outcome === 'failed') throw new Error('Printing failed');
    if (this.outcome === 'cancelled') return false;
    this.printedHtml.push(html);
    return true;
  }

  /** The file holds the HTML itself, so that a test can read what the PDF would show. */
  async renderPdf(html: string, fileName: string): Promise<TemporaryFile> {
    if (this.outcome === 'failed') throw new Error('Rendering the PDF failed');
    this.renderedHtml.push(html);
    const path = `cache/Print/${fileName}`;
    const bytes = encodeUtf8(html);
    await writeFileBytes(this.fileSystem, path, bytes);
    return { path, name: fileName, mimeType: 'application/pdf', size: bytes.length };
  }
}
