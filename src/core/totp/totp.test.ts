import { catchValidationError } from '../../../tests/support/catchValidationError';
import { describeValidationError } from '../records/validation/messages';
import { generateTotpCode, getTotpSecondsRemaining } from './generateTotpCode';
import { parseTotpConfig } from './parseTotpConfig';

const SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';

test.each([
  [
    'lower case in groups with a newline',
    'gezd gnbv gy3t qojq gezd gnbv gy3t qojq\n',
    59,
    '287082',
  ],
  ['padding', `${SECRET}====`, 59, '287082'],
  ['an empty label', `otpauth://totp/?secret=${SECRET}`, 59, '287082'],
  ['no label', `otpauth://totp?secret=${SECRET}`, 59, '287082'],
  [
    'its own parameters',
    `otpauth://totp/a?secret=${SECRET}&algorithm=SHA256&digits=8&period=60`,
    119,
    '32247374',
  ],
  [
    'HTML entities and mixed case',
    `OTPAUTH://TOTP/a?Secret=${SECRET}&amp;Algorithm=sha-256&amp;digits=8&amp;period=60`,
    119,
    '32247374',
  ],
  ['a leading zero in the code', SECRET, 1111111109, '081804'],
])('generates the code for a key with %s', (_description, text, timeSeconds, expectedCode) => {
  expect(generateTotpCode(parseTotpConfig(text), timeSeconds * 1000)).toBe(expectedCode);
});

test('defaults to SHA-1, 6 digits and 30 seconds', () => {
  expect(parseTotpConfig(SECRET)).toEqual({
    secret: SECRET,
    algorithm: 'SHA1',
    digits: 6,
    period: 30,
  });
});

test.each([
  ['Bank%3A%20UK:asha', '&issuer=Bank%3A%20UK', 'Bank: UK', 'asha'],
  ['Mail%3A%20asha+home@example.com', '', 'Mail', 'asha+home@example.com'],
  ['100% Bank:asha', '', '100% Bank', 'asha'],
  ['asha', '&issuer=My+Bank', 'My Bank', 'asha'],
])('splits the label %s', (label, issuerParameter, issuer, account) => {
  expect(
    parseTotpConfig(`otpauth://totp/${label}?secret=${SECRET}${issuerParameter}`),
  ).toMatchObject({ issuer, account });
});

test.each([
  [`otpauth://hotp/a?secret=${SECRET}&counter=1`, 'HOTP'],
  ['otpauth-migration://offline?data=CjEKCkhlbGxv', 'Google Authenticator export'],
  [`steam://${SECRET}`, 'Steam'],
  [`otpauth://totp/a?secret=${SECRET}&encoder=steam`, 'Steam'],
  [`otpauth://totp/Steam:asha?secret=${SECRET}&issuer=Steam`, 'Steam'],
])('rejects %s and names its kind', (text, expectedName) => {
  expect(describeValidationError(catchValidationError(() => parseTotpConfig(text)))).toContain(
    expectedName,
  );
});

test.each([
  ['123456', 'totpSecretTooShort'],
  ['GEZDGNBVGY3TQOJ1', 'totpSecretInvalid'],
  ['otpauth://totp/a', 'totpSecretMissing'],
  ['https://example.com', 'totpUriInvalid'],
  [`otpauth://totp/a?secret=${SECRET}&algorithm=MD5`, 'totpAlgorithmUnsupported'],
  [`otpauth://totp/a?secret=${SECRET}&digits=99`, 'totpDigitsInvalid'],
  [`otpauth://totp/a?secret=${SECRET}&period=0`, 'totpPeriodInvalid'],
])('rejects %s as %s', (text, expectedCode) => {
  expect(catchValidationError(() => parseTotpConfig(text)).code).toBe(expectedCode);
});

test.each([
  [0, 30],
  [29_999, 1],
  [30_000, 30],
])('at %d ms, %d seconds remain', (timeMs, expected) => {
  expect(getTotpSecondsRemaining(parseTotpConfig(SECRET), timeMs)).toBe(expected);
});
