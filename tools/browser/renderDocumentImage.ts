import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from 'playwright-core';

import type { SampleDocument } from '../../dev/sample/generateDocuments';
import { html, SafeHtml } from '../../src/core/text/escapeHtml';
import { PROJECT_DIRECTORY } from '../projectDirectory';

export interface Distortion {
  rotationDegrees: number;
  blurPixels: number;
}

// The app's own fonts make the images independent of the fonts that the computer has.
const FONT_PATHS = {
  Sans: 'node_modules/@expo-google-fonts/instrument-sans/400Regular/InstrumentSans_400Regular.ttf',
  Mono: 'assets/fonts/JetBrainsMonoNL-Medium.ttf',
};

const FONT_FACES = Object.entries(FONT_PATHS).map(([family, fontPath]) => {
  const data = readFileSync(path.join(PROJECT_DIRECTORY, fontPath), 'base64');
  return `@font-face { font-family: Document${family}; src: url(data:font/ttf;base64,${data}) }`;
});

const STYLES = new SafeHtml(`${FONT_FACES.join('')}
  #photo { width: max-content; padding: 44px; background: #d9d4ca; font: 28px/1.5 DocumentSans }
  article { box-sizing: border-box; width: 900px; padding: 48px; background: #fdfcf9; color: #222 }
  p { display: flex; margin: 0 }
  span { flex: 1 }
  p:first-child { margin-bottom: 20px; font-size: 44px }
  .card, .passport { display: flex; flex-direction: column; height: 568px; border-radius: 32px }
  .card { gap: 14px; background: linear-gradient(135deg, #2c3f9b, #18215a); color: #fff; font-size: 34px }
  .card p:nth-child(2) { margin-top: auto; font-size: 66px; word-spacing: 10px }
  .passport { padding: 40px; background: #f3f1e4 }
  .passport p:nth-child(2) { margin-bottom: auto }
  .passport p:nth-child(n + 3) { font: 30px/1.6 DocumentMono }`);

/** Draws a document as a PNG photo. It replaces the content of `page`. */
export async function renderDocumentImage(
  page: Page,
  { layout, lines }: Pick<SampleDocument, 'layout' | 'lines'>,
  { rotationDegrees, blurPixels }: Distortion = { rotationDegrees: 0, blurPixels: 0 },
): Promise<Buffer> {
  const rows = lines.map(
    (line) => html`<p>${line.split('\t').map((cell) => html`<span>${cell}</span>`)}</p>`,
  );
  const distortion = `rotate: ${rotationDegrees}deg; filter: blur(${blurPixels}px)`;
  const markup = html`<style>
      ${STYLES}
    </style>
    <div id="photo"><article class="${layout}" style="${distortion}">${rows}</article></div>`;
  await page.setContent(String(markup));
  await page.evaluate(async () => void (await document.fonts.ready));
  return page.locator('#photo').screenshot();
}
