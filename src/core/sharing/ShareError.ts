import { DomainError } from '../errors';

export type ShareErrorCode =
  | 'notAShare'
  | 'notAShareQrCode'
  | 'shareAlreadyImported'
  | 'shareDamaged'
  | 'shareExpired'
  | 'shareFromFuture'
  | 'shareHasInvalidRecord'
  | 'shareHasTooManyRecords'
  | 'shareHasTooMuchText'
  | 'shareRevoked'
  | 'shareTooLarge'
  | 'shareTooLargeForQrCode'
  | 'wrongPasscode'
  | 'wrongPasscodeLength';

export class ShareError extends DomainError<ShareErrorCode> {
  override readonly name = 'ShareError';
}
