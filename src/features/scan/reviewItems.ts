import type { RecordValues } from '../../core/records/record';
import type { FieldDefinition } from '../../core/records/templates/types';
import { formatFieldValue } from '../../core/records/validation/formatFieldValue';
import type { Finding } from '../../core/scan/findings';
import { readLineAsField } from '../../core/scan/readLineAsField';
import { getRecordValue, listScanFields } from '../../core/scan/scanFields';
import { checkItem } from './reviewChanges';
import type { ReviewContext, ReviewItem } from './types';

export function formatForEditing(
  { field, currency }: Pick<ReviewItem, 'field' | 'currency'>,
  value: string,
  { values, locale }: ReviewContext,
): string {
  return formatFieldValue(field, value, {
    locale,
    currency: currency ?? values.currency,
    form: 'edit',
  });
}

function createItem(
  field: FieldDefinition,
  { reading, currency }: Pick<Finding, 'reading' | 'currency'>,
  context: ReviewContext,
): ReviewItem {
  const item = { field, currency };
  switch (reading.status) {
    case 'ambiguous':
      return { ...item, text: '', isSelected: true, candidates: reading.candidates };
    case 'invalid':
      return { ...item, text: formatForEditing(item, reading.text, context), isSelected: false };
    default:
      return {
        ...item,
        text: formatForEditing(item, reading.value, context),
        isSelected: reading.status === 'accepted',
        isUnverified: reading.status === 'unverified',
      };
  }
}

/** Names an untitled record after its provider or kind of document. */
function suggestTitle(findings: Finding[], { title }: RecordValues): Finding[] {
  const source = findings.find(({ key }) => key === 'institution' || key === 'kind');
  return title.trim() === '' && source ? [{ ...source, key: 'title' }] : [];
}

/** Selects only what passed its checks, and puts what needs the user first. */
export function createReviewItems(findings: Finding[], context: ReviewContext): ReviewItem[] {
  const allFindings = [...suggestTitle(findings, context.values), ...findings];
  const foundItems = listScanFields(context.values.category).flatMap((field) => {
    const finding = allFindings.find(({ key }) => key === field.key);
    return finding ? [createItem(field, finding, context)] : [];
  });
  const items = foundItems.map((item) =>
    item.candidates || !checkItem(item, foundItems, context).error
      ? item
      : { ...item, isSelected: false },
  );
  const requiresInput = (item: ReviewItem): boolean => !item.isSelected || item.text === '';
  return [...items.filter(requiresInput), ...items.filter((item) => !requiresInput(item))];
}

/** Replaces the item of the same field, or adds `item` at the end. */
export function setItem(items: ReviewItem[], item: ReviewItem): ReviewItem[] {
  const isSameField = ({ field }: ReviewItem): boolean => field.key === item.field.key;
  if (!items.some(isSameField)) return [...items, item];
  return items.map((existingItem) => (isSameField(existingItem) ? item : existingItem));
}

/** Fills `field` from a line. Lines accumulate in a multiline field, after its visible text. */
export function assignLine(
  items: ReviewItem[],
  line: string,
  field: FieldDefinition,
  context: ReviewContext,
): ReviewItem[] {
  const result = readLineAsField(line, field.type, context.values.currency ?? undefined);
  if (typeof result !== 'string') return setItem(items, createItem(field, result, context));
  if (field.type !== 'multiline') return setItem(items, { field, text: result, isSelected: true });
  const previousText =
    items.find((item) => item.field.key === field.key)?.text ??
    (field.isSecret ? '' : getRecordValue(context.values, field.key));
  const text = [previousText, result].filter(Boolean).join('\n');
  return setItem(items, { field, text, isSelected: true });
}
