import { showBiometricDialog } from '../browser/biometricDialog';
import type { KeyValueStore } from '../fakes/keyValueStore';
import type { DeviceConditions } from '../previewProtocol';
import type { PreviewDevice } from './createPreviewDevice';
import { setTextScale } from './textScale';

const STORE_KEY = 'json';

const DEFAULT_CONDITIONS: DeviceConditions = {
  biometricType: 'face',
  biometricResponse: 'ask',
  notificationPermission: 'undetermined',
  isCameraAllowed: true,
  hasCamera: true,
  isOriginalDeletable: false,
  isLocalNetworkAllowed: true,
  isWifiOn: true,
  isDiskFull: false,
  isBackupLocationBroken: false,
  isRateSourceFailing: false,
  isPurchased: false,
  hasEarlierPurchase: false,
  purchaseResult: 'purchased',
  isRooted: false,
  textScale: 1,
  frozenTimeMs: null,
};

export function loadConditions(store: KeyValueStore): DeviceConditions {
  return { ...DEFAULT_CONDITIONS, ...(JSON.parse(store.get(STORE_KEY) ?? '{}') as object) };
}

/** Includes the conditions that the app itself changes. */
export async function readConditions(device: PreviewDevice): Promise<DeviceConditions> {
  const { entitlements, externalStorage, notifier } = device.services;
  return {
    ...device.conditions.getValue(),
    isPurchased: await entitlements.isUnlocked(),
    hasEarlierPurchase: entitlements.hasEarlierPurchase,
    isBackupLocationBroken: externalStorage.isAccessLost,
    notificationPermission: notifier.status,
  };
}

export function applyConditions(device: PreviewDevice, conditions: DeviceConditions): void {
  const { services } = device;
  device.conditions.setValue(conditions);
  device.conditionStore.set(STORE_KEY, JSON.stringify(conditions));

  services.biometrics.biometricType = conditions.biometricType;
  services.biometrics.answerPrompt =
    conditions.biometricResponse === 'ask'
      ? showBiometricDialog
      : () => conditions.biometricResponse === 'accept';
  services.notifier.status = conditions.notificationPermission;
  services.cameraPermission.status = conditions.isCameraAllowed ? 'granted' : 'denied';
  services.transport.localNetworkPermission.status = conditions.isLocalNetworkAllowed
    ? 'granted'
    : 'denied';
  services.transport.setWifiEnabled(conditions.isWifiOn);
  services.fileSystem.isDiskFull = conditions.isDiskFull;
  services.externalStorage.isAccessLost = conditions.isBackupLocationBroken;
  services.rateSource.isReachable = !conditions.isRateSourceFailing;
  services.entitlements.setUnlocked(conditions.isPurchased);
  services.entitlements.hasEarlierPurchase = conditions.hasEarlierPurchase;
  services.entitlements.purchaseResult = conditions.purchaseResult;
  services.device.isRooted = conditions.isRooted;
  setTextScale(conditions.textScale);
}

export async function updateConditions(
  device: PreviewDevice,
  changes: Partial<DeviceConditions>,
): Promise<void> {
  applyConditions(device, { ...(await readConditions(device)), ...changes });
}
