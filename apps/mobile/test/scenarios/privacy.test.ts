import { screen } from '@testing-library/react-native';
import {
  DAY_MS,
  enterPin,
  enterWrongPins,
  getDisplayedTotp,
  getTexts,
  HOUR_MS,
  launchApp,
  launchUnlocked,
  MINUTE_MS,
  phone,
  press,
  queryControl,
  RESIDENTS,
  restartApp,
  seedProfile,
  setAppState,
  shiftPhoneClock,
  suspendApp,
  t,
} from '../support';

const { meera } = RESIDENTS;

beforeEach(() => seedProfile(meera));

test('scenario 14: the app switcher shows a cover instead of the detail', async () => {
  await launchUnlocked('/profile');

  await setAppState('inactive');
  expect(getTexts()).toEqual([]);
  expect(phone.isCaptureBlocked).toBe(true);

  await setAppState('active');
  expect(getTexts()).toContain(meera.address);
});

test('scenario 14: Back on the PIN screen returns to Home and shows nothing private', async () => {
  await launchApp();
  await press(t('profiles.open', { name: meera.name }));

  await press(t('common.back'));

  expect(getTexts()).toContain(t('home.services'));
  expect(screen.queryByText(/Temple Road|1988/, { includeHiddenElements: true })).toBeNull();
});

test('scenario 14: after an auto-lock, Back from the TOTP does not uncover the detail under it', async () => {
  await launchUnlocked('/profile');
  await press(t('profiles.actions.totp'));
  await suspendApp(MINUTE_MS);

  await press(t('common.back'));

  expect(getTexts()).toContain(t('pin.enter'));
  expect(getTexts()).not.toContain(meera.address);
});

test('scenario 14: a deep link to the TOTP renders no code before the PIN', async () => {
  await launchApp('/totp');
  expect(screen.queryByText(/^\d{3} \d{3}$/, { includeHiddenElements: true })).toBeNull();

  await enterPin();

  expect(getDisplayedTotp()).toMatch(/^\d{6}$/);
});

test('scenario 16: the failure count survives a moved clock, a restart and a visit to "Forgot PIN"', async () => {
  await launchApp('/profile');
  await enterWrongPins(5);
  await restartApp('/profile');
  await press(t('pin.forgot'));
  await press(t('common.cancel'));
  expect(getTexts()).toContain(t('pin.lockedBody'));

  shiftPhoneClock(HOUR_MS);
  await restartApp('/profile');
  await enterWrongPins(5);
  shiftPhoneClock(DAY_MS);
  await restartApp('/profile');

  expect(getTexts()).toContain(t('pin.exhaustedBody'));
  expect(queryControl('1')).toBeNull();
});
