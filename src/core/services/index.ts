import type { AppLifecycle } from './appLifecycle';
import type { Biometrics } from './biometrics';
import type { CameraPermission } from './cameraPermission';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { CryptoProvider } from './cryptoProvider';
import type { DatabaseDriver } from './databaseDriver';
import type { Device } from './device';
import type { Discovery } from './discovery';
import type { Entitlements } from './entitlements';
import type { ExternalStorage } from './externalStorage';
import type { FilePicker } from './filePicker';
import type { FileSystem } from './fileSystem';
import type { Haptics } from './haptics';
import type { Keystore } from './keystore';
import type { Notifier } from './notifier';
import type { Printer } from './printer';
import type { RateSource } from './rateSource';
import type { SettingsStore } from './settingsStore';
import type { ShareSheet } from './shareSheet';
import type { TextRecognizer } from './textRecognizer';
import type { Transport } from './transport';

/** Every device capability. An entry point creates the implementations and passes them in. */
export interface Services {
  appLifecycle: AppLifecycle;
  biometrics: Biometrics;
  cameraPermission: CameraPermission;
  clipboard: Clipboard;
  clock: Clock;
  crypto: CryptoProvider;
  databaseDriver: DatabaseDriver;
  device: Device;
  discovery: Discovery;
  entitlements: Entitlements;
  externalStorage: ExternalStorage;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  keystore: Keystore;
  notifier: Notifier;
  printer: Printer;
  rateSource: RateSource;
  settingsStore: SettingsStore;
  shareSheet: ShareSheet;
  textRecognizer: TextRecognizer;
  transport: Transport;
}
