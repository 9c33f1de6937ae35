import { CATEGORY_IDS_BY_GROUP, type CategoryId } from '../records/categories';
import type { VaultRecord } from '../records/record';
import { getTemplate } from '../records/templates';

export type SummarySectionId =
  | 'contacts'
  | 'originals'
  | 'beneficiaries'
  | 'policies'
  | 'accounts'
  | 'paymentsToStop'
  | 'paymentsToKeep'
  | 'onlineAccounts';

export interface SectionDefinition {
  id: SummarySectionId;
  title: string;
  advice: string;
  /** Without it, an empty section is left out. */
  emptyText?: string;
  includesRecord: (record: VaultRecord) => boolean;
  /** Selects the records that are listed before the others. */
  isUrgent?: (record: VaultRecord) => boolean;
  /** The template fields that an entry shows, after the template's subtitle field. */
  fieldKeys: readonly string[];
  amountKind?: 'cover' | 'value' | 'payment';
}

const INSURANCE_CATEGORIES: readonly CategoryId[] = CATEGORY_IDS_BY_GROUP.insurance;
/** Policies and accounts name their papers in their own sections. */
const CATEGORIES_WITH_ORIGINALS: readonly CategoryId[] = [
  ...CATEGORY_IDS_BY_GROUP.property,
  ...CATEGORY_IDS_BY_GROUP.documents,
];
const CATEGORIES_ALWAYS_WITH_ORIGINALS: readonly CategoryId[] = ['legalDocument', 'safeDepositBox'];
/** Missing one of these payments can end a policy, default a debt or forfeit a box. */
const CATEGORIES_UNSAFE_TO_STOP: readonly CategoryId[] = [
  ...INSURANCE_CATEGORIES,
  'loan',
  'creditCard',
  'safeDepositBox',
  'taxRecord',
];
const PAYMENT_FIELD_KEYS = ['accountNumber', 'paymentMethod', 'cancellation'];

function isRecurringPayment({
  category,
  recurrence,
  paymentAmount,
  dueDate,
}: VaultRecord): boolean {
  // A provider keeps charging whether or not its schedule was entered.
  if (category === 'subscription') return true;
  if (category === 'bill') return recurrence !== 'none' || dueDate === null;
  const hasPayment = paymentAmount !== null || dueDate !== null;
  return recurrence !== 'none' && hasPayment && getTemplate(category).paymentLabel !== undefined;
}

export const SECTION_DEFINITIONS: readonly SectionDefinition[] = [
  {
    id: 'contacts',
    title: 'Who to call',
    advice: 'Emergency contacts first, then our advisers.',
    emptyText: 'No contacts are recorded.',
    includesRecord: ({ category }) => category === 'contact',
    isUrgent: ({ fields }) => fields.kind === 'Emergency',
    fieldKeys: ['institution', 'email', 'alternatePhone', 'clientReference', 'heldItems'],
  },
  {
    id: 'originals',
    title: 'Where the will and originals are',
    advice: 'Courts and banks usually ask for the original, not a copy.',
    emptyText: 'No will or original documents are recorded.',
    includesRecord: ({ category, fields }) =>
      CATEGORIES_ALWAYS_WITH_ORIGINALS.includes(category) ||
      (CATEGORIES_WITH_ORIGINALS.includes(category) && fields.originalLocation !== undefined),
    isUrgent: ({ category, fields }) => category === 'legalDocument' && fields.kind === 'Will',
    fieldKeys: ['originalLocation', 'executor', 'copyHolders', 'branch', 'boxNumber', 'contents'],
  },
  {
    id: 'beneficiaries',
    title: 'Who inherits',
    advice: 'These are our notes. The will and each nomination decide.',
    includesRecord: ({ category }) => category === 'beneficiary',
    isUrgent: ({ fields }) => fields.kind === 'Primary',
    fieldKeys: ['inheritance', 'inheritanceShare', 'guardian', 'namedIn'],
  },
  {
    id: 'policies',
    title: 'Policies to claim',
    advice: 'Call each insurer early: a claim can have a time limit.',
    emptyText: 'No insurance policies are recorded.',
    includesRecord: ({ category }) => INSURANCE_CATEGORIES.includes(category),
    isUrgent: ({ category }) => category === 'lifeInsurance',
    fieldKeys: ['policyNumber', 'insured', 'nominee', 'expiryDate', 'originalLocation'],
    amountKind: 'cover',
  },
  {
    id: 'accounts',
    title: 'Accounts and debts',
    advice: 'Amounts are as last entered. Ask each provider for today’s.',
    emptyText: 'No accounts, property or debts are recorded.',
    // A policy's cash value is not owned in addition to its cover.
    includesRecord: ({ category }) =>
      getTemplate(category).valueLabel !== undefined && !INSURANCE_CATEGORIES.includes(category),
    isUrgent: ({ isLiability }) => !isLiability,
    fieldKeys: [
      'accountNumber',
      'iban',
      'cardNumber',
      'jointHolder',
      'nominee',
      'loanInsurance',
      'originalLocation',
    ],
    amountKind: 'value',
  },
  {
    id: 'paymentsToStop',
    title: 'Payments to stop',
    advice:
      'Cancel what nobody needs. Keep paying taxes, fees and the home’s bills, and move them to another name.',
    emptyText: 'No bills or subscriptions are recorded.',
    includesRecord: (record) =>
      isRecurringPayment(record) && !CATEGORIES_UNSAFE_TO_STOP.includes(record.category),
    isUrgent: ({ category }) => category === 'subscription',
    fieldKeys: PAYMENT_FIELD_KEYS,
    amountKind: 'payment',
  },
  {
    id: 'paymentsToKeep',
    title: 'Payments to ask about first',
    advice: 'Stopping one of these can end a policy or put a debt in default.',
    includesRecord: (record) =>
      isRecurringPayment(record) && CATEGORIES_UNSAFE_TO_STOP.includes(record.category),
    fieldKeys: PAYMENT_FIELD_KEYS,
    amountKind: 'payment',
  },
  {
    id: 'onlineAccounts',
    title: 'Wishes for online accounts',
    advice: 'The passwords are in each record.',
    includesRecord: ({ category, fields }) =>
      category === 'digitalAccount' && fields.legacyWish !== undefined,
    fieldKeys: ['legacyWish', 'nominee'],
  },
];
