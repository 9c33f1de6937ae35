import Big from 'big.js';

import { ValidationError } from '../errors';
import { normalizeDigits } from '../text/normalizeDigits';
import { isCurrencyCode } from './currencies';
import { getNumberFormat } from './numberFormat';

const MAX_AMOUNT_DIGITS = 40;
const MAX_TEXT_LENGTH = 100;

/** A currency sign with up to two letters, as in "US$". The cent sign would change the value. */
const CURRENCY_SIGN_PATTERN = /^[a-z]{0,2}[$£¤¥֏؋৳฿៛\u20a0-\u20c0﷼＄￡￥￦][a-z]{0,2}$/i;
const CURRENCY_ABBREVIATION_PATTERN =
  /^(rs|re|kr|fr|sfr|zł|kč|ft|lei|rp|rm|r|лв|円|元|euros?)\.?$/i;
/** "5k€" and "5€m" would otherwise pass as currency signs. */
const MULTIPLIER_PATTERN = /^[^a-z]?([kmbl]|mn|bn|cr)[^a-z]?$/i;
/** "1,500/-" in India and "12,-" in Germany mark an amount without a fraction. */
const WHOLE_AMOUNT_MARK_PATTERN = /(\d) ?[/.,]--?(?!\d)/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}(_\d{3})+$|^[1-9]\d?(_\d{2})+_\d{3}$/;
const PLAIN_DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

function createInvalidAmountError(): ValidationError {
  return new ValidationError('invalidAmount', 'text is not a decimal number');
}

function createLengthError(): ValidationError {
  return new ValidationError('amountTooLong', `text exceeds ${MAX_AMOUNT_DIGITS} digits`, {
    limit: MAX_AMOUNT_DIGITS,
  });
}

function isCurrencyLabel(label: string): boolean {
  return (
    label === '' ||
    CURRENCY_SIGN_PATTERN.test(label) ||
    CURRENCY_ABBREVIATION_PATTERN.test(label) ||
    isCurrencyCode(label.toUpperCase())
  );
}

/** Separates the digits and their separators from the sign and the currency around them. */
function splitAmount(text: string): { numeral: string; isNegative: boolean } {
  // The first alternative keeps the full stop of "Rs.500" out of the numeral.
  const match = /^(\D*?(?:rs|re|kr|fr|rp)\.|\D*?) ?([.,]?\d(?:[\d.,' ]*\d)?[.,]?)(\D*)$/i.exec(
    text,
  );
  if (!match) throw createInvalidAmountError();
  const [, prefix = '', numeral = '', suffix = ''] = match;
  const signs = (prefix + suffix).replace(/[^-+()]/g, '');
  const [prefixLabel = '', suffixLabel = ''] = [prefix, suffix].map((affix) =>
    affix.replace(/[-+() ]/g, ''),
  );
  const isValid =
    ['', '+', '-', '()'].includes(signs) &&
    isCurrencyLabel(prefixLabel) &&
    isCurrencyLabel(suffixLabel) &&
    !MULTIPLIER_PATTERN.test(suffixLabel);
  if (!isValid) throw createInvalidAmountError();
  return { numeral, isNegative: signs === '-' || signs === '()' };
}

/** True when `integer` uses one kind of separator, in the Western or the Indian group sizes. */
function isGroupedInteger(integer: string): boolean {
  const separator = /\D/.exec(integer)?.[0];
  return (
    separator !== undefined && GROUPED_INTEGER_PATTERN.test(integer.replaceAll(separator, '_'))
  );
}

/** Returns the index of the decimal mark, or the length of `numeral` when it has none. */
function findDecimalMarkIndex(numeral: string, locale: string): number {
  const index = Math.max(numeral.lastIndexOf('.'), numeral.lastIndexOf(','));
  if (index === -1) return numeral.length;
  if (!isGroupedInteger(numeral)) return index;
  const mark = numeral.charAt(index);
  const isOnlySeparator = numeral.indexOf(mark) === index;
  return isOnlySeparator && mark === getNumberFormat(locale).decimalMark ? index : numeral.length;
}

/**
 * Reads an amount as people type or paste it and returns a plain decimal such as "-1234.5".
 * `locale` decides only for a lone separator that could be either grouping or the decimal mark.
 */
export function parseAmount(text: string, locale: string): string {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_TEXT_LENGTH) throw createLengthError();
  const { numeral, isNegative } = splitAmount(
    normalizeDigits(trimmedText)
      .replace(/\s+/g, ' ')
      .replace(/’/g, "'")
      .replace(WHOLE_AMOUNT_MARK_PATTERN, '$1'),
  );

  const markIndex = findDecimalMarkIndex(numeral, locale);
  const integer = numeral.slice(0, markIndex);
  const fraction = numeral.slice(markIndex + 1);
  const isValid =
    (/^\d*$/.test(integer) || isGroupedInteger(integer)) &&
    /^\d*$/.test(fraction) &&
    (markIndex === numeral.length || !integer.includes(numeral.charAt(markIndex)));
  if (!isValid) throw createInvalidAmountError();

  const magnitude = new Big(`0${integer.replace(/\D/g, '')}.${fraction}0`).toFixed();
  if (!isPlainDecimal(magnitude)) throw createLengthError();
  return isNegative && magnitude !== '0' ? `-${magnitude}` : magnitude;
}

/** True for the stored form of an amount. */
export function isPlainDecimal(value: string): boolean {
  return PLAIN_DECIMAL_PATTERN.test(value) && value.replace(/\D/g, '').length <= MAX_AMOUNT_DIGITS;
}
