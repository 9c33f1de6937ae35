import { countrySpecs, isValidBIC, isValidIBAN } from 'ibantools';

import { ValidationError } from '../../errors';
import { normalizeDigits } from '../../text/normalizeDigits';

const IFSC_LENGTH = 11;
const MIN_CARD_DIGITS = 12;
const MAX_CARD_DIGITS = 19;
const ROUTING_NUMBER_WEIGHTS = [3, 7, 1, 3, 7, 1, 3, 7, 1];

/** Upper-cases an identifier and removes the spaces, hyphens and dots that group it. */
export function compactIdentifier(text: string): string {
  return normalizeDigits(text)
    .replace(/[\s.-]/g, '')
    .toUpperCase();
}

/** Also removes a label that was pasted with its value, as in "Sort code: 20-41-63". */
function compactLabelledCode(text: string): string {
  return compactIdentifier(text).replace(/^[A-Z/]{3,20}:(?=.)/, '');
}

/** Returns the IBAN in upper case without spaces, after checking its country's format and mod 97. */
export function parseIban(text: string): string {
  const iban = compactIdentifier(text).replace(/^IBAN:?/, '');
  const country = iban.slice(0, 2);
  const { chars: expectedLength, bban_regexp: accountPattern } = countrySpecs[country] ?? {};
  if (!expectedLength || !accountPattern) {
    throw new ValidationError('ibanCountry', 'text must start with the code of an IBAN country');
  }
  if (iban.length !== expectedLength) {
    throw new ValidationError(
      'ibanLength',
      `IBAN length must be ${expectedLength}, received ${iban.length}`,
      { country, expectedLength, actualLength: iban.length },
    );
  }
  if (!/^[A-Z]{2}\d{2}[A-Z\d]+$/.test(iban) || !new RegExp(accountPattern).test(iban.slice(4))) {
    throw new ValidationError('ibanFormat', `IBAN does not match the pattern of ${country}`);
  }
  if (!isValidIBAN(iban)) throw new ValidationError('ibanChecksum', 'IBAN check digits mismatch');
  return iban;
}

export function parseBic(text: string): string {
  const bic = compactLabelledCode(text);
  if (bic.length !== 8 && bic.length !== 11) {
    throw new ValidationError('bicLength', `BIC length must be 8 or 11, received ${bic.length}`, {
      actualLength: bic.length,
    });
  }
  if (!isValidBIC(bic)) throw new ValidationError('bicFormat', 'BIC does not match ISO 9362');
  return bic;
}

export function parseIfsc(text: string): string {
  const ifsc = compactLabelledCode(text);
  assertLength(ifsc, IFSC_LENGTH, 'ifscLength');
  if (!/^[A-Z]{4}0[A-Z\d]{6}$/.test(ifsc)) {
    throw new ValidationError('ifscFormat', 'IFSC must be 4 letters, 0 and 6 alphanumerics');
  }
  return ifsc;
}

function assertLength(identifier: string, expectedLength: number, errorCode: string): void {
  if (identifier.length === expectedLength) return;
  throw new ValidationError(
    errorCode,
    `identifier length must be ${expectedLength}, received ${identifier.length}`,
    { expectedLength, actualLength: identifier.length },
  );
}

export function parseDigits(text: string): string {
  const digits = normalizeDigits(text).replace(/[\s-]/g, '');
  if (!/^\d*$/.test(digits)) throw new ValidationError('digitsOnly', 'text must hold only digits');
  return digits;
}

function parseFixedDigits(text: string, expectedLength: number, errorCode: string): string {
  const digits = parseDigits(compactLabelledCode(text));
  assertLength(digits, expectedLength, errorCode);
  return digits;
}

export function parseSortCode(text: string): string {
  return parseFixedDigits(text, 6, 'sortCodeLength');
}

export function parseBsb(text: string): string {
  return parseFixedDigits(text, 6, 'bsbLength');
}

/** Adds the hyphens that banks print: 20-41-63 and 062-000. */
export function groupBankCode(type: 'sortCode' | 'bsb', digits: string): string {
  return type === 'sortCode'
    ? digits.replace(/^(\d{2})(\d{2})(\d{2})$/, '$1-$2-$3')
    : digits.replace(/^(\d{3})(\d{3})$/, '$1-$2');
}

export function parseRoutingNumber(text: string): string {
  const digits = parseFixedDigits(text, ROUTING_NUMBER_WEIGHTS.length, 'routingNumberLength');
  const sum = ROUTING_NUMBER_WEIGHTS.reduce(
    (total, weight, index) => total + weight * Number(digits[index]),
    0,
  );
  if (sum === 0 || sum % 10 !== 0) {
    throw new ValidationError('routingNumberChecksum', 'Routing number check digit mismatch');
  }
  return digits;
}

function getLuhnSum(digits: string): number {
  return [...digits].reverse().reduce((sum, digit, index) => {
    const product = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return sum + (product > 9 ? product - 9 : product);
  }, 0);
}

export function parseCardNumber(text: string): string {
  const digits = parseDigits(compactIdentifier(text));
  if (digits.length < MIN_CARD_DIGITS || digits.length > MAX_CARD_DIGITS) {
    throw new ValidationError(
      'cardNumberLength',
      `Card number length must be ${MIN_CARD_DIGITS} to ${MAX_CARD_DIGITS}, received ${digits.length}`,
      { minLength: MIN_CARD_DIGITS, maxLength: MAX_CARD_DIGITS, actualLength: digits.length },
    );
  }
  const sum = getLuhnSum(digits);
  if (sum === 0 || sum % 10 !== 0) {
    throw new ValidationError('cardNumberChecksum', 'Card number fails the Luhn check');
  }
  return digits;
}
