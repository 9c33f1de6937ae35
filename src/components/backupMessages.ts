import type { BackupErrorCode } from '../core/backup/BackupError';
import type { MessagesByCode } from './describeError';

const DAMAGED_MESSAGE = 'This backup is damaged, or was altered after it was made.';

/** For `describeError`, wherever a backup is written or read. */
export const BACKUP_MESSAGES: Required<MessagesByCode<BackupErrorCode | 'iterationsOutOfRange'>> = {
  notABackup:
    'This file isn’t a Kinfolio backup. Look for a .tar file whose name starts with Kinfolio.',
  backupTruncated:
    'Part of this backup is missing. It may not have finished copying or downloading.',
  backupDamaged: DAMAGED_MESSAGE,
  iterationsOutOfRange: DAMAGED_MESSAGE,
  backupNewerFormat: 'A newer version of Kinfolio made this backup. Update the app to open it.',
  recoveryCodeRequired: ({ kitId }) => `This backup needs the recovery code of kit ${kitId}.`,
  recoveryCodeReplaced: ({ kitId }) =>
    `That code has been replaced. Use the Emergency Kit marked ${kitId}.`,
  attachmentMissing: 'This file isn’t in the backup.',
  locationUnavailable: 'Kinfolio can’t reach the backup folder. Choose it again, or pick another.',
  verificationFailed: 'The new copy didn’t read back correctly, so it was discarded.',
};
