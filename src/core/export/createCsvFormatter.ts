import Papa from 'papaparse';

import { CATEGORY_IDS, type CategoryId } from '../records/categories';
import { formatFieldKey } from '../records/formatFieldKey';
import type { RecordValues } from '../records/record';
import { getFieldDefinition, getTemplate } from '../records/templates';
import {
  CSV_FORMAT_VERSION,
  CSV_HEADERS,
  encodeCustomFields,
  encodeTags,
  escapeCell,
  type CsvColumn,
} from './csvFormat';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';

type CsvRecord = RecordValues & { profileId?: string };

interface CsvOptions {
  /** Each template field of these categories gets a column. */
  categories: ReadonlySet<CategoryId>;
  includesSecrets: boolean;
  /** Adds the Profile column. */
  profileNames?: ReadonlyMap<string, string>;
}

interface CsvFormatter {
  header: string;
  formatRecords: (records: readonly CsvRecord[]) => string;
}

interface Column {
  header: string;
  getCell: (record: CsvRecord) => string;
}

/** Most cells are empty, and Papa Parse skips its quoting checks only for null. */
type Cell = string | null;

interface ColumnGroup {
  headers: string[];
  getCells: (record: CsvRecord) => Cell[];
}

function createTextColumn(
  column: CsvColumn,
  getText: (record: CsvRecord) => string | null,
): Column {
  return { header: CSV_HEADERS[column], getCell: (record) => escapeCell(getText(record) ?? '') };
}

/** An amount is a plain decimal, which a spreadsheet must read as a number even when negative. */
function createAmountColumn(column: 'value' | 'paymentAmount'): Column {
  return { header: CSV_HEADERS[column], getCell: (record) => record[column] ?? '' };
}

function createFlagColumn(column: 'isLiability' | 'isLiquid' | 'isInvestment'): Column {
  return createTextColumn(column, (record) => (record[column] ? 'yes' : 'no'));
}

/** Visits a record's few fields instead of every column, of which there are over a hundred. */
function createFieldColumns({ categories, includesSecrets }: CsvOptions): ColumnGroup {
  const columnsByKey = new Map<string, { index: number; categories: Set<CategoryId> }>();
  for (const category of CATEGORY_IDS.filter((id) => categories.has(id))) {
    for (const { key, isSecret } of getTemplate(category).fields) {
      if (isSecret && !includesSecrets) continue;
      const column = columnsByKey.get(key) ?? { index: columnsByKey.size, categories: new Set() };
      column.categories.add(category);
      columnsByKey.set(key, column);
    }
  }
  return {
    headers: [...columnsByKey.keys()].map(formatFieldKey),
    getCells({ category, fields }) {
      const cells = new Array<Cell>(columnsByKey.size).fill(null);
      for (const key in fields) {
        const column = columnsByKey.get(key);
        if (column?.categories.has(category)) cells[column.index] = escapeCell(fields[key] ?? '');
      }
      return cells;
    },
  };
}

function groupColumns(optionalColumns: readonly (Column | false | undefined)[]): ColumnGroup {
  const columns = optionalColumns.flatMap((column) => column || []);
  return {
    headers: columns.map(({ header }) => header),
    getCells: (record) => columns.map(({ getCell }) => getCell(record) || null),
  };
}

function encodeExtraFields(record: CsvRecord, { categories, includesSecrets }: CsvOptions): string {
  // A field has no column when a sync changed the category during the export, or when its key came
  // from a newer version or a merge. It may be a secret.
  const hasColumns = categories.has(record.category);
  const fieldsWithoutColumn = Object.entries(record.fields)
    .filter(([key]) => !hasColumns || !getFieldDefinition(record.category, key))
    .map(([label, value]) => ({ label, value, isSecret: true }));
  const fields = [...record.customFields, ...fieldsWithoutColumn];
  return encodeCustomFields(fields.filter(({ isSecret }) => includesSecrets || !isSecret));
}

function listColumnGroups(options: CsvOptions): ColumnGroup[] {
  const { includesSecrets, profileNames } = options;
  const leadingColumns = groupColumns([
    createTextColumn('title', ({ title }) => title),
    createTextColumn('category', ({ category }) => getTemplate(category).singularName),
    profileNames &&
      createTextColumn('profile', ({ profileId = '' }) => profileNames.get(profileId) ?? null),
    createTextColumn('currency', ({ currency }) => currency),
    createAmountColumn('value'),
    createAmountColumn('paymentAmount'),
    createTextColumn('dueDate', ({ dueDate }) => dueDate),
    createTextColumn('recurrence', ({ recurrence }) => (recurrence === 'none' ? '' : recurrence)),
    createTextColumn('country', ({ country }) => country),
    createTextColumn('tags', ({ tags }) => encodeTags(tags)),
  ]);
  const trailingColumns = groupColumns([
    createTextColumn('customFields', (record) => encodeExtraFields(record, options)),
    includesSecrets && createTextColumn('totpSecret', ({ totpSecret }) => totpSecret),
    createFlagColumn('isLiability'),
    createFlagColumn('isLiquid'),
    createFlagColumn('isInvestment'),
    createTextColumn('anchorDay', ({ anchorDay }) => String(anchorDay ?? '')),
    createTextColumn('reminderOffsetsDays', (record) => record.reminderOffsetsDays.join(' ')),
    createTextColumn('version', () => CSV_FORMAT_VERSION),
  ]);
  return [leadingColumns, createFieldColumns(options), trailingColumns];
}

function formatRows(rows: Cell[][]): string {
  return Papa.unparse(rows, { newline: NEWLINE }) + NEWLINE;
}

/** The file is `header` followed by the text of each batch of records. */
export function createCsvFormatter(options: CsvOptions): CsvFormatter {
  const groups = listColumnGroups(options);
  const getRow = (record: CsvRecord): Cell[] =>
    ([] as Cell[]).concat(...groups.map(({ getCells }) => getCells(record)));
  return {
    header: BYTE_ORDER_MARK + formatRows([groups.flatMap(({ headers }) => headers)]),
    formatRecords: (records) => formatRows(records.map(getRow)),
  };
}
