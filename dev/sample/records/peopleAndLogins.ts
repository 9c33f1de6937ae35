import type { SampleRecord } from '../sampleRecord';

export const PEOPLE_AND_LOGIN_RECORDS: SampleRecord[] = [
  {
    category: 'digitalAccount',
    title: 'Personal email',
    totpSecret: 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ',
    tags: ['estate'],
    fields: {
      url: 'https://mail.example.com',
      username: 'maya@example.com',
      password: 'tV7!qLm2-Rw9#kZe',
      nominee: 'Ravi Rao',
      legacyWish: 'Save the data, then close it',
    },
  },
  {
    category: 'digitalAccount',
    title: 'Family photos',
    tags: ['joint'],
    fields: {
      url: 'https://photos.example.com',
      username: 'maya@example.com',
      password: 'Hn4$wXp8_cJ2uB6y',
      legacyWish: 'Hand it over',
    },
  },
  {
    category: 'digitalAccount',
    title: 'Home Wi-Fi',
    tags: ['home'],
    customFields: [
      { id: 'guestPassword', label: 'Guest password', value: 'lantern-otter-42', isSecret: true },
    ],
    fields: {
      url: 'https://router.example.com',
      username: 'AlderLane',
      password: 'maple-kettle-river-93',
    },
  },
  {
    category: 'digitalAccount',
    title: 'School portal',
    tags: ['kids'],
    fields: { url: 'https://school.example.com', username: 'mrao', password: 'z8Q&e3Ks!vD5nT1a' },
  },
  {
    category: 'digitalAccount',
    title: 'Airline miles',
    tags: ['travel'],
    fields: {
      url: 'https://miles.example.com',
      username: 'MR4471820',
      password: 'Pf6^yG9b-Lu3xW7c',
    },
  },
  {
    category: 'digitalAccount',
    title: 'Patient portal',
    fields: {
      url: 'https://health.example.com',
      username: 'maya.rao',
      password: 'c2M*r7Yh+Ea4jN8s',
    },
  },
  {
    category: 'beneficiary',
    title: 'Ravi Rao',
    tags: ['estate'],
    fields: {
      relationship: 'Husband',
      kind: 'Primary',
      inheritanceShare: '100',
      phone: '+1 608 555 0171',
    },
  },
  {
    category: 'beneficiary',
    title: 'Anya Rao',
    tags: ['estate', 'kids'],
    fields: {
      relationship: 'Daughter',
      kind: 'Backup',
      inheritance: 'The college fund and the gold bangles',
      guardian: 'Priya Menon',
    },
  },
  {
    category: 'contact',
    title: 'Priya Menon',
    fields: {
      kind: 'Emergency',
      relationship: 'Sister',
      phone: '+1 312 555 0186',
      email: 'priya@example.com',
      heldItems: 'Spare house key',
    },
  },
  {
    category: 'contact',
    title: 'Dr Elena Marsh',
    fields: { kind: 'Emergency', relationship: 'Family doctor', phone: '+1 608 555 0104' },
  },
  {
    category: 'contact',
    title: 'Grace Okafor',
    tags: ['estate'],
    fields: {
      kind: 'Professional',
      relationship: 'Lawyer',
      institution: 'Okafor Law',
      phone: '+1 608 555 0135',
      email: 'grace@example.com',
    },
  },
  {
    category: 'contact',
    title: 'Tom Lindqvist',
    tags: ['tax'],
    fields: { kind: 'Professional', relationship: 'Accountant', phone: '+1 608 555 0158' },
  },
  {
    category: 'digitalAccount',
    title: 'Laptop',
    tags: ['estate'],
    fields: { username: 'maya', password: 'copper-violin-harbor-58' },
  },
  {
    category: 'contact',
    title: 'Suresh Patil',
    country: 'IN',
    fields: {
      kind: 'Professional',
      relationship: 'Property manager',
      email: 'suresh@example.com',
      heldItems: 'Keys to the Pune flat',
    },
  },
];
