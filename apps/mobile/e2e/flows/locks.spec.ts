import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { completeForm, confirmWithOtp, confirmWithTotp, readVirtualId, submitForm } from '../support/forms';
import type { Phone } from '../support/phone';

async function verifyIdentifier(phone: Phone, identifier: string) {
  await phone.restart('/service/verifyNumber');
  await submitForm(phone, identifier, 'services.verify');
}

test('a locked number is refused, and a guest unlocks it after all data is deleted', async ({
  phone,
  page,
}) => {
  await test.step('lock the number', async () => {
    await phone.launchAsHolder('/locks');
    await phone.getRow('switch', 'locks.numberLock').click();
    await confirmWithTotp(phone);
    await expect(phone.getRow('switch', 'locks.numberLock')).toBeChecked();
  });

  await test.step('see a service refused', async () => {
    await phone.restart('/service/reprint');
    await submitForm(phone);
    await phone.expectText('errors.number_locked');
  });

  await test.step('delete all data', async () => {
    await phone.restart('/settings');
    await phone.press('settings.deleteAll');
    await phone.press('profiles.delete');
    await page.getByRole('radio', { name: 'English' }).click();
    await phone.expectText('home.guestTitle');
  });

  await test.step('unlock as a guest', async () => {
    await phone.press('services.titles.unlockNumber');
    await completeForm(phone);
    await phone.press('common.done');
  });

  await phone.press('services.titles.addressLetter');
  await completeForm(phone);
  await phone.expectText('services.submittedTitle');
});

test('a guest locks a number with its virtual ID, which still works', async ({ phone }) => {
  await phone.launch('/service/virtualId');
  await completeForm(phone);
  const virtualId = await readVirtualId(phone);

  await phone.restart('/service/lockNumber');
  await completeForm(phone, virtualId);
  await phone.expectText('locks.numberLocked');
  await phone.restart('/service/reprint');
  await completeForm(phone, virtualId);

  await phone.expectText('services.submittedTitle');
});

test('a new virtual ID replaces the old one', async ({ phone }) => {
  await phone.launchAsHolder('/virtual-id');
  const oldVirtualId = await readVirtualId(phone);

  await phone.press('fields.regenerate');
  await phone.press('common.confirm');
  await expect.poll(() => readVirtualId(phone)).not.toBe(oldVirtualId);

  await verifyIdentifier(phone, await readVirtualId(phone));
  await phone.expectText('services.verification.active');
  await verifyIdentifier(phone, oldVirtualId);
  await phone.expectText('services.verification.notFound');
});

test('locked biometrics unlock for 10 minutes, then lock again', async ({ phone, page }) => {
  await page.clock.install();
  await phone.launchAsHolder('/locks');
  await phone.getRow('switch', 'locks.biometricLock').click();
  await phone.press('otp.useSms');
  await confirmWithOtp(phone);

  await phone.press('locks.temporaryUnlock');
  await confirmWithTotp(phone);
  await expect(phone.getControl('heading', 'locks.states.tempUnlocked')).toBeVisible();
  await page.clock.fastForward('11:00');

  await expect(phone.getControl('heading', 'locks.states.locked')).toBeVisible();
});

test("a TOTP is accepted while the phone's clock is 2 minutes fast", async ({ phone, page }) => {
  await page.clock.install({ time: Date.now() + 120_000 });
  await phone.launchAsHolder('/locks');

  await phone.getRow('switch', 'locks.biometricLock').click();
  await confirmWithTotp(phone);

  await expect(phone.getRow('switch', 'locks.biometricLock')).toBeChecked();
});
