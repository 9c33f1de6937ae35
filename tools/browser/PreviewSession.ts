import path from 'node:path';

import type { Browser, BrowserContext, Page } from 'playwright-core';

import {
  buildDeviceUrl,
  DEVICE_SIZES,
  type DeviceConditions,
  type DeviceId,
  type DeviceSize,
  type VaultPreset,
} from '../../dev/previewProtocol';
import { PROJECT_DIRECTORY } from '../projectDirectory';
import { DeviceDriver } from './DeviceDriver';
import {
  BROWSER_LOCALE,
  buildStorageState,
  START_TIME_MS,
  type VaultRequest,
} from './vaultSnapshots';

const ACTION_TIMEOUT_MS = 20_000;
const FAILURE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.expo/failures');

export interface DeviceOptions {
  /** Defaults to `none`, a fresh install. */
  vault?: VaultPreset;
  /** Stays on the lock screen. By default the driver opens the owner's profile. */
  isLocked?: boolean;
  /** Applied before the app starts. Biometric prompts are accepted by default. */
  conditions?: Partial<DeviceConditions>;
}

export interface SessionOptions {
  size?: DeviceSize;
  deviceScaleFactor?: number;
  conditions?: Partial<DeviceConditions>;
}

/** The devices of one test or scenario, and the problems that their pages reported. */
export class PreviewSession {
  readonly devices: DeviceDriver[] = [];
  private readonly contexts: BrowserContext[] = [];
  private readonly problems: string[] = [];

  constructor(
    private readonly browser: Browser,
    private readonly previewUrl: string,
    private readonly options: SessionOptions = {},
  ) {}

  /** Opens a device with storage and a network of its own. */
  openDevice = async (options: DeviceOptions = {}): Promise<DeviceDriver> => {
    const context = await this.createContext([
      { deviceId: 'primary', vault: options.vault ?? 'none' },
    ]);
    return this.launchDevice(await context.newPage(), 'primary', options);
  };

  /** Opens two devices on one network, each with its own storage and its own vault keys. */
  openDevicePair = async (
    primaryOptions: DeviceOptions = {},
    secondaryOptions: DeviceOptions = {},
  ): Promise<[DeviceDriver, DeviceDriver]> => {
    const context = await this.createContext([
      { deviceId: 'primary', vault: primaryOptions.vault ?? 'none' },
      { deviceId: 'secondary', vault: secondaryOptions.vault ?? 'none' },
    ]);
    const networkPage = await context.newPage();
    await networkPage.goto(`${this.previewUrl}/?network-only`);
    await networkPage.waitForFunction(() => window.networkDevices !== undefined);
    return [
      await this.launchDevice(await openPopup(networkPage), 'primary', primaryOptions),
      await this.launchDevice(await openPopup(networkPage), 'secondary', secondaryOptions),
    ];
  };

  /** Opens the preview's root page, with its frame and control panel, in a desktop window. */
  openPanelPage = async (): Promise<Page> => {
    const page = await (await this.createContext([])).newPage();
    await page.setViewportSize({ width: 1440, height: 960 });
    await page.goto(this.previewUrl);
    return page;
  };

  /**
   * Runs `task`, then closes every page. Also rejects if a page logged an error or requested another
   * host. A failure leaves a screenshot of each page in `FAILURE_DIRECTORY`.
   */
  async runTask(taskName: string, task: () => Promise<void>): Promise<void> {
    try {
      await task();
    } catch (error) {
      this.problems.push((error as Error).stack ?? String(error));
    }
    try {
      if (this.problems.length === 0) return;
      const screenshotPaths = await this.saveScreenshots(taskName);
      throw new Error([...new Set(this.problems), ...screenshotPaths].join('\n'));
    } finally {
      await Promise.all(this.contexts.map((context) => context.close()));
    }
  }

  private async saveScreenshots(taskName: string): Promise<string[]> {
    const baseName = taskName.replace(/\W+/g, '-').slice(0, 80);
    const pages = this.contexts.flatMap((context) => context.pages());
    const results = await Promise.allSettled(
      pages.map(async (page, index) => {
        const screenshotPath = path.join(FAILURE_DIRECTORY, `${baseName}-${index + 1}.png`);
        await page.screenshot({ path: screenshotPath, scale: 'css' });
        return screenshotPath;
      }),
    );
    return results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
  }

  private async createContext(requests: VaultRequest[]): Promise<BrowserContext> {
    const context = await this.browser.newContext({
      ...BROWSER_LOCALE,
      viewport: DEVICE_SIZES[this.options.size ?? '390'],
      deviceScaleFactor: this.options.deviceScaleFactor,
      storageState: await buildStorageState(this.browser, this.previewUrl, requests),
    });
    this.contexts.push(context);
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    context.on('console', (message) => {
      if (message.type() === 'error') this.problems.push(`Console error: ${message.text()}`);
    });
    context.on('weberror', (event) => this.problems.push(`Uncaught: ${event.error().stack}`));
    context.on('request', (request) => this.checkRequestUrl(request.url()));
    context.on('page', (page) => {
      page.on('websocket', (webSocket) => this.checkRequestUrl(webSocket.url()));
    });
    return context;
  }

  private checkRequestUrl(url: string): void {
    if (/^(http|ws)s?:/.test(url) && new URL(url).host !== new URL(this.previewUrl).host) {
      this.problems.push(`Request to another host: ${url}`);
    }
  }

  private async launchDevice(
    page: Page,
    deviceId: DeviceId,
    { vault = 'none', isLocked = false, conditions }: DeviceOptions,
  ): Promise<DeviceDriver> {
    const device = new DeviceDriver(page);
    this.devices.push(device);
    const deviceUrl = buildDeviceUrl({
      deviceId,
      hasSystemBars: true,
      timeMs: START_TIME_MS,
      conditions: { biometricResponse: 'accept', ...this.options.conditions, ...conditions },
    });
    await page.goto(this.previewUrl + deviceUrl, { waitUntil: 'commit' });
    await device.waitForLaunch();
    if (vault !== 'none' && !isLocked)
      await device.unlockVault(['family', 'extremeTotals'].includes(vault) ? 'Maya' : undefined);
    return device;
  }
}

/** A popup reaches the network through `window.opener`. */
async function openPopup(openerPage: Page): Promise<Page> {
  const [popup] = await Promise.all([
    openerPage.waitForEvent('popup'),
    openerPage.evaluate(() => void window.open()),
  ]);
  return popup;
}
