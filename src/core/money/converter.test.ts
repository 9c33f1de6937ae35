import { createConverter, type ManualRate } from './converter';

const TABLE = { base: 'EUR', rates: { USD: '1.10', GBP: '0.88', INR: '92' }, fetchedAt: 500 };

/** 1 `currency` equals `referenceAmount` of `referenceCurrency`. */
function createRate(
  currency: string,
  referenceAmount: string,
  referenceCurrency: string,
  updatedAt = 900,
) {
  return { currency, amount: '1', referenceCurrency, referenceAmount, updatedAt };
}

function convertAmount(
  amount: string,
  source: string,
  target: string,
  manualRates: ManualRate[] = [],
) {
  return createConverter({ table: TABLE, manualRates }, target).convert(amount, source)?.toFixed();
}

test.each([
  ['1000', 'EUR', 'USD', '1100'],
  ['1100', 'USD', 'EUR', '1000'],
  ['88', 'GBP', 'USD', '110'],
  ['0.46', 'INR', 'USD', '0.0055'],
  ['9876543210987.65', 'EUR', 'USD', '10864197532086.415'],
])('converts %s %s to %s through the base', (amount, source, target, expected) => {
  expect(convertAmount(amount, source, target)).toBe(expected);
});

test('returns null for a currency without a rate', () => {
  expect(createConverter({ table: TABLE, manualRates: [] }, 'USD').convert('5', 'ISK')).toBeNull();
});

test('needs no rate for the target currency', () => {
  const converter = createConverter({ table: null, manualRates: [] }, 'ISK');
  expect(converter.convert('5', 'ISK')?.toFixed()).toBe('5');
});

describe('a manual rate', () => {
  test('overrides the fetched rate', () => {
    expect(convertAmount('10', 'GBP', 'USD', [createRate('GBP', '2', 'USD')])).toBe('20');
  });

  test('for the base leaves the other currencies unchanged', () => {
    expect(convertAmount('88', 'GBP', 'USD', [createRate('EUR', '2', 'USD')])).toBe('110');
  });

  test('still applies under another preferred currency', () => {
    expect(convertAmount('110', 'ISK', 'EUR', [createRate('ISK', '0.01', 'USD')])).toBe('1');
  });

  test('links its own currency to the table once that is the preferred one', () => {
    expect(convertAmount('1', 'EUR', 'ISK', [createRate('ISK', '0.01', 'USD')])).toBe('110');
  });

  test('links a preferred currency that the table lacks', () => {
    expect(convertAmount('1.1', 'USD', 'ISK', [createRate('EUR', '150', 'ISK')])).toBe('150');
  });

  test('gives the same result for a table in another base', () => {
    const table = { base: 'USD', rates: { GBP: '0.8' }, fetchedAt: 500 };
    const manualRates = [createRate('ISK', '0.01', 'USD')];
    expect(createConverter({ table, manualRates }, 'GBP').convert('100', 'ISK')?.toFixed()).toBe(
      convertAmount('100', 'ISK', 'GBP', manualRates),
    );
  });

  test('chains with another one without a table', () => {
    const manualRates = [createRate('EUR', '1.2', 'USD'), createRate('GBP', '1.5', 'USD')];
    const converter = createConverter({ table: null, manualRates }, 'EUR');
    expect(converter.convert('100', 'GBP')?.toFixed()).toBe('125');
  });

  test('is superseded by a newer one for the same pair', () => {
    const manualRates = [createRate('EUR', '2', 'USD', 1), createRate('USD', '0.25', 'EUR', 2)];
    expect(convertAmount('1', 'EUR', 'USD', manualRates)).toBe('4');
  });

  test('is superseded by a newer direct one when it is part of an indirect chain', () => {
    const manualRates = [
      createRate('GBP', '3', 'USD', 1),
      createRate('GBP', '2', 'EUR', 2),
      createRate('USD', '0.5', 'EUR', 3),
    ];
    expect(convertAmount('1', 'GBP', 'EUR', manualRates)).toBe('2');
  });
});

test('dates a rate by the oldest rate that it derives from', () => {
  const manualRates = [createRate('ISK', '0.01', 'USD', 900)];
  expect(createConverter({ table: TABLE, manualRates }, 'EUR').getRate('ISK')?.updatedAt).toBe(500);
});
