import Big from 'big.js';

import { computeTrend } from './computeTrend';
import { createConverter } from './converter';
import type { Snapshot } from './snapshots';

const TODAYS_RATES = {
  table: { base: 'EUR', rates: { USD: '1.25', GBP: '0.5', ISK: '125' }, fetchedAt: 0 },
  manualRates: [],
};
const CURRENT = { date: '2027-03-15', amount: Big(999) };

/** On every past day the euro stood at 2 dollars. */
function createSnapshot(date: string, subtotals: Record<string, string>): Snapshot {
  return { date, totals: { subtotals, currency: 'USD', prices: { USD: '1', EUR: '2' } } };
}

function computeAmounts(snapshotLists: Snapshot[][], currency = 'USD') {
  const points = computeTrend(snapshotLists, createConverter(TODAYS_RATES, currency), CURRENT);
  return points.map(({ amount }) => amount.toNumber());
}

test('is only the current value without snapshots', () => {
  expect(computeAmounts([[]])).toEqual([999]);
});

test('repeats the day before for a missing day', () => {
  const snapshots = [
    createSnapshot('2027-03-14', { USD: '20' }),
    createSnapshot('2027-03-11', { USD: '10' }),
  ];
  expect(computeAmounts([snapshots])).toEqual([10, 10, 10, 20, 999]);
});

test('adds up the profiles', () => {
  const lists = [
    [createSnapshot('2027-03-13', { USD: '10' })],
    [createSnapshot('2027-03-14', { USD: '5' })],
  ];
  expect(computeAmounts(lists)).toEqual([10, 15, 999]);
});

test.each([
  ['USD', 300],
  ['EUR', 150],
])('converts to %s at that day’s rates', (currency, expected) => {
  const snapshot = createSnapshot('2027-03-14', { USD: '100', EUR: '100' });
  expect(computeAmounts([[snapshot]], currency)[0]).toBe(expected);
});

test('uses today’s rate for a preferred currency that the snapshot lacks', () => {
  const snapshot = createSnapshot('2027-03-14', { USD: '100', EUR: '100' });
  expect(computeAmounts([[snapshot]], 'GBP')[0]).toBe(120);
});

test('does not show a rate that was set later as a gain', () => {
  expect(computeAmounts([[createSnapshot('2027-03-14', { ISK: '1000' })]])[0]).toBe(10);
});

test('covers at most 12 months, in weekly points', () => {
  const snapshots = [createSnapshot('2020-01-01', { USD: '10' })];
  const points = computeTrend([snapshots], createConverter(TODAYS_RATES, 'USD'), CURRENT);
  expect(points).toHaveLength(53);
  expect(points[0]).toEqual({ date: '2026-03-15', amount: Big(10) });
});
