const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
// Latin, Greek and Cyrillic accents only: the vowel signs of Indic scripts distinguish words.
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\u061c\ufeff]/g;

/** Characters that Unicode does not decompose into a base letter and an accent. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes the zero-width and directional marks that text copied from other apps carries. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '');
}

function foldNonAscii(text: string): string {
  return removeInvisibleCharacters(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character);
}

/** Folds case, accents and white space, for search and comparison. */
export function normalizeText(text: string): string {
  const foldedText = NON_ASCII_PATTERN.test(text) ? foldNonAscii(text) : text.toLowerCase();
  // Single spaces do not match, so most text is not copied.
  return foldedText.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}
