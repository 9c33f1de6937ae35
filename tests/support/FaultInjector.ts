import { VaultError } from '../../src/core/errors';

/**
 * - `failure`: that one write fails.
 * - `diskFull`: that write and every later one that needs space fail with `diskFull`.
 * - `crash`: that write and every later one fail, cleanup included, as if the process had died.
 */
export type FaultMode = 'failure' | 'diskFull' | 'crash';

/** Counts writes to files, the database, the keystore and settings, and fails a chosen one. */
export class FaultInjector {
  /** A description of every write attempted so far. */
  readonly writes: string[] = [];
  /** The write at which the fault began, or null if it has not been reached. */
  failedWrite: string | null = null;
  private fault: { writeNumber: number; mode: FaultMode } | null = null;

  /** Fails the `writeNumber`th write from now; 1 is the next. */
  failWrite(writeNumber: number, mode: FaultMode = 'failure'): void {
    this.failedWrite = null;
    this.fault = { writeNumber: this.writes.length + writeNumber, mode };
  }

  clearFault(): void {
    this.fault = null;
  }

  isFaultActive(mode: FaultMode): boolean {
    return this.fault?.mode === mode && this.failedWrite !== null;
  }

  /** Call before each write; throws if it must fail. */
  recordWrite(description: string, { needsSpace = true } = {}): void {
    this.writes.push(description);
    if (!this.fault || this.writes.length < this.fault.writeNumber) return;
    const { mode } = this.fault;
    if (mode === 'diskFull' && !needsSpace) return;

    this.failedWrite ??= description;
    if (mode === 'failure') this.clearFault();
    const message = `Injected ${mode} at ${description}`;
    throw mode === 'diskFull' ? new VaultError('diskFull', message) : new Error(message);
  }
}
