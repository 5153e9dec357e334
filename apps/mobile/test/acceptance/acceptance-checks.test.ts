import { screen } from '@testing-library/react-native';
import { buildClaim169Payload, modifyClaim169Field } from '../qr-fixtures';
import {
  advanceTime,
  choosePin,
  createTranslator,
  enterText,
  getControl,
  getDisplayedTotp,
  getField,
  getMaskedNumberText,
  getTexts,
  launchApp,
  launchUnlocked,
  MINUTE_MS,
  phone,
  press,
  pullToRefresh,
  queryControl,
  readStoredData,
  registerResident,
  requestCode,
  RESIDENTS,
  restartApp,
  scanQr,
  seedProfile,
  seedSettings,
  server,
  skipTime,
  submitCode,
  t,
} from '../support';

const { meera, arjun, child, otherMobile } = RESIDENTS;
const tamil = createTranslator('ta');

test('acceptance check 1: a fresh install offers 13 languages, and choosing Tamil shows Home in Tamil', async () => {
  await restartApp();
  expect(screen.getAllByRole('radio')).toHaveLength(13);

  await press('தமிழ்', 'radio');

  expect(getControl(tamil('services.titles.reprint'))).toHaveTextContent(/\p{Script=Tamil}/u);
  expect(getControl(tamil('tabs.home'), 'tab')).toHaveTextContent(/\p{Script=Tamil}/u);
});

test('acceptance check 2: Tamil script in the address field is rejected inline, and the field stays empty', async () => {
  await seedSettings({ language: 'ta' });
  await launchApp('/service/addressUpdate');

  await enterText(tamil('fields.addressLine1'), 'காந்தி சாலை');

  expect(screen.getByRole('alert')).toHaveTextContent(tamil('validation.englishOnly'));
  expect(getField(tamil('fields.addressLine1'))).toHaveDisplayValue('');
});

test('acceptance check 3: a number that fails the checksum is invalid, and no OTP is requested', async () => {
  await launchApp('/service/reprint');

  await requestCode('234123412345');

  expect(screen.getByRole('alert')).toHaveTextContent('Invalid number');
  expect(server.getCalls('POST /otp')).toEqual([]);
});

test('acceptance check 4: registering with the correct OTP and a PIN gives one card with the masked number', async () => {
  await launchApp('/identity');
  await press(t('profiles.add'));

  await registerResident(meera);
  await choosePin();

  expect(getTexts().filter((text) => text.startsWith('••••'))).toEqual([getMaskedNumberText(meera)]);
  expect(getControl(t('profiles.open', { name: meera.name }))).toBeOnTheScreen();
});

test('acceptance check 5: with three profiles, the add button is hidden', async () => {
  await seedProfile(meera);
  await seedProfile(arjun);
  await launchApp('/identity');
  expect(getControl(t('profiles.addAnother'))).toBeOnTheScreen();

  await seedProfile(child);
  await restartApp('/identity');

  expect(getTexts()).toEqual(expect.arrayContaining([meera.name, arjun.name, child.name]));
  expect(queryControl(t('profiles.addAnother'))).toBeNull();
});

test('acceptance check 6: a second profile with another mobile gives a mismatch error and no new card', async () => {
  await seedProfile(meera);
  await launchUnlocked('/register');

  await registerResident(otherMobile);
  expect(getTexts()).toContain('Profiles must share one registered mobile');

  await restartApp('/identity');
  expect(getTexts().filter((text) => text.startsWith('••••'))).toEqual([getMaskedNumberText(meera)]);
});

test('acceptance check 7: a temporary unlock by TOTP reads unlocked, and locked eleven minutes later', async () => {
  await seedProfile(meera, { bioLock: 'locked' });
  await launchUnlocked('/locks');

  await press('Temporarily unlock (10 min)');
  await press(t('otp.confirmWithTotp'));
  expect(getControl(t('locks.states.tempUnlocked'), 'heading')).toBeOnTheScreen();

  await advanceTime(11 * MINUTE_MS);
  expect(getControl(t('locks.states.locked'), 'heading')).toBeOnTheScreen();
});

test('acceptance check 8: the TOTP equals the RFC 6238 values, and changes at the 30-second boundary', async () => {
  // RFC 6238, appendix B: the ASCII seed "12345678901234567890" at 1111111109 s and at 1111111111 s.
  jest.setSystemTime(1_111_111_109_000);
  await seedProfile(meera, {}, { totpSeed: 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ' });
  await launchUnlocked('/totp');

  await advanceTime(1_111_111_109_900 - Date.now());
  expect(getDisplayedTotp()).toBe('081804');

  await advanceTime(1_111_111_110_000 - Date.now());
  expect(getDisplayedTotp()).toBe('050471');
});

test('acceptance check 9: in airplane mode the soft copy shows, and Refresh shows the offline banner', async () => {
  await seedProfile(meera);
  phone.isOnline = false;
  await launchUnlocked('/profile');
  expect(getTexts()).toEqual(
    expect.arrayContaining([
      meera.name,
      getMaskedNumberText(meera),
      '21 March 1988',
      'Female',
      meera.address,
    ]),
  );

  await press(t('profiles.refresh'));

  expect(getControl(t('errors.offline'), 'alert')).toBeOnTheScreen();
  expect(server.getCalls('POST')).toEqual([]);
});

test('acceptance check 10: with the camera denied, QR Scan explains and links to the settings', async () => {
  phone.permissions.camera = 'denied';
  await launchApp();

  await press(t('home.qr'));
  expect(getTexts()).toContain(t('scan.deniedBody'));

  await press(t('common.openSettings'));
  expect(phone.settingsOpenCount).toBe(1);
});

test('acceptance check 11: a QR code with a modified field is Tampered', async () => {
  phone.permissions.camera = 'granted';
  await launchApp('/scan');

  await scanQr(modifyClaim169Field(buildClaim169Payload(), 'Meera', 'Veera'));

  expect(getControl('Tampered', 'heading')).toBeOnTheScreen();
  expect(getTexts().join()).not.toContain('eera');
});

test('acceptance check 12: pulling to refresh updates the status of a reprint and its lastCheckedAt', async () => {
  server.events.isAvailable = false;
  await launchApp('/service/reprint');
  await requestCode();
  await submitCode();
  await press(t('services.viewStatus'));
  expect(getTexts()).toContain('Checked: Today, 10:00 am');
  server.authority.setStatus(server.authority.listReports()[0].requestNumber, 'completed');
  skipTime(5 * MINUTE_MS);

  await pullToRefresh();

  expect(getTexts()).toContain('Checked: Today, 10:05 am');
  expect(getTexts()).not.toContain(t('requests.statuses.inProcess'));
  expect((await readStoredData()).requests).toMatchObject([
    { type: 'reprint', status: 'completed', lastCheckedAt: expect.stringContaining('T17:05') },
  ]);
});
