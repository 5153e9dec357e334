import type { Page } from '@playwright/test';

/** Waits for the fonts, and for the layout passes that follow a measurement by `onLayout`. */
export async function waitForLayout(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < 2; frameIndex++) await new Promise(requestAnimationFrame);
  });
}

/** Returns the open sheet, or the whole page when none is open. */
export function getTopLayer(page: Page) {
  return page.locator('body, [aria-modal="true"]').last();
}
