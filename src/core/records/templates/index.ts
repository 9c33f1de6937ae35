import type { CategoryGroupId, CategoryId } from '../categories';
import { formatFieldKey } from '../formatFieldKey';
import type { RecordValues } from '../record';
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

/** Falls back to the formatted key for a field that the template lacks. */
export function getFieldLabel(categoryId: CategoryId, key: string): string {
  return getFieldDefinition(categoryId, key)?.label ?? formatFieldKey(key);
}

/** Falls back to a generic label, because sync can merge an amount into any category. */
export function getAmountLabel(categoryId: CategoryId, key: 'value' | 'paymentAmount'): string {
  const { valueLabel = 'Value', paymentLabel = 'Payment' } = getTemplate(categoryId);
  return key === 'value' ? valueLabel : paymentLabel;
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
