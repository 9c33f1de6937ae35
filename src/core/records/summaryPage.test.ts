import { nodeCryptoProvider } from '../../adapters/node/cryptoProvider';
import { encryptJson } from '../crypto/encryption';
import { encryptPage, tryDecryptPage } from './summaryPage';
import { createSummary } from './testing/createSummary';

const PROFILE = { id: 'profile', crypto: nodeCryptoProvider, key: new Uint8Array(32).fill(1) };

const PAGE = [
  createSummary('Only required properties'),
  createSummary('Every property', {
    subtitle: 'Crédit \\東京 🏦',
    lastFour: '4242',
    kind: 'Savings',
    numberHashes: ['ab12'],
    tags: ['joint'],
    country: 'FR',
    currency: 'EUR',
    value: '0',
    paymentAmount: '12.5',
    isLiability: true,
    isLiquid: true,
    isInvestment: true,
    dueDate: '2027-01-31',
    recurrence: 'monthly',
    anchorDay: 31,
    paidDueDates: ['2027-02-28'],
    timelineDates: [{ kind: 'expiry', date: '2030-01-31', fieldKey: 'expiryDate' }],
    reminderOffsetsDays: [],
    deletedAt: 0,
    isUnreadable: true,
    searchTitleLength: 15,
  }),
  ...['isLiability', 'isLiquid', 'isInvestment', 'isUnreadable'].map((flag) =>
    createSummary(flag, { [flag]: true }),
  ),
];

test('a page keeps every property of its summaries', () => {
  expect(tryDecryptPage(PROFILE, 7, encryptPage(PROFILE, 7, PAGE))).toEqual(PAGE);
});

test('a page of objects, as the first release stored it, opens', () => {
  expect(tryDecryptPage(PROFILE, 7, encryptJson(PROFILE, 'summaries/7', PAGE))).toEqual(PAGE);
});

test('a page does not open at another index', () => {
  expect(tryDecryptPage(PROFILE, 8, encryptPage(PROFILE, 7, PAGE))).toBeNull();
});
