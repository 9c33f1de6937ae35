import { countrySpecs } from 'ibantools';

import { tryParse } from '../errors';
import { parseIban } from '../records/validation/bankNumbers';
import { createReading, type Finding, type Reading } from './findings';
import {
  convertToDigits,
  convertToLetters,
  countDigits,
  DIGIT_LIKE,
  toUpperCaseCode,
} from './lookAlikes';

const START_PATTERN = new RegExp(`\\b[A-Za-z0158]{2} ?${DIGIT_LIKE}{2}`, 'g');
const MIN_DIGIT_COUNT = 8;
const MAX_COUNT_PER_LINE = 3;
/** A text whose length differs from its country's by more is not reported as a misread IBAN. */
const MAX_LENGTH_ERROR = 3;

/** The character class of each position, such as "A-Z" or "0-9", from the country's pattern. */
function listCharacterClasses(accountPattern: string): string[] {
  const accountClasses = [...accountPattern.matchAll(/\[([^\]]+)\](?:\{(\d+)\})?/g)].flatMap(
    ([, characterClass = '', count = '1']) => Array<string>(Number(count)).fill(characterClass),
  );
  return ['A-Z', 'A-Z', '0-9', '0-9', ...accountClasses];
}

/**
 * Tries two candidates: positions that allow both letters and digits are kept, or all become
 * digits. Each further candidate would add a 1 in 97 chance of passing a misread IBAN.
 */
function readIban(text: string, accountPattern: string): Reading {
  const characterClasses = listCharacterClasses(accountPattern);
  const convertText = (convertFreeCharacter: (character: string) => string): string =>
    [...text]
      .map((character, index) => {
        if (characterClasses[index] === 'A-Z') return convertToLetters(character);
        if (characterClasses[index] === '0-9') return convertToDigits(character);
        return convertFreeCharacter(character);
      })
      .join('');
  const candidates = [convertText((character) => character), convertText(convertToDigits)];
  return createReading(
    candidates.map((candidate) => tryParse(() => parseIban(candidate))),
    text,
  );
}

/** Joins whole groups until `length` is reached, so a number is never cut to fit. */
function joinGroups(text: string, length: number): string {
  let joinedText = '';
  for (const group of /^[A-Za-z\d -]*/.exec(text)?.[0].split(/[ -]/) ?? []) {
    if (joinedText.length >= length || /^([A-Z][a-z]{3,}|BIC|SWIFT)$/.test(group)) break;
    joinedText += group;
  }
  return joinedText;
}

function findIbanInLine(lines: string[], lineIndex: number): Finding[] {
  const line = (lines[lineIndex] ?? '').replace(/\bIBAN(?=[A-Z]{2}\d)/, 'IBAN ');
  const findings: Finding[] = [];
  for (const { 0: start, index } of line.matchAll(START_PATTERN)) {
    const { chars: length, bban_regexp: accountPattern } =
      countrySpecs[convertToLetters(start.slice(0, 2))] ?? {};
    if (!length || !accountPattern || countDigits(start.slice(0, 2)) === 2) continue;

    const text = joinGroups(line.slice(index), length);
    const wrappedText = joinGroups(`${line.slice(index)} ${lines[lineIndex + 1] ?? ''}`, length);
    const isWrapped = text.length < length && wrappedText.length === length;
    const ibanText = toUpperCaseCode(isWrapped ? wrappedText : text);
    if (countDigits(ibanText) < MIN_DIGIT_COUNT) continue;
    if (Math.abs(ibanText.length - length) > MAX_LENGTH_ERROR) continue;
    if (findings.length === MAX_COUNT_PER_LINE) break;
    findings.push({
      key: 'iban',
      reading: readIban(ibanText, accountPattern),
      lineIndexes: isWrapped ? [lineIndex, lineIndex + 1] : [lineIndex],
    });
  }
  return findings;
}

/** Finds IBANs by their shape, with or without a label, also when wrapped onto a second line. */
export function findIbans(lines: string[]): Finding[] {
  return lines.flatMap((_, lineIndex) => findIbanInLine(lines, lineIndex));
}
