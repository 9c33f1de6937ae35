import { format } from 'date-fns/format';

import type { Clock } from '../../src/core/services/clock';
import { buildDeviceUrl, parseLaunchOptions } from '../previewProtocol';
import { ignoreAccessibilityEvents } from './accessibilityEvents';
import { applyConditions, updateConditions } from './conditions';
import { createPreviewDevice, type PreviewDevice } from './createPreviewDevice';
import { installVaultPreset } from './installVaultPreset';
import { installTextScaling } from './textScale';

function showSystemBars(clock: Clock): void {
  const systemBars = document.getElementById('system-bars')!;
  function updateTime(): void {
    const time = format(clock.getTimeMs(), 'h:mm');
    if (systemBars.dataset.time !== time) systemBars.dataset.time = time;
  }
  document.documentElement.toggleAttribute('data-system-bars', true);
  updateTime();
  setInterval(updateTime, 1000);
}

/** Prepares the device that the page's URL describes. */
export async function launchDevice(): Promise<PreviewDevice> {
  const { deviceId, hasSystemBars, vault, recordCount, conditions, timeMs } = parseLaunchOptions(
    location.search,
  );
  const device = await createPreviewDevice(deviceId);
  installTextScaling();
  ignoreAccessibilityEvents();
  applyConditions(device, { ...device.conditions.getValue(), ...conditions });
  if (timeMs !== undefined) device.services.clock.setTime(timeMs);
  if (vault) await installVaultPreset(device, vault, recordCount);
  if (hasSystemBars) showSystemBars(device.services.clock);

  // A reload must keep the data and conditions, so the URL loses the options that replace them.
  if (location.search) history.replaceState(null, '', buildDeviceUrl({ deviceId, hasSystemBars }));
  window.addEventListener('pagehide', () => void updateConditions(device, {}));
  return device;
}
