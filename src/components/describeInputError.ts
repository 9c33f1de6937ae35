import { describeError } from './describeError';
import { hasErrorCode, ValidationError } from '../core/errors';
import { describeValidationError } from '../core/records/validation/messages';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export function describeInputError(error: unknown): string {
  if (hasErrorCode(error, 'fileTooLarge')) {
    const megabyteCount = Number(error.details.maxBytes) / BYTES_PER_MEGABYTE;
    return `This file is too large. A file can be up to ${megabyteCount} MB.`;
  }
  return error instanceof ValidationError
    ? describeValidationError(error as ValidationError)
    : describeError(error);
}
