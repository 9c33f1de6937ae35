import { useState } from 'react';

import type { DeviceSize } from '../previewProtocol';

export interface DisplaySettings {
  size: DeviceSize;
  colorScheme: 'light' | 'dark';
  hasSecondDevice: boolean;
}

export type UpdateDisplaySettings = (changes: Partial<DisplaySettings>) => void;

const STORAGE_KEY = 'panel/displaySettings';

function loadDisplaySettings(): DisplaySettings {
  return {
    size: '390',
    colorScheme: matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
    hasSecondDevice: false,
    ...(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as object),
  };
}

export function useDisplaySettings(): [DisplaySettings, UpdateDisplaySettings] {
  const [settings, setSettings] = useState(loadDisplaySettings);
  function updateSettings(changes: Partial<DisplaySettings>): void {
    const updatedSettings = { ...settings, ...changes };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(updatedSettings));
    setSettings(updatedSettings);
  }
  return [settings, updateSettings];
}
