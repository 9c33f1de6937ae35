import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SettingsStore } from '../../core/services/settingsStore';

export const settingsStore: SettingsStore = {
  getItem: (name) => AsyncStorage.getItem(name),
  setItem: (name, value) => AsyncStorage.setItem(name, value),
  async clearItems() {
    // On iOS, clear() rejects when nothing has been stored since the last clear().
    const names = await AsyncStorage.getAllKeys();
    if (names.length > 0) await AsyncStorage.multiRemove(names);
  },
};
