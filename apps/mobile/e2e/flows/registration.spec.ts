import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { confirmWithOtp, registerFirstProfile, submitForm } from '../support/forms';
import { goOffline, stallRequests } from '../support/network';
import { MEERA } from '../support/residents';
import { HOLDER } from '../support/seed';

test('a resident registers, restarts offline, enters the PIN and sees the card', async ({ phone, page }) => {
  await phone.launch('/', { settings: { language: undefined } });
  await page.getByRole('radio', { name: 'English' }).click();
  await phone.press('profiles.add');
  await registerFirstProfile(phone);

  await goOffline(phone);
  await phone.restart();
  await phone.press('profiles.open', { name: MEERA.name });
  await phone.enterPin();
  await phone.press('profiles.showNumber');

  await phone.expectText('profiles.offline');
  await expect(phone.getVisibleText('9999 0118 4821')).toBeVisible();
  await expect(phone.getVisibleText(MEERA.street)).toBeVisible();
});

test('the QR code opens while the server never answers', async ({ phone }) => {
  await stallRequests(phone, '/');

  await phone.launchAsHolder('/qr');

  await phone.expectText('qr.image');
});

test('registering on a second phone revokes the first', async ({ phone, secondPhone }) => {
  await phone.launch('/', HOLDER);
  await secondPhone.launch('/register');

  // The server sends one registration code in 30 s, so the form is submitted until that cooldown ends.
  await expect(async () => {
    const [response] = await Promise.all([
      secondPhone.page.waitForResponse('**/otp'),
      submitForm(secondPhone),
    ]);
    expect(response.ok()).toBe(true);
  }).toPass({ intervals: [3000] });
  await confirmWithOtp(secondPhone);
  await secondPhone.expectText('pin.create');
  await phone.press('profiles.open');
  await phone.enterPin();

  await phone.expectText('profiles.revoked');
});
