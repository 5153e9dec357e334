import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { findSmallControls, findUnreachableControls } from './control-faults';
import { applyFontScale } from './display-settings';
import { findTextFaults } from './text-faults';

// A detector that finds nothing would pass every screen, so each one is shown a known fault.
const TEXT_FAULTS = [
  ['horizontal overflow', '<div style="width: 900px">Settings</div>'],
  ['clipped: Settings', '<div style="width: 20px; overflow: hidden"><div>Settings</div></div>'],
  ['clipped: Privacy', '<div style="height: 8px; overflow: hidden"><div>Privacy</div></div>'],
  ['clipped: Filter by name', '<div>Centres</div><input style="width: 30px" placeholder="Filter by name">'],
  ['broken word: Settings in Settings', '<div style="width: 30px; overflow-wrap: anywhere">Settings</div>'],
  ['raw key: errors.new_code', '<div>errors.new_code</div>'],
] as const;

for (const [fault, html] of TEXT_FAULTS) {
  test(`the text check reports "${fault}"`, async ({ phone, page }) => {
    await page.setContent(html);

    expect(await findTextFaults(phone)).toEqual([`en: ${fault}`]);
  });
}

test('the size check reports a control that is 40 high', async ({ page }) => {
  await page.setContent('<div role="button" style="height: 40px">Small</div>');

  expect(await findSmallControls(page)).toMatchObject([{ name: 'Small' }]);
});

test('the reachability check reports a control under a fixed footer', async ({ page }) => {
  await page.setContent(`
    <div role="button" style="position: fixed; bottom: 20px; height: 56px">Covered</div>
    <div role="button" style="position: fixed; inset: auto 0 0; height: 56px">Footer</div>
  `);

  expect(await findUnreachableControls(page)).toMatchObject([{ name: 'Covered' }]);
});

test('a font scale of 2 doubles the text, and the app stacks its tiles for it', async ({ phone, page }) => {
  await phone.launch();
  const tile = phone.getControl('button', 'services.titles.document');
  const initialBox = await tile.boundingBox();

  await applyFontScale(page, 2);

  await expect(phone.getText('services.titles.document')).toHaveCSS('font-size', '26px');
  expect((await tile.boundingBox())!.width).toBeGreaterThan(initialBox!.width);
});

test('the open screen follows a change to the dark colour scheme', async ({ phone, page }) => {
  await phone.launch();
  await expect(phone.getText('home.services')).toHaveCSS('color', 'rgb(20, 31, 51)');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(phone.getText('home.services')).toHaveCSS('color', 'rgb(245, 247, 251)');
});
