import type { CategoryId } from '../records/categories';
import type { FieldDefinition } from '../records/templates/types';
import type { CalendarDate } from '../schedule/types';
import { normalizeDigits } from '../text/normalizeDigits';
import { findCardDetails, findCardNumbers } from './findCardDetails';
import { findIbans } from './findIbans';
import { markUnverified, selectFinding, type Finding } from './findings';
import { findLabelledValues, type LabelledValue } from './findLabelledValues';
import { findMrzFields, markUnconfirmedValues } from './findMrzFields';
import { findInstitution, findUnlabelledValues } from './findUnlabelledValues';
import { listScanFields } from './scanFields';

// A dense page has about 100 lines of 120 characters. The limits bound the work on any input.
export const MAX_LINE_COUNT = 400;
export const MAX_LINE_LENGTH = 300;

const PAST_DATE_KEYS = ['birthDate', 'issueDate'];
const CARD_WORD_PATTERN = /\b(visa|master ?card|maestro|rupay|debit|card|thru)\b/i;

export interface ScanOptions {
  /** Disambiguates a symbol that currencies share, such as "$". */
  defaultCurrency?: string;
  /** Determines the century of a birth date, which otherwise precedes the document's expiry. */
  today?: CalendarDate;
}

export interface ScanResult {
  /** At most one for each field, in the order of `listScanFields`. */
  findings: Finding[];
  /** The distinct lines that gave no finding. */
  unusedLines: string[];
}

/** Drops an overlong line whole, since cutting it could cut a number. */
function normalizeLines(lines: string[]): string[] {
  return lines
    .flatMap((line) => line.split('\n'))
    .filter((line) => line.length <= MAX_LINE_LENGTH && /[\p{L}\p{N}]/u.test(line))
    .slice(0, MAX_LINE_COUNT)
    .map((line) => normalizeDigits(line).replace(/\s+/g, ' ').trim());
}

/** Blanks the lines that `findings` came from, and keeps every index. */
function omitLines(lines: string[], findings: Pick<Finding, 'lineIndexes'>[]): string[] {
  const usedIndexes = new Set(findings.flatMap(({ lineIndexes }) => lineIndexes));
  return lines.map((line, index) => (usedIndexes.has(index) ? '' : line));
}

function assignFields(values: LabelledValue[], fields: FieldDefinition[]): Finding[] {
  return values.flatMap(({ rule, reading, currency, lineIndexes }) => {
    const key = rule.keys.find((ruleKey) =>
      fields.some((field) => field.key === ruleKey && field.type === rule.type),
    );
    return key ? [{ key, reading, currency, lineIndexes }] : [];
  });
}

/** A two-digit year can put a date of birth or of issue in the wrong century. */
function checkPastDate(finding: Finding, today: CalendarDate | undefined): Finding {
  const { key, reading } = finding;
  if (!today || !PAST_DATE_KEYS.includes(key) || reading.status !== 'accepted') return finding;
  if (reading.value <= today) return finding;
  return { ...finding, reading: markUnverified(reading) };
}

/** Interprets recognised text for a record of `category`, including what needs the user. */
export function analyzeScan(
  recognizedLines: string[],
  category: CategoryId,
  { defaultCurrency, today }: ScanOptions = {},
): ScanResult {
  const lines = normalizeLines(recognizedLines);
  const fields = listScanFields(category);

  const mrzFindings = category === 'idCard' ? findMrzFields(lines, today) : [];
  const printedLines = omitLines(lines, mrzFindings);
  const ibans = findIbans(printedLines);
  const labelledValues = findLabelledValues(printedLines, defaultCurrency);
  const unlabelledLines = omitLines(printedLines, [...ibans, ...labelledValues]);

  // A bank's account and reference numbers can have a card number's length.
  const cardNumbers =
    category === 'creditCard'
      ? findCardNumbers(omitLines(lines, ibans))
      : findCardNumbers(lines.some((line) => CARD_WORD_PATTERN.test(line)) ? unlabelledLines : []);
  const institutions = category === 'idCard' ? [] : findInstitution(unlabelledLines);

  const listLabelledFindings = (isFallback: boolean): Finding[] => {
    const values = labelledValues.filter(({ rule }) => rule.isFallback === isFallback);
    return markUnconfirmedValues(assignFields(values, fields), lines);
  };

  const sourcesByPrecedence = [
    [...mrzFindings, ...ibans, ...cardNumbers],
    listLabelledFindings(false),
    listLabelledFindings(true),
    [...institutions, ...findUnlabelledValues(printedLines)],
    category === 'creditCard' ? findCardDetails(omitLines(lines, institutions), cardNumbers) : [],
  ];
  const findings = fields
    .flatMap(({ key }) => selectFinding(key, sourcesByPrecedence) ?? [])
    .map((finding) => checkPastDate(finding, today));
  return { findings, unusedLines: [...new Set(omitLines(lines, findings))].filter(Boolean) };
}

/**
 * Returns the values that are safe to fill, in stored form, by field key. Besides the template's
 * keys there are `value`, `paymentAmount` and `dueDate`, and `currency` where an amount shows one.
 */
export function extractScanFields(lines: string[], category: CategoryId): Record<string, string> {
  const values: Record<string, string> = {};
  for (const { key, reading, currency } of analyzeScan(lines, category).findings) {
    // A record has one currency, so an amount in a second one is not safe to fill.
    const isOtherCurrency = currency !== undefined && currency !== (values.currency ?? currency);
    if (reading.status !== 'accepted' || isOtherCurrency) continue;
    values[key] = reading.value;
    if (currency) values.currency = currency;
  }
  return values;
}
