import type { Page } from 'playwright-core';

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

/** Writes one picture for each colour scheme, as `${basePath}-${colorScheme}.png`. */
export async function captureScreen(
  page: Page,
  basePath: string,
  colorSchemes: readonly ColorScheme[],
): Promise<void> {
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await waitUntilIdle(page);
    await page.screenshot({ path: `${basePath}-${colorScheme}.png` });
  }
}
