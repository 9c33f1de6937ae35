import type { BackupArchive } from '../../src/core/backup/archive';
import { parseKitQrCode } from '../../src/core/backup/kitQrCode';
import {
  closeBackup,
  openBackupWithCode,
  type OpenedBackup,
} from '../../src/core/backup/openBackup';
import { readBackupContents, type BackupContents } from '../../src/core/backup/readBackupContents';
import { toCalendarDate } from '../../src/core/schedule/calendarDate';
import { formatLongDate } from '../../src/core/schedule/formatDate';
import type { CryptoProvider } from '../../src/core/services/cryptoProvider';
import { formatCount } from '../../src/core/text/formatCount';
import type { ProgressListener } from '../../src/core/progress';

export interface Recovery extends BackupContents {
  /** Its vault keys are already zeroed. Each attachment opens with the key in its record. */
  backup: OpenedBackup;
}

/** A phone's camera app reads the kit's QR code as text, which a user may paste as the code. */
export function isKitQrCodeText(text: string): boolean {
  return /^\s*KINFOLIO-KIT:\w{4}:./i.test(text);
}

export async function openRecovery(
  crypto: CryptoProvider,
  archive: BackupArchive,
  codeText: string,
  onProgress?: ProgressListener,
): Promise<Recovery> {
  const code = isKitQrCodeText(codeText) ? parseKitQrCode(codeText).code : codeText;
  const backup = await openBackupWithCode(crypto, archive, code);
  try {
    return { ...(await readBackupContents(backup, onProgress)), backup };
  } finally {
    closeBackup(backup);
  }
}

export function describeBackup({ header }: BackupArchive, locale: string): string {
  const date = formatLongDate(toCalendarDate(header.createdAt), locale);
  return `Backup from ${date} · Kit ${header.recoverySlot.kitId}`;
}

export function describeUnreadableRecords({ unreadableCount }: Recovery): string {
  if (unreadableCount === 0) return '';
  return `${formatCount(unreadableCount, 'record')} couldn’t be read. An older backup may have a good copy.`;
}
