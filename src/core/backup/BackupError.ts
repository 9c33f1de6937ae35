import { DomainError } from '../errors';

export type BackupErrorCode =
  | 'notABackup'
  | 'backupTruncated'
  | 'backupDamaged'
  | 'backupNewerFormat'
  /** The unlocked vault holds no key for the backup's kit. Details: `kitId`. */
  | 'recoveryCodeRequired'
  /** The code is of an earlier kit of the locked vault. Details: the current `kitId`. */
  | 'recoveryCodeReplaced'
  | 'attachmentMissing'
  /** The outside directory refused a call. */
  | 'locationUnavailable'
  /** A file that was just written read back differently. */
  | 'verificationFailed';

export class BackupError extends DomainError<BackupErrorCode> {
  override readonly name = 'BackupError';
}
