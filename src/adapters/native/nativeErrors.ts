import { Paths } from 'expo-file-system';

import { VaultError } from '../../core/errors';

const DISK_FULL_MESSAGE = /ENOSPC|No space left on device|database or disk is full/;
const MIN_AVAILABLE_BYTES = 5 * 1024 * 1024;

/** Expo modules derive `code` from the exception's class name. */
export function hasNativeCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

/** Runs `write`, and reports a failure on a full disk as `VaultError('diskFull')`. */
export async function mapDiskFullError<Result>(
  write: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    // iOS localises file error messages and drops their codes, so only free space identifies them.
    if (DISK_FULL_MESSAGE.test(String(error)) || Paths.availableDiskSpace < MIN_AVAILABLE_BYTES) {
      throw new VaultError('diskFull', 'The write failed on a full disk', {}, { cause: error });
    }
    throw error;
  }
}
