import { formatMoney } from '../money/formatMoney';
import { formatLongDate, formatMonthYear, RECURRENCE_LABELS } from '../schedule/formatDate';
import { formatFieldKey } from './formatFieldKey';
import type { RecordValues } from './record';
import { getAmountLabel, getFieldDefinition, getTemplate } from './templates';
import type { FieldDefinition, FieldType } from './templates/types';
import { getLinkUrl } from './validation/contactDetails';
import { formatFieldValue } from './validation/formatFieldValue';

export const MASKED_TEXT = '••••••••';

export interface DisplayField {
  /** Unique within the record. */
  key: string;
  label: string;
  text: string;
  /** Present for a secret: what shows until it is revealed. */
  maskedText?: string;
  /** Present for an account number: the part of it that is not secret. */
  lastDigits?: string;
  /** Present for a value that has a copy button. */
  clipboardText?: string;
  linkUrl?: string;
  isMono?: boolean;
}

const MONOSPACED_TYPES: readonly FieldType[] = [
  'identifier',
  'password',
  'digits',
  'iban',
  'bic',
  'ifsc',
  'sortCode',
  'bsb',
  'routingNumber',
  'cardNumber',
];
const COPYABLE_TYPES: readonly FieldType[] = [...MONOSPACED_TYPES, 'phone', 'email', 'url'];

const VISIBLE_DIGIT_COUNT = 4;

/** Undefined where the last digits would be the whole number. */
function getLastDigits({ isAccountNumber }: FieldDefinition, value: string): string | undefined {
  const number = value.replace(/[\s-]/g, '');
  const isLongNumber = isAccountNumber && number.length > VISIBLE_DIGIT_COUNT;
  return isLongNumber ? number.slice(-VISIBLE_DIGIT_COUNT) : undefined;
}

/** The mask has a fixed length, so it does not disclose the length of the value. */
function formatMask(type: FieldType, lastDigits: string | undefined): string {
  if (!lastDigits) return MASKED_TEXT;
  return `${type === 'cardNumber' ? '•••• •••• ••••' : '••••'} ${lastDigits}`;
}

export function describeTemplateField(
  definition: FieldDefinition,
  value: string,
  options: { locale: string; currency: string | null },
): DisplayField {
  const { key, label, type, isSecret } = definition;
  const lastDigits = isSecret ? getLastDigits(definition, value) : undefined;
  const isMonthYear = type === 'monthYear' && /^\d{4}-(0[1-9]|1[0-2])$/.test(value);
  return {
    key: `field.${key}`,
    label,
    text: isMonthYear
      ? formatMonthYear(value, options.locale)
      : formatFieldValue(definition, value, options),
    maskedText: isSecret ? formatMask(type, lastDigits) : undefined,
    lastDigits,
    clipboardText: isSecret || COPYABLE_TYPES.includes(type) ? value : undefined,
    linkUrl: isSecret ? undefined : (getLinkUrl(type, value) ?? undefined),
    isMono: isSecret || MONOSPACED_TYPES.includes(type),
  };
}

function describeFreeText(
  key: string,
  label: string,
  text: string,
  isSecret: boolean,
): DisplayField {
  const maskedText = isSecret ? MASKED_TEXT : undefined;
  return { key, label, text, maskedText, clipboardText: text, isMono: isSecret };
}

export function listTemplateFields(
  { category, fields, currency }: RecordValues,
  locale: string,
): DisplayField[] {
  return getTemplate(category).fields.flatMap((definition) => {
    const value = fields[definition.key];
    return value ? describeTemplateField(definition, value, { locale, currency }) : [];
  });
}

/** Custom fields, then keys that the template lacks, which sync can merge in and may be secrets. */
export function listExtraFields({ category, fields, customFields }: RecordValues): DisplayField[] {
  return [
    ...customFields
      .filter(({ value }) => value !== '')
      .map(({ id, label, value, isSecret }) =>
        describeFreeText(`custom.${id}`, label, value, isSecret),
      ),
    ...Object.entries(fields)
      .filter(([key]) => !getFieldDefinition(category, key))
      .map(([key, value]) => describeFreeText(`field.${key}`, formatFieldKey(key), value, true)),
  ];
}

export function listScheduleFields(values: RecordValues, locale: string): DisplayField[] {
  const { category, paymentAmount, currency, dueDate, recurrence } = values;
  const suffix = recurrence === 'none' ? '' : ` · ${RECURRENCE_LABELS[recurrence]}`;
  const fields: DisplayField[] = [];
  if (paymentAmount !== null && currency) {
    fields.push({
      key: 'paymentAmount',
      label: getAmountLabel(category, 'paymentAmount'),
      text: formatMoney(paymentAmount, currency, locale) + suffix,
    });
  }
  if (dueDate) {
    const text = formatLongDate(dueDate, locale) + (fields.length === 0 ? suffix : '');
    fields.push({ key: 'dueDate', label: 'Next due', text });
  }
  return fields;
}
