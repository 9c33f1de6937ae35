import { formatMoney } from '../money/formatMoney';
import { isPlainDecimal } from '../money/parseAmount';
import type { CategoryId } from '../records/categories';
import { describeTemplateField } from '../records/listRecordFields';
import type { VaultRecord } from '../records/record';
import { getFieldDefinition, getTemplate } from '../records/templates';
import { RECURRENCE_LABELS } from '../schedule/formatDate';
import {
  describeWithoutSecret,
  findProfileLabel,
  type Detail,
  type NamedProfile,
} from './recordDetails';
import type { SectionDefinition } from './summarySections';

export interface SummaryOptions {
  profiles: readonly NamedProfile[];
  locale: string;
}

/** One record as the family summary shows it. It holds no secret field and no notes. */
export interface SummaryEntry {
  recordId: string;
  category: CategoryId;
  title: string;
  /** The provider or kind, and whose record it is. */
  subtitle: string;
  details: Detail[];
  /** The only amount of an entry, so that a screen can hide it. */
  amount: Detail | null;
  phone: string | null;
}

function describeAmount(
  record: VaultRecord,
  { amountKind }: SectionDefinition,
  locale: string,
): Detail | null {
  if (!amountKind || !record.currency) return null;
  const paymentLabel =
    record.recurrence === 'none' ? 'Payment' : RECURRENCE_LABELS[record.recurrence];
  const { label, amount } = {
    cover: { label: 'Cover', amount: record.fields.coverAmount },
    value: { label: record.isLiability ? 'Owed' : 'Value', amount: record.value },
    payment: { label: paymentLabel, amount: record.paymentAmount },
  }[amountKind];
  if (!amount || !isPlainDecimal(amount)) return null;
  return { label, text: formatMoney(amount, record.currency, locale) };
}

export function createSummaryEntry(
  record: VaultRecord,
  section: SectionDefinition,
  { profiles, locale }: SummaryOptions,
): SummaryEntry {
  const { category, title, fields, currency } = record;
  const { singularName, subtitleFieldKey } = getTemplate(category);

  function describeField(key: string): Detail | null {
    const definition = getFieldDefinition(category, key);
    const value = fields[key];
    if (!definition || !value) return null;
    return describeWithoutSecret(describeTemplateField(definition, value, { locale, currency }));
  }

  const details = section.fieldKeys.flatMap((key) => describeField(key) ?? []);
  if (category === 'legalDocument' && !fields.originalLocation) {
    details.unshift({ label: 'Where the original is kept', text: 'Not recorded' });
  }
  const description = describeField(subtitleFieldKey)?.text.replace(/\s*\n\s*/g, ', ');
  const subtitleParts = [
    description && description !== title ? description : singularName,
    findProfileLabel(profiles, record.profileId),
  ];
  // A digital account's phone is the holder's own recovery number, not someone to call.
  const phone =
    category === 'digitalAccount'
      ? null
      : (describeField('phone') ?? describeField('assistancePhone'));
  return {
    recordId: record.id,
    category,
    title,
    subtitle: subtitleParts.filter(Boolean).join(' · '),
    details,
    amount: describeAmount(record, section, locale),
    phone: phone?.text ?? null,
  };
}
