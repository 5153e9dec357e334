import {
  advanceTime,
  continueWithTotp,
  DAY_MS,
  enterText,
  getControl,
  getField,
  getTexts,
  groupDigits,
  launchApp,
  launchUnlocked,
  MINUTE_MS,
  OTP,
  phone,
  press,
  pressTwice,
  readStoredData,
  requestCode,
  RESIDENTS,
  restartApp,
  SECOND_MS,
  seedProfile,
  server,
  skipTime,
  submitCode,
  t,
} from '../../../test/support';

const ORDER_ROUTE = 'POST /service/reprint';

async function expectOneOrder() {
  const reports = server.authority.listReports();
  expect(getTexts()).toContain(t('services.submittedTitle'));
  expect(reports).toHaveLength(1);
  expect((await readStoredData()).requests).toMatchObject([{ requestNumber: reports[0].requestNumber }]);
}

describe('an SMS code', () => {
  beforeEach(async () => {
    await launchApp('/service/reprint');
    await requestCode();
  });

  test('that is wrong is cleared, and the correct one then succeeds', async () => {
    await submitCode('000000');
    expect(getControl(t('errors.invalid_otp'), 'alert')).toBeOnTheScreen();
    expect(getField(t('otp.label'))).toHaveDisplayValue('');

    await submitCode();

    await expectOneOrder();
  });

  test('that is wrong three times blocks the form for 30 minutes, across a restart', async () => {
    for (const wrongCode of ['000001', '000002', '000003']) await submitCode(wrongCode);
    expect(getControl('30:00', 'timer')).toBeOnTheScreen();

    skipTime(10 * MINUTE_MS);
    await restartApp('/service/reprint');
    expect(getControl('20:00', 'timer')).toBeOnTheScreen();

    await advanceTime(20 * MINUTE_MS);
    await requestCode();
    expect(getTexts()).toContain(t('otp.title'));
  });

  test("under one resident's daily limit blocks the shared guest form for 30 minutes only", async () => {
    server.refuseNext(ORDER_ROUTE, 'otp_blocked', DAY_MS);

    await submitCode('000000');

    expect(getControl('30:00', 'timer')).toBeOnTheScreen();
  });

  test('can be sent again after 30 s, which restarts its 10 minutes', async () => {
    expect(getControl(t('otp.resendIn', { time: '0:30' }))).toBeDisabled();
    await advanceTime(30 * SECOND_MS);

    await press(t('otp.resend'));

    expect(getTexts()).toEqual(
      expect.arrayContaining([t('otp.resent'), t('otp.validFor', { time: '10:00' })]),
    );
  });

  test('expires after 10 minutes, and starting again keeps the number', async () => {
    await advanceTime(10 * MINUTE_MS);
    expect(getTexts()).toContain(t('otp.expired'));

    await press(t('otp.startAgain'));

    expect(getField(t('fields.anyIdentifier'))).toHaveDisplayValue(
      groupDigits(RESIDENTS.meera.identityNumber),
    );
  });

  test('makes one order when it is retried after a lost response', async () => {
    server.loseNextResponse(ORDER_ROUTE);
    await submitCode();
    await advanceTime(20 * SECOND_MS);

    await press(t('common.retry'));

    await expectOneOrder();
  });

  test('makes one order when the form is sent again after a lost response and Back', async () => {
    server.loseNextResponse(ORDER_ROUTE);
    await submitCode();
    await advanceTime(40 * SECOND_MS);
    await press(t('common.back'));

    await requestCode();

    await expectOneOrder();
  });

  test('stays on its step when Back is pressed while it is being submitted', async () => {
    server.delayResponses(ORDER_ROUTE, 5 * SECOND_MS);
    await submitCode();

    await press(t('common.back'));

    expect(getTexts()).toContain(t('otp.title'));
  });

  test('makes one order when it is retried after the phone failed to store the request', async () => {
    phone.failingStorageArea = 'database';
    await submitCode();
    expect(getTexts()).toContain(t('errors.storage'));
    phone.failingStorageArea = undefined;

    await press(t('common.retry'));

    await expectOneOrder();
  });

  test('is submitted once by a double tap', async () => {
    await enterText(t('otp.label'), OTP);

    await pressTwice(t('common.confirm'));

    expect(server.getCalls(ORDER_ROUTE)).toHaveLength(1);
  });
});

describe("the holder's TOTP", () => {
  beforeEach(async () => {
    await seedProfile();
    await launchUnlocked('/my-service/reprint');
  });

  test.each([
    ['a lost response', 'loseNextResponse'],
    ['a lost request', 'dropNextRequest'],
  ])('makes one order when it is retried several steps after %s', async (_fault, injectFault) => {
    server[injectFault](ORDER_ROUTE);
    await continueWithTotp();
    await advanceTime(2 * MINUTE_MS);

    await press(t('common.retry'));

    await expectOneOrder();
  });

  test.each(['otp.confirmWithTotp', 'otp.useSms'])(
    'makes one order when the sheet is opened again after a lost response, and %s is pressed',
    async (buttonKey) => {
      server.loseNextResponse(ORDER_ROUTE);
      await continueWithTotp();
      await advanceTime(40 * SECOND_MS);
      await press(t('common.close'));
      await press(t('common.continue'));

      await press(t(buttonKey));

      await expectOneOrder();
    },
  );

  test('is submitted once by a double tap', async () => {
    await press(t('common.continue'));

    await pressTwice(t('otp.confirmWithTotp'));

    expect(server.getCalls('POST /otp')).toHaveLength(1);
    await expectOneOrder();
  });

  test('makes one order when it follows an SMS code whose response was lost', async () => {
    await press(t('common.continue'));
    await press(t('otp.useSms'));
    server.loseNextResponse(ORDER_ROUTE);
    await submitCode();
    await advanceTime(20 * SECOND_MS);
    await press(t('common.back'));

    await press(t('otp.confirmWithTotp'));

    await expectOneOrder();
  });

  test('counts down to the next step once it is consumed, and offers SMS meanwhile', async () => {
    await continueWithTotp();
    await advanceTime(10 * SECOND_MS);
    await launchUnlocked('/my-service/addressLetter');

    await press(t('common.continue'));
    expect(getControl(t('otp.nextTotpIn', { seconds: 20 }))).toBeDisabled();
    expect(getControl(t('otp.useSms'))).toBeEnabled();

    await advanceTime(20 * SECOND_MS);
    await press(t('otp.confirmWithTotp'));
    expect(getTexts()).toContain(t('services.submittedTitle'));
  });

  test('counts down when the server reports that it was consumed elsewhere', async () => {
    server.refuseNext(ORDER_ROUTE, 'totp_consumed');

    await continueWithTotp();

    expect(getControl(t('otp.nextTotpIn', { seconds: 30 }))).toBeDisabled();
  });
});
