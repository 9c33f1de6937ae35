import { recordAuditEvent } from '../audit/auditLog';
import { getProfile, listProfiles } from '../profiles/profile';
import { assertPermission, type Session } from '../profiles/session';
import { decodeRecord } from '../records/recordRegisters';
import { toCalendarDate } from '../schedule/calendarDate';
import { formatLongDate } from '../schedule/formatDate';
import { readEntities } from '../storage/readEntities';
import { processInBatches } from '../processInBatches';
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
  { vault, profileLogs }: Session,
  onProgress?: ProgressListener,
): Promise<{ summary: FamilySummary; unreadableCount: number }> {
  const profiles = listProfiles(vault).filter(({ id }) => profileLogs.has(id));
  const { locale } = vault.services.device.getInfo();
  const rows = await vault.database.selectRows<{ id: string; logId: string }>(
    `SELECT id, log_id AS logId FROM entities
     WHERE collection = 'record' AND log_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify([...profileLogs.keys()])],
  );
  const listings: SummaryListing[] = [];
  let unreadableCount = 0;

  async function addListings(batch: typeof rows): Promise<void> {
    for (const log of profileLogs.values()) {
      const ids = batch.filter(({ logId }) => logId === log.id).map(({ id }) => id);
      if (ids.length === 0) continue;
      for (const [id, entity] of await readEntities(vault.database, log, ids)) {
        const record = entity?.registers.category ? decodeRecord(id, log.id, entity) : null;
        if (record) listings.push(...createListings(record, { profiles, locale }));
        else unreadableCount++;
      }
    }
  }

  await processInBatches(rows, addListings, onProgress);
  return { summary: await groupListings(listings, locale), unreadableCount };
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
