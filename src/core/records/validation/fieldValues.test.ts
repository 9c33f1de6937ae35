import { catchValidationError } from '../../../../tests/support/catchValidationError';
import { formatFieldValue } from './formatFieldValue';
import { assertStoredFieldValue, parseFieldValue } from './parseFieldValue';

const STORED_AND_DISPLAYED_VALUES = [
  ['amount', '1234.5', '£1,234.50'],
  ['amount', '12.345', '£12.35'],
  ['decimal', '0.00000042', '0.00000042'],
  ['date', '2027-03-04', '4 March 2027'],
  ['monthYear', '2029-08', '08/29'],
  ['monthYear', '1999-08', '08/1999'],
  ['iban', 'GB82WEST12345698765432', 'GB82 WEST 1234 5698 7654 32'],
  ['cardNumber', '4242424242424242', '4242 4242 4242 4242'],
  ['cardNumber', '378282246310005', '3782 822463 10005'],
  ['sortCode', '040004', '04-00-04'],
  ['bsb', '062000', '062-000'],
  ['identifier', '00123', '00123'],
];

function createField(type, options = {}) {
  return { key: 'field', label: 'Field', type, ...options };
}

test.each(STORED_AND_DISPLAYED_VALUES)('displays the %s %s as %s', (type, value, expected) => {
  expect(formatFieldValue(createField(type), value, { locale: 'en-GB', currency: 'GBP' })).toBe(
    expected,
  );
});

test.each(STORED_AND_DISPLAYED_VALUES)('reads back the edit form of the %s %s', (type, value) => {
  for (const locale of ['en-US', 'en-IN', 'de-DE', 'fr-FR', 'ja-JP', 'ar-EG']) {
    for (const currency of ['USD', 'KWD', 'JPY', null]) {
      const text = formatFieldValue(createField(type), value, { locale, currency, form: 'edit' });
      expect(parseFieldValue(createField(type), text, locale)).toBe(value);
    }
  }
});

test('stores a secret exactly as typed', () => {
  expect(parseFieldValue(createField('password', { isSecret: true }), ' pw ', 'en-US')).toBe(
    ' pw ',
  );
});

test('compacts a secret that has a checksum', () => {
  expect(
    parseFieldValue(createField('cardNumber', { isSecret: true }), '4242 4242 4242 4242', 'en-US'),
  ).toBe('4242424242424242');
});

test('treats blank text as no value', () => {
  expect(parseFieldValue(createField('iban'), '  ', 'en-US')).toBe('');
});

test('accepts a percent sign after a decimal', () => {
  expect(parseFieldValue(createField('decimal'), '4,25 %', 'de-DE')).toBe('4.25');
});

test.each([
  ['savings', 'Savings'],
  ['Girokonto', 'Girokonto'],
])('stores the choice %s as %s', (text, expected) => {
  expect(parseFieldValue(createField('choice', { choices: ['Savings'] }), text, 'en-US')).toBe(
    expected,
  );
});

test('displays a value of another type unchanged', () => {
  expect(formatFieldValue(createField('date'), '2029-08', { locale: 'en-US' })).toBe('2029-08');
});

test('rejects a valid value that is not in its stored form', () => {
  expect(
    catchValidationError(() => assertStoredFieldValue(createField('sortCode'), '04-00-04')).code,
  ).toBe('invalidField');
});
