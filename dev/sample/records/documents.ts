import { createCardImageFile, createPdfFile } from '../sampleFiles';
import { IN_INDIA, IN_UK, type SampleRecord } from '../sampleRecord';

export const DOCUMENT_RECORDS: SampleRecord[] = [
  {
    category: 'idCard',
    title: 'Passport',
    dateFields: { expiryDate: 26 },
    tags: ['travel'],
    createFiles: () => [createCardImageFile('Photo page', '27388b')],
    fields: {
      kind: 'Passport',
      holder: 'Maya Rao',
      documentNumber: 'X12345678',
      birthDate: '1986-04-12',
      originalLocation: 'Fire safe in the study',
    },
  },
  {
    category: 'idCard',
    title: 'Driving licence',
    dateFields: { expiryDate: 610 },
    createFiles: () => [createCardImageFile('Front', '26704a')],
    fields: { kind: 'Driving licence', holder: 'Maya Rao', documentNumber: 'R000-5418-6632-04' },
  },
  {
    category: 'idCard',
    title: 'Social Security card',
    fields: {
      kind: 'Social Security',
      holder: 'Maya Rao',
      documentNumber: '000-12-3456',
      originalLocation: 'Fire safe in the study',
    },
  },
  {
    category: 'idCard',
    title: 'OCI card',
    ...IN_INDIA,
    tags: ['travel'],
    fields: {
      kind: 'OCI',
      holder: 'Maya Rao',
      documentNumber: 'A0000417',
      originalLocation: 'Fire safe in the study',
    },
  },
  {
    category: 'idCard',
    title: 'PAN card',
    ...IN_INDIA,
    fields: { kind: 'PAN', holder: 'Maya Rao', documentNumber: 'ABCPR1234F' },
  },
  {
    category: 'idCard',
    title: 'National Insurance number',
    ...IN_UK,
    fields: { kind: 'National Insurance', holder: 'Maya Rao', documentNumber: 'QQ123456C' },
  },
  {
    category: 'legalDocument',
    title: 'Will',
    dateFields: { renewalDate: 320 },
    tags: ['estate'],
    createFiles: () => [
      createPdfFile('Last will', [
        'I, Maya Rao, appoint Ravi Rao as my executor.',
        'I appoint Priya Menon as guardian of Anya Rao.',
      ]),
    ],
    fields: {
      kind: 'Will',
      holder: 'Maya Rao',
      issueDate: '2023-05-18',
      executor: 'Ravi Rao',
      institution: 'Okafor Law',
      originalLocation: 'Safe deposit box 214',
      notes: 'Call Grace Okafor first. She holds a signed copy.',
    },
  },
  {
    category: 'legalDocument',
    title: 'Power of attorney',
    tags: ['estate'],
    fields: {
      kind: 'Power of attorney',
      issueDate: '2023-05-18',
      executor: 'Ravi Rao',
      originalLocation: 'Safe deposit box 214',
    },
  },
  {
    category: 'legalDocument',
    title: 'Marriage certificate',
    ...IN_UK,
    fields: {
      kind: 'Marriage certificate',
      issueDate: '2012-09-08',
      originalLocation: 'Fire safe in the study',
    },
  },
  {
    category: 'taxRecord',
    title: 'Federal tax return',
    tags: ['tax', 'joint'],
    fields: {
      kind: 'Income tax return',
      taxYear: '2025',
      institution: 'IRS',
      refund: '1240',
      adviser: 'Tom Lindqvist',
    },
  },
  {
    category: 'taxRecord',
    title: 'Indian tax return',
    ...IN_INDIA,
    tags: ['tax'],
    fields: {
      kind: 'Income tax return',
      taxYear: '2025–26',
      taxId: 'ABCPR1234F',
      taxPaid: '38400',
    },
  },
  {
    category: 'businessRecord',
    title: 'Design studio',
    value: '6350',
    dateFields: { renewalDate: 172 },
    tags: ['work'],
    fields: {
      legalName: 'Rao Design LLC',
      kind: 'Limited company or LLC',
      companyNumber: 'R081442',
      ownershipShare: '100',
    },
  },
  {
    category: 'legalDocument',
    title: 'Anya’s birth certificate',
    tags: ['kids'],
    fields: {
      kind: 'Birth certificate',
      holder: 'Anya Rao',
      issueDate: '2016-02-23',
      originalLocation: 'Fire safe in the study',
    },
  },
  {
    category: 'legalDocument',
    title: 'Health care directive',
    tags: ['estate'],
    fields: { kind: 'Health care directive', executor: 'Ravi Rao', copyHolders: 'Dr Elena Marsh' },
  },
];
