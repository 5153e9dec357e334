import {
  advanceTime,
  computeReferenceTotp,
  enterPin,
  getControl,
  getDisplayedTotp,
  getTexts,
  groupDigits,
  HOUR_MS,
  launchApp,
  launchUnlocked,
  openLink,
  phone,
  press,
  readStoredData,
  RESIDENTS,
  SECOND_MS,
  seedProfile,
  server,
  skipTime,
  solveCaptcha,
  submitCode,
  t,
} from '../../../test/support';

const { meera, arjun } = RESIDENTS;

const readProfile = async () => (await readStoredData()).profiles[0];

async function enableBiometricLock() {
  await openLink('/locks');
  await press(t('locks.biometricLock'), 'switch');
  await press(t('otp.confirmWithTotp'));
}

test('the detail masks the number until it is revealed', async () => {
  await seedProfile(meera);
  await launchUnlocked('/profile');
  expect(getTexts()).not.toContain(groupDigits(meera.identityNumber));

  await press(t('profiles.showNumber'));

  expect(getTexts()).toContain(groupDigits(meera.identityNumber));
});

test('the switcher changes the active profile, and a restart keeps the choice', async () => {
  await seedProfile(meera);
  const { totpSeed } = await seedProfile(arjun);
  await launchApp();

  await press(t('profiles.switch'));
  await press(arjun.name);

  await launchUnlocked('/totp');
  expect(getDisplayedTotp()).toBe(computeReferenceTotp(totpSeed, Date.now()));
});

describe('a refresh', () => {
  let seededProfile;

  beforeEach(async () => {
    seededProfile = await seedProfile(meera);
    await launchUnlocked('/profile');
  });

  test('rotates the TOTP seed and updates the time of the last sync', async () => {
    skipTime(HOUR_MS);

    await press(t('profiles.refresh'));

    expect(getTexts()).toContain('Today, 11:00 am');
    expect((await readProfile()).totpSeed).not.toBe(seededProfile.totpSeed);
  });

  test('ends the wait for a consumed TOTP, because the new seed has a new code', async () => {
    await enableBiometricLock();

    await press(t('profiles.refresh'));
    await press(t('locks.disable'));
    await press(t('otp.confirmWithTotp'));

    expect((await readProfile()).bioLock).toBe('disabled');
  });

  test('whose response is lost leaves a TOTP that still works', async () => {
    server.loseNextResponse('POST /profile/refresh');
    await press(t('profiles.refresh'));
    await advanceTime(20 * SECOND_MS);
    expect(getControl(t('common.retry'))).toBeOnTheScreen();

    await enableBiometricLock();

    expect(await readProfile()).toMatchObject({ bioLock: 'locked', totpSeed: seededProfile.totpSeed });
  });

  test('that cannot be stored leaves the whole previous profile, and a retry succeeds', async () => {
    server.authority.getResident(meera.identityNumber).address = '7 Lake View, Pune';
    phone.failingStorageArea = 'database';
    await press(t('profiles.refresh'));
    phone.failingStorageArea = undefined;
    expect(getTexts()).toEqual(expect.arrayContaining([t('errors.storage'), meera.address]));
    expect(await readProfile()).toEqual(seededProfile);

    await press(t('common.retry'));

    expect(getTexts()).toContain('7 Lake View, Pune');
  });
});

describe('a profile that was registered on another phone', () => {
  beforeEach(async () => {
    await seedProfile(meera);
    server.registerResident(meera);
    await launchUnlocked('/profile');
  });

  test('says so, and shows no TOTP', async () => {
    await press(t('profiles.actions.totp'));

    expect(getTexts()).toContain(t('profiles.revoked'));
    expect(getDisplayedTotp()).toBeUndefined();
  });

  test('can be registered again without retyping the number', async () => {
    await press(t('profiles.registerAgain'));
    await solveCaptcha();
    await press(t('otp.send'));
    await submitCode();

    await enableBiometricLock();

    expect((await readStoredData()).profiles).toMatchObject([{ bioLock: 'locked' }]);
  });

  test('can be deleted', async () => {
    await press(t('profiles.delete'));
    await press(t('profiles.delete'));
    await enterPin();

    expect(getTexts()).toContain(t('profiles.emptyTitle'));
  });
});
