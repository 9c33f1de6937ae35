import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  DEFAULT_DEVICE_SETTINGS,
  writeDeviceSettings,
  type DeviceSettings,
} from '../core/vault/deviceSettings';
import { deleteBiometricKey, storeBiometricKey } from '../core/vault/unlockMethods';
import type { Vault } from '../core/vault/vault';
import type { AppThunk } from './store';

export const deviceSettingsSlice = createSlice({
  name: 'deviceSettings',
  initialState: DEFAULT_DEVICE_SETTINGS,
  reducers: {
    setDeviceSettings: (_state, { payload }: PayloadAction<DeviceSettings>) => payload,
  },
});

export const { setDeviceSettings } = deviceSettingsSlice.actions;

export function updateDeviceSettings(changes: Partial<DeviceSettings>): AppThunk<Promise<void>> {
  return (dispatch, getState, { services, deviceSettingsMutex }) =>
    deviceSettingsMutex.runExclusive(async () => {
      const settings = { ...getState().deviceSettings, ...changes };
      await writeDeviceSettings(services.settingsStore, settings);
      dispatch(setDeviceSettings(settings));
    });
}

/** Rejects when the system prompt is cancelled. */
export function enableBiometricUnlock(vault: Vault): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await storeBiometricKey(vault, 'Turn on quick unlock for Kinfolio');
    await dispatch(updateDeviceSettings({ biometricUnlock: 'on' }));
  };
}

export function disableBiometricUnlock(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await deleteBiometricKey(services);
    await dispatch(updateDeviceSettings({ biometricUnlock: 'off' }));
  };
}
