import type { Clipboard } from '../../src/core/services/clipboard';

export class FakeClipboard implements Clipboard {
  text = '';
  /** Null unless `text` is sensitive. The fake never expires it. */
  expiryMs: number | null = null;

  async getText(): Promise<string> {
    return this.text;
  }

  async setText(text: string): Promise<void> {
    this.text = text;
    this.expiryMs = null;
  }

  async setSensitiveText(text: string, expiryMs: number): Promise<void> {
    this.text = text;
    this.expiryMs = expiryMs;
  }

  async clearSensitiveText(): Promise<void> {
    if (this.expiryMs !== null) await this.setText('');
  }
}
