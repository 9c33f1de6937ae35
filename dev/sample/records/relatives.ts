import { IN_INDIA, type SampleRecord } from '../sampleRecord';

export const RAVI_RECORDS: SampleRecord[] = [
  {
    category: 'bankAccount',
    title: 'Ravi’s checking',
    value: '3840.6',
    valueYearAgo: '3120',
    fields: {
      institution: 'Prairie Bank',
      kind: 'Checking or current',
      accountNumber: '0091447302',
      routingNumber: '123456780',
    },
  },
  {
    category: 'retirement',
    title: '403(b)',
    value: '96200',
    valueYearAgo: '84500',
    fields: { institution: 'Northgate Investments', kind: '401(k) or 403(b)', nominee: 'Maya Rao' },
  },
  {
    category: 'subscription',
    title: 'Climbing gym',
    paymentAmount: '59',
    dueInDays: 9,
    fields: { institution: 'Boulder Barn', plan: 'Monthly', paymentMethod: 'Travel Visa' },
  },
  {
    category: 'idCard',
    title: 'Passport',
    dateFields: { expiryDate: 1240 },
    fields: { kind: 'Passport', holder: 'Ravi Rao', documentNumber: 'X23456789' },
  },
];

export const ANYA_RECORDS: SampleRecord[] = [
  {
    category: 'bankAccount',
    title: 'Pocket money',
    value: '310',
    valueYearAgo: '140',
    fields: { institution: 'Lakeside Credit Union', kind: 'Savings' },
  },
  {
    category: 'idCard',
    title: 'Passport',
    dateFields: { expiryDate: 410 },
    fields: { kind: 'Passport', holder: 'Anya Rao', documentNumber: 'X34567890' },
  },
  {
    category: 'digitalAccount',
    title: 'School login',
    fields: {
      url: 'https://school.example.com',
      username: 'anya.rao',
      password: 'purple-comet-piano-7',
    },
  },
];

export const GRANDPA_RECORDS: SampleRecord[] = [
  {
    category: 'bankAccount',
    title: 'Pension account',
    ...IN_INDIA,
    value: '486000',
    valueYearAgo: '452000',
    fields: {
      institution: 'Deccan Bank',
      kind: 'Savings',
      accountNumber: '50100118830274',
      ifsc: 'DECN0001207',
      nominee: 'Maya Rao',
    },
  },
  {
    category: 'healthInsurance',
    title: 'Senior health cover',
    ...IN_INDIA,
    paymentAmount: '42000',
    dueInDays: 58,
    recurrence: 'yearly',
    fields: { institution: 'Sahyadri Health', kind: 'Medical', policyNumber: 'SH-5520817' },
  },
  {
    category: 'legalDocument',
    title: 'Will',
    ...IN_INDIA,
    fields: {
      kind: 'Will',
      executor: 'Maya Rao',
      originalLocation: 'Steel cupboard in the bedroom',
    },
  },
];
