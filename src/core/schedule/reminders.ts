import { sortByKeyInSteps } from '../collections';
import { filterInSteps, forEachInSteps, type Computation } from '../computation';
import type { RecordSummary } from '../records/record';
import { formatCount } from '../text/formatCount';
import { addDays } from './calendarDate';
import {
  hasTimelineDate,
  hasTimelineDateUntil,
  listRecordTimeline,
  type TimelineItem,
} from './timeline';
import type { CalendarDate } from './types';

/** Enough to refill the system's schedule while a profile stays closed for a long time. */
const MAX_STORED_REMINDERS = 300;

/** A large vault reaches `MAX_STORED_REMINDERS` within days, so short periods are tried first. */
const SEARCH_DAY_COUNTS = [1, 4, 16, 64, 256];
const MAX_PROJECTION_DAY_COUNT = 732;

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

interface PeriodOptions {
  showsRecordNames: boolean;
  includesLaterDates?: boolean;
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

/**
 * Every reminder from `today` to `dayCount` days later. With `includesLaterDates`, also those of
 * dates beyond that period, without their repeats.
 */
function* listPeriodRemindersInSteps(
  summaries: readonly RecordSummary[],
  today: CalendarDate,
  dayCount: number,
  { showsRecordNames, includesLaterDates }: PeriodOptions,
): Computation<Reminder[]> {
  // Records share a few offsets, so each offset's dates are computed once.
  const datesByDayCount: CalendarDate[] = [];
  const getDateAfter = (count: number): CalendarDate =>
    (datesByDayCount[count] ??= addDays(today, count));

  const reminders: Reminder[] = [];
  yield* forEachInSteps(summaries, (summary) => {
    const { reminderOffsetsDays = [], title } = summary;
    const endDate = getDateAfter(dayCount + Math.max(0, ...reminderOffsetsDays));
    if (!includesLaterDates && !hasTimelineDateUntil(summary, endDate)) return;
    const recordTitle = showsRecordNames ? title : undefined;
    for (const { id, kind, date: eventDate } of listRecordTimeline(summary, today, endDate)) {
      for (const offsetDays of reminderOffsetsDays) {
        if (eventDate < getDateAfter(offsetDays)) continue;
        if (!includesLaterDates && eventDate > getDateAfter(dayCount + offsetDays)) continue;
        const date = addDays(eventDate, -offsetDays);
        reminders.push({ id: `${id}/${offsetDays}`, date, kind, offsetDays, recordTitle });
      }
    }
  });
  return reminders;
}

function* listCandidateRemindersInSteps(
  summaries: readonly RecordSummary[],
  today: CalendarDate,
  showsRecordNames: boolean,
): Computation<Reminder[]> {
  for (const dayCount of SEARCH_DAY_COUNTS) {
    const reminders = yield* listPeriodRemindersInSteps(summaries, today, dayCount, {
      showsRecordNames,
    });
    // Today's reminders may already have fired, so they do not count as enough.
    const laterCount = reminders.filter(({ date }) => date > today).length;
    if (laterCount >= MAX_STORED_REMINDERS) return reminders;
  }
  const options = { showsRecordNames, includesLaterDates: true };
  return yield* listPeriodRemindersInSteps(summaries, today, MAX_PROJECTION_DAY_COUNT, options);
}

/** The nearest reminders of one profile from `today` on, earliest first. */
export function* listRemindersInSteps(
  summaries: readonly RecordSummary[],
  today: CalendarDate,
  showsRecordNames: boolean,
): Computation<Reminder[]> {
  const datedSummaries = yield* filterInSteps(summaries, hasTimelineDate);
  const candidates = yield* listCandidateRemindersInSteps(datedSummaries, today, showsRecordNames);
  const sorted = yield* sortByKeyInSteps(candidates, ({ date }) => date);
  return [
    ...sorted.filter(({ date }) => date === today).slice(0, MAX_STORED_REMINDERS),
    ...sorted.filter(({ date }) => date > today).slice(0, MAX_STORED_REMINDERS),
  ];
}
