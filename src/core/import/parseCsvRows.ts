import Papa from 'papaparse';

import type { Computation } from '../computation';
import { ValidationError } from '../errors';
import type { ProgressListener } from '../progress';
import { findHeaderRow, HEADER_SEARCH_ROW_COUNT } from './findHeaderRow';
import { MAX_IMPORT_ROW_COUNT } from './limits';
import type { CsvRow } from './types';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 32_768;
/** A spreadsheet can save its whole grid as empty rows. This is the height of Excel's. */
const MAX_ROW_NUMBER = 1_048_576;
const MAX_FILLED_ROW_COUNT = MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;
/** Characters per step. A slice of the whole remainder would be a copy on Hermes. */
const WINDOW_LENGTH = 32_768;
/** Excel's delimiter declaration. */
const DELIMITER_LINE_PATTERN = /^"?sep=(.)"?(\r\n|\r|\n)/i;

interface Dialect {
  delimiter: string;
  newline: '\r' | '\n';
  /** The header has a space after every delimiter, as in a file that was typed by hand. */
  isPadded: boolean;
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

export function createRowLimitError(): ValidationError {
  return new ValidationError('tooManyRows', `rowCount must be at most ${MAX_IMPORT_ROW_COUNT}`, {
    limit: MAX_IMPORT_ROW_COUNT,
  });
}

/**
 * Prefers the delimiter that gives the most known headings, then the most rows as wide as the
 * header. Papa Parse's own guess is misled by title rows and decimal commas.
 */
function detectDialect(sample: string): Dialect {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data, meta } = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: 'greedy' });
    const { index, knownCount, width } = findHeaderRow(data);
    const fullRowCount = width > 1 ? data.filter((cells) => cells.length === width).length : 0;
    const dialect: Dialect = {
      delimiter,
      // Splitting at LF also reads CRLF, and files that mix the two.
      newline: meta.linebreak === '\r' ? '\r' : '\n',
      isPadded: width > 1 && Boolean(data[index]?.slice(1).every((cell) => cell.startsWith(' '))),
    };
    return { dialect, knownCount, fullRowCount };
  });
  return candidates.reduce((best, candidate) =>
    (candidate.knownCount - best.knownCount || candidate.fullRowCount - best.fullRowCount) > 0
      ? candidate
      : best,
  ).dialect;
}

/** Removes the space after each delimiter outside quotes, which Papa Parse would keep. */
function removePadding(text: string, delimiter: string): string {
  return text.replace(new RegExp(`("[^"]*")|([${delimiter}]) `, 'g'), '$1$2');
}

/**
 * Returns the rows of `text` and the number of characters that they take. Unless `isEndOfFile`, the
 * last row may be cut short and is left out.
 */
function parseWindow(
  text: string,
  { delimiter, newline }: Dialect,
  { firstRowNumber, isEndOfFile }: { firstRowNumber: number; isEndOfFile: boolean },
): { rows: CsvRow[]; length: number } {
  const rows: CsvRow[] = [];
  let length = 0;
  // The empty first row keeps Papa Parse from dropping a byte order mark that starts `text`.
  Papa.parse<string[]>(newline + text, {
    delimiter,
    newline,
    step({ data: cells, errors, meta }) {
      const rowEnd = meta.cursor - newline.length;
      if (rowEnd === 0 || (rowEnd >= text.length && !isEndOfFile)) return;
      const rowNumber = firstRowNumber + rows.length;
      if (errors.length > 0) {
        throw new ValidationError('unbalancedQuote', `row ${rowNumber} has an unbalanced quote`, {
          rowNumber,
        });
      }
      const lastCell = cells.at(-1);
      if (lastCell?.endsWith('\r')) cells[cells.length - 1] = lastCell.slice(0, -1);
      rows.push({ rowNumber, cells });
      length = rowEnd;
    },
  });
  return { rows, length: isEndOfFile ? text.length : length };
}

/** Returns the non-empty rows, and throws at the first step past the row limit. */
export function* parseCsvRowsInSteps(
  text: string,
  onProgress?: ProgressListener,
): Computation<CsvRow[]> {
  const rawBody = text.replace(DELIMITER_LINE_PATTERN, '').replace(/^\ufeff+/, '');
  const dialect = detectDialect(rawBody.slice(0, SAMPLE_LENGTH));
  const body = dialect.isPadded ? removePadding(rawBody, dialect.delimiter) : rawBody;
  const filledRows: CsvRow[] = [];
  let rowCount = 0;
  let windowLength = WINDOW_LENGTH;
  for (let offset = 0; offset < body.length;) {
    yield;
    const endOffset = offset + windowLength;
    const { rows, length } = parseWindow(body.slice(offset, endOffset), dialect, {
      firstRowNumber: rowCount + 1,
      isEndOfFile: endOffset >= body.length,
    });
    // The window grows until it holds one whole row.
    windowLength = rows.length === 0 ? windowLength * 2 : WINDOW_LENGTH;
    offset += length;
    rowCount += rows.length;
    for (const row of rows) if (!row.cells.every(isBlank)) filledRows.push(row);
    if (filledRows.length > MAX_FILLED_ROW_COUNT || rowCount > MAX_ROW_NUMBER + 1) {
      throw createRowLimitError();
    }
    onProgress?.(offset, body.length);
  }
  return filledRows;
}
