import { CATEGORY_IDS, type CategoryId } from '../../../core/records/categories';
import { formatFieldKey } from '../../../core/records/formatFieldKey';
import type { RecordValues } from '../../../core/records/record';
import { getAmountLabel, getFieldDefinition, getTemplate } from '../../../core/records/templates';
import type { FieldDefinition } from '../../../core/records/templates/types';

type PropertyName = 'title' | 'value' | 'paymentAmount' | 'dueDate' | 'totpSecret';

export type InputSection =
  'summary' | 'details' | 'unmatched' | 'schedule' | 'twoFactor' | 'custom';

/** One text value of a record. `key` is a property name, a field key or a custom field's id. */
export interface FormInput extends FieldDefinition {
  source: 'property' | 'field' | 'custom';
  /** Unique within the form. */
  name: string;
  section: InputSection;
}

function createInput(
  source: FormInput['source'],
  section: InputSection,
  definition: FieldDefinition,
): FormInput {
  return { ...definition, source, section, name: `${source}.${definition.key}` };
}

/** Describes a key that the record's template lacks. It is secret unless known not to be. */
function defineUnmatchedField(key: string): FieldDefinition {
  const definitions = CATEGORY_IDS.flatMap((category) => getFieldDefinition(category, key) ?? []);
  const [first] = definitions;
  return {
    key,
    label: first?.label ?? formatFieldKey(key),
    type: first?.type === 'multiline' ? 'multiline' : 'text',
    isSecret: !first || definitions.some(({ isSecret }) => isSecret),
  };
}

/** The amount and the due date are the main facts of a bill or a subscription. */
export function startsWithSchedule(category: CategoryId): boolean {
  return category === 'bill' || category === 'subscription';
}

function listDetailInputs({ category, fields }: RecordValues): FormInput[] {
  const unmatchedKeys = Object.keys(fields).filter((key) => !getFieldDefinition(category, key));
  return [
    ...getTemplate(category).fields.map((field) => createInput('field', 'details', field)),
    ...unmatchedKeys.map((key) => createInput('field', 'unmatched', defineUnmatchedField(key))),
  ];
}

function listAmountInputs(
  values: RecordValues,
  section: InputSection,
  key: 'value' | 'paymentAmount',
): FormInput[] {
  const { valueLabel, paymentLabel } = getTemplate(values.category);
  const isInTemplate = (key === 'value' ? valueLabel : paymentLabel) !== undefined;
  if (!isInTemplate && values[key] === null) return [];
  const label = getAmountLabel(values.category, key);
  return [createInput('property', section, { key, label, type: 'amount' })];
}

function listScheduleInputs(values: RecordValues): FormInput[] {
  const paymentInputs = listAmountInputs(values, 'schedule', 'paymentAmount');
  const isUncommon = paymentInputs.length === 0 && values.category !== 'taxRecord';
  return [
    ...paymentInputs,
    createInput('property', 'schedule', {
      key: 'dueDate',
      label: 'Due date',
      type: 'date',
      isUncommon,
    }),
  ];
}

function listTotpInputs({ category, totpSecret }: RecordValues): FormInput[] {
  if (!getTemplate(category).hasTotp && totpSecret === null) return [];
  return [
    createInput('property', 'twoFactor', {
      key: 'totpSecret',
      label: 'Two-factor key',
      type: 'password',
      isSecret: true,
      isUncommon: category !== 'digitalAccount',
    }),
  ];
}

/** Every input of the record, in screen order. A value that the template lacks gets one too. */
export function listInputs(values: RecordValues): FormInput[] {
  const details = listDetailInputs(values);
  const schedule = listScheduleInputs(values);
  return [
    createInput('property', 'summary', { key: 'title', label: 'Title', type: 'text' }),
    ...listAmountInputs(values, 'summary', 'value'),
    ...(startsWithSchedule(values.category)
      ? [...schedule, ...details]
      : [...details, ...schedule]),
    ...listTotpInputs(values),
    ...values.customFields.map(({ id, label, isSecret }) =>
      createInput('custom', 'custom', { key: id, label, type: 'text', isSecret }),
    ),
  ];
}

/** An empty string means no value. */
export function getInputValue(values: RecordValues, { source, key }: FormInput): string {
  if (source === 'property') return values[key as PropertyName] ?? '';
  if (source === 'field') return values.fields[key] ?? '';
  return values.customFields.find(({ id }) => id === key)?.value ?? '';
}

export function setInputValue(
  values: RecordValues,
  { source, key }: FormInput,
  value: string,
): RecordValues {
  if (source === 'property') return { ...values, [key]: key === 'title' ? value : value || null };
  if (source === 'field') {
    const entries = Object.entries({ ...values.fields, [key]: value });
    return { ...values, fields: Object.fromEntries(entries.filter(([, text]) => text !== '')) };
  }
  const customFields = values.customFields.map((field) =>
    field.id === key ? { ...field, value } : field,
  );
  return { ...values, customFields };
}
