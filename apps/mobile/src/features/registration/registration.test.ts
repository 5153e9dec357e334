import {
  choosePin,
  enterPin,
  getControl,
  getTexts,
  launchApp,
  launchUnlocked,
  phone,
  press,
  readStoredData,
  registerResident,
  requestCode,
  RESIDENTS,
  restartApp,
  seedProfile,
  server,
  t,
} from '../../../test/support';

const { meera, arjun, child, initials, sameMobileSuffix } = RESIDENTS;

async function readProfileNames() {
  return (await readStoredData()).profiles.map(({ name }) => name);
}

describe('with three profiles', () => {
  beforeEach(async () => {
    for (const resident of [meera, arjun, child]) await seedProfile(resident);
    await launchUnlocked('/register');
  });

  test('a fourth is refused before any OTP', async () => {
    await requestCode(initials.identityNumber, 'fields.identityNumber');

    expect(getControl(t('errors.profile_limit'), 'alert')).toBeOnTheScreen();
    expect(server.getCalls('POST /otp')).toEqual([]);
  });

  test('registering one of their numbers again replaces that profile', async () => {
    await registerResident(arjun);

    expect((await readStoredData()).profiles).toMatchObject([
      { name: meera.name },
      { name: arjun.name, registrationId: server.registrations.findActive(arjun).registrationId },
      { name: child.name },
    ]);
  });
});

describe('with one profile', () => {
  beforeEach(async () => {
    await seedProfile(meera);
    await launchUnlocked('/register');
  });

  test('a second with the same mobile needs no new PIN', async () => {
    await registerResident(arjun);

    expect(getControl(t('profiles.open', { name: arjun.name }))).toBeOnTheScreen();
    expect(await readProfileNames()).toEqual([meera.name, arjun.name]);
  });

  test('another mobile with the same last four digits is a mismatch', async () => {
    expect(sameMobileSuffix.mobileMasked).toBe(meera.mobileMasked);

    await registerResident(sameMobileSuffix);

    expect(getTexts()).toContain(t('errors.mobile_mismatch'));
    expect(await readProfileNames()).toEqual([meera.name]);
  });

  test('a failed write leaves no second profile, and a retry adds it', async () => {
    phone.failingStorageArea = 'database';
    await registerResident(arjun);
    phone.failingStorageArea = undefined;
    expect(await readProfileNames()).toEqual([meera.name]);

    await press(t('common.retry'));

    expect(await readProfileNames()).toEqual([meera.name, arjun.name]);
  });
});

describe('the first profile', () => {
  beforeEach(async () => {
    await launchApp('/register');
    await registerResident(meera);
  });

  test('is not stored until its PIN is chosen', async () => {
    await enterPin();

    await restartApp('/identity');

    expect(getTexts()).toContain(t('profiles.emptyTitle'));
  });

  test('asks for a new PIN when the two entries differ', async () => {
    await enterPin('1111');
    await enterPin('2222');

    expect(getTexts()).toEqual(expect.arrayContaining([t('pin.mismatch'), t('pin.create')]));
  });

  test.each(['database', 'secureStore'])(
    'leaves neither profile nor PIN when the %s fails, and the PIN entered again saves both',
    async (storageArea) => {
      const storageBefore = new Map(phone.storage);
      phone.failingStorageArea = storageArea;
      await choosePin();
      expect(getTexts()).toContain(t('errors.storage'));
      expect(phone.storage).toEqual(storageBefore);

      phone.failingStorageArea = undefined;
      await enterPin();

      await launchUnlocked('/profile');
      expect(getTexts()).toContain(meera.address);
    },
  );

  test('leaves no name, number or other personal field in clear', async () => {
    await choosePin();

    const [profile] = (await readStoredData()).profiles;
    const storedText = [...phone.storage.values()]
      .flatMap((value) => [value, Buffer.from(value, 'base64').toString('latin1')])
      .join();
    const personalFields = [
      'name',
      'identityNumber',
      'maskedNumber',
      'dob',
      'address',
      'photo',
      'totpSeed',
      'deviceSecret',
    ];
    expect(storedText).toContain('SQLite format 3');
    expect(profile).toMatchObject({ name: meera.name, identityNumber: meera.identityNumber });
    expect(personalFields.filter((field) => storedText.includes(profile[field]))).toEqual([]);
  });
});
