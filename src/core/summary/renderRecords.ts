import { groupBy } from '../collections';
import { getCountryName } from '../money/countries';
import { formatMoney } from '../money/formatMoney';
import { mapInBatches } from '../processInBatches';
import { CATEGORY_IDS } from '../records/categories';
import {
  listExtraFields,
  listScheduleFields,
  listTemplateFields,
  MASKED_TEXT,
  type DisplayField,
} from '../records/listRecordFields';
import type { Attachment, VaultRecord } from '../records/record';
import { sortByTitle } from '../records/search';
import { getTemplate } from '../records/templates';
import { html, type SafeHtml } from '../text/escapeHtml';
import { formatCount } from '../text/formatCount';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { describeWithoutSecret, findProfileLabel } from './recordDetails';
import { renderEntry, renderSection, type ReportDetail } from './renderReport';
import type { SummaryOptions } from './summaryEntry';

export interface RecordsOptions extends SummaryOptions {
  /** When false, no secret is in the output, apart from the last 4 of an account number. */
  includesSecrets: boolean;
  /** Replaces an attachment's name, such as with a link. */
  renderAttachment?: (attachment: Attachment) => SafeHtml;
}

function listFields(record: VaultRecord, locale: string): DisplayField[] {
  const { totpSecret: text } = record;
  return [
    ...listTemplateFields(record, locale),
    ...listExtraFields(record),
    ...(text
      ? [{ key: 'totpSecret', label: 'Two-factor setup key', text, maskedText: MASKED_TEXT }]
      : []),
    ...listScheduleFields(record, locale),
  ];
}

function describeField(field: DisplayField, includesSecrets: boolean): ReportDetail {
  const { label, text, maskedText } = field;
  if (includesSecrets) return { label, text, isSecret: maskedText !== undefined };
  return describeWithoutSecret(field) ?? { label, text: 'Hidden' };
}

function renderRecord(record: VaultRecord, options: RecordsOptions): SafeHtml {
  const { category, value, currency, country, tags } = record;
  const { locale, profiles, renderAttachment = ({ name }: Attachment) => name } = options;
  const subtitleParts = [
    record.deletedAt !== null && 'In Trash',
    findProfileLabel(profiles, record.profileId),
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
      ...listFields(record, locale).map((field) => describeField(field, options.includesSecrets)),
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
  const recordsByCategory = groupBy(records, ({ category }) => category);
  const sections: SafeHtml[] = [];
  for (const category of CATEGORY_IDS) {
    const categoryRecords = recordsByCategory.get(category);
    if (!categoryRecords) continue;
    await yieldToEventLoop();
    const entries = await mapInBatches(sortByTitle(categoryRecords), (record) =>
      renderRecord(record, options),
    );
    const note = formatCount(entries.length, 'record');
    sections.push(renderSection(getTemplate(category).pluralName, note, entries));
  }
  return html`${sections}`;
}
