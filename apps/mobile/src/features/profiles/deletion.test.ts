import { SECURE_STORE_PREFIX } from '../../../dev/fake-device';
import {
  enterPin,
  getTexts,
  launchApp,
  phone,
  press,
  readStoredData,
  RESIDENTS,
  restartApp,
  seedProfile,
  seedRequests,
  seedShareFile,
  server,
  setOnline,
  t,
} from '../../../test/support';

const { meera, arjun } = RESIDENTS;

const readSecureStore = (key) => phone.storage.get(SECURE_STORE_PREFIX + key);

async function seedProfileWithRecords(resident) {
  const profile = await seedProfile(resident);
  await seedRequests(['reprint'], { profileId: profile.id });
  await seedShareFile(profile.id);
  return profile;
}

async function deleteProfile({ name }, pin) {
  await press(t('profiles.deleteLabel', { name }));
  await press(t('profiles.delete'));
  await enterPin(pin);
}

const ERASURES = [
  { name: 'deleting the last profile', url: '/identity', erase: () => deleteProfile(meera) },
  {
    name: 'Forgot PIN',
    url: '/profile',
    erase: async () => {
      await press(t('pin.forgot'));
      await press(t('pin.forgotConfirm'));
    },
  },
  { name: 'Delete all data', url: '/settings', erase: deleteAllData },
];

async function deleteAllData() {
  await press(t('settings.deleteAll'));
  await press(t('profiles.delete'));
}

describe.each(ERASURES)('$name', ({ url, erase }) => {
  test.each([
    ['online, and revokes the registration', true],
    ['offline, and queues nothing', false],
  ])('wipes the records, files and PIN %s', async (_condition, isOnline) => {
    await seedProfileWithRecords(meera);
    phone.isOnline = isOnline;
    await launchApp(url);

    await erase();
    await setOnline(true);

    expect(getTexts()).not.toContain(meera.name);
    expect(await phone.device.files.list()).toEqual([]);
    expect(readSecureStore('pin')).toBeUndefined();
    expect(await readStoredData()).toMatchObject({ profiles: [], requests: [], shareFiles: [] });
    expect(server.getCalls('DELETE /profile')).toHaveLength(isOnline ? 1 : 0);
  });
});

test('Delete all data replaces the database key and returns to the first run', async () => {
  await seedProfileWithRecords(meera);
  await launchApp('/settings');
  const previousKey = readSecureStore('database-key');

  await deleteAllData();

  expect(getTexts()).toContain(t('language.title'));
  expect(readSecureStore('database-key')).not.toBe(previousKey);
});

test('Delete all data reports a failure midway, and a second attempt completes it', async () => {
  await seedProfileWithRecords(meera);
  await launchApp('/settings');
  phone.failingStorageArea = 'files';
  await deleteAllData();
  expect(getTexts()).toContain(t('errors.storage'));
  phone.failingStorageArea = undefined;

  await press(t('profiles.delete'));

  expect(getTexts()).toContain(t('language.title'));
  expect(await phone.device.files.list()).toEqual([]);
});

describe('deleting one of two profiles', () => {
  let retainedProfile;

  beforeEach(async () => {
    await seedProfileWithRecords(meera);
    retainedProfile = await seedProfileWithRecords(arjun);
    await launchApp('/identity');
  });

  test("keeps the other's records, file and PIN, and waits for no server", async () => {
    server.delayResponses('', Infinity);

    await deleteProfile(meera);

    const { profiles, requests, shareFiles } = await readStoredData();
    expect(getTexts()).toContain(t('profiles.deleted'));
    expect(profiles).toEqual([retainedProfile]);
    expect([...requests, ...shareFiles].map(({ profileId }) => profileId)).toEqual(
      Array(2).fill(retainedProfile.id),
    );
    expect(await phone.device.files.list()).toEqual([shareFiles[0].localPath]);
    expect(readSecureStore('pin')).toBeDefined();
  });

  test('needs the correct PIN', async () => {
    await deleteProfile(meera, '0000');

    expect((await readStoredData()).profiles).toHaveLength(2);
  });

  test('changes nothing on the phone or the server when the database fails', async () => {
    const dataBefore = await readStoredData();
    phone.failingStorageArea = 'database';

    await deleteProfile(meera);

    expect(getTexts()).toContain(t('errors.storage'));
    expect(await readStoredData()).toEqual(dataBefore);
    expect(await phone.device.files.list()).toHaveLength(2);
    expect(server.getCalls('DELETE /profile')).toEqual([]);
  });

  test('leaves a file that failed to delete for the next launch to remove', async () => {
    phone.failingStorageArea = 'files';
    await deleteProfile(meera);
    phone.failingStorageArea = undefined;

    await restartApp();

    expect((await readStoredData()).profiles).toEqual([retainedProfile]);
    expect(await phone.device.files.list()).toHaveLength(1);
  });
});
