import { runToCompletion, type Computation } from '../computation';
import { ValidationError } from '../errors';
import { runWithYields } from '../processInBatches';
import type { ProgressListener } from '../progress';
import { decodeCsvTextInSteps } from './decodeCsvText';
import { findHeaderRow, HEADER_SEARCH_ROW_COUNT } from './findHeaderRow';
import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from './limits';
import { createRowLimitError, isBlank, parseCsvRowsInSteps } from './parseCsvRows';
import type { CsvRow, CsvTable } from './types';

function createTable(allRows: readonly CsvRow[]): CsvTable {
  const { index, width } = findHeaderRow(
    allRows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }) => cells),
  );
  const rows = allRows.slice(index + 1);
  if (rows.length === 0) throw new ValidationError('noRows', 'file has no data rows');
  if (rows.length > MAX_IMPORT_ROW_COUNT) throw createRowLimitError();

  // Spreadsheets pad rows with empty cells, which are not columns.
  let columnCount = 0;
  for (const { cells } of allRows) {
    const usedWidth = cells.findLastIndex((cell) => !isBlank(cell)) + 1;
    columnCount = Math.max(columnCount, Math.min(width, usedWidth));
    if (columnCount === width) break;
  }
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

function* readCsvTableInSteps(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Computation<CsvTable> {
  const text = yield* decodeCsvTextInSteps(bytes);
  return createTable(yield* parseCsvRowsInSteps(text, onProgress));
}

export function readCsvTable(bytes: Uint8Array): CsvTable {
  return runToCompletion(readCsvTableInSteps(bytes));
}

/** Like `readCsvTable`, but yields to the UI between steps. */
export function readCsvTableInBatches(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<CsvTable> {
  return runWithYields(readCsvTableInSteps(bytes, onProgress));
}
