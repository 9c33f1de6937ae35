export const CATEGORY_IDS_BY_GROUP = {
  money: ['bankAccount', 'investment', 'retirement', 'crypto'],
  debtsAndBills: ['creditCard', 'loan', 'bill', 'subscription'],
  insurance: [
    'lifeInsurance',
    'healthInsurance',
    'autoInsurance',
    'homeInsurance',
    'travelInsurance',
  ],
  property: ['property', 'vehicle', 'collectible', 'safeDepositBox'],
  documents: ['idCard', 'legalDocument', 'taxRecord', 'businessRecord'],
  peopleAndLogins: ['digitalAccount', 'beneficiary', 'contact'],
} as const;

export type CategoryGroupId = keyof typeof CATEGORY_IDS_BY_GROUP;
export type CategoryId = (typeof CATEGORY_IDS_BY_GROUP)[CategoryGroupId][number];

export const CATEGORY_IDS: readonly CategoryId[] = Object.values(CATEGORY_IDS_BY_GROUP).flat();
