// Lines as a text recogniser returns them. The zones are the specimens of ICAO 9303.

export const CARD_LINES = [
  'Harbour Bank',
  'PLATINUM REWARDS',
  '4539 1488 0343 6467',
  'VALID FROM 09/24 VALID THRU 08/29',
  'MAYA R PATEL',
  'VISA',
];

export const BANK_LETTER_LINES = [
  'Westminster Bank plc',
  'Dear Ms Patel,',
  'Please quote your account number when you write to us.',
  'Account holder: Maya Patel',
  'Sort code 12-34-56 Account number 98765432',
  'IBAN: GB82 WEST 1234 5698 7654 32',
  'SWIFT/BIC: WESTGB2L',
];

export const BILL_LINES = [
  'Northern Light Energy',
  'Your electricity bill',
  'Account number: 8500 1234 77',
  'Bill date: 2 February 2027',
  'Previous balance £61.10',
  'Total amount due £84.20',
  'Due date: 23 February 2027',
];

export const INSURANCE_CARD_LINES = [
  'Evergreen Mutual',
  'Health Insurance',
  'Member name: Maya Patel',
  'Member ID: XGH123456789 Group #: 004512',
  'Policy No. HP-2027-55810',
  'RxBIN 610014',
  'Renewal date 12/31/2027',
  'Member services: 1-800-555-0142',
];

export const PASSPORT_LINES = [
  'P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<',
  'L898902C36UTO7408122F1204159ZE184226B<<<<<10',
];

export const TD1_LINES = [
  'I<UTOD231458907<<<<<<<<<<<<<<<',
  '7408122F1204159UTO<<<<<<<<<<<6',
  'ERIKSSON<<ANNA<MARIA<<<<<<<<<<',
];

export const TD2_LINES = [
  'I<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<',
  'D231458907UTO7408122F1204159<<<<<<<6',
];
