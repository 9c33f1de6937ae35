import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import { parseImportFile } from '../../src/core/import/parseImportFile';
import { summarizeRecord } from '../../src/core/records/summarizeRecord';
import { nodeCryptoProvider } from '../../src/adapters/node/cryptoProvider';
import { readFixture } from './readFixture';

/** An RFC 4180 reader that shares no code with the importer. */
function readRows(text: string): Record<string, string>[] {
  const rows: string[][] = [[]];
  for (const [, quoted, plain, end] of text
    .trimEnd()
    .matchAll(/(?:"((?:[^"]|"")*)"|([^,\r\n]*))(,|\r?\n|$)/g)) {
    rows.at(-1)!.push(quoted?.replaceAll('""', '"') ?? plain!);
    if (end === '') break;
    if (end !== ',') rows.push([]);
  }
  const names = rows[0]!.map((header) => header.toLowerCase().replace('login_', ''));
  return rows
    .slice(1)
    .map((cells) => Object.fromEntries(names.map((name, index) => [name, cells[index] ?? ''])));
}

for (const fileName of readdirSync(path.join(process.env.FIXTURES_DIRECTORY!, 'import'))) {
  describe(fileName, () => {
    const bytes = readFixture(`import/${fileName}`);
    const rows = readRows(bytes.toString());
    const { records, skippedRows } = parseImportFile(bytes, 'en-US');

    test('every row becomes a record', () => {
      assert.deepEqual(skippedRows, []);
      assert.equal(records.length, rows.length);
    });

    test('every username, password and TOTP secret is exact', () => {
      rows.forEach((row, index) => {
        const { fields, totpSecret } = records[index]!;
        // A LastPass note keeps its own credentials inside the note.
        const [, notePassword = ''] = /^Password:(.*)$/m.exec(row.extra ?? '') ?? [];
        assert.deepEqual(
          [fields.username ?? '', fields.password ?? '', totpSecret ?? ''],
          [row.username, row.password || notePassword, row.totp ?? row.otpauth ?? ''],
        );
      });
    });

    test('every address and plain note is kept', () => {
      rows.forEach((row, index) => {
        const { fields, customFields } = records[index]!;
        const values = ['', ...Object.values(fields), ...customFields.map(({ value }) => value)];
        const urls = (row.url ?? row.uri)!.split(',').filter((url) => url !== 'http://sn');
        const note = (row.notes ?? row.note ?? row.extra ?? '').replaceAll('\r\n', '\n');
        for (const text of note.startsWith('NoteType:') ? urls : [...urls, note]) {
          assert.ok(values.includes(text), `row ${index + 2} lacks ${text}`);
        }
      });
    });

    test('no password, card number or hidden field is searchable', () => {
      const profile = { id: 'test', crypto: nodeCryptoProvider, key: new Uint8Array(32).fill(1) };
      for (const record of records) {
        const { searchText } = summarizeRecord(profile, 'id', record);
        assert.doesNotMatch(
          searchText,
          /pw-\w+-\d|proton123|password123|42424242|333333|hidden 1234/,
        );
      }
    });
  });
}
