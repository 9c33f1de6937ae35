import type { CategoryId } from '../../core/records/categories';
import type { RecordValues } from '../../core/records/record';
import { createRecordValues } from '../../core/records/templates';
import { analyzeScan } from '../../core/scan/extractScanFields';
import { listScanFields } from '../../core/scan/scanFields';
import { buildChanges, describeReplacement } from './reviewChanges';
import { assignLine, createReviewItems } from './reviewItems';

function createContext(category: CategoryId, values: Partial<RecordValues> = {}) {
  return {
    values: { ...createRecordValues(category, { currency: 'USD' }), ...values },
    locale: 'en-US',
  };
}

type Context = ReturnType<typeof createContext>;

function scanLines(lines: string[], context: Context) {
  return createReviewItems(analyzeScan(lines, context.values.category).findings, context);
}

function assignLines(lines: string[], key: string, context: Context) {
  const field = listScanFields(context.values.category).find((candidate) => candidate.key === key)!;
  return lines.reduce(
    (items, line) => assignLine(items, line, field, context),
    scanLines([], context),
  );
}

test('an amount brings its currency', () => {
  const context = createContext('bill', { paymentAmount: '10' });
  expect(buildChanges(scanLines(['Total £84.20'], context), context)).toMatchObject({
    paymentAmount: '84.2',
    currency: 'GBP',
  });
});

test('an amount does not change the currency of an amount that stays', () => {
  const context = createContext('loan', { value: '250000' });
  expect(buildChanges(scanLines(['Amount due £84.20'], context), context)).toEqual({
    fields: {},
    currency: 'USD',
  });
});

test('an amount keeps its value in a locale with a decimal comma', () => {
  const context = { ...createContext('bill'), locale: 'de-DE' };
  const changes = buildChanges(scanLines(['Total $1,234.50'], context), context);
  expect(changes?.paymentAmount).toBe('1234.5');
});

test('an existing title and other fields are kept', () => {
  const context = createContext('bill', { title: 'Power', fields: { holder: 'Maya' } });
  expect(buildChanges(scanLines(['Summit Energy'], context), context)).toEqual({
    fields: { holder: 'Maya', institution: 'Summit Energy' },
    currency: 'USD',
  });
});

test('a value that could be misread is left out', () => {
  const context = createContext('bill');
  expect(buildChanges(scanLines(['Account number 1234O678'], context), context)?.fields).toEqual(
    {},
  );
});

test.each([
  ['accountNumber', 'Replaces the current number ending 5678'],
  ['password', 'Replaces the current value'],
])('the replaced secret in %s is not shown', (key, expectedText) => {
  const context = createContext('bill', { fields: { [key]: '12345678' } });
  const [item] = assignLines(['999'], key, context);
  expect(describeReplacement(item!, '999', context)).toBe(expectedText);
});

test.each([
  ['model', 'Make and model: Volvo XC40', 'Volvo XC40'],
  ['registrationNumber', 'Plate AB12 CDE', 'AB12 CDE'],
  ['purchaseDate', 'Sold on 23 March 2021 in Leeds', '2021-03-23'],
  ['purchasePrice', 'Paid in full $18,500.00', '18500'],
])('a tapped line gives %s its value', (key, line, expectedValue) => {
  const context = createContext('vehicle');
  expect(buildChanges(assignLines([line], key, context), context)?.fields).toEqual({
    [key]: expectedValue,
  });
});

test('a tapped line with an ambiguous date needs an answer', () => {
  const context = createContext('vehicle');
  expect(
    buildChanges(assignLines(['Sold 03/04/2021'], 'purchaseDate', context), context),
  ).toBeNull();
});

test('tapped lines are appended to notes', () => {
  const context = createContext('vehicle', { fields: { notes: 'Blue' } });
  const changes = buildChanges(assignLines(['Two keys', 'Tow bar'], 'notes', context), context);
  expect(changes?.fields).toEqual({ notes: 'Blue\nTwo keys\nTow bar' });
});
