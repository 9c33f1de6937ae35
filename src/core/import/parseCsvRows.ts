import Papa from 'papaparse';

import { ValidationError } from '../errors';
import { findHeaderRow, HEADER_SEARCH_ROW_COUNT } from './findHeaderRow';
import { MAX_IMPORT_ROW_COUNT } from './limits';
import type { CsvRow } from './types';

/** In order of preference. A space after every delimiter is not part of the values. */
const DELIMITERS = [', ', '; ', ',', ';', '\t', '|'];
const SAMPLE_LENGTH = 32_768;
/** A spreadsheet can save its whole grid as empty rows. This is the height of Excel's. */
const MAX_ROW_NUMBER = 1_048_576;
/** Excel's delimiter declaration. */
const DELIMITER_LINE_PATTERN = /^"?sep=(.)"?(\r\n|\r|\n)/i;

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
function detectDialect(sample: string): { delimiter: string; newline: '\r' | '\n' } {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data, meta } = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: 'greedy' });
    const { knownCount, width } = findHeaderRow(data);
    const fullRowCount = width > 1 ? data.filter((cells) => cells.length === width).length : 0;
    return { delimiter, linebreak: meta.linebreak, knownCount, fullRowCount, width };
  });
  const { delimiter, linebreak } = candidates.reduce((best, candidate) =>
    (candidate.knownCount - best.knownCount ||
      candidate.fullRowCount - best.fullRowCount ||
      candidate.width - best.width) > 0
      ? candidate
      : best,
  );
  // Splitting at LF also reads CRLF, and files that mix the two.
  return { delimiter, newline: linebreak === '\r' ? '\r' : '\n' };
}

/** Returns the non-empty rows, and stops at the first row past the limit. */
export function parseCsvRows(text: string): CsvRow[] {
  const body = text.replace(DELIMITER_LINE_PATTERN, '');
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(body, {
    ...detectDialect(body.slice(0, SAMPLE_LENGTH)),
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
