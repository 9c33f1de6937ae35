import type { DomainError, ErrorDetails } from '../../errors';
import { formatCount } from '../../text/formatCount';
import { formatFileSize } from '../../text/formatFileSize';

type Message = string | ((details: ErrorDetails) => string);

const FALLBACK_MESSAGE = 'This can’t be read. Check it and try again.';

function describeLength(subject: string, unit: string): (details: ErrorDetails) => string {
  return ({ expectedLength, actualLength }) =>
    `${subject} has ${expectedLength} ${unit}. This has ${actualLength}.`;
}

function describeLimit(subject: string, noun: string): Message {
  return ({ limit }) => `${subject} can have up to ${formatCount(Number(limit), noun)}.`;
}

const MESSAGES: Record<string, Message> = {
  titleRequired: 'Give this record a name.',
  invalidCategory: 'Choose a category from the list.',
  invalidCountry: 'Choose a country from the list.',
  invalidCurrency: 'Choose a currency from the list.',
  currencyRequired: 'Choose the currency of this amount.',
  invalidField: FALLBACK_MESSAGE,

  fieldTooLong: describeLimit('A field', 'character'),
  tooManyCustomFields: describeLimit('A record', 'custom field'),
  tooManyTags: describeLimit('A record', 'tag'),
  recordTooLarge: ({ limit }) =>
    `A record can hold up to ${formatFileSize(Number(limit))} of text. Attach long text as a file.`,

  invalidAmount: 'Enter a number in digits, with at most one decimal point or comma.',
  negativePayment: 'Enter the payment without a minus sign.',
  amountTooLong: describeLimit('A number', 'digit'),
  invalidDate: 'Enter a day, month and year, such as 31 Jan 2027.',
  nonexistentDate: 'That date isn’t in the calendar. Check the day and month.',
  ambiguousDate:
    'The day and month could be either way round. Write the month by name, such as 3 Apr 2027.',
  ambiguousYear: 'Write the year with all four digits.',
  invalidMonthYear: 'Enter a month and year, such as 08/29.',
  invalidRecurrence: 'Choose how often this repeats.',
  notRecurring: 'This doesn’t repeat, so it has no next due date.',
  invalidReminderOffset: ({ limit }) => `A reminder can be from 0 to ${limit} days ahead.`,

  ibanCountry:
    'An IBAN starts with the two letters of a country that uses IBANs, such as GB or DE.',
  ibanLength: (details) =>
    describeLength(
      details.country === 'GB' ? 'A UK IBAN' : `An IBAN that starts with ${details.country}`,
      'characters',
    )(details),
  ibanFormat:
    'This IBAN has a letter or digit where its country allows none. Check for O and 0, or I and 1.',
  ibanChecksum: 'This IBAN’s check digits don’t match. Look for a mistyped character.',
  bicLength: ({ actualLength }) => `A BIC has 8 or 11 characters. This has ${actualLength}.`,
  bicFormat: 'A BIC starts with 4 letters for the bank and 2 for the country, such as NWBKGB2L.',
  ifscLength: describeLength('An IFSC', 'characters'),
  ifscFormat: 'An IFSC is 4 letters, a zero, then 6 letters or digits, such as SBIN0001234.',
  sortCodeLength: describeLength('A sort code', 'digits'),
  bsbLength: describeLength('A BSB', 'digits'),
  routingNumberLength: describeLength('A routing number', 'digits'),
  routingNumberChecksum: 'This isn’t a valid routing number. Look for a mistyped digit.',
  cardNumberLength: ({ minLength, maxLength, actualLength }) =>
    `A card number has ${minLength} to ${maxLength} digits. This has ${actualLength}.`,
  cardNumberChecksum: 'This isn’t a valid card number. Look for a mistyped digit.',
  digitsOnly: 'Use digits only.',
  roundedNumber: 'The spreadsheet rounded this number, so its last digits are missing.',

  invalidEmail: 'Enter an email address, such as name@example.com.',
  invalidPhone: 'Enter one phone number, such as +44 20 7946 0123.',
  invalidUrl: 'Enter a web address, such as example.com.',

  totpSecretMissing: 'This has no setup key in it. Copy the key or scan the QR code again.',
  totpSecretInvalid: 'A setup key has only the letters A to Z and the digits 2 to 7.',
  totpSecretTooShort:
    'This is too short for a setup key. Enter the long key that the site shows, not a 6-digit code.',
  totpQrCodeInvalid: 'This QR code isn’t for two-factor setup.',
  totpUriInvalid: 'This link isn’t for two-factor setup. Use the setup key or its QR code.',
  totpKindUnsupported: ({ kind }) =>
    `${kind} keys aren’t supported. Kinfolio makes standard time-based (TOTP) codes.`,
  totpMigrationUnsupported:
    'This is a Google Authenticator export, which isn’t supported. Use each site’s own setup key or QR code.',
  totpAlgorithmUnsupported: 'This key uses an algorithm that isn’t supported. SHA-1 and SHA-2 are.',
  totpDigitsInvalid: ({ min, max }) =>
    `This key asks for a code length outside ${min} to ${max} digits.`,
  totpPeriodInvalid: ({ min, max }) =>
    `This key asks for a code that lasts outside ${min} to ${max} seconds.`,

  passwordLengthInvalid: ({ min, max }) => `Choose a length from ${min} to ${max}.`,
  characterSetRequired: 'Choose at least one kind of character.',
};

/** The user-facing message of a `ValidationError`. */
export function describeValidationError({
  code,
  details,
}: Pick<DomainError, 'code' | 'details'>): string {
  const message = MESSAGES[code] ?? FALLBACK_MESSAGE;
  return typeof message === 'string' ? message : message(details);
}
