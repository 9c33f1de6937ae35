import type { RecordSummary } from '../records/record';
import { formatCount } from '../text/formatCount';
import { addDays } from './calendarDate';
import { hasTimelineDate, listRecordTimeline, sortByDate, type TimelineItem } from './timeline';
import type { CalendarDate } from './types';

/** Enough to refill the system's schedule while a profile stays closed for a long time. */
const MAX_STORED_REMINDERS = 300;

/** Repeats are projected only as far as needed to reach `MAX_STORED_REMINDERS`. */
const PROJECTION_DAY_COUNTS = [1, 31, 732];

export interface Reminder {
  /** Starts with the record id, followed by a slash. */
  id: string;
  /** A calendar date, so that the reminder follows the device into another time zone. */
  date: CalendarDate;
  kind: TimelineItem['kind'];
  offsetDays: number;
  /** Present only when the profile shows record names in notifications. */
  recordTitle?: string;
}

const EVENT_DESCRIPTIONS: Record<Reminder['kind'], string> = {
  payment: 'A payment is due',
  deadline: 'Something is due',
  renewal: 'A renewal is due',
  expiry: 'Something expires',
};

export function describeReminder({ kind, offsetDays, recordTitle }: Reminder): {
  title: string;
  body: string;
} {
  const when = ['today', 'tomorrow'][offsetDays] ?? `in ${formatCount(offsetDays, 'day')}`;
  if (recordTitle === undefined) {
    return {
      title: `${EVENT_DESCRIPTIONS[kind]} ${when}`,
      body: 'Open Kinfolio to see what it is.',
    };
  }
  const verb = { payment: 'Due', deadline: 'Due', renewal: 'Renews', expiry: 'Expires' }[kind];
  return { title: recordTitle, body: `${verb} ${when}.` };
}

export function getReminderRecordId(reminderId: string): string {
  return reminderId.split('/')[0] ?? '';
}

function listRecordReminders(
  summary: RecordSummary,
  today: CalendarDate,
  dayCount: number,
  showsRecordNames: boolean,
): Reminder[] {
  const { reminderOffsetsDays = [], title } = summary;
  const projectionEndDate = addDays(today, dayCount + Math.max(0, ...reminderOffsetsDays));
  const reminders: Reminder[] = [];
  for (const { id, kind, date: eventDate } of listRecordTimeline(
    summary,
    today,
    projectionEndDate,
  )) {
    if (eventDate < today) continue;
    for (const offsetDays of reminderOffsetsDays) {
      const date = addDays(eventDate, -offsetDays);
      if (date < today) continue;
      const recordTitle = showsRecordNames ? title : undefined;
      reminders.push({ id: `${id}/${offsetDays}`, date, kind, offsetDays, recordTitle });
    }
  }
  return reminders;
}

/** The nearest reminders of one profile from `today` on, earliest first. */
export function listReminders(
  summaries: readonly RecordSummary[],
  today: CalendarDate,
  showsRecordNames: boolean,
): Reminder[] {
  const datedSummaries = summaries.filter(hasTimelineDate);
  let reminders: Reminder[] = [];
  for (const dayCount of PROJECTION_DAY_COUNTS) {
    reminders = datedSummaries.flatMap((summary) =>
      listRecordReminders(summary, today, dayCount, showsRecordNames),
    );
    // Today's reminders may already have fired, so they do not count as enough.
    const lastCompleteDate = addDays(today, dayCount);
    const laterCount = reminders.filter(
      ({ date }) => date > today && date <= lastCompleteDate,
    ).length;
    if (laterCount >= MAX_STORED_REMINDERS) break;
  }
  const sorted = sortByDate(reminders);
  return [
    ...sorted.filter(({ date }) => date === today).slice(0, MAX_STORED_REMINDERS),
    ...sorted.filter(({ date }) => date > today).slice(0, MAX_STORED_REMINDERS),
  ];
}
