import { ValidationError } from '../../errors';
import { isCountryCode } from '../../money/countries';
import { isCurrencyCode } from '../../money/currencies';
import { RECURRENCES } from '../../schedule/types';
import { parseTotpConfig } from '../../totp/parseTotpConfig';
import { CATEGORY_IDS } from '../categories';
import type { RecordValues } from '../record';
import { getFieldDefinition } from '../templates';
import { assertRecordLimits } from './limits';
import { assertStoredAmount, assertStoredDate, assertStoredFieldValue } from './parseFieldValue';

export const MAX_REMINDER_OFFSET_DAYS = 730;

function assertCondition(condition: boolean, code: string, fieldKey: string): void {
  if (!condition)
    throw new ValidationError(code, `${fieldKey} is missing or invalid`, { fieldKey });
}

function validateField(
  fieldKey: string,
  value: string | null,
  validate: (value: string) => void,
): void {
  if (value === null) return;
  try {
    validate(value);
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    const { code, message, details } = error as ValidationError;
    throw new ValidationError(code, `${fieldKey}: ${message}`, { ...details, fieldKey });
  }
}

function isIntegerInRange(value: number, min: number, max: number): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

function assertValidAmounts({ value, paymentAmount, currency }: RecordValues): void {
  validateField('value', value, assertStoredAmount);
  validateField('paymentAmount', paymentAmount, assertStoredAmount);
  if (currency === null) {
    assertCondition(value === null && paymentAmount === null, 'currencyRequired', 'currency');
  } else {
    assertCondition(isCurrencyCode(currency), 'invalidCurrency', 'currency');
  }
}

function assertValidSchedule(values: RecordValues): void {
  const { dueDate, recurrence, anchorDay, reminderOffsetsDays } = values;
  validateField('dueDate', dueDate, assertStoredDate);
  assertCondition(RECURRENCES.includes(recurrence), 'invalidRecurrence', 'recurrence');
  assertCondition(
    anchorDay === null || isIntegerInRange(anchorDay, 1, 31),
    'invalidDate',
    'anchorDay',
  );
  if (!reminderOffsetsDays.every((days) => isIntegerInRange(days, 0, MAX_REMINDER_OFFSET_DAYS))) {
    throw new ValidationError(
      'invalidReminderOffset',
      `reminderOffsetsDays must hold integers from 0 to ${MAX_REMINDER_OFFSET_DAYS}`,
      { fieldKey: 'reminderOffsetsDays', limit: MAX_REMINDER_OFFSET_DAYS },
    );
  }
}

/**
 * Throws a `ValidationError` unless every value is in its stored form. `details.fieldKey` names
 * the template field or the property of `values`. Keys that the template lacks are accepted,
 * because sync can merge them into a record whose category changed.
 */
export function assertValidRecord(values: RecordValues): void {
  const { category, title, country, totpSecret, fields } = values;
  assertRecordLimits(values);
  assertCondition(CATEGORY_IDS.includes(category), 'invalidCategory', 'category');
  assertCondition(title.trim() !== '', 'titleRequired', 'title');
  assertCondition(country === null || isCountryCode(country), 'invalidCountry', 'country');
  assertValidAmounts(values);
  assertValidSchedule(values);
  validateField('totpSecret', totpSecret, parseTotpConfig);
  for (const [key, value] of Object.entries(fields)) {
    const definition = getFieldDefinition(category, key);
    if (definition) validateField(key, value, () => assertStoredFieldValue(definition, value));
  }
}
