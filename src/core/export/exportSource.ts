import { getProfile, listProfiles, type Profile } from '../profiles/profile';
import { assertOwner, assertPermission, type Session } from '../profiles/session';
import { readAllRecords, type RecordScope } from '../records/readRecords';
import type { VaultRecord } from '../records/record';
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
  records: VaultRecord[];
  unreadableCount: number;
  /** The profiles in the scope. */
  profiles: Profile[];
  today: CalendarDate;
}

/** Requires `canExport` and, for the family, the owner. */
export async function readExportSource(
  session: Session,
  scope: RecordScope,
): Promise<ExportSource> {
  const { vault, profileId } = session;
  assertPermission(session, 'canExport');
  if (scope === 'family') assertOwner(session);
  return {
    ...(await readAllRecords(session, scope)),
    profiles: scope === 'family' ? listProfiles(vault) : [getProfile(vault, profileId)],
    today: toCalendarDate(vault.services.clock.getTimeMs()),
  };
}
