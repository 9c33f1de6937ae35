import Papa from 'papaparse';

import { ValidationError } from '../errors';
import { findHeaderRow, HEADER_SEARCH_ROW_COUNT } from './findHeaderRow';
import { MAX_IMPORT_ROW_COUNT } from './limits';
import type { CsvRow } from './types';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 32_768;
/** A spreadsheet can save its whole grid as empty rows. This is the height of Excel's. */
const MAX_ROW_NUMBER = 1_048_576;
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

/** Returns the non-empty rows, and stops at the first row past the limit. */
export function parseCsvRows(text: string): CsvRow[] {
  const body = text.replace(DELIMITER_LINE_PATTERN, '');
  const { delimiter, newline, isPadded } = detectDialect(body.slice(0, SAMPLE_LENGTH));
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(isPadded ? removePadding(body, delimiter) : body, {
    delimiter,
    newline,
    // Fast mode splits the whole text before the first step, so the row limit could not stop it.
    fastMode: false,
    step({ data: cells, errors }) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new ValidationError('unbalancedQuote', `row ${rowNumber} has an unbalanced quote`, {
          rowNumber,
        });
      }
      const maxRowCount = MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;
      if (rows.length > maxRowCount || rowNumber > MAX_ROW_NUMBER + 1) throw createRowLimitError();
      if (cells.every(isBlank)) return;
      const lastCell = cells.at(-1);
      if (lastCell?.endsWith('\r')) cells[cells.length - 1] = lastCell.slice(0, -1);
      rows.push({ rowNumber, cells });
    },
  });
  return rows;
}
