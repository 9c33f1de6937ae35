import { recordAuditEvent } from '../audit/auditLog';
import { getProfile, listProfiles } from '../profiles/profile';
import { assertPermission, type Session } from '../profiles/session';
import { readAllRecords } from '../records/readRecords';
import { toCalendarDate } from '../schedule/calendarDate';
import { formatLongDate } from '../schedule/formatDate';
import { createFamilySummary, type FamilySummary } from './familySummary';
import { renderFamilySummary } from './renderFamilySummary';
import { renderReport } from './renderReport';

/** Covers the whole family for the owner, and a member's own records otherwise. */
export async function readFamilySummary(
  session: Session,
): Promise<{ summary: FamilySummary; unreadableCount: number }> {
  const { vault, profileLogs } = session;
  const { records, unreadableCount } = await readAllRecords(session, 'family');
  const summary = await createFamilySummary(records, {
    profiles: listProfiles(vault).filter(({ id }) => profileLogs.has(id)),
    locale: vault.services.device.getInfo().locale,
  });
  return { summary, unreadableCount };
}

export async function printFamilySummary(session: Session, summary: FamilySummary): Promise<void> {
  const { vault } = session;
  const { printer, clock, device } = vault.services;
  assertPermission(session, 'canExport');
  const date = formatLongDate(toCalendarDate(clock.getTimeMs()), device.getInfo().locale);
  const subtitle = `Printed by ${getProfile(vault, session.profileId).name} from Kinfolio on ${date}`;
  const page = renderReport({ title: 'Family summary', subtitle }, [renderFamilySummary(summary)]);
  // Written first, because the vault can lock while the print sheet is open.
  await recordAuditEvent(vault, 'reportExported');
  await printer.printHtml(page);
}
