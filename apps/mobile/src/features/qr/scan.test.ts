import {
  buildClaim169Payload,
  buildSecureQrPayload,
  createQrSigningKey,
  getCardSignerJwk,
  TEST_QR_JWK,
} from '../../../test/qr-fixtures';
import {
  getControl,
  getField,
  getMaskedNumberText,
  getTexts,
  launchApp,
  phone,
  press,
  RESIDENTS,
  restartApp,
  scanQr,
  SECOND_MS,
  server,
  setOnline,
  suspendApp,
  t,
} from '../../../test/support';

const { meera } = RESIDENTS;

describe('the camera permission', () => {
  test('is asked for after an explanation', async () => {
    await launchApp('/scan');
    expect(getTexts()).toContain(t('scan.permissionBody'));

    await press(t('scan.allow'));

    expect(getTexts()).toContain(t('scan.aim'));
  });

  test('takes effect on return from the settings', async () => {
    phone.permissions.camera = 'denied';
    await launchApp('/scan');

    phone.permissions.camera = 'granted';
    await suspendApp(10 * SECOND_MS);

    expect(getTexts()).toContain(t('scan.aim'));
  });
});

describe('a picture from the gallery', () => {
  const uri = 'file:///cache/picked.jpg';

  beforeEach(() => {
    phone.permissions.camera = 'denied';
  });

  test('is verified without the camera, and its copy is deleted', async () => {
    phone.galleryImage = { uri, qrPayload: buildClaim169Payload() };
    await launchApp('/scan');

    await press(t('scan.pickImage'));

    expect(getTexts()).toContain('Valid');
    expect(phone.deletedImageUris).toEqual([uri]);
  });

  test('without a code says so', async () => {
    phone.galleryImage = { uri };
    await launchApp('/scan');

    await press(t('scan.pickImage'));

    expect(getControl(t('scan.noCodeInImage'), 'alert')).toBeOnTheScreen();
  });
});

describe('a scan', () => {
  beforeEach(() => {
    phone.permissions.camera = 'granted';
  });

  test('of a valid code shows its fields offline, and stores nothing', async () => {
    phone.isOnline = false;
    await launchApp('/scan');
    const storageBefore = new Map(phone.storage);

    await scanQr(buildClaim169Payload({ resident: meera }));

    expect(getTexts()).toEqual(
      expect.arrayContaining([
        'Valid',
        meera.name,
        getMaskedNumberText(meera),
        '21 March 1988',
        meera.address,
      ]),
    );
    expect(phone.storage).toEqual(storageBefore);
  });

  test('of a printed card shows its name and photo', async () => {
    server.trustedKeys = [getCardSignerJwk()];
    await launchApp('/scan');

    await scanQr(buildSecureQrPayload());

    expect(getTexts()).toEqual(expect.arrayContaining(['Valid', 'Kiran Rao']));
    expect(getField(t('profiles.photo'))).toBeOnTheScreen();
  });

  test.each([
    ['an expired code', 'expired', () => buildClaim169Payload({ issuedAt: new Date('2024-01-01') })],
    ['a payment QR', 'unsupportedFormat', () => 'upi://pay?pa=shop@bank&pn=Meera%20Nair'],
    ['a cut-off code', 'unsupportedFormat', () => buildClaim169Payload().slice(0, 300)],
    ['a future version', 'unverifiable', () => buildSecureQrPayload({ version: 'V9' })],
  ])('scenario 11: %s gives status %s with no fields', async (_kind, status, buildPayload) => {
    await launchApp('/scan');

    await scanQr(buildPayload());

    expect(getTexts()).toEqual([
      t(`scan.statuses.${status}`),
      t(`scan.explanations.${status}`),
      t('scan.again'),
    ]);
  });

  test('scenario 10: after a key rotation, "Cannot verify" becomes Valid, and old codes stay Valid', async () => {
    const signingKey = createQrSigningKey('rotated-key');
    server.trustedKeys = [signingKey.jwk, TEST_QR_JWK];
    phone.isOnline = false;
    await launchApp('/scan');
    await scanQr(buildClaim169Payload({ signingKey }));
    expect(getTexts()).toContain('Cannot verify');

    await setOnline(true);
    expect(getTexts()).toContain('Valid');

    await press(t('scan.again'));
    await scanQr(buildClaim169Payload());
    expect(getTexts()).toContain('Valid');
  });

  test('no longer trusts a key that the server has removed, even offline after a restart', async () => {
    server.trustedKeys = [createQrSigningKey('replacement-key').jwk];
    await launchApp();
    phone.isOnline = false;
    await restartApp('/scan');

    await scanQr(buildClaim169Payload());

    expect(getTexts()).toContain('Cannot verify');
  });
});
