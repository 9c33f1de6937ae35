import type { SafetyCheck, SafetyCheckId, SafetyProblem } from '../../core/safety/safetyChecks';
import type { SafetyFacts } from '../../core/safety/safetyFacts';
import { formatCount } from '../../core/text/formatCount';
import { getVisibleUncopiedChangeCount } from '../../state/backupHooks';
import type { RouteTarget } from '../../state/navigation';

/** A check in the user's words. */
export interface SafetyStep {
  check: SafetyCheck;
  title: string;
  note: string | null;
  /** Where the step is done or reviewed; null when this profile cannot do it. */
  route: RouteTarget | null;
}

const PASSED_TITLES: Record<SafetyCheckId, string> = {
  kit: 'Emergency Kit saved',
  backup: 'Backed up',
  offDevice: 'Copy off this device',
  recoveryTest: 'Recovery tested',
};

const PROBLEM_TEXTS: Record<SafetyProblem, [title: string, note: string]> = {
  kitUnconfirmed: ['Save the Emergency Kit', 'Its code hasn’t been checked'],
  vaultEmpty: ['Make a backup', 'Happens by itself after your first record'],
  backupMissing: ['Make a backup', 'There isn’t one yet'],
  backupFailed: ['Make a backup', 'The last one failed'],
  backupOutdated: ['Make a backup', 'The last one is out of date'],
  locationMissing: ['Keep a copy off this device', 'Losing the device would lose everything'],
  locationOnDevice: ['Keep a copy off this device', 'The backup folder is on this device'],
  locationFailed: ['Fix the backup folder', 'Copies aren’t reaching it'],
  copyOutdated: ['Update the copy off this device', 'The folder has no recent backup for this kit'],
  testMissing: ['Test your recovery code', 'Check that the kit opens a backup'],
  testOfOldKit: ['Test your recovery code', 'The new kit hasn’t been tested'],
  testExpired: ['Test your recovery code', 'The last test was over a year ago'],
};

function getRoute(check: SafetyCheck, facts: SafetyFacts, isOwner: boolean): RouteTarget | null {
  switch (check.id) {
    case 'kit':
      if (!isOwner) return null;
      return { name: facts.pendingKitId === facts.kitId ? 'KitSetup' : 'EmergencyKit' };
    case 'backup':
      return { name: 'Backups' };
    case 'offDevice':
      if (check.problem === null && check.syncedDeviceName) return { name: 'Sync' };
      if (check.problem === 'copyOutdated') return { name: 'Backups' };
      return { name: 'BackupLocation', params: { isOnboarding: false } };
    case 'recoveryTest':
      return isOwner ? { name: 'TestRecovery' } : null;
  }
}

export function describeCheck(
  check: SafetyCheck,
  facts: SafetyFacts,
  isOwner: boolean,
): SafetyStep {
  const route = getRoute(check, facts, isOwner);
  if (check.problem !== null) {
    const [title, note] = PROBLEM_TEXTS[check.problem];
    return { check, route, title, note: route ? note : 'Ask the vault’s owner' };
  }
  const note = check.syncedDeviceName ? `On ${check.syncedDeviceName}` : null;
  return { check, route, title: PASSED_TITLES[check.id], note };
}

/** Null when a checked copy holds every change, and for a member. */
export function describeUncopiedChanges({ backup }: SafetyFacts, isOwner: boolean): string | null {
  const { location } = backup;
  const uncopiedChangeCount = getVisibleUncopiedChangeCount(backup, isOwner);
  if (uncopiedChangeCount === 0) return null;
  return location
    ? `The copy in ${location.name} lacks ${formatCount(uncopiedChangeCount, 'change')}`
    : `${formatCount(uncopiedChangeCount, 'record isn’t', 'records aren’t')} in a backup folder`;
}

export function describeStepCount(steps: readonly SafetyStep[]): string {
  const passedCount = steps.filter(({ check }) => check.problem === null).length;
  return `${passedCount} of ${steps.length} safety steps done`;
}
