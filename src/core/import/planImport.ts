import { deriveIdentifier } from '../crypto/encryption';
import { getProfileLog, type Session } from '../profiles/session';
import { DuplicateIndex, type DuplicateMatch } from '../records/duplicates';
import { listSummaries } from '../records/readRecords';
import type { RecordSummary } from '../records/record';
import { summarizeRecord } from '../records/summarizeRecord';
import { normalizeText } from '../text/normalizeText';
import { mapInBatches, processInBatches } from '../processInBatches';
import type { ProgressListener } from '../progress';
import type { ImportedRow } from './types';

export interface ImportCandidate extends ImportedRow {
  summary: RecordSummary;
  duplicate: (DuplicateMatch & { location: 'vault' | 'file' }) | null;
  /** False for a duplicate that shares only its name and is evidently another item. */
  isSkippedByDefault: boolean;
}

/** True when records that share a name differ in a detail, such as two logins of one site. */
function areDistinct(left: RecordSummary, right: RecordSummary): boolean {
  return (['subtitle', 'lastFour'] as const).some((key) => {
    const [leftText, rightText] = [left[key], right[key]];
    return leftText && rightText && normalizeText(leftText) !== normalizeText(rightText);
  });
}

/** `DuplicateIndex` returns only the first record with a name; this key finds the others. */
function getIdentityKey({ category, title, subtitle = '', lastFour = '' }: RecordSummary): string {
  return `${category}/${lastFour}/${normalizeText(`${title}/${subtitle}`)}`;
}

/** Compares each row with the open profile's records and with the rows before it. */
export async function planImport(
  session: Session,
  rows: readonly ImportedRow[],
  onProgress?: ProgressListener,
): Promise<ImportCandidate[]> {
  const vaultIndex = new DuplicateIndex();
  const vaultIdentityKeys = new Set<string>();
  await processInBatches(listSummaries(session, 'profile'), (batch) => {
    for (const summary of batch.filter(({ isUnreadable }) => !isUnreadable)) {
      vaultIndex.addSummary(summary);
      vaultIdentityKeys.add(getIdentityKey(summary));
    }
  });

  const fileIndex = new DuplicateIndex();
  const rowHashes = new Set<string>();
  function createCandidate(row: ImportedRow): ImportCandidate {
    const log = getProfileLog(session);
    const summary = summarizeRecord(log, `row-${row.rowNumber}`, row.values);
    const vaultMatch = vaultIndex.findDuplicate(summary);
    const match = vaultMatch ?? fileIndex.findDuplicate(summary);
    // Keeping each row's JSON instead would double the memory of this step.
    const rowHash = deriveIdentifier(log, JSON.stringify(row.values));
    const isSkippedByDefault =
      rowHashes.has(rowHash) ||
      vaultMatch?.reason === 'sameNumber' ||
      (vaultMatch !== null && !areDistinct(vaultMatch.summary, summary)) ||
      vaultIdentityKeys.has(getIdentityKey(summary));
    fileIndex.addSummary(summary);
    rowHashes.add(rowHash);
    const location = vaultMatch ? 'vault' : 'file';
    return { summary, duplicate: match && { location, ...match }, isSkippedByDefault, ...row };
  }

  return mapInBatches(rows, createCandidate, onProgress);
}
