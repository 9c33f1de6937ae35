import { DATE_PATTERN } from './datePattern';
import type { Reading } from './findings';
import { countDigits } from './lookAlikes';

const IDENTIFIER_PATTERN =
  /^(?:[A-Z]{1,4} )?(?=[A-Za-z/-]*\d)[A-Za-z\d]+(?:[/-][A-Za-z\d]+)*(?: \d{1,6}(?![\w/-]|[.,]\d))*(?![\w*•]|[.,]\d)/;
/** Further groups that hold a digit or a mask, but are not plain short numbers. */
const CONTINUATION_PATTERN = /^(?: [\w*•/-]*(?:[\d*•]|XX)[\w*•/-]*(?![\w*•/-]|[.,]\d))+/;
const MASK_PATTERN = /xxx|[*•]/i;
const YEAR_RANGE_PATTERN = /^20\d{2}[/-](20)?\d{2}$/;
const LOOK_ALIKE_PATTERN = /\d[OoIl]|[Ool]\d|^\d+[SB]\d+$/;
const MIN_DIGIT_COUNT = 3;
/** A longer run of characters is a whole identifier rather than one group of it. */
const MAX_GROUP_LENGTH = 6;

/** The rest of an identifier that `IDENTIFIER_PATTERN` may have cut short, as in "1234 56O7". */
function findContinuation(value: string, remainder: string): string {
  const isGrouped = value.split(' ').every(({ length }) => length <= MAX_GROUP_LENGTH);
  if (!isGrouped || DATE_PATTERN.test(remainder.trimStart())) return '';
  return CONTINUATION_PATTERN.exec(remainder)?.[0] ?? '';
}

/** True where the last group may belong to the next words, as in "12345678 90 days". */
function mayIncludeNextWord(value: string, remainder: string): boolean {
  const groups = value.split(' ');
  const lastGroup = groups.pop();
  if (groups.length === 0) return false;
  return (
    groups.some(({ length }) => length > MAX_GROUP_LENGTH) ||
    DATE_PATTERN.test(`${lastGroup}${remainder}`)
  );
}

/** An identifier has no checksum, so any doubt about a character or its end makes it unverified. */
export function readIdentifier(text: string): { reading: Reading; length: number } | null {
  const start = IDENTIFIER_PATTERN.exec(text)?.[0];
  if (!start) return null;
  const remainder = text.slice(start.length);
  const value = start + findContinuation(start, remainder);
  if (countDigits(value) < MIN_DIGIT_COUNT || MASK_PATTERN.test(value)) return null;
  if (DATE_PATTERN.exec(value)?.[0] === value) return null;
  const isUnreliable =
    value !== start ||
    mayIncludeNextWord(start, remainder) ||
    LOOK_ALIKE_PATTERN.test(value) ||
    YEAR_RANGE_PATTERN.test(value);
  return {
    reading: { status: isUnreliable ? 'unverified' : 'accepted', value },
    length: value.length,
  };
}
