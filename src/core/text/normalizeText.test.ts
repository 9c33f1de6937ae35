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
