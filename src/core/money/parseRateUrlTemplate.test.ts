import { findRateUrlHost, parseRateUrlTemplate } from './parseRateUrlTemplate';

test.each([
  [' https://rates.example.com/latest/{base}\n', 'https://rates.example.com/latest/{base}'],
  ['HTTPS://example.com:8443?from={BASE}', 'HTTPS://example.com:8443?from={BASE}'],
  ['  ', null],
])('%j is read as %j', (text, expectedTemplate) => {
  expect(parseRateUrlTemplate(text)).toBe(expectedTemplate);
});

test.each([
  ['http://example.com', 'rateUrlNotHttps'],
  ['example.com/latest', 'rateUrlNotHttps'],
  ['https://', 'rateUrlInvalid'],
  ['https://example.com/latest rates', 'rateUrlInvalid'],
  ['https://user:secret@example.com', 'rateUrlInvalid'],
  ['https://example.com/{key}/{base}', 'rateUrlPlaceholder'],
])('%j is refused with %s', (text, code) => {
  expect(() => parseRateUrlTemplate(text)).toThrow(expect.objectContaining({ code }));
});

test('an address over 2,000 characters is refused', () => {
  expect(() => parseRateUrlTemplate(`https://example.com/${'a'.repeat(2000)}`)).toThrow(
    expect.objectContaining({ code: 'rateUrlTooLong' }),
  );
});

test('the host omits an API key in the query', () => {
  expect(findRateUrlHost('https://Rates.example.com?key=secret')).toBe('rates.example.com');
});
