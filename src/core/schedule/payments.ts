import type { Session } from '../profiles/session';
import type { VaultRecord } from '../records/record';
import { writeRecords } from '../records/recordStore';
import { getFieldDefinition } from '../records/templates';
import { assertStoredDate } from '../records/validation/parseFieldValue';
import { getDayOfMonth, toCalendarDate } from './calendarDate';
import { getNextDueDate } from './getNextDueDate';
import type { CalendarDate } from './types';

function editRecord(
  session: Session,
  recordId: string,
  getChanges: (record: VaultRecord) => Partial<VaultRecord>,
): Promise<void> {
  return writeRecords(session, (writer) => writer.editRecord(recordId, getChanges));
}

/**
 * Logs a payment for the occurrence `dueDate` and moves the due date one step. It does nothing when
 * that occurrence is no longer the next, as after a double tap or a mark from another device.
 */
export function markPaid(session: Session, recordId: string, dueDate: CalendarDate): Promise<void> {
  const paidOn = toCalendarDate(session.vault.services.clock.getTimeMs());
  return editRecord(session, recordId, (record) => {
    if (record.dueDate !== dueDate) return {};
    const { recurrence, paymentAmount: amount, currency, payments } = record;
    const anchorDay = record.anchorDay ?? getDayOfMonth(dueDate);
    return {
      anchorDay,
      dueDate: getNextDueDate({ dueDate, recurrence, anchorDay }),
      payments: [
        ...payments.filter((payment) => payment.dueDate !== dueDate),
        { dueDate, paidOn, amount, currency, isPaid: true },
      ],
    };
  });
}

/** Clears the payment's `isPaid`, which makes its occurrence due again. */
export function undoPayment(
  session: Session,
  recordId: string,
  dueDate: CalendarDate,
): Promise<void> {
  return editRecord(session, recordId, (record) => {
    if (!record.payments.some((payment) => payment.isPaid && payment.dueDate === dueDate))
      return {};
    const isEarlier = record.dueDate !== null && dueDate < record.dueDate;
    return {
      dueDate: isEarlier ? dueDate : record.dueDate,
      payments: record.payments.map((payment) =>
        payment.dueDate === dueDate ? { ...payment, isPaid: false } : payment,
      ),
    };
  });
}

/** Sets or, with null, clears the due date or the template date field `fieldKey`. */
export async function changeTimelineDate(
  session: Session,
  { recordId, fieldKey }: { recordId: string; fieldKey?: string },
  date: CalendarDate | null,
): Promise<void> {
  if (date !== null) assertStoredDate(date);
  await editRecord(session, recordId, ({ category, fields }) => {
    if (!fieldKey) return { dueDate: date, anchorDay: date === null ? null : getDayOfMonth(date) };
    const isMonthYear = getFieldDefinition(category, fieldKey)?.type === 'monthYear';
    return { fields: { ...fields, [fieldKey]: (isMonthYear ? date?.slice(0, 7) : date) ?? '' } };
  });
}
