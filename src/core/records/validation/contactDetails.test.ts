import { catchValidationError } from '../../../../tests/support/catchValidationError';
import { getLinkUrl, parseEmail, parsePhone, parseUrl } from './contactDetails';

test.each([
  [' mailto:Asha@example.com ', 'Asha@example.com', parseEmail],
  ['\u202a+91 98765\u00a043210\u202c', '+91 98765 43210', parsePhone],
  ['112', '112', parsePhone],
  ['example.com/login', 'example.com/login', parseUrl],
  ['android://key@com.example.app/', 'android://key@com.example.app/', parseUrl],
])('reads %j as %s', (text, expected, parseValue) => {
  expect(parseValue(text)).toBe(expected);
});

test.each([
  ['asha@example', 'invalidEmail', parseEmail],
  ['a@example.com, b@example.com', 'invalidEmail', parseEmail],
  ['call Asha', 'invalidPhone', parsePhone],
  ['020 7946 0123 / 020 7946 0124', 'invalidPhone', parsePhone],
  ['my bank', 'invalidUrl', parseUrl],
  ['javascript:alert(1)', 'invalidUrl', parseUrl],
])('rejects %j as %s', (text, expectedCode, parseValue) => {
  expect(catchValidationError(() => parseValue(text)).code).toBe(expectedCode);
});

test.each([
  ['phone', '+44 (0)20 7946 0123', 'tel:+442079460123'],
  ['phone', '(555) 010-0123 ext. 45', 'tel:5550100123,45'],
  ['phone', '1-800-FLOWERS', 'tel:18003569377'],
  ['email', 'a?b@example.com', 'mailto:a%3Fb@example.com'],
  ['url', 'example.com', 'https://example.com'],
  ['url', 'HTTP://example.com:8443/a?b', 'https://example.com:8443/a?b'],
])('links the %s %s to %s', (type, value, expected) => {
  expect(getLinkUrl(type, value)).toBe(expected);
});

test.each([
  ['url', 'javascript:alert(1)'],
  ['url', 'file:///notes.txt'],
  ['url', 'intent://example.com'],
  ['url', 'https://bank.example@example.com'],
  ['text', 'https://example.com'],
])('does not link the %s %s', (type, value) => {
  expect(getLinkUrl(type, value)).toBeNull();
});
