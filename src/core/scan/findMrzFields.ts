import { parse, states, type FieldName, type ParseResult } from 'mrz';

import { isCalendarDate } from '../schedule/calendarDate';
import type { CalendarDate } from '../schedule/types';
import { createReading, type Finding, type Reading } from './findings';
import { locateMrz, type MrzParts } from './locateMrz';
import { convertToDigits } from './lookAlikes';

const DOCUMENT_NUMBER_LENGTH = 9;
/** The leading characters of a document number, which are often letters. */
const SERIES_LENGTH = 2;
const TRAILER_LENGTHS = { TD1: 12, TD2: 8, TD3: 16 };
const FIRST_EXPIRY_YEAR_IN_1900S = 70;
const COUNTRY_NAMES: Partial<Record<string, string>> = states;

function fitLine(text: string, length: number): string {
  return text.padEnd(length, '<').slice(0, length);
}

/** Rebuilds lines of the exact length that `parse` requires. */
function parseZone(parts: MrzParts, documentNumber: string): ParseResult {
  const { format, dates, nationality, trailer, name } = parts;
  const number =
    fitLine(documentNumber, DOCUMENT_NUMBER_LENGTH) + fitLine(parts.documentNumberCheckDigit, 1);
  if (format === 'TD1') {
    const lines = [
      `I<<<<${number}${parts.documentNumberSuffix}`,
      dates + nationality + trailer,
      name,
    ];
    return parse(lines.map((line) => fitLine(line, 30)));
  }
  const lines = [`P<<<<${name}`, number + nationality + dates + trailer];
  return parse(lines.map((line) => fitLine(line, format === 'TD2' ? 36 : 44)));
}

function hasFailed({ details }: ParseResult, field: FieldName): boolean {
  return details.some((detail) => detail.field === field && !detail.valid);
}

/** Equal for numbers that differ only by look-alikes, including the two that pass the check. */
function foldNumber(number: string): string {
  return convertToDigits(number)
    .replaceAll('L', '1')
    .replaceAll('G', '6')
    .replace(/[K<]+$/, '');
}

/**
 * One check digit passes 1 wrong candidate in 10, so the candidates are few: the text as read, one
 * repair, and the number printed elsewhere on the page. A final K has the value of a filler.
 */
function listNumberCandidates(number: string, printedWords: string[]): string[] {
  const repairedNumber =
    number.slice(0, SERIES_LENGTH).replaceAll('O', '0') +
    convertToDigits(number.slice(SERIES_LENGTH));
  const printedNumbers = printedWords.filter((word) => foldNumber(word) === foldNumber(number));
  const candidates = [number, repairedNumber].flatMap((text) => [text, text.replace(/[K<]+$/, '')]);
  return [...new Set([...candidates, ...printedNumbers])];
}

function readDocumentNumber(parts: MrzParts, printedWords: string[]): Reading {
  const text = parts.documentNumber.replaceAll('<', '');
  if (parts.documentNumber.length !== DOCUMENT_NUMBER_LENGTH) {
    return { status: 'unverified', value: text };
  }
  const values = listNumberCandidates(parts.documentNumber, printedWords).flatMap((candidate) => {
    const result = parseZone(parts, candidate);
    const value = result.documentNumber ?? '';
    return hasFailed(result, 'documentNumberCheckDigit') || !/^[A-Z\d]+$/.test(value) ? [] : value;
  });
  if (values.length === 0) return { status: 'unverified', value: text };
  // The page decides the length, where the zone could end in K or in a filler.
  const printedValues = values.filter((value) => printedWords.includes(value));
  const differsOnlyInLength = new Set(values.map((value) => value.replace(/K+$/, ''))).size === 1;
  return createReading(differsOnlyInLength && printedValues[0] ? printedValues : values, text);
}

function readDate(digits: string, century: number, hasPassedCheck: boolean): Reading {
  const value = `${century}${digits.slice(0, 2)}-${digits.slice(2, 4)}-${digits.slice(4, 6)}`;
  if (!isCalendarDate(value)) return { status: 'invalid', text: value };
  return { status: hasPassedCheck ? 'accepted' : 'unverified', value };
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
  const result = parseZone(
    parts,
    number.status === 'accepted' ? number.value : parts.documentNumber,
  );
  const birthDigits = parts.dates.slice(0, 6);
  const expiryDigits = parts.dates.slice(8, 14);
  const expiryCentury = Number(expiryDigits.slice(0, 2)) < FIRST_EXPIRY_YEAR_IN_1900S ? 20 : 19;
  const latestBirthDigits = today?.replaceAll('-', '') ?? `${expiryCentury}${expiryDigits}`;
  const birthCentury = `20${birthDigits}` <= latestBirthDigits ? 20 : 19;

  const birthDate = readDate(birthDigits, birthCentury, !hasFailed(result, 'birthDateCheckDigit'));
  // Digits directly after the expiry would hide a lost or doubled digit within it.
  const mayBeShifted =
    parts.format !== 'TD1' && /^\d/.test(parts.trailer) && hasFailed(result, 'compositeCheckDigit');
  const hasValidExpiry = !mayBeShifted && !hasFailed(result, 'expirationDateCheckDigit');
  const expiryDate = readDate(expiryDigits, expiryCentury, hasValidExpiry);

  // A lone pass among failures, or three passes with a failed composite, is likely to be chance.
  const passCount = [number, birthDate, expiryDate].filter(
    ({ status }) => status === 'accepted' || status === 'ambiguous',
  ).length;
  const isDoubtful =
    passCount === 1 ||
    (passCount === 3 && number.status === 'accepted' && failsCompositeCheck(parts, result));
  const applyDoubt = (reading: Reading): Reading =>
    isDoubtful && reading.status === 'accepted' ? { ...reading, status: 'unverified' } : reading;

  const readings = Object.entries({
    ...(parts.documentNumber !== '' && { documentNumber: number }),
    birthDate,
    expiryDate,
  });
  return readings.map(([key, reading]) => [key, applyDoubt(reading)]);
}

function getDocumentKind(documentCode: string): string | undefined {
  if (documentCode.startsWith('P')) return 'Passport';
  if (/^(V.|[AI]R)$/.test(documentCode)) return 'Visa or residence permit';
  return /^I[D<]$/.test(documentCode) ? 'National ID' : undefined;
}

function readUncheckedFields(parts: MrzParts): [key: string, reading: Reading][] {
  const { firstName, lastName } = parseZone(parts, parts.documentNumber).fields;
  const values = {
    holder: [firstName, lastName].filter(Boolean).join(' '),
    nationality: COUNTRY_NAMES[parts.nationality.replaceAll('<', '')],
    kind: getDocumentKind(parts.documentCode),
  };
  return Object.entries(values).flatMap(([key, value]) =>
    value ? [[key, { status: 'accepted', value }]] : [],
  );
}

/** Reads a TD1, TD2 or TD3 machine-readable zone. `today` decides the century of a birth date. */
export function findMrzFields(lines: string[], today?: CalendarDate): Finding[] {
  const parts = locateMrz(lines);
  if (!parts) return [];
  const { lineIndexes } = parts;
  const printedWords = lines.flatMap((line, index) =>
    lineIndexes.includes(index) ? [] : (line.match(/\b[A-Z\d]{6,9}\b/g) ?? []),
  );
  return [...readCheckedFields(parts, printedWords, today), ...readUncheckedFields(parts)].map(
    ([key, reading]) => ({ key, reading, lineIndexes }),
  );
}
