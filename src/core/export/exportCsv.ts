import { encodeUtf8 } from '../encoding';
import type { Session } from '../profiles/session';
import { CATEGORY_IDS } from '../records/categories';
import { sortByTitle } from '../records/search';
import { writeFileWith } from '../storage/files';
import { createTemporaryPath } from '../storage/temporaryFiles';
import type { ProgressListener } from '../yieldToEventLoop';
import { readExportSource, type ExportOptions, type ExportResult } from './exportSource';
import { sharePlaintextFile } from './sharePlaintextFile';
import { writeCsv } from './writeCsv';

export async function exportCsv(
  session: Session,
  { scope, includesSecrets }: ExportOptions,
  onProgress?: ProgressListener,
): Promise<ExportResult> {
  const { crypto, fileSystem } = session.vault.services;
  const { records, unreadableCount, profiles, today } = await readExportSource(session, scope);
  const recordsByTitle = sortByTitle(records);
  const sortedRecords = CATEGORY_IDS.flatMap((categoryId) =>
    recordsByTitle.filter(({ category }) => category === categoryId),
  );
  const profileNames =
    profiles.length > 1 ? new Map(profiles.map(({ id, name }) => [id, name])) : undefined;

  const path = createTemporaryPath(crypto, `Kinfolio records ${today}.csv`);
  await writeFileWith(fileSystem, path, (sink) =>
    writeCsv(
      sortedRecords,
      { includesSecrets, profileNames },
      (text) => sink(encodeUtf8(text)),
      onProgress,
    ),
  );
  await sharePlaintextFile(session, { path, mimeType: 'text/csv' }, 'csvExported');
  return { recordCount: records.length, unreadableCount };
}
