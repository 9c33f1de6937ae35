import type { FileSystem } from '../../src/core/services/fileSystem';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBiometrics } from './FakeBiometrics';
import { FakeCameraPermission } from './FakeCameraPermission';
import { FakeClipboard } from './FakeClipboard';
import type { FakeClock } from './FakeClock';
import { FakeDevice } from './FakeDevice';
import { FakeEntitlements } from './FakeEntitlements';
import { FakeExternalStorage } from './FakeExternalStorage';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeystore } from './FakeKeystore';
import type { FakeNetworkDevice } from './FakeNetworkDevice';
import { FakeNotifier } from './FakeNotifier';
import { FakePrinter } from './FakePrinter';
import { FakeRateSource } from './FakeRateSource';
import { FakeSettingsStore } from './FakeSettingsStore';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeTextRecognizer } from './FakeTextRecognizer';

export interface FakeServices {
  appLifecycle: FakeAppLifecycle;
  biometrics: FakeBiometrics;
  cameraPermission: FakeCameraPermission;
  clipboard: FakeClipboard;
  clock: FakeClock;
  device: FakeDevice;
  discovery: FakeNetworkDevice;
  entitlements: FakeEntitlements;
  externalStorage: FakeExternalStorage;
  filePicker: FakeFilePicker;
  haptics: FakeHaptics;
  keystore: FakeKeystore;
  notifier: FakeNotifier;
  printer: FakePrinter;
  rateSource: FakeRateSource;
  settingsStore: FakeSettingsStore;
  shareSheet: FakeShareSheet;
  textRecognizer: FakeTextRecognizer;
  transport: FakeNetworkDevice;
}

/** Every service except cryptography, the database and files, with its state in memory. */
export function createFakeServices(
  fileSystem: FileSystem,
  clock: FakeClock,
  networkDevice: FakeNetworkDevice,
): FakeServices {
  const biometrics = new FakeBiometrics();
  return {
    appLifecycle: new FakeAppLifecycle(),
    biometrics,
    cameraPermission: new FakeCameraPermission(),
    clipboard: new FakeClipboard(),
    clock,
    device: new FakeDevice(),
    discovery: networkDevice,
    entitlements: new FakeEntitlements(),
    externalStorage: new FakeExternalStorage(fileSystem),
    filePicker: new FakeFilePicker(fileSystem),
    haptics: new FakeHaptics(),
    keystore: new FakeKeystore(biometrics),
    notifier: new FakeNotifier(clock),
    printer: new FakePrinter(fileSystem),
    rateSource: new FakeRateSource(clock),
    settingsStore: new FakeSettingsStore(),
    shareSheet: new FakeShareSheet(fileSystem),
    textRecognizer: new FakeTextRecognizer(fileSystem),
    transport: networkDevice,
  };
}
