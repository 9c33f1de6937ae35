import { tryParse } from '../errors';
import { parseCardNumber } from '../records/validation/bankNumbers';
import { parseMonthYear } from '../schedule/parseDate';
import { createReading, type Finding, type Reading } from './findings';
import { convertToDigits, countDigits, DIGIT_LIKE } from './lookAlikes';

/** The first match applies. The fixed lengths catch a lost digit, which Luhn passes 1 time in 10. */
const NETWORKS = [
  { name: 'Visa', pattern: /^4\d{15}$/ },
  { name: 'Mastercard', pattern: /^(5[1-5]|2[2-7])\d{14}$/ },
  { name: 'American Express', pattern: /^3[47]\d{13}$/ },
  { name: 'Diners Club', pattern: /^3[0689]\d{12}$/ },
  { name: 'JCB', pattern: /^35\d{14}$/ },
  { name: 'Discover', pattern: /^(6011|64[4-9]\d)\d{12}$/ },
  { name: 'UnionPay', pattern: /^62(\d{14}|\d{17})$/ },
  // Maestro, RuPay and Discover share these ranges.
  { name: null, pattern: /^(5[06-8]|6\d|8[12])\d{14}$/ },
];

const MIN_NUMBER_LENGTH = 13;
const MAX_NUMBER_LENGTH = 20;
/** More letters than this indicate an image too poor to trust a single check digit. */
const MAX_REPAIR_COUNT = 4;

const NUMBER_PATTERN = new RegExp(
  `(?:^|[^\\w/+])(${DIGIT_LIKE}{2,}(?:[ -]${DIGIT_LIKE}{2,})*)(?![\\w/])`,
  'g',
);
const GROUPS_ONLY_PATTERN = /^\d{4}( \d{4})?$/;
const MONTH_YEAR_PATTERN = new RegExp(
  `(?:^|[^\\d/])(${DIGIT_LIKE}{2}) ?/ ?((?:20)?${DIGIT_LIKE}{2})(?![\\w/])`,
  'g',
);
const START_LABEL_PATTERN = /from|since|issued/i;
const END_LABEL_PATTERN = /thru|exp|until|end|upto/i;
const NAME_PATTERN = /^[A-ZÀ-Þ][A-ZÀ-Þ.'-]*( [A-ZÀ-Þ][A-ZÀ-Þ.'-]*){1,4}$/;
const NON_NAME_WORD_PATTERN =
  /\b(VISA|MASTER ?CARD|EXPRESS|DISCOVER|RUPAY|DINERS|BANK|CREDIT|DEBIT|CARD|VALID|THRU|FROM|EXPIRES|MEMBER|SINCE|MONTH|YEAR|PLATINUM|TITANIUM|CLASSIC|WORLD|TRAVEL\w*|MILES|POINTS|SAPPHIRE|RESERVE|UNLIMITED|PREMIER|PREMIUM|CORPORATE|PREPAID|CONTACTLESS|INTERNATIONAL|SIGNATURE|INFINITE|ELITE|REWARDS?|PREFERRED|BUSINESS|CASH ?BACK|CAPITAL|FARGO|ONLY|TRANSFERABLE|AUTHORI[SZ]ED|SERVICE|CODE|NAME)\b/;

function readCardNumber(text: string): Reading {
  const digits = convertToDigits(text);
  const value = tryParse(() => parseCardNumber(digits));
  if (value === null) return { status: 'invalid', text: digits };
  const isTrusted =
    text.length - countDigits(text) <= MAX_REPAIR_COUNT &&
    NETWORKS.some(({ pattern }) => pattern.test(value));
  return { status: isTrusted ? 'accepted' : 'unverified', value };
}

function findNumbersInLine(line: string, lineIndex: number): Finding[] {
  return [...line.matchAll(NUMBER_PATTERN)]
    .map(([, groups = '']) => groups.replace(/[ -]/g, ''))
    .filter((text) => text.length >= MIN_NUMBER_LENGTH && text.length <= MAX_NUMBER_LENGTH)
    .filter((text) => countDigits(text) > text.length / 2)
    .map((text) => ({
      key: 'cardNumber',
      reading: readCardNumber(text),
      lineIndexes: [lineIndex],
    }));
}

/** Luhn gives the same result for any order of 4-digit groups, so a stacked number is unverified. */
function findStackedNumber(lines: string[]): Finding[] {
  const lineIndexes = lines.flatMap((line, index) => (GROUPS_ONLY_PATTERN.test(line) ? index : []));
  const text = lineIndexes.map((index) => lines[index]?.replace(' ', '')).join('');
  const value = text.length === 16 ? tryParse(() => parseCardNumber(text)) : null;
  if (value === null) return [];
  return [{ key: 'cardNumber', reading: { status: 'unverified', value }, lineIndexes }];
}

export function findCardNumbers(lines: string[]): Finding[] {
  const findings = lines.flatMap(findNumbersInLine);
  return findings.length > 0 ? findings : findStackedNumber(lines);
}

function findNetwork({ reading, lineIndexes }: Finding): Finding[] {
  if (reading.status !== 'accepted') return [];
  const name = NETWORKS.find(({ pattern }) => pattern.test(reading.value))?.name;
  return name
    ? [{ key: 'network', reading: { status: 'accepted', value: name }, lineIndexes }]
    : [];
}

/** The latest month on the card, since the others are its start and membership dates. */
function findExpiry(lines: string[]): Finding[] {
  const months = lines.flatMap((line, lineIndex) =>
    [...line.matchAll(MONTH_YEAR_PATTERN)].flatMap(([, month, year]) => {
      const value = tryParse(() => parseMonthYear(convertToDigits(`${month}/${year}`)));
      return value === null ? [] : [{ value, lineIndex }];
    }),
  );
  const [latest] = months.sort((left, right) => (left.value < right.value ? 1 : -1));
  if (!latest) return [];
  const line = lines[latest.lineIndex] ?? '';
  const hasStartLabelNearby =
    START_LABEL_PATTERN.test(lines[latest.lineIndex - 1] ?? '') ||
    lines.some((text) => /valid from/i.test(text));
  const mayBeStart =
    months.length === 1 &&
    (START_LABEL_PATTERN.test(line) || (!END_LABEL_PATTERN.test(line) && hasStartLabelNearby));
  const reading: Reading = { status: mayBeStart ? 'unverified' : 'accepted', value: latest.value };
  return [{ key: 'expiryDate', reading, lineIndexes: [latest.lineIndex] }];
}

function findHolders(lines: string[]): Finding[] {
  return lines.flatMap((line, lineIndex) => {
    const isName =
      NAME_PATTERN.test(line) && /[A-Z]{3}/.test(line) && !NON_NAME_WORD_PATTERN.test(line);
    const reading = createReading([line], line);
    return isName ? [{ key: 'holder', reading, lineIndexes: [lineIndex] }] : [];
  });
}

/** The network, expiry and name of a payment card, none of which has a dependable label. */
export function findCardDetails(lines: string[], cardNumbers: Finding[]): Finding[] {
  const expiries = findExpiry(lines);
  const isCard = cardNumbers.length > 0 || expiries.length > 0;
  return [...cardNumbers.flatMap(findNetwork), ...expiries, ...(isCard ? findHolders(lines) : [])];
}
