import { composeIBAN } from 'ibantools';

import { CATEGORY_IDS } from '../../src/core/records/categories';
import type { RecordValues } from '../../src/core/records/record';
import { createRecordValues, getTemplate, isFieldOffered } from '../../src/core/records/templates';
import type { FieldDefinition, FieldType } from '../../src/core/records/templates/types';
import { parseCardNumber, parseRoutingNumber } from '../../src/core/records/validation/bankNumbers';
import { addDays, getDayOfMonth } from '../../src/core/schedule/calendarDate';
import type { CalendarDate } from '../../src/core/schedule/types';
import { appendCheckDigit } from './appendCheckDigit';
import { SeededRandom } from './SeededRandom';

const DIGITS = '0123456789';
const BASE32_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';
const PASSWORD_ALPHABET = `${BASE32_ALPHABET}abcdefghijklmnopqrstuvwxyz!#$%&*+-_`;
const WORDS =
  'Harbour Lakeside Prairie Deccan Northgate Evergreen Summit Meadow Cedar Union Atlas Orchard Granite Willow Beacon Müller Crédit São Zürich Ødegård Łódź पुणे 東京 Αθήνα'.split(
    ' ',
  );
const TAGS = ['joint', 'savings', 'kids', 'home', 'work', 'tax', 'travel', 'estate', 'car', 'old'];
const REGIONS = [
  { country: 'US', currency: 'USD' },
  { country: 'GB', currency: 'GBP' },
  { country: 'IN', currency: 'INR' },
  { country: 'DE', currency: 'EUR' },
  { country: 'FR', currency: 'EUR' },
  { country: 'AU', currency: 'AUD' },
  { country: 'CH', currency: 'CHF' },
];

function generateWords(random: SeededRandom, minCount: number, maxCount: number): string {
  const length = random.getInteger(minCount, maxCount);
  return Array.from({ length }, () => random.pickItem(WORDS)).join(' ');
}

function generateAmount(random: SeededRandom, maxUnits: number): string {
  return String(random.getInteger(1, maxUnits * 100) / 100);
}

type FieldGenerator = (random: SeededRandom, today: CalendarDate, field: FieldDefinition) => string;

const FIELD_GENERATORS: Record<FieldType, FieldGenerator> = {
  text: (random) => generateWords(random, 1, 3),
  multiline: (random) => generateWords(random, 3, 20),
  choice: (random, _today, field) => random.pickItem(field.choices ?? []),
  identifier: (random) => random.getString(random.getInteger(8, 14), DIGITS),
  password: (random) => random.getString(random.getInteger(12, 24), PASSWORD_ALPHABET),
  digits: (random) => random.getString(4, DIGITS),
  phone: (random) => `+1 608 555 01${random.getString(2, DIGITS)}`,
  email: (random) => `user${random.getString(5, DIGITS)}@example.com`,
  url: (random) => `https://site${random.getString(4, DIGITS)}.example.com`,
  date: (random, today, field) =>
    addDays(today, random.getInteger(1, 3650) * (field.timelineKind ? 1 : -1)),
  monthYear: (random, today) => addDays(today, random.getInteger(30, 1800)).slice(0, 7),
  amount: (random) => generateAmount(random, 100_000),
  decimal: (random) => generateAmount(random, 100),
  iban: (random) => composeIBAN({ countryCode: 'DE', bban: random.getString(18, DIGITS) })!,
  bic: () => 'SPREDEB1XXX',
  ifsc: (random) => `DECN0${random.getString(6, DIGITS)}`,
  sortCode: (random) => random.getString(6, DIGITS),
  bsb: (random) => random.getString(6, DIGITS),
  routingNumber: (random) =>
    appendCheckDigit(`12${random.getString(6, DIGITS)}`, parseRoutingNumber),
  cardNumber: (random) => appendCheckDigit(`4${random.getString(14, DIGITS)}`, parseCardNumber),
};

function generateRecord(random: SeededRandom, today: CalendarDate, index: number): RecordValues {
  const template = getTemplate(random.pickItem(CATEGORY_IDS));
  const values = createRecordValues(template.id, random.pickItem(REGIONS));
  values.title = `${generateWords(random, 1, 3)} ${template.singularName.toLowerCase()} ${index + 1}`;
  values.tags = TAGS.filter(() => random.getBoolean(0.1));

  for (const field of template.fields) {
    const probability = field.isUncommon || field.key === 'notes' ? 0.15 : 0.85;
    if (isFieldOffered(field, values.country) && random.getBoolean(probability)) {
      values.fields[field.key] = FIELD_GENERATORS[field.type](random, today, field);
    }
  }
  if (template.valueLabel) values.value = generateAmount(random, 200_000);
  if (template.paymentLabel && values.recurrence !== 'none') {
    values.paymentAmount = generateAmount(random, 2_000);
    values.dueDate = addDays(today, random.getInteger(-5, 365));
    values.anchorDay = getDayOfMonth(values.dueDate);
  }
  if (template.hasTotp && random.getBoolean(0.2)) {
    values.totpSecret = random.getString(32, BASE32_ALPHABET);
  }
  if (random.getBoolean(0.1)) {
    const label = generateWords(random, 1, 2);
    const value = generateWords(random, 1, 4);
    values.customFields = [
      { id: `custom${index}`, label, value, isSecret: random.getBoolean(0.5) },
    ];
  }
  return values;
}

/** Valid records of every category. Equal arguments give equal records. */
export function generateRecords(
  count: number,
  seed: number,
  today: CalendarDate = '2027-03-15',
): RecordValues[] {
  const random = new SeededRandom(seed);
  return Array.from({ length: count }, (_, index) => generateRecord(random, today, index));
}
