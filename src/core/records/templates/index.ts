import type { CategoryGroupId, CategoryId } from '../categories';
import type { CustomField, RecordValues } from '../record';
import { DEBT_AND_BILL_TEMPLATES } from './debtsAndBills';
import { DOCUMENT_TEMPLATES } from './documents';
import { INSURANCE_TEMPLATES } from './insurance';
import { MONEY_TEMPLATES } from './money';
import { PEOPLE_AND_LOGIN_TEMPLATES } from './peopleAndLogins';
import { PROPERTY_TEMPLATES } from './property';
import type { CategoryTemplate, FieldDefinition } from './types';

export const CATEGORY_GROUP_NAMES: Record<CategoryGroupId, string> = {
  money: 'Money',
  debtsAndBills: 'Debts and bills',
  insurance: 'Insurance',
  property: 'Property',
  documents: 'Documents',
  peopleAndLogins: 'People and logins',
};

const DEFAULT_REMINDER_OFFSETS_DAYS = [7, 1];

const TEMPLATES: Record<CategoryId, CategoryTemplate> = {
  ...MONEY_TEMPLATES,
  ...DEBT_AND_BILL_TEMPLATES,
  ...INSURANCE_TEMPLATES,
  ...PROPERTY_TEMPLATES,
  ...DOCUMENT_TEMPLATES,
  ...PEOPLE_AND_LOGIN_TEMPLATES,
};

const FIELDS_BY_CATEGORY = new Map(
  Object.values(TEMPLATES).map(({ id, fields }) => [
    id,
    new Map(fields.map((field) => [field.key, field])),
  ]),
);

export function getTemplate(categoryId: CategoryId): CategoryTemplate {
  return TEMPLATES[categoryId];
}

export function getFieldDefinition(
  categoryId: CategoryId,
  key: string,
): FieldDefinition | undefined {
  return FIELDS_BY_CATEGORY.get(categoryId)?.get(key);
}

/** Whether the editor offers `field`, while it is empty, to a record of `country`. */
export function isFieldOffered(field: FieldDefinition, country: string | null): boolean {
  return !field.countries || country === null || field.countries.includes(country);
}

export function createRecordValues(
  categoryId: CategoryId,
  { country = null, currency = null }: Partial<Pick<RecordValues, 'country' | 'currency'>> = {},
): RecordValues {
  const { defaults } = getTemplate(categoryId);
  return {
    category: categoryId,
    title: '',
    fields: {},
    customFields: [],
    tags: [],
    attachments: [],
    country,
    currency,
    value: null,
    paymentAmount: null,
    isLiability: defaults.isLiability ?? false,
    isLiquid: defaults.isLiquid ?? false,
    isInvestment: defaults.isInvestment ?? false,
    dueDate: null,
    recurrence: defaults.recurrence ?? 'none',
    anchorDay: null,
    reminderOffsetsDays: [...(defaults.reminderOffsetsDays ?? DEFAULT_REMINDER_OFFSETS_DAYS)],
    totpSecret: null,
  };
}

/** False when `target` could not hold the value, or would reveal a secret. */
function canCarryField(source: FieldDefinition, target: FieldDefinition, value: string): boolean {
  return (
    source.type === target.type &&
    (!source.isSecret || target.isSecret === true) &&
    (target.choices?.includes(value) ?? true)
  );
}

/** Moves a record to another category. What its template cannot hold becomes a custom field. */
export function changeCategory(
  values: RecordValues,
  categoryId: CategoryId,
  createId: () => string,
): RecordValues {
  if (categoryId === values.category) return values;
  const source = getTemplate(values.category);
  const target = getTemplate(categoryId);
  const fields: Record<string, string> = {};
  const customFields: CustomField[] = [...values.customFields];

  for (const [key, value] of Object.entries(values.fields)) {
    const sourceField = getFieldDefinition(source.id, key);
    const targetField = getFieldDefinition(target.id, key);
    if (sourceField && targetField && canCarryField(sourceField, targetField, value)) {
      fields[key] = value;
    } else {
      // A key without a definition came from a newer version or a sync merge, and may be a secret.
      const isSecret = !sourceField || sourceField.isSecret === true;
      customFields.push({ id: createId(), label: sourceField?.label ?? key, value, isSecret });
    }
  }

  function carryAmount(amount: string | null, label: string, isSupported: boolean): string | null {
    if (amount === null || isSupported) return amount;
    const value = `${amount} ${values.currency ?? ''}`.trim();
    customFields.push({ id: createId(), label, value, isSecret: false });
    return null;
  }

  const defaults = createRecordValues(categoryId);
  const hasDefaultReminders =
    values.reminderOffsetsDays.join() === createRecordValues(source.id).reminderOffsetsDays.join();
  return {
    ...values,
    category: categoryId,
    fields,
    customFields,
    value: carryAmount(values.value, source.valueLabel ?? 'Value', 'valueLabel' in target),
    paymentAmount: carryAmount(
      values.paymentAmount,
      source.paymentLabel ?? 'Payment',
      'paymentLabel' in target,
    ),
    isLiability: defaults.isLiability,
    isLiquid: defaults.isLiquid,
    isInvestment: defaults.isInvestment,
    recurrence: values.dueDate === null ? defaults.recurrence : values.recurrence,
    reminderOffsetsDays: (hasDefaultReminders ? defaults : values).reminderOffsetsDays,
  };
}
