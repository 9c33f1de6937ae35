import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { formatMoney } from '../core/money/formatMoney';
import type { RecordSummary } from '../core/records/record';
import { getTemplate } from '../core/records/templates';
import { CategoryIcon } from './CategoryIcon';
import { useLocale } from './componentContext';
import { StatusIcon } from './IconTile';
import { Row, type RowProps } from './Row';

interface RecordRowProps extends Omit<RowProps, 'title'> {
  summary: RecordSummary;
  /** The amount in the preferred currency, shown when that differs from the record's. */
  convertedAmount?: { amount: string; currency: string } | null;
  isAmountHidden?: boolean;
}

function describeRecord({ category, subtitle, kind, lastFour }: RecordSummary): string {
  const description = subtitle ?? kind ?? getTemplate(category).singularName;
  return lastFour ? `${description} ••${lastFour}` : description;
}

/** Any other `Row` prop overrides what the summary gives. */
export function RecordRow({
  summary,
  convertedAmount,
  isAmountHidden,
  ...rowProps
}: RecordRowProps): ReactNode {
  const locale = useLocale();

  if (summary.isUnreadable) {
    return (
      <Row
        leading={<StatusIcon icon={TriangleAlert} tone="danger" size={36} />}
        title="Damaged record"
        subtitle="Restore it from a backup"
        {...rowProps}
      />
    );
  }

  const { currency } = summary;
  const amount = isAmountHidden ? undefined : (summary.value ?? summary.paymentAmount);
  const isConverted = amount && convertedAmount && convertedAmount.currency !== currency;
  return (
    <Row
      leading={<CategoryIcon category={summary.category} />}
      title={summary.title}
      subtitle={describeRecord(summary)}
      maxLineCount={2}
      trailingText={amount && currency && formatMoney(amount, currency, locale)}
      trailingSubtext={
        isConverted
          ? formatMoney(convertedAmount.amount, convertedAmount.currency, locale)
          : undefined
      }
      {...rowProps}
    />
  );
}
