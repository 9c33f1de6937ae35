import { ValidationError } from '../errors';
import type { CategoryId } from '../records/categories';
import type { RecordValues } from '../records/record';
import { createRecordValues, getFieldDefinition, getTemplate } from '../records/templates';
import type { FieldDefinition } from '../records/templates/types';
import { assertValidRecord } from '../records/validation/assertValidRecord';
import { describeValidationError } from '../records/validation/messages';
import { parseFieldValue } from '../records/validation/parseFieldValue';
import { getDayOfMonth } from '../schedule/calendarDate';
import type { CalendarDate } from '../schedule/types';
import { parseTotpConfig } from '../totp/parseTotpConfig';
import { describeUnreadableCell, SKIP_REASONS } from './messages';
import { containsSecret } from './names';
import type { ImportedRow, SkippedRow } from './types';

export type FieldParser = (definition: FieldDefinition, text: string) => string;

export interface Cell {
  label: string;
  text: string;
  /** Applies when the cell becomes a custom field. */
  isSecret?: boolean;
}

/** For files that programs write, whose numbers and dates do not depend on a locale. */
export const parseInvariantField: FieldParser = (definition, text) =>
  parseFieldValue(definition, text, 'en-US');

/** Builds one record from a row. A value that cannot go where it was sent becomes a custom field. */
export class RecordBuilder {
  readonly values: RecordValues;
  private readonly notices: string[] = [];

  constructor(
    category: CategoryId,
    private readonly parseField: FieldParser = parseInvariantField,
  ) {
    this.values = createRecordValues(category);
  }

  addNotice(notice: string): void {
    this.notices.push(notice);
  }

  addCustomField({ label, text, isSecret = false }: Cell): void {
    if (text === '' || (!isSecret && text.trim() === '')) return;
    const { customFields } = this.values;
    customFields.push({
      // Unique within the record; `importRecords` replaces it with a random id.
      id: String(customFields.length),
      label,
      value: isSecret ? text : text.trim(),
      isSecret: isSecret || containsSecret(text),
    });
  }

  addTags(tags: readonly string[]): void {
    const newTags = tags.map((tag) => tag.trim()).filter((tag) => tag !== '');
    this.values.tags = [...new Set([...this.values.tags, ...newTags])];
  }

  /** Returns `parse(cell.text)`, or null after keeping invalid text as a custom field. */
  parseCell<Value>(cell: Cell, parse: (text: string) => Value): Value | null {
    if (cell.text === '') return null;
    try {
      return parse(cell.text);
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
      this.addCustomField(cell);
      this.addNotice(describeUnreadableCell(cell.label, error as ValidationError));
      return null;
    }
  }

  setField(key: string, cell: Cell): void {
    const { category, fields } = this.values;
    const definition = getFieldDefinition(category, key);
    if (!definition || key in fields) return this.addCustomField(cell);
    const isSecret = cell.isSecret === true || definition.isSecret === true;
    const value = this.parseCell({ ...cell, isSecret }, (text) =>
      this.parseField(definition, text),
    );
    if (value) fields[key] = value;
  }

  /** Notes are searchable and exported by default, so one that holds a secret is masked instead. */
  setNotes(cell: Cell): void {
    const text = cell.text.replace(/\r\n?/g, '\n');
    if (containsSecret(text)) this.addCustomField({ ...cell, text, isSecret: true });
    else this.setField('notes', { ...cell, text });
  }

  setTotpSecret(text: string): void {
    const cell = { label: 'Two-factor key', text, isSecret: true };
    if (text.trim() === '') return;
    if (!getTemplate(this.values.category).hasTotp) return this.addCustomField(cell);
    if (this.parseCell(cell, parseTotpConfig)) this.values.totpSecret = text;
  }

  setDueDate(dueDate: CalendarDate | null): void {
    this.values.dueDate = dueDate;
    this.values.anchorDay = dueDate === null ? null : getDayOfMonth(dueDate);
  }

  buildRow(rowNumber: number, title: string): ImportedRow | SkippedRow {
    if (title.trim() === '') return { rowNumber, title: '', reason: SKIP_REASONS.noTitle };
    const values = { ...this.values, title };
    try {
      assertValidRecord(values);
      return { rowNumber, values, notices: this.notices };
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
      return { rowNumber, title, reason: describeValidationError(error as ValidationError) };
    }
  }
}
