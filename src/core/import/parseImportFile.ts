import { ValidationError } from '../errors';
import { getDefaultCurrency } from '../money/countries';
import type { RecordValues } from '../records/record';
import { convertRows, detectSource } from './convertRows';
import { readCsvTable } from './readCsvTable';
import { findColumnTarget } from './spreadsheet/columnTargets';
import { createSpreadsheetConverter } from './spreadsheet/createSpreadsheetConverter';
import { suggestMapping } from './spreadsheet/mapping';
import type { CsvTable, RowConverter, SkippedRow } from './types';

const FALLBACK_CURRENCY = 'USD';

function createSuggestedConverter(table: CsvTable, locale: string): RowConverter {
  if (!table.headers.some(findColumnTarget)) {
    throw new ValidationError('unknownColumns', 'no heading names a known column');
  }
  const region = /-([A-Z]{2})\b/.exec(locale)?.[1] ?? '';
  const currency = getDefaultCurrency(region) ?? FALLBACK_CURRENCY;
  return createSpreadsheetConverter(table, suggestMapping(table, currency), locale);
}

/**
 * Reads a CSV file with the suggested mapping, in one call. Where the import screen would ask a
 * question, such as the order of day and month, it throws a `ValidationError` that names it.
 */
export function parseImportFile(
  bytes: Uint8Array,
  locale: string,
): { records: RecordValues[]; skippedRows: SkippedRow[] } {
  const table = readCsvTable(bytes);
  const convertRow = detectSource(table)?.convertRow ?? createSuggestedConverter(table, locale);
  const { importedRows, skippedRows } = convertRows(table, convertRow);
  return { records: importedRows.map(({ values }) => values), skippedRows };
}
