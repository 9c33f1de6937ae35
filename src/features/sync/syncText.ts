import { describeError, type MessagesByCode } from '../../components/describeError';
import { DAY_MS } from '../../core/durations';
import { DomainError } from '../../core/errors';
import { toCalendarDate } from '../../core/schedule/calendarDate';
import { formatDateTime, formatTime } from '../../core/schedule/formatDate';
import { findDevice } from '../../core/sync/devices';
import type { SyncProgress } from '../../core/sync/syncProgress';
import type { LastSync, SyncResult } from '../../core/sync/syncResults';
import { formatCount } from '../../core/text/formatCount';
import { formatFileSize } from '../../core/text/formatFileSize';
import type { Vault } from '../../core/vault/vault';

interface FailureText {
  title: string;
  message: string;
}

const INTERRUPTION_TEXT: FailureText = {
  title: 'The connection dropped',
  message: 'Nothing was lost. Keep Kinfolio open on both devices and try again.',
};

const FAILURE_TEXTS: Record<string, FailureText> = {
  unreachable: {
    title: 'Connect both devices to the same Wi-Fi',
    message: 'Keep Kinfolio open and unlocked on both, then try again.',
  },
  networkNotLocal: {
    title: 'This Wi-Fi can’t be used for sync',
    message:
      'It gives devices internet addresses, and Kinfolio syncs only on a private network. Use your home Wi-Fi or a phone’s hotspot.',
  },
  localNetworkDenied: {
    title: 'Local network access is off',
    message: 'Kinfolio needs it to reach your other devices. Turn on Local Network in Settings.',
  },
  connectionLost: INTERRUPTION_TEXT,
  timeout: {
    title: 'The other device stopped answering',
    message: INTERRUPTION_TEXT.message,
  },
  invalidMessage: {
    title: 'The data arrived damaged',
    message: 'Kinfolio refused it. Try again, on another Wi-Fi if it keeps happening.',
  },
  newerVersion: {
    title: 'Update Kinfolio on this device',
    message: 'The other device has a newer version. Nothing was changed.',
  },
  peerOutdated: {
    title: 'Update Kinfolio on the other device',
    message: 'It has an older version. Nothing was changed.',
  },
  deviceRemoved: {
    title: 'This device was removed',
    message: 'It keeps what it has, but no longer syncs. The owner can pair it again.',
  },
  codeExpired: {
    title: 'This code has expired',
    message: 'A code works for 5 minutes. Use a new one.',
  },
  codeRefused: {
    title: 'This code no longer works',
    message: 'It was already used or replaced. Show a new code on the other device.',
  },
  pairingCancelled: {
    title: 'Pairing was cancelled',
    message: 'It was stopped on the other device.',
  },
  digitsDiffer: {
    title: 'Pairing was stopped',
    message:
      'Nothing was shared. Another device may have used the code, so keep the next one out of sight.',
  },
  differentVault: {
    title: 'These devices hold different vaults',
    message:
      'Neither was changed. To use one vault on both, back up and erase the other device, then choose “Join my family’s vault” on it.',
  },
  noVault: {
    title: 'Neither device has a vault',
    message: 'On the device that has your family’s vault, open Safety, then Sync, then Pair new.',
  },
  ownerRequired: {
    title: 'Pairing needs the vault’s owner',
    message: 'Open the owner’s profile on a device that has the vault, then try again.',
  },
};

export const INPUT_MESSAGES: MessagesByCode = {
  notPairingCode: 'That isn’t a Kinfolio pairing code.',
  damagedPairingCode: 'Part of this code is missing or changed. Copy all of it again.',
  addressNotLocal: 'That address isn’t on a local network. Kinfolio never syncs over the internet.',
  invalidAddress: 'Enter the address as the other device shows it, such as 192.168.1.20.',
  deviceNameMissing: 'Enter a name for the device.',
  deviceNameTooLong: ({ limit }) => `Use at most ${limit} characters.`,
};

export function describeFailure(code: string, fallbackTitle: string): FailureText {
  const message = describeError(new DomainError(code, code));
  return FAILURE_TEXTS[code] ?? { title: fallbackTitle, message };
}

export function describeProgress({ stage, completedCount, totalCount }: SyncProgress): string {
  if (stage === 'merging') return 'Merging changes';
  const verb = stage.startsWith('sending') ? 'Sending' : 'Receiving';
  return stage.endsWith('Files')
    ? `${verb} files · ${formatFileSize(completedCount)} of ${formatFileSize(totalCount)}`
    : `${verb} changes · ${Math.floor((100 * completedCount) / totalCount)}%`;
}

export function formatSyncTime(timeMs: number, nowMs: number, locale: string): string {
  const isToday = toCalendarDate(timeMs) === toCalendarDate(nowMs);
  return isToday ? `Today at ${formatTime(timeMs, locale)}` : formatDateTime(timeMs, locale);
}

export function describeCounts(result: SyncResult): string {
  const { receivedCount, sentCount, missingFileCount } = result;
  if (receivedCount + sentCount === 0) {
    return missingFileCount > 0 ? 'No new changes' : 'Up to date';
  }
  return `${formatCount(receivedCount, 'received', 'received')}, ${formatCount(sentCount, 'sent', 'sent')}`;
}

export function describeClockOffset({ deviceName, clockOffsetMs }: LastSync): string {
  const span = formatCount(Math.round(Math.abs(clockOffsetMs) / DAY_MS), 'day');
  const direction = clockOffsetMs > 0 ? 'ahead of' : 'behind';
  return `${deviceName} is ${span} ${direction} this device. Check the date on both.`;
}

/** For use inside a sentence. */
export function getDeviceLabel(vault: Vault, deviceId: string): string {
  if (deviceId === vault.deviceId) return 'this device';
  return findDevice(vault, deviceId)?.name ?? 'another device';
}
