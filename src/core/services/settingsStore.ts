/** Unencrypted storage for this device's non-secret settings. */
export interface SettingsStore {
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
  clearItems(): Promise<void>;
}
