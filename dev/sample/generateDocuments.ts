import { composeIBAN } from 'ibantools';

import type { CategoryId } from '../../src/core/records/categories';
import { parseCardNumber, parseRoutingNumber } from '../../src/core/records/validation/bankNumbers';
import { groupByFour } from '../../src/core/records/validation/formatFieldValue';
import { formatLongDate } from '../../src/core/schedule/formatDate';
import { appendCheckDigit } from './appendCheckDigit';
import type { SeededRandom } from './SeededRandom';

/** An invented document and the stored values that it shows. */
export interface SampleDocument {
  category: CategoryId;
  layout: 'card' | 'passport' | 'page';
  /** A tab separates the cells of a table row. */
  lines: string[];
  expectedFields: Record<string, string>;
}

/** The fields of these documents that have a checksum; the dates only in a machine-readable zone. */
export function listChecksummedKeys({ category }: SampleDocument): string[] {
  return category === 'idCard'
    ? ['documentNumber', 'birthDate', 'expiryDate']
    : ['cardNumber', 'iban', 'routingNumber'];
}

const DIGITS = '0123456789';
const LETTERS = 'ABCDEFGHJKLMNPRSTVWXYZ';
const GIVEN_NAMES = ['Maya', 'Daniel', 'Asha', 'Thomas', 'Ingrid', 'Oscar', 'Priya', 'Samuel'];
const SURNAMES = ['Patel', 'Okafor', 'Lindqvist', 'Morrison', 'Becker', 'Sullivan', 'Rao', 'Novak'];
const BRANDS = ['Harbour', 'Lakeside', 'Northfield', 'Evergreen', 'Summit', 'Redwood', 'Meridian'];

function createName(random: SeededRandom): string {
  return `${random.pickItem(GIVEN_NAMES)} ${random.pickItem(SURNAMES)}`;
}

function createDate(random: SeededRandom, firstYear: number, lastYear: number): string {
  const parts = [random.getInteger(1, 12), random.getInteger(1, 28)];
  const monthAndDay = parts.map((part) => String(part).padStart(2, '0')).join('-');
  return `${random.getInteger(firstYear, lastYear)}-${monthAndDay}`;
}

/** Prints label and value pairs on one line each, in table rows, or one above the other. */
function layOutPairs(random: SeededRandom, pairs: [label: string, value: string][]): string[] {
  const separator = random.pickItem([': ', '\t', '\n']);
  return pairs.flatMap((pair) => pair.join(separator).split('\n'));
}

function generateCard(random: SeededRandom): SampleDocument {
  const prefix = random.pickItem(['4532', '4916', '5425', '5105', '6011']);
  const cardNumber = appendCheckDigit(prefix + random.getString(11, DIGITS), parseCardNumber);
  const expiryDate = createDate(random, 2027, 2033).slice(0, 7);
  const institution = `${random.pickItem(BRANDS)} Bank`;
  const holder = createName(random).toUpperCase();
  const expiryLine = `VALID THRU ${expiryDate.slice(5)}/${expiryDate.slice(2, 4)}`;
  return {
    category: 'creditCard',
    layout: 'card',
    lines: [institution, groupByFour(cardNumber), expiryLine, holder],
    expectedFields: { institution, cardNumber, expiryDate, holder },
  };
}

/** ICAO 9303, part 3: weights 7, 3 and 1, with letters from 10 and the filler as 0. */
function appendMrzCheckDigit(text: string): string {
  const sum = [...text].reduce(
    (total, character, index) => total + (parseInt(character, 36) || 0) * [7, 3, 1][index % 3]!,
    0,
  );
  return `${text}${sum % 10}`;
}

function generateIdentityDocument(random: SeededRandom): SampleDocument {
  const series = random.getString(random.getInteger(0, 2), LETTERS);
  const documentNumber = series + random.getString(random.getInteger(8, 9) - series.length, DIGITS);
  const birthDate = createDate(random, 1945, 2015);
  const expiryDate = createDate(random, 2027, 2036);
  const holder = createName(random).toUpperCase();
  const state = random.pickItem(['GBR', 'IND', 'USA', 'AUS', 'SWE']);
  const name = holder.split(' ').reverse().join('<<');
  const number = appendMrzCheckDigit(documentNumber.padEnd(9, '<'));
  const [birth, expiry] = [birthDate, expiryDate].map((date) =>
    appendMrzCheckDigit(date.slice(2).replaceAll('-', '')),
  );
  const getComposite = (text: string): string => appendMrzCheckDigit(text).slice(-1);
  const passportLines = [
    `P<${state}${name}`.padEnd(44, '<'),
    `${number}${state}${birth}F${expiry}`.padEnd(42, '<') +
      `0${getComposite(number + birth + expiry)}`,
  ];
  const cardLines = [
    `ID${state}${number}`.padEnd(30, '<'),
    `${birth}M${expiry}${state}`.padEnd(29, '<') +
      getComposite(number.padEnd(25, '<') + birth + expiry),
    name.padEnd(30, '<'),
  ];
  const isPassport = random.getBoolean(0.6);
  return {
    category: 'idCard',
    layout: 'passport',
    lines: [
      isPassport ? 'PASSPORT' : 'IDENTITY CARD',
      `Document No.\t${documentNumber}`,
      ...(isPassport ? passportLines : cardLines),
    ],
    expectedFields: { documentNumber, birthDate, expiryDate, holder },
  };
}

function generateBankCodes(random: SeededRandom): [label: string, key: string, text: string][] {
  const accountNumber = random.getString(8, DIGITS);
  const country = random.pickItem(['GB', 'DE', 'US', 'IN', 'AU']);
  const branchCode = random.getString(6, DIGITS);
  const bankCode = random.getString(4, LETTERS);
  const bban = country === 'GB' ? bankCode + branchCode : `37${branchCode}00`;
  const iban = composeIBAN({ countryCode: country, bban: bban + accountNumber }) ?? '';
  const routingNumber = appendCheckDigit(`02${branchCode}`, parseRoutingNumber);
  const codes: ReturnType<typeof generateBankCodes> = [
    ['Account number', 'accountNumber', accountNumber],
  ];
  if (iban)
    codes.push(['IBAN', 'iban', groupByFour(iban)], ['BIC', 'bic', `${bankCode}${country}2L`]);
  if (country === 'GB') codes.push(['Sort code', 'sortCode', branchCode.match(/../g)!.join('-')]);
  if (country === 'US') codes.push(['Routing number', 'routingNumber', routingNumber]);
  if (country === 'IN') codes.push(['IFSC', 'ifsc', `${bankCode}0${branchCode}`]);
  if (country === 'AU') codes.push(['BSB', 'bsb', branchCode.match(/.../g)!.join('-')]);
  return codes;
}

function generateBankLetter(random: SeededRandom): SampleDocument {
  const institution = `${random.pickItem(BRANDS)} Bank`;
  const holder = createName(random);
  const codes = generateBankCodes(random);
  const storedCodes = codes.map(([, key, text]) => [key, text.replace(/[ -]/g, '')] as const);
  return {
    category: 'bankAccount',
    layout: 'page',
    lines: [
      institution,
      `Dear ${holder},`,
      'Thank you for joining us. Please keep these details safe.',
      ...layOutPairs(random, [
        ['Account holder', holder],
        ...codes.map(([label, , text]): [string, string] => [label, text]),
      ]),
      'Yours sincerely,',
    ],
    expectedFields: { institution, holder, ...Object.fromEntries(storedCodes) },
  };
}

function generateInsuranceCard(random: SeededRandom): SampleDocument {
  const institution = `${random.pickItem(BRANDS)} Health`;
  const insured = createName(random);
  const memberId = random.getString(3, LETTERS) + random.getString(9, DIGITS);
  const policyNumber = `HP-${random.getString(7, DIGITS)}`;
  const renewalDate = createDate(random, 2027, 2028);
  const pairs: [string, string][] = [
    ['Member name', insured],
    ['Member ID', memberId],
    ['Policy number', policyNumber],
    ['Renewal date', formatLongDate(renewalDate, 'en-US')],
  ];
  return {
    category: 'healthInsurance',
    layout: 'page',
    lines: [institution, ...layOutPairs(random, pairs)],
    expectedFields: { institution, insured, memberId, policyNumber, renewalDate },
  };
}

function generateBill(random: SeededRandom): SampleDocument {
  const institution = `${random.pickItem(BRANDS)} ${random.pickItem(['Energy', 'Water', 'Broadband'])}`;
  const accountNumber = random.getString(10, DIGITS);
  const amount = random.getInteger(1_000, 250_000) / 100;
  const [currency, locale] = random.pickItem([
    ['USD', 'en-US'],
    ['GBP', 'en-GB'],
    ['EUR', 'de-DE'],
  ] as const);
  const formatter = new Intl.NumberFormat(locale, { style: 'currency', currency });
  const dueDate = createDate(random, 2027, 2027);
  const pairs: [string, string][] = [
    ['Account number', accountNumber],
    ['Invoice number', random.getString(8, DIGITS)],
    ['Bill date', formatLongDate(createDate(random, 2026, 2026), 'en-GB')],
    ['Previous balance', formatter.format(random.getInteger(1_000, 20_000) / 100)],
    ['Amount due', formatter.format(amount)],
    ['Due date', formatLongDate(dueDate, locale === 'en-US' ? locale : 'en-GB')],
  ];
  return {
    category: 'bill',
    layout: 'page',
    lines: [institution, 'Your monthly bill', ...layOutPairs(random, pairs)],
    expectedFields: {
      institution,
      accountNumber,
      paymentAmount: String(amount),
      currency,
      dueDate,
    },
  };
}

export const DOCUMENT_GENERATORS = {
  card: generateCard,
  identityDocument: generateIdentityDocument,
  bankLetter: generateBankLetter,
  insuranceCard: generateInsuranceCard,
  bill: generateBill,
};
