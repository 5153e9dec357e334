import { expect } from '@playwright/test';
import type { Schemas } from '../../src/shared/api/api-types';
import { test } from '../support/fixtures';
import {
  completeAddressUpdate,
  completeForm,
  confirmWithTotp,
  confirmWithWrongOtp,
  fillAddress,
  NEW_ADDRESS,
  submitForm,
  submitRequestNumber,
} from '../support/forms';
import type { Phone } from '../support/phone';
import { MEERA } from '../support/residents';
import { HOLDER } from '../support/seed';

const REJECTED_PIN_CODE = '999999';

/** Follows the result screen to the status list, and expects the same request number there. */
async function expectRequestInList(phone: Phone, type: Schemas['ServiceType']) {
  const requestNumber = await phone.getVisibleText(/^([A-Z2-7]{4}-){3}[A-Z2-7]{4}$/).innerText();
  await phone.press('services.viewStatus');
  await expect(phone.getVisibleText(`${requestNumber} ·`)).toBeVisible();
  await expect(phone.getControl('heading', `services.titles.${type}`)).toBeVisible();
}

for (const type of ['reprint', 'addressLetter'] as const) {
  test(`a guest submits a request of type ${type}`, async ({ phone }) => {
    await phone.launch();
    await phone.press(`services.titles.${type}`);

    await completeForm(phone);

    await expectRequestInList(phone, type);
  });
}

test('a guest submits an address update', async ({ phone }) => {
  await phone.launch();
  await phone.press('services.titles.addressUpdate');

  await completeAddressUpdate(phone);

  await expectRequestInList(phone, 'addressUpdate');
});

test('a holder orders a reprint by TOTP, with no number, captcha or SMS', async ({ phone, page, server }) => {
  await phone.launch('/', HOLDER);
  const earlierMessages = await server.listMessages(MEERA.mobile);
  await phone.press('services.titles.reprint');
  await page.getByRole('dialog').getByRole('button', { name: MEERA.name }).click();
  await phone.enterPin();

  await phone.press('common.continue');
  await confirmWithTotp(phone);

  await expectRequestInList(phone, 'reprint');
  expect(await server.listMessages(MEERA.mobile)).toEqual(earlierMessages);
});

test('three wrong codes block the form, also after a restart', async ({ phone }) => {
  await phone.launch('/service/reprint');
  await submitForm(phone);

  for (let attemptCount = 1; attemptCount <= 3; attemptCount++) {
    await confirmWithWrongOtp(phone);
    await phone.expectText(attemptCount < 3 ? 'errors.invalid_otp' : 'otp.blockedTitle');
  }
  await phone.restart('/service/reprint');

  await phone.expectText('otp.blockedTitle');
});

test('a request made elsewhere is found by its number', async ({ phone, server }) => {
  const { requestNumber } = await server.submitWithOtp<Schemas['ServiceReceipt']>(
    'reprint',
    '/service/reprint',
    MEERA.identityNumber,
  );
  await phone.launch('/requests');

  await phone.press('requests.track');
  await submitRequestNumber(phone, requestNumber.toLowerCase());

  await expect(phone.getControl('heading', 'services.titles.reprint')).toBeVisible();
});

test.describe('while the authority advances requests', () => {
  test.use({ requestStepInterval: '1s' });

  test('an address update completes over the WebSocket, and a refresh shows the new address', async ({
    phone,
    page,
  }) => {
    // The WebSocket is then the only source of statuses.
    await page.route('**/status/*', (route) => route.abort());
    await phone.launchAsHolder('/my-service/addressUpdate');
    await fillAddress(phone);
    await phone.press('services.review');
    await phone.press('common.continue');
    await confirmWithTotp(phone);

    await phone.press('services.viewStatus');
    await phone.press('profiles.refresh');

    await expect(phone.getVisibleText(NEW_ADDRESS.street)).toBeVisible();
    await expect(phone.getVisibleText(MEERA.street)).toBeHidden();
  });

  test('a rejected request shows its reason and offers a new one', async ({ phone }) => {
    await phone.launch('/service/addressUpdate');

    await completeAddressUpdate(phone, REJECTED_PIN_CODE);
    await phone.press('services.viewStatus');

    await phone.expectText('requests.reasons.addressNotVerified');
    await phone.expectText('requests.submitAgain');
  });
});
