import { tryParseJson } from '../encoding';
import type { SettingsStore } from '../services/settingsStore';

export const AUTO_LOCK_SECONDS_OPTIONS = [0, 60, 300, 900] as const;

/** This device's non-secret settings, readable while the vault is locked. */
export interface DeviceSettings {
  autoLockSeconds: (typeof AUTO_LOCK_SECONDS_OPTIONS)[number];
  /** `invalidated` after the enrolment changed, until the user answers the offer to turn it on. */
  biometricUnlock: 'off' | 'on' | 'invalidated';
  appearance: 'system' | 'light' | 'dark';
  hasRequestedNotifications: boolean;
  isRateRefreshEnabled: boolean;
  /** Null selects the build's default. */
  rateUrlTemplate: string | null;
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  autoLockSeconds: 60,
  biometricUnlock: 'off',
  appearance: 'system',
  hasRequestedNotifications: false,
  isRateRefreshEnabled: true,
  rateUrlTemplate: null,
};

/** Damaged settings read as the defaults, because a failure here would keep the vault closed. */
export async function readDeviceSettings(store: SettingsStore): Promise<DeviceSettings> {
  const text = await store.getItem('deviceSettings');
  const storedSettings = tryParseJson(text ?? '') as Partial<DeviceSettings> | undefined;
  return { ...DEFAULT_DEVICE_SETTINGS, ...storedSettings };
}

export function writeDeviceSettings(store: SettingsStore, settings: DeviceSettings): Promise<void> {
  return store.setItem('deviceSettings', JSON.stringify(settings));
}
