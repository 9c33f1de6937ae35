import type { CategoryId } from './categories';
import type { CustomField, RecordValues } from './record';
import {
  createRecordValues,
  getAmountLabel,
  getFieldDefinition,
  getFieldLabel,
  getTemplate,
} from './templates';
import type { FieldDefinition } from './templates/types';

/** False when `target` could not hold the value, or would reveal a secret. */
function canKeepField(source: FieldDefinition, target: FieldDefinition, value: string): boolean {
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
    if (sourceField && targetField && canKeepField(sourceField, targetField, value)) {
      fields[key] = value;
    } else {
      // A key without a definition came from a newer version or a sync merge, and may be a secret.
      const isSecret = !sourceField || sourceField.isSecret === true;
      customFields.push({ id: createId(), label: getFieldLabel(source.id, key), value, isSecret });
    }
  }

  function convertAmount(key: 'value' | 'paymentAmount', isSupported: boolean): string | null {
    const amount = values[key];
    if (amount === null || isSupported) return amount;
    const label = getAmountLabel(source.id, key);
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
    value: convertAmount('value', 'valueLabel' in target),
    paymentAmount: convertAmount('paymentAmount', 'paymentLabel' in target),
    isLiability: defaults.isLiability,
    isLiquid: defaults.isLiquid,
    isInvestment: defaults.isInvestment,
    recurrence: values.dueDate === null ? defaults.recurrence : values.recurrence,
    reminderOffsetsDays: (hasDefaultReminders ? defaults : values).reminderOffsetsDays,
  };
}
