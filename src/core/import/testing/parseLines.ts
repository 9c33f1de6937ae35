import { encodeUtf8 } from '../../encoding';
import type { RecordValues } from '../../records/record';
import { parseImportFile } from '../parseImportFile';

export function parseLines(
  lines: readonly string[],
  locale = 'en-US',
): ReturnType<typeof parseImportFile> {
  return parseImportFile(encodeUtf8(lines.join('\n')), locale);
}

/** The record that a header and one row give. */
export function parseRecord(header: string, row: string, locale?: string): RecordValues {
  const { records, skippedRows } = parseLines([header, row], locale);
  if (!records[0]) throw new Error(`row was skipped: ${skippedRows[0]?.reason}`);
  return records[0];
}
