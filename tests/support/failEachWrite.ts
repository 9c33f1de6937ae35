import type { TestServices } from './createTestServices';
import type { FaultMode } from './FaultInjector';

interface FaultScenario<Context> {
  mode: FaultMode;
  /** Builds the state before the operation. Runs once for each write: see `cloneTestVault`. */
  setUp: () => Promise<Context>;
  runOperation: (context: Context) => Promise<unknown>;
  /**
   * Asserts what must hold afterwards. The fault has cleared and, after a crash, the process has
   * restarted. `error` is undefined when the operation succeeded despite the fault.
   */
  verify: (context: Context, error: unknown) => Promise<void>;
}

/** Runs an operation once for each write that it makes, failing that write. Returns the count. */
export async function failEachWrite<Context extends { services: TestServices }>({
  mode,
  setUp,
  runOperation,
  verify,
}: FaultScenario<Context>): Promise<number> {
  for (let writeNumber = 1; ; writeNumber += 1) {
    const context = await setUp();
    const { faults, restartProcess } = context.services;
    faults.failWrite(writeNumber, mode);
    const error = await runOperation(context).then(
      () => undefined,
      (reason: unknown) => reason,
    );
    faults.clearFault();

    if (faults.failedWrite === null) {
      if (error) throw error;
      if (writeNumber === 1) throw new Error('runOperation made no write');
      return writeNumber - 1;
    }

    if (mode === 'crash') await restartProcess();
    try {
      await verify(context, error);
    } catch (cause) {
      const message = `verify failed after ${mode} at write ${writeNumber} (${faults.failedWrite})`;
      throw new Error(message, { cause });
    }
    await restartProcess();
  }
}
