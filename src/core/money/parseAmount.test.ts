import fc from 'fast-check';

import { catchValidationError } from '../../../tests/support/catchValidationError';
import { formatDecimal, formatMoney } from './formatMoney';
import { parseAmount } from './parseAmount';

const LOCALES = [
  'en-US',
  'en-GB',
  'en-IN',
  'en-AU',
  'de-DE',
  'de-CH',
  'de-AT',
  'fr-FR',
  'es-ES',
  'nl-NL',
  'pt-BR',
  'sv-SE',
  'ja-JP',
  'ar-EG',
  'fa-IR',
  'mr-IN',
  'he-IL',
];

test.each([
  ['1.234,56', '1234.56'],
  ['7,25', '7.25'],
  ['₹1,23,456.78', '123456.78'],
  ['1,234,567', '1234567'],
  ['1.234.567', '1234567'],
  ['1\u202f234,567 €', '1234.567'],
  ['CHF 1’234.50', '1234.5'],
  ['0,123', '0.123'],
  ['1234.567', '1234.567'],
  ['.5', '0.5'],
  ['$.50', '0.5'],
  ['12.', '12'],
  ['007', '7'],
  ['-$1,234.50', '-1234.5'],
  ['$-5', '-5'],
  ['−5', '-5'],
  ['5-', '-5'],
  ['($1,234.50)', '-1234.5'],
  ['-0.00', '0'],
  ['+12', '12'],
  ['Rs.500', '500'],
  ['Rs. 1,50,000/-', '150000'],
  ['12,- €', '12'],
  ['US$ 20', '20'],
  ['20 eur', '20'],
  ['١٢٣٫٤٥', '123.45'],
  ['१२३', '123'],
  ['0.00000042', '0.00000042'],
  ['12345678901234567890.12', '12345678901234567890.12'],
])('reads %s as %s in every locale', (text, expected) => {
  for (const locale of LOCALES) expect(parseAmount(text, locale)).toBe(expected);
});

test.each([
  ['1,234', 'en-US', '1234'],
  ['1,234', 'de-DE', '1.234'],
  ['1.234', 'en-US', '1.234'],
  ['1.234', 'de-DE', '1234'],
])('reads the ambiguous %s in %s as %s', (text, locale, expected) => {
  expect(parseAmount(text, locale)).toBe(expected);
});

test.each([
  '12abc',
  '1.2.3',
  '',
  '-',
  '1,2,3',
  '1,234,56',
  '12 34',
  '1.234.56',
  '1,23.4',
  '1e5',
  '12k',
  '5k€',
  '5€m',
  '$5M',
  '50¢',
  '--5',
  '(5',
  '1-2',
  '1.5.',
  'NaN',
])('rejects "%s"', (text) => {
  expect(catchValidationError(() => parseAmount(text, 'en-US')).code).toBe('invalidAmount');
});

test.each([41, 1_000_000])('rejects a number of %d digits', (digitCount) => {
  expect(catchValidationError(() => parseAmount('9'.repeat(digitCount), 'en-US')).code).toBe(
    'amountTooLong',
  );
});

test('reads back any formatted decimal in any locale', () => {
  const decimals = fc.stringMatching(/^-?([1-9]\d{0,15}(\.\d{0,7}[1-9])?|0\.\d{0,7}[1-9])$/);
  fc.assert(
    fc.property(decimals, fc.constantFrom(...LOCALES), (value, locale) => {
      expect(parseAmount(formatDecimal(value, locale), locale)).toBe(value);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('reads back any formatted amount with its currency symbol', () => {
  const amounts = fc.stringMatching(/^-?[1-9]\d{0,15}(\.\d[1-9])?$/);
  const currencies = fc.constantFrom('USD', 'EUR', 'GBP', 'INR', 'AUD');
  fc.assert(
    fc.property(amounts, currencies, fc.constantFrom(...LOCALES), (amount, currency, locale) => {
      expect(parseAmount(formatMoney(amount, currency, locale), locale)).toBe(amount);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
