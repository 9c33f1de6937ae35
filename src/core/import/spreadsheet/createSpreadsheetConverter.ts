import { ValidationError } from '../../errors';
import { getNumberFormat } from '../../money/numberFormat';
import type { CategoryId } from '../../records/categories';
import { getFieldDefinition, getTemplate } from '../../records/templates';
import { MAX_FIELD_LENGTH } from '../../records/validation/limits';
import { normalizeText } from '../../text/normalizeText';
import { SKIP_REASONS } from '../messages';
import { findFieldByName, foldName } from '../names';
import { isBlank } from '../parseCsvRows';
import { parseInvariantField, RecordBuilder, type Cell, type FieldParser } from '../RecordBuilder';
import type { CsvTable, RowConverter } from '../types';
import { addAmounts, type AmountOptions, type CellReader } from './addAmounts';
import {
  findEmbeddedCurrency,
  getHeaderScale,
  isPlaceholder,
  isScientificNotation,
  parseCellAmount,
  parseCellDate,
  parseCountry,
  parseRecurrence,
  type DecimalMark,
} from './cellValues';
import type { ColumnTarget, UniqueTarget } from './columnTargets';
import { findCategoryByName, findKind, guessCategory } from './guessCategory';
import type { DayMonthOrder } from './inferFormats';
import { AMOUNT_TARGETS, inferFormats, isSecretColumn, type SpreadsheetMapping } from './mapping';

interface Formats {
  dateOrder: DayMonthOrder | null;
  decimalMark: DecimalMark;
}

/** The template fields that each target fills: the first that the row's category has. */
const FIELD_KEYS_BY_TARGET: [UniqueTarget, string[]][] = [
  ['institution', ['institution']],
  ['accountNumber', ['accountNumber', 'policyNumber', 'documentNumber', 'cardNumber']],
  ['holder', ['holder']],
  ['expiryDate', ['expiryDate', 'renewalDate', 'maturityDate']],
  ['url', ['url']],
  ['username', ['username']],
  ['password', ['password']],
];

const TOTAL_WORDS = '(?:grand |sub[ -]?)?totals?|sum|summe|gesamt(?:summe)?|net (?:worth|assets)';
const TOTAL_LABEL_PATTERN = new RegExp(`^(?:${TOTAL_WORDS}):?$`);
const TOTAL_PHRASE_PATTERN = new RegExp(`^(?:${TOTAL_WORDS})\\b|\\b(?:${TOTAL_WORDS}):?$`);

function resolveFormats(table: CsvTable, mapping: SpreadsheetMapping, locale: string): Formats {
  const { dates, amounts } = inferFormats(table, mapping.targets);
  const dateOrder = dates.format ?? mapping.dateOrder;
  if (dateOrder === null && dates.ambiguousExample !== null) {
    throw new ValidationError('dateOrderRequired', 'mapping.dateOrder must not be null', {
      example: dates.ambiguousExample,
    });
  }
  return { dateOrder, decimalMark: amounts.format ?? getDecimalMark(mapping, locale) };
}

/** The user's choice, or else the device's. */
export function getDecimalMark({ decimalMark }: SpreadsheetMapping, locale: string): DecimalMark {
  return decimalMark ?? (getNumberFormat(locale).decimalMark === ',' ? ',' : '.');
}

function createFieldParser({ dateOrder, decimalMark }: Formats): FieldParser {
  return (definition, text) => {
    const { type, isAccountNumber } = definition;
    if (type !== 'password' && isPlaceholder(text)) return '';
    if (type === 'date') return parseCellDate(text, dateOrder);
    if (type === 'amount' || type === 'decimal') {
      return parseCellAmount(text.replace('%', ''), decimalMark);
    }
    if (isAccountNumber && isScientificNotation(text)) {
      throw new ValidationError('roundedNumber', 'text is in scientific notation');
    }
    return parseInvariantField(definition, type === 'password' ? text : text.trim());
  };
}

/** "Total Gym" with a type or a due date is a record; "Total savings" with only amounts is not. */
function isTotalRow(cells: readonly string[], targets: readonly ColumnTarget[]): boolean {
  const labels = cells.filter((cell, index) => {
    const target = targets[index] ?? 'ignored';
    if (target === 'dueDate') return !isBlank(cell);
    return target !== 'currency' && !AMOUNT_TARGETS.includes(target) && /\p{L}/u.test(cell);
  });
  const label = normalizeText(labels[0] ?? '');
  return labels.length === 1 ? TOTAL_PHRASE_PATTERN.test(label) : TOTAL_LABEL_PATTERN.test(label);
}

function hasOnlyPayment(getCell: CellReader): boolean {
  const isFilled = (target: UniqueTarget): boolean => !isPlaceholder(getCell(target).text);
  return isFilled('paymentAmount') && !isFilled('value') && !isFilled('debt');
}

function addTypeName(builder: RecordBuilder, cell: Cell): void {
  const { category, fields } = builder.values;
  if (isBlank(cell.text) || findCategoryByName(cell.text) === category) return;
  const kind = findKind(category, cell.text);
  if (kind) fields.kind = kind;
  else builder.addCustomField(cell);
}

function addDetails(builder: RecordBuilder, getCell: CellReader, { dateOrder }: Formats): void {
  const { values } = builder;
  function parseTarget<Value>(target: UniqueTarget, parse: (text: string) => Value): Value | null {
    const cell = getCell(target);
    const isEmpty = target === 'dueDate' ? isPlaceholder(cell.text) : isBlank(cell.text);
    return isEmpty ? null : builder.parseCell(cell, parse);
  }

  builder.setDueDate(parseTarget('dueDate', (text) => parseCellDate(text, dateOrder)));
  // An unreadable frequency, such as "Fortnightly", must not fall back to the template's.
  if (!isBlank(getCell('recurrence').text)) {
    values.recurrence = parseTarget('recurrence', parseRecurrence) ?? 'none';
  }
  values.country = parseTarget('country', parseCountry);
  builder.addTags(getCell('tags').text.split(/[,;]/));
  builder.setTotpSecret(getCell('totpSecret').text);
  builder.setNotes(getCell('notes'));
  for (const [target, keys] of FIELD_KEYS_BY_TARGET) {
    const key = keys.find((candidate) => getFieldDefinition(values.category, candidate));
    builder.setField(key ?? target, getCell(target));
  }
}

/** Throws `titleColumnRequired` or `dateOrderRequired` while `mapping` lacks that answer. */
export function createSpreadsheetConverter(
  table: CsvTable,
  mapping: SpreadsheetMapping,
  locale: string,
): RowConverter {
  const { targets, categoriesByType, defaultCategory, defaultCurrency } = mapping;
  if (!targets.includes('title')) {
    throw new ValidationError('titleColumnRequired', 'mapping.targets must include title');
  }
  const formats = resolveFormats(table, mapping, locale);
  const parseField = createFieldParser(formats);
  const columns = table.headers.map((label, index) => {
    const target = targets[index] ?? 'ignored';
    return { label, index, target, name: foldName(label), isSecret: isSecretColumn(label, target) };
  });
  const columnsByTarget = new Map(columns.map((column) => [column.target, column]));
  const extraColumns = columns.filter(({ target }) => target === 'extra' || target === 'secret');
  const amountOptions: AmountOptions = {
    decimalMark: formats.decimalMark,
    defaultCurrency,
    headerCurrencies: new Map(
      columns.map(({ target, label }) => [target, findEmbeddedCurrency(label, defaultCurrency)]),
    ),
    headerScales: new Map(columns.map(({ target, label }) => [target, getHeaderScale(label)])),
  };
  /** The category that the latest heading row names, such as "Credit cards". */
  let sectionCategory: CategoryId | undefined;

  function chooseCategory(getCell: CellReader, title: string): CategoryId {
    const typeName = getCell('category').text;
    const typeCategory = isBlank(typeName)
      ? undefined
      : (categoriesByType.get(normalizeText(typeName)) ?? guessCategory(typeName, title));
    if (typeCategory) return typeCategory;
    // In a list of logins, "Home bank" names a website and not an asset.
    if (defaultCategory === 'digitalAccount') return defaultCategory;
    const category = sectionCategory ?? guessCategory(title) ?? defaultCategory;
    // "Car payment" with a payment and no value is a bill, not a vehicle.
    return !getTemplate(category).paymentLabel && hasOnlyPayment(getCell) ? 'bill' : category;
  }

  return ({ rowNumber, cells }) => {
    if (cells.some((cell) => cell.length > MAX_FIELD_LENGTH)) {
      return { rowNumber, title: '', reason: SKIP_REASONS.cellTooLong };
    }
    const getCell: CellReader = (target) => {
      const { label = '', index = -1, isSecret } = columnsByTarget.get(target) ?? {};
      return { label, text: cells[index] ?? '', isSecret };
    };
    const title = getCell('title')
      .text.replace(/[\s\p{Cc}]+/gu, ' ')
      .trim();
    if (isTotalRow(cells, targets)) {
      sectionCategory = undefined;
      return { rowNumber, title, reason: SKIP_REASONS.total };
    }
    if (title && columns.length > 1 && cells.filter((cell) => !isBlank(cell)).length === 1) {
      sectionCategory = findCategoryByName(title);
      return { rowNumber, title, reason: SKIP_REASONS.heading };
    }

    const category = chooseCategory(getCell, title);
    const builder = new RecordBuilder(category, parseField);
    addTypeName(builder, getCell('category'));
    addAmounts(builder, getCell, amountOptions);
    addDetails(builder, getCell, formats);
    for (const { label, index, target, name, isSecret } of extraColumns) {
      const cell = { label, text: cells[index] ?? '', isSecret };
      const definition = target === 'extra' ? findFieldByName(category, name) : undefined;
      if (definition) builder.setField(definition.key, cell);
      else builder.addCustomField(cell);
    }
    return builder.buildRow(rowNumber, title || getCell('institution').text.trim());
  };
}
