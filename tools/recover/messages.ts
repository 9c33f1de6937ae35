import { DomainError, type ErrorDetails } from '../../src/core/errors';

const TRY_OLDER = 'Copy it again, or try the next older backup.';
const DAMAGED_MESSAGE = `This backup is damaged or has been altered. ${TRY_OLDER}`;

export function describeTypo(groupNumber: number): string {
  return `Group ${groupNumber} has a typo. Check it against the kit.`;
}

const MESSAGES: Record<string, (details: ErrorDetails) => string> = {
  notABackup: () =>
    'This isn’t a Kinfolio backup. Choose the file whose name starts with “Kinfolio” and ends in “.tar”, or the folder that it was unpacked into.',
  severalBackups: () => 'That is more than one backup. Choose only the newest.',
  packedBackups: () =>
    'This folder holds backup files. Choose the newest of those files instead of the folder.',
  backupTruncated: () => `Part of this backup is missing. ${TRY_OLDER}`,
  backupDamaged: () => DAMAGED_MESSAGE,
  iterationsOutOfRange: () => DAMAGED_MESSAGE,
  backupNewerFormat: () =>
    'A newer version of Kinfolio made this backup. Unpack it and open the recover.html inside it.',
  attachmentMissing: () =>
    'This file isn’t in the backup, or wasn’t chosen with it. Another backup may have it.',
  recoveryCodeLength: ({ expectedLength, length }) =>
    `The code has ${expectedLength} characters, and you entered ${length}.`,
  recoveryCodeTypo: ({ groupNumber }) => describeTypo(Number(groupNumber)),
  wrongRecoveryCode: ({ kitId }) =>
    `That code belongs to a different kit. This backup opens with kit ${kitId}: look for that at the top of the printed page.`,
  promptCancelled: () => 'Cancelled. Nothing was written.',
  outputNotEmpty: () =>
    'The output directory isn’t empty. Name a new one, so that nothing is overwritten.',
  backupNotFound: () => 'There is no file or directory at that backup path.',
};

const FALLBACK_MESSAGE =
  'The backup couldn’t be read. Copy it to this computer and choose it again.';

/** Words `error` for the user of the recovery page or command. */
export function describeRecoveryError(error: unknown): string {
  if (!(error instanceof DomainError)) return FALLBACK_MESSAGE;
  const { code, details } = error as DomainError;
  return MESSAGES[code]?.(details) ?? FALLBACK_MESSAGE;
}
