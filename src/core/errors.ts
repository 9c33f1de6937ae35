export type ErrorDetails = Readonly<Record<string, string | number>>;

/**
 * An expected failure. The UI selects its wording from `code` and `details`; `message` is for
 * developers and is never shown. Neither holds a secret value.
 */
export class DomainError<Code extends string = string> extends Error {
  constructor(
    readonly code: Code,
    message: string,
    readonly details: ErrorDetails = {},
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Input that a user typed, scanned or imported is invalid. */
export class ValidationError<Code extends string = string> extends DomainError<Code> {
  override readonly name = 'ValidationError';
}

/** Returns null where `parse` throws a `ValidationError`. */
export function tryParse<Value>(parse: () => Value): Value | null {
  try {
    return parse();
  } catch (error) {
    if (error instanceof ValidationError) return null;
    throw error;
  }
}

export function createFileTooLargeError(size: number, maxBytes: number): ValidationError {
  const message = `size must be at most ${maxBytes}, received ${size}`;
  return new ValidationError('fileTooLarge', message, { maxBytes });
}

export type VaultErrorCode =
  | 'attachmentNotArrived'
  | 'decryptionFailed'
  | 'diskFull'
  | 'freeLimitReached'
  | 'keystoreUnavailable'
  | 'newerFormat'
  | 'notFound'
  | 'ownerPinRequired'
  | 'permissionDenied'
  | 'readOnly'
  | 'unreadableRow'
  | 'vaultExists'
  | 'vaultLocked'
  | 'wrongRecoveryCode';

/** A failure that any operation on the vault can raise. */
export class VaultError extends DomainError<VaultErrorCode> {
  override readonly name = 'VaultError';
}

export function hasErrorCode(error: unknown, code: string): error is DomainError {
  return error instanceof DomainError && error.code === code;
}
