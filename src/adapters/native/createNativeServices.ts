import { fetch } from 'expo/fetch';

import type { Services } from '../../core/services';
import { skipYieldsInBackground } from '../../core/yieldToEventLoop';
import { createHttpRateSource } from '../http/createHttpRateSource';
import { createAppLifecycle } from './appLifecycle';
import { biometrics } from './biometrics';
import { cameraPermission } from './cameraPermission';
import { createClipboard } from './clipboard';
import { clock } from './clock';
import { cryptoProvider } from './cryptoProvider';
import { databaseDriver } from './databaseDriver';
import { device } from './device';
import { createDiscovery } from './discovery';
import { paidListingEntitlements } from './entitlements';
import { externalStorage } from './externalStorage';
import { filePicker } from './filePicker';
import { createFileSystem } from './fileSystem';
import { haptics } from './haptics';
import { createKeystore } from './keystore';
import { createNotifier } from './notifier';
import { printer } from './printer';
import { settingsStore } from './settingsStore';
import { shareSheet } from './shareSheet';
import { textRecognizer } from './textRecognizer';
import { createTransport } from './transport';

/** Call once, before the first render: some adapters register process-wide handlers. */
export function createNativeServices(): Services {
  const defaultUrlTemplate = device.getInfo().defaultRateUrl;
  const appLifecycle = createAppLifecycle();
  skipYieldsInBackground(appLifecycle);
  return {
    appLifecycle,
    biometrics,
    cameraPermission,
    clipboard: createClipboard(clock),
    clock,
    crypto: cryptoProvider,
    databaseDriver,
    device,
    discovery: createDiscovery(),
    entitlements: paidListingEntitlements,
    externalStorage,
    filePicker,
    fileSystem: createFileSystem(),
    haptics,
    keystore: createKeystore(),
    notifier: createNotifier(clock),
    printer,
    rateSource: createHttpRateSource({ fetch, clock, defaultUrlTemplate }),
    settingsStore,
    shareSheet,
    textRecognizer,
    transport: createTransport(clock),
  };
}
