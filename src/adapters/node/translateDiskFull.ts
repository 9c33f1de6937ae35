import { VaultError } from '../../core/errors';

const SQLITE_FULL = 13;

function isDiskFullError(error: unknown): boolean {
  const { code, errcode } = error as { code?: string; errcode?: number };
  return code === 'ENOSPC' || code === 'EDQUOT' || errcode === SQLITE_FULL;
}

/** Runs `write`, and replaces Node's and SQLite's out-of-space errors with `diskFull`. */
export async function translateDiskFull<Result>(
  write: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    if (!isDiskFullError(error)) throw error;
    throw new VaultError('diskFull', 'No space is left on the device', {}, { cause: error });
  }
}
