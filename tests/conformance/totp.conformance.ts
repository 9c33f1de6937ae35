import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';

import { generateTotpCode } from '../../src/core/totp/generateTotpCode';
import { parseTotpConfig } from '../../src/core/totp/parseTotpConfig';
import { readFixture } from './readFixture';

const { data: vectors } = Papa.parse<Record<string, string>>(
  readFixture('rfc6238-appendix-b.csv').toString(),
  { header: true, skipEmptyLines: true },
);

test('the file holds the 18 values of RFC 6238 appendix B', () => {
  assert.equal(vectors.length, 18);
});

for (const { unix_time, algorithm, secret_base32, digits, period, expected_code } of vectors) {
  test(`RFC 6238: ${algorithm} at ${unix_time}`, () => {
    const config = parseTotpConfig(
      `otpauth://totp/test?secret=${secret_base32}&algorithm=${algorithm}&digits=${digits}&period=${period}`,
    );
    assert.equal(generateTotpCode(config, Number(unix_time) * 1000), expected_code);
  });
}
