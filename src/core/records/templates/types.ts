import type { Recurrence } from '../../schedule/types';
import type { CATEGORY_IDS_BY_GROUP, CategoryGroupId, CategoryId } from '../categories';

/** Selects a field's keyboard, validator, stored form and display. */
export type FieldType =
  | 'text'
  | 'multiline'
  | 'choice'
  | 'identifier'
  | 'password'
  | 'digits'
  | 'phone'
  | 'email'
  | 'url'
  /** Stored as YYYY-MM-DD. */
  | 'date'
  /** Stored as YYYY-MM. */
  | 'monthYear'
  /** A decimal string in the record's currency that is not part of net worth. */
  | 'amount'
  | 'decimal'
  | 'iban'
  | 'bic'
  | 'ifsc'
  | 'sortCode'
  | 'bsb'
  | 'routingNumber'
  | 'cardNumber';

export interface FieldDefinition {
  key: string;
  label: string;
  type: FieldType;
  /** Masked until authentication, and left out of search and of exports by default. */
  isSecret?: boolean;
  /** An account, card or policy number: its last 4 are shown and it identifies duplicates. */
  isAccountNumber?: boolean;
  /** Listed under More in the editor while it is empty. */
  isUncommon?: boolean;
  /** While empty, offered only to records of these countries. */
  countries?: readonly string[];
  /** The options of a `choice` field, stored as written. */
  choices?: readonly string[];
  /** Puts a `date` or `monthYear` field on the timeline. */
  timelineKind?: 'expiry' | 'renewal';
}

export interface CategoryTemplate {
  id: CategoryId;
  /** "Bank account". */
  singularName: string;
  /** "Bank accounts". */
  pluralName: string;
  /** An example title for the editor. */
  titlePlaceholder: string;
  fields: readonly FieldDefinition[];
  /** The field that lists show under the title. */
  subtitleFieldKey: string;
  /** A `choice` field that the category list offers as a filter. */
  kindFieldKey?: string;
  /** Absent for categories that are not part of net worth. */
  valueLabel?: string;
  /** Absent for categories without a payment amount. */
  paymentLabel?: string;
  hasTotp: boolean;
  defaults: {
    isLiability?: boolean;
    isLiquid?: boolean;
    isInvestment?: boolean;
    recurrence?: Recurrence;
    reminderOffsetsDays?: readonly number[];
  };
}

/** One template for each category of a group. */
export type GroupTemplates<GroupId extends CategoryGroupId> = Record<
  (typeof CATEGORY_IDS_BY_GROUP)[GroupId][number],
  CategoryTemplate
>;
