import type { TemporaryFile } from '../../src/core/services/fileSystem';
import type { Printer } from '../../src/core/services/printer';
import type { BrowserFileSystem } from './BrowserFileSystem';

export class BrowserPrinter implements Printer {
  readonly printedHtml: string[] = [];
  private printFrame?: HTMLIFrameElement;

  constructor(private readonly fileSystem: BrowserFileSystem) {}

  async printHtml(html: string): Promise<boolean> {
    // Some browsers read the frame after print() returns, so it stays until the next job.
    this.printFrame?.remove();
    const printFrame = document.createElement('iframe');
    this.printFrame = printFrame;
    printFrame.hidden = true;
    printFrame.srcdoc = html;
    await new Promise((resolve) => {
      printFrame.onload = resolve;
      document.body.append(printFrame);
    });
    printFrame.contentWindow?.print();
    printFrame.dataset.printJobIndex = String(this.printedHtml.length);
    this.printedHtml.push(html);
    return true;
  }

  /** A page cannot convert HTML to PDF, so the result is the HTML that a phone would convert. */
  renderPdf(html: string, fileName: string): Promise<TemporaryFile> {
    const blob = new Blob([html], { type: 'text/html' });
    return this.fileSystem.createTemporaryFile(`${fileName}.html`, blob);
  }
}
