import { HOUR_MS } from '../../src/core/durations';
import { EXTERNAL_DIRECTORY_PATH } from '../browser/BrowserExternalStorage';
import { findDisplayedQrCode } from '../browser/qrCodes';
import { downloadBlob } from '../browser/shareSheet';
import type { DeviceControls } from '../previewProtocol';
import { readConditions, updateConditions } from './conditions';
import type { PreviewDevice } from './createPreviewDevice';

export function createDeviceControls(device: PreviewDevice): DeviceControls {
  const { services } = device;
  const { appLifecycle, clipboard, clock, fileSystem, notifier } = services;

  return {
    async getState() {
      notifier.fireDueNotifications();
      const externalFiles = await fileSystem.listDirectory(EXTERNAL_DIRECTORY_PATH);
      return {
        conditions: await readConditions(device),
        timeMs: clock.getTimeMs(),
        appState: appLifecycle.getAppState(),
        scheduledNotifications: notifier.getScheduledNotifications(),
        deliveredNotifications: notifier.deliveredNotifications,
        clipboardText: clipboard.text,
        printedHtml: services.printer.printedHtml,
        openedUrls: services.device.openedUrls,
        externalFileNames: externalFiles.map((file) => file.name),
        recoveryCode: device.presetStore.get('recoveryCode') ?? null,
      };
    },
    setConditions: (changes) => updateConditions(device, changes),
    async moveClock(durationMs) {
      // Timers advance through the last hour only: a one-second timer would fire millions of times.
      const timerDurationMs = Math.min(Math.max(durationMs, 0), HOUR_MS);
      clock.setTime(clock.getTimeMs() + durationMs - timerDurationMs);
      notifier.fireDueNotifications();
      clock.advanceTime(timerDurationMs);
      notifier.fireDueNotifications();
    },
    resetClock: async () => clock.setTime(Date.now()),
    setAppState: async (state) => appLifecycle.setAppState(state),
    turnScreenOff: async () => appLifecycle.turnScreenOff(),
    stallNetworkAfter: async (byteCount) =>
      services.transport.network.stallConnectionsAfter(byteCount),
    changeBiometricEnrolment: async () => services.keystore.changeBiometricEnrolment(),
    tapNotification: async (id) => notifier.tapNotification(id),
    setClipboardText: (text) => clipboard.setText(text),
    showImageToCamera: async (imageUrl) => device.cameraImage.setValue(imageUrl),
    findDisplayedQrCode,
    downloadExternalFile: async (name) =>
      downloadBlob(name, fileSystem.readBlob(`${EXTERNAL_DIRECTORY_PATH}/${name}`)),
  };
}
