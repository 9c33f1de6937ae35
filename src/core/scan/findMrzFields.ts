import { states, type ParseResult } from 'mrz';

import { isCalendarDate } from '../schedule/calendarDate';
import type { CalendarDate } from '../schedule/types';
import { getAcceptedValue, markUnverified, type Finding, type Reading } from './findings';
import { locateMrz, type MrzParts } from './locateMrz';
import { DOCUMENT_NUMBER_LENGTH, hasFailed, parseZone } from './parseZone';
import { readDocumentNumber } from './readDocumentNumber';

const CHECKED_KEYS = ['documentNumber', 'birthDate', 'expiryDate'];
const TRAILER_LENGTHS = { TD1: 12, TD2: 8, TD3: 16 };
const FIRST_EXPIRY_YEAR_IN_1900S = 70;
const FALLBACK_LATEST_BIRTH_DATE = '2039-12-31';
const COUNTRY_NAMES: Partial<Record<string, string>> = states;

function readDate(digits: string, century: number, hasPassedCheck: boolean): Reading {
  const value = `${century}${digits.slice(0, 2)}-${digits.slice(2, 4)}-${digits.slice(4, 6)}`;
  if (!isCalendarDate(value)) return { status: 'invalid', text: value };
  return { status: hasPassedCheck ? 'accepted' : 'unverified', value };
}

function readExpiryDate(parts: MrzParts, result: ParseResult): Reading {
  const digits = parts.dates.slice(8, 14);
  // What follows the expiry shows whether a digit was lost or doubled within it.
  const isEndUnclear =
    parts.format === 'TD1' ? hasFailed(result, 'nationality') : /^\d/.test(parts.trailer);
  const passesComposite =
    parts.trailer.length === TRAILER_LENGTHS[parts.format] &&
    !hasFailed(result, 'compositeCheckDigit');
  const mayBeShifted = isEndUnclear && !passesComposite;
  const century = Number(digits.slice(0, 2)) < FIRST_EXPIRY_YEAR_IN_1900S ? 20 : 19;
  return readDate(digits, century, !mayBeShifted && !hasFailed(result, 'expirationDateCheckDigit'));
}

function readBirthDate(
  parts: MrzParts,
  result: ParseResult,
  latestDate: CalendarDate | null,
): Reading {
  const digits = parts.dates.slice(0, 6);
  const latestDigits = (latestDate ?? FALLBACK_LATEST_BIRTH_DATE).replaceAll('-', '');
  const century = `20${digits}` <= latestDigits ? 20 : 19;
  const isCenturyKnown = latestDate !== null || century === 19;
  // A lost or doubled digit within the date changes the apparent length of the number before it.
  const mayBeShifted =
    parts.format !== 'TD1' && parts.documentNumber.length !== DOCUMENT_NUMBER_LENGTH;
  const isTrusted = isCenturyKnown && !mayBeShifted && !hasFailed(result, 'birthDateCheckDigit');
  return readDate(digits, century, isTrusted);
}

/** The composite digit is evidence only when the optional data before it was read intact. */
function failsCompositeCheck(parts: MrzParts, result: ParseResult): boolean {
  return (
    parts.trailer.length === TRAILER_LENGTHS[parts.format] &&
    /^[\d<]*\d$/.test(parts.documentNumberSuffix + parts.trailer) &&
    !parts.documentCode.startsWith('V') &&
    !hasFailed(result, 'personalNumberCheckDigit') &&
    hasFailed(result, 'compositeCheckDigit')
  );
}

function readCheckedFields(
  parts: MrzParts,
  printedWords: string[],
  today: CalendarDate | undefined,
): [key: string, reading: Reading][] {
  const number = readDocumentNumber(parts, printedWords);
  const result = parseZone(parts, getAcceptedValue(number) ?? parts.documentNumber);
  const expiryDate = readExpiryDate(parts, result);
  const birthDate = readBirthDate(parts, result, today ?? getAcceptedValue(expiryDate));

  // A lone pass among failures, or three passes with a failed composite, is likely to be chance.
  const passCount = [number, birthDate, expiryDate].filter(
    ({ status }) => status === 'accepted' || status === 'ambiguous',
  ).length;
  const isUnreliable =
    passCount === 1 ||
    (passCount === 3 && number.status === 'accepted' && failsCompositeCheck(parts, result));

  const readings = Object.entries({
    ...(parts.documentNumber !== '' && { documentNumber: number }),
    birthDate,
    expiryDate,
  });
  return readings.map(([key, reading]) => [key, isUnreliable ? markUnverified(reading) : reading]);
}

function getDocumentKind(documentCode: string): string | undefined {
  if (documentCode.startsWith('P')) return 'Passport';
  if (/^(V.|[AI]R)$/.test(documentCode)) return 'Visa or residence permit';
  return /^I[D<]$/.test(documentCode) ? 'National ID' : undefined;
}

/** True for "ANNAKMARIA" on a page that prints "ANNA": the K is a misread filler. */
function hasMisreadFiller(name: string, printedNames: string[]): boolean {
  return name
    .split(' ')
    .filter((word) => !printedNames.includes(word))
    .some((word) => word.split('K').some((part) => printedNames.includes(part)));
}

function readUncheckedFields(
  parts: MrzParts,
  printedNames: string[],
): [key: string, reading: Reading][] {
  const { firstName, lastName } = parseZone(parts, parts.documentNumber).fields;
  const values = {
    holder: [firstName, lastName].filter(Boolean).join(' '),
    nationality: COUNTRY_NAMES[parts.nationality.replaceAll('<', '')],
    kind: getDocumentKind(parts.documentCode),
  };
  return Object.entries(values).flatMap(([key, value]) => {
    if (!value) return [];
    const isUnreliable = key === 'holder' && hasMisreadFiller(value, printedNames);
    return [[key, { status: isUnreliable ? 'unverified' : 'accepted', value }]];
  });
}

/** Reads a TD1, TD2 or TD3 machine-readable zone. `today` decides the century of a birth date. */
export function findMrzFields(lines: string[], today?: CalendarDate): Finding[] {
  const parts = locateMrz(lines);
  if (!parts) return [];
  const { lineIndexes } = parts;
  const printedText = lines.filter((_, index) => !lineIndexes.includes(index)).join(' ');
  const printedWords = printedText.match(/\b[A-Z\d]{6,14}\b/g) ?? [];
  const printedNames = printedText.toUpperCase().match(/\b[A-Z]{3,}\b/g) ?? [];
  return [
    ...readCheckedFields(parts, printedWords, today),
    ...readUncheckedFields(parts, printedNames),
  ].map(([key, reading]) => ({ key, reading, lineIndexes }));
}

/** On a document with a zone, a printed value that the zone could not confirm is unverified. */
export function markUnconfirmedValues(printedFindings: Finding[], lines: string[]): Finding[] {
  if (!lines.some((line) => /<<|«/.test(line))) return printedFindings;
  return printedFindings.map((finding) =>
    CHECKED_KEYS.includes(finding.key)
      ? { ...finding, reading: markUnverified(finding.reading) }
      : finding,
  );
}
