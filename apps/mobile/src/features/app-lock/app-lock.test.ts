import {
  advanceTime,
  choosePin,
  enterPin,
  enterWrongPins,
  getControl,
  getTexts,
  launchApp,
  launchUnlocked,
  MINUTE_MS,
  openLink,
  phone,
  press,
  RESIDENTS,
  restartApp,
  SECOND_MS,
  seedProfile,
  server,
  setAppState,
  shiftPhoneClock,
  suspendApp,
  t,
} from '../../../test/support';

const { meera } = RESIDENTS;

beforeEach(() => seedProfile(meera));

test('every private route asks for the PIN', async () => {
  await launchApp();
  const routes = ['/profile', '/qr', '/totp', '/locks', '/share', '/file/1', '/register', '/history'];
  const headingsByRoute = {};

  for (const route of [...routes, '/virtual-id', '/biometric-unlock', '/my-service/ekyc']) {
    await openLink(route);
    headingsByRoute[route] = getTexts()[0];
    await press(t('common.back'));
  }

  expect(Object.entries(headingsByRoute).filter(([, heading]) => heading !== t('pin.enter'))).toEqual([]);
  expect(server.getCalls('POST')).toEqual([]);
});

test('a wrong PIN shows the attempts that are left', async () => {
  await launchApp('/profile');

  await enterWrongPins(2);

  expect(getControl(t('pin.wrong', { attemptCount: 3 }), 'alert')).toBeOnTheScreen();
});

test('five wrong PINs lock the pad for 30 minutes', async () => {
  await launchApp('/profile');

  await enterWrongPins(5);
  expect(getControl('30:00', 'timer')).toBeOnTheScreen();

  await advanceTime(30 * MINUTE_MS);
  await enterPin();
  expect(getTexts()).toContain(meera.address);
});

describe('the auto-lock', () => {
  beforeEach(() => launchUnlocked('/profile'));

  test('starts at 60 s in the background', async () => {
    await suspendApp(59 * SECOND_MS);
    expect(getTexts()).toContain(meera.address);

    await suspendApp(60 * SECOND_MS);
    expect(getTexts()).toContain(t('pin.enter'));
  });

  test('is not avoided by moving the clock back', async () => {
    await setAppState('background');
    await advanceTime(2 * MINUTE_MS);
    shiftPhoneClock(-2 * MINUTE_MS);

    await setAppState('active');

    expect(getTexts()).toContain(t('pin.enter'));
  });
});

test('screen capture is blocked only while a private screen is open', async () => {
  await launchApp();
  expect(phone.isCaptureBlocked).toBe(false);

  await press(t('profiles.actions.totp'));
  expect(phone.isCaptureBlocked).toBe(true);

  await press(t('common.back'));
  expect(phone.isCaptureBlocked).toBe(false);
});

test('changing the PIN needs the current one, which then stops working', async () => {
  await launchApp('/settings');
  await press(t('pin.change'));
  await enterPin('0000');
  expect(getTexts()).toContain(t('pin.enterCurrent'));
  await enterPin();

  await choosePin('7391');

  await launchUnlocked('/profile');
  expect(getTexts()).toContain(t('pin.wrong', { attemptCount: 4 }));
  await enterPin('7391');
  expect(getTexts()).toContain(meera.address);
});

describe('biometric unlock', () => {
  async function enableBiometricUnlock(biometricSensor = 'accepts') {
    phone.biometricSensor = biometricSensor;
    await launchUnlocked('/biometric-unlock');
    await press(t('pin.biometricTitle'), 'switch');
  }

  test('is not offered on a phone without an enrolled finger or face', async () => {
    await launchUnlocked('/biometric-unlock');

    expect(getTexts()).toContain(t('pin.biometricUnavailable'));
  });

  test('stays off when its first prompt fails', async () => {
    await enableBiometricUnlock('rejects');

    expect(getControl(t('pin.biometricTitle'), 'switch')).not.toBeChecked();
  });

  test('opens the profile without the PIN', async () => {
    await enableBiometricUnlock();

    await restartApp('/profile');

    expect(getTexts()).toContain(meera.address);
  });

  test('does not end a PIN lockout', async () => {
    await enableBiometricUnlock();
    phone.biometricSensor = 'rejects';
    await restartApp('/profile');
    await enterWrongPins(5);
    phone.biometricSensor = 'accepts';

    await restartApp('/profile');

    expect(getTexts()).toContain(t('pin.lockedTitle'));
  });
});
