import type { CalendarDate, Recurrence } from '../schedule/types';
import type { CategoryId } from './categories';

export interface CustomField {
  id: string;
  label: string;
  value: string;
  isSecret: boolean;
}

export interface Attachment {
  id: string;
  name: string;
  mimeType: string;
  /** Plaintext size in bytes. */
  size: number;
  /** The file's own AES-256 key, in base64. */
  key: string;
  ciphertextSize: number;
  /** SHA-256 of the stored file, in hex. */
  ciphertextHash: string;
}

export interface Payment {
  /** The occurrence that this payment settles, unique within a record. */
  dueDate: CalendarDate;
  paidOn: CalendarDate;
  amount: string | null;
  currency: string | null;
  /** False after Undo. */
  isPaid: boolean;
}

/** What the editor edits. Amounts are plain decimal strings. */
export interface RecordValues {
  category: CategoryId;
  title: string;
  /** Non-empty values by template field key. */
  fields: Record<string, string>;
  customFields: CustomField[];
  tags: string[];
  attachments: Attachment[];
  /** ISO 3166-1 alpha-2. */
  country: string | null;
  /** ISO 4217; set whenever `value` or `paymentAmount` is. */
  currency: string | null;
  /** What the record is worth or, for a liability, owes. */
  value: string | null;
  /** What recurs. Never an asset. */
  paymentAmount: string | null;
  isLiability: boolean;
  isLiquid: boolean;
  isInvestment: boolean;
  dueDate: CalendarDate | null;
  recurrence: Recurrence;
  /** The intended day of the month, which a shorter month clamps; null without `dueDate`. */
  anchorDay: number | null;
  reminderOffsetsDays: number[];
  /** A base32 secret or an otpauth URI. */
  totpSecret: string | null;
}

export interface VaultRecord extends RecordValues {
  id: string;
  profileId: string;
  createdAt: number;
  updatedAt: number;
  /** When `value` was last entered or confirmed. */
  valueUpdatedAt: number | null;
  /** Set while the record is in Trash. */
  deletedAt: number | null;
  /** Newest first. `dueDate` already skips every paid occurrence. */
  payments: Payment[];
}

export interface TimelineDate {
  kind: 'expiry' | 'renewal';
  date: CalendarDate;
  /** The template field that holds the date. */
  fieldKey: string;
}

/**
 * The non-secret part of a record that lists, search, totals and the timeline read. Null, false
 * and empty values are omitted, which keeps the index small.
 */
export interface RecordSummary {
  id: string;
  profileId: string;
  category: CategoryId;
  title: string;
  /** The value of the template's subtitle field, such as the bank. */
  subtitle?: string;
  /** The last 4 characters of the account, card or policy number. */
  lastFour?: string;
  /** The contact kind, document type or similar that the category list filters by. */
  kind?: string;
  /** Title, tags, non-secret fields and last digits, normalised for search. */
  searchText: string;
  /** The length of the title in `searchText`, where normalising changes it, as for "ß" or Hangul. */
  searchTitleLength?: number;
  /** Keyed hashes of account and card numbers, for duplicate detection. */
  numberHashes?: string[];
  tags?: string[];
  country?: string;
  currency?: string;
  value?: string;
  paymentAmount?: string;
  isLiability?: true;
  isLiquid?: true;
  isInvestment?: true;
  dueDate?: CalendarDate;
  recurrence?: Exclude<Recurrence, 'none'>;
  anchorDay?: number;
  /** Paid occurrences after `dueDate`, which a projection of the schedule must skip. */
  paidDueDates?: CalendarDate[];
  timelineDates?: TimelineDate[];
  /** Present when `dueDate` or `timelineDates` is. */
  reminderOffsetsDays?: number[];
  deletedAt?: number;
  /** The record's row and history failed to decrypt; `category` and `title` are placeholders. */
  isUnreadable?: true;
}
