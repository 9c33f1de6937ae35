import { ValidationError } from '../errors';
import {
  CSV_FORMAT_VERSION,
  CSV_HEADERS,
  decodeCustomFields,
  decodeTags,
  unescapeCell,
  type CsvColumn,
} from '../export/csvFormat';
import { isPlainDecimal, parseAmount } from '../money/parseAmount';
import { assertStoredFieldValue, parseFieldValue } from '../records/validation/parseFieldValue';
import { parseDate, type DateOrder } from '../schedule/parseDate';
import { parseTotpConfig } from '../totp/parseTotpConfig';
import { SKIP_REASONS } from './messages';
import { findFieldByName, foldName, isSecretName, listFieldsByName } from './names';
import { RecordBuilder, type Cell, type FieldParser } from './RecordBuilder';
import { parseCountry, parseCurrency, parseRecurrence } from './spreadsheet/cellValues';
import { findCategoryByName } from './spreadsheet/guessCategory';
import { inferDateOrder } from './spreadsheet/inferFormats';
import type { CsvTable, RowConverter } from './types';

type CellReader = (column: CsvColumn) => Cell;

/** The file has decimal points and no grouping, so a lone comma is a spreadsheet's decimal mark. */
const DECIMAL_COMMA_LOCALE = 'de-DE';

export function isKinfolioCsv(headers: readonly string[]): boolean {
  return headers.map(foldName).includes(foldName(CSV_HEADERS.version));
}

function parseStoredAmount(text: string): string {
  return isPlainDecimal(text) ? text : parseAmount(text, DECIMAL_COMMA_LOCALE);
}

function parseIntegers(text: string): number[] {
  if (!/^[\d ]+$/.test(text)) throw new ValidationError('digitsOnly', 'text is not integers');
  return text.split(' ').filter(Boolean).map(Number);
}

function createFieldParser(dateOrder: DateOrder | null): FieldParser {
  return (definition, text) => {
    if (definition.type === 'date') return parseDate(text, dateOrder);
    try {
      assertStoredFieldValue(definition, text);
      return text;
    } catch {
      return parseFieldValue(definition, text, DECIMAL_COMMA_LOCALE);
    }
  };
}

function addMoney(builder: RecordBuilder, getCell: CellReader): void {
  const { values } = builder;
  values.currency = builder.parseCell(getCell('currency'), parseCurrency);
  values.value = builder.parseCell(getCell('value'), parseStoredAmount);
  values.paymentAmount = builder.parseCell(getCell('paymentAmount'), parseStoredAmount);
  for (const flag of ['isLiability', 'isLiquid', 'isInvestment'] as const) {
    const text = getCell(flag).text.trim();
    if (text !== '') values[flag] = /^(yes|true)$/i.test(text);
  }
}

function addSchedule(builder: RecordBuilder, getCell: CellReader, order: DateOrder | null): void {
  const { values } = builder;
  builder.setDueDate(builder.parseCell(getCell('dueDate'), (text) => parseDate(text, order)));
  values.recurrence = builder.parseCell(getCell('recurrence'), parseRecurrence) ?? 'none';
  values.anchorDay =
    builder.parseCell(getCell('anchorDay'), parseIntegers)?.[0] ?? values.anchorDay;
  values.reminderOffsetsDays =
    builder.parseCell(getCell('reminderOffsetsDays'), parseIntegers) ?? [];
}

function addLists(builder: RecordBuilder, getCell: CellReader): void {
  const { values } = builder;
  const customFieldsCell = { ...getCell('customFields'), isSecret: true };
  for (const field of builder.parseCell(customFieldsCell, decodeCustomFields) ?? []) {
    const { label, value, isSecret } = field;
    values.customFields.push({ id: String(values.customFields.length), label, value, isSecret });
  }
  values.tags = decodeTags(getCell('tags').text);
  // An import goes into one profile, so a family export keeps each record's owner as a tag.
  const profileName = getCell('profile').text;
  if (profileName !== '' && !values.tags.includes(profileName)) values.tags.push(profileName);
}

export function createKinfolioConverter({ headers, rows }: CsvTable): RowConverter {
  const names = headers.map(foldName);
  const indexes = new Map(
    Object.entries(CSV_HEADERS).map(([column, header]) => [
      column,
      names.indexOf(foldName(header)),
    ]),
  );
  const fieldColumns = headers
    .map((label, index) => ({
      label,
      index,
      name: foldName(label),
      fields: listFieldsByName(label),
    }))
    .filter(({ index }) => ![...indexes.values()].includes(index));
  const dateIndexes = fieldColumns
    .filter(({ fields }) => fields.some(({ type }) => type === 'date'))
    .map(({ index }) => index)
    .concat(indexes.get('dueDate') ?? []);
  const dateOrder = inferDateOrder(rows, dateIndexes).format;
  const parseField = createFieldParser(dateOrder);

  return ({ rowNumber, cells }) => {
    const getCell: CellReader = (column) => ({
      label: CSV_HEADERS[column],
      text: unescapeCell(cells[indexes.get(column) ?? -1] ?? ''),
    });
    const title = getCell('title').text;
    if (Number(getCell('version').text) > Number(CSV_FORMAT_VERSION)) {
      return { rowNumber, title, reason: SKIP_REASONS.newerFormat };
    }
    const category = findCategoryByName(getCell('category').text);
    if (!category) return { rowNumber, title, reason: SKIP_REASONS.unknownCategory };

    const builder = new RecordBuilder(category, parseField);
    addLists(builder, getCell);
    addMoney(builder, getCell);
    addSchedule(builder, getCell, dateOrder);
    builder.values.country = builder.parseCell(getCell('country'), parseCountry);
    // Unlike `setTotpSecret`, this keeps the key of a record whose category has since changed.
    const totpCell = { ...getCell('totpSecret'), isSecret: true };
    if (builder.parseCell(totpCell, parseTotpConfig)) builder.values.totpSecret = totpCell.text;

    for (const { label, index, name, fields } of fieldColumns) {
      const text = unescapeCell(cells[index] ?? '');
      if (text === '') continue;
      const definition = findFieldByName(category, name);
      if (definition) {
        builder.setField(definition.key, { label, text });
      } else {
        const isSecret = isSecretName(label) || fields.some((field) => field.isSecret);
        builder.addCustomField({ label, text, isSecret });
      }
    }
    return builder.buildRow(rowNumber, title);
  };
}
