import type { RecordValues } from '../records/record';

export interface CsvRow {
  /** One-based, as a spreadsheet numbers it: empty rows count, and line breaks in a cell do not. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  /** Trimmed. A column without a heading is named by its position. */
  headers: string[];
  /** The non-empty rows above the header, such as a title. */
  leadingRows: CsvRow[];
  /** The non-empty rows below the header. */
  rows: CsvRow[];
}

export interface ImportedRow {
  rowNumber: number;
  values: RecordValues;
  /** Sentences for the user about values that were not stored as their column suggests. */
  notices: string[];
}

export interface SkippedRow {
  rowNumber: number;
  /** The row's name, or empty. Never another cell, which could hold a secret. */
  title: string;
  /** A sentence for the user. */
  reason: string;
}

/** Called once for each row, in file order. */
export type RowConverter = (row: CsvRow) => ImportedRow | SkippedRow;

export interface ConvertedRows {
  importedRows: ImportedRow[];
  skippedRows: SkippedRow[];
}
