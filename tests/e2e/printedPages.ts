import { execFileSync } from 'node:child_process';

import jsQR from 'jsqr';
import type { Browser } from 'playwright-core';
import { PNG } from 'pngjs';

/** That of an ordinary office scanner, and less than a phone's camera resolves. */
const SCAN_DPI = 150;

export async function printToPdf(
  browser: Browser,
  html: string,
  format: 'A4' | 'Letter',
): Promise<Buffer> {
  const page = await browser.newPage({ offline: true });
  await page.setContent(html);
  return page.pdf({ format }).finally(() => page.close());
}

export function countPdfPages(pdf: Buffer): number {
  return Number(
    /^Pages:\s+(\d+)/m.exec(execFileSync('pdfinfo', ['-'], { input: pdf }).toString())?.[1],
  );
}

export function readPdfText(pdf: Buffer): string {
  return execFileSync('pdftotext', ['-', '-'], { input: pdf }).toString();
}

/** Rasterises the first page without colour, as a black-and-white printer would. */
export function decodePdfQrCode(pdf: Buffer): string | null {
  const options = ['-png', '-gray', '-singlefile', '-r', String(SCAN_DPI), '-'];
  const { data, width, height } = PNG.sync.read(execFileSync('pdftoppm', options, { input: pdf }));
  return jsQR(new Uint8ClampedArray(data), width, height)?.data ?? null;
}
