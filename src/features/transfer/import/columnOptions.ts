import type { Option } from '../../../components/sheets/OptionSheet';
import type { ColumnTarget } from '../../../core/import/spreadsheet/columnTargets';

export const TARGET_LABELS: Record<ColumnTarget, string> = {
  title: 'Name',
  category: 'Type',
  value: 'Balance or value',
  debt: 'Amount owed',
  paymentAmount: 'Regular payment',
  currency: 'Currency',
  dueDate: 'Due date',
  extra: 'Extra field',
  secret: 'Secret field',
  ignored: 'Don’t import',
  recurrence: 'Repeats',
  expiryDate: 'Expiry date',
  institution: 'Bank or provider',
  accountNumber: 'Account number',
  holder: 'Account holder',
  country: 'Country',
  url: 'Website',
  username: 'Username',
  password: 'Password',
  totpSecret: 'Two-factor key',
  tags: 'Tags',
  notes: 'Notes',
};

const TARGET_DESCRIPTIONS: Partial<Record<ColumnTarget, string>> = {
  category: 'Decides each record’s category',
  value: 'What it’s worth, or what a loan or card owes',
  extra: 'Kept under this column’s heading',
  secret: 'Kept under this column’s heading, and masked',
};

export const TARGET_OPTIONS: Option<ColumnTarget>[] = (
  Object.keys(TARGET_LABELS) as ColumnTarget[]
).map((value) => ({ value, label: TARGET_LABELS[value], description: TARGET_DESCRIPTIONS[value] }));
