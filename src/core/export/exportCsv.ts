import { sortByKeyInSteps } from '../collections';
import { runInSlices, type Computation } from '../computation';
import { encodeUtf8 } from '../encoding';
import type { Session } from '../profiles/session';
import { CATEGORY_IDS } from '../records/categories';
import type { RecordSummary } from '../records/record';
import { forEachRecordBatch } from '../records/recordBatches';
import { sortByTitleInSteps } from '../records/search';
import { writeFileWith } from '../storage/files';
import { createTemporaryPath } from '../storage/temporaryFiles';
import type { ProgressListener } from '../progress';
import { createCsvFormatter } from './createCsvFormatter';
import { getExportSource, type ExportOptions, type ExportResult } from './exportSource';
import { sharePlaintextFile } from './sharePlaintextFile';

function* sortByCategoryAndTitleInSteps(
  summaries: readonly RecordSummary[],
): Computation<RecordSummary[]> {
  const summariesByTitle = yield* sortByTitleInSteps(summaries);
  return yield* sortByKeyInSteps(summariesByTitle, ({ category }) =>
    CATEGORY_IDS.indexOf(category),
  );
}

/** Holds one batch of decrypted records at a time. */
export async function exportCsv(
  session: Session,
  { scope, includesSecrets }: ExportOptions,
  onProgress?: ProgressListener,
): Promise<ExportResult> {
  const { services } = session.vault;
  const { crypto, fileSystem } = services;
  const { summaries, profiles, today } = getExportSource(session, scope);
  const { header, formatRecords } = createCsvFormatter({
    categories: new Set(summaries.map(({ category }) => category)),
    includesSecrets,
    profileNames:
      profiles.length > 1 ? new Map(profiles.map(({ id, name }) => [id, name])) : undefined,
  });

  const path = createTemporaryPath(crypto, `Kinfolio records ${today}.csv`);
  const sortedSummaries = await runInSlices(sortByCategoryAndTitleInSteps(summaries), services);
  const { unreadableCount } = await writeFileWith(fileSystem, path, async (sink) => {
    await sink(encodeUtf8(header));
    return forEachRecordBatch(
      session,
      sortedSummaries,
      (records) => sink(encodeUtf8(formatRecords(records))),
      onProgress,
    );
  });
  await sharePlaintextFile(session, { path, mimeType: 'text/csv' }, 'csvExported');
  return { recordCount: summaries.length - unreadableCount, unreadableCount };
}
