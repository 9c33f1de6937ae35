import type { CategoryId } from '../../core/records/categories';

/** What belongs in each category, short enough for one line. */
export const CATEGORY_EXAMPLES: Record<CategoryId, string> = {
  bankAccount: 'Checking, savings, deposits',
  investment: 'Shares, funds, bonds',
  retirement: 'Pensions, 401(k), super, EPF',
  crypto: 'Wallets and exchanges',
  creditCard: 'Credit and store cards',
  loan: 'Mortgage, car or student loan',
  bill: 'Rent, utilities, phone',
  subscription: 'Streaming, apps, memberships',
  lifeInsurance: 'Term and whole life policies',
  healthInsurance: 'Medical, dental, vision',
  autoInsurance: 'Car and motorcycle cover',
  homeInsurance: 'Buildings, contents, renters',
  travelInsurance: 'Single trip or annual cover',
  property: 'Houses, flats, land',
  vehicle: 'Cars, motorcycles, boats',
  collectible: 'Jewellery, gold, art',
  safeDepositBox: 'Bank lockers and safes',
  idCard: 'Passports, licences, national IDs',
  legalDocument: 'Wills, deeds, powers of attorney',
  taxRecord: 'Returns and assessments',
  businessRecord: 'Companies and partnerships',
  digitalAccount: 'Logins, passwords, one-time codes',
  beneficiary: 'Who inherits what',
  contact: 'Emergency contacts and advisers',
};
