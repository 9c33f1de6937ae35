import { getCountryName } from '../money/countries';
import { formatDecimal, formatMoney } from '../money/formatMoney';
import { formatLongDate, formatShortDate, RECURRENCE_LABELS } from '../schedule/formatDate';
import type { Recurrence } from '../schedule/types';
import { formatCount } from '../text/formatCount';
import type { CategoryId } from './categories';
import { formatFieldKey } from './formatFieldKey';
import type { Attachment, CustomField, Payment } from './record';
import { parseRegisterName, type ScalarRegisterName } from './recordRegisters';
import { getAmountLabel, getFieldDefinition, getTemplate } from './templates';
import { formatFieldValue } from './validation/formatFieldValue';

export interface RegisterContext {
  category: CategoryId;
  currency: string | null;
  locale: string;
}

export interface RegisterDescription {
  label: string;
  /** Null when the register is empty. It holds the plaintext of a secret, for the caller to mask. */
  text: string | null;
  isSecret: boolean;
}

const METADATA_REGISTERS: readonly string[] = ['createdAt', 'valueUpdatedAt', 'anchorDay'];

const FLAG_LABELS = {
  isLiability: 'Counts as debt',
  isLiquid: 'Counts as cash',
  isInvestment: 'Counts as an investment',
};

function describePlainValue(label: string, text: string | null): RegisterDescription {
  return { label, text, isSecret: false };
}

function describeUnknownValue(key: string, value: unknown): RegisterDescription {
  const text = typeof value === 'string' || value === null ? value : JSON.stringify(value);
  return { label: formatFieldKey(key), text, isSecret: true };
}

export function formatAmount(
  amount: string | null,
  currency: string | null,
  locale: string,
): string | null {
  if (amount === null) return null;
  return currency ? formatMoney(amount, currency, locale) : formatDecimal(amount, locale);
}

function formatReminderOffsets(offsetsDays: number[] | null): string {
  if (!offsetsDays?.length) return 'None';
  return offsetsDays
    .map((days) => (days === 0 ? 'on the day' : `${formatCount(days, 'day')} before`))
    .join(', ');
}

function formatPayment({ isPaid, amount, currency, paidOn }: Payment, locale: string): string {
  if (!isPaid) return 'Not paid';
  const amountText = formatAmount(amount, currency, locale);
  return `${amountText ? `Paid ${amountText}` : 'Paid'} on ${formatShortDate(paidOn, locale)}`;
}

function describeScalar(
  key: ScalarRegisterName,
  value: unknown,
  { category, currency, locale }: RegisterContext,
): RegisterDescription {
  const text = value as string | null;
  switch (key) {
    case 'title':
      return describePlainValue('Title', text);
    case 'category':
      return describePlainValue('Category', text && getTemplate(text as CategoryId).singularName);
    case 'country':
      return describePlainValue('Country', text && getCountryName(text));
    case 'currency':
      return describePlainValue('Currency', text);
    case 'value':
    case 'paymentAmount':
      return describePlainValue(
        getAmountLabel(category, key),
        formatAmount(text, currency, locale),
      );
    case 'isLiability':
    case 'isLiquid':
    case 'isInvestment':
      return describePlainValue(FLAG_LABELS[key], value ? 'Yes' : 'No');
    case 'dueDate':
      return describePlainValue('Due date', text && formatLongDate(text, locale));
    case 'recurrence':
      return describePlainValue('Repeats', RECURRENCE_LABELS[(text ?? 'none') as Recurrence]);
    case 'reminderOffsetsDays':
      return describePlainValue('Reminders', formatReminderOffsets(value as number[] | null));
    case 'deletedAt':
      return describePlainValue('Trash', value === null ? 'Restored from Trash' : 'Moved to Trash');
    case 'totpSecret':
      return { label: 'Two-factor key', text, isSecret: true };
    default:
      return describeUnknownValue(key, value);
  }
}

/**
 * Formats one register of a record, or returns null for a metadata register that users never see.
 * A register that this version does not know is treated as a secret.
 */
export function describeRegister(
  name: string,
  value: unknown,
  context: RegisterContext,
): RegisterDescription | null {
  if (METADATA_REGISTERS.includes(name)) return null;
  const register = parseRegisterName(name);
  const { key } = register;
  switch (register.kind) {
    case 'scalar':
      return describeScalar(register.key, value, context);
    case 'field': {
      const definition = getFieldDefinition(context.category, key);
      if (!definition) return describeUnknownValue(key, value);
      const text = value === null ? null : formatFieldValue(definition, value as string, context);
      return { label: definition.label, text, isSecret: definition.isSecret === true };
    }
    case 'custom': {
      const field = value as CustomField | null;
      if (!field) return describePlainValue('Custom field', null);
      return { label: field.label, text: field.value, isSecret: field.isSecret };
    }
    case 'tag':
      return describePlainValue('Tag', value ? key : null);
    case 'attachment':
      return describePlainValue('Attachment', (value as Attachment | null)?.name ?? null);
    case 'payment':
      return describePlainValue(
        `Payment due ${formatShortDate(key, context.locale)}`,
        value === null ? null : formatPayment(value as Payment, context.locale),
      );
    default:
      return describeUnknownValue(key, value);
  }
}
