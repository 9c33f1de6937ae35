import type { Page } from 'playwright-core';

import { findProblems } from './audit/findProblems';
import { readScreen } from './audit/readScreen';

export type ColorScheme = 'light' | 'dark';

const IDLE_FRAME_COUNT = 8;
/** A spinner or a skeleton never becomes idle. */
const IDLE_TIMEOUT_MS = 2500;

/** Waits for fonts, and for consecutive frames without a DOM change or a finite CSS animation. */
function waitUntilIdle(page: Page): Promise<void> {
  return page.evaluate(
    async ({ requiredFrameCount, timeoutMs }) => {
      let idleFrameCount = 0;
      const observer = new MutationObserver(() => (idleFrameCount = 0));
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      const deadlineMs = performance.now() + timeoutMs;
      while (idleFrameCount < requiredFrameCount && performance.now() < deadlineMs) {
        await new Promise(requestAnimationFrame);
        const isAnimating = document
          .getAnimations()
          .some(
            ({ playState, effect }) =>
              playState === 'running' && effect?.getTiming().iterations !== Infinity,
          );
        idleFrameCount = isAnimating ? 0 : idleFrameCount + 1;
      }
      observer.disconnect();
      await document.fonts.ready;
    },
    { requiredFrameCount: IDLE_FRAME_COUNT, timeoutMs: IDLE_TIMEOUT_MS },
  );
}

/** Resolves to the accessibility and layout problems of the screen in `colorScheme`. */
export async function auditScreen(page: Page, colorScheme: ColorScheme): Promise<string[]> {
  await page.emulateMedia({ colorScheme });
  await waitUntilIdle(page);
  return findProblems(await readScreen(page));
}

/**
 * Writes one screenshot for each colour scheme, as `${basePath}-${colorScheme}.png`, and resolves to
 * the problems that the audit found.
 */
export async function captureScreen(
  page: Page,
  basePath: string,
  colorSchemes: readonly ColorScheme[],
): Promise<string[]> {
  const problems: string[] = [];
  for (const colorScheme of colorSchemes) {
    problems.push(...(await auditScreen(page, colorScheme)));
    await page.screenshot({ path: `${basePath}-${colorScheme}.png` });
  }
  return [...new Set(problems)];
}
