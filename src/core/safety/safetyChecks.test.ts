import { DAY_MS } from '../durations';
import { listSafetyChecks } from './safetyChecks';

const NOW_MS = Date.UTC(2027, 0, 11);
const getTimeDaysAgo = (dayCount) => NOW_MS - dayCount * DAY_MS;

function listProblems({ backup = {}, ...overrides } = {}) {
  const facts = {
    kitId: '4F7A',
    pendingKitId: null,
    confirmedKit: { kitId: '4F7A', confirmedAt: getTimeDaysAgo(400) },
    recoveryTest: { kitId: '4F7A', testedAt: getTimeDaysAgo(7) },
    lastSync: null,
    ...overrides,
    backup: {
      storedRecordCount: 3,
      lastBackup: { createdAt: getTimeDaysAgo(1), isCurrentKit: true },
      location: { name: 'Family backups', isOffDevice: true },
      outsideCopy: { createdAt: getTimeDaysAgo(1), isCurrentKit: true },
      failures: { backup: null, location: null },
      lastSharedAt: null,
      ...backup,
    },
  };
  return listSafetyChecks(facts, NOW_MS).flatMap(({ problem }) => problem ?? []);
}

test('every check passes for a confirmed, backed-up, copied and tested vault', () => {
  expect(listProblems()).toEqual([]);
});

test('the confirmation and test of an earlier kit do not count', () => {
  expect(listProblems({ kitId: '9XYZ' })).toEqual(['kitUnconfirmed', 'testOfOldKit']);
});

test('a passed test stands in for the confirmation', () => {
  expect(listProblems({ confirmedKit: undefined })).toEqual([]);
});

test.each([
  ['no backup', { lastBackup: null }, 'backupMissing'],
  ['no backup of an empty vault', { lastBackup: null, storedRecordCount: 0 }, 'vaultEmpty'],
  ['a failed backup', { failures: { backup: 'diskFull' } }, 'backupFailed'],
  [
    'a 3-day-old backup',
    { lastBackup: { createdAt: getTimeDaysAgo(3), isCurrentKit: true } },
    'backupOutdated',
  ],
  [
    'a backup from the future',
    { lastBackup: { createdAt: getTimeDaysAgo(-2), isCurrentKit: true } },
    'backupOutdated',
  ],
  [
    'a backup of an earlier kit',
    { lastBackup: { createdAt: NOW_MS, isCurrentKit: false } },
    'backupOutdated',
  ],
  ['no location', { location: null }, 'locationMissing'],
  ['only a shared copy', { location: null, lastSharedAt: NOW_MS }, 'locationMissing'],
  ['a location on the device', { location: { isOffDevice: false } }, 'locationOnDevice'],
  ['a failing location', { failures: { location: 'locationUnavailable' } }, 'locationFailed'],
  ['no verified copy', { outsideCopy: null }, 'copyOutdated'],
  [
    'a copy of an earlier kit',
    { outsideCopy: { createdAt: NOW_MS, isCurrentKit: false } },
    'copyOutdated',
  ],
  [
    'a 31-day-old copy',
    { outsideCopy: { createdAt: getTimeDaysAgo(31), isCurrentKit: true } },
    'copyOutdated',
  ],
])('%s fails its check', (_description, backup, expectedProblem) => {
  expect(listProblems({ backup })).toEqual([expectedProblem]);
});

test.each([
  [30, []],
  [31, ['locationMissing']],
])('without a location, a sync %i days ago leaves %j', (dayCount, expectedProblems) => {
  const lastSync = { deviceName: 'Tablet', syncedAt: getTimeDaysAgo(dayCount) };

  expect(listProblems({ lastSync, backup: { location: null } })).toEqual(expectedProblems);
});

test('a sync before the kit was replaced is not a copy off the device', () => {
  const problems = listProblems({
    confirmedKit: { kitId: '4F7A', confirmedAt: getTimeDaysAgo(8) },
    lastSync: { deviceName: 'Tablet', syncedAt: getTimeDaysAgo(9) },
    backup: { location: null },
  });

  expect(problems).toEqual(['locationMissing']);
});

test.each([
  [365, []],
  [366, ['testExpired']],
])('a recovery test %i days ago leaves %j', (dayCount, expectedProblems) => {
  const recoveryTest = { kitId: '4F7A', testedAt: getTimeDaysAgo(dayCount) };

  expect(listProblems({ recoveryTest })).toEqual(expectedProblems);
});
