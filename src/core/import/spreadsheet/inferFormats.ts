import type { CsvRow } from '../types';
import type { DecimalMark } from './cellValues';

export type DayMonthOrder = 'dmy' | 'mdy';

export interface FormatInference<Format> {
  /** Null when no value shows the format, or values disagree. */
  format: Format | null;
  /** A value whose meaning depends on the format, or null when there is none. */
  ambiguousExample: string | null;
}

const NUMERIC_DATE_PATTERN = /^(?:[a-z]{3,9},? )?(\d{1,2}) ?([./ -]) ?(\d{1,2}) ?[./ -] ?\d{2}/i;
const COMPACT_DATE_PATTERN = /^(?!(?:19|20)\d\d[01])(\d\d)()(\d\d)\d{4}$/;
const NUMERAL_PATTERN = /\d[\d.,]{0,60}/;
const AMBIGUOUS_NUMERAL_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

function inferFormat<Format>(
  rows: readonly CsvRow[],
  columnIndexes: readonly number[],
  classify: (text: string) => Format | 'ambiguous' | null,
): FormatInference<Format> {
  const formats = new Set<Format>();
  let ambiguousExample: string | null = null;
  for (const { cells } of rows) {
    for (const index of columnIndexes) {
      const text = cells[index]?.trim();
      const format = text ? classify(text) : null;
      if (format === 'ambiguous') ambiguousExample ??= text ?? null;
      else if (format !== null) formats.add(format);
    }
  }
  const [format = null] = formats;
  return { format: formats.size === 1 ? format : null, ambiguousExample };
}

function classifyDate(text: string): DayMonthOrder | 'ambiguous' | null {
  const match = NUMERIC_DATE_PATTERN.exec(text) ?? COMPACT_DATE_PATTERN.exec(text);
  if (!match) return null;
  const [first, second] = [Number(match[1]), Number(match[3])];
  if (first === second || Math.min(first, second) > 12) return null;
  if (second > 12) return 'mdy';
  // No locale writes a month-first date with full stops.
  return first > 12 || match[2] === '.' ? 'dmy' : 'ambiguous';
}

function classifyAmount(text: string): DecimalMark | 'ambiguous' | null {
  const numeral = NUMERAL_PATTERN.exec(text)?.[0].replace(/[.,]+$/, '') ?? '';
  if (AMBIGUOUS_NUMERAL_PATTERN.test(numeral)) return 'ambiguous';
  const marks = numeral.replace(/\d/g, '');
  if (marks === '') return null;
  // A repeated mark groups digits, so the other one is the decimal mark.
  return marks.endsWith('..') || (marks.endsWith(',') && !marks.endsWith(',,')) ? ',' : '.';
}

export function inferDateOrder(
  rows: readonly CsvRow[],
  columnIndexes: readonly number[],
): FormatInference<DayMonthOrder> {
  return inferFormat<DayMonthOrder>(rows, columnIndexes, classifyDate);
}

export function inferDecimalMark(
  rows: readonly CsvRow[],
  columnIndexes: readonly number[],
): FormatInference<DecimalMark> {
  return inferFormat<DecimalMark>(rows, columnIndexes, classifyAmount);
}
