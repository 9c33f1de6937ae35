import { html } from './escapeHtml';

test('html escapes interpolated text', () => {
  expect(String(html`<b>${`<i a="1" b='2'>&`}</b>`)).toBe(
    '<b>&lt;i a=&quot;1&quot; b=&#39;2&#39;&gt;&amp;</b>',
  );
});

test('html inserts nested templates without escaping them again', () => {
  const items = ['a&b', 0].map((item) => html`<i>${item}</i>`);
  expect(String(html`<b>${items}${null}${false}</b>`)).toBe('<b><i>a&amp;b</i><i>0</i></b>');
});
