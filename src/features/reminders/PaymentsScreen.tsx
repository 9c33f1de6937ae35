import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useCallback, useState, type ReactNode } from 'react';

import { useLocale } from '../../components/componentContext';
import { DateBlock } from '../../components/DateBlock';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { CardList } from '../../components/screens/CardList';
import { DetailScreen } from '../../components/screens/DetailScreen';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { formatMoney } from '../../core/money/formatMoney';
import type { Session } from '../../core/profiles/session';
import { getRecord } from '../../core/records/readRecords';
import { formatLongDate, formatShortDate } from '../../core/schedule/formatDate';
import type { CalendarDate } from '../../core/schedule/types';
import { useAppNavigation, type ScreenProps } from '../../state/navigation';
import { usePermission, useVaultQuery } from '../../state/vaultHooks';
import { usePaymentActions } from './usePaymentActions';

function describeUnpaidEffect(dueDate: CalendarDate, locale: string): string {
  return `The payment for ${formatLongDate(dueDate, locale)} leaves this log and is due again.`;
}

export function PaymentsScreen({ route }: ScreenProps<'Payments'>): ReactNode {
  const { recordId } = route.params;
  const navigation = useAppNavigation();
  const locale = useLocale();
  const canEdit = usePermission('canEdit');
  const { markOccurrenceUnpaid } = usePaymentActions();
  const loadRecord = useCallback((session: Session) => getRecord(session, recordId), [recordId]);
  const query = useVaultQuery(loadRecord, ['record']);
  const [selectedDueDate, setSelectedDueDate] = useState<CalendarDate | null>(null);

  return (
    <>
      <DetailScreen
        title="Payments"
        subtitle={query.data?.title}
        onBack={() => navigation.goBack()}
        list={
          <CardList
            query={query}
            items={query.data?.payments.filter(({ isPaid }) => isPaid) ?? []}
            getKey={({ dueDate }) => dueDate}
            getSectionLabel={({ dueDate }) => dueDate.slice(0, 4)}
            renderRow={({ dueDate, paidOn, amount, currency }) => (
              <Row
                leading={<DateBlock date={dueDate} />}
                title={`Paid ${formatShortDate(paidOn, locale, dueDate)}`}
                trailingText={
                  amount && currency ? formatMoney(amount, currency, locale) : undefined
                }
                onPress={canEdit ? () => setSelectedDueDate(dueDate) : undefined}
              />
            )}
            empty={
              <EmptyState
                icon={ReceiptText}
                title="No payments yet"
                message="Each time you tap Mark paid, it is logged here."
              />
            }
          />
        }
      />
      <ConfirmSheet
        isOpen={selectedDueDate !== null}
        onClose={() => setSelectedDueDate(null)}
        title="Mark as unpaid?"
        message={selectedDueDate ? describeUnpaidEffect(selectedDueDate, locale) : undefined}
        confirmLabel="Mark unpaid"
        onConfirm={() => {
          setSelectedDueDate(null);
          return selectedDueDate && markOccurrenceUnpaid(recordId, selectedDueDate);
        }}
      />
    </>
  );
}
