import type { Finding } from './findings';
import { VALUE_READERS } from './valueReaders';

/** Values that their shape identifies. Each key is also the name of its reader. */
const SHAPE_PATTERNS = [
  ['ifsc', /\b[A-Z]{4}[0O]\d{6}\b/],
  ['email', /[\w.+-]{1,64}@/],
  ['url', /\b(www\.|https?:\/\/)/i],
] as const;

const ORGANISATION_PATTERN =
  /(bank|\b(banco|banque|sparkasse|credit union|building society|insurance|assurance|mutual|health(care)?|life|blue (cross|shield)|energy|electric(ity)?|power|gas|water|utilities|telecom|mobile|wireless|broadband|council|stadtwerke|financial|ltd|limited|plc|inc|llc|gmbh))\b/i;
const DOCUMENT_WORD_PATTERN =
  /\b(your|you|our|we|dear|please|thank|bill|invoice|statement|details|charges?|usage|used|supply|summary|account|policy|certificate|card|plan|number)\b/i;
const ADDRESS_PATTERN = / (house|road|rd|street|st|lane|avenue|ave|drive|way|court|close)\.?,?$/i;
const NAME_PATTERN = /^[A-ZÀ-Þ][A-Za-zÀ-ÿ&.,'’ -]{2,49}$/;
const DOCUMENT_TITLE_PATTERN = / (bill|invoice|statement)$/i;
const MAX_NAME_WORD_COUNT = 6;

function findByShape(line: string, lineIndex: number): Finding[] {
  return SHAPE_PATTERNS.flatMap(([key, pattern]) => {
    const index = line.search(pattern);
    const match = index === -1 ? null : VALUE_READERS[key](line.slice(index));
    return match ? [{ key, reading: match.reading, lineIndexes: [lineIndex] }] : [];
  });
}

function compactName(text: string): string {
  return text.toLowerCase().replace(/[^a-z]/g, '');
}

/** A line that names a kind of organisation, or that the page's web address repeats. */
export function findInstitution(lines: string[]): Finding[] {
  const domains = new Set(lines.map((line) => /www\.([a-z-]+)\./i.exec(line)?.[1]?.toLowerCase()));
  const names = lines.map((line) => line.replace(DOCUMENT_TITLE_PATTERN, ''));
  const lineIndex = names.findIndex(
    (name) =>
      NAME_PATTERN.test(name) &&
      name.split(' ').length <= MAX_NAME_WORD_COUNT &&
      !DOCUMENT_WORD_PATTERN.test(name) &&
      !ADDRESS_PATTERN.test(name) &&
      (domains.has(compactName(name)) || isOrganisationName(name)),
  );
  const value = names[lineIndex];
  if (value === undefined) return [];
  return [{ key: 'institution', reading: { status: 'accepted', value }, lineIndexes: [lineIndex] }];
}

/** False for a heading such as "Health Insurance", which has only generic words. */
function isOrganisationName(name: string): boolean {
  const remainder = name.replace(new RegExp(ORGANISATION_PATTERN, 'gi'), '');
  return remainder !== name && compactName(remainder).length >= 2;
}

export function findUnlabelledValues(lines: string[]): Finding[] {
  return lines.flatMap(findByShape);
}
