import { Mutex } from 'async-mutex';

import { sortByKey } from '../collections';
import { runInSlices } from '../computation';
import { listProfiles } from '../profiles/profile';
import { assertSessionActive, type Session } from '../profiles/session';
import type { ScheduledNotification } from '../services/notifier';
import { areValuesEqual } from '../storage/entity';
import { readLocalSecret, writeLocalSecret } from '../storage/localData';
import { toCalendarDate, toLocalTimeMs } from './calendarDate';
import { describeReminder, listRemindersInSteps, type Reminder } from './reminders';

const REMINDER_HOUR = 9;

/** iOS keeps 64 pending notifications. */
const MAX_SCHEDULED_REMINDERS = 60;

export const REFILL_NOTIFICATION_ID = 'refill';

/** Under `masterKey`, so that any open profile can schedule the reminders of all. */
interface ReminderTable {
  remindersByProfileId: Record<string, Reminder[]>;
  scheduledIds: string[];
}

const schedulingMutex = new Mutex();

/** Recomputes the profiles that the session can open, and keeps the stored ones of the others. */
async function collectReminders(
  { vault, profileLogs }: Session,
  stored: ReminderTable['remindersByProfileId'],
): Promise<ReminderTable['remindersByProfileId']> {
  const today = toCalendarDate(vault.services.clock.getTimeMs());
  const remindersByProfileId: ReminderTable['remindersByProfileId'] = {};
  for (const { id, showsRecordNamesInNotifications: showsNames } of listProfiles(vault)) {
    const summaries = profileLogs.get(id)?.index.getActiveSummaries();
    const reminders = summaries
      ? await runInSlices(listRemindersInSteps(summaries, today, showsNames), vault.services)
      : (stored[id] ?? []);
    remindersByProfileId[id] = showsNames
      ? reminders
      : reminders.map(({ recordTitle, ...rest }) => rest);
  }
  return remindersByProfileId;
}

function selectNotifications(reminders: Reminder[], nowMs: number): ScheduledNotification[] {
  const upcoming = sortByKey(reminders, ({ date }) => date)
    .map((reminder) => ({ reminder, fireAtMs: toLocalTimeMs(reminder.date, REMINDER_HOUR) }))
    .filter(({ fireAtMs }) => fireAtMs > nowMs);
  const notifications = upcoming
    .slice(0, MAX_SCHEDULED_REMINDERS)
    .map(({ reminder, fireAtMs }) => ({
      id: reminder.id,
      fireAtMs,
      ...describeReminder(reminder),
    }));
  const firstUnscheduled = upcoming[MAX_SCHEDULED_REMINDERS];
  if (firstUnscheduled) {
    notifications.push({
      id: REFILL_NOTIFICATION_ID,
      fireAtMs: firstUnscheduled.fireAtMs,
      title: 'More is coming up',
      body: 'Open Kinfolio to keep your reminders coming.',
    });
  }
  return notifications;
}

/** Makes the system's schedule match the vault, and returns the number of notifications in it. */
export function scheduleReminders(session: Session): Promise<number> {
  const { database, log, services } = session.vault;
  const { notifier, clock } = services;
  return schedulingMutex.runExclusive(async () => {
    const stored = await readLocalSecret<ReminderTable>(database, log, 'reminders');
    const remindersByProfileId = await collectReminders(
      session,
      stored?.remindersByProfileId ?? {},
    );
    // The vault can lock, or be erased, between the slices of a large profile.
    assertSessionActive(session);
    const reminders = Object.values(remindersByProfileId).flat();
    const notifications = selectNotifications(reminders, clock.getTimeMs());
    const table = { remindersByProfileId, scheduledIds: notifications.map(({ id }) => id) };

    // Without a table, as after a restore, the system may hold another vault's notifications.
    if (!stored) await notifier.cancelAllNotifications();
    for (const id of stored?.scheduledIds ?? []) {
      if (!table.scheduledIds.includes(id)) await notifier.cancelNotification(id);
    }
    // The ids are stored before they are scheduled, so an interruption leaves none untracked.
    if (!areValuesEqual(stored, table)) {
      await database.runTransaction((transaction) =>
        writeLocalSecret(transaction, log, 'reminders', table),
      );
    }
    for (const notification of notifications) await notifier.scheduleNotification(notification);
    return notifications.length;
  });
}
