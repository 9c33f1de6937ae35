import { ValidationError } from '../../src/core/errors';

/** Returns the `ValidationError` that `action` throws, and fails the test on any other outcome. */
export function catchValidationError(action: () => unknown): ValidationError {
  try {
    action();
  } catch (error) {
    if (error instanceof ValidationError) return error;
    throw error;
  }
  throw new Error('action did not throw a ValidationError');
}
