import { CATEGORY_IDS } from '../../../core/records/categories';
import type { RecordValues } from '../../../core/records/record';
import { getFieldDefinition, getTemplate } from '../../../core/records/templates';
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
    label: first?.label ?? key,
    type: first?.type === 'multiline' ? 'multiline' : 'text',
    isSecret: !first || definitions.some(({ isSecret }) => isSecret),
  };
}

/** Every input of the record, in screen order. A value that the template lacks gets one too. */
export function listInputs(values: RecordValues): FormInput[] {
  const { fields, valueLabel, paymentLabel, hasTotp } = getTemplate(values.category);
  const unmatchedKeys = Object.keys(values.fields).filter(
    (key) => !getFieldDefinition(values.category, key),
  );
  const hasValue = valueLabel !== undefined || values.value !== null;
  const hasPayment = paymentLabel !== undefined || values.paymentAmount !== null;

  return [
    createInput('property', 'summary', { key: 'title', label: 'Title', type: 'text' }),
    hasValue &&
      createInput('property', 'summary', {
        key: 'value',
        label: valueLabel ?? 'Value',
        type: 'amount',
      }),
    ...fields.map((field) => createInput('field', 'details', field)),
    ...unmatchedKeys.map((key) => createInput('field', 'unmatched', defineUnmatchedField(key))),
    hasPayment &&
      createInput('property', 'schedule', {
        key: 'paymentAmount',
        label: paymentLabel ?? 'Payment',
        type: 'amount',
      }),
    createInput('property', 'schedule', {
      key: 'dueDate',
      label: 'Due date',
      type: 'date',
      isUncommon: !hasPayment && values.category !== 'taxRecord',
    }),
    (hasTotp || values.totpSecret !== null) &&
      createInput('property', 'twoFactor', {
        key: 'totpSecret',
        label: 'Two-factor key',
        type: 'password',
        isSecret: true,
        isUncommon: values.category !== 'digitalAccount',
      }),
    ...values.customFields.map(({ id, label, isSecret }) =>
      createInput('custom', 'custom', {
        key: id,
        label,
        type: isSecret ? 'password' : 'text',
        isSecret,
      }),
    ),
  ].filter((input) => input !== false);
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
