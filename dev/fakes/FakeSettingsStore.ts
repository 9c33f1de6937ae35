import type { SettingsStore } from '../../src/core/services/settingsStore';
import { clearStore, type KeyValueStore } from './keyValueStore';

export class FakeSettingsStore implements SettingsStore {
  constructor(readonly items: KeyValueStore = new Map<string, string>()) {}

  async getItem(name: string): Promise<string | null> {
    return this.items.get(name) ?? null;
  }

  async setItem(name: string, value: string): Promise<void> {
    this.items.set(name, value);
  }

  async clearItems(): Promise<void> {
    clearStore(this.items);
  }
}
