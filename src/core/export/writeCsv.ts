import Papa from 'papaparse';

import { CATEGORY_IDS } from '../records/categories';
import type { RecordValues } from '../records/record';
import { getFieldDefinition, getTemplate } from '../records/templates';
import { processInBatches, type ProgressListener } from '../yieldToEventLoop';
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

const FIELD_KEYS = [
  ...new Set(
    CATEGORY_IDS.flatMap((category) => getTemplate(category).fields.map(({ key }) => key)),
  ),
];

type CsvRecord = RecordValues & { profileId?: string };

export interface CsvOptions {
  includesSecrets: boolean;
  /** Adds the Profile column. */
  profileNames?: ReadonlyMap<string, string>;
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

function isFieldExported(record: CsvRecord, key: string, includesSecrets: boolean): boolean {
  const definition = getFieldDefinition(record.category, key);
  return definition !== undefined && (includesSecrets || !definition.isSecret);
}

/** "accountNumber" is headed "Account number". A column is present only if a record fills it. */
function listFieldColumns(records: readonly CsvRecord[], includesSecrets: boolean): Column[] {
  const usedKeys = new Set<string>();
  for (const record of records) {
    for (const key in record.fields) {
      if (!usedKeys.has(key) && isFieldExported(record, key, includesSecrets)) usedKeys.add(key);
    }
  }
  return FIELD_KEYS.filter((key) => usedKeys.has(key)).map((key) => ({
    header: key.charAt(0).toUpperCase() + key.slice(1).replace(/[A-Z]/g, ' $&').toLowerCase(),
    getCell(record) {
      const value = record.fields[key];
      return value && isFieldExported(record, key, includesSecrets) ? escapeCell(value) : '';
    },
  }));
}

function encodeExtraFields(record: CsvRecord, includesSecrets: boolean): string {
  // A key that the template lacks came from a newer version or a sync merge, and may be a secret.
  const unknownFields = Object.entries(record.fields)
    .filter(([key]) => !getFieldDefinition(record.category, key))
    .map(([label, value]) => ({ label, value, isSecret: true }));
  const fields = [...record.customFields, ...unknownFields];
  return encodeCustomFields(fields.filter(({ isSecret }) => includesSecrets || !isSecret));
}

function listColumns(
  records: readonly CsvRecord[],
  { includesSecrets, profileNames }: CsvOptions,
): Column[] {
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
    ...listFieldColumns(records, includesSecrets),
    createTextColumn('customFields', (record) => encodeExtraFields(record, includesSecrets)),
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

/** Passes the file's text to `writeText` in consecutive parts. */
export async function writeCsv(
  records: readonly CsvRecord[],
  options: CsvOptions,
  writeText: (text: string) => unknown,
  onProgress?: ProgressListener,
): Promise<void> {
  const columns = listColumns(records, options);
  await writeText(BYTE_ORDER_MARK + formatRows([columns.map(({ header }) => header)]));
  await processInBatches(
    records,
    async (batch) => {
      await writeText(
        formatRows(batch.map((record) => columns.map(({ getCell }) => getCell(record)))),
      );
    },
    onProgress,
  );
}
