import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { FakeAppLifecycle } from '../../dev/fakes/FakeAppLifecycle';
import { FakeBiometrics } from '../../dev/fakes/FakeBiometrics';
import { FakeCameraPermission } from '../../dev/fakes/FakeCameraPermission';
import { FakeClipboard } from '../../dev/fakes/FakeClipboard';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeDevice } from '../../dev/fakes/FakeDevice';
import { FakeEntitlements } from '../../dev/fakes/FakeEntitlements';
import { FakeExternalStorage } from '../../dev/fakes/FakeExternalStorage';
import { FakeFilePicker } from '../../dev/fakes/FakeFilePicker';
import { FakeHaptics } from '../../dev/fakes/FakeHaptics';
import { FakeKeystore } from '../../dev/fakes/FakeKeystore';
import { FakeNetwork } from '../../dev/fakes/FakeNetwork';
import { FakeNotifier } from '../../dev/fakes/FakeNotifier';
import { FakePrinter } from '../../dev/fakes/FakePrinter';
import { FakeRateSource } from '../../dev/fakes/FakeRateSource';
import { FakeSettingsStore } from '../../dev/fakes/FakeSettingsStore';
import { FakeShareSheet } from '../../dev/fakes/FakeShareSheet';
import { FakeTextRecognizer } from '../../dev/fakes/FakeTextRecognizer';
import { nodeCryptoProvider } from '../../src/adapters/node/cryptoProvider';
import { createNodeDatabaseDriver } from '../../src/adapters/node/databaseDriver';
import { createNodeFileSystem } from '../../src/adapters/node/fileSystem';
import type { Services } from '../../src/core/services';
import type { DatabaseConnection, DatabaseDriver } from '../../src/core/services/databaseDriver';
import { FaultInjector } from './FaultInjector';
import {
  instrumentCrypto,
  instrumentDatabaseDriver,
  instrumentFileSystem,
  interceptWrites,
  OperationCounters,
} from './instrumentServices';

/** 15 March 2027 at noon, local time. */
export const TEST_TIME_MS = new Date(2027, 2, 15, 12).getTime();

export interface TestServicesOptions {
  timeMs?: number;
  /** Pass one network to several devices to let them sync. */
  network?: FakeNetwork;
}

export type TestServices = ReturnType<typeof createTestServices>;

const cleanupTasks: (() => Promise<void>)[] = [];

afterAll(async () => {
  for (const runCleanup of cleanupTasks.splice(0)) await runCleanup();
});

/** One device: real cryptography, SQLite and files in a temporary directory, and fakes for the rest. */
export function createTestServices({
  timeMs = TEST_TIME_MS,
  network = new FakeNetwork(),
}: TestServicesOptions = {}) {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'kinfolio-test-'));
  const faults = new FaultInjector();
  const counters = new OperationCounters();
  const clock = new FakeClock({ timeMs });
  const biometrics = new FakeBiometrics();
  const networkDevice = network.addDevice();
  const fileSystem = instrumentFileSystem(createNodeFileSystem(rootDirectory), faults);

  const connections: DatabaseConnection[] = [];
  const databaseDriver: DatabaseDriver = {
    async openDatabase(path) {
      const connection = await createNodeDatabaseDriver(rootDirectory).openDatabase(path);
      connections.push(connection);
      // Tests cannot observe a power loss, so fsync would only slow them down.
      await connection.executeScript('PRAGMA synchronous = OFF');
      return connection;
    },
  };

  const services = {
    appLifecycle: new FakeAppLifecycle(),
    biometrics,
    cameraPermission: new FakeCameraPermission(),
    clipboard: new FakeClipboard(),
    clock,
    crypto: instrumentCrypto(nodeCryptoProvider, counters),
    databaseDriver: instrumentDatabaseDriver(databaseDriver, faults, counters),
    device: new FakeDevice(),
    discovery: networkDevice,
    entitlements: new FakeEntitlements(),
    externalStorage: new FakeExternalStorage(fileSystem),
    filePicker: new FakeFilePicker(fileSystem),
    fileSystem,
    haptics: new FakeHaptics(),
    keystore: interceptWrites(new FakeKeystore(biometrics), 'keystore', faults, {
      writes: ['setItem', 'setBiometricKey'],
      deletions: ['deleteItem', 'deleteBiometricKey'],
    }),
    notifier: new FakeNotifier(clock),
    printer: new FakePrinter(fileSystem),
    rateSource: new FakeRateSource(clock),
    settingsStore: interceptWrites(new FakeSettingsStore(), 'settingsStore', faults, {
      writes: ['setItem'],
      deletions: ['clearItems'],
    }),
    shareSheet: new FakeShareSheet(fileSystem),
    textRecognizer: new FakeTextRecognizer(fileSystem),
    transport: networkDevice,
  } satisfies Services;

  /**
   * Ends the process without warning the app: open transactions roll back, timers and sockets
   * stop, and an injected fault clears. Storage remains, so open the vault again on these services.
   */
  async function restartProcess(): Promise<void> {
    clock.cancelAllTimers();
    networkDevice.closeAllSockets();
    for (const connection of connections.splice(0)) await connection.close();
    faults.clearFault();
  }

  cleanupTasks.push(async () => {
    await restartProcess();
    rmSync(rootDirectory, { recursive: true, force: true });
  });

  return { ...services, rootDirectory, network, faults, counters, restartProcess };
}
