import {
  computeReferenceTotp,
  continueWithTotp,
  enterPin,
  enterText,
  getControl,
  getField,
  getTexts,
  launchApp,
  phone,
  press,
  readStoredData,
  requestCode,
  RESIDENTS,
  seedProfile,
  server,
  solveCaptcha,
  submitCode,
  t,
} from '../../../test/support';

const { meera, otherMobile, deactivated } = RESIDENTS;
const NUMBER_FIELD = 'fields.identityNumberOrVirtualId';

async function verifyNumber(identityNumber) {
  await enterText(t(NUMBER_FIELD), identityNumber);
  await solveCaptcha();
  await press(t('services.verify'));
}

describe('the dashboard', () => {
  test('keeps its tiles offline, and a network service shows the offline banner', async () => {
    phone.isOnline = false;
    await launchApp();

    await press(t('services.titles.reprint'));

    expect(getControl(t('errors.offline'), 'alert')).toBeOnTheScreen();
    expect(getTexts()).toContain(t('home.services'));
  });

  test('lets a holder order with no number, captcha or SMS', async () => {
    const profile = await seedProfile(meera);
    await launchApp();
    await press(t('services.titles.reprint'));
    await press(meera.name);
    await enterPin();

    await continueWithTotp();

    expect(server.getCalls('GET /captcha')).toEqual([]);
    expect((await readStoredData()).requests).toMatchObject([{ type: 'reprint', profileId: profile.id }]);
  });

  test('lets a holder act for someone else without the PIN or the token', async () => {
    await seedProfile(meera);
    await launchApp();
    await press(t('services.titles.reprint'));
    await press(t('home.someoneElse'));

    await requestCode(otherMobile.identityNumber);

    expect(getTexts()).toContain(t('otp.sentTo', { destination: '•••••• 6780' }));
    expect(server.getCalls('POST /otp')).toMatchObject([{ token: undefined }]);
  });
});

describe('a guest form', () => {
  test('names each empty field and sends nothing', async () => {
    await launchApp('/service/addressUpdate');

    await press(t('services.review'));

    expect(getTexts().filter((text) => text === t('validation.required'))).toHaveLength(5);
    expect(server.getCalls('POST')).toEqual([]);
  });

  test('replaces a wrongly answered captcha and keeps the number', async () => {
    await launchApp('/service/reprint');
    await enterText(t('fields.anyIdentifier'), meera.identityNumber);
    await enterText(t('captcha.label'), '111111');
    await press(t('otp.send'));
    expect(getTexts()).toContain(t('errors.invalid_captcha'));
    expect(getField(t('captcha.label'))).toHaveDisplayValue('');

    await solveCaptcha();
    await press(t('otp.send'));

    expect(getTexts()).toContain(t('otp.title'));
  });

  test('offers a retry when the captcha does not load', async () => {
    server.failNext('GET /captcha');
    await launchApp('/service/reprint');
    expect(getTexts()).toContain(t('errors.unreachable'));

    await press(t('common.retry'));

    expect(getField(t('captcha.image'))).toBeOnTheScreen();
  });

  test('asks before it discards typed text', async () => {
    await launchApp();
    await press(t('services.titles.retrieve'));
    await enterText(t('fields.name'), meera.name);

    await press(t('common.back'));
    await press(t('common.discardCancel'));
    expect(getField(t('fields.name'))).toHaveDisplayValue(meera.name);

    await press(t('common.back'));
    await press(t('common.discardConfirm'));
    expect(getTexts()).toContain(t('home.services'));
  });

  test('accepts an enrolment ID as its slip prints it, and masks the document by default', async () => {
    await launchApp('/service/document');

    await requestCode('1234/12345/00481 15/03/2019 10:45:30');
    await submitCode();

    expect(server.getCalls('POST /service/document')).toMatchObject([
      { input: { residentIdentifier: meera.enrolmentId, isMasked: true } },
    ]);
  });

  test("accepts the holder's TOTP in place of the SMS code", async () => {
    const { totpSeed } = server.registerResident(meera);
    await launchApp('/service/reprint');
    await enterText(t('fields.anyIdentifier'), meera.identityNumber);
    await solveCaptcha();
    await press(t('profiles.actions.totp'), 'radio');
    await press(t('common.continue'));

    await submitCode(computeReferenceTotp(totpSeed, Date.now()));

    expect(getTexts()).toContain(t('services.submittedTitle'));
  });

  test('stops offering the TOTP for an unmasked document', async () => {
    await launchApp('/service/document');
    await press(t('profiles.actions.totp'), 'radio');

    await press(t('fields.isMasked'), 'switch');
    await requestCode();

    expect(server.getCalls('POST /otp')).toMatchObject([{ input: { channel: 'sms' } }]);
  });
});

describe('an outcome', () => {
  test('of an order has a request number that can be copied', async () => {
    await launchApp('/service/reprint');
    await requestCode();
    await submitCode();

    await press(t('common.copy'));

    expect(phone.clipboardText).toBe(server.authority.listReports()[0].requestNumber);
  });

  test('of a verification shows the age band, state and masked mobile', async () => {
    await launchApp('/service/verifyNumber');

    await verifyNumber(meera.identityNumber);

    expect(getTexts()).toEqual(expect.arrayContaining(['30-39', 'Kerala', '•••••• 3210']));
  });

  test.each([
    ['notFound', '234123412346'],
    ['deactivated', deactivated.identityNumber],
  ])('of a verification reports status %s', async (status, identityNumber) => {
    await launchApp('/service/verifyNumber');

    await verifyNumber(identityNumber);

    expect(getTexts()).toContain(t(`services.verification.${status}`));
  });

  test('of a retrieval names the contact and never the number', async () => {
    await launchApp('/service/retrieve');
    await enterText(t('fields.name'), meera.name);
    await requestCode('098765 43210', 'fields.contact');

    await submitCode();

    expect(getTexts()).toContain(t('services.retrievedBody', { destination: '•••••• 3210' }));
    expect(getTexts().join()).not.toContain(meera.identityNumber.slice(-4));
  });
});
