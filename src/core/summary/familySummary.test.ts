import { createFamilySummary } from './familySummary';
import { renderFamilySummary } from './renderFamilySummary';
import { createFilledRecords, createRecord, OPTIONS } from './testing/createRecord';

async function findSections(id, records, options = OPTIONS) {
  const summary = await createFamilySummary(records.map(createRecord), options);
  return summary.filter((section) => section.id === id);
}

async function listTitles(id, records) {
  return (await findSections(id, records)).flatMap(({ entries }) =>
    entries.map(({ title }) => title),
  );
}

test('emergency contacts come before professional ones', async () => {
  const titles = await listTitles('contacts', [
    { category: 'contact', title: 'Accountant', fields: { kind: 'Professional' } },
    { category: 'contact', title: 'Sister', fields: { kind: 'Emergency' } },
  ]);

  expect(titles).toEqual(['Sister', 'Accountant']);
});

test('the will comes first among the originals', async () => {
  const titles = await listTitles('originals', [
    { category: 'idCard', title: 'Passport', fields: { originalLocation: 'Desk' } },
    { category: 'idCard', title: 'Library card' },
    { category: 'legalDocument', title: 'Will', fields: { kind: 'Will' } },
  ]);

  expect(titles).toEqual(['Will', 'Passport']);
});

test('a will without a location says so', async () => {
  const [section] = await findSections('originals', [{ category: 'legalDocument' }]);

  expect(section.entries[0].details).toEqual([
    { label: 'Where the original is kept', text: 'Not recorded' },
  ]);
});

test('a policy shows its cover, not its cash value', async () => {
  const [section] = await findSections('policies', [
    { category: 'lifeInsurance', value: '900', fields: { coverAmount: '500000' } },
  ]);

  expect(section.entries[0].amount).toEqual({ label: 'Cover', text: '$500,000.00' });
});

test('accounts are grouped by country, with those without one last', async () => {
  const sections = await findSections('accounts', [
    { country: null },
    { country: 'US' },
    { country: 'IN' },
    { country: 'IN' },
  ]);

  expect(sections.map(({ country }) => country)).toEqual(['IN', 'US', null]);
});

test('totals are exact and never mix currencies or debts', async () => {
  const [section] = await findSections('accounts', [
    { title: 'A', value: '0.1' },
    { title: 'B', value: '0.2' },
    { title: 'C', value: '5', currency: 'EUR' },
    { category: 'loan', value: '70' },
  ]);

  expect(section.totals).toEqual([
    { label: 'Owned', text: '$0.30 + €5.00' },
    { label: 'Owed', text: '$70.00' },
  ]);
});

test('a premium or an instalment is never listed as a payment to stop', async () => {
  const records = ['subscription', 'lifeInsurance', 'loan'].map((category) => ({
    category,
    title: category,
    paymentAmount: '10',
  }));

  expect(await listTitles('paymentsToStop', records)).toEqual(['subscription']);
  expect(await listTitles('paymentsToKeep', records)).toEqual(['lifeInsurance', 'loan']);
});

test.each([
  ['a subscription without a schedule', { category: 'subscription' }, 1],
  ['a subscription with one renewal date', { category: 'subscription', dueDate: '2027-03-01' }, 1],
  ['a bill without a schedule', { category: 'bill' }, 1],
  ['a one-time bill', { category: 'bill', dueDate: '2027-03-01' }, 0],
])('the payments to stop, given %s', async (_name, record, expectedCount) => {
  const titles = await listTitles('paymentsToStop', [{ ...record, recurrence: 'none' }]);

  expect(titles).toHaveLength(expectedCount);
});

test('records in Trash are left out', async () => {
  expect(await listTitles('accounts', [{ deletedAt: 1 }])).toEqual([]);
});

test('an entry names its profile when there are several', async () => {
  const profiles = [...OPTIONS.profiles, { id: 'ravi', name: 'Ravi' }];
  const records = [{ profileId: 'ravi', fields: { institution: 'Lakeside' } }];

  const [section] = await findSections('accounts', records, { ...OPTIONS, profiles });

  expect(section.entries[0].subtitle).toBe('Lakeside · Ravi');
});

test.each([
  ['12345678', [{ label: 'Account number', text: 'ending 5678' }]],
  ['1234', []],
])('the account number %s shows as %j', async (accountNumber, expectedDetails) => {
  const [section] = await findSections('accounts', [{ fields: { accountNumber } }]);

  expect(section.entries[0].details).toEqual(expectedDetails);
});

test('no secret of any category reaches the summary', async () => {
  const summary = await createFamilySummary(createFilledRecords('SECRET0000', 'plain'), OPTIONS);

  expect(JSON.stringify(summary)).toContain('plain');
  expect(JSON.stringify(summary)).not.toContain('SECRET');
});

test('markup in any field is rendered as text', async () => {
  const summary = await createFamilySummary(createFilledRecords('0', '<img src=x>'), OPTIONS);

  const markup = (await renderFamilySummary(summary)).toString();

  expect(markup).toContain('&lt;img src=x&gt;');
  expect(markup).not.toContain('<img');
});
