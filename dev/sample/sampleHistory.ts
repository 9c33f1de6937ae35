import type { Payment, RecordValues } from '../../src/core/records/record';
import { createRecordValues } from '../../src/core/records/templates';
import { addDays, addMonths, getDayOfMonth } from '../../src/core/schedule/calendarDate';
import { getNextDueDate } from '../../src/core/schedule/getNextDueDate';
import type { CalendarDate } from '../../src/core/schedule/types';
import type { SampleRecord } from './sampleRecord';
import type { SeededRandom } from './SeededRandom';

export const HISTORY_DAY_COUNT = 365;
const VALUE_UPDATE_COUNT = 12;
const VALUE_UPDATE_INTERVAL_DAYS = 30;

export interface SampleHistory {
  /** The record as it was first entered, a year ago. */
  initialValues: RecordValues;
  valuesByDate: Map<CalendarDate, string>;
  paymentsByDate: Map<CalendarDate, Payment>;
}

/** Every occurrence from a year before `values.dueDate`, up to but excluding that date. */
function listEarlierDueDates({ dueDate, recurrence, anchorDay }: RecordValues): CalendarDate[] {
  if (dueDate === null || recurrence === 'none') return [];
  const dueDates: CalendarDate[] = [];
  for (
    let date = addMonths(dueDate, -12);
    date < dueDate;
    date = getNextDueDate({ dueDate: date, recurrence, anchorDay })
  ) {
    dueDates.push(date);
  }
  return dueDates;
}

function planValueUpdates(
  { valueYearAgo, value, isInvestment }: RecordValues & SampleRecord,
  today: CalendarDate,
  random: SeededRandom,
): Map<CalendarDate, string> {
  const valuesByDate = new Map<CalendarDate, string>();
  if (!valueYearAgo || !value) return valuesByDate;
  const change = Number(value) - Number(valueYearAgo);
  const lastUpdateDate = addDays(today, -random.getInteger(1, 28));
  for (let step = 1; step < VALUE_UPDATE_COUNT; step += 1) {
    const date = addDays(lastUpdateDate, (step - VALUE_UPDATE_COUNT) * VALUE_UPDATE_INTERVAL_DAYS);
    // Markets rise and fall together, so investments share one wave.
    const progress = step / VALUE_UPDATE_COUNT + (isInvestment ? 0.14 * Math.sin(step * 1.3) : 0);
    valuesByDate.set(date, String(Math.round(Number(valueYearAgo) + change * progress)));
  }
  return valuesByDate.set(lastUpdateDate, value);
}

/** Works out the year of changes that leads to `sample` as it is `today`. */
export function planSampleHistory(
  sample: SampleRecord,
  today: CalendarDate,
  random: SeededRandom,
): SampleHistory {
  const { dueInDays, dateFields = {}, valueYearAgo, createFiles, ...sampleValues } = sample;
  const values: RecordValues = {
    ...createRecordValues(sample.category, { country: 'US', currency: 'USD' }),
    ...sampleValues,
    fields: { ...sample.fields },
  };
  for (const [key, dayCount] of Object.entries(dateFields)) {
    values.fields[key] = addDays(today, dayCount);
  }
  if (dueInDays !== undefined) {
    values.dueDate = addDays(today, dueInDays);
    values.anchorDay = getDayOfMonth(values.dueDate);
  }

  const startDate = addDays(today, -HISTORY_DAY_COUNT);
  const payments = listEarlierDueDates(values)
    .filter((dueDate) => dueDate > startDate)
    .map((dueDate) => ({
      dueDate,
      paidOn: dueDate < today ? dueDate : today,
      amount: values.paymentAmount,
      currency: values.currency,
      isPaid: true,
    }));

  return {
    initialValues: {
      ...values,
      value: valueYearAgo ?? values.value,
      dueDate: payments[0]?.dueDate ?? values.dueDate,
    },
    valuesByDate: planValueUpdates({ ...values, valueYearAgo }, today, random),
    paymentsByDate: new Map(payments.map((payment) => [payment.paidOn, payment])),
  };
}
