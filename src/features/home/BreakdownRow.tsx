import Big from 'big.js';
import type { ReactNode } from 'react';

import { useLocale } from '../../components/componentContext';
import { RecordRow } from '../../components/RecordRow';
import type { RowProps } from '../../components/Row';
import type { Converter } from '../../core/money/converter';
import { formatMoney } from '../../core/money/formatMoney';
import { PAYMENTS_PER_YEAR } from '../../core/money/subtotals';
import { getTemplate } from '../../core/records/templates';
import { RECURRENCE_LABELS } from '../../core/schedule/formatDate';
import { useAppNavigation } from '../../state/navigation';
import type { BreakdownItem } from './listBreakdownItems';

interface BreakdownRowProps {
  item: BreakdownItem;
  converter: Converter;
  /** Whose record it is, in the family view. */
  profileName?: string;
}

/** Leads with what the record adds to the figure, above its own amount where that differs. */
export function BreakdownRow({ item, converter, profileName }: BreakdownRowProps): ReactNode {
  const { summary, isBill } = item;
  const { currency = converter.currency, recurrence } = summary;
  const locale = useLocale();
  const navigation = useAppNavigation();

  const billRecurrence = isBill ? recurrence : undefined;
  const amount = Big((isBill ? summary.paymentAmount : summary.value) ?? 0);
  const countedAmount = converter.convert(
    billRecurrence ? amount.times(PAYMENTS_PER_YEAR[billRecurrence]).div(12) : amount,
    currency,
  );
  const ownText = formatMoney(amount, currency, locale);
  const countedText = countedAmount
    ? formatMoney(countedAmount, converter.currency, locale)
    : ownText;
  const description = billRecurrence
    ? RECURRENCE_LABELS[billRecurrence]
    : (summary.subtitle ?? getTemplate(summary.category).singularName);
  const rowProps: Partial<RowProps> = {
    subtitle: profileName ? `${profileName} · ${description}` : description,
    trailingText: countedText,
    trailingSubtext: ownText === countedText ? undefined : ownText,
    onPress: () => navigation.navigate('RecordDetail', { recordId: summary.id }),
  };
  return <RecordRow summary={summary} {...rowProps} />;
}
