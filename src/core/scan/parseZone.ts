import { parse, type FieldName, type ParseResult } from 'mrz';

import type { MrzParts } from './locateMrz';

export const DOCUMENT_NUMBER_LENGTH = 9;

function fitLine(text: string, length: number): string {
  return text.padEnd(length, '<').slice(0, length);
}

/** Rebuilds lines of the exact length that `parse` requires. */
export function parseZone(parts: MrzParts, documentNumber: string): ParseResult {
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

export function hasFailed({ details }: ParseResult, field: FieldName): boolean {
  return details.some((detail) => detail.field === field && !detail.valid);
}
