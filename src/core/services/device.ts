export interface DeviceInfo {
  appVersion: string;
  /** A default name for this device when pairing, such as "iPhone". */
  modelName: string;
  /** BCP 47 language tag. */
  locale: string;
  /** ISO 3166-1 alpha-2. */
  country: string | null;
  /** ISO 4217. */
  currency: string | null;
  /** The HTTPS URL template from the build configuration. */
  defaultRateUrl: string | null;
}

export interface Device {
  getInfo(): DeviceInfo;
  /** True on a rooted or jailbroken device. */
  isCompromised(): boolean;
  /** Closes the app where the platform allows it (Android), and returns whether it did. */
  quitApp(): boolean;
  openSystemSettings(): Promise<void>;
  /** Resolves false when no app handles `url`. */
  openUrl(url: string): Promise<boolean>;
}
