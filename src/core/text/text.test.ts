import { html } from './escapeHtml';
import { formatCount } from './formatCount';
import { formatFileSize } from './formatFileSize';
import { normalizeText } from './normalizeText';

test.each([
  ['  Société\n GÉNÉRALE ', 'societe generale'],
  ['Straße', 'strasse'],
  ['Łódź', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['Mum’s\u00a0will\u200b', "mum's will"],
  ['ＨＳＢＣ', 'hsbc'],
  ['बीमा', 'बीमा'],
])('normalises %j to %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test('html escapes interpolated text', () => {
  expect(String(html`<b>${`<i a="1" b='2'>&`}</b>`)).toBe(
    '<b>&lt;i a=&quot;1&quot; b=&#39;2&#39;&gt;&amp;</b>',
  );
});

test('html inserts nested templates without escaping them again', () => {
  const items = ['a&b', 0].map((item) => html`<i>${item}</i>`);
  expect(String(html`<b>${items}${null}${false}</b>`)).toBe('<b><i>a&amp;b</i><i>0</i></b>');
});

test.each([
  [0, '0 records'],
  [1, '1 record'],
  [50_000, '50,000 records'],
])('counts %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'record')).toBe(expected);
});

test.each([
  [512, '512 bytes'],
  [2_440_000, '2.4 MB'],
  [999_900, '1 MB'],
  [100_000_000, '100 MB'],
])('shows %d bytes as "%s"', (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});
