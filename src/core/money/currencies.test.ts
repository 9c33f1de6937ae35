import { COUNTRIES, getCountryName, getDefaultCurrency } from './countries';
import { CURRENCIES, getCurrencyName, isCurrencyCode } from './currencies';

const ACTIVE_CODES = CURRENCIES.map(({ code }) => code);

test.each(['XCG', 'ZWG', 'SLE'])('offers the recent currency %s', (code) => {
  expect(ACTIVE_CODES).toContain(code);
});

test.each(['ANG', 'BGN', 'HRK', 'ZWL', 'XXX'])('does not offer %s', (code) => {
  expect(ACTIVE_CODES).not.toContain(code);
});

test('still recognises a withdrawn currency that a record holds', () => {
  expect(isCurrencyCode('BGN')).toBe(true);
  expect(getCurrencyName('BGN')).toBe('Bulgarian Lev');
});

test.each([
  ['BG', 'Bulgaria', 'EUR'],
  ['IN', 'India', 'INR'],
  ['SX', 'Sint Maarten', 'XCG'],
])('%s is %s and defaults to %s', (code, name, currency) => {
  expect([getCountryName(code), getDefaultCurrency(code)]).toEqual([name, currency]);
});

test('every default currency is active', () => {
  expect(COUNTRIES.filter(({ currency }) => currency && !ACTIVE_CODES.includes(currency))).toEqual(
    [],
  );
});
