import path from 'node:path';
import type { Page } from '@playwright/test';
import { SCREEN_STATES } from './catalogue';
import { reachState } from './catalogue/screen-state';
import { test } from './support/fixtures';
import { MOBILE_DIRECTORY } from './support/paths';
import { getTopLayer, waitForLayout } from './support/rendering';

const MAX_EXTRA_HEIGHT = 1200;

/** Returns the height of the content that scrolls out of view on the top screen or sheet. */
function measureHiddenHeight(page: Page) {
  return getTopLayer(page).evaluate((root) => {
    const scrollViews = [...root.querySelectorAll('div')].filter((element) =>
      /auto|scroll/.test(getComputedStyle(element).overflowY),
    );
    return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
  });
}

async function saveScreenshot(page: Page, fileName: string) {
  await waitForLayout(page);
  await page.screenshot({
    path: path.join(MOBILE_DIRECTORY, 'screenshots', test.info().project.name, fileName),
  });
}

for (const [name, state] of SCREEN_STATES) {
  test(name, async ({ phone, page, viewport }) => {
    await reachState(phone, state);
    await page.mouse.move(0, 0);
    await saveScreenshot(page, `${name}.png`);

    // A screen that scrolls gets a second picture, with its whole content.
    const extraHeight = Math.min(await measureHiddenHeight(page), MAX_EXTRA_HEIGHT);
    if (!viewport || extraHeight === 0) return;
    await page.setViewportSize({ ...viewport, height: viewport.height + extraHeight });
    await saveScreenshot(page, `full/${name}.png`);
  });
}
