import { portableCryptoProvider } from '../../src/adapters/portable/cryptoProvider';
import { systemClock } from '../../src/adapters/shared/systemClock';
import type { NativeViews } from '../../src/components/nativeViews';
import type { Services } from '../../src/core/services';
import { BrowserAppLifecycle } from '../browser/BrowserAppLifecycle';
import { BrowserClipboard } from '../browser/BrowserClipboard';
import { BrowserExternalStorage } from '../browser/BrowserExternalStorage';
import { BrowserFileSystem } from '../browser/BrowserFileSystem';
import { BrowserPrinter } from '../browser/BrowserPrinter';
import { createFilePicker } from '../browser/filePicker';
import { FileStore } from '../browser/FileStore';
import { createLocalStore } from '../browser/localStore';
import { ObservableValue } from '../browser/ObservableValue';
import { createShareSheet } from '../browser/shareSheet';
import { SqlJsDatabaseDriver } from '../browser/SqlJsDatabaseDriver';
import { createTextRecognizer } from '../browser/textRecognizer';
import { createCameraView } from '../browser/views/cameraView';
import { DatePicker } from '../browser/views/DatePicker';
import { createImageView, createPdfView } from '../browser/views/fileViews';
import type { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';
import { FakeBiometrics } from '../fakes/FakeBiometrics';
import { FakeCameraPermission } from '../fakes/FakeCameraPermission';
import { FakeClock } from '../fakes/FakeClock';
import { FakeDevice } from '../fakes/FakeDevice';
import { FakeEntitlements } from '../fakes/FakeEntitlements';
import { FakeHaptics } from '../fakes/FakeHaptics';
import { FakeKeystore } from '../fakes/FakeKeystore';
import { FakeNetwork } from '../fakes/FakeNetwork';
import type { FakeNetworkDevice } from '../fakes/FakeNetworkDevice';
import { FakeNotifier } from '../fakes/FakeNotifier';
import { FakeRateSource } from '../fakes/FakeRateSource';
import { FakeSettingsStore } from '../fakes/FakeSettingsStore';
import type { KeyValueStore } from '../fakes/keyValueStore';
import type { DeviceConditions, DeviceId } from '../previewProtocol';
import { loadConditions } from './conditions';

interface PreviewServices extends Services {
  appLifecycle: FakeAppLifecycle;
  biometrics: FakeBiometrics;
  cameraPermission: FakeCameraPermission;
  clipboard: BrowserClipboard;
  clock: FakeClock;
  device: FakeDevice;
  entitlements: FakeEntitlements;
  externalStorage: BrowserExternalStorage;
  fileSystem: BrowserFileSystem;
  keystore: FakeKeystore;
  notifier: FakeNotifier;
  printer: BrowserPrinter;
  rateSource: FakeRateSource;
  transport: FakeNetworkDevice;
}

export interface PreviewDevice {
  services: PreviewServices;
  views: NativeViews;
  cameraImage: ObservableValue<string | null>;
  conditions: ObservableValue<DeviceConditions>;
  conditionStore: KeyValueStore;
  presetStore: KeyValueStore;
}

/** Joins the network of the panel page that framed or opened this page, if there is one. */
function joinNetwork(deviceId: DeviceId): FakeNetworkDevice {
  const panelWindow = (window.opener as Window | null) ?? window.parent;
  const networkDevice = panelWindow.networkDevices?.[deviceId] ?? new FakeNetwork().addDevice();
  window.addEventListener('pagehide', () => networkDevice.closeAllSockets());
  return networkDevice;
}

export async function createPreviewDevice(deviceId: DeviceId): Promise<PreviewDevice> {
  const createStore = (name: string): KeyValueStore => createLocalStore(`${deviceId}/${name}/`);
  const conditionStore = createStore('conditions');
  const conditions = new ObservableValue(loadConditions(conditionStore));
  const cameraImage = new ObservableValue<string | null>(null);
  const fileSystem = new BrowserFileSystem(await FileStore.open(`${deviceId}/files`));
  const biometrics = new FakeBiometrics();
  const networkDevice = joinNetwork(deviceId);
  const clock = new FakeClock({
    baseClock: {
      ...systemClock,
      getTimeMs: () => conditions.getValue().frozenTimeMs ?? systemClock.getTimeMs(),
      // Auto-lock reads a wall clock that lags the monotonic one as having been set back.
      getMonotonicMs: () => conditions.getValue().frozenTimeMs ?? systemClock.getMonotonicMs(),
    },
    store: createStore('clock'),
  });
  const device = new FakeDevice();
  device.canQuit = false;
  if (deviceId === 'secondary') device.info.modelName = 'Pixel 9';

  return {
    services: {
      appLifecycle: new BrowserAppLifecycle(),
      biometrics,
      cameraPermission: new FakeCameraPermission(),
      clipboard: new BrowserClipboard(),
      clock,
      crypto: portableCryptoProvider,
      databaseDriver: new SqlJsDatabaseDriver(fileSystem, 'commit'),
      device,
      discovery: networkDevice,
      entitlements: new FakeEntitlements(),
      externalStorage: new BrowserExternalStorage(fileSystem),
      filePicker: createFilePicker(fileSystem, () => conditions.getValue().isOriginalDeletable),
      fileSystem,
      haptics: new FakeHaptics(),
      keystore: new FakeKeystore(biometrics, createStore('keystore')),
      notifier: new FakeNotifier(clock, createStore('notifications')),
      printer: new BrowserPrinter(fileSystem),
      rateSource: new FakeRateSource(clock),
      settingsStore: new FakeSettingsStore(createStore('settings')),
      shareSheet: createShareSheet(fileSystem),
      textRecognizer: createTextRecognizer(fileSystem),
      transport: networkDevice,
    },
    views: {
      CameraView: createCameraView({
        fileSystem,
        cameraImage,
        hasCamera: () => conditions.getValue().hasCamera,
      }),
      DatePicker,
      ImageView: createImageView(fileSystem),
      PdfView: createPdfView(fileSystem),
    },
    cameraImage,
    conditions,
    conditionStore,
    presetStore: createStore('preset'),
  };
}
