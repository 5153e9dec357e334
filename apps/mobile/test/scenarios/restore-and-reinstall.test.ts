import { DATABASE_KEY, SECURE_STORE_PREFIX } from '../../dev/fake-device';
import {
  choosePin,
  enterPin,
  enterWrongPins,
  getTexts,
  launchApp,
  phone,
  press,
  registerResident,
  RESIDENTS,
  restartApp,
  seedProfile,
  seedSettings,
  t,
} from '../support';

const { meera } = RESIDENTS;

test('scenario 5: a database restored without its key gives an explanation and a fresh start', async () => {
  await seedProfile(meera);
  await seedSettings({ language: 'en' });
  for (const key of phone.storage.keys()) if (key.startsWith(SECURE_STORE_PREFIX)) phone.storage.delete(key);

  await restartApp();
  await press('English', 'radio');
  expect(getTexts()).toContain(t('shell.freshStartBody'));
  await press(t('common.continue'));

  await restartApp();
  expect(getTexts()).toContain(t('home.guestTitle'));
  expect(getTexts()).not.toContain(t('shell.freshStartBody'));
});

test('scenario 6: a reinstall that keeps a PIN lockout in the secure store is a clean first run', async () => {
  await seedProfile(meera);
  await launchApp('/profile');
  await enterWrongPins(5);
  expect(getTexts()).toContain(t('pin.lockedTitle'));
  phone.storage.delete(DATABASE_KEY);

  await restartApp();
  await press('English', 'radio');
  await press(t('common.continue'));
  await press(t('profiles.add'));
  await registerResident(meera);
  await choosePin('7391');

  await restartApp('/profile');
  await enterPin('7391');
  expect(getTexts()).toContain(meera.address);
});
