import { FakeClipboard } from '../fakes/FakeClipboard';

/** Also writes to the computer's clipboard, so that text can be pasted into the other device. */
export class BrowserClipboard extends FakeClipboard {
  override async setText(text: string): Promise<void> {
    await super.setText(text);
    this.copyToComputer();
  }

  override async setSensitiveText(text: string, expiryMs: number): Promise<void> {
    await super.setSensitiveText(text, expiryMs);
    this.copyToComputer();
  }

  private copyToComputer(): void {
    // The browser refuses the write while the page has no focus.
    navigator.clipboard.writeText(this.text).catch(() => {});
  }
}
