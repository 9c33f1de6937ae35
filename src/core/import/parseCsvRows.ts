import Papa from 'papaparse';

import { ValidationError } from '../errors';
import { findHeaderRow, HEADER_SEARCH_ROW_COUNT } from './findHeaderRow';
import { MAX_IMPORT_ROW_COUNT } from './limits';
import type { CsvRow } from './types';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 32_768;
/** A spreadsheet can save its whole grid as empty rows. This is the height of Excel's. */
const MAX_ROW_NUMBER = 1_048_576;
const MAX_FILLED_ROW_COUNT = MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;
const BATCH_ROW_COUNT = 1000;
/** Excel's delimiter declaration. */
const DELIMITER_LINE_PATTERN = /^"?sep=(.)"?(\r\n|\r|\n)/i;

interface Dialect {
  delimiter: string;
  newline: '\r' | '\n';
  /** The header has a space after every delimiter, as in a file that was typed by hand. */
  isPadded: boolean;
}

interface RowBatch {
  rows: CsvRow[];
  /** In characters, this batch included. */
  parsedLength: number;
  totalLength: number;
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

/** Parses the next rows of `text`, and returns them with the number of characters consumed. */
function parseBatch(
  text: string,
  { delimiter, newline }: Dialect,
  firstRowNumber: number,
): { rows: CsvRow[]; length: number } {
  const rows: CsvRow[] = [];
  let length = text.length;
  Papa.parse<string[]>(text, {
    delimiter,
    newline,
    // Fast mode splits the whole text before the first step.
    fastMode: false,
    step({ data: cells, errors, meta }, parser) {
      const rowNumber = firstRowNumber + rows.length;
      if (errors.length > 0) {
        throw new ValidationError('unbalancedQuote', `row ${rowNumber} has an unbalanced quote`, {
          rowNumber,
        });
      }
      const lastCell = cells.at(-1);
      if (lastCell?.endsWith('\r')) cells[cells.length - 1] = lastCell.slice(0, -1);
      rows.push({ rowNumber, cells });
      // Papa Parse drops a byte order mark that starts its input, which would shift `meta.cursor`.
      if (rows.length < BATCH_ROW_COUNT || text[meta.cursor] === Papa.BYTE_ORDER_MARK) return;
      length = meta.cursor;
      parser.abort();
    },
  });
  return { rows, length };
}

/** Yields the non-empty rows in batches, and throws at the first batch past the row limit. */
export function* parseCsvRows(text: string): Generator<RowBatch> {
  const rawBody = text.replace(DELIMITER_LINE_PATTERN, '').replace(/^\ufeff+/, '');
  const dialect = detectDialect(rawBody.slice(0, SAMPLE_LENGTH));
  const body = dialect.isPadded ? removePadding(rawBody, dialect.delimiter) : rawBody;
  let [offset, rowCount, filledRowCount] = [0, 0, 0];
  while (offset < body.length) {
    const batch = parseBatch(body.slice(offset), dialect, rowCount + 1);
    const rows = batch.rows.filter(({ cells }) => !cells.every(isBlank));
    offset += batch.length;
    rowCount += batch.rows.length;
    filledRowCount += rows.length;
    if (filledRowCount > MAX_FILLED_ROW_COUNT || rowCount > MAX_ROW_NUMBER + 1) {
      throw createRowLimitError();
    }
    yield { rows, parsedLength: offset, totalLength: body.length };
  }
}
