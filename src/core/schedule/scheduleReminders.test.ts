/** @jest-environment ./tests/support/jest/TimeZoneEnvironment.js */
import { createTestRecordValues, createTestVault } from '../../../tests/support/createTestVault';
import { DAY_MS } from '../durations';
import { createProfile, deleteProfile, updateProfile } from '../profiles/manageProfiles';
import { openProfile } from '../profiles/openProfile';
import { createRecord, trashRecords } from '../records/recordStore';
import { markPaid } from './payments';
import { REFILL_NOTIFICATION_ID, scheduleReminders } from './scheduleReminders';

const BILL = {
  category: 'bill',
  title: 'Water',
  dueDate: '2027-03-30',
  recurrence: 'none',
  paymentAmount: '64',
};
const CHILD = { name: 'Anya', color: '#CC4268', relationship: 'child' };

async function listScheduled(session) {
  await scheduleReminders(session);
  return session.vault.services.notifier.getScheduledNotifications();
}

async function listFireTimes(session) {
  return (await listScheduled(session)).map(({ fireAtMs }) =>
    new Date(fireAtMs).toISOString().slice(5, 16),
  );
}

beforeEach(() => setTimeZone('UTC'));

test.each([
  ['Europe/London', ['03-23T09:00', '03-29T08:00']],
  ['America/Los_Angeles', ['03-23T16:00', '03-29T16:00']],
  ['Asia/Kolkata', ['03-23T03:30', '03-29T03:30']],
  ['Pacific/Auckland', ['03-22T20:00', '03-28T20:00']],
])(
  'in %s, reminders fire at 09:00 local time, 7 days and 1 day ahead',
  async (timeZone, expected) => {
    setTimeZone(timeZone);
    const { session } = await createTestVault({ records: [BILL] });
    expect(await listFireTimes(session)).toEqual(expected);
  },
);

test('reminders follow the device into another time zone', async () => {
  const { session } = await createTestVault({ records: [BILL] });
  await scheduleReminders(session);
  setTimeZone('Asia/Kolkata');
  expect(await listFireTimes(session)).toEqual(['03-23T03:30', '03-29T03:30']);
});

describe('with 40 bills of two reminders each', () => {
  const records = Array.from({ length: 40 }, (_, index) => ({
    ...BILL,
    dueDate: new Date(Date.UTC(2027, 3, 1 + 10 * index)).toISOString().slice(0, 10),
  }));

  test('the nearest 60 are scheduled, and a 61st asks to open the app', async () => {
    const { session } = await createTestVault({ records });
    const notifications = await listScheduled(session);
    expect(notifications).toHaveLength(61);
    expect(notifications[0].fireAtMs).toBe(Date.UTC(2027, 2, 25, 9));
    expect(notifications[60].id).toBe(REFILL_NOTIFICATION_ID);
  });

  test('opening the app later schedules the rest', async () => {
    const { session, services, recordIds } = await createTestVault({ records });
    await scheduleReminders(session);
    services.clock.advanceTime(200 * DAY_MS);
    expect((await listScheduled(session)).at(-1).id).toContain(recordIds[39]);
  });
});

test('a payment replaces the reminders of its occurrence with those of the next', async () => {
  const { session, recordIds } = await createTestVault({
    records: [{ ...BILL, recurrence: 'monthly' }],
  });
  await scheduleReminders(session);
  await markPaid(session, recordIds[0], BILL.dueDate);
  expect((await listFireTimes(session))[0]).toBe('04-23T09:00');
});

test('a deleted record has no reminders', async () => {
  const { session, recordIds } = await createTestVault({ records: [BILL] });
  await scheduleReminders(session);
  await trashRecords(session, recordIds);
  expect(await listScheduled(session)).toEqual([]);
});

test('a notification names no record or amount by default', async () => {
  const { session } = await createTestVault({ records: [BILL] });
  expect((await listScheduled(session))[1]).toMatchObject({
    title: 'A payment is due tomorrow',
    body: 'Open Kinfolio to see what it is.',
  });
});

test('a profile can show record names', async () => {
  const { session } = await createTestVault({ records: [BILL] });
  await updateProfile(session, session.profileId, { showsRecordNamesInNotifications: true });
  expect((await listScheduled(session))[0]).toMatchObject({
    title: 'Water',
    body: 'Due in 7 days.',
  });
});

test('the unlock of one profile keeps the reminders of the others', async () => {
  const { vault, session } = await createTestVault({ records: [BILL] });
  const childId = await createProfile(session, CHILD);
  await scheduleReminders(session);
  const { session: childSession } = await openProfile(vault, childId);
  await createRecord(childSession, createTestRecordValues(BILL));
  expect(await listScheduled(childSession)).toHaveLength(4);
});

test('a deleted profile has no reminders', async () => {
  const { vault, session } = await createTestVault();
  const childId = await createProfile(session, CHILD);
  const { session: childSession } = await openProfile(vault, childId);
  await createRecord(childSession, createTestRecordValues(BILL));
  await scheduleReminders(childSession);
  const { session: ownerSession } = await openProfile(vault, session.profileId);
  await deleteProfile(ownerSession, childId);
  expect(await listScheduled(ownerSession)).toEqual([]);
});

test('a vault that is new to the device cancels the notifications of the one before', async () => {
  const { session, services } = await createTestVault();
  await services.notifier.scheduleNotification({
    id: 'old',
    fireAtMs: Date.UTC(2030, 0),
    title: '',
    body: '',
  });
  expect(await listScheduled(session)).toEqual([]);
});
