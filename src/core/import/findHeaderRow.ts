import { findColumnTarget } from './spreadsheet/columnTargets';

export const HEADER_SEARCH_ROW_COUNT = 30;

const NUMBER_OR_DATE_PATTERN = /^\W*\d[\d\s.,/'-]*\W*$/;
const MAX_HEADER_LENGTH = 200;

interface HeaderRow {
  /** -1 when the rows start with data. */
  index: number;
  /** The number of different targets that its headings name. */
  knownCount: number;
  width: number;
}

function countFilledCells(cells: readonly string[]): number {
  return cells.filter((cell) => cell.trim() !== '').length;
}

function hasData(cells: readonly string[]): boolean {
  return cells.some((cell) => cell.length > MAX_HEADER_LENGTH || NUMBER_OR_DATE_PATTERN.test(cell));
}

function countKnownHeaders(cells: readonly string[]): number {
  const headings = cells.filter((cell) => cell !== '' && cell.length <= MAX_HEADER_LENGTH);
  return new Set(headings.flatMap((heading) => findColumnTarget(heading) ?? [])).size;
}

/** Finds the column headings among the first non-empty rows, below any title rows. */
export function findHeaderRow(rows: readonly (readonly string[])[]): HeaderRow {
  const sample = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const maxFilledCount = Math.max(0, ...sample.map(countFilledCells));
  const candidates = sample.map((cells, index) => ({
    cells,
    index,
    knownCount: countKnownHeaders(cells),
    width: cells.length,
  }));
  const isWide = (cells: readonly string[]): boolean =>
    countFilledCells(cells) * 2 > maxFilledCount;

  // A data row can hold a word such as "Bank", so one known heading is weak evidence.
  const named = candidates.filter(
    ({ cells, knownCount }) => knownCount >= (hasData(cells) ? 3 : 2),
  );
  const header = named.find(({ cells }) => isWide(cells)) ?? named[0];
  if (header) return header;
  const first = candidates.find(({ cells }) => isWide(cells));
  if (first && !hasData(first.cells)) return first;
  return { index: -1, knownCount: 0, width: first?.width ?? 0 };
}
