import { getCountryName } from '../money/countries';
import { formatMoney } from '../money/formatMoney';
import { CATEGORY_IDS } from '../records/categories';
import type { Attachment, VaultRecord } from '../records/record';
import { sortByTitle } from '../records/search';
import { getFieldDefinition, getTemplate } from '../records/templates';
import { formatFieldValue } from '../records/validation/formatFieldValue';
import { formatLongDate, RECURRENCE_LABELS } from '../schedule/formatDate';
import { html, type SafeHtml } from '../text/escapeHtml';
import { formatCount } from '../text/formatCount';
import { processInBatches } from '../yieldToEventLoop';
import { describeWithoutSecret, findProfileName } from './recordDetails';
import { renderEntry, renderSection, type ReportDetail } from './renderReport';
import type { SummaryOptions } from './summaryEntry';

export interface RecordsOptions extends SummaryOptions {
  /** When false, no secret is in the output, apart from the last 4 of an account number. */
  includesSecrets: boolean;
  /** Replaces an attachment's name, such as with a link. */
  renderAttachment?: (attachment: Attachment) => SafeHtml;
}

function describeSecret(
  label: string,
  text: string,
  { includesSecrets }: RecordsOptions,
): ReportDetail {
  return includesSecrets ? { label, text, isSecret: true } : { label, text: 'Hidden' };
}

function listTemplateDetails(record: VaultRecord, options: RecordsOptions): ReportDetail[] {
  const { locale, includesSecrets } = options;
  return getTemplate(record.category).fields.flatMap((definition) => {
    const value = record.fields[definition.key];
    if (!value) return [];
    const isRevealed = definition.isSecret && includesSecrets;
    const detail = isRevealed ? null : describeWithoutSecret(record, definition, locale);
    return (
      detail ??
      describeSecret(definition.label, formatFieldValue(definition, value, { locale }), options)
    );
  });
}

function listExtraDetails(record: VaultRecord, options: RecordsOptions): ReportDetail[] {
  const { category, fields, customFields, totpSecret } = record;
  // A key that the template lacks came from a newer version or a sync merge, and may be a secret.
  const unknownFields = Object.entries(fields).filter(
    ([key]) => !getFieldDefinition(category, key),
  );
  return [
    ...customFields.map(({ label, value, isSecret }) =>
      isSecret ? describeSecret(label, value, options) : { label, text: value },
    ),
    ...unknownFields.map(([key, value]) => describeSecret(key, value, options)),
    ...(totpSecret ? [describeSecret('Two-factor setup key', totpSecret, options)] : []),
  ];
}

function listScheduleDetails(record: VaultRecord, locale: string): ReportDetail[] {
  const { category, currency, paymentAmount, dueDate, recurrence } = record;
  const details: ReportDetail[] = [];
  if (paymentAmount !== null && currency) {
    const label = getTemplate(category).paymentLabel ?? 'Payment';
    details.push({ label, text: formatMoney(paymentAmount, currency, locale) });
  }
  if (dueDate) details.push({ label: 'Next due', text: formatLongDate(dueDate, locale) });
  if (details.length > 0 && recurrence !== 'none') {
    details.push({ label: 'Repeats', text: RECURRENCE_LABELS[recurrence] });
  }
  return details;
}

function renderRecord(record: VaultRecord, options: RecordsOptions): SafeHtml {
  const { category, value, currency, country, tags } = record;
  const { locale, profiles, renderAttachment = ({ name }: Attachment) => name } = options;
  const subtitleParts = [
    record.deletedAt !== null && 'In Trash',
    findProfileName(profiles, record.profileId),
    country && getCountryName(country),
  ];
  const valueLabel = getTemplate(category).valueLabel ?? 'Value';
  return renderEntry({
    title: record.title,
    subtitle: subtitleParts.filter(Boolean).join(' · '),
    amount:
      value !== null && currency
        ? { label: valueLabel, text: formatMoney(value, currency, locale) }
        : null,
    details: [
      ...listTemplateDetails(record, options),
      ...listExtraDetails(record, options),
      ...listScheduleDetails(record, locale),
      ...(tags.length > 0 ? [{ label: 'Tags', text: tags.join(', ') }] : []),
      ...record.attachments.map((attachment) => ({
        label: 'Attachment',
        text: renderAttachment(attachment),
      })),
    ],
  });
}

/** Sections for `renderReport`: one for each category that has records, in the app's order. */
export async function renderRecords(
  records: readonly VaultRecord[],
  options: RecordsOptions,
): Promise<SafeHtml> {
  const sortedRecords = sortByTitle(records);
  const sections: SafeHtml[] = [];
  for (const categoryId of CATEGORY_IDS) {
    const entries: SafeHtml[] = [];
    await processInBatches(
      sortedRecords.filter(({ category }) => category === categoryId),
      (batch) => void entries.push(...batch.map((record) => renderRecord(record, options))),
    );
    if (entries.length === 0) continue;
    sections.push(
      renderSection(
        getTemplate(categoryId).pluralName,
        formatCount(entries.length, 'record'),
        entries,
      ),
    );
  }
  return html`${sections}`;
}
