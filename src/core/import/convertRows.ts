import { processInBatches } from '../processInBatches';
import type { ProgressListener } from '../progress';
import { createKinfolioConverter, isKinfolioCsv } from './kinfolioCsv';
import { SKIP_REASONS } from './messages';
import { isBlank } from './parseCsvRows';
import { createPasswordManagerConverter, detectPasswordManager } from './passwordManagers';
import type { ConvertedRows, CsvRow, CsvTable, RowConverter } from './types';

export interface KnownSource {
  name: string;
  convertRow: RowConverter;
}

/** Recognises an app's export by its header. Null means a spreadsheet, which needs a mapping. */
export function detectSource(table: CsvTable): KnownSource | null {
  const { headers } = table;
  if (isKinfolioCsv(headers))
    return { name: 'Kinfolio', convertRow: createKinfolioConverter(table) };
  const name = detectPasswordManager(headers);
  return name ? { name, convertRow: createPasswordManagerConverter(headers, name) } : null;
}

function findLayoutProblem({ cells }: CsvRow, headers: readonly string[]): string | null {
  // The cells after an unquoted delimiter are shifted, so none of them can be trusted.
  if (!cells.slice(headers.length).every(isBlank)) return SKIP_REASONS.extraCells;
  const isHeader = cells.every((cell, index) => isBlank(cell) || cell.trim() === headers[index]);
  const isRepeated = isHeader && cells.filter((cell) => !isBlank(cell)).length > 1;
  return isRepeated ? SKIP_REASONS.repeatedHeader : null;
}

function createCollector(
  { headers, leadingRows }: CsvTable,
  convertRow: RowConverter,
): { result: ConvertedRows; addRows: (rows: readonly CsvRow[]) => void } {
  const reason = SKIP_REASONS.aboveHeader;
  const result: ConvertedRows = {
    importedRows: [],
    skippedRows: leadingRows.map(({ rowNumber }) => ({ rowNumber, title: '', reason })),
  };
  function addRows(rows: readonly CsvRow[]): void {
    for (const row of rows) {
      const problem = findLayoutProblem(row, headers);
      const converted = problem
        ? { rowNumber: row.rowNumber, title: '', reason: problem }
        : convertRow(row);
      if ('values' in converted) result.importedRows.push(converted);
      else result.skippedRows.push(converted);
    }
  }
  return { result, addRows };
}

export function convertRows(table: CsvTable, convertRow: RowConverter): ConvertedRows {
  const { result, addRows } = createCollector(table, convertRow);
  addRows(table.rows);
  return result;
}

/** Like `convertRows`, but yields to the UI between batches. */
export async function convertRowsInBatches(
  table: CsvTable,
  convertRow: RowConverter,
  onProgress?: ProgressListener,
): Promise<ConvertedRows> {
  const { result, addRows } = createCollector(table, convertRow);
  await processInBatches(table.rows, addRows, onProgress);
  return result;
}
