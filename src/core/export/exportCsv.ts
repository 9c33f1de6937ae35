import { encodeUtf8 } from '../encoding';
import { getProfileLog, type Session } from '../profiles/session';
import { CATEGORY_IDS } from '../records/categories';
import type { RecordSummary, VaultRecord } from '../records/record';
import { decodeRecord } from '../records/recordRegisters';
import { sortByTitle } from '../records/search';
import { writeFileWith } from '../storage/files';
import { readEntities } from '../storage/readEntities';
import { createTemporaryPath } from '../storage/temporaryFiles';
import { processInBatches } from '../processInBatches';
import type { ProgressListener } from '../progress';
import { createCsvFormatter } from './createCsvFormatter';
import { getExportSource, type ExportOptions, type ExportResult } from './exportSource';
import { sharePlaintextFile } from './sharePlaintextFile';

function sortByCategoryAndTitle(summaries: readonly RecordSummary[]): RecordSummary[] {
  const summariesByTitle = sortByTitle(summaries);
  return CATEGORY_IDS.flatMap((categoryId) =>
    summariesByTitle.filter(({ category }) => category === categoryId),
  );
}

/** Decrypts the records in the order of `summaries`, and omits damaged ones. */
async function readRecords(
  session: Session,
  summaries: readonly RecordSummary[],
): Promise<VaultRecord[]> {
  const recordsById = new Map<string, VaultRecord>();
  const recordIds = summaries.map(({ id }) => id);
  for (const profileId of new Set(summaries.map((summary) => summary.profileId))) {
    const log = getProfileLog(session, profileId);
    for (const [id, entity] of await readEntities(session.vault.database, log, recordIds)) {
      if (entity?.registers.category) recordsById.set(id, decodeRecord(id, profileId, entity));
    }
  }
  return recordIds.flatMap((id) => recordsById.get(id) ?? []);
}

/** Holds one batch of decrypted records at a time. */
export async function exportCsv(
  session: Session,
  { scope, includesSecrets }: ExportOptions,
  onProgress?: ProgressListener,
): Promise<ExportResult> {
  const { crypto, fileSystem } = session.vault.services;
  const { summaries, profiles, today } = getExportSource(session, scope);
  const { header, formatRecords } = createCsvFormatter({
    categories: new Set(summaries.map(({ category }) => category)),
    includesSecrets,
    profileNames:
      profiles.length > 1 ? new Map(profiles.map(({ id, name }) => [id, name])) : undefined,
  });

  const path = createTemporaryPath(crypto, `Kinfolio records ${today}.csv`);
  let recordCount = 0;
  await writeFileWith(fileSystem, path, async (sink) => {
    await sink(encodeUtf8(header));
    await processInBatches(
      sortByCategoryAndTitle(summaries),
      async (batch) => {
        const records = await readRecords(session, batch);
        recordCount += records.length;
        if (records.length > 0) await sink(encodeUtf8(formatRecords(records)));
      },
      onProgress,
    );
  });
  await sharePlaintextFile(session, { path, mimeType: 'text/csv' }, 'csvExported');
  return { recordCount, unreadableCount: summaries.length - recordCount };
}
