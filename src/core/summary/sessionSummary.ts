import { recordAuditEvent } from '../audit/auditLog';
import { runInSlices } from '../computation';
import { getProfile, listProfiles } from '../profiles/profile';
import { assertPermission, assertSessionActive, type Session } from '../profiles/session';
import { listSummaries } from '../records/readRecords';
import { forEachRecordBatch } from '../records/recordBatches';
import { toCalendarDate } from '../schedule/calendarDate';
import { formatLongDate } from '../schedule/formatDate';
import type { ProgressListener } from '../progress';
import {
  createListings,
  groupListings,
  type FamilySummary,
  type SummaryListing,
} from './familySummary';
import { renderFamilySummary } from './renderFamilySummary';
import { renderReport } from './renderReport';

/**
 * Covers the whole family for the owner, and a member's own records otherwise. It holds one batch of
 * decrypted records at a time.
 */
export async function readFamilySummary(
  session: Session,
  onProgress?: ProgressListener,
): Promise<{ summary: FamilySummary; unreadableCount: number }> {
  const { vault, profileLogs } = session;
  const profiles = listProfiles(vault).filter(({ id }) => profileLogs.has(id));
  const { locale } = vault.services.device.getInfo();
  const listings: SummaryListing[] = [];
  const { unreadableCount } = await forEachRecordBatch(
    session,
    listSummaries(session, 'family'),
    (records) => {
      listings.push(...records.flatMap((record) => createListings(record, { profiles, locale })));
    },
    onProgress,
  );
  const summary = await groupListings(listings, locale, (computation) =>
    runInSlices(computation, vault.services),
  );
  return { summary, unreadableCount };
}

export async function printFamilySummary(session: Session, summary: FamilySummary): Promise<void> {
  const { vault } = session;
  const { printer, clock, device } = vault.services;
  assertPermission(session, 'canExport');
  const date = formatLongDate(toCalendarDate(clock.getTimeMs()), device.getInfo().locale);
  const subtitle = `Printed by ${getProfile(vault, session.profileId).name} from Kinfolio on ${date}`;
  const page = renderReport({ title: 'Family summary', subtitle }, [
    await renderFamilySummary(summary),
  ]);
  // The profile may have closed while the page was being rendered.
  assertSessionActive(session);
  // Written first, because the vault can lock while the print sheet is open.
  await recordAuditEvent(vault, 'reportExported');
  await printer.printHtml(page);
}
