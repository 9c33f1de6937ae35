import { catchValidationError } from '../../../../tests/support/catchValidationError';
import {
  parseBic,
  parseBsb,
  parseCardNumber,
  parseIban,
  parseIfsc,
  parseRoutingNumber,
  parseSortCode,
} from './bankNumbers';
import { describeValidationError } from './messages';

test.each([
  ['gb82 west 1234 5698 7654 32', 'GB82WEST12345698765432', parseIban],
  ['\u202aIBAN: DE89-3704-0044-0532-0130-00\n', 'DE89370400440532013000', parseIban],
  ['nwbk gb 2l', 'NWBKGB2L', parseBic],
  ['sbin0001234', 'SBIN0001234', parseIfsc],
  ['04–00–04', '040004', parseSortCode],
  ['SWIFT/BIC: NWBKGB2L', 'NWBKGB2L', parseBic],
  ['IFSC Code : SBIN0001234', 'SBIN0001234', parseIfsc],
  ['Sort code: 20-41-63', '204163', parseSortCode],
  ['062 000', '062000', parseBsb],
  ['021000021', '021000021', parseRoutingNumber],
  ['4242-4242-4242-4242', '4242424242424242', parseCardNumber],
  ['3782 822463 10005', '378282246310005', parseCardNumber],
])('reads %j as %s', (text, expected, parseValue) => {
  expect(parseValue(text)).toBe(expected);
});

test.each([
  ['GB82WEST12345698765433', 'ibanChecksum', parseIban],
  ['US64SVBKUS6S3300958879', 'ibanCountry', parseIban],
  // Passes mod 97, but a UK bank code is four letters.
  ['GB25123412345698765432', 'ibanFormat', parseIban],
  ['NWBKGB2', 'bicLength', parseBic],
  ['1234GB2L', 'bicFormat', parseBic],
  ['SBINO001234', 'ifscFormat', parseIfsc],
  ['SBIN000123', 'ifscLength', parseIfsc],
  ['04000A', 'digitsOnly', parseSortCode],
  ['62000', 'bsbLength', parseBsb],
  ['021000022', 'routingNumberChecksum', parseRoutingNumber],
  ['4242424242424241', 'cardNumberChecksum', parseCardNumber],
  ['0000000000000000', 'cardNumberChecksum', parseCardNumber],
])('rejects %s as %s', (text, expectedCode, parseValue) => {
  expect(catchValidationError(() => parseValue(text)).code).toBe(expectedCode);
});

test.each([
  ['GB00TEST', 'A UK IBAN has 22 characters. This has 8.', parseIban],
  ['FR14', 'An IBAN that starts with FR has 27 characters. This has 4.', parseIban],
  ['04-00', 'A sort code has 6 digits. This has 4.', parseSortCode],
  ['4242', 'A card number has 12 to 19 digits. This has 4.', parseCardNumber],
])('explains %s with "%s"', (text, expectedMessage, parseValue) => {
  expect(describeValidationError(catchValidationError(() => parseValue(text)))).toBe(
    expectedMessage,
  );
});
