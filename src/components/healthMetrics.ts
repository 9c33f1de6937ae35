import type { NetWorth } from '../core/money/computeNetWorth';
import { formatDecimal } from '../core/money/formatMoney';
import { rateDebtRatio, rateLiquidity, type HealthLevel } from '../core/money/health';
import type { Tone } from '../theme/colors';

const FULL_BAR_MONTHS = 12;
/** Beyond these, the exact figure adds digits and no information. */
const MAX_SHOWN_PERCENT = 999;
const MAX_SHOWN_MONTHS = 120;

const BADGES: Record<HealthLevel, { label: string; tone: Tone }> = {
  healthy: { label: 'Healthy', tone: 'success' },
  watch: { label: 'Watch', tone: 'warning' },
  high: { label: 'High', tone: 'danger' },
  low: { label: 'Low', tone: 'danger' },
};

export interface HealthMetric {
  kind: 'debtRatio' | 'liquidity';
  label: string;
  /** The figure or, without `rating`, the reason that there is none. */
  text: string;
  rating?: { badge: { label: string; tone: Tone }; barFraction: number };
}

export function describeDebtRatio({ debtRatio, owed }: NetWorth, locale: string): HealthMetric {
  const metric = { kind: 'debtRatio', label: 'Debt ratio' } as const;
  if (!debtRatio) {
    const text = owed.gt(0) ? 'No assets to compare your debts with' : 'No assets or debts yet';
    return { ...metric, text };
  }
  const { level, roundedValue } = rateDebtRatio(debtRatio);
  return {
    ...metric,
    text: roundedValue.gt(MAX_SHOWN_PERCENT)
      ? `Over ${MAX_SHOWN_PERCENT}%`
      : `${formatDecimal(roundedValue, locale)}%`,
    rating: { badge: BADGES[level], barFraction: debtRatio.toNumber() },
  };
}

export function describeLiquidity({ liquidityMonths }: NetWorth, locale: string): HealthMetric {
  const metric = { kind: 'liquidity', label: 'Cash covers' } as const;
  if (!liquidityMonths) return { ...metric, text: 'No recurring bills to cover yet' };
  const { level, roundedValue } = rateLiquidity(liquidityMonths);
  // An overdraft covers no months, not a negative number of them.
  const months = formatDecimal(roundedValue.lt(0) ? 0 : roundedValue, locale);
  return {
    ...metric,
    text: roundedValue.gt(MAX_SHOWN_MONTHS)
      ? `${MAX_SHOWN_MONTHS / 12}+ years`
      : `${months} ${months === '1' ? 'month' : 'months'}`,
    rating: { badge: BADGES[level], barFraction: liquidityMonths.toNumber() / FULL_BAR_MONTHS },
  };
}
