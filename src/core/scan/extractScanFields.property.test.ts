import fc from 'fast-check';

import { DOCUMENT_GENERATORS, listChecksummedKeys } from '../../../dev/sample/generateDocuments';
import { SeededRandom } from '../../../dev/sample/SeededRandom';
import { CATEGORY_IDS } from '../records/categories';
import { assertStoredFieldValue } from '../records/validation/parseFieldValue';
import {
  analyzeScan,
  extractScanFields,
  MAX_LINE_COUNT,
  MAX_LINE_LENGTH,
} from './extractScanFields';
import { listScanFields } from './scanFields';

const PARAMETERS = { seed: 9, numRuns: 500 };
const LOOK_ALIKES: Record<string, string> = {
  0: 'O',
  1: 'I',
  5: 'S',
  8: 'B',
  O: '0',
  I: '1',
  S: '5',
  B: '8',
};

const documents = fc
  .tuple(fc.constantFrom(...Object.values(DOCUMENT_GENERATORS)), fc.integer())
  .map(([generateDocument, seed]) => {
    const random = new SeededRandom(seed);
    return { sample: generateDocument(random), random };
  });

function replaceMatch(
  text: string,
  pattern: RegExp,
  random: SeededRandom,
  replace: (match: string) => string,
) {
  const { 0: match, index } = random.pickItem([...text.matchAll(pattern)]);
  return text.slice(0, index) + replace(match) + text.slice(index + 1);
}

const MUTATIONS: Record<string, (text: string, random: SeededRandom) => string> = {
  'a changed digit': (text, random) =>
    replaceMatch(text, /\d/g, random, () => random.pickItem('0123456789')),
  'a lost digit': (text, random) => replaceMatch(text, /\d/g, random, () => ''),
  'a doubled digit': (text, random) => replaceMatch(text, /\d/g, random, (digit) => digit + digit),
  'look-alikes': (text, random) =>
    text.replace(/[0158OISB]/g, (character) =>
      random.getBoolean(0.15) ? LOOK_ALIKES[character]! : character,
    ),
};

test('an undamaged document gives every field', () => {
  fc.assert(
    fc.property(documents, ({ sample }) => {
      expect(extractScanFields(sample.lines, sample.category)).toMatchObject(sample.expectedFields);
    }),
    PARAMETERS,
  );
});

test('the order of self-contained lines does not matter', () => {
  const shuffledDocuments = documents
    .filter(
      ({ sample }) => sample.layout !== 'page' || sample.lines.some((line) => /[:\t]/.test(line)),
    )
    .chain(({ sample }) =>
      fc.tuple(
        fc.constant(sample),
        fc.shuffledSubarray(sample.lines, { minLength: sample.lines.length }),
      ),
    );
  fc.assert(
    fc.property(shuffledDocuments, ([sample, lines]) => {
      expect(extractScanFields(lines, sample.category)).toMatchObject(sample.expectedFields);
    }),
    PARAMETERS,
  );
});

test.each(Object.entries(MUTATIONS))(
  'a text with %s gives no wrong checksummed value',
  (_, mutate) => {
    fc.assert(
      fc.property(documents, ({ sample, random }) => {
        const lines = mutate(sample.lines.join('\n'), random).split('\n');
        const fields = extractScanFields(lines, sample.category);
        for (const key of listChecksummedKeys(sample)) {
          expect([undefined, sample.expectedFields[key]]).toContain(fields[key]);
        }
      }),
      PARAMETERS,
    );
  },
);

test('arbitrary text gives only values in stored form', () => {
  const words = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.stringMatching(/^[0-9OISB</.,$ -]{1,30}$/),
    fc.constantFrom(
      'IBAN',
      'GB82',
      'Due date',
      'Total',
      'Sort code',
      'BIC',
      'Tel',
      '7408122F1204159UTO',
    ),
  );
  const lines = fc.array(fc.array(words, { maxLength: 4 }).map((line) => line.join(' ')));
  fc.assert(
    fc.property(lines, fc.constantFrom(...CATEGORY_IDS), (recognizedLines, category) => {
      const values = extractScanFields(recognizedLines, category);
      for (const field of listScanFields(category)) {
        expect(() => assertStoredFieldValue(field, values[field.key] ?? '')).not.toThrow();
      }
    }),
    PARAMETERS,
  );
});

test('a line beyond the length limit is skipped', () => {
  const line = 'Total $5.00 '.padEnd(MAX_LINE_LENGTH + 1, 'x');
  expect(analyzeScan([line], 'bill')).toEqual({ findings: [], unusedLines: [] });
});

test('lines beyond the count limit are skipped', () => {
  const lines = Array.from({ length: 100_000 }, (_, index) => `Line ${index}`);
  expect(analyzeScan(lines, 'bill').unusedLines).toHaveLength(MAX_LINE_COUNT);
});
