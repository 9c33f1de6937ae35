import fc from 'fast-check';

import { hasErrorCode } from '../errors';
import { parseRateResponse } from './parseRateResponse';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

function parseBody(body: unknown, base = 'EUR') {
  return parseRateResponse(JSON.stringify(body), base);
}

function expectValidTableOrRejection(text: string) {
  let rates;
  try {
    rates = parseRateResponse(text, 'EUR');
  } catch (error) {
    expect(hasErrorCode(error, 'rateResponseInvalid')).toBe(true);
    return;
  }
  for (const [currency, rate] of Object.entries(rates)) {
    expect(`${currency} ${rate}`).toMatch(/^[A-Z]{3} \d+(\.\d+)?$/);
    expect(Number(rate)).toBeGreaterThan(0);
  }
}

test('reads {base, rates} and omits the base itself', () => {
  expect(parseBody({ base: 'EUR', rates: { EUR: 1, USD: 1.1, JPY: '165.00' } })).toEqual({
    USD: '1.1',
    JPY: '165',
  });
});

test('reads an array of {base, quote, rate}', () => {
  expect(parseBody([{ base: 'EUR', quote: 'INR', rate: 92.125 }])).toEqual({ INR: '92.125' });
});

test('writes a small rate without an exponent', () => {
  expect(parseBody({ base: 'EUR', rates: { XAU: 4.2e-7 } })).toEqual({ XAU: '0.00000042' });
});

test('accepts lower-case codes', () => {
  expect(parseBody({ base: 'eur', rates: { usd: 1.1 } })).toEqual({ USD: '1.1' });
});

test('skips tokens that are not currencies', () => {
  const rates = { USD: 1.1, usdt: 1.1, '1inch': 0 };
  expect(parseBody({ base: 'EUR', rates })).toEqual({ USD: '1.1' });
});

test('converts a table in another base', () => {
  expect(parseBody({ base: 'EUR', rates: { USD: 1.25, GBP: 0.85 } }, 'USD')).toEqual({
    EUR: '0.8',
    GBP: '0.68',
  });
});

test.each([0, -1, '0', '1,1', '', '0x10', null, true, [1], 1e300])(
  'rejects the whole table for the rate %j',
  (rate) => {
    expect(() => parseBody({ base: 'EUR', rates: { USD: 1.1, GBP: rate } })).toThrow(
      'The rate for GBP',
    );
  },
);

test.each([
  ['is empty', { base: 'EUR', rates: {} }],
  ['is empty', []],
  ['no currency other', { base: 'EUR', rates: { EUR: 1 } }],
  ['must be strings', { rates: { USD: 1.1 } }],
  ['no rate for base', { base: 'USD', rates: { GBP: 0.8 } }],
  ['The body must be', { error: 'Invalid API key' }],
  ['The body must be', null],
  ['two different rates', { base: 'EUR', rates: { EUR: 2, USD: 1.1 } }],
  ['two different rates', [1.1, 1.2].map((rate) => ({ base: 'EUR', quote: 'USD', rate }))],
  ['Every base', ['EUR', 'GBP'].map((base) => ({ base, quote: 'USD', rate: 1.1 }))],
])('rejects with "%s": %j', (expectedMessage, body) => {
  expect(() => parseBody(body)).toThrow(expectedMessage);
});

test('random text gives a valid table or a validation error', () => {
  const tableArbitrary = fc
    .dictionary(
      fc.constantFrom('USD', 'gbp', '__proto__', ''),
      fc.oneof(fc.double(), fc.jsonValue()),
    )
    .map((rates) => JSON.stringify({ base: 'EUR', rates }));
  const textArbitrary = fc.oneof(fc.string(), fc.json(), tableArbitrary);
  fc.assert(fc.property(textArbitrary, expectValidTableOrRejection), PROPERTY_OPTIONS);
});

test('a mutated body gives a valid table or a validation error', () => {
  const bodyArbitrary = fc.constantFrom(
    '{"base":"EUR","rates":{"USD":1.1,"JPY":"165"}}',
    '[{"base":"USD","quote":"EUR","rate":9e-1},{"base":"USD","quote":"GBP","rate":0.8}]',
  );
  fc.assert(
    fc.property(
      bodyArbitrary,
      fc.nat(80),
      fc.nat(3),
      fc.string({ maxLength: 3 }),
      (body, index, deleteCount, insertion) =>
        expectValidTableOrRejection(
          body.slice(0, index) + insertion + body.slice(index + deleteCount),
        ),
    ),
    PROPERTY_OPTIONS,
  );
});
