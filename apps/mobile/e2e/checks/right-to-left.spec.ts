import { expect, type Locator } from '@playwright/test';
import { test } from '../support/fixtures';
import { submitForm } from '../support/forms';
import { MEERA } from '../support/residents';
import { HOLDER } from '../support/seed';
import { DIRECTION_MARKS } from '../support/translations';

test.use({ language: 'ur', permissions: ['clipboard-read', 'clipboard-write'] });

/** Returns the digits within `locator` as an eye meets them: line by line, from left to right. */
function readDigitsOnScreen(locator: Locator) {
  return locator.evaluateAll((elements) => {
    const digits = elements.flatMap(({ firstChild: textNode }) =>
      [...(textNode?.nodeValue ?? '').matchAll(/\d/g)].map(({ 0: digit, index }) => {
        const range = new Range();
        range.setStart(textNode!, index);
        range.setEnd(textNode!, index + 1);
        return { digit, rect: range.getBoundingClientRect() };
      }),
    );
    digits.sort(
      ({ rect: first }, { rect: second }) => Math.round(first.top - second.top) || first.left - second.left,
    );
    return digits.map(({ digit }) => digit).join('');
  });
}

function matchDigits(source: string) {
  return new RegExp(`^${DIRECTION_MARKS}${source}$`);
}

test('Urdu mirrors the layout', async ({ phone }) => {
  await phone.launch();

  const homeTab = await phone.getControl('tab', 'tabs.home').boundingBox();
  const settingsTab = await phone.getControl('tab', 'tabs.settings').boundingBox();

  expect(homeTab!.x).toBeGreaterThan(settingsTab!.x);
});

test('scenario 2: the PIN pad runs left to right in Urdu', async ({ phone }) => {
  await phone.launch('/profile', HOLDER);
  await phone.expectText('pin.enter');

  expect(await readDigitsOnScreen(phone.getVisibleText(matchDigits('\\d')))).toBe('1234567890');
});

test('scenario 2: the grouped identity number runs left to right in Urdu', async ({ phone }) => {
  await phone.launchAsHolder('/profile');

  await phone.press('profiles.showNumber');

  const groupedNumber = phone.getVisibleText(matchDigits('\\d{4} \\d{4} \\d{4}'));
  await expect.poll(() => readDigitsOnScreen(groupedNumber)).toBe(MEERA.identityNumber);
});

test('scenario 2: the OTP boxes run left to right in Urdu', async ({ phone }) => {
  await phone.launch('/service/reprint');
  await submitForm(phone);

  await phone.fill('otp.label', '135792');

  await expect.poll(() => readDigitsOnScreen(phone.getVisibleText(matchDigits('\\d')))).toBe('135792');
});

test('scenario 2: the copied TOTP equals the one read left to right in Urdu', async ({ phone, page }) => {
  await phone.launch('/totp', HOLDER);
  // The code must not change between the copy and the reading.
  await page.clock.setFixedTime(Date.now());
  await phone.enterPin();

  await phone.press('totp.copy');

  const displayedCode = await readDigitsOnScreen(phone.getVisibleText(matchDigits('\\d{3} \\d{3}')));
  expect(displayedCode).toMatch(/^\d{6}$/);
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(displayedCode);
});
