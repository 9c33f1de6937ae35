import type { BackupStatus } from '../../core/backup/backupStatus';
import { getDaysBetween, toCalendarDate } from '../../core/schedule/calendarDate';
import { formatShortDate, formatTime, formatTimeAgo } from '../../core/schedule/formatDate';

interface StatusDescription {
  text: string;
  tone: 'success' | 'neutral' | 'danger';
}

export function describeBackupStatus(status: BackupStatus, nowMs: number): StatusDescription {
  const { failures, lastBackup, storedRecordCount } = status;
  if (failures.backup) return { text: 'Backup failed', tone: 'danger' };
  if (lastBackup) {
    return { text: `Backed up ${formatTimeAgo(lastBackup.createdAt, nowMs)}`, tone: 'success' };
  }
  const text = storedRecordCount === 0 ? 'Nothing stored yet' : 'Not backed up yet';
  return { text, tone: 'neutral' };
}

/** "Today at 09:41", "Yesterday at 18:02" or "4 Jan at 07:30". */
export function formatBackupTime(timeMs: number, nowMs: number, locale: string): string {
  const [date, today] = [toCalendarDate(timeMs), toCalendarDate(nowMs)];
  const day = ['Today', 'Yesterday'][getDaysBetween(date, today)];
  return `${day ?? formatShortDate(date, locale, today)} at ${formatTime(timeMs, locale)}`;
}

export function describeLocation(
  { location, outsideCopy, failures }: BackupStatus,
  nowMs: number,
): string {
  if (!location) return 'Not chosen yet';
  if (failures.location) return `${location.name} · not working`;
  if (!outsideCopy) return `${location.name} · no copy yet`;
  return `${location.name} · checked ${formatTimeAgo(outsideCopy.createdAt, nowMs)}`;
}

export function describeSchedule(
  { lastBackup, failures, storedRecordCount }: BackupStatus,
  nowMs: number,
): string {
  if (lastBackup && failures.backup) {
    return `The last good one was made ${formatTimeAgo(lastBackup.createdAt, nowMs)}.`;
  }
  return !lastBackup && storedRecordCount === 0
    ? 'Backups start with your first record.'
    : 'Every day, and soon after each change.';
}
