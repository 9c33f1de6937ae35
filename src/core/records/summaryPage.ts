import { encryptJson, tryDecryptJson, type Cipher } from '../crypto/encryption';
import type { RecordSummary } from './record';

export type SummaryPage = readonly RecordSummary[];

type Profile = Cipher & { id: string };

/**
 * A summary as stored: positional, which parses faster than an object and is a third smaller. JSON
 * turns undefined into null. Positions never change; a new property goes at the end.
 */
type SummaryRow = ReturnType<typeof toRow>;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- defines SummaryRow
function toRow(summary: RecordSummary) {
  return [
    summary.id,
    summary.category,
    summary.title,
    summary.searchText,
    summary.country,
    summary.currency,
    summary.subtitle,
    summary.kind,
    summary.value,
    summary.lastFour,
    summary.numberHashes,
    summary.tags,
    summary.isLiability,
    summary.isLiquid,
    summary.isInvestment,
    summary.paymentAmount,
    summary.recurrence,
    summary.anchorDay,
    summary.dueDate,
    summary.reminderOffsetsDays,
    summary.timelineDates,
    summary.paidDueDates,
    summary.deletedAt,
    summary.isUnreadable,
    summary.searchTitleLength,
  ] as const;
}

/** Indexed, because destructuring runs an iterator. One literal gives all summaries one shape. */
function fromRow(row: SummaryRow, profileId: string): RecordSummary {
  return {
    profileId,
    id: row[0],
    category: row[1],
    title: row[2],
    searchText: row[3],
    country: row[4] ?? undefined,
    currency: row[5] ?? undefined,
    subtitle: row[6] ?? undefined,
    kind: row[7] ?? undefined,
    value: row[8] ?? undefined,
    lastFour: row[9] ?? undefined,
    numberHashes: row[10] ?? undefined,
    tags: row[11] ?? undefined,
    isLiability: row[12] ?? undefined,
    isLiquid: row[13] ?? undefined,
    isInvestment: row[14] ?? undefined,
    paymentAmount: row[15] ?? undefined,
    recurrence: row[16] ?? undefined,
    anchorDay: row[17] ?? undefined,
    dueDate: row[18] ?? undefined,
    reminderOffsetsDays: row[19] ?? undefined,
    timelineDates: row[20] ?? undefined,
    paidDueDates: row[21] ?? undefined,
    deletedAt: row[22] ?? undefined,
    isUnreadable: row[23] ?? undefined,
    searchTitleLength: row[24] ?? undefined,
  } satisfies Record<keyof RecordSummary, unknown>;
}

function trimRow(row: SummaryRow): unknown[] {
  let length: number = row.length;
  while (row[length - 1] === undefined) length -= 1;
  return row.slice(0, length);
}

export function encryptPage(profile: Profile, pageIndex: number, page: SummaryPage): Uint8Array {
  const rows = page.map((summary) => trimRow(toRow(summary)));
  return encryptJson(profile, `summaryRows/${pageIndex}`, rows);
}

/**
 * Returns null for a damaged page. A page of the first release holds objects under its own context,
 * so that release rebuilds a page of rows instead of misreading it.
 */
export function tryDecryptPage(
  profile: Profile,
  pageIndex: number,
  body: Uint8Array,
): SummaryPage | null {
  const rows = tryDecryptJson<SummaryRow[]>(profile, `summaryRows/${pageIndex}`, body);
  if (rows) return rows.map((row) => fromRow(row, profile.id));
  return tryDecryptJson<SummaryPage>(profile, `summaries/${pageIndex}`, body);
}
