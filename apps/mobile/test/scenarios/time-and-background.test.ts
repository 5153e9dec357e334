import { screen } from '@testing-library/react-native';
import { Circle } from 'react-native-progress';
import {
  advanceTime,
  computeReferenceTotp,
  enterAddress,
  enterPin,
  enterText,
  getControl,
  getDisplayedTotp,
  getField,
  getTexts,
  launchApp,
  launchUnlocked,
  MINUTE_MS,
  phone,
  press,
  requestCode,
  RESIDENTS,
  SECOND_MS,
  seedProfile,
  server,
  shiftPhoneClock,
  submitCode,
  suspendApp,
  t,
} from '../support';

const { meera } = RESIDENTS;

test('scenario 1: a lock change by TOTP succeeds on a phone whose clock is 2 minutes fast', async () => {
  await seedProfile();
  await launchUnlocked('/locks');
  shiftPhoneClock(2 * MINUTE_MS);

  await press(t('locks.biometricLock'), 'switch');
  await press(t('otp.confirmWithTotp'));

  expect(getControl(t('locks.biometricLock'), 'switch')).toBeChecked();
  expect(server.getCalls('POST /biometric-lock')).toHaveLength(1);
});

test('scenario 1: the corrected clock also gives the right TOTP offline, after a restart', async () => {
  const { totpSeed } = await seedProfile();
  shiftPhoneClock(2 * MINUTE_MS);
  await launchApp();

  phone.isOnline = false;
  await launchUnlocked('/totp');

  expect(getDisplayedTotp()).toBe(computeReferenceTotp(totpSeed, server.getTimeMs()));
});

test('scenario 3: after 45 s in the background, the TOTP screen shows the current code and ring', async () => {
  const { totpSeed } = await seedProfile();
  await launchUnlocked('/totp');

  await suspendApp(45 * SECOND_MS);

  expect(getDisplayedTotp()).toBe(computeReferenceTotp(totpSeed, Date.now()));
  expect(getTexts()).toContain(t('totp.newCodeIn', { seconds: 15 }));
  await advanceTime(40);
  expect(screen.UNSAFE_getByType(Circle).props.progress).toBeCloseTo(0.5, 1);
});

test('scenario 4: a guest who leaves for 3 minutes returns to the same step, digits and timer', async () => {
  await launchApp('/service/reprint');
  await requestCode();
  await enterText(t('otp.label'), '135');

  await suspendApp(3 * MINUTE_MS);

  expect(getField(t('otp.label'))).toHaveDisplayValue('135');
  expect(getTexts()).toContain(t('otp.validFor', { time: '7:00' }));
});

test('scenario 4: after an auto-lock, a holder continues with the same step, fields and timer', async () => {
  await seedProfile(meera);
  await launchUnlocked('/my-service/addressUpdate');
  await enterAddress();
  await press(t('services.review'));
  await press(t('common.continue'));
  await press(t('otp.useSms'));

  await suspendApp(3 * MINUTE_MS);
  expect(getTexts()).not.toContain(t('otp.title'));
  await enterPin();
  expect(getTexts()).toContain(t('otp.validFor', { time: '7:00' }));
  await submitCode();

  expect(getTexts()).toContain(t('services.submittedTitle'));
  expect(server.getCalls('POST /service/addressUpdate')).toMatchObject([
    { input: { addressLines: ['#12, 4th Cross', 'Bengaluru, Karnataka'], pinCode: '560011' } },
  ]);
});

describe('scenario 12:', () => {
  test.each([
    ['offline', () => (phone.isOnline = false)],
    ['with a server that never answers', () => server.delayResponses('', Infinity)],
  ])('%s, the card, QR and TOTP open without waiting', async (_condition, applyCondition) => {
    const { totpSeed } = await seedProfile(meera);
    applyCondition();
    await launchApp();

    await press(t('profiles.open', { name: meera.name }));
    await enterPin();
    expect(getTexts()).toContain(meera.address);

    await press(t('profiles.actions.qr'));
    expect(getControl(t('qr.image'), 'img')).toBeOnTheScreen();

    await press(t('common.back'));
    await press(t('profiles.actions.totp'));
    expect(getDisplayedTotp()).toBe(computeReferenceTotp(totpSeed, Date.now()));
  });
});
