import { hasErrorCode, ValidationError } from '../core/errors';
import { describeValidationError } from '../core/records/validation/messages';
import { formatSizeLimit } from '../core/text/formatFileSize';
import { describeError } from './describeError';

export function describeInputError(error: unknown): string {
  if (hasErrorCode(error, 'fileTooLarge')) {
    return `This file is too large. A file can be up to ${formatSizeLimit(Number(error.details.maxBytes))}.`;
  }
  return error instanceof ValidationError
    ? describeValidationError(error as ValidationError)
    : describeError(error);
}
