import { describeInputError } from '../../components/describeInputError';
import type { RecordValues } from '../../core/records/record';
import { formatFieldValue } from '../../core/records/validation/formatFieldValue';
import { parseFieldValue } from '../../core/records/validation/parseFieldValue';
import { getRecordValue, isPropertyKey, listScanFields } from '../../core/scan/scanFields';
import type { ReviewContext, ReviewItem } from './types';

type ItemCheck = { value: string; error?: undefined } | { value?: undefined; error: string };

/** A record has one currency, which only changes when no amount in the former one remains. */
function getResultingCurrency(items: ReviewItem[], values: RecordValues): string | null {
  const scannedAmounts = items.filter(({ isSelected, currency }) => isSelected && currency);
  const keepsAmount = listScanFields(values.category).some(
    ({ key, type }) =>
      type === 'amount' &&
      getRecordValue(values, key) !== '' &&
      !scannedAmounts.some(({ field }) => field.key === key),
  );
  const scannedCurrency = scannedAmounts[0]?.currency ?? null;
  return keepsAmount ? (values.currency ?? scannedCurrency) : (scannedCurrency ?? values.currency);
}

/** Returns the stored form of `item`, or the reason why it cannot be used beside `items`. */
export function checkItem(
  item: ReviewItem,
  items: ReviewItem[],
  { values, locale }: ReviewContext,
): ItemCheck {
  if (item.text.trim() === '') {
    return { error: `${item.candidates ? 'Choose one' : 'Enter a value'}, or untick this.` };
  }
  const currency = getResultingCurrency([...items, { ...item, isSelected: true }], values);
  if (item.currency && item.currency !== currency) {
    return {
      error: `This is in ${item.currency}, but the record’s other amounts are in ${currency}.`,
    };
  }
  try {
    return { value: parseFieldValue(item.field, item.text, locale) };
  } catch (error) {
    return { error: describeInputError(error) };
  }
}

/** Says what `value` would replace. A saved secret shows no more than lists do. */
export function describeReplacement(
  { field }: ReviewItem,
  value: string | undefined,
  { values, locale }: ReviewContext,
): string | undefined {
  const currentValue = getRecordValue(values, field.key);
  if (currentValue === '') return undefined;
  if (field.isSecret) {
    const canShowEnding = field.isAccountNumber && currentValue.length > 4;
    return `Replaces the current ${canShowEnding ? `number ending ${currentValue.slice(-4)}` : 'value'}`;
  }
  if (value === currentValue) return 'Already in this record';
  if (field.type === 'multiline' && value?.startsWith(currentValue)) return undefined;
  return `Replaces ${formatFieldValue(field, currentValue, { locale, currency: values.currency })}`;
}

/** The changes for the editor, or null while a selected item has an error. */
export function buildChanges(
  items: ReviewItem[],
  context: ReviewContext,
): Partial<RecordValues> | null {
  const fields = { ...context.values.fields };
  const changes: Partial<RecordValues> = {
    fields,
    currency: getResultingCurrency(items, context.values),
  };
  for (const item of items.filter(({ isSelected }) => isSelected)) {
    const { value } = checkItem(item, items, context);
    if (value === undefined) return null;
    const { key } = item.field;
    if (isPropertyKey(key)) changes[key] = value;
    else fields[key] = value;
  }
  return changes;
}
