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

function listFieldColumns({ categories, includesSecrets }: CsvOptions): Column[] {
  const categoriesByKey = new Map<string, Set<CategoryId>>();
  for (const category of CATEGORY_IDS.filter((id) => categories.has(id))) {
    for (const { key, isSecret } of getTemplate(category).fields) {
      if (isSecret && !includesSecrets) continue;
      categoriesByKey.set(key, (categoriesByKey.get(key) ?? new Set<CategoryId>()).add(category));
    }
  }
  return [...categoriesByKey].map(([key, fieldCategories]) => ({
    header: formatFieldKey(key),
    getCell({ category, fields }) {
      const value = fields[key];
      return value && fieldCategories.has(category) ? escapeCell(value) : '';
    },
  }));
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

function listColumns(options: CsvOptions): Column[] {
  const { includesSecrets, profileNames } = options;
  const columns = [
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
    ...listFieldColumns(options),
    createTextColumn('customFields', (record) => encodeExtraFields(record, options)),
    includesSecrets && createTextColumn('totpSecret', ({ totpSecret }) => totpSecret),
    createFlagColumn('isLiability'),
    createFlagColumn('isLiquid'),
    createFlagColumn('isInvestment'),
    createTextColumn('anchorDay', ({ anchorDay }) => String(anchorDay ?? '')),
    createTextColumn('reminderOffsetsDays', (record) => record.reminderOffsetsDays.join(' ')),
    createTextColumn('version', () => CSV_FORMAT_VERSION),
  ];
  return columns.flatMap((column) => column || []);
}

function formatRows(rows: string[][]): string {
  // Most cells are empty, and Papa Parse skips its quoting checks only for null.
  const sparseRows = rows.map((cells) => cells.map((cell) => cell || null));
  return Papa.unparse(sparseRows, { newline: NEWLINE }) + NEWLINE;
}

/** The file is `header` followed by the text of each batch of records. */
export function createCsvFormatter(options: CsvOptions): CsvFormatter {
  const columns = listColumns(options);
  return {
    header: BYTE_ORDER_MARK + formatRows([columns.map(({ header }) => header)]),
    formatRecords: (records) =>
      formatRows(records.map((record) => columns.map(({ getCell }) => getCell(record)))),
  };
}
