import { listManualRates, clearManualRate, setManualRate } from '../../src/core/money/rateStore';
import { readSnapshots, writeSnapshots } from '../../src/core/money/snapshots';
import { getProfileLog, type Session } from '../../src/core/profiles/session';
import { patchRecord } from '../../src/core/records/recordStore';
import { scheduleReminders } from '../../src/core/schedule/scheduleReminders';
import { createBackupBytes, restoreWithCode, restoreWithPin } from '../support/backups';
import { createPairedVaults, syncVaults } from '../support/createPairedVaults';
import { createTestServices } from '../support/createTestServices';
import { createTestVault } from '../support/createTestVault';

const EURO = { currency: 'EUR', amount: '1', referenceCurrency: 'USD', referenceAmount: '1.1' };
const BILL = { category: 'bill', dueDate: '2027-03-30', recurrence: 'monthly' } as const;

async function listSubtotals(session: Session) {
  const snapshots = await readSnapshots(
    session.vault.database,
    getProfileLog(session),
    '2100-01-01',
  );
  return snapshots.map(({ totals }) => totals.subtotals);
}

/** The due dates that the device's notifications are for. */
async function listRemindedDates(session: Session) {
  await scheduleReminders(session);
  const notifications = session.vault.services.notifier.getScheduledNotifications();
  return [...new Set(notifications.map(({ id }) => id.split('/')[2]))];
}

describe('after a sync', () => {
  test('both devices have the later of two manual rates', async () => {
    const { first, second } = await createPairedVaults();
    await setManualRate(first.session, EURO);
    second.services.clock.advanceTime(60_000);
    await setManualRate(second.session, { ...EURO, amount: '100', referenceAmount: '120' });
    await syncVaults(first.vault, second.vault);
    for (const { vault } of [first, second]) {
      expect(listManualRates(vault)).toMatchObject([{ amount: '100', referenceAmount: '120' }]);
    }
  });

  test('a cleared manual rate is cleared on the other device', async () => {
    const { first, second } = await createPairedVaults();
    await setManualRate(first.session, EURO);
    await syncVaults(first.vault, second.vault);
    await clearManualRate(second.session, 'EUR');
    await syncVaults(first.vault, second.vault);
    expect(listManualRates(first.vault)).toEqual([]);
  });

  test('the day has one snapshot, which holds the edits of both devices', async () => {
    const { first, second, recordIds } = await createPairedVaults({
      records: [{ value: '1' }, { value: '2' }],
    });
    await patchRecord(first.session, recordIds[0]!, { value: '10' });
    await patchRecord(second.session, recordIds[1]!, { value: '20' });
    for (const { session } of [first, second]) await writeSnapshots(session);
    await syncVaults(first.vault, second.vault);
    await writeSnapshots(first.session);
    await syncVaults(first.vault, second.vault);
    expect(await listSubtotals(second.session)).toEqual([{ USD: '30' }]);
  });
});

describe('after a restore', () => {
  test('a new device has the manual rates, the snapshots and the reminders', async () => {
    const { session, vault, recoveryCode } = await createTestVault({
      records: [BILL, { value: '5' }],
    });
    await setManualRate(session, EURO);
    await writeSnapshots(session);
    const bytes = await createBackupBytes(vault);
    const restored = await restoreWithCode(createTestServices(), bytes, recoveryCode);
    expect(listManualRates(restored.vault)).toMatchObject([EURO]);
    expect(await listSubtotals(restored)).toEqual([{ USD: '5' }]);
    expect(await listRemindedDates(restored)).toContain(BILL.dueDate);
  });

  test('the reminders of a date set since the backup are cancelled', async () => {
    const { session, vault, recordIds } = await createTestVault({
      records: [{ ...BILL, recurrence: 'none' }],
    });
    await scheduleReminders(session);
    const bytes = await createBackupBytes(vault);
    await patchRecord(session, recordIds[0]!, { dueDate: '2027-06-30' });
    await scheduleReminders(session);
    expect(await listRemindedDates(await restoreWithPin(session, bytes))).toEqual([BILL.dueDate]);
  });
});
