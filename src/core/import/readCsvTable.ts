import { ValidationError } from '../errors';
import { yieldToEventLoop } from '../yieldToEventLoop';
import type { ProgressListener } from '../progress';
import { decodeCsvText } from './decodeCsvText';
import { findHeaderRow } from './findHeaderRow';
import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from './limits';
import { createRowLimitError, isBlank, parseCsvRows } from './parseCsvRows';
import type { CsvRow, CsvTable } from './types';

function createTable(allRows: readonly CsvRow[]): CsvTable {
  const { index, width } = findHeaderRow(allRows.map(({ cells }) => cells));
  const rows = allRows.slice(index + 1);
  if (rows.length === 0) throw new ValidationError('noRows', 'file has no data rows');
  if (rows.length > MAX_IMPORT_ROW_COUNT) throw createRowLimitError();

  // Spreadsheets pad rows with empty cells, which are not columns.
  const usedWidth = allRows.reduce(
    (maxWidth, { cells }) => Math.max(maxWidth, cells.findLastIndex((cell) => !isBlank(cell)) + 1),
    0,
  );
  const columnCount = Math.min(width, usedWidth);
  if (columnCount > MAX_IMPORT_COLUMN_COUNT) {
    throw new ValidationError(
      'tooManyColumns',
      `columnCount must be at most ${MAX_IMPORT_COLUMN_COUNT}, received ${columnCount}`,
      { limit: MAX_IMPORT_COLUMN_COUNT },
    );
  }
  const headers = Array.from(
    { length: columnCount },
    (_, column) =>
      allRows[index]?.cells[column]?.replace(/\s+/g, ' ').trim() || `Column ${column + 1}`,
  );
  return { headers, leadingRows: allRows.slice(0, Math.max(index, 0)), rows };
}

export function readCsvTable(bytes: Uint8Array): CsvTable {
  return createTable([...parseCsvRows(decodeCsvText(bytes))].flatMap(({ rows }) => rows));
}

/** Like `readCsvTable`, but yields to the UI between batches. */
export async function readCsvTableInBatches(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<CsvTable> {
  const allRows: CsvRow[] = [];
  for (const { rows, parsedLength, totalLength } of parseCsvRows(decodeCsvText(bytes))) {
    allRows.push(...rows);
    onProgress?.(parsedLength, totalLength);
    await yieldToEventLoop();
  }
  return createTable(allRows);
}
