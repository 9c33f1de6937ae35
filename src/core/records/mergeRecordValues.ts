import { areValuesEqual } from '../storage/entity';
import { normalizeText } from '../text/normalizeText';
import { changeCategory } from './changeCategory';
import type { CustomField, RecordValues } from './record';
import { createRecordValues, getAmountLabel, getFieldLabel, getTemplate } from './templates';

/** Holds no values, so that a dialog can list changes to secrets without authentication. */
export interface MergeChange {
  label: string;
  type: 'added' | 'replaced';
}

export interface MergeResult {
  values: RecordValues;
  changes: MergeChange[];
}

interface LabelledValue {
  key: string;
  label: string;
  value: string;
}

function omitEmptyValues(
  entries: { key: string; label: string; value: string | null }[],
): LabelledValue[] {
  return entries.filter((entry): entry is LabelledValue => Boolean(entry.value));
}

/** Every value that is denominated in the record's currency. */
function listAmounts({ category, fields, value, paymentAmount }: RecordValues): LabelledValue[] {
  return omitEmptyValues([
    { key: 'value', label: getAmountLabel(category, 'value'), value },
    {
      key: 'paymentAmount',
      label: getAmountLabel(category, 'paymentAmount'),
      value: paymentAmount,
    },
    ...getTemplate(category)
      .fields.filter(({ type }) => type === 'amount')
      .map(({ key, label }) => ({ key, label, value: fields[key] ?? null })),
  ]);
}

/**
 * A record has one currency, so the incoming one applies only when it relabels no existing amount.
 * Otherwise the incoming amounts become custom fields that name their currency.
 */
function reconcileCurrency(
  existing: RecordValues,
  incoming: RecordValues,
  createId: () => string,
): RecordValues {
  if (existing.currency === null || existing.currency === incoming.currency) return incoming;
  const amounts = listAmounts(incoming);
  if (amounts.length === 0 || incoming.currency === null) return { ...incoming, currency: null };
  const amountKeys = new Set(amounts.map(({ key }) => key));
  if (listAmounts(existing).every(({ key }) => amountKeys.has(key))) return incoming;

  const amountFields = amounts.map(({ label, value }) => ({
    id: createId(),
    label: `${label} (${incoming.currency})`,
    value,
    isSecret: false,
  }));
  return {
    ...incoming,
    currency: null,
    value: null,
    paymentAmount: null,
    fields: Object.fromEntries(
      Object.entries(incoming.fields).filter(([key]) => !amountKeys.has(key)),
    ),
    customFields: [...incoming.customFields, ...amountFields],
  };
}

/** A number can match across categories, where an asset's value must not replace a debt's. */
function separateOppositeValue(
  existing: RecordValues,
  incoming: RecordValues,
  createId: () => string,
): RecordValues {
  const { category, value, currency, isLiability, customFields } = incoming;
  if (value === null || category === existing.category || isLiability === existing.isLiability)
    return incoming;
  const label = `${getAmountLabel(category, 'value')} (${currency})`;
  return {
    ...incoming,
    value: null,
    customFields: [...customFields, { id: createId(), label, value, isSecret: false }],
  };
}

/** Matches by label, each existing field at most once. A field that either side masks stays secret. */
function mergeCustomFields(existing: CustomField[], incoming: CustomField[]): CustomField[] {
  const unmatched = incoming.filter(({ value }) => value !== '');
  const merged = existing.map((field) => {
    const index = unmatched.findIndex(
      ({ label }) => normalizeText(label) === normalizeText(field.label),
    );
    const [match] = index === -1 ? [] : unmatched.splice(index, 1);
    return match
      ? { ...field, value: match.value, isSecret: field.isSecret || match.isSecret }
      : field;
  });
  return [...merged, ...unmatched];
}

function joinByKey<Item>(
  existing: Item[],
  incoming: Item[],
  getKey: (item: Item) => string,
): Item[] {
  const existingKeys = new Set(existing.map(getKey));
  return [...existing, ...incoming.filter((item) => !existingKeys.has(getKey(item)))];
}

function applyValues(existing: RecordValues, incoming: RecordValues): RecordValues {
  // A new record starts with these filled in, so a value equal to the default is not user input.
  const defaults = createRecordValues(existing.category);
  function selectSetting<Key extends keyof RecordValues>(key: Key): RecordValues[Key] {
    return areValuesEqual(incoming[key], defaults[key]) ? existing[key] : incoming[key];
  }
  const isSameTitle = ['', normalizeText(existing.title)].includes(normalizeText(incoming.title));
  const { dueDate, recurrence, anchorDay } = incoming.dueDate === null ? existing : incoming;

  return {
    category: existing.category,
    title: isSameTitle ? existing.title : incoming.title,
    fields: {
      ...existing.fields,
      ...Object.fromEntries(Object.entries(incoming.fields).filter(([, value]) => value !== '')),
    },
    customFields: mergeCustomFields(existing.customFields, incoming.customFields),
    tags: joinByKey(existing.tags, incoming.tags, normalizeText),
    attachments: joinByKey(existing.attachments, incoming.attachments, ({ id }) => id),
    // The editor fills in the device's country, which must not replace a chosen one.
    country: existing.country ?? incoming.country,
    currency: incoming.currency ?? existing.currency,
    value: incoming.value ?? existing.value,
    paymentAmount: incoming.paymentAmount ?? existing.paymentAmount,
    isLiability: selectSetting('isLiability'),
    isLiquid: selectSetting('isLiquid'),
    isInvestment: selectSetting('isInvestment'),
    dueDate,
    recurrence: recurrence === 'none' ? existing.recurrence : recurrence,
    anchorDay,
    reminderOffsetsDays: selectSetting('reminderOffsetsDays'),
    totpSecret: incoming.totpSecret ?? existing.totpSecret,
  };
}

function listLabelledValues(values: RecordValues): LabelledValue[] {
  const { category, isLiability, isLiquid, isInvestment } = values;
  return omitEmptyValues([
    { key: 'title', label: 'Title', value: values.title },
    ...listAmounts({ ...values, fields: {} }),
    ...Object.entries(values.fields).map(([key, value]) => ({
      key: `fields.${key}`,
      label: getFieldLabel(category, key),
      value,
    })),
    ...values.customFields.map(({ id, label, value }) => ({ key: `custom.${id}`, label, value })),
    { key: 'totpSecret', label: 'Two-factor key', value: values.totpSecret },
    { key: 'country', label: 'Country', value: values.country },
    { key: 'currency', label: 'Currency', value: values.currency },
    { key: 'dueDate', label: 'Due date', value: values.dueDate },
    { key: 'recurrence', label: 'Repeats', value: values.recurrence },
    { key: 'reminders', label: 'Reminders', value: values.reminderOffsetsDays.join() },
    {
      key: 'flags',
      label: 'How it counts in net worth',
      value: [isLiability, isLiquid, isInvestment].join(),
    },
    ...values.tags.map((tag) => ({ key: `tags.${tag}`, label: `Tag “${tag}”`, value: tag })),
    ...values.attachments.map(({ id, name }) => ({ key: `files.${id}`, label: name, value: id })),
  ]);
}

function listChanges(existing: RecordValues, merged: RecordValues): MergeChange[] {
  const oldValues = new Map(listLabelledValues(existing).map(({ key, value }) => [key, value]));
  return listLabelledValues(merged)
    .filter(({ key, value }) => oldValues.get(key) !== value)
    .map(({ key, label }) => ({ label, type: oldValues.has(key) ? 'replaced' : 'added' }));
}

/**
 * Applies the non-empty values of `incoming` to `existing`, and joins tags and attachments.
 * `createId` names the custom fields that hold what the existing record has no field for.
 */
export function mergeRecordValues(
  existing: RecordValues,
  incoming: RecordValues,
  createId: () => string,
): MergeResult {
  const separated = separateOppositeValue(existing, incoming, createId);
  const converted = changeCategory(separated, existing.category, createId);
  const values = applyValues(existing, reconcileCurrency(existing, converted, createId));
  return { values, changes: listChanges(existing, values) };
}
