import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeNetwork } from '../../dev/fakes/FakeNetwork';
import { memoizeKeyDerivation } from '../../dev/fakes/memoizeKeyDerivation';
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
const TEST_TIME_MS = new Date(2027, 2, 15, 12).getTime();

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
  const networkDevice = network.addDevice();
  const fileSystem = instrumentFileSystem(createNodeFileSystem(rootDirectory), faults);

  const connections: DatabaseConnection[] = [];
  const databaseDriver: DatabaseDriver = {
    async openDatabase(path) {
      const connection = await createNodeDatabaseDriver(rootDirectory).openDatabase(path);
      connections.push(connection);
      return connection;
    },
  };

  const services = {
    ...createFakeServices(fileSystem, clock, networkDevice),
    crypto: instrumentCrypto(memoizeKeyDerivation(nodeCryptoProvider), counters),
    databaseDriver: instrumentDatabaseDriver(databaseDriver, faults, counters),
    fileSystem,
  } satisfies Services;
  interceptWrites(services.keystore, 'keystore', faults, {
    writes: ['setItem', 'setBiometricKey'],
    deletions: ['deleteItem', 'deleteBiometricKey'],
  });
  interceptWrites(services.settingsStore, 'settingsStore', faults, {
    writes: ['setItem'],
    deletions: ['clearItems'],
  });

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
