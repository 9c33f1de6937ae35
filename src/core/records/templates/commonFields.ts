import type { FieldDefinition, FieldType } from './types';

type FieldOptions = Omit<FieldDefinition, 'key' | 'label' | 'type'>;

export function defineField(
  key: string,
  label: string,
  type: FieldType = 'text',
  options: FieldOptions = {},
): FieldDefinition {
  return { key, label, type, ...options };
}

export function defineSecret(key: string, label: string, type: FieldType): FieldDefinition {
  return defineField(key, label, type, { isSecret: true });
}

export function defineChoice(key: string, label: string, choices: string[]): FieldDefinition {
  return defineField(key, label, 'choice', { choices: [...choices, 'Other'] });
}

export function relabelField(field: FieldDefinition, label: string): FieldDefinition {
  return { ...field, label };
}

export function limitToCountries(field: FieldDefinition, countries: string[]): FieldDefinition {
  return { ...field, countries };
}

/** Orders a template's fields: the common ones, then notes, then those listed under More. */
export function listFields(
  commonFields: FieldDefinition[],
  uncommonFields: FieldDefinition[],
): FieldDefinition[] {
  return [
    ...commonFields,
    defineField('notes', 'Notes', 'multiline'),
    ...uncommonFields.map((field) => ({ ...field, isUncommon: true })),
  ];
}

const SECRET_NUMBER = { isSecret: true, isAccountNumber: true };

export const INSTITUTION = defineField('institution', 'Provider');
export const ACCOUNT_NUMBER = defineField(
  'accountNumber',
  'Account number',
  'identifier',
  SECRET_NUMBER,
);
export const CARD_NUMBER = defineField('cardNumber', 'Card number', 'cardNumber', SECRET_NUMBER);
export const DOCUMENT_NUMBER = defineField(
  'documentNumber',
  'Document number',
  'identifier',
  SECRET_NUMBER,
);
export const POLICY_NUMBER = defineField('policyNumber', 'Policy number', 'identifier', {
  isAccountNumber: true,
});
export const IBAN = defineField('iban', 'IBAN', 'iban', SECRET_NUMBER);
export const HOLDER = defineField('holder', 'Account holder');
export const OWNER = relabelField(HOLDER, 'Owner');
export const JOINT_HOLDER = defineField('jointHolder', 'Joint holder');
export const NOMINEE = defineField('nominee', 'Nominee or beneficiary');
export const ADVISER = defineField('adviser', 'Adviser or agent');
export const PHONE = defineField('phone', 'Phone', 'phone');
export const EMAIL = defineField('email', 'Email', 'email');
export const WEBSITE = defineField('url', 'Website', 'url');
export const ADDRESS = defineField('address', 'Address', 'multiline');
const USERNAME = defineField('username', 'Username', 'identifier');
const PASSWORD = defineSecret('password', 'Password', 'password');
export const PIN = defineSecret('pin', 'PIN', 'digits');
export const START_DATE = defineField('startDate', 'Start date', 'date');
export const ISSUE_DATE = defineField('issueDate', 'Issued on', 'date');
export const BIRTH_DATE = defineField('birthDate', 'Date of birth', 'date');
export const EXPIRY_DATE = defineField('expiryDate', 'Expires', 'date', { timelineKind: 'expiry' });
export const RENEWAL_DATE = defineField('renewalDate', 'Renews', 'date', {
  timelineKind: 'renewal',
});
export const MATURITY_DATE = defineField('maturityDate', 'Matures', 'date', {
  timelineKind: 'expiry',
});
export const INTEREST_RATE = defineField('interestRate', 'Interest rate (%)', 'decimal');
export const OWNERSHIP_SHARE = defineField('ownershipShare', 'Share owned (%)', 'decimal');
export const PURCHASE_DATE = defineField('purchaseDate', 'Bought on', 'date');
export const PURCHASE_PRICE = defineField('purchasePrice', 'Purchase price', 'amount');
export const PAYMENT_METHOD = defineField('paymentMethod', 'Paid from');
export const TAX_ID = defineSecret('taxId', 'Tax ID', 'identifier');
export const ORIGINAL_LOCATION = defineField('originalLocation', 'Where the original is kept');

export const LOGIN_FIELDS = [WEBSITE, USERNAME, PASSWORD];
