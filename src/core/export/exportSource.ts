import { getProfile, listProfiles, type Profile } from '../profiles/profile';
import { assertOwner, assertPermission, type Session } from '../profiles/session';
import { listSummaries, type RecordScope } from '../records/readRecords';
import type { RecordSummary } from '../records/record';
import { toCalendarDate } from '../schedule/calendarDate';
import type { CalendarDate } from '../schedule/types';

export interface ExportOptions {
  scope: RecordScope;
  includesSecrets: boolean;
}

export interface ExportResult {
  recordCount: number;
  /** Damaged records, which the file lacks. */
  unreadableCount: number;
}

export interface ExportSource {
  /** The records outside Trash, damaged ones included. */
  summaries: readonly RecordSummary[];
  /** The profiles in the scope. */
  profiles: Profile[];
  today: CalendarDate;
}

/** Requires `canExport` and, for the family, the owner. */
export function getExportSource(session: Session, scope: RecordScope): ExportSource {
  const { vault, profileId } = session;
  assertPermission(session, 'canExport');
  if (scope === 'family') assertOwner(session);
  return {
    summaries: listSummaries(session, scope),
    profiles: scope === 'family' ? listProfiles(vault) : [getProfile(vault, profileId)],
    today: toCalendarDate(vault.services.clock.getTimeMs()),
  };
}
