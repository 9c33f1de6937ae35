import { readFile } from 'node:fs/promises';

import type { Locator, Page } from 'playwright-core';
import { toDataURL } from 'qrcode';

import type { DeviceControls } from '../../dev/previewProtocol';
import { TEST_PIN } from '../../dev/testPin';

const LAUNCH_TIMEOUT_MS = 120_000;
const MAX_SCROLL_STEP_COUNT = 100;

export interface FilePayload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Forwards each method call to the page's `window.deviceControls`. */
function createControlsProxy(page: Page): DeviceControls {
  type ControlMap = Record<string, (...parameters: unknown[]) => unknown>;
  return new Proxy({} as DeviceControls, {
    get:
      (_, methodName: string) =>
      (...parameters: unknown[]) =>
        page.evaluate(
          (call) =>
            (window.deviceControls as unknown as ControlMap)[call.methodName]!(...call.parameters),
          { methodName, parameters },
        ),
  });
}

/** Drives one preview device. A string name matches exactly, and only visible elements match. */
export class DeviceDriver {
  /** The same actions as the preview's control panel. */
  readonly controls: DeviceControls;

  constructor(readonly page: Page) {
    this.controls = createControlsProxy(page);
  }

  getByRole(role: Parameters<Page['getByRole']>[0], name?: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getByText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(label: string | RegExp): Locator {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input, textarea'))
      .filter({ visible: true });
  }

  /** Of several matches, presses the last, which is the one in the topmost sheet or screen. */
  pressButton(name: string | RegExp): Promise<void> {
    return this.getByRole('button', name).last().click();
  }

  /** Waits for the exit animation, during which the sheet can still intercept a click. */
  async closeSheet(buttonName: string): Promise<void> {
    await this.pressButton(buttonName);
    await this.page.locator('[role="dialog"]').waitFor({ state: 'detached' });
  }

  pressTab(name: string | RegExp): Promise<void> {
    return this.getByRole('tab', name).last().click();
  }

  pressText(text: string | RegExp): Promise<void> {
    return this.getByText(text).last().click();
  }

  fillField(label: string | RegExp, text: string): Promise<void> {
    return this.getField(label).last().fill(text);
  }

  waitForText(text: string | RegExp): Promise<void> {
    return this.getByText(text).last().waitFor();
  }

  async scrollToText(text: string | RegExp): Promise<void> {
    await this.getByText(text)
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }

  /** Scrolls a virtualised list, whose rows mount only near the viewport, until `target` exists. */
  async scrollUntilMounted(target: Locator): Promise<void> {
    const { width, height } = this.page.viewportSize()!;
    await this.page.mouse.move(width / 2, height / 2);
    for (let stepCount = 0; stepCount < MAX_SCROLL_STEP_COUNT; stepCount++) {
      if ((await target.count()) > 0) return;
      await this.page.mouse.wheel(0, height / 2);
      await this.page.evaluate(() => new Promise(requestAnimationFrame));
    }
    throw new Error(`${String(target)} did not mount in ${MAX_SCROLL_STEP_COUNT} scroll steps`);
  }

  async enterPin(pin: string): Promise<void> {
    for (const digit of pin) await this.pressButton(digit);
  }

  /** Goes from the lock screen to the tabs. Pass `profileName` if the profile picker appears. */
  async unlockVault(profileName?: string): Promise<void> {
    await this.enterPin(TEST_PIN);
    if (profileName) await this.pressText(profileName);
    await this.getByRole('tab', 'Home').waitFor();
  }

  /** Sets the open date picker to `date`, given as YYYY-MM-DD. */
  async pickDate(date: string): Promise<void> {
    await this.fillField('Calendar date', date);
    await this.pressButton('Set date');
  }

  /** Answers the file picker that `openPicker` opens. A string is a path on this computer. */
  async chooseFile(file: string | FilePayload, openPicker: () => Promise<unknown>): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles(file);
  }

  /** Resolves to the file that `startSharing` passes to the share sheet. `chooseFile` accepts it. */
  async getSharedFile(startSharing: () => Promise<unknown>): Promise<FilePayload> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), startSharing()]);
    return {
      name: download.suggestedFilename(),
      mimeType: 'application/octet-stream',
      buffer: await readFile(await download.path()),
    };
  }

  /** Resolves to the HTML that `startPrinting` passes to the print sheet. */
  async getPrintedHtml(startPrinting: () => Promise<unknown>): Promise<string> {
    const jobIndex = (await this.controls.getState()).printedHtml.length;
    await startPrinting();
    await this.page.locator(`iframe[data-print-job-index="${jobIndex}"]`).waitFor({
      state: 'attached',
    });
    return (await this.controls.getState()).printedHtml[jobIndex]!;
  }

  showImageToCamera({ mimeType, buffer }: Omit<FilePayload, 'name'>): Promise<void> {
    return this.controls.showImageToCamera(`data:${mimeType};base64,${buffer.toString('base64')}`);
  }

  async showQrCodeToCamera(text: string): Promise<void> {
    await this.controls.showImageToCamera(await toDataURL(text));
  }

  /** Points this device's camera at the QR code that `peerDevice` is already showing. */
  async scanQrCodeOf(peerDevice: DeviceDriver): Promise<void> {
    const imageUrl = await peerDevice.controls.findDisplayedQrCode();
    if (imageUrl === null) throw new Error('peerDevice is not showing a QR code');
    await this.controls.showImageToCamera(imageUrl);
  }

  /** Ends the app's process and starts it again, with its data kept. */
  async restartApp(): Promise<void> {
    await this.page.reload({ waitUntil: 'commit' });
    await this.waitForLaunch();
  }

  /** Rejects with the page's first uncaught error instead of waiting for the timeout. */
  async waitForLaunch(): Promise<void> {
    let rejectLaunch: (error: Error) => void = () => {};
    await new Promise((resolve, reject) => {
      rejectLaunch = reject;
      this.page.on('pageerror', rejectLaunch);
      this.page
        .waitForFunction(() => window.deviceControls !== undefined, null, {
          timeout: LAUNCH_TIMEOUT_MS,
        })
        .then(resolve, reject);
    }).finally(() => this.page.off('pageerror', rejectLaunch));
  }
}
