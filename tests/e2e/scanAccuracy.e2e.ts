import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import { createWorker, OEM } from 'tesseract.js';

import { DOCUMENT_GENERATORS, listChecksummedKeys } from '../../dev/sample/generateDocuments';
import { SeededRandom } from '../../dev/sample/SeededRandom';
import { extractScanFields } from '../../src/core/scan/extractScanFields';
import { launchChromium } from '../../tools/browser/launchChromium';
import { renderDocumentImage } from '../../tools/browser/renderDocumentImage';
import { PROJECT_DIRECTORY } from '../../tools/projectDirectory';

const SEED = Number(process.env.SCAN_SEED ?? 1);
const ROUND_COUNT = Number(process.env.SCAN_ROUND_COUNT ?? 2);
const MIN_CORRECT_RATIO = 0.6;
const LANGUAGE_DIRECTORY = 'node_modules/@tesseract.js-data/eng/4.0.0_best_int';

const DISTORTIONS = {
  clean: { rotationDegrees: 0, blurPixels: 0 },
  rotated: { rotationDegrees: 3, blurPixels: 0 },
  blurred: { rotationDegrees: 0, blurPixels: 1.6 },
  rotatedAndBlurred: { rotationDegrees: -2, blurPixels: 2 },
};

interface FieldResult {
  documentName: string;
  distortionName: string;
  key: string;
  expected: string | undefined;
  actual: string | undefined;
  isChecksummed: boolean;
}

function listSamples() {
  const random = new SeededRandom(SEED);
  return Array.from({ length: ROUND_COUNT }).flatMap(() =>
    Object.entries(DOCUMENT_GENERATORS).flatMap(([documentName, generateDocument]) =>
      Object.entries(DISTORTIONS).map(([distortionName, distortion]) => ({
        documentName,
        distortionName,
        distortion,
        sample: generateDocument(random),
      })),
    ),
  );
}

async function recognizeSamples(): Promise<FieldResult[]> {
  const browser = await launchChromium();
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: path.join(PROJECT_DIRECTORY, LANGUAGE_DIRECTORY),
    cacheMethod: 'none',
  });
  try {
    await worker.setParameters({ debug_file: '/dev/null' });
    const page = await browser.newPage();
    const results: FieldResult[] = [];
    for (const { sample, distortion, ...names } of listSamples()) {
      const { data } = await worker.recognize(await renderDocumentImage(page, sample, distortion));
      const fields = extractScanFields(data.text.split('\n'), sample.category);
      const checksummedKeys = listChecksummedKeys(sample);
      for (const key of new Set([...Object.keys(sample.expectedFields), ...checksummedKeys])) {
        const [expected, actual] = [sample.expectedFields[key], fields[key]];
        results.push({
          ...names,
          key,
          expected,
          actual,
          isChecksummed: checksummedKeys.includes(key),
        });
      }
    }
    return results.filter(({ expected, actual }) => expected ?? actual);
  } finally {
    await Promise.all([worker.terminate(), browser.close()]);
  }
}

function isCorrect({ expected, actual }: FieldResult) {
  return actual === expected;
}

function isWrong(result: FieldResult) {
  return result.actual !== undefined && !isCorrect(result);
}

function summarizeResults(name: string, results: FieldResult[]) {
  const [correctCount, wrongCount] = [isCorrect, isWrong].map(
    (check) => results.filter(check).length,
  );
  return `${name}: ${correctCount} correct and ${wrongCount} wrong of ${results.length} fields`;
}

test('generated photos give most fields and no wrong checksummed value', async (context) => {
  const results = await recognizeSamples();
  const checksummedResults = results.filter(({ isChecksummed }) => isChecksummed);

  for (const name of [...Object.keys(DOCUMENT_GENERATORS), ...Object.keys(DISTORTIONS)]) {
    const group = results.filter((result) =>
      [result.documentName, result.distortionName].includes(name),
    );
    context.diagnostic(summarizeResults(name, group));
  }
  context.diagnostic(summarizeResults('checksummed', checksummedResults));
  context.diagnostic(summarizeResults('all', results));
  assert.deepEqual(checksummedResults.filter(isWrong), []);
  assert.ok(results.filter(isCorrect).length / results.length >= MIN_CORRECT_RATIO);
});
