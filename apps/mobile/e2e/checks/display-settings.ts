import type { Page } from '@playwright/test';
import type { LanguageCode } from '../../src/shared/i18n/languages';
import type { Phone } from '../support/phone';
import { waitForLayout } from '../support/rendering';

/** Changes the language of the open screen, through a function of `dev/preview-frame.tsx`. */
export async function switchLanguage(phone: Phone, language: LanguageCode) {
  if (phone.language === language) return;
  await phone.page.evaluate((code) => Reflect.get(window, 'activatePreviewLanguage')(code), language);
  await phone.page.waitForSelector(`html[lang=${language}]`);
  phone.language = language;
}

/** Runs in the browser, which ignores `maxFontSizeMultiplier`; that prop is read from the React element. */
function scaleTextElements(elements: HTMLElement[], fontScale: number) {
  for (const element of elements) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    if (!fiberKey) throw new Error(`element with text=${element.textContent} has no React fiber`);
    let multiplier = fontScale;
    for (let fiber = Reflect.get(element, fiberKey); fiber; fiber = fiber.return)
      multiplier = Math.min(multiplier, fiber.memoizedProps?.maxFontSizeMultiplier ?? Infinity);
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
  }
}

/** Applies the phone's text size setting: the app's layout gets `fontScale`, and its text grows by it. */
export async function applyFontScale(page: Page, fontScale: number) {
  await page.evaluate((scale) => {
    localStorage.setItem('font-scale', String(scale));
    visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale);
  await waitForLayout(page);
  await page.locator('.text-left, .text-center, input').evaluateAll(scaleTextElements, fontScale);
  await waitForLayout(page);
}
