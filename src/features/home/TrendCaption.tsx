import type { ReactNode } from 'react';

import { useLocale } from '../../components/componentContext';
import { Text } from '../../components/Text';
import { TREND_MONTH_COUNT, type TrendPoint } from '../../core/money/computeTrend';
import { formatMoney } from '../../core/money/formatMoney';
import { addMonths } from '../../core/schedule/calendarDate';
import { formatShortDate } from '../../core/schedule/formatDate';
import { surfaceTextStyles } from './NetWorthSurface';

interface TrendCaptionProps {
  start: TrendPoint;
  end: TrendPoint;
  currency: string;
}

/** "+$48,920 in the last 12 months", as inline text. */
export function TrendCaption({ start, end, currency }: TrendCaptionProps): ReactNode {
  const locale = useLocale();
  if (start.date === end.date) return 'Your trend starts today';
  const period =
    start.date === addMonths(end.date, -TREND_MONTH_COUNT)
      ? `in the last ${TREND_MONTH_COUNT} months`
      : `since ${formatShortDate(start.date, locale, end.date)}`;
  const change = end.amount.minus(start.amount).round();
  if (change.eq(0)) return `No change ${period}`;
  return (
    <>
      <Text variant="secondaryStrong" style={surfaceTextStyles[change.gt(0) ? 'gain' : 'loss']}>
        {formatMoney(change, currency, locale, { form: 'whole', isSigned: true })}
      </Text>{' '}
      {period}
    </>
  );
}
