import { getMinorUnits } from '../../money/currencies';
import { formatDecimal, formatMoney } from '../../money/formatMoney';
import { isPlainDecimal } from '../../money/parseAmount';
import { isCalendarDate } from '../../schedule/calendarDate';
import { formatLongDate, formatNumericDate } from '../../schedule/formatDate';
import type { FieldDefinition } from '../templates/types';
import { groupBankCode } from './bankNumbers';

export interface FieldFormatOptions {
  locale: string;
  currency?: string | null;
  /** `parseFieldValue` reads the `edit` form back as the same value. The default is `display`. */
  form?: 'display' | 'edit';
}

export function groupByFour(value: string): string {
  return value.replace(/(\w{4})(?=\w)/g, '$1 ');
}

/** American Express and Diners Club print 4-6-5 and 4-6-4. */
function groupCardNumber(value: string): string {
  const groups = /^(3\d{3})(\d{6})(\d{4,5})$/.exec(value);
  return groups ? groups.slice(1).join(' ') : groupByFour(value);
}

/** An amount for a text input: grouped, padded to the currency's minor units and never rounded. */
function formatAmountForEditing(amount: string, currency: string | null, locale: string): string {
  const fractionLength = amount.split('.')[1]?.length ?? 0;
  if (fractionLength === 0 || currency === null) return formatDecimal(amount, locale);
  return formatDecimal(amount, locale, Math.max(fractionLength, getMinorUnits(currency)));
}

/**
 * Formats a stored value. A value of another type, which sync can merge into a record whose
 * category changed, is returned as it is.
 */
export function formatFieldValue(
  definition: FieldDefinition,
  value: string,
  { locale, currency = null, form = 'display' }: FieldFormatOptions,
): string {
  switch (definition.type) {
    case 'amount':
      if (!isPlainDecimal(value)) return value;
      return form === 'display' && currency !== null
        ? formatMoney(value, currency, locale)
        : formatAmountForEditing(value, currency, locale);
    case 'decimal':
      return isPlainDecimal(value) ? formatDecimal(value, locale) : value;
    case 'date':
      if (!isCalendarDate(value)) return value;
      return form === 'display' ? formatLongDate(value, locale) : formatNumericDate(value, locale);
    case 'monthYear':
      return value.replace(/^(?:20(\d{2})|(\d{4}))-(\d{2})$/, '$3/$1$2');
    case 'iban':
      return groupByFour(value);
    case 'cardNumber':
      return groupCardNumber(value);
    case 'sortCode':
    case 'bsb':
      return groupBankCode(definition.type, value);
    default:
      return value;
  }
}
