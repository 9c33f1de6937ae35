import { memoizeByKey } from '../text/memoizeByKey';
import { normalizeDigits } from '../text/normalizeDigits';

// Hermes converts strings to doubles and lacks formatToParts on iOS, so each locale's conventions
// are read from formatted samples and then applied to exact decimal strings.

export interface NumberFormat {
  decimalMark: string;
  groupSeparator: string;
  /** The size of every group but the last: 2 in India, 3 elsewhere. */
  leadingGroupSize: number;
  /** False where 1234 is written without a separator, as in Spain. */
  groupsFourDigits: boolean;
}

interface Affixes {
  prefix: string;
  suffix: string;
}

interface CurrencyAffixes {
  positive: Affixes;
  negative: Affixes;
}

export const getNumberFormat = memoizeByKey((locale): NumberFormat => {
  const formatter = new Intl.NumberFormat(locale);
  const sample = normalizeDigits(formatter.format(1234567890.5));
  const separators = sample.match(/\D+/g) ?? [];
  const groups = sample.match(/\d+/g) ?? [];
  return {
    decimalMark: separators.at(-1) ?? '.',
    groupSeparator: separators.at(-2) ?? '',
    leadingGroupSize: groups.at(-3)?.length ?? 3,
    groupsFourDigits: /\D/.test(normalizeDigits(formatter.format(1234))),
  };
});

function splitAffixes(sample: string): Affixes {
  const [prefix = '', suffix = ''] = normalizeDigits(sample).split('1');
  return { prefix, suffix };
}

const getAffixLookup = memoizeByKey((locale) =>
  memoizeByKey((currency): CurrencyAffixes => {
    const formatter = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    });
    return {
      positive: splitAffixes(formatter.format(1)),
      negative: splitAffixes(formatter.format(-1)),
    };
  }),
);

export function getCurrencyAffixes(currency: string, locale: string): CurrencyAffixes {
  return getAffixLookup(locale)(currency);
}
