import versionOneFixture from '../../../test/fixtures/database-version-1.json';
import { phone, readStoredData, seedProfile, seedShareFile, startRuntime } from '../../../test/support/logic';
import { LocalStore } from './local-store';

const openStore = () => LocalStore.open(phone.device);

test('a database of format version 1 opens whole, with its PIN', async () => {
  for (const [key, value] of Object.entries(versionOneFixture.storage)) phone.storage.set(key, value);

  const { store, pinStore } = await startRuntime();

  expect(store.getData()).toEqual(versionOneFixture.expectedData);
  expect(await pinStore.verifyPin(versionOneFixture.pin)).toBe(true);
});

test('a database from a newer release is refused and left unchanged', async () => {
  await seedProfile();
  await (await phone.device.openDatabase()).runTransaction([{ sql: 'PRAGMA user_version = 99' }]);
  const storageBefore = new Map(phone.storage);

  await expect(openStore()).rejects.toThrow('user_version=99');

  expect(phone.storage).toEqual(storageBefore);
});

test('a first launch has no fresh-start notice', async () => {
  expect((await readStoredData()).settings.hasFreshStartNotice).toBe(false);
});

test('concurrent updates each apply to the latest data', async () => {
  const store = await openStore();

  await Promise.all([store.updateSettings({ theme: 'dark' }), store.updateSettings({ language: 'ta' })]);

  expect((await readStoredData()).settings).toMatchObject({ theme: 'dark', language: 'ta' });
});

test('a failed update changes neither memory nor disk, and the next update succeeds', async () => {
  const profile = await seedProfile();
  const store = await openStore();
  phone.failingStorageArea = 'database';
  await expect(store.update(() => ({ profiles: [] }))).rejects.toMatchObject({ code: 'storage' });
  phone.failingStorageArea = undefined;

  await store.updateSettings({ theme: 'dark' });

  expect(store.getData()).toMatchObject({ profiles: [profile], settings: { theme: 'dark' } });
  expect(await readStoredData()).toEqual(store.getData());
});

test.each(['database', 'files'])(
  'an erasure that fails in the %s leaves nothing readable',
  async (storageArea) => {
    await seedShareFile((await seedProfile()).id);
    const store = await openStore();
    phone.failingStorageArea = storageArea;
    await expect(store.erase()).rejects.toMatchObject({ code: 'storage' });
    phone.failingStorageArea = undefined;

    expect((await readStoredData()).profiles).toEqual([]);
    expect(await phone.device.files.list()).toEqual([]);
  },
);
