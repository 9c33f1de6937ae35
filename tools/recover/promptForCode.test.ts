import { PassThrough } from 'node:stream';

import { promptForCode } from './promptForCode';

const ROW = 'ABCDE FGH12 34567 89JKM';

function answerPrompt(text) {
  return promptForCode(new PassThrough().end(text), new PassThrough());
}

test('a code may be typed on one line', async () => {
  expect(await answerPrompt(`${ROW} ${ROW}\n`)).toBe(`${ROW} ${ROW}`);
});

test('a code may be typed row by row, as the kit prints it', async () => {
  expect(await answerPrompt(`${ROW}\n${ROW}\n`)).toBe(ROW + ROW);
});

test('a blank line ends a code that is too short', async () => {
  expect(await answerPrompt(`${ROW}\n\n${ROW}\n`)).toBe(ROW);
});

test('closing the prompt cancels', async () => {
  await expect(answerPrompt('')).rejects.toMatchObject({ code: 'promptCancelled' });
});
