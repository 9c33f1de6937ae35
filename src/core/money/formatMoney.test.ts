import { formatDecimal, formatMoney, getCurrencySymbol } from './formatMoney';

test.each([
  ['12.345', 'KWD', 'en-US', 'KWD\u00a012.345'],
  ['1500', 'JPY', 'en-US', '¥1,500'],
  ['1234.5', 'EUR', 'de-DE', '1.234,50\u00a0€'],
  ['1234.5', 'EUR', 'es-ES', '1234,50\u00a0€'],
  ['12345678.9', 'INR', 'en-IN', '₹1,23,45,678.90'],
  ['-1234.5', 'GBP', 'en-GB', '-£1,234.50'],
  ['1.005', 'USD', 'en-US', '$1.01'],
  ['-0.001', 'USD', 'en-US', '$0.00'],
  ['12345678901234567890123.45', 'USD', 'en-US', '$12,345,678,901,234,567,890,123.45'],
])('formats %s %s in %s', (amount, currency, locale, expected) => {
  expect(formatMoney(amount, currency, locale)).toBe(expected);
});

test('rounds the whole form to whole units', () => {
  expect(formatMoney('1099.5', 'USD', 'en-US', { form: 'whole' })).toBe('$1,100');
});

test.each([
  ['12', '+$12'],
  ['-12', '-$12'],
  ['0.2', '$0'],
])('signs %s as %s', (amount, expected) => {
  expect(formatMoney(amount, 'USD', 'en-US', { form: 'whole', isSigned: true })).toBe(expected);
});

test.each([
  ['950', '$950'],
  ['298412', '$298k'],
  ['12500', '$12.5k'],
  ['999600', '$1M'],
  ['-1234567', '-$1.23M'],
  ['4200000000000', '$4.2T'],
])('compacts %s to %s', (amount, expected) => {
  expect(formatMoney(amount, 'USD', 'en-US', { form: 'compact' })).toBe(expected);
});

test('compacts rupees to crores in India', () => {
  expect(formatMoney('12500000', 'INR', 'en-IN', { form: 'compact' })).toBe('₹1.25Cr');
});

test('shows a small quantity without an exponent', () => {
  expect(formatDecimal('0.00000042', 'en-US')).toBe('0.00000042');
});

test('rounds a decimal to the given fraction digits', () => {
  expect(formatDecimal(7.25, 'de-DE', 1)).toBe('7,3');
});

test('finds a symbol that follows the amount', () => {
  expect(getCurrencySymbol('EUR', 'fr-FR')).toBe('€');
});
