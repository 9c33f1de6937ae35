import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useLocale } from '../../components/componentContext';
import { DateBlock } from '../../components/DateBlock';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatMoney } from '../../core/money/formatMoney';
import {
  formatRelativeDate,
  formatShortDate,
  RECURRENCE_LABELS,
} from '../../core/schedule/formatDate';
import { formatCount } from '../../core/text/formatCount';
import type { SlotProps } from '../../state/feature';
import { useAppNavigation } from '../../state/navigation';
import { useToday } from '../../state/useNow';
import { usePermission } from '../../state/vaultHooks';
import { usePaymentActions } from './usePaymentActions';

export function NextPaymentCard({ record }: SlotProps['RecordCards']): ReactNode {
  const { id, dueDate, recurrence, paymentAmount, currency, deletedAt } = record;
  const navigation = useAppNavigation();
  const locale = useLocale();
  const today = useToday();
  const { markOccurrencePaid } = usePaymentActions();
  const canMarkPaid = usePermission('canEdit') && recurrence !== 'none' && deletedAt === null;
  const payments = record.payments.filter(({ isPaid }) => isPaid);
  const amount = paymentAmount && currency ? formatMoney(paymentAmount, currency, locale) : null;
  const frequency = recurrence === 'none' ? 'Once' : RECURRENCE_LABELS[recurrence];
  if (!dueDate && !amount && payments.length === 0) return null;

  return (
    <Card>
      {dueDate && (
        <Row
          leading={<DateBlock date={dueDate} />}
          title={amount ? `${amount} due` : 'Due date'}
          subtitle={
            <>
              {frequency} ·{' '}
              <Text variant="secondary" color={dueDate < today ? 'danger' : 'textMuted'}>
                {formatRelativeDate(dueDate, today)}
              </Text>
            </>
          }
          controls={
            canMarkPaid && (
              <Button
                isCompact
                variant="tonal"
                label="Mark paid"
                onPress={() => markOccurrencePaid(id, dueDate)}
              />
            )
          }
        />
      )}
      {!dueDate && amount && <Row title={amount} subtitle={`${frequency} · no due date`} />}
      {payments[0] && (
        <Row
          hasChevron
          leading={<IconTile icon={ReceiptText} />}
          title={formatCount(payments.length, 'payment')}
          subtitle={`Last paid ${formatShortDate(payments[0].paidOn, locale, today)}`}
          onPress={() => navigation.navigate('Payments', { recordId: id })}
        />
      )}
    </Card>
  );
}
