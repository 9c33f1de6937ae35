import type { CategoryId } from '../records/categories';
import type { RecordValues } from '../records/record';
import { getTemplate } from '../records/templates';
import { defineField } from '../records/templates/commonFields';
import type { FieldDefinition } from '../records/templates/types';

const PROPERTY_KEYS = ['title', 'value', 'paymentAmount', 'dueDate'] as const;

/** True for a key that names a property of `RecordValues` rather than an entry of its `fields`. */
export function isPropertyKey(key: string): key is (typeof PROPERTY_KEYS)[number] {
  return PROPERTY_KEYS.some((propertyKey) => propertyKey === key);
}

/** What a scan can fill: the title, the template's fields, the amounts and the due date. */
export function listScanFields(category: CategoryId): FieldDefinition[] {
  const { fields, valueLabel, paymentLabel } = getTemplate(category);
  return [
    defineField('title', 'Title'),
    ...fields,
    ...(valueLabel ? [defineField('value', valueLabel, 'amount')] : []),
    ...(paymentLabel
      ? [
          defineField('paymentAmount', paymentLabel, 'amount'),
          defineField('dueDate', 'Due date', 'date'),
        ]
      : []),
  ];
}

/** An empty string means no value. */
export function getRecordValue(values: RecordValues, key: string): string {
  return (isPropertyKey(key) ? values[key] : values.fields[key]) ?? '';
}
