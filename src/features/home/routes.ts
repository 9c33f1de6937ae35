import type { ValueFigure } from '../../core/money/figures';
import { useAppNavigation } from '../../state/navigation';

/** What Home shows a number for. Each opens the records behind it. */
export type Figure =
  | Exclude<ValueFigure, { kind: 'netWorth' | 'owned' | 'owed' | 'liquid' }>
  | { kind: 'netWorth' | 'owned' | 'owed' | 'debtRatio' | 'liquidity' };

declare module '../../state/navigation' {
  interface RouteParams {
    Breakdown: Figure;
  }
}

export function useOpenFigure(): (figure: Figure) => void {
  const navigation = useAppNavigation();
  return (figure) => navigation.navigate('Breakdown', figure);
}
