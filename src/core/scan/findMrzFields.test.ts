import { analyzeScan, extractScanFields } from './extractScanFields';
import { PASSPORT_LINES, TD1_LINES, TD2_LINES } from './testing/recognizedDocuments';

const HOLDER_FIELDS = {
  holder: 'ANNA MARIA ERIKSSON',
  birthDate: '1974-08-12',
  expiryDate: '2012-04-15',
};

function extractFields(...lines: string[]) {
  return extractScanFields(lines, 'idCard');
}

test.each([
  ['TD3', PASSPORT_LINES, 'Passport', 'L898902C3'],
  ['TD2', TD2_LINES, 'National ID', 'D23145890'],
  ['TD1', TD1_LINES, 'National ID', 'D23145890'],
])('reads a %s zone', (_, lines, kind, documentNumber) => {
  expect(extractFields(...lines)).toEqual({ ...HOLDER_FIELDS, kind, documentNumber });
});

test('reads a TD1 number that continues in the optional data', () => {
  const fields = extractFields('I<UTOD23145890<7349<<<<<<<<<<<', '3407127M9507122UTO<<<<<<<<<<<2');
  expect(fields.documentNumber).toBe('D23145890734');
});

test('repairs look-alikes, spaces and misread fillers', () => {
  const fields = extractFields(
    'P<UT0ERIKSS0N<<ANNA<MARIA<KKLLLLLKKK',
    'L8989O2C36 UTO74O8I22F12O41S9ZE184226B«<10',
  );
  expect(fields).toMatchObject({ ...HOLDER_FIELDS, documentNumber: 'L898902C3' });
});

test('names the nationality', () => {
  expect(extractFields('C01X00T478D<<6408125F2702283<<<<<<<<<<<<<<<4').nationality).toBe('Germany');
});

test('omits only the value whose check digit fails', () => {
  const fields = extractFields('L898902C36UTO7408132F1204159ZE184226B<<<<<10');
  expect(fields).toEqual({ documentNumber: 'L898902C3', expiryDate: '2012-04-15' });
});

test('does not replace a failed number with the printed one', () => {
  const fields = extractFields(
    'Passport No. X1234567',
    'L898903C36UTO7408122F1204159ZE184226B<<<<<10',
  );
  expect(fields.documentNumber).toBeUndefined();
});

test('omits values that pass their own check digits but not the composite', () => {
  expect(extractFields('D231458907UTO7408122F1204159<<<<<<<5')).toEqual({});
});

test.each([
  ['lost', '0111207M361029SWE<<<<<<<<<<<8'],
  ['doubled', '9405158M34071161GBR<<<<<<<<<<<4'],
])('omits an expiry whose %s digit passes the check by chance', (_, line) => {
  expect(extractFields(line).expiryDate).toBeUndefined();
});

test('omits a number in which two look-alikes cancel out', () => {
  const fields = extractFields('IDINDV829028S<8<<<<<<<<<<<<<<<', '6812193M2906117IND<<<<<<<<<<<4');
  expect(fields.documentNumber).toBeUndefined();
});

test('omits a birth date whose doubled digit passes the check by chance', () => {
  expect(extractFields('GD78290685SWE84003179F3206124<<<<<<<<<<<<<<04').birthDate).toBeUndefined();
});

test.each([
  ['a doubled digit', 'IDUSA752443331<0<<<<<<<<<<<<<<<', '7604049M3306013USA<<<<<<<<<<<0'],
  ['BB in place of 88', 'IDSWEBB69355248<<<<<<<<<<<<<<<', '7604278M2802208SWE<<<<<<<<<<<0'],
])('omits a TD1 number with %s', (_, numberLine, dataLine) => {
  expect(extractFields(numberLine, dataLine).documentNumber).toBeUndefined();
});

describe('two misread characters that pass the check digit', () => {
  const MISREAD_LINE = 'HH08876814GBR7408122F1204159<<<<<<<<<<<<<<02';

  test('are left to the user when the printed number differs', () => {
    const [finding] = analyzeScan(['WM0887681', MISREAD_LINE], 'idCard').findings;
    expect(finding?.reading).toEqual({
      status: 'ambiguous',
      candidates: ['HH0887681', 'WM0887681'],
    });
  });

  test('are omitted when the fillers are misread too', () => {
    expect(extractFields(MISREAD_LINE.replace('<<<<<', 'cceec')).documentNumber).toBeUndefined();
  });
});

test('omits the printed number when the zone is too damaged to confirm it', () => {
  expect(extractFields('Document No. JTI48486', 'JT148486<1USAD103266F 3304134< ccec<<hB')).toEqual(
    {},
  );
});

describe('a final K, which has the value of a filler', () => {
  const LINE = 'AB123456K4UTO7408122F1204159';

  test('is left to the user', () => {
    expect(analyzeScan([LINE], 'idCard').findings[0]?.reading).toEqual({
      status: 'ambiguous',
      candidates: ['AB123456K', 'AB123456'],
    });
  });

  test('is decided by the printed number', () => {
    expect(extractFields('AB123456', LINE).documentNumber).toBe('AB123456');
  });
});

test('a birth date is never after today', () => {
  const { findings } = analyzeScan(['D231458907UTO3001019F3401011'], 'idCard', {
    today: '2027-01-11',
  });
  expect(findings.find(({ key }) => key === 'birthDate')?.reading).toMatchObject({
    value: '1930-01-01',
  });
});

test('reads the labels of a document without a zone', () => {
  expect(extractFields('Licence No: D1234567', 'DOB 08/31/1977', 'Expires 12 MAR/MARS 31')).toEqual(
    {
      documentNumber: 'D1234567',
      birthDate: '1977-08-31',
      expiryDate: '2031-03-12',
    },
  );
});
