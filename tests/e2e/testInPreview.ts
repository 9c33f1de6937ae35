import { after, test } from 'node:test';

import type { Browser } from 'playwright-core';

import { launchChromium } from '../../tools/browser/launchChromium';
import { PreviewSession, type SessionOptions } from '../../tools/browser/PreviewSession';

let browser: Browser | undefined;

after(() => browser?.close());

/** Declares a test that also fails on a console error or a request to another host. */
export function testInPreview(
  title: string,
  runTest: (session: PreviewSession) => Promise<void>,
  options?: SessionOptions,
): void {
  test(title, async () => {
    const previewUrl = process.env.PREVIEW_URL;
    if (!previewUrl) throw new Error('PREVIEW_URL is not set; use `npm run test:e2e`');
    browser ??= await launchChromium();
    const session = new PreviewSession(browser, previewUrl, options);
    await session.runTask(title, () => runTest(session));
  });
}
