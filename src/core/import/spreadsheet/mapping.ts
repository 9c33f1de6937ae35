import type { CategoryId } from '../../records/categories';
import type { FieldType } from '../../records/templates/types';
import { memoizeByKey } from '../../text/memoizeByKey';
import { normalizeText } from '../../text/normalizeText';
import { isSecretName, listFieldsByName } from '../names';
import type { CsvTable } from '../types';
import { isPlaceholder, type DecimalMark } from './cellValues';
import {
  isGenericAmountHeader,
  isUniqueTarget,
  matchHeader,
  type ColumnTarget,
} from './columnTargets';
import {
  inferDateOrder,
  inferDecimalMark,
  type DayMonthOrder,
  type FormatInference,
} from './inferFormats';

export interface SpreadsheetMapping {
  /** One for each column. */
  targets: ColumnTarget[];
  /** The user's choices, by normalised type name. They override the guess. */
  categoriesByType: ReadonlyMap<string, CategoryId>;
  defaultCategory: CategoryId;
  defaultCurrency: string;
  /** The user's answers, for a file whose values do not show them. */
  dateOrder: DayMonthOrder | null;
  decimalMark: DecimalMark | null;
}

export interface TypeName {
  key: string;
  name: string;
  rowCount: number;
  /** The name in the type's first row. */
  firstTitle: string;
}

export const AMOUNT_TARGETS: readonly ColumnTarget[] = ['value', 'debt', 'paymentAmount'];
const DATE_TARGETS: readonly ColumnTarget[] = ['dueDate', 'expiryDate'];
const SAMPLE_COUNT = 3;
const LAYOUT_SAMPLE_ROW_COUNT = 200;
const BILL_HEADER_PATTERN = /\b(bill|subscription|expense|payee|service)\b/i;

export function isSecretColumn(header: string, target: ColumnTarget): boolean {
  if (['secret', 'password', 'totpSecret', 'accountNumber'].includes(target)) return true;
  if (isUniqueTarget(target)) return false;
  return isSecretName(header) || listFieldsByName(header).some((field) => field.isSecret);
}

/** The first different values of a column. */
export function listSampleValues({ rows }: CsvTable, columnIndex: number): string[] {
  const samples = new Set<string>();
  for (const { cells } of rows) {
    const text = cells[columnIndex]?.trim();
    if (text) samples.add(text);
    if (samples.size === SAMPLE_COUNT) break;
  }
  return [...samples];
}

function suggestTargets(table: CsvTable): ColumnTarget[] {
  const matches = table.headers.map(matchHeader);
  const targets = table.headers.map((header, index): ColumnTarget => {
    const match = matches[index];
    const competingMatches = matches.filter((other) => match && other?.target === match.target);
    const bestRank = Math.min(...competingMatches.map((other) => other?.rank ?? Infinity));
    if (match?.rank === bestRank && matches.indexOf(match) === index) return match.target;
    const isSecret = isSecretColumn(header, match?.target ?? 'extra');
    return isSecret && listFieldsByName(header).length === 0 ? 'secret' : 'extra';
  });
  if (targets.includes('title')) return targets;

  const titleIndex = table.headers.findIndex(
    (header, index) =>
      ['extra', 'institution', 'url'].includes(targets[index] ?? '') &&
      !isSecretColumn(header, 'extra') &&
      listSampleValues(table, index).some((text) => /\p{L}{2}/u.test(text)),
  );
  return targets.map((target, index) => (index === titleIndex ? 'title' : target));
}

/** True when the column is filled in at least three quarters of the first rows. */
function isMostlyFilled({ rows }: CsvTable, columnIndex: number): boolean {
  const sample = rows.slice(0, LAYOUT_SAMPLE_ROW_COUNT);
  const filledRows = sample.filter(({ cells }) => !isPlaceholder(cells[columnIndex] ?? ''));
  return filledRows.length >= 0.75 * sample.length;
}

/** In a list of bills, "Amount" is what recurs, and must not add to net worth. */
function isBillList(table: CsvTable, targets: readonly ColumnTarget[]): boolean {
  const getHeader = (target: ColumnTarget): string => table.headers[targets.indexOf(target)] ?? '';
  if (!isGenericAmountHeader(getHeader('value')) || targets.includes('paymentAmount')) return false;
  return (
    BILL_HEADER_PATTERN.test(getHeader('title')) ||
    isMostlyFilled(table, targets.indexOf('recurrence')) ||
    (!targets.includes('category') && isMostlyFilled(table, targets.indexOf('dueDate')))
  );
}

function suggestDefaultCategory(targets: readonly ColumnTarget[]): CategoryId {
  if (targets.includes('value')) return 'bankAccount';
  if (targets.includes('debt')) return 'loan';
  if (targets.includes('paymentAmount') || targets.includes('dueDate')) return 'bill';
  return targets.includes('password') ? 'digitalAccount' : 'bankAccount';
}

export function suggestMapping(table: CsvTable, defaultCurrency: string): SpreadsheetMapping {
  const targets = suggestTargets(table);
  if (isBillList(table, targets)) targets[targets.indexOf('value')] = 'paymentAmount';
  return {
    targets,
    categoriesByType: new Map(),
    defaultCategory: suggestDefaultCategory(targets),
    defaultCurrency,
    dateOrder: null,
    decimalMark: null,
  };
}

/** Gives a column `target`. The column that had it becomes an extra field. */
export function setColumnTarget(
  mapping: SpreadsheetMapping,
  columnIndex: number,
  target: ColumnTarget,
): SpreadsheetMapping {
  const targets = mapping.targets.map((current, index) => {
    if (index === columnIndex) return target;
    if (current !== target || !isUniqueTarget(target)) return current;
    return isSecretColumn('', current) ? 'secret' : 'extra';
  });
  return { ...mapping, targets };
}

/** The values of the type column, most frequent first. */
export function listTypeNames({ rows }: CsvTable, targets: readonly ColumnTarget[]): TypeName[] {
  const [typeIndex, titleIndex] = [targets.indexOf('category'), targets.indexOf('title')];
  const typeNames = new Map<string, TypeName>();
  const normalizeName = memoizeByKey(normalizeText);
  for (const { cells } of rows) {
    const name = cells[typeIndex]?.trim();
    if (!name) continue;
    const key = normalizeName(name);
    const typeName = typeNames.get(key);
    if (typeName) typeName.rowCount += 1;
    else typeNames.set(key, { key, name, rowCount: 1, firstTitle: cells[titleIndex] ?? '' });
  }
  return [...typeNames.values()].sort((left, right) => right.rowCount - left.rowCount);
}

/** Infers the date order and the decimal mark from every value of the mapped columns. */
export function inferFormats(
  { headers, rows }: CsvTable,
  targets: readonly ColumnTarget[],
): { dates: FormatInference<DayMonthOrder>; amounts: FormatInference<DecimalMark> } {
  function listColumns(columnTargets: readonly ColumnTarget[], types: FieldType[]): number[] {
    return targets.flatMap((target, index) => {
      const fields = target === 'extra' ? listFieldsByName(headers[index] ?? '') : [];
      const hasType = fields.some(({ type }) => types.includes(type));
      return hasType || columnTargets.includes(target) ? [index] : [];
    });
  }
  return {
    dates: inferDateOrder(rows, listColumns(DATE_TARGETS, ['date'])),
    amounts: inferDecimalMark(rows, listColumns(AMOUNT_TARGETS, ['amount', 'decimal'])),
  };
}
