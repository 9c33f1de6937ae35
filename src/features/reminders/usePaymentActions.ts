import { useRef } from 'react';

import { useLocale } from '../../components/componentContext';
import { useErrorToast } from '../../components/toast/useErrorToast';
import { useToast } from '../../components/toast/useToast';
import { formatShortDate } from '../../core/schedule/formatDate';
import { markPaid, undoPayment } from '../../core/schedule/payments';
import type { CalendarDate } from '../../core/schedule/types';
import { useSession } from '../../state/hooks';
import { useToday } from '../../state/useNow';

/** After a mark, the same button pays the next occurrence, which a double tap must not reach. */
const DOUBLE_TAP_INTERVAL_MS = 700;

type PaymentAction = (recordId: string, dueDate: CalendarDate) => Promise<void>;

/** Each action reports its outcome in a toast and never rejects. */
export function usePaymentActions(): Record<
  'markOccurrencePaid' | 'markOccurrenceUnpaid',
  PaymentAction
> {
  const session = useSession();
  const locale = useLocale();
  const today = useToday();
  const lastMarkMsRef = useRef(-Infinity);
  const { showToast } = useToast();
  const showError = useErrorToast();

  const describePayment = (dueDate: CalendarDate): string =>
    `${formatShortDate(dueDate, locale, today)} payment`;

  const markOccurrenceUnpaid: PaymentAction = (recordId, dueDate) =>
    undoPayment(session, recordId, dueDate).then(
      () => showToast({ message: `${describePayment(dueDate)} marked unpaid` }),
      showError,
    );

  const markOccurrencePaid: PaymentAction = async (recordId, dueDate) => {
    const nowMs = session.vault.services.clock.getMonotonicMs();
    if (nowMs - lastMarkMsRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastMarkMsRef.current = nowMs;
    await markPaid(session, recordId, dueDate).then(
      () =>
        showToast({
          tone: 'success',
          message: `${describePayment(dueDate)} marked paid`,
          action: { label: 'Undo', onPress: () => markOccurrenceUnpaid(recordId, dueDate) },
        }),
      showError,
    );
  };

  return { markOccurrencePaid, markOccurrenceUnpaid };
}
