import { describeError, type MessagesByCode } from '../../components/describeError';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/durations';
import { getDaysBetween, toCalendarDate } from '../../core/schedule/calendarDate';
import { formatShortDate, formatTime } from '../../core/schedule/formatDate';
import { MAX_RECORD_COUNT } from '../../core/sharing/limits';
import { PASSCODE_LENGTH } from '../../core/sharing/passcode';
import type { SentShare } from '../../core/sharing/sentShares';
import type { ShareErrorCode } from '../../core/sharing/ShareError';
import { formatCount } from '../../core/text/formatCount';

export const FILE_NOTE = 'A file you have sent can’t be recalled.';
export const REVOCATION_NOTE =
  'Revoking removes the copy from paired devices at their next sync. A device that isn’t paired keeps its copy until the share expires.';

const SHARE_MESSAGES: Required<MessagesByCode<ShareErrorCode>> & MessagesByCode = {
  notAShare: 'That file isn’t a Kinfolio share. Look for one whose name ends in .kfshare.',
  notAShareQrCode:
    'That QR code isn’t a Kinfolio share. Scan the one on the sender’s Share screen.',
  shareAlreadyImported: 'You already have this share. It’s under Shared with me.',
  shareDamaged: 'This share is damaged or was altered. Ask the sender to share it again.',
  shareExpired: 'This share has expired. Ask the sender for a new one.',
  shareFromFuture:
    'This device’s clock is behind the sender’s. Check the date and time on both, then try again.',
  shareHasInvalidRecord: ({ title }) =>
    `“${title}” has a value that needs fixing. Edit that record, then share it.`,
  shareHasTooManyRecords: `A share holds up to ${formatCount(MAX_RECORD_COUNT, 'record')}. Choose fewer.`,
  shareHasTooMuchText: 'A share holds up to 4 MB of text. Choose fewer records.',
  shareRevoked: 'The sender revoked this share, so it can’t be opened.',
  shareTooLarge: 'A share holds up to 200 MB. Choose fewer records, or leave out the attachments.',
  shareTooLargeForQrCode: 'This is too much for a QR code, so it goes as a file.',
  wrongPasscode: 'That passcode doesn’t open this share. Check it with the sender.',
  wrongPasscodeLength: ({ length }) =>
    `A passcode has ${PASSCODE_LENGTH} characters, and this has ${length}.`,
  fileTooLarge: 'That file is over 200 MB, so it isn’t a Kinfolio share.',
  newerFormat: 'This share was made by a newer version of Kinfolio. Update the app to open it.',
};

export function describeShareError(error: unknown): string {
  return describeError(error, SHARE_MESSAGES);
}

/** "45 minutes", "24 hours", "7 days". */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(1, Math.round(durationMs / MINUTE_MS));
  if (minuteCount < 60) return formatCount(minuteCount, 'minute');
  if (durationMs < 2 * DAY_MS) return formatCount(Math.round(durationMs / HOUR_MS), 'hour');
  return formatCount(Math.round(durationMs / DAY_MS), 'day');
}

export function formatTimeLeft(expiresAt: number, nowMs: number): string {
  return `${formatDuration(expiresAt - nowMs)} left`;
}

/** "Tomorrow at 9:41 AM", "Mar 3 at 9:41 AM". */
export function formatDayAndTime(timeMs: number, nowMs: number, locale: string): string {
  const date = toCalendarDate(timeMs);
  const today = toCalendarDate(nowMs);
  const dayName = ['Yesterday', 'Today', 'Tomorrow'][getDaysBetween(today, date) + 1];
  return `${dayName ?? formatShortDate(date, locale, today)} at ${formatTime(timeMs, locale)}`;
}

/** "Passport", "Passport and Will", "Passport and 2 more". */
export function formatTitles(records: readonly { title: string }[]): string {
  const titles = records.slice(0, 2).map(({ title }) => title);
  return records.length > 2 ? `${titles[0]} and ${records.length - 1} more` : titles.join(' and ');
}

export function describeMethod({ method, isExported }: SentShare): string {
  if (method === 'qr') return isExported ? 'QR code and file' : 'QR code';
  return isExported ? 'File' : 'File, not sent';
}
