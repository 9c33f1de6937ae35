import { createReading, type Reading } from './findings';
import type { MrzParts } from './locateMrz';
import { convertToDigits } from './lookAlikes';
import { DOCUMENT_NUMBER_LENGTH, hasFailed, parseZone } from './parseZone';

// One check digit passes 1 in 10 numbers that have two misread characters, and the composite digit
// uses the same weights. A pass therefore also needs a legible zone or the printed number.

/** The leading characters of a document number, which are often letters. */
const SERIES_LENGTH = 2;
const MIN_SHARED_CHARACTER_COUNT = 5;
/** Issuers avoid these letters among digits, so two misreads have probably cancelled out. */
const ISOLATED_LOOK_ALIKE_PATTERN = /\d[OISB]+(\d|$)/;

/** Equal for numbers that differ only by look-alikes, including those that the check misses. */
function foldNumber(number: string): string {
  return convertToDigits(number)
    .replaceAll('L', '1')
    .replaceAll('G', '6')
    .replace(/[K<]+$/, '');
}

/** The number as read and its few repairs, since each candidate adds a chance of a false pass. */
function listRepairs(number: string): string[] {
  const repairedNumber =
    number.slice(0, SERIES_LENGTH).replaceAll('O', '0') +
    convertToDigits(number.slice(SERIES_LENGTH));
  // The first two weights sum to 10, so the check cannot distinguish "BB" from "88".
  const digitSeriesNumber = repairedNumber.replace(/^([ISB])\1/, convertToDigits);
  // K has the value of a filler, and is its most common misread.
  return [number, repairedNumber, digitSeriesNumber].flatMap((text) => [
    text,
    text.replace(/[K<]+$/, ''),
  ]);
}

function isSimilar(word: string, number: string): boolean {
  const foldedNumber = foldNumber(number);
  const sharedCharacters = [...foldNumber(word)].filter(
    (character, index) => character === foldedNumber[index],
  );
  return (
    word.length <= DOCUMENT_NUMBER_LENGTH && sharedCharacters.length >= MIN_SHARED_CHARACTER_COUNT
  );
}

function listPassingValues(parts: MrzParts, candidates: string[]): string[] {
  return [...new Set(candidates)].flatMap((candidate) => {
    const result = parseZone(parts, candidate);
    const value = result.documentNumber ?? '';
    const isPlausible = /^[A-Z\d]+$/.test(value) && !ISOLATED_LOOK_ALIKE_PATTERN.test(value);
    return isPlausible && !hasFailed(result, 'documentNumberCheckDigit') ? value : [];
  });
}

/** Fillers that were recognised as letters indicate an image in which other characters failed too. */
function isZoneLegible({ documentNumberSuffix, trailer }: MrzParts): boolean {
  return (
    /^[A-Z\d]*<*$/.test(documentNumberSuffix) &&
    /^[A-Z\d]*<*[\dOISB<]{1,2}$/.test(trailer) &&
    !/[KLCE]{3}/.test(documentNumberSuffix + trailer)
  );
}

function isConfirmed(parts: MrzParts, value: string, printedWords: string[]): boolean {
  if (printedWords.includes(value) && !/[OI]\d/.test(value.slice(1))) return true;
  // An inserted character makes a number look like one that continues in the optional data.
  const isContinued = parts.documentNumberCheckDigit === '<';
  const hasUnreliableContinuation =
    isContinued &&
    (value.length <= DOCUMENT_NUMBER_LENGTH ||
      hasFailed(parseZone(parts, value), 'compositeCheckDigit'));
  return isZoneLegible(parts) && !hasUnreliableContinuation;
}

/** `printedWords` are the words on the page, outside the zone, that could be the number. */
export function readDocumentNumber(parts: MrzParts, printedWords: string[]): Reading {
  const { documentNumber } = parts;
  const text = documentNumber.replaceAll('<', '');
  if (documentNumber.length !== DOCUMENT_NUMBER_LENGTH)
    return { status: 'unverified', value: text };

  const similarWords = printedWords.filter((word) => isSimilar(word, documentNumber));
  const values = listPassingValues(parts, [...listRepairs(documentNumber), ...similarWords]);
  if (values.length === 0) return { status: 'unverified', value: text };

  // The printed number decides only whether the zone ends in K or in a filler.
  const printedValues = values.filter((value) => printedWords.includes(value));
  const differsOnlyInLength = new Set(values.map((value) => value.replace(/K+$/, ''))).size === 1;
  const reading = createReading(
    differsOnlyInLength && printedValues[0] ? printedValues : values,
    text,
  );
  if (reading.status !== 'accepted') return reading;

  const { value } = reading;
  const matchesZone =
    foldNumber(value.slice(0, DOCUMENT_NUMBER_LENGTH)) === foldNumber(documentNumber);
  return matchesZone && isConfirmed(parts, value, printedWords)
    ? reading
    : { status: 'unverified', value };
}
