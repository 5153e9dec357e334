import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { completeRetrieval, submitContactVerification, submitForm } from '../support/forms';
import { MEERA } from '../support/residents';

test.beforeEach(({ phone }) => phone.launch());

test('a guest verifies a number, and sees its state and masked mobile', async ({ phone }) => {
  await phone.press('services.titles.verifyNumber');

  await submitForm(phone, MEERA.identityNumber, 'services.verify');

  await phone.expectText('services.verification.active');
  await expect(phone.getVisibleText('Karnataka')).toBeVisible();
  await expect(phone.getVisibleText('•••••• 3210')).toBeVisible();
});

for (const contactKind of ['mobile', 'email'] as const) {
  test(`a guest verifies a registered ${contactKind}`, async ({ phone }) => {
    await phone.press('services.titles.verifyContact');

    await submitContactVerification(phone, MEERA[contactKind]);

    await phone.expectText('services.verification.contactMatches');
  });

  test(`a lost number is sent by ${contactKind}, and is never shown`, async ({ phone, page, server }) => {
    await phone.press('services.titles.retrieve');

    await completeRetrieval(phone, MEERA[contactKind]);

    await phone.expectText('services.retrievedTitle');
    await expect(page.locator('body')).not.toContainText('4821');
    await expect
      .poll(async () => (await server.listMessages(MEERA[contactKind]))[0]?.replaceAll(' ', ''))
      .toContain(MEERA.identityNumber);
  });
}
