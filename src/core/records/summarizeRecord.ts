import { deriveIdentifier, type Cipher } from '../crypto/encryption';
import { getMonthEndDate, isCalendarDate } from '../schedule/calendarDate';
import type { Entity } from '../storage/entity';
import { normalizeText } from '../text/normalizeText';
import type { RecordSummary, RecordValues, TimelineDate, VaultRecord } from './record';
import { decodeRecord } from './recordRegisters';
import { getTemplate } from './templates';
import type { FieldDefinition } from './templates/types';
import { groupBankCode } from './validation/bankNumbers';

type Profile = Cipher & { id: string };

/** 64 bits, which rules out a chance match within one profile. */
const NUMBER_HASH_LENGTH = 16;

/** Numbers this short are not shown or indexed in part, because the part would be the whole. */
const MIN_NUMBER_LENGTH = 5;

/** People search for a number with or without the separators that it is shown with. */
function listAlternativeForms({ type }: FieldDefinition, value: string): string[] {
  if (type === 'phone') return [value.replace(/\D/g, '')];
  return type === 'sortCode' || type === 'bsb' ? [groupBankCode(type, value)] : [];
}

/** `record` may be unsaved, as when it is checked for duplicates. */
export function summarizeRecord(
  profile: Profile,
  id: string,
  record: RecordValues & Partial<VaultRecord>,
): RecordSummary {
  const template = getTemplate(record.category);
  const searchTerms = [record.title, ...record.tags];
  const numberHashes: string[] = [];
  const timelineDates: TimelineDate[] = [];
  const summary: RecordSummary = {
    id,
    profileId: profile.id,
    category: record.category,
    title: record.title,
    searchText: '',
  };

  for (const definition of template.fields) {
    const value = record.fields[definition.key];
    if (!value) continue;
    const { key, type, isSecret, isAccountNumber, timelineKind } = definition;
    if (isAccountNumber) {
      const number = value.replace(/[\s-]/g, '').toUpperCase();
      numberHashes.push(deriveIdentifier(profile, `number/${number}`).slice(0, NUMBER_HASH_LENGTH));
      if (number.length >= MIN_NUMBER_LENGTH) {
        summary.lastFour ??= number.slice(-4);
        searchTerms.push(number.slice(-4));
      }
    }
    if (timelineKind) {
      const date = type === 'monthYear' ? getMonthEndDate(value) : value;
      // Sync can merge a value of another type into a record whose category changed.
      if (isCalendarDate(date)) timelineDates.push({ kind: timelineKind, date, fieldKey: key });
    }
    if (isSecret) continue;
    searchTerms.push(value, ...listAlternativeForms(definition, value));
    if (key === template.subtitleFieldKey) summary.subtitle = value;
    if (key === template.kindFieldKey) summary.kind = value;
  }
  for (const { label, value, isSecret } of record.customFields) {
    searchTerms.push(isSecret ? label : `${label} ${value}`);
  }
  summary.searchText = normalizeText(searchTerms.join(' '));
  const searchTitleLength = normalizeText(record.title).length;
  if (searchTitleLength !== record.title.length) summary.searchTitleLength = searchTitleLength;

  if (numberHashes.length > 0) summary.numberHashes = numberHashes;
  if (timelineDates.length > 0) summary.timelineDates = timelineDates;
  if (record.tags.length > 0) summary.tags = record.tags;
  if (record.country) summary.country = record.country;
  if (record.currency) summary.currency = record.currency;
  if (record.value !== null) summary.value = record.value;
  if (record.paymentAmount !== null) summary.paymentAmount = record.paymentAmount;
  if (record.isLiability) summary.isLiability = true;
  if (record.isLiquid) summary.isLiquid = true;
  if (record.isInvestment) summary.isInvestment = true;
  if (record.recurrence !== 'none') summary.recurrence = record.recurrence;
  if (record.anchorDay !== null) summary.anchorDay = record.anchorDay;
  if (typeof record.deletedAt === 'number') summary.deletedAt = record.deletedAt;
  const { dueDate, payments = [] } = record;
  if (dueDate) {
    summary.dueDate = dueDate;
    const laterPayments = payments.filter((payment) => payment.isPaid && payment.dueDate > dueDate);
    if (laterPayments.length > 0) summary.paidDueDates = laterPayments.map((item) => item.dueDate);
  }
  if (dueDate || timelineDates.length > 0) summary.reminderOffsetsDays = record.reminderOffsetsDays;
  return summary;
}

/** `entity` is null for a damaged row, and has no category when rebuilt from damaged history. */
export function summarizeEntity(
  profile: Profile,
  id: string,
  entity: Entity | null,
): RecordSummary {
  if (entity?.registers.category) {
    return summarizeRecord(profile, id, decodeRecord(id, profile.id, entity));
  }
  return {
    id,
    profileId: profile.id,
    category: 'legalDocument',
    title: 'Unreadable record',
    searchText: 'unreadable record',
    isUnreadable: true,
  };
}
