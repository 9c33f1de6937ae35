import type { BackupFailure } from '../core/backup/backupState';
import type { BackupStatus } from '../core/backup/backupStatus';
import { formatCount } from '../core/text/formatCount';
import { useAppSelector, useSession } from './hooks';
import { navigateToTarget, useAppNavigation, type RouteTarget } from './navigation';

interface BackupNotice {
  tone: 'neutral' | 'warning' | 'danger';
  title?: string;
  message: string;
  action?: { label: string; route: RouteTarget };
}

type BackupBannerProps = Omit<BackupNotice, 'action'> & {
  action?: { label: string; onPress: () => void };
};

const LOCATION_ROUTE: RouteTarget = { name: 'BackupLocation', params: { isOnboarding: false } };

const FAILURE_CAUSES: Record<BackupFailure, string> = {
  diskFull: 'There isn’t enough free storage.',
  locationUnavailable: 'Kinfolio can’t reach the folder.',
  verificationFailed: 'The file didn’t read back correctly.',
  unknown: 'The file couldn’t be written.',
};

/** The count covers every profile, so a member, who sees only their own, gets 0. */
export function getVisibleUncopiedChangeCount(status: BackupStatus, isOwner: boolean): number {
  return isOwner ? status.uncopiedChangeCount : 0;
}

function getBackupNotice(status: BackupStatus, isOwner: boolean): BackupNotice | null {
  const { failures, location } = status;
  const uncopiedChangeCount = getVisibleUncopiedChangeCount(status, isOwner);
  const changes = formatCount(uncopiedChangeCount, 'change');
  if (failures.backup) {
    const messageSuffix = status.lastBackup ? ' Your earlier backups are safe.' : '';
    return {
      tone: 'danger',
      title: 'The last backup failed.',
      message: FAILURE_CAUSES[failures.backup] + messageSuffix,
      action: { label: 'Review', route: { name: 'Backups' } },
    };
  }
  if (location && failures.location) {
    const consequence = uncopiedChangeCount > 0 ? ` The copy there lacks ${changes}.` : '';
    return {
      tone: 'danger',
      title: `Backups aren’t reaching ${location.name}.`,
      message: FAILURE_CAUSES[failures.location] + consequence,
      action: { label: 'Fix', route: LOCATION_ROUTE },
    };
  }
  if (uncopiedChangeCount === 0) return null;
  if (location) {
    return {
      tone: 'neutral',
      message: `The copy in ${location.name} lacks ${changes}. It updates by itself.`,
    };
  }
  const records = formatCount(uncopiedChangeCount, 'record has', 'records have');
  return {
    tone: 'warning',
    message: `${records} no checked copy outside Kinfolio.`,
    action: { label: 'Set up', route: LOCATION_ROUTE },
  };
}

/** Kept current while a profile is open; null until it is first read. */
export function useBackupStatus(): BackupStatus | null {
  return useAppSelector((state) => state.backup.status);
}

/** The props of a `Banner` for the most urgent backup problem, or null when there is none. */
export function useBackupBanner(): BackupBannerProps | null {
  const navigation = useAppNavigation();
  const status = useBackupStatus();
  const { isOwner } = useSession();
  const notice = status && getBackupNotice(status, isOwner);
  if (!notice) return null;
  const { action } = notice;
  return {
    ...notice,
    action: action && {
      label: action.label,
      onPress: () => navigateToTarget(navigation, action.route),
    },
  };
}
