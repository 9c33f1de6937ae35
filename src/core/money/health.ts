import Big from 'big.js';

export type HealthLevel = 'healthy' | 'watch' | 'high' | 'low';

export interface HealthRating {
  level: HealthLevel;
  /** For display. It never rounds up into another level: 39.6% is Healthy and reads 39%. */
  roundedValue: Big;
}

function createRating(
  value: Big,
  decimalPlaces: number,
  getLevel: (value: Big) => HealthLevel,
): HealthRating {
  const level = getLevel(value);
  const nearest = value.round(decimalPlaces);
  const isSameLevel = getLevel(nearest) === level;
  return { level, roundedValue: isSameLevel ? nearest : value.round(decimalPlaces, Big.roundDown) };
}

/** The rating's value is a percentage. */
export function rateDebtRatio(debtRatio: Big): HealthRating {
  return createRating(debtRatio.times(100), 0, (percent) => {
    if (percent.lt(40)) return 'healthy';
    return percent.lt(70) ? 'watch' : 'high';
  });
}

export function rateLiquidity(liquidityMonths: Big): HealthRating {
  return createRating(liquidityMonths, 1, (months) => {
    if (months.gte(6)) return 'healthy';
    return months.gte(3) ? 'watch' : 'low';
  });
}
