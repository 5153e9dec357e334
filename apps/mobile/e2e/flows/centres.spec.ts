import { expect } from '@playwright/test';
import { denyPermissions, grantLocation } from '../support/device';
import { test } from '../support/fixtures';
import type { Phone } from '../support/phone';

async function expectFirstCentre(phone: Phone, name: string) {
  const firstButton = phone.getControl('button', 'centres.directions').first();
  await expect(firstButton).toHaveAccessibleName(phone.getPattern('centres.directions', { name }));
}

test('centres are listed nearest first from the position', async ({ phone }) => {
  await grantLocation(phone);
  await phone.launch();

  await phone.press('centres.title');

  await expectFirstCentre(phone, 'Indiranagar Post Office');
});

test('the position leaves the phone rounded to two decimals', async ({ phone, page }) => {
  await grantLocation(phone);
  const searchRequest = page.waitForRequest(/\/centres\?/);

  await phone.launch('/centres');

  expect(new URL((await searchRequest).url()).search).toBe('?lat=12.98&lon=77.64');
});

test('centres are found by PIN code when location is denied', async ({ phone }) => {
  await denyPermissions(phone);
  await phone.launch('/centres');

  await phone.fill('fields.pinCode', '570001');

  await expectFirstCentre(phone, 'Mysuru Head Post Office');
});
