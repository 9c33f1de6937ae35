import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseIban } from '../../src/core/records/validation/bankNumbers';
import { readFixture } from './readFixture';

const ibans = readFixture('iban-examples.txt').toString().trim().split(/\s+/);

test('the file holds the 89 examples of the IBAN registry', () => {
  assert.equal(ibans.length, 89);
});

for (const iban of ibans) {
  test(`IBAN registry: ${iban}`, () => {
    assert.equal(parseIban(iban), iban);
  });
}

test('every example is accepted in lower case and in groups of four', () => {
  const typedIbans = ibans.map((iban) => iban.toLowerCase().replace(/.{4}/g, '$& '));
  assert.deepEqual(typedIbans.map(parseIban), ibans);
});

test('every example is rejected after one check digit changes', () => {
  for (const iban of ibans) {
    const mistypedIban = iban.slice(0, 3) + ((Number(iban[3]) + 1) % 10) + iban.slice(4);
    assert.throws(() => parseIban(mistypedIban), { code: 'ibanChecksum' });
  }
});
