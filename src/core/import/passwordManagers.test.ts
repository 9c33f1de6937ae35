import { getFieldDefinition } from '../records/templates';
import { parseLines, parseRecord } from './testing/parseLines';

const BITWARDEN =
  'folder,favorite,type,name,notes,fields,reprompt,login_uri,login_username,login_password,login_totp';
const LASTPASS = 'url,username,password,totp,extra,name,grouping,fav';
const CHROME = 'name,url,username,password,note';
const KEEPASSXC = 'Group,Title,Username,Password,URL,Notes,TOTP,Icon,Last Modified,Created';
const URL = 'https://mail.example';

test.each([
  [BITWARDEN, `,,login,mail.example,,,0,${URL},asha,pw1,`],
  [
    'Title,Url,Username,Password,OTPAuth,Favorite,Archived,Tags,Notes',
    `mail.example,${URL},asha,pw1,,false,false,,`,
  ],
  [KEEPASSXC, `Root,mail.example,asha,pw1,${URL},,,0,2026-01-01T00:00:00Z,2026-01-01T00:00:00Z`],
  [LASTPASS, `${URL},asha,pw1,,,mail.example,,0`],
  [CHROME, `mail.example,${URL},asha,pw1,`],
  ['Title,URL,Username,Password,Notes,OTPAuth', `mail.example,${URL},asha,pw1,,`],
  ['url,username,password,httpRealm,formActionOrigin,guid', `${URL},asha,pw1,,${URL},{1}`],
])('reads a login under the header %s', (header, row) => {
  expect(parseRecord(header, row)).toMatchObject({
    category: 'digitalAccount',
    title: 'mail.example',
    fields: { url: URL, username: 'asha', password: 'pw1' },
    customFields: [],
    tags: [],
  });
});

test('matches headings in any case and order, and accepts a short row', () => {
  const record = parseRecord('PASSWORD,Name,USERNAME,Url,Note', 'pw1,Mail');
  expect(record).toMatchObject({ title: 'Mail', fields: { password: 'pw1' } });
});

test.each(['=1+1', "'x", "'=1+1", ' pw ', '-', 'n/a'])('keeps the password %j exactly', (text) => {
  expect(parseRecord(CHROME, `Mail,${URL},asha,${text},`).fields.password).toBe(text);
});

test('a byte order mark and semicolons give the same records, with blank lines in a note', () => {
  const clean = parseLines([CHROME, `Mail,${URL},asha,pw1,"one\n\ntwo"`]);
  const saved = parseLines([
    `\ufeff${CHROME.replaceAll(',', ';')}\r`,
    `Mail;${URL};asha;pw1;"one\r\n\r\ntwo"\r`,
  ]);
  expect(saved).toEqual(clean);
  expect(clean.records[0]?.fields.notes).toBe('one\n\ntwo');
});

test('a space after every comma is not part of the password', () => {
  const record = parseRecord('name, url, username, password', `Mail, ${URL}, asha, "p,w"`);
  expect(record.fields).toMatchObject({ username: 'asha', password: 'p,w' });
});

test('in a file with spaces after commas, a quoted password keeps its own spaces', () => {
  const record = parseRecord('name, url, username, password', 'Mail,, asha," p, w"');
  expect(record.fields).toEqual({ username: 'asha', password: ' p, w' });
});

test('Bitwarden fields become secret custom fields', () => {
  const record = parseRecord(BITWARDEN, ',,login,Mail,,"Door: 12: 34\nKey: a\nb",0,,asha,pw1,');
  expect(record.customFields).toMatchObject([
    { label: 'Door', value: '12: 34', isSecret: true },
    { label: 'Key', value: 'a\nb', isSecret: true },
  ]);
});

test('a LastPass card becomes a credit card with no searchable note', () => {
  const note =
    'NoteType:Credit Card\nLanguage:en-US\nNumber:4111111111111111\nType:Visa\nStart Date:,\nExpiration Date:March,2029\nNotes:a\nb: c';
  const record = parseRecord(LASTPASS, `http://sn,,,,"${note}",Travel card,,0`);
  expect(record.category).toBe('creditCard');
  expect(record.fields).toEqual({ cardNumber: '4111111111111111' });
  expect(record.customFields).toMatchObject([
    { label: 'Type', value: 'Visa', isSecret: true },
    { label: 'Expiration Date', value: 'March,2029', isSecret: true },
    { label: 'Note', value: 'a\nb: c', isSecret: true },
  ]);
});

test.each([
  'Bank Account',
  'Credit Card',
  'Passport',
  "Driver's License",
  'Social Security',
  'Health Insurance',
  'Membership',
  'Server',
])('every line of a LastPass %s note is a secret', (noteType) => {
  const labels = ['Bank Name', 'Name on Card', 'Name', 'Company', 'Username', 'Password'];
  const numberLabels = ['Account Number', 'Membership Number', 'Number', 'Security Code', 'Pin'];
  const lines = [...labels, ...numberLabels].map((label) => `${label}:4242`);
  const note = [`NoteType:${noteType}`, ...lines].join('\n');
  const { category, fields, customFields } = parseRecord(LASTPASS, `http://sn,,,,"${note}",A,,0`);
  const secrets = [
    ...Object.keys(fields).filter((key) => getFieldDefinition(category, key)?.isSecret),
    ...customFields.filter(({ isSecret }) => isSecret),
  ];
  expect(secrets).toHaveLength(lines.length);
});

test('a secure note is a secret', () => {
  const record = parseRecord(LASTPASS, 'http://sn,,,,Left 12 right 40,Safe,,0');
  expect(record.fields).toEqual({});
  expect(record.customFields).toMatchObject([{ value: 'Left 12 right 40', isSecret: true }]);
});

test.each(['PIN: 4821', 'the password is otter', 'card 4111 1111 1111 1111'])(
  'the note %j is masked',
  (note) => {
    const record = parseRecord(CHROME, `Mail,${URL},asha,pw1,${note}`);
    expect(record.fields.notes).toBeUndefined();
    expect(record.customFields).toMatchObject([{ value: note, isSecret: true }]);
  },
);

test('an unsupported two-factor key is kept as a secret and gives no codes', () => {
  const uri = 'otpauth://hotp/a?secret=GEZDGNBVGY3TQOJQ';
  const record = parseRecord(LASTPASS, `${URL},asha,pw1,${uri},,Mail,,0`);
  expect(record).toMatchObject({
    totpSecret: null,
    customFields: [{ value: uri, isSecret: true }],
  });
});

test('further addresses and an invalid address become custom fields', () => {
  const { records } = parseLines([
    BITWARDEN,
    `,,login,A,,,0,"${URL},https://b.example",asha,pw1,`,
    ',,login,B,,,0,not a url,asha,pw1,',
  ]);
  const values = records.map(({ customFields }) => customFields.map(({ value }) => value));
  expect(values).toEqual([['https://b.example'], ['not a url']]);
});

test('a group becomes a tag, without the root group', () => {
  expect(parseRecord(KEEPASSXC, 'Root/Work,Mail,asha,pw1').tags).toEqual(['Work']);
});

test('a sheet with login columns and balances is not taken for a browser export', () => {
  const record = parseRecord('Name,URL,Username,Password,Balance', `Savings,${URL},asha,pw1,20`);
  expect(record).toMatchObject({
    category: 'bankAccount',
    value: '20',
    fields: { password: 'pw1' },
  });
});
