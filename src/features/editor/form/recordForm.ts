import { ValidationError } from '../../../core/errors';
import { getDefaultCurrency } from '../../../core/money/countries';
import type { RecordValues } from '../../../core/records/record';
import { assertFieldLength } from '../../../core/records/validation/limits';
import { describeValidationError } from '../../../core/records/validation/messages';
import {
  assertStoredFieldValue,
  parseFieldValue,
} from '../../../core/records/validation/parseFieldValue';
import { splitCalendarDate } from '../../../core/schedule/calendarDate';
import { parseTotpConfig } from '../../../core/totp/parseTotpConfig';
import { getInputValue, listInputs, setInputValue, type FormInput } from './formInputs';

// The form's state is a RecordValues in which text that does not parse is held as typed. Typed
// mistakes and wrong-typed values from a sync merge are then validated in the same way, and an
// input that the user never edits keeps its stored value.

/** Messages by input name, in screen order. */
export type FormErrors = ReadonlyMap<string, string>;

function getValidationError(validate: () => unknown): ValidationError | null {
  try {
    validate();
    return null;
  } catch (error) {
    if (error instanceof ValidationError) return error as ValidationError;
    throw error;
  }
}

/** Sets `input` to the stored form of `text`, or to `text` itself when it does not parse. */
export function applyText(
  values: RecordValues,
  input: FormInput,
  text: string,
  locale: string,
): RecordValues {
  if (input.key === 'totpSecret') return setInputValue(values, input, text.trim());
  const parseText = (): string => parseFieldValue(input, text, locale);
  return setInputValue(values, input, getValidationError(parseText) ? text : parseText());
}

function assertValidInput(values: RecordValues, input: FormInput): void {
  const value = getInputValue(values, input);
  assertFieldLength(value);
  if (input.key === 'title' && value.trim() === '') {
    throw new ValidationError('titleRequired', 'title must not be empty');
  }
  if (value === '') return;
  if (input.key === 'totpSecret') parseTotpConfig(value);
  assertStoredFieldValue(input, value);
  if (input.key === 'paymentAmount' && value.startsWith('-')) {
    throw new ValidationError('negativePayment', 'paymentAmount must not be negative');
  }
  if (input.source === 'property' && input.type === 'amount' && values.currency === null) {
    throw new ValidationError('currencyRequired', `currency must be set with ${input.key}`);
  }
}

export function listErrors(values: RecordValues, locale: string): FormErrors {
  const errors = new Map<string, string>();
  for (const input of listInputs(values)) {
    const error = getValidationError(() => assertValidInput(values, input));
    if (!error) continue;
    // The parser names the cause more exactly than the check of the stored form.
    const parseError = getValidationError(() =>
      parseFieldValue(input, getInputValue(values, input), locale),
    );
    errors.set(input.name, describeValidationError(parseError ?? error));
  }
  return errors;
}

/** The currency follows the country, until an amount is entered in it. */
export function changeCountry(values: RecordValues, country: string | null): RecordValues {
  const hasAmount = listInputs(values).some(
    (input) => input.type === 'amount' && getInputValue(values, input) !== '',
  );
  const countryCurrency = hasAmount || country === null ? null : getDefaultCurrency(country);
  return { ...values, country, currency: countryCurrency ?? values.currency };
}

/** Keeps the intended day of an unchanged due date, which a short month may have clamped. */
export function updateAnchorDay(base: RecordValues, values: RecordValues): RecordValues {
  if (values.dueDate === base.dueDate) return { ...values, anchorDay: base.anchorDay };
  const anchorDay = values.dueDate === null ? null : splitCalendarDate(values.dueDate).day;
  return { ...values, anchorDay };
}
