import Big from 'big.js';

import { getMinorUnits } from './currencies';
import { getCurrencyAffixes, getNumberFormat, type NumberFormat } from './numberFormat';

export interface MoneyFormatOptions {
  /** `full` is "$298,412.50" (the default), `whole` is "$298,413" and `compact` is "$298k". */
  form?: 'full' | 'whole' | 'compact';
  /** Puts a plus sign on a positive amount. */
  isSigned?: boolean;
}

const COMPACT_SIGNIFICANT_DIGITS = 3;
const COMPACT_UNITS = [
  { exponent: 12, symbol: 'T' },
  { exponent: 9, symbol: 'B' },
  { exponent: 6, symbol: 'M' },
  { exponent: 3, symbol: 'k' },
];
const INDIAN_COMPACT_UNITS = [
  { exponent: 7, symbol: 'Cr' },
  { exponent: 5, symbol: 'L' },
  { exponent: 3, symbol: 'k' },
];

function groupDigits(digits: string, format: NumberFormat): string {
  if (digits.length <= (format.groupsFourDigits ? 3 : 4)) return digits;
  const groups = [digits.slice(-3)];
  for (let end = digits.length - 3; end > 0; end -= format.leadingGroupSize) {
    groups.push(digits.slice(Math.max(0, end - format.leadingGroupSize), end));
  }
  return groups.reverse().join(format.groupSeparator);
}

function formatMagnitude(magnitude: Big, format: NumberFormat, fractionDigits?: number): string {
  const [integer = '', fraction] = magnitude.toFixed(fractionDigits).split('.');
  return groupDigits(integer, format) + (fraction ? format.decimalMark + fraction : '');
}

function formatCompactMagnitude(magnitude: Big, currency: string, format: NumberFormat): string {
  const rounded = magnitude.prec(COMPACT_SIGNIFICANT_DIGITS);
  const units =
    format.leadingGroupSize === 2 && currency === 'INR' ? INDIAN_COMPACT_UNITS : COMPACT_UNITS;
  const unit = units.find(({ exponent }) => rounded.e >= exponent);
  if (!unit) return formatMagnitude(rounded, format);
  return formatMagnitude(rounded.times(`1e-${unit.exponent}`), format) + unit.symbol;
}

/** Formats an amount exactly, whatever its length, rounding half away from zero. */
export function formatMoney(
  amount: string | Big,
  currency: string,
  locale: string,
  { form = 'full', isSigned = false }: MoneyFormatOptions = {},
): string {
  const fractionDigits = form === 'full' ? getMinorUnits(currency) : 0;
  const rounded = new Big(amount).round(fractionDigits);
  const format = getNumberFormat(locale);
  const digits =
    form === 'compact'
      ? formatCompactMagnitude(rounded.abs(), currency, format)
      : formatMagnitude(rounded.abs(), format, fractionDigits);

  const { positive, negative } = getCurrencyAffixes(currency, locale);
  const sign = rounded.cmp(0);
  if (sign < 0) return negative.prefix + digits + negative.suffix;
  if (sign > 0 && isSigned) return (negative.prefix + digits + negative.suffix).replace('-', '+');
  return positive.prefix + digits + positive.suffix;
}

/**
 * Formats a number without a currency. Without `fractionDigits` it keeps every digit, and
 * `parseAmount` reads the result back as the same value.
 */
export function formatDecimal(
  value: string | number | Big,
  locale: string,
  fractionDigits?: number,
): string {
  const exact = new Big(value);
  const rounded = fractionDigits === undefined ? exact : exact.round(fractionDigits);
  const digits = formatMagnitude(rounded.abs(), getNumberFormat(locale), fractionDigits);
  return rounded.lt(0) ? `-${digits}` : digits;
}

/** "$", "€" or, where the locale has no symbol, the code. */
export function getCurrencySymbol(currency: string, locale: string): string {
  const { prefix, suffix } = getCurrencyAffixes(currency, locale).positive;
  return (prefix + suffix).trim();
}
