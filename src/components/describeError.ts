import { DomainError, type ErrorDetails, type VaultErrorCode } from '../core/errors';

export type MessagesByCode<Code extends string = string> = Partial<
  Record<Code, string | ((details: ErrorDetails) => string)>
>;

const FALLBACK_MESSAGE = 'Something went wrong. Try again, and restart Kinfolio if it continues.';

const VAULT_MESSAGES: Record<VaultErrorCode, string> = {
  attachmentNotArrived: 'A file hasn’t arrived on this device yet. Sync, then try again.',
  decryptionFailed: 'This data is damaged and can’t be opened. Restore it from a backup.',
  diskFull: 'This device is out of storage. Free up some space and try again.',
  freeLimitReached: 'You’ve reached the free limit. Unlock Kinfolio in Settings to add more.',
  keystoreUnavailable:
    'This device’s secure storage didn’t respond. Try again, or restart the device.',
  newerFormat: 'This was saved by a newer version of Kinfolio. Update the app to open it.',
  notFound: 'This is no longer in the vault. It may have been deleted on another device.',
  ownerPinRequired: 'The owner’s profile needs a PIN first. Set one, then try again.',
  permissionDenied: 'This profile isn’t allowed to do that. Ask the vault’s owner.',
  readOnly: 'Kinfolio is read-only on this device, so nothing can be changed here.',
  unreadableRow: 'This record is damaged and can’t be opened. Restore it from a backup.',
  vaultExists: 'There is already a vault on this device. Unlock it, or erase it first.',
  vaultLocked: 'The vault is locked. Unlock it and try again.',
  wrongRecoveryCode: 'That recovery code doesn’t open this vault. Check that it’s the right kit.',
};

/** Words `error` for the user, never with exception text. `messagesByCode` takes precedence. */
export function describeError(error: unknown, messagesByCode: MessagesByCode = {}): string {
  if (!(error instanceof DomainError)) return FALLBACK_MESSAGE;
  const { code, details } = error as DomainError;
  const messages: MessagesByCode = { ...VAULT_MESSAGES, ...messagesByCode };
  const message = messages[code] ?? FALLBACK_MESSAGE;
  return typeof message === 'string' ? message : message(details);
}
