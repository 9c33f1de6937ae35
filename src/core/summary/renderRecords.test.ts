import { renderRecords } from './renderRecords';
import { createFilledRecords, createRecord, OPTIONS } from './testing/createRecord';

async function renderMarkup(records, includesSecrets) {
  return (await renderRecords(records, { ...OPTIONS, includesSecrets })).toString();
}

test('without includesSecrets, no secret of any category is rendered', async () => {
  const markup = await renderMarkup(createFilledRecords('SECR0000', 'plain'), false);

  expect(markup).toContain('ending 0000');
  expect(markup).not.toContain('SECR');
});

test('with includesSecrets, nothing is hidden', async () => {
  const markup = await renderMarkup(createFilledRecords('SECR0000', 'plain'), true);

  expect(markup).toContain('SECR0000');
  expect(markup).not.toMatch(/Hidden|ending 0000/);
});

test('a secret keeps its surrounding spaces', async () => {
  const record = createRecord({ category: 'digitalAccount', fields: { password: ' a b ' } });

  expect(await renderMarkup([record], true)).toContain('> a b </dd>');
});

test('markup in any field is rendered as text', async () => {
  const markup = await renderMarkup(createFilledRecords('<img src=x>', '<img src=x>'), true);

  expect(markup).toContain('&lt;img src=x&gt;');
  expect(markup).not.toContain('<img');
});

test('categories follow the order of the app', async () => {
  const records = [createRecord({ category: 'loan' }), createRecord({ category: 'bankAccount' })];

  const markup = await renderMarkup(records, false);

  expect(markup.match(/(?<=<h2>).*(?=<\/h2>)/g)).toEqual(['Bank accounts', 'Loans']);
});

test('a record in Trash is marked', async () => {
  expect(await renderMarkup([createRecord({ deletedAt: 1 })], false)).toContain('In Trash');
});
