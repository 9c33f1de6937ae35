import type { CryptoProvider } from '../../src/core/services/cryptoProvider';
import type { DatabaseDriver, SqlValue } from '../../src/core/services/databaseDriver';
import type { FileSystem } from '../../src/core/services/fileSystem';
import type { FaultInjector } from './FaultInjector';

export class OperationCounters {
  rowsRead = 0;
  decryptions = 0;
  encryptions = 0;
  keyDerivations = 0;

  resetCounts(): void {
    Object.assign(this, new OperationCounters());
  }
}

export function instrumentCrypto(
  crypto: CryptoProvider,
  counters: OperationCounters,
): CryptoProvider {
  return {
    ...crypto,
    encryptAesGcm(parameters, plaintext) {
      counters.encryptions += 1;
      return crypto.encryptAesGcm(parameters, plaintext);
    },
    decryptAesGcm(parameters, ciphertext) {
      counters.decryptions += 1;
      return crypto.decryptAesGcm(parameters, ciphertext);
    },
    derivePbkdf2Key(password, salt, iterations) {
      counters.keyDerivations += 1;
      return crypto.derivePbkdf2Key(password, salt, iterations);
    },
  };
}

/** Makes each named method of `target` a write that `faults` can fail. */
export function interceptWrites<Target extends object>(
  target: Target,
  targetName: string,
  faults: FaultInjector,
  methodNames: { writes: (keyof Target & string)[]; deletions?: (keyof Target & string)[] },
): Target {
  const { writes, deletions = [] } = methodNames;
  for (const name of [...writes, ...deletions]) {
    const method = target[name] as (...args: unknown[]) => Promise<unknown>;
    Object.assign(target, {
      async [name](...args: unknown[]) {
        faults.recordWrite(`${targetName}.${name}`, { needsSpace: writes.includes(name) });
        return method.apply(target, args);
      },
    });
  }
  return target;
}

export function instrumentFileSystem(fileSystem: FileSystem, faults: FaultInjector): FileSystem {
  const instrumented: FileSystem = {
    ...fileSystem,
    openWriter: async (path) =>
      interceptWrites(await fileSystem.openWriter(path), path, faults, { writes: ['writeBytes'] }),
    getAvailableBytes: async () =>
      faults.isFaultActive('diskFull') ? 0 : fileSystem.getAvailableBytes(),
  };
  return interceptWrites(instrumented, 'fileSystem', faults, {
    writes: ['createDirectory', 'openWriter', 'move'],
    deletions: ['remove', 'clearTemporaryFiles'],
  });
}

/** Transaction control other than COMMIT, and connection settings, change nothing on disk. */
const NON_WRITING_SCRIPT = /^(\s*(BEGIN|ROLLBACK|PRAGMA (?!user_version))[^;]*;?)+\s*$/i;

export function instrumentDatabaseDriver(
  driver: DatabaseDriver,
  faults: FaultInjector,
  counters: OperationCounters,
): DatabaseDriver {
  return {
    async openDatabase(path) {
      const connection = await driver.openDatabase(path);
      return {
        ...connection,
        async executeScript(sql) {
          if (!NON_WRITING_SCRIPT.test(sql)) faults.recordWrite(sql);
          await connection.executeScript(sql);
        },
        async executeStatement(sql, parameterLists) {
          if (parameterLists.length > 0) faults.recordWrite(sql);
          await connection.executeStatement(sql, parameterLists);
        },
        async selectRows<Row>(sql: string, parameters?: readonly SqlValue[]) {
          const rows = await connection.selectRows<Row>(sql, parameters);
          counters.rowsRead += rows.length;
          return rows;
        },
      };
    },
  };
}
