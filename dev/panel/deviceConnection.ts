import { useEffect, useState } from 'react';

import {
  buildDeviceUrl,
  type DeviceConditions,
  type DeviceControls,
  type DeviceId,
  type DeviceState,
  type VaultPreset,
} from '../previewProtocol';

const POLL_INTERVAL_MS = 250;

export const DEVICE_NAMES: Record<DeviceId, string> = {
  primary: 'First device',
  secondary: 'Second device',
};

export interface DeviceConnection {
  deviceId: DeviceId;
  state: DeviceState;
  controls: DeviceControls;
  setConditions: (changes: Partial<DeviceConditions>) => void;
}

export function getDeviceWindow(deviceId: DeviceId): Window | null {
  return document.querySelector<HTMLIFrameElement>(`#${deviceId}`)?.contentWindow ?? null;
}

/** Restarts the app, with its data replaced when `vault` is given. */
export function relaunchDevice(deviceId: DeviceId, vault?: VaultPreset): void {
  getDeviceWindow(deviceId)?.location.replace(
    buildDeviceUrl({ deviceId, hasSystemBars: true, vault }),
  );
}

/** Polls the device's frame, which can reload at any time. Returns null while it starts. */
export function useDeviceConnection(deviceId: DeviceId): DeviceConnection | null {
  const [connection, setConnection] = useState<DeviceConnection | null>(null);

  useEffect(() => {
    async function refreshConnection(): Promise<void> {
      const controls = getDeviceWindow(deviceId)?.deviceControls;
      if (!controls) return setConnection(null);
      setConnection({
        deviceId,
        controls,
        state: await controls.getState(),
        setConditions: (changes) => void controls.setConditions(changes).then(refreshConnection),
      });
    }
    const interval = setInterval(() => void refreshConnection(), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [deviceId]);

  return connection;
}
