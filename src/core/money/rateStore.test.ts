import { createTestVault, reopenTestVault } from '../../../tests/support/createTestVault';
import { DAY_MS } from '../durations';
import {
  clearManualRate,
  isRateStale,
  listManualRates,
  readRates,
  readRateTable,
  refreshRates,
  refreshRatesIfDue,
  setManualRate,
} from './rateStore';

const EURO_RATE = {
  currency: 'EUR',
  amount: '1',
  referenceCurrency: 'USD',
  referenceAmount: '1.25',
};

async function createVaultWithRates() {
  const testVault = await createTestVault();
  await refreshRates(testVault.vault, null);
  return { ...testVault, table: await readRateTable(testVault.vault) };
}

test('fetched and manual rates survive a restart', async () => {
  const { services, session } = await createVaultWithRates();
  await setManualRate(session, EURO_RATE);
  const { vault } = await reopenTestVault(services);
  expect(await readRates(vault)).toMatchObject({
    table: { rates: { USD: '1.10' } },
    manualRates: [EURO_RATE],
  });
});

test('the request does not depend on the preferred currency', async () => {
  const { services, vault } = await createTestVault({ preferredCurrency: 'INR' });
  await refreshRates(vault, null);
  expect(services.rateSource.requests).toEqual([{ base: 'USD', urlTemplate: null }]);
});

test.each([
  ['is unreachable', { isReachable: false }],
  ['sends an empty table', { rates: {} }],
  ['sends a zero rate', { rates: { USD: '2', GBP: '0' } }],
  ['sends a negative rate', { rates: { USD: '-1' } }],
  ['sends text', { rates: { USD: 'n/a' } }],
])('a source that %s keeps the stored rates', async (_name, sourceState) => {
  const { services, vault, table } = await createVaultWithRates();
  Object.assign(services.rateSource, sourceState);
  await expect(refreshRates(vault, null)).rejects.toThrow();
  expect(await readRateTable(vault)).toEqual(table);
});

test.each([
  [DAY_MS - 1, 1],
  [DAY_MS, 2],
  [-1, 2],
])('a table aged %d ms leads to %d requests in all', async (ageMs, expectedCount) => {
  const { services, vault } = await createVaultWithRates();
  services.clock.setTime(services.clock.getTimeMs() + ageMs);
  await refreshRatesIfDue(vault, null);
  expect(services.rateSource.requests).toHaveLength(expectedCount);
});

test('nothing is requested without a URL', async () => {
  const { services, vault } = await createTestVault();
  services.rateSource.hasDefaultUrl = false;
  await refreshRatesIfDue(vault, null);
  expect(services.rateSource.requests).toEqual([]);
});

test('a rate is stale only after 7 days', () => {
  expect([7 * DAY_MS, 7 * DAY_MS + 1].map((nowMs) => isRateStale(0, nowMs))).toEqual([false, true]);
});

describe('a manual rate', () => {
  test('is left alone by a refresh', async () => {
    const { session, vault } = await createTestVault();
    await setManualRate(session, EURO_RATE);
    await refreshRates(vault, null);
    expect(listManualRates(vault)).toMatchObject([EURO_RATE]);
  });

  test('replaces the earlier one for its currency', async () => {
    const { session, vault } = await createTestVault();
    await setManualRate(session, EURO_RATE);
    await setManualRate(session, { ...EURO_RATE, referenceCurrency: 'GBP' });
    expect(listManualRates(vault)).toMatchObject([{ referenceCurrency: 'GBP' }]);
  });

  test('can be cleared', async () => {
    const { session, vault } = await createTestVault();
    await setManualRate(session, EURO_RATE);
    await clearManualRate(session, 'EUR');
    expect(listManualRates(vault)).toEqual([]);
  });

  test.each([
    [{ referenceAmount: '0' }, 'rateNotPositive'],
    [{ amount: '-2' }, 'rateNotPositive'],
    [{ amount: 'abc' }, 'rateNotPositive'],
    [{ amount: '0.00000000000001' }, 'rateOutOfRange'],
    [{ currency: 'USD' }, 'invalidCurrency'],
    [{ currency: 'ZZZ' }, 'invalidCurrency'],
  ])('with %j is refused as %s', async (overrides, code) => {
    const { session } = await createTestVault();
    await expect(setManualRate(session, { ...EURO_RATE, ...overrides })).rejects.toMatchObject({
      code,
    });
  });

  test('is refused in read-only mode', async () => {
    const { services } = await createTestVault();
    services.device.isRooted = true;
    const session = await reopenTestVault(services);
    await expect(setManualRate(session, EURO_RATE)).rejects.toMatchObject({ code: 'readOnly' });
  });
});
