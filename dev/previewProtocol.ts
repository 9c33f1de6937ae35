import type { AppState } from '../src/core/services/appLifecycle';
import type { BiometricType } from '../src/core/services/biometrics';
import type { PurchaseResult } from '../src/core/services/entitlements';
import type { ScheduledNotification } from '../src/core/services/notifier';
import type { FakeNetworkDevice } from './fakes/FakeNetworkDevice';

// What the device page, the control panel and the browser tests have in common.

export const DEVICE_IDS = ['primary', 'secondary'] as const;
export type DeviceId = (typeof DEVICE_IDS)[number];

export const DEVICE_SIZES = {
  '320': { width: 320, height: 568 },
  '390': { width: 390, height: 844 },
  'phone-landscape': { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  'tablet-landscape': { width: 1180, height: 820 },
};
export type DeviceSize = keyof typeof DEVICE_SIZES;

/** `none` is a fresh install, `sample` the sample family's owner, and `family` all its profiles. */
export type VaultPreset =
  'none' | 'empty' | 'sample' | 'family' | 'extremeTotals' | 'damaged' | 'large';

/** The simulated state of the phone and its surroundings. It survives a reload and a reinstall. */
export interface DeviceConditions {
  biometricType: BiometricType | null;
  /** `ask` shows a dialog for each prompt. */
  biometricResponse: 'ask' | 'accept' | 'reject';
  notificationPermission: 'undetermined' | 'granted' | 'denied';
  isCameraAllowed: boolean;
  hasCamera: boolean;
  /** Offers to delete a picked document, as on Android. The file on the computer is never deleted. */
  isOriginalDeletable: boolean;
  isLocalNetworkAllowed: boolean;
  isWifiOn: boolean;
  isDiskFull: boolean;
  isBackupLocationBroken: boolean;
  isRateSourceFailing: boolean;
  isPurchased: boolean;
  hasEarlierPurchase: boolean;
  purchaseResult: PurchaseResult;
  /** The app checks this at launch, so a change shows after a restart. */
  isRooted: boolean;
  textScale: number;
  /** Stops the wall clock at this time, apart from `moveClock`. Timers keep running. */
  frozenTimeMs: number | null;
}

export interface DeviceState {
  conditions: DeviceConditions;
  timeMs: number;
  appState: AppState;
  scheduledNotifications: ScheduledNotification[];
  deliveredNotifications: ScheduledNotification[];
  clipboardText: string;
  /** Since the page loaded, as is `openedUrls`. */
  printedHtml: string[];
  openedUrls: string[];
  externalFileNames: string[];
  /** The code that the last preset was created with. */
  recoveryCode: string | null;
}

/** Arguments and results are serialisable, so that a test can call these from Node. */
export interface DeviceControls {
  getState(): Promise<DeviceState>;
  setConditions(changes: Partial<DeviceConditions>): Promise<void>;
  /** A positive duration fires due timers and notifications; a negative one sets the clock back. */
  moveClock(durationMs: number): Promise<void>;
  resetClock(): Promise<void>;
  setAppState(state: AppState): Promise<void>;
  turnScreenOff(): Promise<void>;
  /** Holds a transfer still once `byteCount` more bytes have crossed the network. */
  stallNetworkAfter(byteCount: number): Promise<void>;
  changeBiometricEnrolment(): Promise<void>;
  tapNotification(id: string): Promise<void>;
  setClipboardText(text: string): Promise<void>;
  showImageToCamera(imageUrl: string): Promise<void>;
  /** Resolves to a data URL of the QR code on this device's screen, or null without one. */
  findDisplayedQrCode(): Promise<string | null>;
  downloadExternalFile(name: string): Promise<void>;
}

export interface LaunchOptions {
  deviceId: DeviceId;
  /** Draws a status bar and a home indicator, and sets the safe-area insets to match. */
  hasSystemBars: boolean;
  /** Replaces the app's data before the app starts. */
  vault?: VaultPreset;
  /** The size of the `large` preset. */
  recordCount?: number;
  conditions?: Partial<DeviceConditions>;
  timeMs?: number;
}

declare global {
  interface Window {
    /** Set by a device page once the app is mounted. */
    deviceControls?: DeviceControls;
    /** Set by the panel page, which outlives the reloads of its devices. */
    networkDevices?: Record<DeviceId, FakeNetworkDevice>;
  }
}

export function buildDeviceUrl(options: LaunchOptions): string {
  return `/device.html?${new URLSearchParams({ launch: JSON.stringify(options) }).toString()}`;
}

export function parseLaunchOptions(search: string): LaunchOptions {
  const json = new URLSearchParams(search).get('launch');
  return json ? (JSON.parse(json) as LaunchOptions) : { deviceId: 'primary', hasSystemBars: false };
}
