import Big from 'big.js';
import fc from 'fast-check';

import { runToCompletion } from '../computation';
import type { RecordSummary } from '../records/record';
import { createSummary } from '../records/testing/createSummary';
import { computeNetWorthInSteps } from './computeNetWorth';
import { sumAmounts } from './DecimalSum';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const RATES = {
  table: { base: 'EUR', rates: { USD: '1.10', INR: '92' }, fetchedAt: 0 },
  manualRates: [],
};

const US = { country: 'US', currency: 'USD' };
const GERMANY = { country: 'DE', currency: 'EUR' };
const INDIA = { country: 'IN', currency: 'INR' };

function computeNetWorth(summaries: RecordSummary[], currency: string) {
  return runToCompletion(computeNetWorthInSteps(summaries, RATES, currency));
}

function computeInDollars(records: Partial<RecordSummary>[]) {
  const summaries = records.map((record, index) => createSummary(`${index}`, { ...US, ...record }));
  return computeNetWorth(summaries, 'USD');
}

// The expected figures come from Python's fractions module, rounded to 10 decimal places.
describe('a household in three currencies', () => {
  const household = [
    createSummary('Checking', { ...US, value: '12450.75', isLiquid: true }),
    createSummary('Berlin account', { ...GERMANY, value: '1000', isLiquid: true }),
    createSummary('Pune savings', { ...INDIA, value: '312480.50', isLiquid: true }),
    createSummary('Overdraft', { ...GERMANY, value: '-220.40', isLiquid: true }),
    createSummary('Pension', {
      ...US,
      category: 'retirement',
      value: '154300.10',
      isInvestment: true,
    }),
    createSummary('Fund', {
      ...INDIA,
      category: 'investment',
      value: '1875000',
      isInvestment: true,
    }),
    createSummary('Shares', {
      ...GERMANY,
      category: 'investment',
      value: '20500',
      isInvestment: true,
    }),
    createSummary('Wallet', { ...US, category: 'crypto', value: '4321.09', isInvestment: true }),
    createSummary('House', { ...US, category: 'property', value: '480000' }),
    createSummary('Mortgage', {
      ...US,
      category: 'loan',
      value: '273380',
      isLiability: true,
      paymentAmount: '2310',
      recurrence: 'monthly',
    }),
    createSummary('Card', {
      ...INDIA,
      category: 'creditCard',
      value: '45210.33',
      isLiability: true,
    }),
    createSummary('Life cover', {
      ...US,
      category: 'lifeInsurance',
      paymentAmount: '840',
      recurrence: 'yearly',
    }),
    createSummary('Power', {
      ...US,
      category: 'bill',
      paymentAmount: '142.80',
      recurrence: 'monthly',
    }),
    createSummary('Upkeep', {
      ...INDIA,
      category: 'bill',
      paymentAmount: '36000',
      recurrence: 'yearly',
    }),
    createSummary('Licence', {
      ...GERMANY,
      category: 'bill',
      paymentAmount: '55.08',
      recurrence: 'quarterly',
    }),
    createSummary('Lessons', {
      ...US,
      category: 'bill',
      paymentAmount: '25',
      recurrence: 'weekly',
    }),
    createSummary('Car cover', {
      ...US,
      category: 'autoInsurance',
      paymentAmount: '590',
      recurrence: 'semiannual',
    }),
    createSummary('One-off repair', { ...US, category: 'bill', paymentAmount: '900' }),
  ];
  const netWorth = computeNetWorth(household, 'USD');

  test.each([
    ['owned', '700634.1581521739'],
    ['owed', '273920.5582934783'],
    ['total', '426713.5998586957'],
    ['liquid', '17044.4898913043'],
    ['monthlyBills', '2785.5322318841'],
    ['debtRatio', '0.3909608961'],
    ['liquidityMonths', '6.1189347214'],
  ] as const)('has %s of %s', (figure, expected) => {
    expect(netWorth[figure]?.toFixed(10)).toBe(expected);
  });

  test('has a total for each country, largest first', () => {
    expect(netWorth.countries.map(({ country, amount }) => [country, amount.toFixed(10)])).toEqual([
      ['US', '377691.9400000000'],
      ['IN', '25614.0998586957'],
      ['DE', '23407.5600000000'],
    ]);
  });

  test('allocates investments by category', () => {
    expect(netWorth.allocation).toMatchObject([
      { category: 'retirement', percent: 76 },
      { category: 'investment', percent: 22 },
      { category: 'crypto', percent: 2 },
    ]);
  });

  test('has the equivalent total in rupees', () => {
    expect(computeNetWorth(household, 'INR').total.toFixed(10)).toBe('35688773.8063636364');
  });
});

test('leaves out and lists the records in a currency without a rate', () => {
  const netWorth = computeInDollars([
    { value: '10' },
    { value: '5000', currency: 'ISK', country: 'IS' },
    { paymentAmount: '70', recurrence: 'monthly', currency: 'ISK' },
    { category: 'idCard', currency: 'ISK' },
  ]);
  expect(netWorth.total.toFixed()).toBe('10');
  expect(netWorth.countries).toHaveLength(1);
  expect(netWorth.missingCurrencies).toEqual(['ISK']);
  expect(netWorth.excludedRecords.map(({ id }) => id)).toEqual(['1', '2']);
});

test('has no debt ratio without assets', () => {
  expect(computeInDollars([{ value: '50', isLiability: true }]).debtRatio).toBeNull();
});

test('has no liquidity without bills', () => {
  expect(computeInDollars([{ value: '50', isLiquid: true }]).liquidityMonths).toBeNull();
});

test('never counts a value on a category that has none', () => {
  expect(computeInDollars([{ category: 'healthInsurance', value: '500000' }]).owned.toFixed()).toBe(
    '0',
  );
});

test('never counts a liability as cash or as an investment', () => {
  const debt = { value: '50', isLiability: true, isLiquid: true, isInvestment: true } as const;
  expect(computeInDollars([debt])).toMatchObject({ liquid: Big(0), allocation: [] });
});

describe('for any records', () => {
  const amounts = fc.stringMatching(/^-?(0|[1-9]\d{0,13})(\.\d{1,8})?$/);
  const flags = fc.constantFrom(true as const, undefined);
  const recordLists = fc.array(
    fc.record({
      category: fc.constantFrom('bankAccount', 'investment', 'retirement', 'crypto', 'property'),
      country: fc.constantFrom('US', 'DE', 'IN', undefined),
      currency: fc.constantFrom('USD', 'EUR', 'INR', 'ISK'),
      value: amounts,
      isLiability: flags,
      isInvestment: flags,
    }),
    { maxLength: 40, size: 'max' },
  );

  test('the countries sum to the net worth', () => {
    fc.assert(
      fc.property(recordLists, (records) => {
        const { countries, total } = computeInDollars(records);
        const difference = sumAmounts(countries.map(({ amount }) => amount)).minus(total);
        expect(difference.abs().toNumber()).toBeLessThan(1e-18);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the displayed allocation sums to 100%', () => {
    fc.assert(
      fc.property(recordLists, (records) => {
        const { allocation } = computeInDollars(records);
        fc.pre(allocation.length > 0);
        expect(allocation.reduce((sum, { percent }) => sum + percent, 0)).toBe(100);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('values in one currency add up exactly', () => {
    fc.assert(
      fc.property(fc.array(amounts), (values) => {
        const { total } = computeInDollars(values.map((value) => ({ value })));
        expect(total.toFixed()).toBe(sumAmounts(values.map((value) => Big(value))).toFixed());
      }),
      PROPERTY_OPTIONS,
    );
  });
});
