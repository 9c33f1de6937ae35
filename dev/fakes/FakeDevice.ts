import type { Device, DeviceInfo } from '../../src/core/services/device';

export class FakeDevice implements Device {
  info: DeviceInfo = {
    appVersion: '1.0.0',
    modelName: 'iPhone',
    locale: 'en-US',
    country: 'US',
    currency: 'USD',
    defaultRateUrl: null,
  };
  isRooted = false;
  /** False simulates iOS, where an app cannot close itself. */
  canQuit = true;
  canOpenUrls = true;
  hasQuit = false;
  systemSettingsOpenCount = 0;
  readonly openedUrls: string[] = [];

  getInfo(): DeviceInfo {
    return this.info;
  }

  isCompromised(): boolean {
    return this.isRooted;
  }

  quitApp(): boolean {
    this.hasQuit = this.canQuit;
    return this.canQuit;
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }

  async openUrl(url: string): Promise<boolean> {
    if (this.canOpenUrls) this.openedUrls.push(url);
    return this.canOpenUrls;
  }
}
