import type { FieldValues } from '../storage/entity';
import type { RecordValues } from './record';
import { getAmountLabel, getTemplate } from './templates';

export interface AffectedAmount {
  registerName: string;
  label: string;
  amount: string;
}

function listAmounts(record: RecordValues): AffectedAmount[] {
  const { category, fields } = record;
  const properties = (['value', 'paymentAmount'] as const).map((key) => ({
    registerName: key,
    label: getAmountLabel(category, key),
    amount: record[key],
  }));
  const amountFields = getTemplate(category)
    .fields.filter(({ type }) => type === 'amount')
    .map(({ key, label }) => ({ registerName: `field.${key}`, label, amount: fields[key] }));
  return [...properties, ...amountFields].flatMap(({ amount, ...item }) =>
    amount ? { ...item, amount } : [],
  );
}

/** A record has one currency, so `registers` that change it also affect the amounts they omit. */
export function listAffectedAmounts(
  record: RecordValues,
  registers: FieldValues,
): AffectedAmount[] {
  if (!registers.currency || registers.currency === record.currency) return [];
  return listAmounts(record).filter(({ registerName }) => !(registerName in registers));
}
