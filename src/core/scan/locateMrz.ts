import { convertToDigits, convertToLetters, countDigits, toUpperCaseCode } from './lookAlikes';

/** The parts of a machine-readable zone (ICAO 9303), with look-alikes fixed by position. */
export interface MrzParts {
  format: 'TD1' | 'TD2' | 'TD3';
  /** Such as "P<" or "ID"; empty if its line was not found. */
  documentCode: string;
  /** 9 characters if read correctly; empty if its line was not found. */
  documentNumber: string;
  documentNumberCheckDigit: string;
  /** TD1 only: the optional data, where a number of more than 9 characters continues. */
  documentNumberSuffix: string;
  /** The birth date, sex and expiry date, with both check digits. */
  dates: string;
  nationality: string;
  /** The optional data and the composite check digit. */
  trailer: string;
  /** "SURNAME<<GIVEN<NAMES"; empty if its line was not found. */
  name: string;
  lineIndexes: number[];
}

const MIN_LINE_LENGTH = 18;
const MAX_LINE_LENGTH = 60;
const MAX_TD2_LINE_LENGTH = 39;
const MIN_DATE_DIGIT_COUNT = 9;

const DATES = '[\\dOISB]{7}[MFX<][\\dOISB]{7}';
const STATE = '[A-Z01568<]{3}';
const TD1_NUMBER_PATTERN = new RegExp(`^([ACI1][A-Z<])${STATE}(.{9})([\\dOISB<])(.*)$`);
const TD1_DATA_PATTERN = new RegExp(`^(${DATES})(${STATE})(.*)$`);
/** TD2 and TD3 share their first 28 positions. The number may have lost or gained characters. */
const TD3_DATA_PATTERN = new RegExp(`^(.{7,11})(.)(${STATE})(${DATES})(.*)$`);
const NAME_PATTERN = /^[A-Z]+(<[A-Z]+)*<<[A-Z]+(<[A-Z]+)*/;
/** Runs of fillers are commonly recognised as K, L, C, E or S. */
const MISREAD_FILLERS_PATTERN = /(?<=[A-Z])(<[KLCES]+)+$|<?([KL]{3}|CCC).*$/;

/** Returns an empty string for a line that cannot be part of a zone. */
function normalizeLine(line: string): string {
  const text = toUpperCaseCode(line.replaceAll('«', '<<').replaceAll('‹', '<')).replace(
    /[^A-Z\d<]/g,
    '',
  );
  return text.length >= MIN_LINE_LENGTH && text.length <= MAX_LINE_LENGTH ? text : '';
}

function readName(text: string): string {
  const name = NAME_PATTERN.exec(convertToLetters(text))?.[0] ?? '';
  // A name followed by intact fillers keeps a final initial such as K.
  const isIntact = /^<*$/.test(text.slice(name.length)) && !/[KL]{3}|CCC/.test(name);
  return isIntact ? name : name.replace(MISREAD_FILLERS_PATTERN, '');
}

function convertStateCode(code: string): string {
  return convertToLetters(code).replaceAll('6', 'G');
}

function convertDates(dates: string): string {
  return convertToDigits(dates.slice(0, 7)) + dates.charAt(7) + convertToDigits(dates.slice(8));
}

function findDataLine(lines: string[], pattern: RegExp): number {
  return lines.findIndex((line) => pattern.test(line) && countDigits(line) >= MIN_DATE_DIGIT_COUNT);
}

function findNameLine(lines: string[], nameOffset: number): number {
  return lines.findIndex(
    (line) => countDigits(line) < 4 && readName(line.slice(nameOffset)) !== '',
  );
}

function locateTwoLineZone(lines: string[]): MrzParts | null {
  const dataIndex = findDataLine(lines, TD3_DATA_PATTERN);
  const match = TD3_DATA_PATTERN.exec(lines[dataIndex] ?? '');
  if (!match) return null;
  const [line, documentNumber = '', checkDigit = '', nationality = '', dates = '', trailer = ''] =
    match;
  const nameIndex = findNameLine(lines, 5);
  const nameLine = lines[nameIndex] ?? '';
  return {
    format: line.length > MAX_TD2_LINE_LENGTH ? 'TD3' : 'TD2',
    documentCode: nameLine.slice(0, 2),
    documentNumber,
    documentNumberCheckDigit: convertToDigits(checkDigit),
    documentNumberSuffix: '',
    dates: convertDates(dates),
    nationality: convertStateCode(nationality),
    trailer,
    name: readName(nameLine.slice(5)),
    lineIndexes: [nameIndex, dataIndex],
  };
}

function locateThreeLineZone(lines: string[]): MrzParts | null {
  const dataIndex = findDataLine(lines, TD1_DATA_PATTERN);
  const match = TD1_DATA_PATTERN.exec(lines[dataIndex] ?? '');
  if (!match) return null;
  const [, dates = '', nationality = '', trailer = ''] = match;
  const numberIndex = lines.findIndex(
    (line) =>
      TD1_NUMBER_PATTERN.test(line) &&
      countDigits(line.slice(5, 15)) >= 3 &&
      (line.includes('<') || line.length === 30),
  );
  const [, documentCode = '', documentNumber = '', checkDigit = '', documentNumberSuffix = ''] =
    TD1_NUMBER_PATTERN.exec(lines[numberIndex] ?? '') ?? [];
  const nameIndex = findNameLine(
    lines.map((line, index) => (index === numberIndex ? '' : line)),
    0,
  );
  return {
    format: 'TD1',
    documentCode: convertToLetters(documentCode),
    documentNumber,
    documentNumberCheckDigit: convertToDigits(checkDigit),
    documentNumberSuffix,
    dates: convertDates(dates),
    nationality: convertStateCode(nationality),
    trailer,
    name: readName(lines[nameIndex] ?? ''),
    lineIndexes: [numberIndex, dataIndex, nameIndex],
  };
}

/** Finds each line by its shape, in any order. Recognition rarely preserves the filler count. */
export function locateMrz(recognizedLines: string[]): MrzParts | null {
  const lines = recognizedLines.map(normalizeLine);
  return locateTwoLineZone(lines) ?? locateThreeLineZone(lines);
}
