import { DAY_MS } from '../durations';
import type { SafetyFacts } from './safetyFacts';

/** A backup is taken daily on opening, so an older one means that backups are not running. */
const MAX_BACKUP_AGE_MS = 2 * DAY_MS;
export const MAX_OFF_DEVICE_AGE_MS = 30 * DAY_MS;
const MAX_TEST_AGE_MS = 365 * DAY_MS;
/** Paired devices' clocks differ. A time further ahead than this proves nothing. */
const MAX_CLOCK_SKEW_MS = DAY_MS;

export type SafetyCheckId = 'kit' | 'backup' | 'offDevice' | 'recoveryTest';

export type SafetyProblem =
  | 'kitUnconfirmed'
  | 'vaultEmpty'
  | 'backupMissing'
  | 'backupFailed'
  | 'backupOutdated'
  | 'locationMissing'
  | 'locationOnDevice'
  | 'locationFailed'
  | 'copyOutdated'
  | 'testMissing'
  | 'testOfOldKit'
  | 'testExpired';

export type SafetyCheck =
  | { id: SafetyCheckId; problem: null; passedAt: number; syncedDeviceName?: string }
  | { id: SafetyCheckId; problem: SafetyProblem };

function isRecent(timeMs: number, nowMs: number, maxAgeMs: number): boolean {
  return timeMs <= nowMs + MAX_CLOCK_SKEW_MS && nowMs - timeMs <= maxAgeMs;
}

function checkKit({ kitId, confirmedKit, recoveryTest }: SafetyFacts): SafetyCheck {
  const id = 'kit';
  if (confirmedKit?.kitId === kitId)
    return { id, problem: null, passedAt: confirmedKit.confirmedAt };
  // A test takes all eight groups, which proves more than the two of a confirmation.
  if (recoveryTest?.kitId === kitId) return { id, problem: null, passedAt: recoveryTest.testedAt };
  return { id, problem: 'kitUnconfirmed' };
}

function checkBackup({ backup }: SafetyFacts, nowMs: number): SafetyCheck {
  const id = 'backup';
  const { lastBackup, failures, storedRecordCount } = backup;
  if (failures.backup) return { id, problem: 'backupFailed' };
  if (!lastBackup) return { id, problem: storedRecordCount > 0 ? 'backupMissing' : 'vaultEmpty' };
  const { createdAt, isCurrentKit } = lastBackup;
  return isCurrentKit && isRecent(createdAt, nowMs, MAX_BACKUP_AGE_MS)
    ? { id, problem: null, passedAt: createdAt }
    : { id, problem: 'backupOutdated' };
}

function checkOutsideCopy({ backup }: SafetyFacts, nowMs: number): SafetyCheck {
  const id = 'offDevice';
  const { location, outsideCopy, failures } = backup;
  if (!location) return { id, problem: 'locationMissing' };
  if (failures.location) return { id, problem: 'locationFailed' };
  if (!location.isOffDevice) return { id, problem: 'locationOnDevice' };
  return outsideCopy?.isCurrentKit && isRecent(outsideCopy.createdAt, nowMs, MAX_OFF_DEVICE_AGE_MS)
    ? { id, problem: null, passedAt: outsideCopy.createdAt }
    : { id, problem: 'copyOutdated' };
}

function checkOffDevice(facts: SafetyFacts, nowMs: number): SafetyCheck {
  const { lastSync, confirmedKit } = facts;
  const copyCheck = checkOutsideCopy(facts, nowMs);
  if (copyCheck.problem === null || !lastSync) return copyCheck;
  const { syncedAt, deviceName } = lastSync;
  // A device that last synced before a replacement opens only with the old kit.
  const hasCurrentKit = syncedAt >= (confirmedKit?.confirmedAt ?? 0);
  return hasCurrentKit && isRecent(syncedAt, nowMs, MAX_OFF_DEVICE_AGE_MS)
    ? { id: 'offDevice', problem: null, passedAt: syncedAt, syncedDeviceName: deviceName }
    : copyCheck;
}

function checkRecoveryTest({ kitId, recoveryTest }: SafetyFacts, nowMs: number): SafetyCheck {
  const id = 'recoveryTest';
  if (!recoveryTest) return { id, problem: 'testMissing' };
  if (recoveryTest.kitId !== kitId) return { id, problem: 'testOfOldKit' };
  return isRecent(recoveryTest.testedAt, nowMs, MAX_TEST_AGE_MS)
    ? { id, problem: null, passedAt: recoveryTest.testedAt }
    : { id, problem: 'testExpired' };
}

/** In the order in which a family should do them. */
export function listSafetyChecks(facts: SafetyFacts, nowMs: number): SafetyCheck[] {
  return [
    checkKit(facts),
    checkBackup(facts, nowMs),
    checkOffDevice(facts, nowMs),
    checkRecoveryTest(facts, nowMs),
  ];
}
